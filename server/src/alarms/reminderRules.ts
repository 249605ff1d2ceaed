import { type AlarmRecord, isAlarmCritical } from './alarmRecord.js';
import type { AlarmSettings } from './alarmSettings.js';

const MINUTE_MS = 60_000;

/** An alarm that cleared by itself still needs a reminder. One whose rule an engineer changed does not. */
export function isAwaitingReminder(record: AlarmRecord): boolean {
  const isSettled = record.ackAt !== null || record.shelvedUntil !== null || record.clearReason !== null;
  return isAlarmCritical(record) && !isSettled && record.reminderStage !== 'escalated';
}

/** One stage at a time, so that the repeat precedes the escalation even after a long downtime. */
export function getDueReminder(
  record: AlarmRecord,
  settings: AlarmSettings,
  nowMs: number,
): 'repeated' | 'escalated' | undefined {
  if (!isAwaitingReminder(record)) return undefined;
  const elapsedMinutes = (nowMs - record.unacknowledgedSince.getTime()) / MINUTE_MS;
  if (record.reminderStage === 'none')
    return elapsedMinutes >= settings.repeatMinutes ? 'repeated' : undefined;
  return elapsedMinutes >= settings.escalationMinutes ? 'escalated' : undefined;
}

export function hasShelfExpired({ shelvedUntil }: AlarmRecord, nowMs: number): boolean {
  return shelvedUntil !== null && shelvedUntil.getTime() <= nowMs;
}
