import type { ServerEventPayloads } from '../serverEvents.js';
import {
  type AlarmRecord,
  type AlarmSource,
  filterAnnouncedAlarms,
  getSourceKey,
  isAlarmOpen,
  NO_SHELF,
} from './alarmRecord.js';

export type AlarmDetails = Pick<
  AlarmRecord,
  'sourceName' | 'unit' | 'severity' | 'value' | 'limit' | 'summary'
>;
type NewAlarm = AlarmSource & AlarmDetails & Pick<AlarmRecord, 'id' | 'sectionName' | 'raisedAt'>;

interface Clearance {
  readonly type: 'clear';
  readonly sourceKey: string;
  readonly clearedAt: Date;
  /** Null if the value or the device returned to normal. */
  readonly reason: string | null;
}

export type Transition = { readonly type: 'raise'; readonly alarm: NewAlarm } | Clearance;
/** The transitions that one reading or one edit causes. */
export type TransitionGroup = readonly Transition[];

export interface AlarmChange {
  readonly type: ServerEventPayloads['alarmChanged']['type'];
  readonly record: AlarmRecord;
}

export interface TransitionPlan {
  /** In the order in which they happened. */
  readonly changes: readonly AlarmChange[];
  readonly announcedAlarmIds: readonly string[];
}

const REMINDER_STAGES = ['none', 'repeated', 'escalated'] as const;

/** A shelf belongs to the rule, so that it also silences the next alarms of a chattering one. */
function planRaise(alarm: NewAlarm, openRecords: readonly AlarmRecord[]): AlarmChange[] {
  if (openRecords.some((record) => !record.clearedAt)) return [];
  const shelf =
    openRecords.find(({ shelvedUntil }) => shelvedUntil && shelvedUntil > alarm.raisedAt) ?? NO_SHELF;
  const record: AlarmRecord = {
    ...alarm,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ackNote: null,
    clearedAt: null,
    clearReason: null,
    shelvedUntil: shelf.shelvedUntil,
    shelvedByName: shelf.shelvedByName,
    shelveReason: shelf.shelveReason,
    isSuperseded: false,
    earlierCount: 0,
    unacknowledgedSince: alarm.raisedAt,
    reminderStage: 'none',
  };
  // An acknowledged, cleared alarm was open only to hold the shelf.
  const closures = openRecords
    .filter(({ ackAt }) => ackAt)
    .map((closed): AlarmChange => ({ type: 'alarm.updated', record: { ...closed, ...NO_SHELF } }));
  return [{ type: 'alarm.raised', record }, ...closures];
}

/** The later alarm takes over the reminder timing, so that a chattering alarm escalates, and only once. */
function mergeEarlierAlarm(record: AlarmRecord, earlier: AlarmRecord): AlarmRecord {
  const isEarlierStageHigher =
    REMINDER_STAGES.indexOf(earlier.reminderStage) > REMINDER_STAGES.indexOf(record.reminderStage);
  return {
    ...record,
    earlierCount: record.earlierCount + earlier.earlierCount + 1,
    unacknowledgedSince: earlier.unacknowledgedSince,
    reminderStage: isEarlierStageHigher ? earlier.reminderStage : record.reminderStage,
  };
}

/** One cleared, unacknowledged alarm per rule stays open, which bounds the open alarms by the number of rules. */
function planClearance({ clearedAt, reason }: Clearance, openRecords: readonly AlarmRecord[]): AlarmChange[] {
  const uncleared = openRecords.find((record) => !record.clearedAt);
  if (!uncleared) return [];
  const superseded = uncleared.ackAt ? [] : openRecords.filter((record) => record.clearedAt && !record.ackAt);
  const record = superseded.reduce(mergeEarlierAlarm, { ...uncleared, clearedAt, clearReason: reason });
  return [
    { type: 'alarm.cleared', record },
    ...superseded.map((earlier): AlarmChange => ({
      type: 'alarm.updated',
      record: { ...earlier, ...NO_SHELF, isSuperseded: true },
    })),
  ];
}

/** The open alarms of one rule after `record` was stored. */
export function replaceOpenRecord(openRecords: readonly AlarmRecord[], record: AlarmRecord): AlarmRecord[] {
  const others = openRecords.filter(({ id }) => id !== record.id);
  return isAlarmOpen(record) ? [...others, record] : others;
}

/** Deterministic, so that a batch whose commit went unconfirmed gives the same rows when it is repeated. */
export function planTransitions(
  groups: readonly TransitionGroup[],
  listStoredRecords: (sourceKey: string) => readonly AlarmRecord[],
): TransitionPlan {
  const plannedRecords = new Map<string, readonly AlarmRecord[]>();
  function planTransition(transition: Transition): AlarmChange[] {
    const sourceKey = transition.type === 'raise' ? getSourceKey(transition.alarm) : transition.sourceKey;
    const openRecords = plannedRecords.get(sourceKey) ?? listStoredRecords(sourceKey);
    const changes =
      transition.type === 'raise'
        ? planRaise(transition.alarm, openRecords)
        : planClearance(transition, openRecords);
    plannedRecords.set(sourceKey, changes.map(({ record }) => record).reduce(replaceOpenRecord, openRecords));
    return changes;
  }

  const changeGroups = groups.map((group) => group.flatMap(planTransition));
  const announcedAlarms = changeGroups.flatMap((changes) =>
    filterAnnouncedAlarms(changes.filter(({ type }) => type === 'alarm.raised').map(({ record }) => record)),
  );
  return { changes: changeGroups.flat(), announcedAlarmIds: announcedAlarms.map(({ id }) => id) };
}
