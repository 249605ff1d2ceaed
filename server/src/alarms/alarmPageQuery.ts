import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { Alarms } from '../database/generated/tables.js';
import { toAlarmRecord } from './alarmQueries.js';
import type { AlarmRecord } from './alarmRecord.js';
import { type AlarmState, alarmStateSchema } from './alarmSchemas.js';
import { type Severity, severitySchema } from './thresholdSchemas.js';

/** The time of raising in milliseconds, and the sequence number. */
export const ALARM_CURSOR_PATTERN = /^\d{1,14}_\d{1,18}$/;

export interface AlarmFilter {
  /** Already limited to what the user may see. */
  sectionIds: readonly string[];
  deviceIds?: readonly string[];
  tagIds?: readonly string[];
  states?: readonly AlarmState[];
  severities?: readonly Severity[];
  fromMs?: number;
  toMs?: number;
}

interface AlarmPage {
  records: AlarmRecord[];
  nextCursor: string | null;
}

/** The narrowest indexed column that the filter names, and a query for its permitted values. */
function getOwners({ sectionIds, deviceIds, tagIds }: AlarmFilter): {
  column: string;
  ids: RawBuilder<unknown>;
} {
  if (!deviceIds && !tagIds) return { column: 'section_id', ids: sql`select unnest(${sectionIds}::uuid[])` };
  const deviceCondition = deviceIds ? sql`and id = any(${deviceIds})` : sql``;
  const devices = sql`select id from devices where section_id = any(${sectionIds}) ${deviceCondition}`;
  if (!tagIds) return { column: 'device_id', ids: devices };
  return {
    column: 'tag_id',
    ids: sql`select id from tags where id = any(${tagIds}) and device_id in (${devices})`,
  };
}

/**
 * Selects the sort keys of the newest `rowCount` alarms. It reads at most that many index entries per owner,
 * severity and state, so the cost does not depend on the table's size or on how rare the matches are.
 */
function createKeyQuery(
  filter: AlarmFilter,
  cursor: string | undefined,
  rowCount: number,
): RawBuilder<unknown> {
  const owners = getOwners(filter);
  const conditions = [
    sql`${sql.ref(owners.column)} = owners.id and severity = severities.name and state = states.name`,
  ];
  if (filter.fromMs !== undefined) conditions.push(sql`raised_at >= ${new Date(filter.fromMs)}`);
  if (filter.toMs !== undefined) conditions.push(sql`raised_at < ${new Date(filter.toMs)}`);
  if (cursor) {
    const [timeMs, sequence] = cursor.split('_');
    conditions.push(sql`(raised_at, sequence) < (${new Date(Number(timeMs))}, ${sequence})`);
  }
  return sql`
    select candidates.*
    from (${owners.ids}) as owners (id),
      unnest(${[...new Set(filter.severities ?? severitySchema.options)]}::alarm_severity[]) as severities (name),
      unnest(${[...new Set(filter.states ?? alarmStateSchema.options)]}::alarm_state[]) as states (name),
      lateral (
        select id, raised_at, sequence from alarms where ${sql.join(conditions, sql` and `)}
        order by raised_at desc, sequence desc limit ${rowCount}
      ) as candidates
    order by raised_at desc, sequence desc limit ${rowCount}`;
}

/** Newest first. */
export async function selectAlarmPage(
  database: Database,
  filter: AlarmFilter,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<AlarmPage> {
  const { rows } = await sql<Selectable<Alarms>>`
    select alarms.* from (${createKeyQuery(filter, cursor, limit + 1)}) as page join alarms using (id)
    order by page.raised_at desc, page.sequence desc
  `.execute(database);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    records: rows.slice(0, limit).map(toAlarmRecord),
    nextCursor: lastRow ? `${lastRow.raisedAt.getTime()}_${lastRow.sequence}` : null,
  };
}

/** Newest first. */
export async function selectMatchingAlarmIds(
  database: Database,
  filter: AlarmFilter,
  maxCount: number,
): Promise<string[]> {
  const { rows } = await sql<{ ids: string[] }>`
    select coalesce(json_agg(id order by raised_at desc, sequence desc), '[]') as ids
    from (${createKeyQuery(filter, undefined, maxCount)}) as page
  `.execute(database);
  return rows[0]?.ids ?? [];
}
