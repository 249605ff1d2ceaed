import type { Selectable } from 'kysely';
import type { Alarms } from '../database/generated/tables.js';
import type { TagValue } from '../telemetry/readingSchemas.js';
import type { Alarm, AlarmState } from './alarmSchemas.js';

/** A row of `alarms`, without the columns that PostgreSQL computes. */
export type AlarmRecord = Readonly<
  Omit<Selectable<Alarms>, 'sequence' | 'state' | 'value'> & { value: TagValue | null }
>;

/** Identifies the rule that raises an alarm. */
export type AlarmSource = Pick<AlarmRecord, 'siteId' | 'sectionId' | 'deviceId' | 'tagId' | 'kind' | 'level'>;

export const NO_SHELF = { shelvedUntil: null, shelvedByName: null, shelveReason: null } as const;

export function getSourceKey({ deviceId, tagId, kind, level }: AlarmSource): string {
  return `${tagId ?? deviceId}/${level ?? kind}`;
}

/** Must agree with the index `alarms_open`. */
export function isAlarmOpen(record: AlarmRecord): boolean {
  return !record.clearedAt || record.shelvedUntil !== null || (!record.ackAt && !record.isSuperseded);
}

/** The meaning of "critical" in every notification rule. */
export function isAlarmCritical({ level, severity }: Pick<AlarmRecord, 'level' | 'severity'>): boolean {
  return severity === 'critical' || level === 'HH' || level === 'LL';
}

/** Leaves out shelved alarms, and an H or L alarm that is accompanied by its tag's HH or LL alarm. */
export function filterAnnouncedAlarms(records: readonly AlarmRecord[]): AlarmRecord[] {
  const unshelved = records.filter((record) => !record.shelvedUntil);
  const sourceKeys = new Set(unshelved.map(getSourceKey));
  return unshelved.filter((record) => {
    if (record.level !== 'H' && record.level !== 'L') return true;
    return !sourceKeys.has(getSourceKey({ ...record, level: record.level === 'H' ? 'HH' : 'LL' }));
  });
}

export function getAlarmState(record: AlarmRecord): AlarmState {
  if (record.clearedAt) return 'cleared';
  return record.ackAt ? 'acknowledged' : 'active';
}

function listCountNames(record: AlarmRecord): Alarm['countedAs'] {
  if (record.shelvedUntil || !isAlarmOpen(record)) return [];
  return [
    ...(record.clearedAt ? [] : [record.severity]),
    ...(record.ackAt ? [] : ['unacknowledged' as const]),
  ];
}

export function describeAlarm(record: AlarmRecord): Alarm {
  return {
    id: record.id,
    siteId: record.siteId,
    sectionId: record.sectionId,
    sectionName: record.sectionName,
    deviceId: record.deviceId,
    tagId: record.tagId,
    sourceName: record.sourceName,
    unit: record.unit,
    kind: record.kind,
    level: record.level,
    severity: record.severity,
    value: record.value,
    limit: record.limit,
    summary: record.summary,
    state: getAlarmState(record),
    isOpen: isAlarmOpen(record),
    countedAs: listCountNames(record),
    earlierCount: record.earlierCount,
    raisedAt: record.raisedAt.toISOString(),
    ackBy: record.ackBy,
    ackByName: record.ackByName,
    ackAt: record.ackAt?.toISOString() ?? null,
    ackNote: record.ackNote,
    clearedAt: record.clearedAt?.toISOString() ?? null,
    clearReason: record.clearReason,
    shelvedUntil: record.shelvedUntil?.toISOString() ?? null,
    shelvedByName: record.shelvedByName,
    shelveReason: record.shelveReason,
  };
}
