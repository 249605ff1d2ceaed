import { tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Returns a function that gives the zone's UTC offset. It is fast for consecutive times of one day. */
export function createOffsetLookup(timeZone: string): (timeMs: number) => number {
  const lookUpOffsetMs = (timeMs: number): number =>
    Math.round(tzOffset(timeZone, new Date(timeMs))) * MINUTE_MS;
  let cachedDay: number | undefined;
  let constantOffsetMs: number | undefined;
  return (timeMs) => {
    const day = Math.floor(timeMs / DAY_MS);
    if (day !== cachedDay) {
      const startOffsetMs = lookUpOffsetMs(day * DAY_MS);
      constantOffsetMs = startOffsetMs === lookUpOffsetMs((day + 1) * DAY_MS) ? startOffsetMs : undefined;
      cachedDay = day;
    }
    return constantOffsetMs ?? lookUpOffsetMs(timeMs);
  };
}

function formatOffset(offsetMs: number): string {
  const minutes = Math.abs(offsetMs) / MINUTE_MS;
  const digits = [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0'));
  return (offsetMs < 0 ? '-' : '+') + digits.join(':');
}

/** Returns a function that writes ISO 8601 in the zone's time, such as `2026-10-25T02:15:00+01:00`. */
export function createZonedTimeFormatter(
  timeZone: string,
  precision: 'seconds' | 'milliseconds' = 'seconds',
): (timeMs: number) => string {
  const getOffsetMs = createOffsetLookup(timeZone);
  const suffixLength = precision === 'seconds' ? '.000Z'.length : 'Z'.length;
  return (timeMs) => {
    const offsetMs = getOffsetMs(timeMs);
    return new Date(timeMs + offsetMs).toISOString().slice(0, -suffixLength) + formatOffset(offsetMs);
  };
}
