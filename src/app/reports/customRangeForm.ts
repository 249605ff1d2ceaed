import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../formatting';
import type { TimeRange } from '../history/trendPoints';
import { convertFromWallClock, convertToWallClock } from './reportRange';

export const DAY_MINUTES = 1440;

/** Dates are `YYYY-MM-DD` and times are minutes after midnight, on the site's clock. */
export const customRangeSchema = z
  .object({
    firstDate: z.iso.date(),
    lastDate: z.iso.date().nullable(),
    startMinute: z.int(),
    endMinute: z.int(),
  })
  .refine((form) => (form.lastDate ?? form.firstDate) > form.firstDate || form.endMinute > form.startMinute, {
    path: ['endMinute'],
    error: 'The end must be after the start.',
  });

type CustomRangeForm = z.infer<typeof customRangeSchema>;

export function getSiteDate(timeMs: number, timeZone: string): string {
  return new Date(convertToWallClock(timeMs, timeZone)).toISOString().slice(0, 10);
}

export function createCustomRangeForm({ fromMs, toMs }: TimeRange, timeZone: string): CustomRangeForm {
  const getMinuteOfDay = (timeMs: number): number =>
    (convertToWallClock(timeMs, timeZone) % DAY_MS) / MINUTE_MS;
  return {
    firstDate: getSiteDate(fromMs, timeZone),
    lastDate: getSiteDate(toMs - 1, timeZone),
    startMinute: getMinuteOfDay(fromMs),
    endMinute: getMinuteOfDay(toMs) || DAY_MINUTES,
  };
}

export function convertToTimeRange(form: CustomRangeForm, timeZone: string): TimeRange {
  const getInstant = (date: string, minute: number): number =>
    convertFromWallClock(Date.parse(date) + minute * MINUTE_MS, timeZone);
  return {
    fromMs: getInstant(form.firstDate, form.startMinute),
    toMs: getInstant(form.lastDate ?? form.firstDate, form.endMinute),
  };
}
