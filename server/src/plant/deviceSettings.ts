import { decryptCredentials } from '../drivers/credentials.js';
import type { DriverDevice } from '../drivers/driver.js';
import { getDriverName } from '../drivers/driverOptions.js';
import { driverRegistry } from '../drivers/registry.js';
import type { FieldErrors } from '../http/ApiError.js';
import type { CatalogDevice } from './catalogTypes.js';
import type { ConnectionSettings } from './plantInputSchemas.js';
import { UNSAVED_ID, validateTagSettings } from './tagRules.js';

/** Gives none if SECRET_KEY has changed, so that the device can still be edited to enter them again. */
export function readStoredCredentials(device: CatalogDevice, secretKey: Buffer): DriverDevice['credentials'] {
  try {
    return decryptCredentials(device.encryptedCredentials, secretKey);
  } catch {
    return undefined;
  }
}

/** Stored credentials are only ever sent to the address for which they were entered. */
export function keepsStoredCredentials(settings: ConnectionSettings, storedDevice: CatalogDevice): boolean {
  return (
    settings.options.credentials === undefined &&
    settings.address === storedDevice.address &&
    getDriverName(settings.protocol, settings.options) === storedDevice.driver
  );
}

/** The device as a driver would receive it once `settings` are saved. */
export function createCandidateDevice(
  settings: ConnectionSettings,
  storedDevice: CatalogDevice | undefined,
  secretKey: Buffer,
): DriverDevice {
  const { credentials, ...options } = settings.options;
  return {
    id: storedDevice?.id ?? UNSAVED_ID,
    driver: getDriverName(settings.protocol, options),
    address: settings.address,
    options,
    credentials:
      storedDevice && keepsStoredCredentials(settings, storedDevice)
        ? readStoredCredentials(storedDevice, secretKey)
        : (credentials ?? undefined),
  };
}

export function validateDeviceSettings(settings: ConnectionSettings, candidate: DriverDevice): FieldErrors {
  if (settings.protocol !== 'proprietary' && settings.options.driver) {
    return { 'options.driver': 'Only a proprietary device names a driver.' };
  }
  return driverRegistry[candidate.driver].validateDevice(candidate);
}

/** A device edit must not break a tag that is valid today. */
export function validateStoredTags(candidate: DriverDevice, storedDevice: CatalogDevice): FieldErrors {
  for (const tag of storedDevice.tags) {
    const [problem] = Object.values(validateTagSettings(tag, candidate));
    if (problem && Object.keys(validateTagSettings(tag, storedDevice)).length === 0) {
      return { protocol: `The tag “${tag.name}” doesn’t fit these settings. ${problem}` };
    }
  }
  return {};
}

/** The flat form that the audit log stores. It says whether credentials exist, never what they are. */
export function flattenDeviceSettings(
  device: Pick<CatalogDevice, 'name' | 'protocol' | 'address' | 'options' | 'encryptedCredentials'>,
): object {
  const { name, protocol, address, options } = device;
  return { name, protocol, address, ...options, hasCredentials: device.encryptedCredentials !== null };
}
