import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import { formatDayAndMonth, formatTime } from '../../app/formatting';
import { formatAggregateWithUnit } from '../../app/history/trendLabels';
import { getMidpointMs, type TrendPoint } from '../../app/history/trendPoints';
import type { Tag } from '../../protocol/generated';
import { AppText, useMeasuredWidth } from '../components';
import { colors, metrics, spacing } from '../theme';
import type { ChartContent, ChartLayout, ChartSeries } from './chartLayout';

/** In a longer range, a time of day alone is ambiguous. */
const MAX_UNDATED_RANGE_MS = 2 * 3_600_000;

function describeValue(tag: Tag, point: TrendPoint | undefined): string {
  return typeof point?.value === 'number' ? formatAggregateWithUnit(tag, point.value) : 'No data';
}

/** `4.5 bar · 09:21`, or for several series the time and then one line each. */
export function describeCursor(
  { series, timeRange }: ChartContent,
  index: number,
  timeZone: string,
): string[] {
  const [first] = series;
  const point = first?.points[index];
  if (!first || !point) return [];
  const isDated = timeRange.toMs - timeRange.fromMs > MAX_UNDATED_RANGE_MS;
  const date = isDated ? `${formatDayAndMonth(point.fromMs, timeZone)} ` : '';
  const time = date + formatTime(point.fromMs, timeZone);
  if (series.length === 1) return [`${describeValue(first.tag, point)} · ${time}`];
  return [time, ...series.map(({ tag, points }) => `${describeValue(tag, points[index])} · ${tag.name}`)];
}

interface CursorMarksProps {
  readonly series: readonly ChartSeries[];
  readonly layout: ChartLayout;
  readonly index: number;
  readonly point: TrendPoint;
}

export function CursorMarks({ series, layout, index, point }: CursorMarksProps): ReactElement {
  const x = layout.scaleTime(getMidpointMs(point));
  return (
    <G>
      <Line x1={x} x2={x} y1={0} y2={layout.bottom} stroke={colors.label} />
      {series.map(({ tag, points }) => {
        const value = points[index]?.value;
        if (typeof value !== 'number') return null;
        const y = layout.scaleValue(layout.isStepped ? Math.round(value) : value);
        return <Circle key={tag.id} cx={x} cy={y} r={4.5} fill={colors.text} />;
      })}
    </G>
  );
}

interface CursorLabelProps {
  readonly lines: readonly string[];
  readonly x: number;
  readonly chartWidth: number;
}

export function CursorLabel({ lines, x, chartWidth }: CursorLabelProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  // A label of several lines would cover the points, so it goes beside the cursor.
  const besideX = x > chartWidth / 2 ? x - width - spacing.sm : x + spacing.sm;
  const translateX = Math.max(0, Math.min(lines.length > 1 ? besideX : x - width / 2, chartWidth - width));
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.label,
        lines.length > 1 && styles.narrowLabel,
        { opacity: width > 0 ? 1 : 0, transform: [{ translateX }] },
      ]}
    >
      {lines.map((text, index) => (
        <AppText
          key={index}
          variant="captionStrong"
          color="background"
          numberOfLines={lines.length > 1 ? 1 : 2}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: metrics.smallRadius,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  narrowLabel: { maxWidth: '55%', paddingHorizontal: spacing.sm },
});
