import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** The result is the nonce, the authentication tag and the ciphertext, in that order. */
export function encryptText(text: string, secretKey: Buffer): Buffer {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, secretKey, nonce);
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

/** Throws if `secretKey` is not the key that encrypted it. */
export function decryptText(encrypted: Buffer, secretKey: Buffer): string {
  const ciphertextOffset = NONCE_LENGTH + AUTH_TAG_LENGTH;
  const decipher = createDecipheriv(ALGORITHM, secretKey, encrypted.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(encrypted.subarray(NONCE_LENGTH, ciphertextOffset));
  return Buffer.concat([decipher.update(encrypted.subarray(ciphertextOffset)), decipher.final()]).toString(
    'utf8',
  );
}
