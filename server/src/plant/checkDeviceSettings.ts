import type { Principal } from '../access/permissions.js';
import type { DriverDevice } from '../drivers/driver.js';
import { assertNoFieldErrors } from '../http/ApiError.js';
import type { Services } from '../services.js';
import type { CatalogDevice } from './catalogTypes.js';
import { createCandidateDevice, validateDeviceSettings } from './deviceSettings.js';
import { approveEndpoint } from './endpointRule.js';
import type { ConnectionSettings } from './plantInputSchemas.js';

/** Every check that precedes saving or testing a connection. Gives the device as its driver would receive it. */
export async function checkDeviceSettings(
  services: Services,
  principal: Principal,
  settings: ConnectionSettings,
  storedDevice: CatalogDevice | undefined,
): Promise<DriverDevice> {
  const candidate = createCandidateDevice(settings, storedDevice, services.settings.SECRET_KEY);
  assertNoFieldErrors(validateDeviceSettings(settings, candidate));
  return {
    ...candidate,
    approvedEndpoint: await approveEndpoint(services, principal, candidate, storedDevice),
  };
}
