import { type Principal, resolvePermissions } from '../access/permissions.js';
import type { DriverDevice } from '../drivers/driver.js';
import { ApiError } from '../http/ApiError.js';
import type { Services } from '../services.js';
import type { CatalogDevice } from './catalogTypes.js';
import {
  hasSameHostName,
  hasSameTarget,
  locateEndpointUsers,
  lookUpEndpoint,
  parseEndpoint,
} from './endpointUsers.js';

const ENDPOINT_IN_USE_REASON =
  'This address is already used in a section where you aren’t an engineer. Ask an engineer of that section.';

/**
 * Refuses an endpoint of a section that the user cannot configure, so that its PLC cannot be added again.
 * Gives the candidate's `approvedEndpoint`. A host that does not resolve today can still be saved.
 */
export async function approveEndpoint(
  { catalog, settings }: Services,
  principal: Principal,
  candidate: DriverDevice,
  storedDevice: CatalogDevice | undefined,
): Promise<string | null> {
  const parsedEndpoint = parseEndpoint(candidate);
  if (!parsedEndpoint) return null;

  const protectedDevices = catalog
    .listDevices()
    .filter((device) => !resolvePermissions(principal, device).canConfigure);
  const [endpoint, users] = await Promise.all([
    lookUpEndpoint(parsedEndpoint, settings),
    locateEndpointUsers(candidate, protectedDevices, settings),
  ]);
  const isInUse = users.some(
    (user) =>
      hasSameHostName(candidate, user.device) || (endpoint !== undefined && user.endpoint === endpoint),
  );

  if (endpoint !== undefined && !isInUse) return endpoint;
  // Anyone who may edit the device may keep its target, without approving where its name leads now.
  if (storedDevice && hasSameTarget(candidate, storedDevice, settings.SECRET_KEY)) {
    return storedDevice.approvedEndpoint;
  }
  if (!isInUse) return null;
  throw new ApiError(403, 'endpointInUse', ENDPOINT_IN_USE_REASON, { address: ENDPOINT_IN_USE_REASON });
}
