import { randomUUID } from 'node:crypto';
import type { ChangeLog, TagReference } from './catalogTypes.js';

export const MAX_CHANGE_COUNT = 1000;

export function createChangeLog(): ChangeLog {
  return { id: randomUUID(), changedTags: [] };
}

/** A full log is replaced by a new one, which makes every client read the whole tree. */
export function appendTagChange(log: ChangeLog, tag: TagReference): ChangeLog {
  if (log.changedTags.length >= MAX_CHANGE_COUNT) return createChangeLog();
  return { id: log.id, changedTags: [...log.changedTags, tag] };
}
