import type { Database } from '../src/database/database.js';
import {
  DAY_MINUTES,
  getEpochMinute,
  MINUTE_MS,
  ROLLUP_MINUTES,
  roundDown,
} from '../src/history/epochMinutes.js';
import {
  type MinuteRow,
  type SummaryRow,
  upsertMinutes,
  upsertRollups,
} from '../src/history/minuteQueries.js';
import { createPartitions } from '../src/history/partitions.js';
import type { StoredReading } from '../src/history/readingRecords.js';
import { mergeSummaries, summarizeReadings } from '../src/history/summaries.js';
import type { CatalogTag } from '../src/plant/catalogTypes.js';
import { groupBy } from '../src/runtime/collections.js';
import type { TagValue } from '../src/telemetry/readingSchemas.js';

const ROWS_PER_WRITE = 5000;
const DAILY_CYCLE_SHARE = 0.5;
const NOISE_COMPONENTS = [
  { periodMinutes: 170, share: 0.27 },
  { periodMinutes: 19, share: 0.14 },
  { periodMinutes: 3.1, share: 0.04 },
  { periodMinutes: 0.2, share: 0.05 },
];

export interface HistorySeries {
  tag: Pick<CatalogTag, 'key' | 'staleTimeoutMs'>;
  /** Called in time order. Null is a bad reading; undefined is none, which leaves a gap. */
  getValue: (timeMs: number) => TagValue | null | undefined;
}

interface HistoryFill {
  /** History ends at the last whole minute before this time. */
  toMs: number;
  dayCount?: number;
  readingIntervalMs?: number;
  /** Days before the last `rawDayCount` get rollups only, as after retention, which is much faster. */
  rawDayCount?: number;
}

/** A repeatable value from -1 to 1, which moves smoothly between random values at whole positions. */
function getNoise(position: number): number {
  const getRandomValue = (index: number): number => (Math.sin(index * 12.9898) * 43_758.5453) % 1;
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return getRandomValue(index) * (1 - weight) + getRandomValue(index + 1) * weight;
}

/** A daily cycle with noise, between `center - amplitude` and `center + amplitude`. */
export function createDailyWave(center: number, amplitude: number, decimals = 2): (timeMs: number) => number {
  return (timeMs) => {
    const minutes = timeMs / MINUTE_MS;
    const deviation = NOISE_COMPONENTS.reduce(
      (sum, { periodMinutes, share }) => sum + share * getNoise(minutes / periodMinutes + center),
      DAILY_CYCLE_SHARE * Math.sin((2 * Math.PI * minutes) / DAY_MINUTES + center),
    );
    return Math.round((center + amplitude * deviation) * 10 ** decimals) / 10 ** decimals;
  };
}

function createMinutes({ tag, getValue }: HistorySeries, timesMs: readonly number[]): MinuteRow[] {
  const { key: tagKey, staleTimeoutMs } = tag;
  const allReadings: StoredReading[] = [];
  for (const timeMs of timesMs) {
    const value = getValue(timeMs);
    if (value === undefined) continue;
    allReadings.push({ timeMs, value: Number(value ?? NaN), isGood: value !== null, staleTimeoutMs });
  }
  return [...groupBy(allReadings, ({ timeMs }) => getEpochMinute(timeMs))].map(([epochMinute, readings]) => ({
    tagKey,
    epochMinute,
    readings,
    summary: summarizeReadings(readings),
  }));
}

/** Writes minute rows and rollups directly, in time order as the minute job would. For tags without history. */
export async function fillHistory(
  database: Database,
  seriesList: readonly HistorySeries[],
  { toMs, dayCount = 7, readingIntervalMs = 20_000, rawDayCount = dayCount }: HistoryFill,
): Promise<void> {
  const toMinute = getEpochMinute(toMs);
  const getStartMinute = (days: number): number => roundDown(toMinute - days * DAY_MINUTES, ROLLUP_MINUTES);
  const rawStartMinute = rawDayCount > 0 ? getStartMinute(rawDayCount) : toMinute;
  await createPartitions(
    database,
    Math.floor(rawStartMinute / DAY_MINUTES),
    Math.floor(toMinute / DAY_MINUTES),
  );

  const minutes: MinuteRow[] = [];
  const rollups: SummaryRow[] = [];
  const writeRows = (): Promise<unknown> =>
    Promise.all([upsertMinutes(database, minutes.splice(0)), upsertRollups(database, rollups.splice(0))]);

  for (let epochMinute = getStartMinute(dayCount); epochMinute < toMinute; epochMinute += ROLLUP_MINUTES) {
    const durationMs = Math.min(ROLLUP_MINUTES, toMinute - epochMinute) * MINUTE_MS;
    const timesMs = Array.from(
      { length: Math.ceil(durationMs / readingIntervalMs) },
      (_, index) => epochMinute * MINUTE_MS + index * readingIntervalMs,
    );
    // The open quarter hour always gets its minutes, from which the minute job recomputes its rollup.
    const hasRawReadings = epochMinute + ROLLUP_MINUTES > rawStartMinute;
    for (const series of seriesList) {
      const tagMinutes = createMinutes(series, timesMs);
      if (tagMinutes.length === 0) continue;
      if (hasRawReadings) minutes.push(...tagMinutes);
      const summary = mergeSummaries(tagMinutes.map((minute) => minute.summary));
      rollups.push({ tagKey: series.tag.key, epochMinute, summary });
    }
    if (minutes.length + rollups.length >= ROWS_PER_WRITE) await writeRows();
  }
  await writeRows();
}
