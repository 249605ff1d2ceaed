import type { Database } from './database.js';

/**
 * Runs `write` in a transaction, then `publishChange`, which must refresh memory from the database.
 * `publishChange` also runs when the commit rejects, because it may have succeeded with its response lost.
 */
export async function commitAndPublish<Result>(
  database: Database,
  write: (transaction: Database) => Promise<Result>,
  publishChange: () => void | Promise<void>,
): Promise<Result> {
  const progress = { isCommitting: false };
  try {
    return await database.transaction().execute(async (transaction) => {
      const result = await write(transaction);
      progress.isCommitting = true;
      return result;
    });
  } finally {
    if (progress.isCommitting) await publishChange();
  }
}
