import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database.js';
import { DAY_MINUTES, MINUTE_MS } from './epochMinutes.js';

const PARTITION_SCHEMA = 'reading_partitions';
const DEFAULT_PARTITION = sql.id(PARTITION_SCHEMA, 'other_days');

/** Such as `day_20261025`. Names sort as their days do. */
function getPartitionName(epochDay: number): string {
  const date = new Date(epochDay * DAY_MINUTES * MINUTE_MS).toISOString().slice(0, 10);
  return `day_${date.replaceAll('-', '')}`;
}

async function selectPartitionNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables where schemaname = ${PARTITION_SCHEMA} and starts_with(tablename, 'day_')
  `.execute(database);
  return rows.map((row) => row.tablename);
}

function alterPartitions(database: Database, statement: RawBuilder<unknown>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Queries queue behind this statement while it waits for its lock, for example during a backup.
    await sql`set local lock_timeout = '1s'`.execute(transaction);
    await statement.execute(transaction);
  });
}

/** Creates the missing partitions of the UTC days from `firstDay` to `lastDay`, counted from the epoch. */
export async function createPartitions(database: Database, firstDay: number, lastDay: number): Promise<void> {
  const existingNames = await selectPartitionNames(database);
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
    const name = getPartitionName(epochDay);
    if (existingNames.includes(name)) continue;
    const fromMinute = sql.lit(epochDay * DAY_MINUTES);
    const toMinute = sql.lit((epochDay + 1) * DAY_MINUTES);
    const { rows: defaultRows } = await sql`
      select from ${DEFAULT_PARTITION} where epoch_minute >= ${fromMinute} and epoch_minute < ${toMinute} limit 1
    `.execute(database);
    // PostgreSQL refuses a partition for a day that the default partition already holds.
    if (defaultRows.length > 0) continue;
    await alterPartitions(
      database,
      sql`create table ${sql.id(PARTITION_SCHEMA, name)} partition of reading_minutes
        for values from (${fromMinute}) to (${toMinute})`,
    );
  }
}

/** Removes the raw readings and the minute summaries of the UTC days before `firstKeptDay`. */
export async function dropPartitions(database: Database, firstKeptDay: number): Promise<void> {
  const firstKeptName = getPartitionName(firstKeptDay);
  for (const name of await selectPartitionNames(database)) {
    if (name < firstKeptName)
      await alterPartitions(database, sql`drop table ${sql.id(PARTITION_SCHEMA, name)}`);
  }
  await sql`delete from ${DEFAULT_PARTITION} where epoch_minute < ${firstKeptDay * DAY_MINUTES}`.execute(
    database,
  );
}
