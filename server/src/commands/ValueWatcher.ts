import { getOrCreate } from '../runtime/collections.js';
import type { Reading } from '../telemetry/reading.js';
import type { TagValue } from '../telemetry/readingSchemas.js';

/** `takenAtMs` is the time of the poll's request, or the time of receipt of a value that the device pushed. */
type ValueListener = (value: TagValue, takenAtMs: number) => void;

/** Passes the good values of the few tags with a write in progress to their listeners. */
export class ValueWatcher {
  private readonly listenersByTagId = new Map<string, Set<ValueListener>>();

  /** Returns the function that removes the listener. */
  watchTag(tagId: string, listener: ValueListener): () => void {
    const listeners = getOrCreate(this.listenersByTagId, tagId, () => new Set());
    listeners.add(listener);
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listenersByTagId.delete(tagId);
    };
  }

  /** Runs for every reading of the plant. */
  dispatchReadings(readings: readonly Reading[]): void {
    if (this.listenersByTagId.size === 0) return;
    for (const { tag, value, quality, requestedAtMs, receivedAtMs } of readings) {
      const listeners = this.listenersByTagId.get(tag.id);
      if (!listeners || quality !== 'good' || value === null) continue;
      for (const listener of listeners) listener(value, requestedAtMs ?? receivedAtMs);
    }
  }
}
