import type { Tag } from '../../protocol/generated';
import { appendUnit, formatTagValue, MISSING_VALUE_TEXT } from '../formatting';

export const NO_DATA_TEXT = 'No data in this range';

/** `99.9 %`. Only exactly none and exactly all are shown as 0 % and 100 %. */
export function formatPercentage(fraction: number): string {
  const roundedTenths = Math.round(fraction * 1000);
  const tenths = fraction > 0 && fraction < 1 ? Math.min(999, Math.max(1, roundedTenths)) : roundedTenths;
  return `${tenths / 10} %`;
}

/** A bucket's mean, minimum or maximum. For a bool: `Running`, `Stopped` or `Running 25 %`. */
export function formatAggregate(tag: Tag, value: number | null | undefined): string {
  if (value === null || value === undefined) return MISSING_VALUE_TEXT;
  if (tag.dataType === 'number') return formatTagValue(tag, value);
  const state = formatTagValue(tag, value > 0);
  return value === 0 || value === 1 ? state : `${state} ${formatPercentage(value)}`;
}

export function formatAggregateWithUnit(tag: Tag, value: number | null | undefined): string {
  return appendUnit(formatAggregate(tag, value), tag.dataType === 'number' ? tag.unit : '');
}
