import { randomUUID } from 'node:crypto';
import type { DriverDevice } from '../../src/drivers/driver.js';
import type { DeviceOptions, TagOptions } from '../../src/drivers/driverOptions.js';
import type { CatalogDevice, CatalogTag } from '../../src/plant/catalogTypes.js';
import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import type { TestServer } from './TestServer.js';

/** Writes through the supervisor, without a command. */
export function writeTag(server: TestServer, tag: CatalogTag, value: TagValue, timeoutMs = 15_000) {
  const deadlineMs = server.clock.getTimeMs() + timeoutMs;
  return server.services.supervisor.writeValue({ commandId: randomUUID(), tag, value, deadlineMs });
}

export async function editTag(
  server: TestServer,
  tag: CatalogTag,
  changes: { address?: string; options?: TagOptions },
) {
  const { database, catalog } = server.services;
  const { address, options } = { ...tag, ...changes };
  await database
    .updateTable('tags')
    .set({ address, options: JSON.stringify(options) })
    .where('id', '=', tag.id)
    .execute();
  await catalog.reloadSite(tag.siteId, [tag.deviceId]);
}

export async function editDevice(
  server: TestServer,
  device: CatalogDevice,
  changes: { name?: string; address?: string; options?: DeviceOptions; archivedAt?: Date },
) {
  const { database, catalog } = server.services;
  await database
    .updateTable('devices')
    .set({ ...changes, options: JSON.stringify(changes.options ?? device.options) })
    .where('id', '=', device.id)
    .execute();
  await catalog.reloadSite(device.siteId, [device.id]);
}

export function createUnsavedDevice(
  fields: Pick<DriverDevice, 'address'> & Partial<DriverDevice>,
): DriverDevice {
  return { id: randomUUID(), driver: 'modbus', options: {}, ...fields };
}
