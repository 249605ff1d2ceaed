import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decryptText, encryptText } from '../../src/runtime/encryption.js';

const secretKey = randomBytes(32);

it('decrypts what it encrypted', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(decryptText(encryptText(text, secretKey), secretKey)).toBe(text);
    }),
  );
});

it('refuses another key', () => {
  const encrypted = encryptText('password', secretKey);

  expect(() => decryptText(encrypted, randomBytes(32))).toThrow();
});
