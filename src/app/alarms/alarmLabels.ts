import type { Alarm, AlarmCounts } from '../../protocol/generated';
import {
  formatDateTime,
  formatDuration,
  formatInteger,
  formatMinusSigns,
  formatRelativeDate,
  formatTimeWithZone,
} from '../formatting';

export interface LabelContext {
  readonly userId: string;
  readonly timeZone: string;
  readonly nowMs: number;
}

/** `07:52` today, otherwise with its date. */
export function formatAlarmTime(instant: string, { timeZone, nowMs }: LabelContext): string {
  const date = formatRelativeDate(instant, timeZone, nowMs);
  const time = formatTimeWithZone(instant, timeZone);
  return date === 'Today' ? time : `${date} ${time}`;
}

/** The server's summary, with a no-break space that keeps a limit or a setpoint on the line of its word. */
export function formatAlarmSummary({ summary }: Alarm): string {
  return formatMinusSigns(summary).replace(/ (?=−?[\d.]+$)/, '\u00a0');
}

export function formatAlarmAge(alarm: Alarm, { nowMs }: LabelContext): string {
  const ageMs = nowMs - Date.parse(alarm.raisedAt);
  return ageMs < 60_000 ? 'Now' : formatDuration(ageMs);
}

/** `Yesterday 22:04 · lasted 6 min` */
export function describeAlarmPeriod(
  { raisedAt, clearedAt }: Alarm,
  { timeZone, nowMs }: LabelContext,
): string {
  const raised = formatDateTime(raisedAt, timeZone, nowMs);
  return clearedAt === null
    ? raised
    : `${raised} · lasted ${formatDuration(Date.parse(clearedAt) - Date.parse(raisedAt))}`;
}

export function getStateLabel({ state, shelvedUntil }: Alarm): string {
  if (shelvedUntil !== null) return 'Shelved';
  return { active: 'Active', acknowledged: 'Acknowledged', cleared: 'Cleared' }[state];
}

/** `You, 07:52`, or null while unacknowledged. */
export function describeAcknowledgement(
  { ackAt, ackBy, ackByName }: Alarm,
  context: LabelContext,
): string | null {
  if (ackAt === null) return null;
  return `${ackBy === context.userId ? 'You' : (ackByName ?? 'Someone')}, ${formatAlarmTime(ackAt, context)}`;
}

/** The one fact that an open alarm's group does not already state. */
export function describeOpenStatus(alarm: Alarm, context: LabelContext): string | null {
  if (alarm.shelvedUntil !== null) return `Until ${formatAlarmTime(alarm.shelvedUntil, context)}`;
  if (alarm.clearedAt === null) return describeAcknowledgement(alarm, context);
  const cleared = `Cleared ${formatAlarmTime(alarm.clearedAt, context)}`;
  return alarm.earlierCount > 0 ? `${formatInteger(alarm.earlierCount + 1)} times · ${cleared}` : cleared;
}

export function isAlarmUrgent({ state, shelvedUntil }: Alarm): boolean {
  return state === 'active' && shelvedUntil === null;
}

export function describeHistoryStatus(alarm: Alarm): string {
  if (alarm.clearedAt === null) return getStateLabel(alarm);
  return `Cleared after ${formatDuration(Date.parse(alarm.clearedAt) - Date.parse(alarm.raisedAt))}`;
}

/**
 * `2 to acknowledge` and `1 cleared, not yet seen`, one line for each group of the Alarms tab that has any.
 * Before `openAlarms` has loaded, only those beyond the number of active alarms are known to have cleared.
 */
export function describeUnacknowledgedAlarms(
  { critical, warning, info, unacknowledged }: AlarmCounts,
  openAlarms: readonly Alarm[] | null,
): string | undefined {
  const activeCount =
    openAlarms?.filter(isAlarmUrgent).length ?? Math.min(unacknowledged, critical + warning + info);
  const clearedCount = unacknowledged - activeCount;
  // No-break spaces keep each count beside its words on a narrow screen.
  const phrases = [
    activeCount > 0 && `${formatInteger(activeCount)}\u00a0to\u00a0acknowledge`,
    clearedCount > 0 && `${formatInteger(clearedCount)}\u00a0cleared, not\u00a0yet\u00a0seen`,
  ];
  return phrases.filter(Boolean).join('\n') || undefined;
}
