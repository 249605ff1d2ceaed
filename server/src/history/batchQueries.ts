import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import { getOrCreate, groupBy, splitIntoChunks } from '../runtime/collections.js';
import { yieldToEventLoop } from '../runtime/yieldToEventLoop.js';
import type { Reading } from '../telemetry/reading.js';
import { getEpochMinute } from './epochMinutes.js';
import { decodeBatchReadings, encodeBatchReadings, type StoredReading } from './readingRecords.js';

const TAGS_PER_GROUP = 100;
/** Bounds the memory and the duration of one transaction of the minute job. */
const MAX_READINGS_PER_MOVE = 200_000;
const MAX_BATCHES_PER_MOVE = 2000;
const BATCHES_PER_YIELD = 100;
const ROWS_PER_INSERT = 1000;

export interface ReadingBatch {
  readonly tagGroup: number;
  readonly firstEpochMinute: number;
  readonly readingCount: number;
  readonly readings: Buffer;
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

export async function insertBatches(database: Database, batches: readonly ReadingBatch[]): Promise<void> {
  for (const rows of splitIntoChunks(batches, ROWS_PER_INSERT)) {
    await database.insertInto('readingBatches').values(rows).execute();
  }
}

/** Stores readings without buffering, for a caller that must know that they are committed. */
export function insertReadingBatches(database: Database, readings: readonly Reading[]): Promise<void> {
  return insertBatches(database, createBatches(readings));
}

/** False if this writer has already committed the flush. Holds the writer's row until the transaction ends. */
export async function claimFlush(
  transaction: Database,
  writerId: string,
  flushNumber: number,
): Promise<boolean> {
  const claim = await transaction
    .insertInto('readingWriters')
    .values({ id: writerId, flushNumber })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ flushNumber })
        .whereRef('readingWriters.flushNumber', '<', 'excluded.flushNumber'),
    )
    .returning('id')
    .executeTakeFirst();
  return claim !== undefined;
}

async function decodeBatches(
  batches: readonly { readings: Buffer }[],
  getTagReadings: (tagKey: number) => StoredReading[] | undefined,
): Promise<void> {
  for (const chunk of splitIntoChunks(batches, BATCHES_PER_YIELD)) {
    for (const batch of chunk) decodeBatchReadings(batch.readings, getTagReadings);
    await yieldToEventLoop();
  }
}

export async function selectUnmovedReadings(
  database: Database,
  tagKeys: readonly number[],
): Promise<ReadingsByTagKey> {
  const batches = await database
    .selectFrom('readingBatches')
    .select('readings')
    .where('tagGroup', 'in', [...new Set(tagKeys.map(getTagGroup))])
    .orderBy('tagGroup')
    .orderBy('id')
    .execute();
  const readingsByTagKey = new Map(tagKeys.map((tagKey): [number, StoredReading[]] => [tagKey, []]));
  await decodeBatches(batches, (tagKey) => readingsByTagKey.get(tagKey));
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
  const { rows } = await sql<{ id: string; readings: Buffer }>`
    with oldest as (
      select id, sum(reading_count) over (order by id rows unbounded preceding) - reading_count as preceding_count
      from reading_batches
      where tag_group = ${tagGroup} and id <= ${lastBatchId}
      order by id
      limit ${MAX_BATCHES_PER_MOVE}
    ), deleted as (
      delete from reading_batches
      where tag_group = ${tagGroup}
        and id = any(array(select id from oldest where preceding_count < ${MAX_READINGS_PER_MOVE}))
      returning id, readings
    )
    select id, readings from deleted order by id`.execute(transaction);

  const readingsByTagKey = new Map<number, StoredReading[]>();
  await decodeBatches(rows, (tagKey) => getOrCreate(readingsByTagKey, tagKey, () => []));
  return { readingsByTagKey, isGroupComplete: rows.length === 0 || rows.at(-1)?.id === lastBatchId };
}
