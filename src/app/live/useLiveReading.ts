import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { DEFAULT_STALE_TIMEOUT_SECONDS } from '../../config/timeouts';
import type { Unsubscribe } from '../../platform/PlatformAdapters';
import type { Services } from '../createServices';
import { useServices } from '../useServices';
import { computeLiveValue, type LiveValue } from './liveValue';

type LiveValues = readonly (LiveValue | null)[];

interface LiveValueSource {
  readonly subscribe: (listener: () => void) => Unsubscribe;
  readonly getSnapshot: () => LiveValues;
}

function createLiveValueSource(
  { siteCache, serverClock }: Services,
  tagIds: readonly string[],
): LiveValueSource {
  let snapshot: LiveValues = [];
  const computeValue = (tagId: string): LiveValue | null => {
    const reading = siteCache.readings.getReading(tagId);
    if (!reading) return null;
    const tag = siteCache.store.getState().tagsById.get(tagId);
    const staleTimeoutSeconds = tag?.staleTimeoutSeconds ?? DEFAULT_STALE_TIMEOUT_SECONDS;
    return computeLiveValue(reading, staleTimeoutSeconds, serverClock.store.getState());
  };
  return {
    subscribe(listener) {
      const unsubscribers = tagIds.map((tagId) => siteCache.readings.watchTag(tagId, listener));
      unsubscribers.push(serverClock.store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getSnapshot() {
      const values = tagIds.map(computeValue);
      if (!values.every((value, index) => shallow(value, snapshot[index]))) snapshot = values;
      return snapshot;
    },
  };
}

/** As `useLiveReading`, for each of `tagIds` in order. The array need not keep its identity. */
export function useLiveReadings(tagIds: readonly string[]): LiveValues {
  const services = useServices();
  const tagIdsKey = tagIds.join(',');
  const source = useMemo(
    () => createLiveValueSource(services, tagIdsKey === '' ? [] : tagIdsKey.split(',')),
    [services, tagIdsKey],
  );
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}

/** The tag's value, quality and age, or null before its first reading. Subscribes to the tag while mounted. */
export function useLiveReading(tagId: string | null | undefined): LiveValue | null {
  return useLiveReadings(tagId ? [tagId] : [])[0] ?? null;
}
