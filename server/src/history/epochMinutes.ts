export const MINUTE_MS = 60_000;
export const ROLLUP_MINUTES = 15;
export const DAY_MINUTES = 1440;

/** The half-open range `[fromMs, toMs)`. */
export interface TimeRange {
  readonly fromMs: number;
  readonly toMs: number;
}

/** The half-open range `[fromMinute, toMinute)`, in minutes since the epoch. */
export interface MinuteRange {
  readonly fromMinute: number;
  readonly toMinute: number;
}

export function getEpochMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS);
}

export function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

/** The minutes that overlap `range`. */
export function getMinuteRange({ fromMs, toMs }: TimeRange): MinuteRange {
  return { fromMinute: getEpochMinute(fromMs), toMinute: Math.ceil(toMs / MINUTE_MS) };
}
