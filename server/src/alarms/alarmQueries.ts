import { type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import type { Database } from '../database/database.js';
import type { Alarms } from '../database/generated/tables.js';
import type { TagValue } from '../telemetry/readingSchemas.js';
import type { AlarmRecord } from './alarmRecord.js';

export function toAlarmRecord(row: Selectable<Alarms>): AlarmRecord {
  return { ...row, value: row.value as TagValue | null };
}

/** One array parameter, however many ids there are. */
export function hasAlarmId(alarmIds: readonly string[]): RawBuilder<SqlBool> {
  return sql`alarms.id = any(${alarmIds})`;
}

export async function selectAlarmRecords(
  database: Database,
  alarmIds: readonly string[],
): Promise<AlarmRecord[]> {
  const rows = await database
    .selectFrom('alarms')
    .selectAll()
    .where(hasAlarmId(alarmIds))
    .orderBy('raisedAt')
    .orderBy('sequence')
    .execute();
  return rows.map(toAlarmRecord);
}

/** Without the cleared alarms of archived sections, which nobody can acknowledge any more. */
export async function selectOpenAlarmRecords(database: Database): Promise<AlarmRecord[]> {
  const rows = await database
    .selectFrom('alarms')
    .innerJoin('sections', 'sections.id', 'alarms.sectionId')
    .selectAll('alarms')
    .where(
      sql<SqlBool>`(cleared_at is null or shelved_until is not null or (ack_at is null and not is_superseded))`,
    )
    .where((where) => where('sections.archivedAt', 'is', null).or('clearedAt', 'is', null))
    .orderBy('sequence')
    .execute();
  return rows.map(toAlarmRecord);
}

function createRecordSet(records: readonly AlarmRecord[]): RawBuilder<unknown> {
  const rows = records.map((record) => ({
    id: record.id,
    site_id: record.siteId,
    section_id: record.sectionId,
    section_name: record.sectionName,
    device_id: record.deviceId,
    tag_id: record.tagId,
    source_name: record.sourceName,
    unit: record.unit,
    kind: record.kind,
    level: record.level,
    severity: record.severity,
    value: record.value,
    limit: record.limit,
    summary: record.summary,
    raised_at: record.raisedAt,
    cleared_at: record.clearedAt,
    clear_reason: record.clearReason,
    shelved_until: record.shelvedUntil,
    shelved_by_name: record.shelvedByName,
    shelve_reason: record.shelveReason,
    is_superseded: record.isSuperseded,
    earlier_count: record.earlierCount,
    unacknowledged_since: record.unacknowledgedSince,
    reminder_stage: record.reminderStage,
  }));
  return sql`json_populate_recordset(null::alarms, ${JSON.stringify(rows)})`;
}

const TRANSITION_COLUMNS = sql`
  cleared_at, clear_reason, shelved_until, shelved_by_name, shelve_reason,
  is_superseded, earlier_count, unacknowledged_since, reminder_stage`;

/** Skips the alarms that are stored already, and gives the ids of the others. */
export async function insertAlarmRecords(
  transaction: Database,
  records: readonly AlarmRecord[],
): Promise<Set<string>> {
  if (records.length === 0) return new Set();
  const columns = sql`
    id, site_id, section_id, section_name, device_id, tag_id, source_name, unit,
    kind, level, severity, value, "limit", summary, raised_at, ${TRANSITION_COLUMNS}`;
  const { rows } = await sql<{ id: string }>`
    insert into alarms (${columns}) select ${columns} from ${createRecordSet(records)}
    on conflict do nothing returning id
  `.execute(transaction);
  return new Set(rows.map(({ id }) => id));
}

/** Writes the columns that a transition changes. */
export async function updateAlarmRecords(
  transaction: Database,
  records: readonly AlarmRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await sql`
    update alarms
    set (${TRANSITION_COLUMNS}) = (select ${TRANSITION_COLUMNS} from (select changed.*) as changed_row)
    from ${createRecordSet(records)} as changed
    where alarms.id = changed.id and ${hasAlarmId(records.map(({ id }) => id))}
  `.execute(transaction);
}
