import type { Alarm, Severity } from '../../protocol/generated';
import { SEVERITY_RANKS } from '../dashboard/tagDisplay';

export interface AlarmFilter {
  readonly severity: Severity | null;
  readonly sectionId: string | null;
}

export const EMPTY_ALARM_FILTER: AlarmFilter = { severity: null, sectionId: null };

const GROUP_NAMES = ['toAcknowledge', 'clearedUnseen', 'acknowledged', 'shelved'] as const;
export type AlarmGroupName = (typeof GROUP_NAMES)[number];

export interface AlarmGroup {
  readonly name: AlarmGroupName;
  readonly alarms: readonly Alarm[];
}

function getGroupName(alarm: Alarm): AlarmGroupName {
  if (alarm.shelvedUntil !== null) return 'shelved';
  if (alarm.ackAt !== null) return 'acknowledged';
  return alarm.state === 'cleared' ? 'clearedUnseen' : 'toAcknowledge';
}

/** The non-empty groups in display order. Each lists the most severe first, and otherwise keeps the given order. */
export function groupAlarms(
  openAlarms: readonly Alarm[],
  { severity, sectionId }: AlarmFilter,
): AlarmGroup[] {
  const alarms = openAlarms
    .filter(
      (alarm) =>
        (severity ?? alarm.severity) === alarm.severity && (sectionId ?? alarm.sectionId) === alarm.sectionId,
    )
    .sort((first, second) => SEVERITY_RANKS[second.severity] - SEVERITY_RANKS[first.severity]);
  return GROUP_NAMES.map((name) => ({
    name,
    alarms: alarms.filter((alarm) => getGroupName(alarm) === name),
  })).filter((group) => group.alarms.length > 0);
}
