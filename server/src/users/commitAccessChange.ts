import { commitAndPublish } from '../database/commitAndPublish.js';
import type { Database } from '../database/database.js';
import type { Services } from '../services.js';

/** Stores a change to a user's access, then applies it to their cached sessions and open sockets. */
export function commitAccessChange<Result>(
  { database, events }: Pick<Services, 'database' | 'events'>,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return commitAndPublish(database, write, () => events.emit('accessChanged', { userId }));
}
