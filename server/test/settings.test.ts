import { describe, expect, test } from 'vitest';
import { readSettings } from '../src/settings.js';
import { createTestEnvironment } from './support/createTestEnvironment.js';

const { DATABASE_URL, SECRET_KEY } = createTestEnvironment('postgresql://localhost/gaugehouse');

describe('readSettings', () => {
  test('binds to loopback port 4000 by default', () => {
    expect(readSettings({ DATABASE_URL, SECRET_KEY, PORT: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 4000,
    });
  });

  test('names every missing setting', () => {
    expect(() => readSettings({})).toThrow(/DATABASE_URL is required.*SECRET_KEY is required/);
  });

  test.each([
    ['SECRET_KEY', 'c2hvcnQ='],
    ['PORT', 'http'],
    ['DEVICE_NETWORK_ALLOWLIST', '192.0.2.0/24,plant'],
    ['RAW_RETENTION_DAYS', '0'],
    ['TLS_CERT_FILE', 'certificate.pem'],
    ['SMTP_URL', 'mail.example.com'],
  ])('refuses %s=%s by name', (name, value) => {
    expect(() => readSettings({ DATABASE_URL, SECRET_KEY, [name]: value })).toThrow(name);
  });
});
