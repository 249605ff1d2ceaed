import { MINUTE_MS } from './durations';

/** Epoch milliseconds, or ISO 8601 text. */
export type Instant = number | string;

export interface ZonedDateTime {
  readonly year: number;
  /** 1 to 12. */
  readonly month: number;
  readonly day: number;
  readonly hour: number;
  readonly minute: number;
  readonly second: number;
}

const FALLBACK_TIME_ZONE = 'UTC';

interface ZoneFormatter {
  /** The requested time zone, or `FALLBACK_TIME_ZONE`. */
  readonly timeZone: string;
  readonly formatter: Intl.DateTimeFormat;
}

const formattersByTimeZone = new Map<string, ZoneFormatter>();

function createZoneFormatter(timeZone: string): ZoneFormatter {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hour12: false,
  });
  return { timeZone, formatter };
}

function getZoneFormatter(timeZone: string): ZoneFormatter {
  let zoneFormatter = formattersByTimeZone.get(timeZone);
  if (zoneFormatter) return zoneFormatter;
  try {
    zoneFormatter = createZoneFormatter(timeZone);
  } catch {
    // Hermes uses the phone's time zone database, which can be older than the server's, and throws for a newer id.
    zoneFormatter = createZoneFormatter(FALLBACK_TIME_ZONE);
  }
  formattersByTimeZone.set(timeZone, zoneFormatter);
  return zoneFormatter;
}

/** Uses only numeric `format` output: Hermes's `formatToParts` and `timeZoneName` differ between platforms. */
export function getZonedDateTime(instant: Instant, timeZone: string): ZonedDateTime {
  const text = getZoneFormatter(timeZone).formatter.format(new Date(instant));
  const [day = 1, month = 1, year = 0, hour = 0, minute = 0, second = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  // Some engines format midnight as hour 24.
  return { year, month, day, hour: hour % 24, minute, second };
}

export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  const { year, month, day, hour, minute, second } = getZonedDateTime(instant, timeZone);
  const wallClockMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const wholeSecondMs = new Date(instant).setUTCMilliseconds(0);
  return Math.round((wallClockMs - wholeSecondMs) / MINUTE_MS);
}

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** `America/New_York` is `New York time`. */
export function formatTimeZoneName(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return /^(UTC|GMT)/.test(city) ? timeZone.replace('Etc/UTC', 'UTC') : `${city} time`;
}

/** The name of the time zone that times are displayed in, or null when it is the phone's clock at `instant`. */
export function getTimeZoneNote(
  instant: Instant,
  timeZone: string,
  phoneTimeZone = getPhoneTimeZone(),
): string | null {
  if (getZoneFormatter(timeZone).timeZone !== timeZone) return FALLBACK_TIME_ZONE;
  const hasSameOffset =
    getUtcOffsetMinutes(instant, timeZone) === getUtcOffsetMinutes(instant, phoneTimeZone);
  return hasSameOffset ? null : formatTimeZoneName(timeZone);
}
