export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a duration in its largest unit, rounded down: `12 s`, `4 min`, `2 h`, `7 d`. Days start at 48 h. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.floor(durationMs / DAY_MS)} d`;
}

/** Formats an age: `4 min ago`. The minimum is `1 s ago`, so that the text of a 1 Hz tag does not flicker. */
export function formatAge(ageMs: number): string {
  return `${formatDuration(Math.max(ageMs, SECOND_MS))} ago`;
}
