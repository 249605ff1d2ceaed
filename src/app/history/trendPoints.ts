import type { Aggregate, LiveReading, Trend } from '../../protocol/generated';

/** The half-open range `[fromMs, toMs)`. */
export interface TimeRange {
  readonly fromMs: number;
  readonly toMs: number;
}

/** One bucket, or a single reading if its range is empty. A null `value` is a gap. A bool is from 0 to 1. */
export interface TrendPoint extends TimeRange {
  readonly value: number | null;
  readonly min: number | null;
  readonly max: number | null;
}

export function getTrendTimeRange(trend: Trend): TimeRange {
  return { fromMs: Date.parse(trend.from), toMs: Date.parse(trend.to) };
}

export function listTrendPoints(trend: Trend, aggregate: Aggregate = 'mean'): TrendPoint[] {
  const range = getTrendTimeRange(trend);
  const bucketDurationMs = trend.bucketSeconds * 1000;
  const values = { mean: trend.means, minimum: trend.minimums, maximum: trend.maximums }[aggregate];
  return values
    .map((value, index) => {
      const fromMs = range.fromMs + index * bucketDurationMs;
      const toMs = Math.min(fromMs + bucketDurationMs, range.toMs);
      return { fromMs, toMs, value, min: trend.minimums[index] ?? null, max: trend.maximums[index] ?? null };
    })
    .filter((point) => point.fromMs <= range.toMs);
}

export function hasValues(points: readonly TrendPoint[]): boolean {
  return points.some((point) => point.value !== null);
}

/** Adds `reading` to the point that follows a trend. It keeps the extremes, so that a brief peak stays visible. */
export function extendTail(tail: TrendPoint | null, reading: LiveReading): TrendPoint {
  const timeMs = Date.parse(reading.ts);
  const value = reading.quality === 'good' && reading.value !== null ? Number(reading.value) : null;
  const values = [value, tail?.min, tail?.max].filter((candidate) => typeof candidate === 'number');
  const [min, max] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [null, null];
  return { fromMs: timeMs, toMs: timeMs, value, min, max };
}

export function getMidpointMs({ fromMs, toMs }: TimeRange): number {
  return (fromMs + toMs) / 2;
}

/** The index of the point nearest to `timeMs`, or -1 without points. */
export function findNearestIndex(points: readonly TrendPoint[], timeMs: number): number {
  const distancesMs = points.map((point) => Math.abs(getMidpointMs(point) - timeMs));
  return distancesMs.indexOf(Math.min(...distancesMs));
}
