import type { Database } from '../database/database.js';
import type { Clock } from '../runtime/clock.js';
import { BUCKET_DURATIONS_MS, listBucketBoundaries } from './bucketBoundaries.js';
import type { TimeRange } from './epochMinutes.js';
import type { BucketInterval, ReadingsQuery } from './historySchemas.js';
import type { HistoryTag, ZonedTag } from './historyTags.js';
import { describeBucket, describeRawReading, type HistoryRow } from './historyViews.js';
import { iterateRawReadings, loadBuckets } from './loadHistory.js';
import type { StoredReading } from './readingRecords.js';

export interface HistorySource {
  readonly database: Database;
  readonly clock: Clock;
}

interface ReadingPage {
  readonly rows: HistoryRow[];
  readonly nextCursor: string | null;
}

/** Where a page continues: at `timeMs`, after the `skipCount` readings of that millisecond that were sent. */
interface Cursor {
  readonly timeMs: number;
  readonly skipCount: number;
}

function formatCursor({ timeMs, skipCount }: Cursor): string {
  return `${timeMs}-${skipCount}`;
}

function getRemainder({ from, to, order, cursor }: ReadingsQuery): { range: TimeRange; skipCount: number } {
  const [timeMs, skipCount = 0] = cursor?.split('-').map(Number) ?? [];
  if (timeMs === undefined) return { range: { fromMs: from, toMs: to }, skipCount };
  const range =
    order === 'asc'
      ? { fromMs: Math.max(from, timeMs), toMs: to }
      : { fromMs: from, toMs: Math.min(to, timeMs + 1) };
  return { range, skipCount };
}

async function loadRawPage(
  { database }: HistorySource,
  tag: HistoryTag,
  query: ReadingsQuery,
): Promise<ReadingPage> {
  const { order, limit } = query;
  const { range, skipCount } = getRemainder(query);
  const endIndex = skipCount + limit;
  let readings: StoredReading[] = [];
  const windows = iterateRawReadings(database, {
    tagKey: tag.key,
    range,
    order,
    windowReadingCount: limit + 1,
  });
  for await (const windowReadings of windows) {
    readings = readings.concat(windowReadings);
    if (readings.length > endIndex) break;
  }

  const rows = readings.slice(skipCount, endIndex).map((reading) => describeRawReading(tag, reading));
  const timeMs = readings[endIndex]?.timeMs;
  if (timeMs === undefined) return { rows, nextCursor: null };
  const firstIndex = readings.findIndex((reading) => reading.timeMs === timeMs);
  return { rows, nextCursor: formatCursor({ timeMs, skipCount: endIndex - firstIndex }) };
}

async function loadBucketPage(
  { database, clock }: HistorySource,
  { tag, timeZone }: ZonedTag,
  query: ReadingsQuery & { interval: BucketInterval },
): Promise<ReadingPage> {
  const { order, limit, aggregate } = query;
  const { fromMs, toMs } = getRemainder(query).range;
  const bucketDurationMs = BUCKET_DURATIONS_MS[query.interval];
  const pageDurationMs = limit * bucketDurationMs;
  const range =
    order === 'asc'
      ? { fromMs, toMs: Math.min(toMs, fromMs + pageDurationMs) }
      : { fromMs: Math.max(fromMs, toMs - pageDurationMs), toMs };

  const boundariesMs = listBucketBoundaries(range, bucketDurationMs, timeZone);
  const nowMs = clock.getTimeMs();
  const [buckets = []] = await loadBuckets(database, { tagKeys: [tag.key], boundariesMs, nowMs });
  const rows = buckets.map((bucket) => describeBucket(bucket, aggregate));

  const isLastPage = toMs - fromMs <= pageDurationMs;
  const timeMs = order === 'asc' ? range.toMs : range.fromMs - 1;
  return {
    rows: order === 'asc' ? rows : rows.reverse(),
    nextCursor: isLastPage ? null : formatCursor({ timeMs, skipCount: 0 }),
  };
}

export function loadReadingPage(
  source: HistorySource,
  zonedTag: ZonedTag,
  query: ReadingsQuery,
): Promise<ReadingPage> {
  const { interval } = query;
  return interval === 'raw'
    ? loadRawPage(source, zonedTag.tag, query)
    : loadBucketPage(source, zonedTag, { ...query, interval });
}
