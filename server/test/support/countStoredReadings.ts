import { sql } from 'kysely';
import type { Database } from '../../src/database/database.js';

/** One statement counts batches and minutes, so a concurrent minute job cannot change the total. */
export async function countStoredReadings(database: Database): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select coalesce(sum(reading_count), 0) as count
    from (select reading_count from reading_batches union all select reading_count from reading_minutes) as stored
  `.execute(database);
  return Number(rows[0]?.count);
}
