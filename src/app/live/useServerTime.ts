import { useStore } from 'zustand';
import { useServices } from '../useServices';

/** The server's time, rounded down to `resolutionMs`. The component re-renders when the result changes. */
export function useServerTime(resolutionMs = 1000): number {
  const { serverClock } = useServices();
  return useStore(serverClock.store, ({ nowMs }) => Math.floor(nowMs / resolutionMs) * resolutionMs);
}
