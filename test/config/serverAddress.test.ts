import fc from 'fast-check';
import { buildSocketUrl, parseServerAddress } from '../../src/config/serverAddress';

describe('parseServerAddress', () => {
  test.each([
    ['plant.example.com', 'https://plant.example.com'],
    ['  HTTPS://Plant.Example.com/ ', 'https://plant.example.com'],
    ['10.0.0.5:4000', 'https://10.0.0.5:4000'],
    ['example.com/gaugehouse/', 'https://example.com/gaugehouse'],
  ])('normalises %j to %s', (text, expectedAddress) => {
    expect(parseServerAddress(text, false)).toEqual({ isValid: true, address: expectedAddress });
  });

  test.each(['', 'two words', 'ftp://example.com', 'user@example.com', 'example.com?a=1'])(
    'rejects %j',
    (text) => {
      expect(parseServerAddress(text, true).isValid).toBe(false);
    },
  );

  test('rejects http when cleartext is not allowed', () => {
    expect(parseServerAddress('http://example.com', false)).toEqual({
      isValid: false,
      reason: 'The address must start with https://',
    });
  });

  test('accepts http when cleartext is allowed', () => {
    expect(parseServerAddress('http://example.com', true)).toEqual({
      isValid: true,
      address: 'http://example.com',
    });
  });

  test('accepts only https addresses when cleartext is not allowed, for any input', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => {
      const result = parseServerAddress(text, false);
      return !result.isValid || result.address.startsWith('https://');
    });

    fc.assert(property, { seed: 1 });
  });
});

test('buildSocketUrl uses wss for an https address and encodes the token', () => {
  expect(buildSocketUrl('https://example.com/api', 'a+b')).toBe('wss://example.com/api/ws?token=a%2Bb');
});
