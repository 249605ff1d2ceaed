import * as Crypto from 'expo-crypto';
import type { CryptoAdapter } from '../PlatformAdapters';

export const crypto: CryptoAdapter = {
  createUuid: () => Crypto.randomUUID(),
  computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
};
