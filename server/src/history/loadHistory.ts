import type { Database } from '../database/database.js';
import { MAX_STALE_TIMEOUT_SECONDS } from '../drivers/driverOptions.js';
import { groupBy } from '../runtime/collections.js';
import { selectUnmovedReadings } from './batchQueries.js';
import {
  getEpochMinute,
  getMinuteRange,
  MINUTE_MS,
  type MinuteRange,
  ROLLUP_MINUTES,
  roundUp,
  type TimeRange,
} from './epochMinutes.js';
import type { SortOrder } from './historySchemas.js';
import { applySummaryUpdates, computeMinuteUpdates, computeRollupUpdates } from './mergeReadings.js';
import { findMinuteAtCount, selectMovedReadings, selectSummaries } from './minuteQueries.js';
import { sortByTime, type StoredReading } from './readingRecords.js';
import { type Bucket, computeBuckets } from './summaries.js';

/** No reading older than this is still held. */
const MAX_HOLD_MINUTES = roundUp(MAX_STALE_TIMEOUT_SECONDS / 60, ROLLUP_MINUTES);
const DEFAULT_WINDOW_READING_COUNT = 10_000;

/** In one snapshot, a reading is in either a batch or a minute row, also while the minute job runs. */
function runInSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').execute(read);
}

function isInMinutes({ timeMs }: StoredReading, { fromMinute, toMinute }: MinuteRange): boolean {
  return timeMs >= fromMinute * MINUTE_MS && timeMs < toMinute * MINUTE_MS;
}

/** Each tag's buckets, in the order of `tagKeys`. Boundaries are whole minutes; whole quarter hours use the rollups. */
export async function loadBuckets(
  database: Database,
  query: { tagKeys: readonly number[]; boundariesMs: readonly number[]; nowMs: number },
): Promise<Bucket[][]> {
  const { tagKeys, boundariesMs, nowMs } = query;
  const isFromRollups = boundariesMs.every((timeMs) => getEpochMinute(timeMs) % ROLLUP_MINUTES === 0);
  const range = getMinuteRange({ fromMs: boundariesMs[0] ?? 0, toMs: boundariesMs.at(-1) ?? 0 });
  const earliestMinute = range.fromMinute - MAX_HOLD_MINUTES;
  const relevantMinutes = { ...range, fromMinute: earliestMinute };

  const { storedSummaries, updatedRows } = await runInSnapshot(database, async (snapshot) => {
    const unmovedReadings = await selectUnmovedReadings(snapshot, tagKeys);
    const relevantReadings = new Map(
      [...unmovedReadings].map(([tagKey, readings]) => [
        tagKey,
        readings.filter((reading) => isInMinutes(reading, relevantMinutes)),
      ]),
    );
    const minutes = await computeMinuteUpdates(snapshot, relevantReadings);
    const table = isFromRollups ? 'reading_rollups' : 'reading_minutes';
    return {
      updatedRows: isFromRollups ? await computeRollupUpdates(snapshot, minutes) : minutes,
      storedSummaries: await selectSummaries(snapshot, { table, tagKeys, range, earliestMinute }),
    };
  });

  const updatedRowsByTagKey = groupBy(updatedRows, (row) => row.tagKey);
  return tagKeys.map((tagKey) => {
    const summaries = applySummaryUpdates(
      storedSummaries.get(tagKey) ?? [],
      updatedRowsByTagKey.get(tagKey) ?? [],
      isFromRollups ? ROLLUP_MINUTES : 1,
    );
    return computeBuckets(summaries, boundariesMs, nowMs);
  });
}

async function loadMinuteReadings(
  database: Database,
  tagKey: number,
  range: MinuteRange,
): Promise<StoredReading[]> {
  return runInSnapshot(database, async (snapshot) => {
    const unmovedReadings = (await selectUnmovedReadings(snapshot, [tagKey])).get(tagKey) ?? [];
    const movedReadings = await selectMovedReadings(snapshot, tagKey, range);
    return sortByTime(movedReadings.concat(unmovedReadings.filter((reading) => isInMinutes(reading, range))));
  });
}

/** The tag's readings in `range`, in windows of whole minutes that each hold about `windowReadingCount`. */
export async function* iterateRawReadings(
  database: Database,
  query: { tagKey: number; range: TimeRange; order?: SortOrder; windowReadingCount?: number },
): AsyncGenerator<StoredReading[]> {
  const {
    tagKey,
    range,
    order = 'asc',
    windowReadingCount: readingCount = DEFAULT_WINDOW_READING_COUNT,
  } = query;
  let remaining = getMinuteRange(range);
  while (remaining.fromMinute < remaining.toMinute) {
    const { fromMinute, toMinute } = remaining;
    const lastMinute = await findMinuteAtCount(database, { tagKey, range: remaining, order, readingCount });
    const window =
      order === 'asc'
        ? { fromMinute, toMinute: lastMinute === undefined ? toMinute : lastMinute + 1 }
        : { fromMinute: lastMinute ?? fromMinute, toMinute };
    remaining =
      order === 'asc'
        ? { fromMinute: window.toMinute, toMinute }
        : { fromMinute, toMinute: window.fromMinute };

    const readings = (await loadMinuteReadings(database, tagKey, window)).filter(
      ({ timeMs }) => timeMs >= range.fromMs && timeMs < range.toMs,
    );
    yield order === 'asc' ? readings : readings.reverse();
  }
}
