import { sql } from 'kysely';
import type { AlarmRule, CommunicationRule } from '../alarms/thresholdSchemas.js';
import type { Database } from '../database/database.js';
import {
  DEFAULT_STALE_TIMEOUT_SECONDS,
  type DeviceOptions,
  getDriverName,
  type TagOptions,
} from '../drivers/driverOptions.js';
import { groupBy } from '../runtime/collections.js';
import type { CatalogDevice, CatalogSite, CatalogTag } from './catalogTypes.js';
import { createChangeLog } from './changeLog.js';

/** Gives the tags to keep for a device, or undefined to have them read again. */
export type KeptTagsLookup = (device: DeviceRow) => readonly CatalogTag[] | undefined;

type DeviceRow = Omit<CatalogDevice, 'tags'>;

async function selectDevices(database: Database, siteId: string): Promise<DeviceRow[]> {
  const rows = await database
    .selectFrom('devices')
    .innerJoin('sections', 'sections.id', 'devices.sectionId')
    .select(['devices.id', 'devices.name', 'devices.version', 'siteId', 'sectionId', 'protocol', 'address'])
    .select([
      'encryptedCredentials',
      'approvedEndpoint',
      'lastSeenAt',
      'communicationRule',
      sql<DeviceOptions>`options`.as('options'),
    ])
    .where('siteId', '=', siteId)
    .where('sections.archivedAt', 'is', null)
    .where('devices.archivedAt', 'is', null)
    .orderBy('devices.sortOrder')
    .orderBy('devices.name')
    .execute();
  return rows.map(({ lastSeenAt, ...row }) => ({
    ...row,
    driver: getDriverName(row.protocol, row.options),
    communicationRule: (row.communicationRule ?? undefined) as CommunicationRule | undefined,
    storedLastSeenMs: lastSeenAt?.getTime() ?? null,
  }));
}

async function selectTagsByDevice(
  database: Database,
  devices: readonly DeviceRow[],
  onlyTagId?: string,
): Promise<Map<string, CatalogTag[]>> {
  let tagQuery = database
    .selectFrom('tags')
    .where('deviceId', '=', sql<string>`any(${devices.map(({ id }) => id)})`)
    .where('archivedAt', 'is', null);
  if (onlyTagId !== undefined) tagQuery = tagQuery.where('tags.id', '=', onlyTagId);
  const tagRows = await tagQuery.selectAll().orderBy('sortOrder').orderBy('key').execute();
  const thresholds = await tagQuery
    .innerJoin('thresholds', 'thresholds.tagId', 'tags.id')
    .selectAll('thresholds')
    .orderBy('level')
    .execute();

  const rowsByDeviceId = groupBy(tagRows, (row) => row.deviceId);
  const thresholdsByTagId = groupBy(thresholds, (threshold) => threshold.tagId);
  const createTags = (device: DeviceRow): CatalogTag[] =>
    (rowsByDeviceId.get(device.id) ?? []).map((row) => ({
      id: row.id,
      key: row.key,
      siteId: device.siteId,
      sectionId: device.sectionId,
      deviceId: device.id,
      name: row.name,
      unit: row.unit,
      dataType: row.dataType,
      kind: row.kind,
      writable: row.writable,
      minWrite: row.minWrite,
      maxWrite: row.maxWrite,
      address: row.address,
      options: row.options as TagOptions,
      staleTimeoutMs: (device.options.staleTimeoutSeconds ?? DEFAULT_STALE_TIMEOUT_SECONDS) * 1000,
      thresholds: thresholdsByTagId.get(row.id) ?? [],
      alarmRule: (row.alarmRule ?? undefined) as AlarmRule | undefined,
      version: row.version,
    }));
  return new Map(devices.map((device) => [device.id, createTags(device)]));
}

/** Undefined for an archived tag. */
export async function selectCatalogTag(
  database: Database,
  device: CatalogDevice,
  tagId: string,
): Promise<CatalogTag | undefined> {
  return (await selectTagsByDevice(database, [device], tagId)).get(device.id)?.[0];
}

/** In the order of `selectCatalogSite`. */
export async function selectOrderedTagIds(database: Database, deviceId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('tags')
    .select('id')
    .where('deviceId', '=', deviceId)
    .where('archivedAt', 'is', null)
    .orderBy('sortOrder')
    .orderBy('key')
    .execute();
  return rows.map(({ id }) => id);
}

/** Undefined for an archived site. */
export async function selectCatalogSite(
  database: Database,
  siteId: string,
  getKeptTags: KeptTagsLookup,
): Promise<CatalogSite | undefined> {
  const site = await database
    .selectFrom('sites')
    .select(['id', 'name', 'timezone', 'createdAt', 'version'])
    .where('id', '=', siteId)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
  if (!site) return undefined;

  const sections = await database
    .selectFrom('sections')
    .select(['id', 'siteId', 'name', 'sortOrder', 'version'])
    .where('siteId', '=', siteId)
    .where('archivedAt', 'is', null)
    .orderBy('sortOrder')
    .orderBy('name')
    .execute();
  const deviceRows = await selectDevices(database, siteId);
  const tagsByDeviceId = await selectTagsByDevice(
    database,
    deviceRows.filter((row) => !getKeptTags(row)),
  );

  const devices = deviceRows.map((row) => ({
    ...row,
    tags: tagsByDeviceId.get(row.id) ?? getKeptTags(row) ?? [],
  }));
  const devicesBySectionId = groupBy(devices, (device) => device.sectionId);
  return {
    ...site,
    sections: sections.map((section) => ({ ...section, devices: devicesBySectionId.get(section.id) ?? [] })),
    changeLog: createChangeLog(),
  };
}

export async function selectSiteIds(database: Database): Promise<string[]> {
  const sites = await database.selectFrom('sites').select('id').where('archivedAt', 'is', null).execute();
  return sites.map(({ id }) => id);
}
