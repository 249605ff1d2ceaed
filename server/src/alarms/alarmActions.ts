import { sql } from 'kysely';
import type { Actor } from '../access/permissions.js';
import type { AuditAction } from '../audit/auditActions.js';
import { type NewAuditEntry, writeAuditEntries } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import { enqueueAlarmAnnouncement } from '../notifications/notificationJobs.js';
import { hasAlarmId, selectAlarmRecords, toAlarmRecord } from './alarmQueries.js';
import { type AlarmRecord, filterAnnouncedAlarms, NO_SHELF } from './alarmRecord.js';

// Writes for `AlarmStore.updateAlarms`. Each gives the ids of the alarms that it changed.

interface Acknowledgement {
  actor: Actor;
  ackAt: Date;
  note: string | null;
}

interface Shelf {
  actor: Actor;
  shelvedUntil: Date;
  reason: string;
}

function createAuditEntry(
  actor: Actor | null,
  action: AuditAction,
  record: AlarmRecord,
  after?: object,
): NewAuditEntry {
  const target = { id: record.id, name: record.sourceName };
  return { actor, scope: record, action, target, after: { summary: record.summary, ...after } };
}

function getAcknowledgementColumns({
  actor,
  ackAt,
  note,
}: Acknowledgement): Pick<AlarmRecord, 'ackBy' | 'ackByName' | 'ackAt' | 'ackNote'> {
  return { ackBy: actor.userId, ackByName: actor.displayName, ackAt, ackNote: note };
}

/** An alarm keeps its first acknowledgement. */
export async function writeAcknowledgements(
  transaction: Database,
  alarmIds: readonly string[],
  acknowledgement: Acknowledgement,
): Promise<string[]> {
  const rows = await transaction
    .updateTable('alarms')
    .set(getAcknowledgementColumns(acknowledgement))
    .where(hasAlarmId(alarmIds))
    .where('ackAt', 'is', null)
    .returningAll()
    .execute();
  const entries = rows.map(toAlarmRecord).map((record) =>
    createAuditEntry(acknowledgement.actor, 'alarm.acknowledged', record, {
      note: record.ackNote ?? undefined,
      earlierCount: record.earlierCount || undefined,
    }),
  );
  await writeAuditEntries(transaction, entries);
  return rows.map(({ id }) => id);
}

/** Superseded alarms are not open and may be very many, so this runs outside the store and delays no new alarm. */
export async function acknowledgeSupersededAlarms(
  database: Database,
  alarmIds: readonly string[],
  acknowledgement: Acknowledgement,
): Promise<void> {
  const supersededIds = sql<string>`(
    select earlier.id from alarms
    join alarms as earlier
      on coalesce(earlier.tag_id, earlier.device_id) = coalesce(alarms.tag_id, alarms.device_id)
      and (earlier.kind, earlier.level) is not distinct from (alarms.kind, alarms.level)
    where ${hasAlarmId(alarmIds)} and alarms.earlier_count > 0
      and earlier.is_superseded and earlier.ack_at is null and earlier.sequence < alarms.sequence
  )`;
  await database
    .updateTable('alarms')
    .set(getAcknowledgementColumns(acknowledgement))
    .where('id', 'in', supersededIds)
    .where('ackAt', 'is', null)
    .execute();
}

/** `alarmIds` are the open alarms of the rule that raised `target`. */
export async function writeShelf(
  transaction: Database,
  target: AlarmRecord,
  alarmIds: readonly string[],
  { actor, shelvedUntil, reason }: Shelf,
): Promise<readonly string[]> {
  await transaction
    .updateTable('alarms')
    .set({ shelvedUntil, shelvedByName: actor.displayName, shelveReason: reason })
    .where(hasAlarmId(alarmIds))
    .execute();
  await writeAuditEntries(transaction, [
    createAuditEntry(actor, 'alarm.shelved', target, { shelvedUntil, reason }),
  ]);
  return alarmIds;
}

/** `actor` is null when the shelf has expired. An alarm that still needs attention is announced again. */
export async function removeShelves(
  transaction: Database,
  alarmIds: readonly string[],
  { actor, now }: { actor: Actor | null; now: Date },
): Promise<readonly string[]> {
  if (alarmIds.length === 0) return [];
  await transaction
    .updateTable('alarms')
    .set({ ...NO_SHELF, unacknowledgedSince: now, reminderStage: 'none' })
    .where(hasAlarmId(alarmIds))
    .execute();
  const records = await selectAlarmRecords(transaction, alarmIds);
  await writeAuditEntries(
    transaction,
    records.map((record) => createAuditEntry(actor, 'alarm.unshelved', record)),
  );

  const announced = filterAnnouncedAlarms(records.filter(({ ackAt, clearedAt }) => !ackAt && !clearedAt));
  await enqueueAlarmAnnouncement(
    transaction,
    'unshelved',
    announced.map(({ id }) => id),
  );
  return alarmIds;
}

export async function writeReminders(
  transaction: Database,
  records: readonly AlarmRecord[],
  stage: 'repeated' | 'escalated',
): Promise<string[]> {
  const alarmIds = records.map(({ id }) => id);
  if (alarmIds.length === 0) return [];
  await transaction.updateTable('alarms').set({ reminderStage: stage }).where(hasAlarmId(alarmIds)).execute();
  await enqueueAlarmAnnouncement(
    transaction,
    stage,
    filterAnnouncedAlarms(records).map(({ id }) => id),
  );
  return alarmIds;
}
