import type { TagOptions } from '../../driverOptions.js';

const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const ISO_TIME_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ][\d:.]{5,18}(?:Z|[+-]\d\d:?\d\d)$/i;
const TRUE_WORDS = ['true', 'on', '1'];
const FALSE_WORDS = ['false', 'off', '0'];
const GOOD_QUALITY_WORDS = ['true', 'good', 'ok', '1'];
/** OPC DA's quality byte is good when both of its top bits are set. */
const OPC_DA_GOOD_QUALITY = { min: 192, max: 255 };
/** As milliseconds this is in 1973, and as seconds in the year 5138, so the units cannot be confused. */
const MIN_EPOCH_MILLISECONDS = 1e11;

/** The trimmed, lower-case text of a string, number or boolean. */
export function convertToWord(field: unknown): string | undefined {
  if (typeof field === 'string') return field.trim().toLowerCase();
  return typeof field === 'number' || typeof field === 'boolean' ? String(field) : undefined;
}

/** Stricter than `Number`, which reads an empty string as 0 and accepts hexadecimal. */
export function parseNumberField(field: unknown): number | undefined {
  if (typeof field === 'number' || typeof field === 'boolean') return Number(field);
  return typeof field === 'string' && DECIMAL_NUMBER.test(field.trim()) ? Number(field) : undefined;
}

/** A configured word replaces that state's defaults, and takes priority over the other state's. */
export function createBooleanParser({
  trueValue,
  falseValue,
}: TagOptions): (field: unknown) => boolean | undefined {
  const statesByWord = new Map<string | undefined, boolean>();
  if (!trueValue) for (const word of TRUE_WORDS) statesByWord.set(word, true);
  if (!falseValue) for (const word of FALSE_WORDS) statesByWord.set(word, false);
  if (trueValue) statesByWord.set(convertToWord(trueValue), true);
  if (falseValue) statesByWord.set(convertToWord(falseValue), false);
  return (field) => statesByWord.get(convertToWord(field));
}

/** A message without the field is good, since many devices send it only when something is wrong. */
export function isGoodQuality(field: unknown): boolean {
  if (field === undefined || field === true) return true;
  const code = parseNumberField(field) ?? 0;
  if (code >= OPC_DA_GOOD_QUALITY.min && code <= OPC_DA_GOOD_QUALITY.max) return true;
  return GOOD_QUALITY_WORDS.includes(convertToWord(field) ?? '');
}

/** Reads ISO 8601 with an offset, or seconds to nanoseconds since the epoch. A local time is ambiguous. */
export function parseTimeField(field: unknown): number | undefined {
  const isIsoTime = typeof field === 'string' && ISO_TIME_WITH_OFFSET.test(field);
  let timeMs = isIsoTime ? Date.parse(field) : (parseNumberField(field) ?? Number.NaN);
  if (!Number.isFinite(timeMs)) return undefined;
  if (!isIsoTime && timeMs < MIN_EPOCH_MILLISECONDS) timeMs *= 1000;
  while (timeMs >= MIN_EPOCH_MILLISECONDS * 1000) timeMs /= 1000;
  // A device whose clock was never set counts from 1970.
  return timeMs >= MIN_EPOCH_MILLISECONDS ? Math.round(timeMs) : undefined;
}
