import type { Database } from '../database/database.js';

interface WatchlistEntry {
  readonly userId: string;
  readonly tagId: string;
}

/** The user's tags on every site, oldest entry first. */
export async function selectWatchlistTagIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('watchlistEntries')
    .select('tagId')
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return rows.map(({ tagId }) => tagId);
}

export async function insertWatchlistEntry(database: Database, entry: WatchlistEntry): Promise<void> {
  await database
    .insertInto('watchlistEntries')
    .values(entry)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteWatchlistEntry(
  database: Database,
  { userId, tagId }: WatchlistEntry,
): Promise<void> {
  await database
    .deleteFrom('watchlistEntries')
    .where('userId', '=', userId)
    .where('tagId', '=', tagId)
    .execute();
}
