import type { LiveReading } from '../../protocol/generated';
import { MINUTE_MS, QUALITY_LABELS, SECOND_MS } from '../formatting';
import type { ClockState } from './ServerClock';

/** A reading as it is displayed: a `quality` of `good` becomes `stale` with age, and `bad` stays `bad`. */
export interface LiveValue extends LiveReading {
  readonly isStale: boolean;
  /** Rounded down to the unit that is displayed, so that it changes no more often than its text. */
  readonly ageMs: number;
}

function roundAge(ageMs: number): number {
  const unitMs = ageMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  return Math.max(SECOND_MS, Math.floor(ageMs / unitMs) * unitMs);
}

export function computeLiveValue(
  reading: LiveReading,
  staleTimeoutSeconds: number,
  clock: ClockState,
): LiveValue {
  const ageMs = clock.nowMs - Date.parse(reading.receivedAt);
  // Without the server's time, nothing shows that the reading is recent.
  const isStale = !clock.isSynchronized || ageMs > staleTimeoutSeconds * SECOND_MS;
  const quality = reading.quality === 'good' && isStale ? 'stale' : reading.quality;
  return { ...reading, quality, isStale, ageMs: roundAge(ageMs) };
}

export function formatLiveQuality({ quality, isStale }: Pick<LiveValue, 'quality' | 'isStale'>): string {
  return quality === 'bad' && isStale ? 'Bad, stale' : QUALITY_LABELS[quality];
}
