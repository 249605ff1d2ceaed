import { type PermissionName, requireScope } from '../access/authorize.js';
import { type Principal, resolvePermissions } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import { createNotFoundError } from '../http/ApiError.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';

/** The fields that history queries need, which an archived tag has too. */
export type HistoryTag = Pick<CatalogTag, 'id' | 'key' | 'name' | 'unit' | 'dataType'>;

/** A tag with its site's time zone, and the names that an export labels it with. */
export interface ZonedTag {
  readonly tag: HistoryTag;
  readonly timeZone: string;
  readonly siteName: string;
  readonly sectionName: string;
  readonly deviceName: string;
}

type ScopedTag = ZonedTag & Pick<CatalogTag, 'siteId' | 'sectionId'>;

function findCatalogTag(catalog: PlantCatalog, tagId: string): ScopedTag | undefined {
  const tag = catalog.getTag(tagId);
  if (!tag) return undefined;
  const { siteId, sectionId, deviceId } = tag;
  const site = catalog.getSite(siteId);
  const sectionName = catalog.getSection(sectionId)?.name ?? '';
  const deviceName = catalog.getDevice(deviceId)?.name ?? '';
  return (
    site && { tag, siteId, sectionId, timeZone: site.timezone, siteName: site.name, sectionName, deviceName }
  );
}

async function selectArchivedTag(database: Database, tagId: string): Promise<ScopedTag | undefined> {
  const row = await database
    .selectFrom('tags')
    .innerJoin('devices', 'devices.id', 'tags.deviceId')
    .innerJoin('sections', 'sections.id', 'devices.sectionId')
    .innerJoin('sites', 'sites.id', 'sections.siteId')
    .select(['tags.id', 'tags.key', 'tags.name', 'tags.unit', 'tags.dataType'])
    .select(['sections.siteId', 'devices.sectionId', 'sites.timezone as timeZone'])
    .select(['sites.name as siteName', 'sections.name as sectionName', 'devices.name as deviceName'])
    .where('tags.id', '=', tagId)
    .where('tags.archivedAt', 'is not', null)
    .executeTakeFirst();
  if (!row) return undefined;
  const { id, key, name, unit, dataType, ...location } = row;
  return { tag: { id, key, name, unit, dataType }, ...location };
}

/** An archived tag is visible only with `canReport` in its section, whatever `permission` is. */
export async function requireZonedTag(
  { catalog, database }: { catalog: PlantCatalog; database: Database },
  principal: Principal,
  tagId: string,
  permission?: PermissionName,
): Promise<ZonedTag> {
  const catalogTag = findCatalogTag(catalog, tagId);
  if (catalogTag) return requireScope(principal, catalogTag, 'tag', permission);
  const archivedTag = await selectArchivedTag(database, tagId);
  if (!archivedTag || !resolvePermissions(principal, archivedTag).canReport) throw createNotFoundError('tag');
  return archivedTag;
}
