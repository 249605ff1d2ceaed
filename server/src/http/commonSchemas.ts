import { z } from 'zod';

const MAX_NAME_LENGTH = 80;
const MAX_PAGE_SIZE = 500;
const DEFAULT_PAGE_SIZE = 50;
const LATEST_INPUT_TIME_MS = Date.UTC(3000, 0);

/** In lower case, because ids are compared as text in memory. */
export const idSchema = z.uuid().toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true });
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 22:30.');
export const versionSchema = z.int32().min(1);

/** A time in a request, as milliseconds since the epoch. */
export const inputTimeSchema = timeSchema
  .transform((text) => Date.parse(text))
  .refine((timeMs) => timeMs >= 0 && timeMs < LATEST_INPUT_TIME_MS, 'Use a date from 1970 to 2999.');

/** One trimmed line. PostgreSQL cannot store NUL or an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Remove line breaks and control characters.');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter a valid email address.'));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = createTextSchema(64).refine(
  isTimeZone,
  'Choose a time zone such as Europe/London.',
);

/** A query parameter that may be given several times. */
export function createRepeatableSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodType<z.output<Item>[] | undefined> {
  return z.preprocess((value) => [value].flat(), z.array(item)).optional();
}

export const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

export function createListSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalSchema = z
  .object({
    code: z.string(),
    reason: z.string().describe('A sentence for the user'),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Refusal' });
