import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useSite } from '../../app';
import { NO_DATA_TEXT } from '../../app/history/trendLabels';
import { findNearestIndex, getMidpointMs, hasValues } from '../../app/history/trendPoints';
import { AppText, useMeasuredWidth } from '../components';
import { colors } from '../theme';
import { LimitLines, TimeAxis, ValueGrid } from './ChartAxes';
import { CursorLabel, CursorMarks, describeCursor } from './ChartCursor';
import { createChartLayout, type ChartContent, type ChartLayout, type ChartSeries } from './chartLayout';
import { createSeriesPaths } from './chartPaths';

/** A screen reader crosses the chart in this many swipes. */
const ACCESSIBLE_STEP_COUNT = 24;
const DRAG_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendChartProps extends ChartContent {
  /** The accessible name. */
  readonly label: string;
  readonly isEndingNow?: boolean;
}

interface SeriesShapesProps {
  readonly series: ChartSeries;
  readonly layout: ChartLayout;
}

const SeriesShapes = memo(function SeriesShapes({ series, layout }: SeriesShapesProps): ReactElement {
  const { linePath, bandPath } = createSeriesPaths(series.points, layout, { isStepped: layout.isStepped });
  const color = colors[series.color];
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {/* The stroke shows a peak that lasts for less than a point's width. */}
      <Path d={bandPath} fill={color} stroke={color} opacity={0.22} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={1.75} />
    </G>
  );
});

/** Marks the latest value, which is otherwise invisible while a tag has only seconds of history. */
function LatestValueMark({ series, layout }: SeriesShapesProps): ReactElement | null {
  const point = series.points.findLast(({ value }) => value !== null);
  if (typeof point?.value !== 'number') return null;
  const y = layout.scaleValue(layout.isStepped ? Math.round(point.value) : point.value);
  if (!Number.isFinite(y)) return null;
  return <Circle cx={layout.scaleTime(getMidpointMs(point))} cy={y} r={3} fill={colors[series.color]} />;
}

function PlottedChart(props: TrendChartProps): ReactElement {
  const { label, series, timeRange, limits, height, isEndingNow = false } = props;
  const { timezone } = useSite();
  const { width, onLayout } = useMeasuredWidth();
  const [cursorTimeMs, setCursorTimeMs] = useState<number | null>(null);
  const layout = useMemo(
    () => createChartLayout({ series, timeRange, limits, height }, width),
    [series, timeRange, limits, height, width],
  );

  const points = series[0]?.points ?? [];
  const lastIndex = points.length - 1;
  const cursorIndex = cursorTimeMs === null ? lastIndex : findNearestIndex(points, cursorTimeMs);
  const cursorPoint = cursorTimeMs === null ? undefined : points[cursorIndex];
  const cursorLines = describeCursor(props, cursorIndex, timezone);

  function adjustCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const step =
      Math.ceil(points.length / ACCESSIBLE_STEP_COUNT) * (nativeEvent.actionName === 'increment' ? 1 : -1);
    const point = points[Math.min(lastIndex, Math.max(0, cursorIndex + step))];
    if (point) setCursorTimeMs(getMidpointMs(point));
  }

  // A vertical drag is left to the scroll view. A tap shows the cursor, or hides the one that it hits.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setCursorTimeMs(layout.invertTime(x)));
  const cursorX = cursorPoint && layout.scaleTime(getMidpointMs(cursorPoint));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const isOnCursor = cursorX !== undefined && Math.abs(x - cursorX) < DRAG_THRESHOLD;
      setCursorTimeMs(isOnCursor ? null : layout.invertTime(x));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS maps only this name, and not `role="slider"`, to the trait that enables VoiceOver's swipes.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={cursorIndex}
        aria-valuetext={cursorLines.join(', ')}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustCursor}
        onLayout={onLayout}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <ValueGrid layout={layout} />
            <TimeAxis layout={layout} timeRange={timeRange} isEndingNow={isEndingNow} />
            {series.map((entry) => (
              <SeriesShapes key={entry.tag.id} series={entry} layout={layout} />
            ))}
            {isEndingNow && series[0] && <LatestValueMark series={series[0]} layout={layout} />}
            {limits && series[0] && <LimitLines tag={series[0].tag} layout={layout} limits={limits} />}
            {cursorPoint && (
              <CursorMarks series={series} layout={layout} index={cursorIndex} point={cursorPoint} />
            )}
          </Svg>
        )}
        {cursorX !== undefined && <CursorLabel lines={cursorLines} x={cursorX} chartWidth={width} />}
      </View>
    </GestureDetector>
  );
}

/** Lines in min–max bands, or steps for a bool, with limits and a touch cursor. */
export function TrendChart(props: TrendChartProps): ReactElement {
  if (props.series.some(({ points }) => hasValues(points))) return <PlottedChart {...props} />;
  return (
    <View style={[styles.empty, { height: props.height }]}>
      <AppText color="label">{NO_DATA_TEXT}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', justifyContent: 'center' },
});
