import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decryptText, encryptText } from '../../src/runtime/encryption.js';

const secretKey = randomBytes(32);

test('decrypts what it encrypted', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(decryptText(encryptText(text, secretKey), secretKey)).toBe(text);
    }),
  );
});

test('refuses another key', () => {
  const encrypted = encryptText('password', secretKey);

  expect(() => decryptText(encrypted, randomBytes(32))).toThrow();
});
