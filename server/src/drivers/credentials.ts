import { decryptText, encryptText } from '../runtime/encryption.js';
import { DeviceError } from './driver.js';
import type { DeviceCredentials } from './driverOptions.js';

export function encryptCredentials(credentials: DeviceCredentials, secretKey: Buffer): Buffer {
  return encryptText(JSON.stringify(credentials), secretKey);
}

export function decryptCredentials(
  encrypted: Buffer | null,
  secretKey: Buffer,
): DeviceCredentials | undefined {
  if (!encrypted) return undefined;
  try {
    return JSON.parse(decryptText(encrypted, secretKey)) as DeviceCredentials;
  } catch {
    throw new DeviceError(
      'The saved password can’t be read, because the server’s key has changed. Enter it again.',
    );
  }
}
