import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database.js';
import { getOrCreate, groupBy } from '../runtime/collections.js';
import { yieldToEventLoop } from '../runtime/yieldToEventLoop.js';
import type { Reading } from '../telemetry/reading.js';
import { getEpochMinute } from './epochMinutes.js';
import { decodeBatchReadings, encodeBatchReadings, type StoredReading } from './readingRecords.js';
import { createByteaArray, createIntegerArray } from './sqlArrays.js';

const TAGS_PER_GROUP = 100;
/** Bounds the memory and the duration of one transaction of the minute job. */
const MAX_READINGS_PER_MOVE = 200_000;
const MAX_BATCHES_PER_MOVE = 2000;
const READINGS_PER_CHUNK = 5000;

export interface ReadingBatch {
  readonly tagGroup: number;
  readonly firstEpochMinute: number;
  readonly readingCount: number;
  readonly readings: Buffer;
}

/** Its content is fixed at the first attempt, because a failed attempt may have committed. */
export interface Flush {
  readonly number: number;
  readonly batches: readonly ReadingBatch[];
}

interface Chunk {
  readonly readings: Buffer;
  readonly lastBatchId: string;
}

/** Each tag's readings, in order of arrival. */
export type ReadingsByTagKey = ReadonlyMap<number, readonly StoredReading[]>;

function getTagGroup(tagKey: number): number {
  return Math.floor(tagKey / TAGS_PER_GROUP);
}

export function createBatches(readings: readonly Reading[]): ReadingBatch[] {
  return [...groupBy(readings, ({ tag }) => getTagGroup(tag.key))].map(([tagGroup, groupReadings]) => ({
    tagGroup,
    firstEpochMinute: getEpochMinute(
      groupReadings.reduce((firstTimeMs, { timeMs }) => Math.min(firstTimeMs, timeMs), Infinity),
    ),
    readingCount: groupReadings.length,
    readings: encodeBatchReadings(groupReadings),
  }));
}

function createInsert(batches: readonly ReadingBatch[]): RawBuilder<unknown> {
  return sql`
    insert into reading_batches (tag_group, first_epoch_minute, reading_count, readings)
    select * from unnest(
      ${createIntegerArray(batches.map((batch) => batch.tagGroup))},
      ${createIntegerArray(batches.map((batch) => batch.firstEpochMinute))},
      ${createIntegerArray(batches.map((batch) => batch.readingCount))},
      ${createByteaArray(batches.map((batch) => batch.readings))})`;
}

/** Stores readings without buffering, for a caller that must know that they are committed. */
export async function insertReadingBatches(database: Database, readings: readonly Reading[]): Promise<void> {
  await createInsert(createBatches(readings)).execute(database);
}

/** Stores the batches, unless this writer has already committed this flush. One statement, so it is atomic. */
export async function insertFlush(database: Database, writerId: string, flush: Flush): Promise<void> {
  await sql`
    with claim as (
      insert into reading_writers (id, flush_number) values (${writerId}, ${flush.number})
      on conflict (id) do update set flush_number = excluded.flush_number
      where reading_writers.flush_number < excluded.flush_number
      returning id
    )
    ${createInsert(flush.batches)}
    where exists (select from claim)`.execute(database);
}

/** Joins the readings of consecutive `batches` into chunks, which are cheaper to transfer and to decode. */
function selectChunks(batches: RawBuilder<unknown>): RawBuilder<Chunk> {
  return sql`
    select string_agg(readings, '' order by tag_group, id) as readings, max(id) as last_batch_id
    from (
      select *, sum(reading_count) over (order by tag_group, id rows unbounded preceding) as running_count
      from ${batches}
    ) as counted
    group by running_count / ${sql.lit(READINGS_PER_CHUNK)}
    order by running_count / ${sql.lit(READINGS_PER_CHUNK)}`;
}

async function decodeChunks(
  chunks: readonly Chunk[],
  getTagReadings: (tagKey: number) => StoredReading[] | undefined,
): Promise<void> {
  for (const chunk of chunks) {
    decodeBatchReadings(chunk.readings, getTagReadings);
    await yieldToEventLoop();
  }
}

export async function selectUnmovedReadings(
  database: Database,
  tagKeys: readonly number[],
): Promise<ReadingsByTagKey> {
  const tagGroups = createIntegerArray([...new Set(tagKeys.map(getTagGroup))]);
  const { rows } = await selectChunks(sql`reading_batches where tag_group = any(${tagGroups})`).execute(
    database,
  );
  const readingsByTagKey = new Map(tagKeys.map((tagKey): [number, StoredReading[]] => [tagKey, []]));
  await decodeChunks(rows, (tagKey) => readingsByTagKey.get(tagKey));
  return readingsByTagKey;
}

export interface MovableGroup {
  readonly tagGroup: number;
  /** All batches up to this one move, so that readings keep their order of arrival. */
  readonly lastBatchId: string;
}

/** The groups that hold a reading dated before `beforeMinute`. */
export function selectMovableGroups(database: Database, beforeMinute: number): Promise<MovableGroup[]> {
  return database
    .selectFrom('readingBatches')
    .select(({ fn }) => ['tagGroup', fn.max('id').as('lastBatchId')])
    .where('firstEpochMinute', '<', beforeMinute)
    .groupBy('tagGroup')
    .orderBy('tagGroup')
    .execute();
}

/** Deletes the group's oldest batches, up to a bounded size, and returns their readings. */
export async function deleteOldestBatches(
  transaction: Database,
  { tagGroup, lastBatchId }: MovableGroup,
): Promise<{ readingsByTagKey: ReadingsByTagKey; isGroupComplete: boolean }> {
  const { rows } = await sql<Chunk>`
    with oldest as (
      select id, sum(reading_count) over (order by id rows unbounded preceding) - reading_count as preceding_count
      from reading_batches
      where tag_group = ${tagGroup} and id <= ${lastBatchId}
      order by id
      limit ${MAX_BATCHES_PER_MOVE}
    ), deleted as (
      delete from reading_batches
      where tag_group = ${tagGroup}
        and id <= (select max(id) from oldest where preceding_count < ${MAX_READINGS_PER_MOVE})
      returning *
    )
    ${selectChunks(sql`deleted`)}`.execute(transaction);

  const readingsByTagKey = new Map<number, StoredReading[]>();
  await decodeChunks(rows, (tagKey) => getOrCreate(readingsByTagKey, tagKey, () => []));
  return { readingsByTagKey, isGroupComplete: rows.length === 0 || rows.at(-1)?.lastBatchId === lastBatchId };
}
