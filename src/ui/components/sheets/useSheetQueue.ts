import { createContext, useContext, useLayoutEffect } from 'react';
import { create } from 'zustand';

interface QueueEntry {
  readonly sheetId: string;
  readonly parentSheetId: string | null;
}

export const ParentSheetIdContext = createContext<string | null>(null);

const useQueueStore = create<{ readonly entries: readonly QueueEntry[] }>(() => ({ entries: [] }));

/**
 * Returns true while `sheetId` is the oldest open sheet with its parent. iOS silently drops a modal that is
 * presented beside another one, so siblings are shown in sequence. A nested sheet is shown at once.
 */
export function useSheetQueue(sheetId: string): boolean {
  const parentSheetId = useContext(ParentSheetIdContext);
  useLayoutEffect(() => {
    useQueueStore.setState(({ entries }) => ({ entries: [...entries, { sheetId, parentSheetId }] }));
    return () => {
      useQueueStore.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.sheetId !== sheetId),
      }));
    };
  }, [sheetId, parentSheetId]);
  return useQueueStore(
    ({ entries }) => entries.find((entry) => entry.parentSheetId === parentSheetId)?.sheetId === sheetId,
  );
}
