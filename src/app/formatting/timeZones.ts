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

const MINUTE_MS = 60_000;
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (formatter === undefined) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Uses only numeric `format` output: Hermes's `formatToParts` and `timeZoneName` differ between platforms. */
export function getZonedDateTime(instant: Instant, timeZone: string): ZonedDateTime {
  const text = getFormatter(timeZone).format(new Date(instant));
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

/** Returns the name of `timeZone` when its clock differs from the phone's at `instant`, otherwise null. */
export function getTimeZoneNote(
  instant: Instant,
  timeZone: string,
  phoneTimeZone = getPhoneTimeZone(),
): string | null {
  const hasSameOffset =
    getUtcOffsetMinutes(instant, timeZone) === getUtcOffsetMinutes(instant, phoneTimeZone);
  return hasSameOffset ? null : formatTimeZoneName(timeZone);
}
