import { type RawBuilder, sql, type Updateable } from 'kysely';
import type { Role } from '../access/accessSchemas.js';
import type { Database } from '../database/database.js';
import type { DB } from '../database/generated/tables.js';
import { createVersionConflictError } from '../http/ApiError.js';
import type { CatalogDevice } from './catalogTypes.js';

const OBJECT_NAMES = { sites: 'site', sections: 'section', devices: 'device', tags: 'tag' } as const;
const PARENT_COLUMNS = { sections: 'site_id', devices: 'section_id', tags: 'device_id' } as const;

type PlantTable = keyof typeof OBJECT_NAMES;
export type OrderedTable = keyof typeof PARENT_COLUMNS;

/** The sort order that puts a new row after its siblings. */
export function selectNextSortOrder(table: OrderedTable, parentId: string): RawBuilder<number> {
  return sql`(
    select coalesce(max(sort_order) + 1, 0) from ${sql.table(table)}
    where ${sql.ref(PARENT_COLUMNS[table])} = ${parentId} and archived_at is null
  )`;
}

/** Throws 409 if the row was edited or archived since `stored` was read. */
export async function updateVersionedRow<Table extends PlantTable>(
  transaction: Database,
  table: Table,
  stored: { id: string; version: number },
  values: Updateable<DB[Table]>,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable<PlantTable>(table)
    .set({ ...values, version: stored.version + 1 })
    .where('id', '=', stored.id)
    .where('version', '=', stored.version)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw createVersionConflictError(OBJECT_NAMES[table]);
}

export async function updateSortOrder(
  transaction: Database,
  table: OrderedTable,
  orderedIds: readonly string[],
): Promise<void> {
  await sql`
    update ${sql.table(table)} as target set sort_order = ordered.position - 1
    from unnest(${orderedIds}::uuid[]) with ordinality as ordered (id, position)
    where target.id = ordered.id and target.sort_order <> ordered.position - 1
  `.execute(transaction);
}

/** Archives the devices with their tags, and erases their credentials. */
export async function archiveDevices(
  transaction: Database,
  devices: readonly CatalogDevice[],
  archivedAt: Date,
): Promise<void> {
  const anyDeviceId = sql<string>`any(${devices.map(({ id }) => id)})`;
  await transaction
    .updateTable('devices')
    .set({ archivedAt, encryptedCredentials: null })
    .where('id', '=', anyDeviceId)
    .execute();
  await transaction
    .updateTable('tags')
    .set({ archivedAt })
    .where('deviceId', '=', anyDeviceId)
    .where('archivedAt', 'is', null)
    .execute();
}

export interface UserGrant {
  readonly userId: string;
  readonly displayName: string;
  readonly sectionId: string | null;
  readonly role: Role;
}

export function selectSiteGrants(database: Database, siteId: string): Promise<UserGrant[]> {
  return database
    .selectFrom('roleGrants')
    .innerJoin('users', 'users.id', 'roleGrants.userId')
    .select(['userId', 'displayName', 'sectionId', 'role'])
    .where('siteId', '=', siteId)
    .orderBy('role')
    .execute();
}
