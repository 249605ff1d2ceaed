import type { DriverDevice, Endpoint } from '../drivers/driver.js';
import { formatEndpoint } from '../drivers/network/hostAndPort.js';
import { resolveHost } from '../drivers/network/resolveHost.js';
import { driverRegistry } from '../drivers/registry.js';
import { getOrCreate } from '../runtime/collections.js';
import type { Settings } from '../settings.js';
import type { CatalogDevice } from './catalogTypes.js';
import { readStoredCredentials } from './deviceSettings.js';
import { hasSameDeviceSource } from './tagSource.js';

interface EndpointUser {
  readonly device: CatalogDevice;
  /** With the IP address that its host has now, or else last had. Undefined if it never had one. */
  readonly endpoint: string | undefined;
}

export function parseEndpoint(device: DriverDevice): Endpoint | undefined {
  return driverRegistry[device.driver].parseEndpoint(device);
}

export function hasSameHostName(first: DriverDevice, second: DriverDevice): boolean {
  return parseEndpoint(first)?.host.toLowerCase() === parseEndpoint(second)?.host.toLowerCase();
}

/** A broker serves many tenants and distinguishes them by user name. */
function hasSameAccount(candidate: DriverDevice, device: CatalogDevice, secretKey: Buffer): boolean {
  if (candidate.driver !== 'mqtt' || device.driver !== 'mqtt') return true;
  return (
    (candidate.credentials?.username ?? '') === (readStoredCredentials(device, secretKey)?.username ?? '')
  );
}

export function hasSameTarget(candidate: DriverDevice, device: CatalogDevice, secretKey: Buffer): boolean {
  return hasSameDeviceSource(device, candidate) && hasSameAccount(candidate, device, secretKey);
}

/** As `IP address:port`. Undefined if the host does not resolve to an allowed address. */
export function lookUpEndpoint({ host, port }: Endpoint, settings: Settings): Promise<string | undefined> {
  return resolveHost(host, settings.DEVICE_NETWORK_ALLOWLIST).then(
    (address) => formatEndpoint({ host: address, port }),
    () => undefined,
  );
}

/** Those of `devices` that share the candidate's endpoint if they share its host, each with its own endpoint. */
export function locateEndpointUsers(
  candidate: DriverDevice,
  devices: readonly CatalogDevice[],
  settings: Settings,
): Promise<EndpointUser[]> {
  const port = parseEndpoint(candidate)?.port;
  const lookupsByHost = new Map<string, Promise<string | undefined>>();
  return Promise.all(
    devices.flatMap((device) => {
      const parsed = parseEndpoint(device);
      if (!parsed || parsed.port !== port || !hasSameAccount(candidate, device, settings.SECRET_KEY))
        return [];
      const lookup = getOrCreate(lookupsByHost, parsed.host, () => lookUpEndpoint(parsed, settings));
      return lookup.then((endpoint) => ({
        device,
        endpoint: endpoint ?? device.approvedEndpoint ?? undefined,
      }));
    }),
  );
}
