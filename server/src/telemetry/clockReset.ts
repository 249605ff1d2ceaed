import type { Reading } from './reading.js';

const MIN_OBSERVATION_MS = 10_000;
const MAX_CLOCK_RATE = 1.5;

type LateReadingCause = 'clockReset' | 'backlog' | 'undetermined';

/**
 * Classifies a run of late readings, from `first` to `last`, that no newer reading has interrupted. A clock that
 * was set back advances no faster than the server's, whereas a backlog is uploaded faster than it was recorded.
 */
export function classifyLateReadings(first: Reading, last: Reading): LateReadingCause {
  const serverElapsedMs = last.receivedAtMs - first.receivedAtMs;
  const deviceElapsedMs = last.timeMs - first.timeMs;
  if (serverElapsedMs < MIN_OBSERVATION_MS) return 'undetermined';
  return deviceElapsedMs >= 0 && deviceElapsedMs <= serverElapsedMs * MAX_CLOCK_RATE
    ? 'clockReset'
    : 'backlog';
}
