import { scaleLinear } from 'd3-scale';
import { formatTagValue } from '../../app/formatting';
import type { TimeRange, TrendPoint } from '../../app/history/trendPoints';
import type { Tag, Threshold } from '../../protocol/generated';
import type { ColorName } from '../theme';
import { createValueAxis, type Tick, type ValueAxis } from './axisTicks';
import type { ChartScales } from './chartPaths';

export const AXIS_FONT_SIZE = 12;
const CHARACTER_WIDTH = 7.2;
export const AXIS_LABEL_GAP = 8;
const MAX_STATE_LABEL_LENGTH = 10;
const LIMIT_MARGIN_SHARE = 0.03;
const TOP_INSET = 18;
const TIME_AXIS_HEIGHT = 24;
const MIN_TICK_SPACING = 22;

export interface ChartSeries {
  readonly tag: Tag;
  readonly points: readonly TrendPoint[];
  readonly color: ColorName;
}

export type ChartLimit = Pick<Threshold, 'level' | 'limit' | 'severity'>;

export interface ChartContent {
  /** They share a unit and their buckets. A bool tag is alone. */
  readonly series: readonly ChartSeries[];
  readonly timeRange: TimeRange;
  readonly limits?: readonly ChartLimit[];
  readonly height: number;
}

export interface ChartLayout extends ChartScales {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
  readonly isStepped: boolean;
  readonly valueTicks: readonly Tick[];
  readonly invertTime: (x: number) => number;
}

export function estimateTextWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

function createStateAxis(tag: Tag): ValueAxis {
  const ticks = [false, true].map((state) => {
    const label = formatTagValue(tag, state);
    const isTooLong = label.length > MAX_STATE_LABEL_LENGTH;
    return {
      value: Number(state),
      label: isTooLong ? `${label.slice(0, MAX_STATE_LABEL_LENGTH - 1)}…` : label,
    };
  });
  return { domain: [-0.15, 1.1], ticks };
}

export function createChartLayout(
  { series, timeRange, limits = [], height }: ChartContent,
  width: number,
): ChartLayout {
  const [top, bottom] = [TOP_INSET, height - TIME_AXIS_HEIGHT];
  const boolTag = series.find(({ tag }) => tag.dataType === 'bool')?.tag;
  const values = series
    .flatMap(({ points }) =>
      points.flatMap(({ min, max }) => (min === null || max === null ? [] : [min, max])),
    )
    .concat(limits.map(({ limit }) => limit));
  // Keeps each limit off the edge of the plot.
  const limitMargin = (Math.max(...values) - Math.min(...values)) * LIMIT_MARGIN_SHARE;
  values.push(...limits.flatMap(({ limit }) => [limit - limitMargin, limit + limitMargin]));
  const { domain, ticks } = boolTag
    ? createStateAxis(boolTag)
    : createValueAxis(values, Math.floor((bottom - top) / MIN_TICK_SPACING) + 1);

  const labelWidth = Math.max(2 * CHARACTER_WIDTH, ...ticks.map(({ label }) => estimateTextWidth(label)));
  const left = Math.min(labelWidth + AXIS_LABEL_GAP, width / 2);
  // Leaves room for the cursor's dot on the last point.
  const right = width - 5;
  const scaleTime = scaleLinear([timeRange.fromMs, timeRange.toMs], [left, right]).clamp(true);
  return {
    left,
    right,
    top,
    bottom,
    isStepped: boolTag !== undefined,
    valueTicks: ticks,
    scaleTime,
    invertTime: (x) => scaleTime.invert(x),
    scaleValue: scaleLinear(domain, [bottom, top]),
  };
}
