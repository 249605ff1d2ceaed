import { DAY_MS } from './durations';
import { getTimeZoneNote, getZonedDateTime, type Instant, type ZonedDateTime } from './timeZones';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function getEpochDay({ year, month, day }: ZonedDateTime): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** `09:37` */
export function formatTime(instant: Instant, timeZone: string): string {
  const { hour, minute } = getZonedDateTime(instant, timeZone);
  return [hour, minute].map(padTwoDigits).join(':');
}

/** `09:37:02` */
export function formatTimeWithSeconds(instant: Instant, timeZone: string): string {
  const { hour, minute, second } = getZonedDateTime(instant, timeZone);
  return [hour, minute, second].map(padTwoDigits).join(':');
}

/** `09:37`, or `09:37 Berlin time` when the phone's clock differs. */
export function formatTimeWithZone(instant: Instant, timeZone: string): string {
  const time = formatTime(instant, timeZone);
  const note = getTimeZoneNote(instant, timeZone);
  return note === null ? time : `${time} ${note}`;
}

/** `25 Oct` */
export function formatDayAndMonth(instant: Instant, timeZone: string): string {
  const { day, month } = getZonedDateTime(instant, timeZone);
  return `${day} ${MONTH_NAMES[month - 1] ?? ''}`;
}

/** `25 Oct 2026` */
export function formatDate(instant: Instant, timeZone: string): string {
  return `${formatDayAndMonth(instant, timeZone)} ${getZonedDateTime(instant, timeZone).year}`;
}

/** `Today`, `Yesterday`, `25 Oct` in the year of `now`, otherwise `25 Oct 2026`. */
export function formatRelativeDate(instant: Instant, timeZone: string, now: Instant): string {
  const date = getZonedDateTime(instant, timeZone);
  const currentDate = getZonedDateTime(now, timeZone);
  const elapsedDayCount = getEpochDay(currentDate) - getEpochDay(date);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return date.year === currentDate.year
    ? formatDayAndMonth(instant, timeZone)
    : formatDate(instant, timeZone);
}

/** `Today 09:37`, `Yesterday 22:04`, `25 Oct 22:04` */
export function formatDateTime(instant: Instant, timeZone: string, now: Instant): string {
  return `${formatRelativeDate(instant, timeZone, now)} ${formatTime(instant, timeZone)}`;
}
