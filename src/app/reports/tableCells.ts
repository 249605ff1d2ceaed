import type { HistoryReading, Tag, Trend } from '../../protocol/generated';
import { formatNumber, formatTagValue, QUALITY_LABELS } from '../formatting';
import { formatPercentage } from '../history/trendLabels';

/** From this magnitude on, a further decimal of the average adds nothing. */
const LARGE_VALUE = 1000;

export interface TableFormat {
  readonly tag: Tag;
  readonly isRaw: boolean;
  /** The same in every row, so that the digits of a column line up. */
  readonly decimals: number;
  readonly meanDecimals: number;
  /** The number of characters of the longest value. */
  readonly maxValueLength: number;
}

export function createTableFormat(tag: Tag, trend: Trend, isRaw: boolean): TableFormat {
  const extremes = [...trend.minimums, ...trend.maximums].filter((value) => value !== null);
  const decimals =
    tag.options.decimals ??
    Math.max(0, ...extremes.map((value) => formatNumber(value).split('.')[1]?.length ?? 0));
  const isLarge = extremes.some((value) => Math.abs(value) >= LARGE_VALUE);
  const meanDecimals = isLarge ? decimals : decimals + 1;
  const maxValueLength = Math.max(0, ...extremes.map((value) => formatNumber(value, meanDecimals).length));
  return { tag, isRaw, decimals, meanDecimals, maxValueLength };
}

/** The columns after the time. */
export function listColumnTitles({ tag, isRaw }: TableFormat): string[] {
  if (isRaw) return ['Value', 'Quality'];
  return tag.dataType === 'bool'
    ? [formatTagValue(tag, true), formatTagValue(tag, false)]
    : ['Average', 'Min', 'Max'];
}

/** A bucket without any reading. One with only bad readings has the quality `bad`. */
export function isEmptyBucket({ value, quality }: HistoryReading): boolean {
  return value === null && quality === 'stale';
}

/** One text per column, or a single one for a bucket without a value. */
export function listCells(format: TableFormat, { value, min, max, quality }: HistoryReading): string[] {
  const { tag, isRaw, decimals, meanDecimals } = format;
  if (isRaw) {
    return [
      typeof value === 'number' ? formatNumber(value, decimals) : formatTagValue(tag, value),
      QUALITY_LABELS[quality],
    ];
  }
  if (typeof value !== 'number') return [quality === 'bad' ? QUALITY_LABELS.bad : 'No data'];
  if (tag.dataType === 'bool') return [formatPercentage(value), formatPercentage(1 - value)];
  return [formatNumber(value, meanDecimals), formatNumber(min, decimals), formatNumber(max, decimals)];
}
