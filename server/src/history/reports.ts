import { BUCKET_DURATIONS_MS, countBuckets, listBucketBoundaries } from './bucketBoundaries.js';
import { MINUTE_MS, roundDown, roundUp, type TimeRange } from './epochMinutes.js';
import {
  type Interval,
  intervalSchema,
  MAX_EXPORT_ROW_COUNT,
  type Report,
  type Trend,
} from './historySchemas.js';
import type { ZonedTag } from './historyTags.js';
import { iterateRawReadings } from './loadHistory.js';
import type { HistorySource } from './readingPages.js';
import { loadTrends } from './trends.js';

const MAX_CHART_BUCKET_COUNT = 300;

export interface ReportSelection {
  readonly zonedTags: readonly ZonedTag[];
  readonly range: TimeRange;
  readonly interval: Interval;
}

async function countTagRows(
  { database }: HistorySource,
  { tag, timeZone }: ZonedTag,
  { range, interval }: ReportSelection,
  maxCount: number,
): Promise<number | undefined> {
  if (interval !== 'raw') return countBuckets(range, BUCKET_DURATIONS_MS[interval], timeZone, maxCount);
  let rowCount = 0;
  for await (const readings of iterateRawReadings(database, { tagKey: tag.key, range })) {
    rowCount += readings.length;
    if (rowCount > maxCount) return undefined;
  }
  return rowCount;
}

/** The rows of all tags together. Undefined above the export limit, where counting stops. */
export async function countRows(
  source: HistorySource,
  selection: ReportSelection,
): Promise<number | undefined> {
  let rowCount = 0;
  for (const zonedTag of selection.zonedTags) {
    const tagRowCount = await countTagRows(source, zonedTag, selection, MAX_EXPORT_ROW_COUNT - rowCount);
    if (tagRowCount === undefined) return undefined;
    rowCount += tagRowCount;
  }
  return rowCount;
}

/** The finest interval that is coarser than the selected one and fits the export limit. */
export async function findCoarserInterval(
  source: HistorySource,
  selection: ReportSelection,
): Promise<Interval | null> {
  const intervals = intervalSchema.options;
  for (const interval of intervals.slice(intervals.indexOf(selection.interval) + 1)) {
    if ((await countRows(source, { ...selection, interval })) !== undefined) return interval;
  }
  return null;
}

/** The time that the report's rows cover. For raw rows, it is widened to whole minutes. */
function getCoveredRange({ range, interval }: ReportSelection, timeZone: string): TimeRange {
  if (interval === 'raw')
    return { fromMs: roundDown(range.fromMs, MINUTE_MS), toMs: roundUp(range.toMs, MINUTE_MS) };
  const boundariesMs = listBucketBoundaries(range, BUCKET_DURATIONS_MS[interval], timeZone);
  return { fromMs: boundariesMs[0] ?? range.fromMs, toMs: boundariesMs.at(-1) ?? range.fromMs };
}

async function loadReportTrends(source: HistorySource, selection: ReportSelection): Promise<Trend[]> {
  const rowDurationMs = selection.interval === 'raw' ? MINUTE_MS : BUCKET_DURATIONS_MS[selection.interval];
  const trends: Trend[] = [];
  // One tag at a time, which bounds memory and lets live values through in between.
  for (const { tag, timeZone } of selection.zonedTags) {
    const range = getCoveredRange(selection, timeZone);
    const minDurationMs = Math.max(1, (range.toMs - range.fromMs) / MAX_CHART_BUCKET_COUNT);
    trends.push(...(await loadTrends(source, [tag], range, roundUp(minDurationMs, rowDurationMs))));
  }
  return trends;
}

export async function loadReport(source: HistorySource, selection: ReportSelection): Promise<Report> {
  const maxRowCount = MAX_EXPORT_ROW_COUNT;
  const rowCount = await countRows(source, selection);
  if (rowCount === undefined) {
    return {
      rowCount: null,
      maxRowCount,
      fittingInterval: await findCoarserInterval(source, selection),
      trends: [],
    };
  }
  const trends = await loadReportTrends(source, selection);
  return { rowCount, maxRowCount, fittingInterval: selection.interval, trends };
}
