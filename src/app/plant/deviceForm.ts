import { z } from 'zod';
import type { Device, DeviceCredentials, DeviceInput } from '../../protocol/generated';
import { DRIVER_NAMES, DRIVER_PROFILES } from './driverProfiles';
import { nameSchema, optionTextsSchema, reportOptionErrors } from './formSchemas';
import { formatOptions, parseOptions } from './optionFields';

export type ConnectionSettings = Omit<DeviceInput, 'name'>;

export const deviceFormSchema = z
  .object({
    name: nameSchema,
    driver: z.enum(DRIVER_NAMES),
    address: z.string().trim().min(1, 'Fill this in'),
    keepsCredentials: z.boolean(),
    username: z.string(),
    password: z.string(),
    options: optionTextsSchema,
  })
  .superRefine(({ driver, options, username, password }, context) => {
    const { deviceFields, hasCredentials } = DRIVER_PROFILES[driver];
    reportOptionErrors(parseOptions(deviceFields, options), context);
    if (hasCredentials && password !== '' && username.trim() === '') {
      context.addIssue({
        code: 'custom',
        path: ['username'],
        message: 'Enter the user name for this password',
      });
    }
  });
export type DeviceFormValues = z.infer<typeof deviceFormSchema>;

export function createDeviceFormValues(device: Device | undefined): DeviceFormValues {
  const allFields = DRIVER_NAMES.flatMap((name) => DRIVER_PROFILES[name].deviceFields);
  return {
    name: device?.name ?? '',
    driver: device?.driver ?? 'modbus',
    address: device?.address ?? '',
    keepsCredentials: true,
    username: '',
    password: '',
    options: formatOptions(allFields, device?.options ?? {}),
  };
}

/** The server erases stored credentials when the address changes. */
export function canKeepCredentials(
  values: Pick<DeviceFormValues, 'driver' | 'address'>,
  device: Device | undefined,
): boolean {
  return (
    device?.hasCredentials === true &&
    device.driver === values.driver &&
    device.address === values.address.trim()
  );
}

/** Undefined keeps the stored credentials, and null erases them. */
function getCredentials(
  values: DeviceFormValues,
  device: Device | undefined,
): DeviceCredentials | null | undefined {
  if (values.keepsCredentials && canKeepCredentials(values, device)) return undefined;
  const username = values.username.trim();
  return DRIVER_PROFILES[values.driver].hasCredentials && username
    ? { username, password: values.password }
    : null;
}

export function createConnectionSettings(
  values: DeviceFormValues,
  device: Device | undefined,
): ConnectionSettings {
  const { identity, deviceFields } = DRIVER_PROFILES[values.driver];
  const { options } = parseOptions(deviceFields, values.options);
  return {
    protocol: identity.protocol,
    address: values.address.trim(),
    options: { ...options, driver: identity.driver, credentials: getCredentials(values, device) },
  };
}
