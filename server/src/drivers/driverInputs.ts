import type { CatalogDevice, CatalogTag } from '../plant/catalogTypes.js';
import { decryptCredentials } from './credentials.js';
import type { DriverDevice, DriverTag } from './driver.js';

/** Throws a DeviceError if the stored credentials cannot be decrypted. */
export function convertToDriverDevice(device: CatalogDevice, secretKey: Buffer): DriverDevice {
  const { id, driver, address, options, encryptedCredentials, approvedEndpoint } = device;
  const credentials = decryptCredentials(encryptedCredentials, secretKey);
  return { id, driver, address, options, credentials, approvedEndpoint };
}

/** Undefined for a tag without an address. */
export function convertToDriverTag(tag: CatalogTag): DriverTag | undefined {
  const { id, address, dataType, writable, options } = tag;
  return address === null ? undefined : { id, address, dataType, writable, options };
}
