const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

/** Doubles with each failed attempt up to a cap. `jitter`, from 0 to 1, spreads devices that failed together. */
export function getReconnectDelayMs(failedAttemptCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failedAttemptCount, MAX_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
