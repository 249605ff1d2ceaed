import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/PlatformAdapters';
import type { LiveReading } from '../../protocol/generated';

interface WatchedTag {
  readonly store: StoreApi<LiveReading | undefined>;
  watcherCount: number;
}

/** The latest reading of each tag. Each watched tag has its own store, so a reading notifies only its watchers. */
export class ReadingRegistry {
  private readonly readings = new Map<string, LiveReading>();
  private readonly watchedTags = new Map<string, WatchedTag>();
  private readonly streamedTagIds = new Set<string>();
  private onWatchedTagsChange = (): void => undefined;

  setWatchedTagsListener(listener: () => void): void {
    this.onWatchedTagsChange = listener;
  }

  getReading(tagId: string): LiveReading | undefined {
    return this.readings.get(tagId);
  }

  listWatchedTagIds(): string[] {
    return [...this.watchedTags.keys()];
  }

  /** The readings that the cached dashboard and tree do not already contain. */
  listStreamedReadings(): LiveReading[] {
    return [...this.streamedTagIds].flatMap((tagId) => this.readings.get(tagId) ?? []);
  }

  /** Calls `listener` for each reading of `tagId`, and keeps the tag in the socket's subscription. */
  watchTag(tagId: string, listener: () => void): Unsubscribe {
    const entry = this.watchedTags.get(tagId) ?? {
      store: createStore(() => this.readings.get(tagId)),
      watcherCount: 0,
    };
    this.watchedTags.set(tagId, entry);
    entry.watcherCount += 1;
    if (entry.watcherCount === 1) this.onWatchedTagsChange();
    const unsubscribe = entry.store.subscribe(() => listener());
    return () => {
      unsubscribe();
      entry.watcherCount -= 1;
      if (entry.watcherCount > 0) return;
      this.watchedTags.delete(tagId);
      this.onWatchedTagsChange();
    };
  }

  /** For the socket, which delivers readings in order. */
  applyStreamedReadings(readings: readonly LiveReading[]): void {
    for (const reading of readings) {
      this.streamedTagIds.add(reading.tagId);
      this.setReading(reading);
    }
  }

  /** For HTTP responses and the offline cache, which can be older than what the socket has delivered. */
  applyReadingsIfNewer(readings: readonly LiveReading[]): void {
    for (const reading of readings) {
      const current = this.readings.get(reading.tagId);
      if (!current || Date.parse(reading.receivedAt) > Date.parse(current.receivedAt))
        this.setReading(reading);
    }
  }

  /** Restores the result of `listStreamedReadings`. */
  restoreStreamedReadings(readings: readonly LiveReading[]): void {
    for (const { tagId } of readings) this.streamedTagIds.add(tagId);
    this.applyReadingsIfNewer(readings);
  }

  removeReading(tagId: string): void {
    this.readings.delete(tagId);
    this.watchedTags.get(tagId)?.store.setState(undefined, true);
  }

  clear(): void {
    this.readings.clear();
    this.streamedTagIds.clear();
    for (const { store } of this.watchedTags.values()) store.setState(undefined, true);
  }

  private setReading(reading: LiveReading): void {
    this.readings.set(reading.tagId, reading);
    this.watchedTags.get(reading.tagId)?.store.setState(reading, true);
  }
}
