import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's default cost. Normalised, because keyboards compose accents differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Without `passwordHash` it takes as long and gives false, so that timing does not reveal an absent account. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
