import Big from 'big.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import { getStateLabel } from '../plant/getStateLabel.js';
import type { Level } from './thresholdSchemas.js';

// The one line that describes an alarm in the app, in notifications and in exports.

export const LEVEL_NAMES: Record<Level, string> = { LL: 'Low-low', L: 'Low', H: 'High', HH: 'High-high' };
export const PULSE_RESET_SUMMARY = 'Pulse not reset · the output may still be on';

const DEFAULT_DECIMAL_COUNT = 2;

type FormattedTag = Pick<CatalogTag, 'unit' | 'options'>;

/** Padded to the tag's decimals, and never rounded. */
function formatLimit(tag: FormattedTag, limit: number): string {
  const decimals = tag.options.decimals ?? 0;
  return Big(limit).round(decimals).eq(limit) ? Big(limit).toFixed(decimals) : Big(limit).toFixed();
}

export function appendUnit(text: string, unit: string): string {
  return unit ? `${text} ${unit}` : text;
}

/** Rounded as the tag is shown, unless the result would no longer be beyond `limit`. */
function formatValue(tag: FormattedTag, value: number, limit: number): string {
  const rounded = Big(value).round(tag.options.decimals ?? DEFAULT_DECIMAL_COUNT);
  const isOnSameSide = rounded.cmp(limit) === Big(value).cmp(limit);
  return appendUnit(formatLimit(tag, isOnSameSide ? rounded.toNumber() : value), tag.unit);
}

export function summarizeLimit(tag: FormattedTag, label: string, value: number, limit: number): string {
  return `${label} · ${formatValue(tag, value, limit)}, limit ${formatLimit(tag, limit)}`;
}

export function summarizeDeviation(tag: FormattedTag, value: number, setpoint: number): string {
  return `Off setpoint · ${formatValue(tag, value, setpoint)}, setpoint ${formatLimit(tag, setpoint)}`;
}

export function summarizeState(tag: Pick<CatalogTag, 'kind' | 'options'>, value: boolean): string {
  return `State · ${getStateLabel(tag, value)}`;
}

/** `cause` may quote a device, and PostgreSQL cannot store NUL or an unpaired surrogate. */
export function summarizeOffline(cause: string): string {
  return `Offline · ${cause.replaceAll(/[\p{Cc}\p{Cs}]/gu, ' ')}`;
}
