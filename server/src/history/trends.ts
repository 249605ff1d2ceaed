import { listEvenBoundaries } from './bucketBoundaries.js';
import { DAY_MINUTES, MINUTE_MS, roundDown, type TimeRange } from './epochMinutes.js';
import type { Trend, TrendRange } from './historySchemas.js';
import type { HistoryTag } from './historyTags.js';
import { describeTrend } from './historyViews.js';
import { loadBuckets } from './loadHistory.js';
import type { HistorySource } from './readingPages.js';

/** About one bucket per point of a phone's width at most. Seven days are read from the rollups. */
const TREND_RESOLUTIONS: Record<TrendRange, { rangeMinutes: number; bucketMinutes: number }> = {
  '1h': { rangeMinutes: 60, bucketMinutes: 1 },
  '24h': { rangeMinutes: DAY_MINUTES, bucketMinutes: 5 },
  '7d': { rangeMinutes: 7 * DAY_MINUTES, bucketMinutes: 30 },
};

export async function loadTrends(
  { database, clock }: HistorySource,
  tags: readonly HistoryTag[],
  range: TimeRange,
  bucketDurationMs: number,
): Promise<Trend[]> {
  if (tags.length === 0) return [];
  const nowMs = clock.getTimeMs();
  const boundariesMs = listEvenBoundaries(range, bucketDurationMs);
  const buckets = await loadBuckets(database, { tagKeys: tags.map((tag) => tag.key), boundariesMs, nowMs });
  return tags.map((tag, index) =>
    describeTrend(tag, buckets[index] ?? [], { range, bucketDurationMs, nowMs }),
  );
}

/** The trends that end now. Their last bucket is still open. */
export function loadRecentTrends(
  source: HistorySource,
  tags: readonly HistoryTag[],
  trendRange: TrendRange,
): Promise<Trend[]> {
  const { rangeMinutes, bucketMinutes } = TREND_RESOLUTIONS[trendRange];
  const bucketDurationMs = bucketMinutes * MINUTE_MS;
  const openBucketStartMs = roundDown(source.clock.getTimeMs(), bucketDurationMs);
  const range = {
    fromMs: openBucketStartMs - rangeMinutes * MINUTE_MS,
    toMs: openBucketStartMs + bucketDurationMs,
  };
  return loadTrends(source, tags, range, bucketDurationMs);
}
