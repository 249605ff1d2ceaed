import { tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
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

function padDigits(value: number, digitCount = 2): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

function formatOffset(offsetMs: number): string {
  const minutes = Math.abs(offsetMs) / MINUTE_MS;
  return `${offsetMs < 0 ? '-' : '+'}${padDigits(minutes / 60)}:${padDigits(minutes % 60)}`;
}

/** Returns a function that writes ISO 8601 in the zone's time, such as `2026-10-25T02:15:00+01:00`. */
export function createZonedTimeFormatter(
  timeZone: string,
  precision: 'seconds' | 'milliseconds' = 'seconds',
): (timeMs: number) => string {
  const getOffsetMs = createOffsetLookup(timeZone);
  // `toISOString` is slow enough to dominate an export, so it runs once per hour of data.
  let hour = { startMs: NaN, offsetMs: NaN, prefix: '', suffix: '' };
  return (timeMs) => {
    const offsetMs = getOffsetMs(timeMs);
    const startMs = Math.floor((timeMs + offsetMs) / HOUR_MS) * HOUR_MS;
    if (startMs !== hour.startMs || offsetMs !== hour.offsetMs) {
      const prefix = new Date(startMs).toISOString().slice(0, 'YYYY-MM-DDThh:'.length);
      hour = { startMs, offsetMs, prefix, suffix: formatOffset(offsetMs) };
    }
    const elapsedMs = timeMs + offsetMs - startMs;
    const fraction = precision === 'seconds' ? '' : `.${padDigits(elapsedMs % 1000, 3)}`;
    return `${hour.prefix}${padDigits(elapsedMs / MINUTE_MS)}:${padDigits((elapsedMs % MINUTE_MS) / 1000)}${fraction}${hour.suffix}`;
  };
}
