import type { Interval } from '../../protocol/generated';
import {
  DAY_MS,
  formatDate,
  formatDayAndMonth,
  formatTime,
  getUtcOffsetMinutes,
  getZonedDateTime,
  HOUR_MS,
  MINUTE_MS,
} from '../formatting';
import type { TimeRange } from '../history/trendPoints';

export const INTERVAL_LABELS: Record<Interval, string> = {
  raw: 'Raw',
  '1m': '1 min',
  '15m': '15 min',
  '1h': '1 h',
};

export const PRESET_LABELS = {
  lastHour: 'Last hour',
  lastDay: 'Last 24 h',
  lastWeek: 'Last 7 days',
  lastMonth: 'Last 30 days',
  yesterday: 'Yesterday',
} as const;

type RangePreset = keyof typeof PRESET_LABELS;
export type ReportRange = RangePreset | TimeRange;

const PRESET_DURATIONS_MS = {
  lastHour: HOUR_MS,
  lastDay: DAY_MS,
  lastWeek: 7 * DAY_MS,
  lastMonth: 30 * DAY_MS,
};
const BUCKET_DURATIONS_MS = { '1m': MINUTE_MS, '15m': 15 * MINUTE_MS, '1h': HOUR_MS };

/** What the site's clock shows at `timeMs`, as if that were UTC. */
export function convertToWallClock(timeMs: number, timeZone: string): number {
  return timeMs + getUtcOffsetMinutes(timeMs, timeZone) * MINUTE_MS;
}

/** A time that the clock shows twice gives the first instant. One that it skips gives the instant after the skip. */
export function convertFromWallClock(wallClockMs: number, timeZone: string): number {
  const [earlyMs = 0, lateMs = 0] = [-DAY_MS, DAY_MS].map(
    (shiftMs) => wallClockMs - getUtcOffsetMinutes(wallClockMs + shiftMs, timeZone) * MINUTE_MS,
  );
  return [earlyMs, lateMs].find((timeMs) => convertToWallClock(timeMs, timeZone) === wallClockMs) ?? earlyMs;
}

/** A preset ends at the last bucket boundary of the site's clock. Raw readings have none, and run up to now. */
export function resolveRange(
  range: ReportRange,
  interval: Interval,
  nowMs: number,
  timeZone: string,
): TimeRange {
  if (typeof range !== 'string') return range;
  const wallClockMs = convertToWallClock(nowMs, timeZone);
  if (range === 'yesterday') {
    const midnightMs = wallClockMs - (wallClockMs % DAY_MS);
    return {
      fromMs: convertFromWallClock(midnightMs - DAY_MS, timeZone),
      toMs: convertFromWallClock(midnightMs, timeZone),
    };
  }
  const toMs = interval === 'raw' ? nowMs : nowMs - (wallClockMs % BUCKET_DURATIONS_MS[interval]);
  return { fromMs: toMs - PRESET_DURATIONS_MS[range], toMs };
}

/** `Last 24 h`, `25 Oct 2026`, `24 Oct – 25 Oct 2026` or `25 Oct 06:00 – 25 Oct 14:00`. */
export function formatRange(range: ReportRange, timeZone: string): string {
  if (typeof range === 'string') return PRESET_LABELS[range];
  const { fromMs, toMs } = range;
  if ([fromMs, toMs].some((timeMs) => formatTime(timeMs, timeZone) !== '00:00')) {
    return [fromMs, toMs]
      .map((timeMs) => `${formatDayAndMonth(timeMs, timeZone)} ${formatTime(timeMs, timeZone)}`)
      .join(' – ');
  }
  const [firstDate, lastDate] = [formatDate(fromMs, timeZone), formatDate(toMs - 1, timeZone)];
  if (firstDate === lastDate) return lastDate;
  const isOneYear = getZonedDateTime(fromMs, timeZone).year === getZonedDateTime(toMs - 1, timeZone).year;
  return `${isOneYear ? formatDayAndMonth(fromMs, timeZone) : firstDate} – ${lastDate}`;
}
