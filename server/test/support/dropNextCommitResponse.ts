import { onTestFinished, vi } from 'vitest';
import type { Database } from '../../src/database/database.js';

/** The next transaction commits, and then rejects as if the connection had dropped before the response. */
export function dropNextCommitResponse(database: Database) {
  const builder = database.transaction();
  const executeTransaction = builder.execute.bind(builder);
  vi.spyOn(builder, 'execute').mockImplementation(async (callback) => {
    await executeTransaction(callback);
    throw new Error('Connection terminated unexpectedly');
  });
  const spy = vi.spyOn(database, 'transaction').mockReturnValueOnce(builder);
  onTestFinished(() => spy.mockRestore());
}
