export type CancelTimer = () => void;

/** The time source of every rule with a deadline, so that tests can advance it. */
export interface Clock {
  getTimeMs(): number;
  setTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
