import { useMemo, type ReactElement } from 'react';
import { G, Line, Text, type TextProps } from 'react-native-svg';
import { useSite } from '../../app';
import { formatTagLimit, MINUTE_MS } from '../../app/formatting';
import type { TimeRange } from '../../app/history/trendPoints';
import type { Tag } from '../../protocol/generated';
import { colors, fontFamilies, severityColors } from '../theme';
import { listTimeTicks } from './axisTicks';
import {
  AXIS_FONT_SIZE,
  AXIS_LABEL_GAP,
  estimateTextWidth,
  type ChartLayout,
  type ChartLimit,
} from './chartLayout';

const WIDTH_PER_TIME_TICK = 54;
const NOW_LABEL = 'Now';

interface LayoutProps {
  readonly layout: ChartLayout;
}

function AxisText(props: TextProps): ReactElement {
  return (
    <Text fill={colors.secondary} fontFamily={fontFamilies.regular} fontSize={AXIS_FONT_SIZE} {...props} />
  );
}

export function ValueGrid({ layout: { left, right, valueTicks, scaleValue } }: LayoutProps): ReactElement {
  return (
    <G>
      {valueTicks.map(({ value, label }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={scaleValue(value)} y2={scaleValue(value)} stroke={colors.divider} />
          <AxisText x={left - AXIS_LABEL_GAP} y={scaleValue(value) + AXIS_FONT_SIZE / 3} textAnchor="end">
            {label}
          </AxisText>
        </G>
      ))}
    </G>
  );
}

interface TimeAxisProps extends LayoutProps {
  readonly timeRange: TimeRange;
  readonly isEndingNow: boolean;
}

export function TimeAxis({ layout, timeRange, isEndingNow }: TimeAxisProps): ReactElement {
  const { left, right, bottom, scaleTime } = layout;
  const { timezone } = useSite();
  const maxCount = Math.max(2, Math.floor((right - left) / WIDTH_PER_TIME_TICK));
  // Whole minutes keep the ticks, whose formatting is slow on Hermes, from being computed for each live reading.
  const fromMs = Math.ceil(timeRange.fromMs / MINUTE_MS) * MINUTE_MS;
  const toMs = Math.floor(timeRange.toMs / MINUTE_MS) * MINUTE_MS;
  const ticks = useMemo(
    () => listTimeTicks({ fromMs, toMs }, timezone, maxCount),
    [fromMs, toMs, timezone, maxCount],
  );

  const maxX = isEndingNow ? right - estimateTextWidth(NOW_LABEL) - AXIS_LABEL_GAP : right;
  const y = bottom + AXIS_FONT_SIZE + AXIS_LABEL_GAP;
  return (
    <G>
      {ticks
        .map(({ value, label }) => ({ x: scaleTime(value), halfWidth: estimateTextWidth(label) / 2, label }))
        .filter(({ x, halfWidth }) => x - halfWidth >= 0 && x + halfWidth <= maxX)
        .map(({ x, label }, index) => (
          <G key={index}>
            <Line x1={x} x2={x} y1={bottom} y2={bottom + 4} stroke={colors.outline} />
            <AxisText x={x} y={y} textAnchor="middle">
              {label}
            </AxisText>
          </G>
        ))}
      {isEndingNow && (
        <AxisText x={right} y={y} textAnchor="end">
          {NOW_LABEL}
        </AxisText>
      )}
    </G>
  );
}

interface LimitLinesProps extends LayoutProps {
  readonly tag: Tag;
  readonly limits: readonly ChartLimit[];
}

interface PositionedLimit extends ChartLimit {
  readonly label: string;
  readonly x: number;
  readonly y: number;
}

/** A label that would overlap the one above it moves to the right of that one. */
function positionLimitLabels({
  tag,
  limits,
  layout: { left, scaleValue },
}: LimitLinesProps): PositionedLimit[] {
  const placedLimits: PositionedLimit[] = [];
  for (const limit of [...limits].sort((first, second) => second.limit - first.limit)) {
    const y = scaleValue(limit.limit);
    const above = placedLimits.at(-1);
    const isOverlapping = above !== undefined && y - above.y < AXIS_FONT_SIZE + 4;
    const x = isOverlapping ? above.x + estimateTextWidth(above.label) + AXIS_LABEL_GAP : left + 3;
    placedLimits.push({ ...limit, label: `${limit.level} ${formatTagLimit(tag, limit.limit)}`, x, y });
  }
  return placedLimits;
}

export function LimitLines(props: LimitLinesProps): ReactElement {
  const { layout } = props;
  return (
    <G>
      {positionLimitLabels(props).map(({ level, severity, label, x, y }) => {
        const color = colors[severityColors[severity].text];
        const labelProps = { x, y: y - 5, fontFamily: fontFamilies.semiBold, children: label };
        return (
          <G key={level}>
            <Line x1={layout.left} x2={layout.right} y1={y} y2={y} stroke={color} strokeDasharray="4 4" />
            {/* The outline keeps the label legible where the trend crosses it. */}
            <AxisText {...labelProps} stroke={colors.surface} strokeWidth={4} strokeLinejoin="round" />
            <AxisText {...labelProps} fill={color} />
          </G>
        );
      })}
    </G>
  );
}
