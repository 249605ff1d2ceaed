import { formatIsoTime } from '../runtime/clock.js';
import type { Quality, TagValue } from '../telemetry/readingSchemas.js';
import type { TimeRange } from './epochMinutes.js';
import type { Aggregate, Trend } from './historySchemas.js';
import type { HistoryTag } from './historyTags.js';
import type { StoredReading } from './readingRecords.js';
import { type Bucket, combineStatistics, type Statistics } from './summaries.js';

/** Fewer than a double's 15, which removes the rounding error of the weighting. */
const MEAN_SIGNIFICANT_DIGITS = 12;

/** A row of the readings API or of an export. */
export interface HistoryRow {
  readonly timeMs: number;
  readonly value: TagValue | null;
  readonly quality: Quality;
  readonly min?: number | null;
  readonly max?: number | null;
}

type AggregateValues = Record<'mean' | 'min' | 'max', number | null>;

function getAggregateValues({ mean, min, max, goodDurationMs }: Statistics): AggregateValues {
  if (min > max) return { mean: null, min: null, max: null };
  // No time has passed yet for a reading dated this very millisecond.
  const unroundedMean = goodDurationMs > 0 ? mean : min / 2 + max / 2;
  const roundedMean = Number(unroundedMean.toPrecision(MEAN_SIGNIFICANT_DIGITS));
  return { mean: Math.min(Math.max(roundedMean, min), max), min, max };
}

export function describeRawReading(tag: HistoryTag, { timeMs, value, isGood }: StoredReading): HistoryRow {
  const typedValue = tag.dataType === 'bool' ? value === 1 : value;
  return { timeMs, value: Number.isFinite(value) ? typedValue : null, quality: isGood ? 'good' : 'bad' };
}

export function describeBucket(bucket: Bucket, aggregate: Aggregate): HistoryRow {
  const { mean, min, max } = getAggregateValues(bucket);
  const value = { mean, minimum: min, maximum: max }[aggregate];
  const emptyQuality = bucket.readingCount > 0 ? 'bad' : 'stale';
  return { timeMs: bucket.startMs, value, quality: value === null ? emptyQuality : 'good', min, max };
}

export function describeTrend(
  tag: HistoryTag,
  buckets: readonly Bucket[],
  { range, bucketDurationMs, nowMs }: { range: TimeRange; bucketDurationMs: number; nowMs: number },
): Trend {
  const values = buckets.map(getAggregateValues);
  const total = combineStatistics(buckets);
  const elapsedMs = Math.max(0, Math.min(range.toMs, nowMs) - range.fromMs);
  return {
    tagId: tag.id,
    from: formatIsoTime(range.fromMs),
    to: formatIsoTime(range.fromMs + elapsedMs),
    bucketSeconds: bucketDurationMs / 1000,
    means: values.map(({ mean }) => mean),
    minimums: values.map(({ min }) => min),
    maximums: values.map(({ max }) => max),
    summary: {
      ...getAggregateValues(total),
      coverage: elapsedMs > 0 ? Math.min(1, total.goodDurationMs / elapsedMs) : 0,
    },
  };
}
