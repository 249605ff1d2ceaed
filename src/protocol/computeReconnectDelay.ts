import { RECONNECT_BASE_DELAY_MS, RECONNECT_MAX_DELAY_MS } from '../config/timeouts';

/**
 * Capped exponential backoff. `jitter`, in [0, 1), selects a delay in the upper half of the interval, so that
 * phones do not all reconnect at once after a server restart.
 */
export function computeReconnectDelay(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(RECONNECT_MAX_DELAY_MS, RECONNECT_BASE_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + jitter)) / 2;
}
