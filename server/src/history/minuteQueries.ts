import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database.js';
import { splitIntoChunks } from '../runtime/collections.js';
import { type MinuteRange, ROLLUP_MINUTES } from './epochMinutes.js';
import type { SortOrder } from './historySchemas.js';
import { decodeMinuteReadings, encodeMinuteReadings, type StoredReading } from './readingRecords.js';
import { createByteaArray, createIntegerArray } from './sqlArrays.js';
import type { Summary } from './summaries.js';
import { decodeSummaries, decodeSummary, encodeSummary } from './summaryRecords.js';

const ROWS_PER_STATEMENT = 1000;

/** The primary key of `reading_minutes` and of `reading_rollups`. */
interface RowKey {
  readonly tagKey: number;
  readonly epochMinute: number;
}

export interface SummaryRow extends RowKey {
  readonly summary: Summary;
}

export interface MinuteRow extends SummaryRow {
  /** In time order. */
  readonly readings: readonly StoredReading[];
}

type SummaryTable = 'reading_minutes' | 'reading_rollups';

interface EncodedMinute {
  epochMinute: number;
  summary: Buffer;
  readings: Buffer;
}

function decodeMinute({ epochMinute, summary, readings }: EncodedMinute): StoredReading[] {
  return decodeMinuteReadings(readings, epochMinute, decodeSummary(summary).staleTimeoutMs);
}

function unnestKeys(keys: readonly RowKey[]): RawBuilder<unknown> {
  const tagKeys = keys.map((key) => key.tagKey);
  const epochMinutes = keys.map((key) => key.epochMinute);
  return sql`unnest(${createIntegerArray(tagKeys)}, ${createIntegerArray(epochMinutes)})
    with ordinality as keys (tag_key, epoch_minute, position)`;
}

/** A condition implied by the keys. Being constant, it lets the planner skip the other partitions. */
function limitToKeyRange(keys: readonly RowKey[], minutesPerKey: number): RawBuilder<unknown> {
  const epochMinutes = keys.map((key) => key.epochMinute);
  return sql`epoch_minute >= ${Math.min(...epochMinutes)}
    and epoch_minute < ${Math.max(...epochMinutes) + minutesPerKey}`;
}

/** The stored readings of each key, in the order of `keys`. */
export async function selectMinutesByKey(
  database: Database,
  keys: readonly RowKey[],
): Promise<StoredReading[][]> {
  // `limit 1` keeps this an index lookup per key, whatever the statistics of a new partition say.
  const { rows } = await sql<EncodedMinute | { summary: null }>`
    select keys.epoch_minute, stored.summary, stored.readings
    from ${unnestKeys(keys)}
    left join lateral (
      select summary, readings from reading_minutes
      where tag_key = keys.tag_key and epoch_minute = keys.epoch_minute and ${limitToKeyRange(keys, 1)}
      limit 1
    ) as stored on true
    order by keys.position`.execute(database);
  return rows.map((row) => (row.summary ? decodeMinute(row) : []));
}

/** The stored rollup of each key and the summaries of its minutes, in the order of `keys`. */
export async function selectRollupsByKey(
  database: Database,
  keys: readonly RowKey[],
): Promise<{ rollup: Summary | undefined; minutes: Summary[] }[]> {
  const { rows } = await sql<{ rollup: Buffer | null; minutes: Buffer | null }>`
    select
      (select summary from reading_rollups
        where tag_key = keys.tag_key and epoch_minute = keys.epoch_minute) as rollup,
      (select string_agg(summary, '') from reading_minutes
        where tag_key = keys.tag_key and ${limitToKeyRange(keys, ROLLUP_MINUTES)}
          and epoch_minute >= keys.epoch_minute and epoch_minute < keys.epoch_minute + ${ROLLUP_MINUTES}) as minutes
    from ${unnestKeys(keys)}
    order by keys.position`.execute(database);
  return rows.map((row) => ({
    rollup: decodeSummaries(row.rollup)[0],
    minutes: decodeSummaries(row.minutes),
  }));
}

export async function upsertMinutes(database: Database, minutes: readonly MinuteRow[]): Promise<void> {
  for (const rows of splitIntoChunks(minutes, ROWS_PER_STATEMENT)) {
    await sql`
      insert into reading_minutes (tag_key, epoch_minute, reading_count, summary, readings)
      select * from unnest(
        ${createIntegerArray(rows.map((row) => row.tagKey))},
        ${createIntegerArray(rows.map((row) => row.epochMinute))},
        ${createIntegerArray(rows.map((row) => row.readings.length))},
        ${createByteaArray(rows.map((row) => encodeSummary(row.summary)))},
        ${createByteaArray(rows.map((row) => encodeMinuteReadings(row.readings)))})
      on conflict (tag_key, epoch_minute) do update
      set reading_count = excluded.reading_count, summary = excluded.summary, readings = excluded.readings
    `.execute(database);
  }
}

export async function upsertRollups(database: Database, rollups: readonly SummaryRow[]): Promise<void> {
  for (const rows of splitIntoChunks(rollups, ROWS_PER_STATEMENT)) {
    await sql`
      insert into reading_rollups (tag_key, epoch_minute, summary)
      select * from unnest(
        ${createIntegerArray(rows.map((row) => row.tagKey))},
        ${createIntegerArray(rows.map((row) => row.epochMinute))},
        ${createByteaArray(rows.map((row) => encodeSummary(row.summary)))})
      on conflict (tag_key, epoch_minute) do update set summary = excluded.summary`.execute(database);
  }
}

/** Each tag's summaries in `range`, and its last one from `earliestMinute` up to the range. */
export async function selectSummaries(
  database: Database,
  query: { table: SummaryTable; tagKeys: readonly number[]; range: MinuteRange; earliestMinute: number },
): Promise<Map<number, Summary[]>> {
  const { fromMinute, toMinute } = query.range;
  const table = sql.table(query.table);
  const { rows } = await sql<{ tagKey: number; previous: Buffer | null; summaries: Buffer | null }>`
    select tag_key,
      (select summary from ${table}
        where tag_key = tags.tag_key and epoch_minute >= ${query.earliestMinute} and epoch_minute < ${fromMinute}
        order by epoch_minute desc limit 1) as previous,
      (select string_agg(summary, '') from ${table}
        where tag_key = tags.tag_key and epoch_minute >= ${fromMinute} and epoch_minute < ${toMinute}) as summaries
    from unnest(${createIntegerArray(query.tagKeys)}) as tags (tag_key)`.execute(database);
  return new Map(
    rows.map((row) => [row.tagKey, [...decodeSummaries(row.previous), ...decodeSummaries(row.summaries)]]),
  );
}

export async function selectTagKeysWithRollups(
  database: Database,
  tagKeys: readonly number[],
): Promise<Set<number>> {
  const { rows } = await sql<{ tagKey: number }>`
    select tag_key from unnest(${createIntegerArray(tagKeys)}) as tags (tag_key)
    cross join lateral (select from reading_rollups where tag_key = tags.tag_key limit 1) as rollup
  `.execute(database);
  return new Set(rows.map((row) => row.tagKey));
}

/** The minute at which the tag's readings in `range`, counted in `order`, reach `readingCount`. */
export async function findMinuteAtCount(
  database: Database,
  query: { tagKey: number; range: MinuteRange; order: SortOrder; readingCount: number },
): Promise<number | undefined> {
  const { tagKey, range, readingCount } = query;
  const order = query.order === 'asc' ? sql`epoch_minute asc` : sql`epoch_minute desc`;
  const { rows } = await sql<{ epochMinute: number }>`
    select epoch_minute from (
      select epoch_minute, sum(reading_count) over (order by ${order} rows unbounded preceding) as running_count
      from reading_minutes
      where tag_key = ${tagKey} and epoch_minute >= ${range.fromMinute} and epoch_minute < ${range.toMinute}
    ) as minutes
    where running_count >= ${readingCount}
    order by ${order}
    limit 1`.execute(database);
  return rows[0]?.epochMinute;
}

export async function selectMovedReadings(
  database: Database,
  tagKey: number,
  { fromMinute, toMinute }: MinuteRange,
): Promise<StoredReading[]> {
  const rows = await database
    .selectFrom('readingMinutes')
    .select(['epochMinute', 'summary', 'readings'])
    .where('tagKey', '=', tagKey)
    .where('epochMinute', '>=', fromMinute)
    .where('epochMinute', '<', toMinute)
    .orderBy('epochMinute')
    .execute();
  const readings: StoredReading[] = [];
  for (const row of rows) decodeMinute(row).forEach((reading) => readings.push(reading));
  return readings;
}
