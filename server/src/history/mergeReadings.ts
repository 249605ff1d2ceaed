import type { Database } from '../database/database.js';
import { groupBy, splitIntoChunks } from '../runtime/collections.js';
import { yieldToEventLoop } from '../runtime/yieldToEventLoop.js';
import type { ReadingsByTagKey } from './batchQueries.js';
import { getEpochMinute, ROLLUP_MINUTES, roundDown } from './epochMinutes.js';
import { type MinuteRow, selectMinutesByKey, selectRollupsByKey, type SummaryRow } from './minuteQueries.js';
import { sortByTime } from './readingRecords.js';
import { combineStatistics, mergeSummaries, summarizeReadings, type Summary } from './summaries.js';

// The minute job writes the rows that these functions compute. A query computes the same rows and writes
// nothing, so its result does not depend on whether the job has run.

const KEYS_PER_QUERY = 500;
const READINGS_PER_YIELD = 2000;

/** Replaces the stored summaries that `updatedRows` supersede, adds the others, and sorts by time. */
export function applySummaryUpdates(
  storedSummaries: readonly Summary[],
  updatedRows: readonly SummaryRow[],
  minutesPerRow: number,
): Summary[] {
  const updatedMinutes = new Set(updatedRows.map((row) => row.epochMinute));
  return storedSummaries
    .filter(({ firstTimeMs }) => !updatedMinutes.has(roundDown(getEpochMinute(firstTimeMs), minutesPerRow)))
    .concat(updatedRows.map((row) => row.summary))
    .sort((first, second) => first.firstTimeMs - second.firstTimeMs);
}

/** The rows of `reading_minutes` that change when the readings are added. */
export async function computeMinuteUpdates(
  database: Database,
  readingsByTagKey: ReadingsByTagKey,
): Promise<MinuteRow[]> {
  const additions = [...readingsByTagKey].flatMap(([tagKey, tagReadings]) =>
    [...groupBy(tagReadings, ({ timeMs }) => getEpochMinute(timeMs))].map(([epochMinute, readings]) => ({
      tagKey,
      epochMinute,
      readings,
    })),
  );

  const minutes: MinuteRow[] = [];
  let readingCountSinceYield = 0;
  for (const chunk of splitIntoChunks(additions, KEYS_PER_QUERY)) {
    const storedMinutes = await selectMinutesByKey(database, chunk);
    for (const [index, { tagKey, epochMinute, readings: newReadings }] of chunk.entries()) {
      const readings = sortByTime((storedMinutes[index] ?? []).concat(newReadings));
      minutes.push({ tagKey, epochMinute, readings, summary: summarizeReadings(readings) });
      readingCountSinceYield += readings.length;
      if (readingCountSinceYield < READINGS_PER_YIELD) continue;
      readingCountSinceYield = 0;
      await yieldToEventLoop();
    }
  }
  return minutes;
}

/** The rows of `reading_rollups` that change with `updatedMinutes`. Call it before those are written. */
export async function computeRollupUpdates(
  database: Database,
  updatedMinutes: readonly MinuteRow[],
): Promise<SummaryRow[]> {
  const changes = [...groupBy(updatedMinutes, (minute) => minute.tagKey)].flatMap(([tagKey, tagMinutes]) =>
    [...groupBy(tagMinutes, (minute) => roundDown(minute.epochMinute, ROLLUP_MINUTES))].map(
      ([epochMinute, minutes]) => ({ tagKey, epochMinute, minutes }),
    ),
  );

  const rollups: SummaryRow[] = [];
  for (const chunk of splitIntoChunks(changes, KEYS_PER_QUERY)) {
    const storedRollups = await selectRollupsByKey(database, chunk);
    for (const [index, { tagKey, epochMinute, minutes }] of chunk.entries()) {
      const { rollup, minutes: storedMinutes = [] } = storedRollups[index] ?? {};
      // Once retention has dropped its minutes, a rollup cannot be recomputed and stays as it is.
      if (rollup && rollup.readingCount !== combineStatistics(storedMinutes).readingCount) continue;
      const summary = mergeSummaries(applySummaryUpdates(storedMinutes, minutes, 1));
      rollups.push({ tagKey, epochMinute, summary });
    }
  }
  return rollups;
}
