import { createOffsetLookup } from '../runtime/zonedTime.js';
import { MINUTE_MS, ROLLUP_MINUTES, roundDown, roundUp, type TimeRange } from './epochMinutes.js';
import type { BucketInterval } from './historySchemas.js';

const ROLLUP_MS = ROLLUP_MINUTES * MINUTE_MS;

export const BUCKET_DURATIONS_MS: Record<BucketInterval, number> = {
  '1m': MINUTE_MS,
  '15m': ROLLUP_MS,
  '1h': 60 * MINUTE_MS,
};

/**
 * The starts of the buckets that begin in `range`, followed by the end of the last one. A bucket begins
 * whenever the site's clock shows a multiple of `bucketDurationMs`, which must divide an hour.
 */
export function listBucketBoundaries(range: TimeRange, bucketDurationMs: number, timeZone: string): number[] {
  const getOffsetMs = createOffsetLookup(timeZone);
  const stepMs = Math.min(bucketDurationMs, ROLLUP_MS);
  const boundariesMs: number[] = [];
  for (let timeMs = roundUp(range.fromMs, stepMs); ; timeMs += stepMs) {
    // A few offsets from before 1980 are not multiples of 15 minutes, and rollups cannot follow them.
    const offsetMs = stepMs === bucketDurationMs ? 0 : roundDown(getOffsetMs(timeMs), ROLLUP_MS);
    if ((timeMs + offsetMs) % bucketDurationMs !== 0) continue;
    boundariesMs.push(timeMs);
    if (timeMs >= range.toMs) return boundariesMs;
  }
}

/** Equal steps from `fromMs`. The last bucket ends at `toMs`, and may be shorter. */
export function listEvenBoundaries({ fromMs, toMs }: TimeRange, bucketDurationMs: number): number[] {
  const bucketCount = Math.ceil((toMs - fromMs) / bucketDurationMs);
  return [...Array.from({ length: bucketCount }, (_, index) => fromMs + index * bucketDurationMs), toMs];
}

/** Undefined above `maxCount`, which is decided without listing a huge range. */
export function countBuckets(
  range: TimeRange,
  bucketDurationMs: number,
  timeZone: string,
  maxCount: number,
): number | undefined {
  if (range.toMs - range.fromMs > 2 * (maxCount + 1) * bucketDurationMs) return undefined;
  const bucketCount = listBucketBoundaries(range, bucketDurationMs, timeZone).length - 1;
  return bucketCount > maxCount ? undefined : bucketCount;
}
