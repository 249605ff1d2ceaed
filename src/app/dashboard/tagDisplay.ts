import type { Alarm, Tag } from '../../protocol/generated';
import { formatAge, formatTagValueWithUnit, LEVEL_LABELS, SEVERITY_LABELS } from '../formatting';
import { formatLiveQuality, type LiveValue } from '../live/liveValue';

/** Everything that a tile, a row or a flow symbol shows of one tag. */
export interface TagDisplay {
  readonly tag: Tag;
  readonly reading: LiveValue | null;
  /** The reading is good and the link is not known to be down. Anything else is drawn grey. */
  readonly isCurrent: boolean;
  /** Undefined while offline, when the state of an alarm is unknown. */
  readonly alarm: Alarm | undefined;
}

export const SEVERITY_RANKS = { info: 0, warning: 1, critical: 2 } as const;
const QUALITY_RANKS = { good: 0, stale: 1, bad: 2 } as const;

function getAlarmRank({ severity, level }: Alarm): number {
  return SEVERITY_RANKS[severity] * 2 + Number(level === 'HH' || level === 'LL');
}

/** The most severe alarm that is neither cleared nor shelved. HH and LL outrank H and L of the same severity. */
function findDominantAlarm(alarms: readonly Alarm[]): Alarm | undefined {
  return alarms
    .filter(({ state, shelvedUntil }) => state !== 'cleared' && shelvedUntil === null)
    .sort((first, second) => getAlarmRank(second) - getAlarmRank(first))[0];
}

export function createTagDisplay({
  tag,
  reading,
  alarms,
  isOffline,
}: Pick<TagDisplay, 'tag' | 'reading'> & { alarms: readonly Alarm[]; isOffline: boolean }): TagDisplay {
  return {
    tag,
    reading,
    isCurrent: !isOffline && reading?.quality === 'good',
    alarm: isOffline ? undefined : findDominantAlarm(alarms),
  };
}

/** The reading with the worst quality and, among those, the greatest age. */
export function findWorstReading(readings: readonly LiveValue[]): LiveValue | undefined {
  return [...readings].sort(
    (first, second) =>
      QUALITY_RANKS[second.quality] - QUALITY_RANKS[first.quality] || second.ageMs - first.ageMs,
  )[0];
}

export function getMissingReadingText(tag: Tag): string {
  return tag.address === null ? 'Not connected yet' : 'No reading yet';
}

/** The accessible name of a tile: `Outlet pressure, 6.3 bar, Warning alarm, High, Good, 1 s ago`. */
export function describeTagDisplay(title: string, { tag, reading, alarm }: TagDisplay): string {
  const parts = [
    title,
    reading && formatTagValueWithUnit(tag, reading.value),
    alarm && `${SEVERITY_LABELS[alarm.severity]} alarm`,
    alarm?.level && LEVEL_LABELS[alarm.level],
    reading ? `${formatLiveQuality(reading)}, ${formatAge(reading.ageMs)}` : getMissingReadingText(tag),
  ];
  return parts.filter(Boolean).join(', ');
}
