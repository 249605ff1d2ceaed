const SHA_256_HEX = /^[\dA-F]{64}$/;

/** Upper-case hexadecimal without separators, or undefined if `text` is not a SHA-256 fingerprint. */
export function normalizeFingerprint(text: string): string | undefined {
  const hex = text.replaceAll(/[:\s]/g, '').toUpperCase();
  return SHA_256_HEX.test(hex) ? hex : undefined;
}
