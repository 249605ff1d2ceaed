import { type Principal, resolvePermissions } from '../access/permissions.js';
import type { DriverDevice, Endpoint } from '../drivers/driver.js';
import { driverRegistry } from '../drivers/registry.js';
import { ApiError } from '../http/ApiError.js';
import { getOrCreate } from '../runtime/collections.js';
import type { Services } from '../services.js';
import type { CatalogDevice } from './catalogTypes.js';
import { readStoredCredentials } from './deviceSettings.js';
import { hasSameDeviceSource } from './tagSource.js';

const ENDPOINT_IN_USE_REASON =
  'This address is already used in a section where you aren’t an engineer. Ask an engineer of that section.';

function parseEndpoint(device: DriverDevice): Endpoint | undefined {
  return driverRegistry[device.driver].parseEndpoint(device);
}

/** A broker serves many tenants and distinguishes them by user name. */
function hasSameAccount(candidate: DriverDevice, device: CatalogDevice, secretKey: Buffer): boolean {
  if (candidate.driver !== 'mqtt' || device.driver !== 'mqtt') return true;
  return (
    (candidate.credentials?.username ?? '') === (readStoredCredentials(device, secretKey)?.username ?? '')
  );
}

function hasSameTarget(candidate: DriverDevice, device: CatalogDevice, secretKey: Buffer): boolean {
  return hasSameDeviceSource(device, candidate) && hasSameAccount(candidate, device, secretKey);
}

/** A host that does not resolve today can still be saved, and is compared by name. */
async function resolveHostOrKeepName(
  { supervisor }: Services,
  device: DriverDevice,
  hostName: string,
): Promise<string> {
  const endpoint = await supervisor.resolveEndpoint(device).catch(() => undefined);
  return endpoint?.address ?? hostName;
}

/** Refuses an endpoint of a section that the user cannot configure, so that its PLC cannot be added again. */
export async function assertEndpointAvailable(
  services: Services,
  principal: Principal,
  candidate: DriverDevice,
  storedDevice: CatalogDevice | undefined,
): Promise<void> {
  const secretKey = services.settings.SECRET_KEY;
  const port = parseEndpoint(candidate)?.port;
  if (port === undefined || (storedDevice && hasSameTarget(candidate, storedDevice, secretKey))) return;

  const protectedDevices = services.catalog
    .listDevices()
    .filter((device) => !resolvePermissions(principal, device).canConfigure)
    .filter((device) => parseEndpoint(device)?.port === port && hasSameAccount(candidate, device, secretKey));
  if (protectedDevices.length === 0) return;

  const lookupsByHostName = new Map<string, Promise<string>>();
  const lookUpHost = (device: DriverDevice): Promise<string> => {
    const hostName = parseEndpoint(device)?.host.toLowerCase() ?? '';
    return getOrCreate(lookupsByHostName, hostName, () => resolveHostOrKeepName(services, device, hostName));
  };
  const [candidateHost, ...protectedHosts] = await Promise.all([
    lookUpHost(candidate),
    ...protectedDevices.map(lookUpHost),
  ]);
  if (protectedHosts.includes(candidateHost)) {
    throw new ApiError(403, 'endpointInUse', ENDPOINT_IN_USE_REASON, { address: ENDPOINT_IN_USE_REASON });
  }
}
