import { isIP } from 'node:net';
import type { Database } from '../database/database.js';
import { DeviceError, type DriverDevice, type Endpoint } from '../drivers/driver.js';
import { formatEndpoint } from '../drivers/network/hostAndPort.js';
import type { Logger } from '../runtime/logger.js';
import type { Settings } from '../settings.js';
import type { CatalogDevice } from './catalogTypes.js';
import { hasSameHostName, hasSameTarget, locateEndpointUsers, parseEndpoint } from './endpointUsers.js';
import type { PlantCatalog } from './PlantCatalog.js';

const ENDPOINT_IN_USE_CAUSE =
  'Its host name now leads to a device of another section. Check the name. If that is intended, an engineer of both sections can save this device again.';

interface Dependencies {
  readonly catalog: PlantCatalog;
  readonly database: Database;
  readonly logger: Logger;
  readonly settings: Settings;
}

function isApprovedAt(device: DriverDevice, endpoint: string): boolean {
  const hasIpAddress = isIP(parseEndpoint(device)?.host ?? '') !== 0;
  return hasIpAddress || device.approvedEndpoint === endpoint;
}

/** One statement, so that devices which moved together are never approved separately. */
async function storeApproval(
  { catalog, database }: Dependencies,
  devices: readonly CatalogDevice[],
  approvedEndpoint: string,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ approvedEndpoint })
    .where((row) => row.or(devices.map(({ id, version }) => row.and({ id, version }))))
    .execute();
  for (const siteId of new Set(devices.map((device) => device.siteId))) await catalog.reloadSite(siteId);
}

/**
 * The endpoint rule at each connection, for a host name that resolves elsewhere than when it was approved. Throws a
 * DeviceError if another section's device was there first. Only the device that moved is ever refused.
 */
export async function checkResolvedEndpoint(
  dependencies: Dependencies,
  device: DriverDevice,
  resolvedEndpoint: Endpoint,
): Promise<void> {
  const { catalog, logger, settings } = dependencies;
  const endpoint = formatEndpoint(resolvedEndpoint);
  if (isApprovedAt(device, endpoint)) return;

  const storedDevice = catalog.getDevice(device.id);
  const otherDevices = catalog.listDevices().filter(({ id }) => id !== device.id);
  const sharingDevices = (await locateEndpointUsers(device, otherDevices, settings))
    .filter((user) => user.endpoint === endpoint)
    .map((user) => user.device);
  const approvedDevices = sharingDevices.filter((other) => isApprovedAt(other, endpoint));
  const isReachableAlready = approvedDevices.some(
    (other) => other.sectionId === storedDevice?.sectionId || hasSameHostName(device, other),
  );
  if (approvedDevices.length > 0 && !isReachableAlready) throw new DeviceError(ENDPOINT_IN_USE_CAUSE);

  // A connection test's unsaved settings approve nothing.
  if (!storedDevice || !hasSameTarget(device, storedDevice, settings.SECRET_KEY)) return;
  const movedDevices = approvedDevices.length > 0 ? [storedDevice] : [storedDevice, ...sharingDevices];
  // Not awaited, because a device must connect while PostgreSQL is unreachable. The next connection tries again.
  storeApproval(dependencies, movedDevices, endpoint).catch((error: unknown) =>
    logger.warn({ err: error, deviceId: device.id }, 'Could not store devices.approved_endpoint'),
  );
}
