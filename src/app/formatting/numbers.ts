import Big from 'big.js';

export const MISSING_VALUE_TEXT = '—';

const MINUS_SIGN = '−';
const DEFAULT_MAX_DECIMALS = 2;
const FRACTION_SIGNIFICANT_DIGITS = 3;
const DECIMAL_TEXT_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Formats a measured value with exactly `decimals` places. Without `decimals` it uses at most two places, or
 * three significant digits below 1, so that a small value is never displayed as 0.
 */
export function formatNumber(value: number | null | undefined, decimals?: number | null): string {
  if (value === null || value === undefined || !Number.isFinite(value)) return MISSING_VALUE_TEXT;
  const magnitude = new Big(Math.abs(value));
  const digits = typeof decimals === 'number' ? magnitude.toFixed(decimals) : roundForDisplay(magnitude);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

function roundForDisplay(magnitude: Big): string {
  const rounded = magnitude.lt(1)
    ? magnitude.prec(FRACTION_SIGNIFICANT_DIGITS)
    : magnitude.round(DEFAULT_MAX_DECIMALS);
  return rounded.toFixed();
}

/** Formats without rounding or an exponent, for limits, setpoints and the initial text of a number input. */
export function formatExactNumber(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : new Big(value).toFixed();
}

/** Replaces the hyphen of each negative number in `text`, which is easy to overlook, with a minus sign. */
export function formatMinusSigns(text: string): string {
  return text.replace(/(^|\s)-(?=\d)/g, `$1${MINUS_SIGN}`);
}

export function appendUnit(valueText: string, unit: string): string {
  return unit === '' || valueText === MISSING_VALUE_TEXT ? valueText : `${valueText} ${unit}`;
}

/** Formats an integer with thousands separators: `100,000`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(2, 'alarm')` is `2 alarms`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Parses typed decimal text, with a point or a comma as the separator. Returns null for any other text. */
export function parseNumber(text: string): number | null {
  const normalizedText = text.trim().replace(MINUS_SIGN, '-').replace(',', '.');
  if (!DECIMAL_TEXT_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  if (!Number.isFinite(value)) return null;
  // `-0` is normalised to 0.
  return value === 0 ? 0 : value;
}
