import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useConnection, useSite, useTag } from '../../app';
import { formatTime } from '../../app/formatting';
import { NO_DATA_TEXT } from '../../app/history/trendLabels';
import { hasValues } from '../../app/history/trendPoints';
import { useTrend, type LiveTrend } from '../../app/history/useTrend';
import { AppText, useMeasuredWidth } from '../components';
import { colors } from '../theme';
import { createSeriesPaths } from './chartPaths';

const PLOT_HEIGHT = 44;
const STROKE_WIDTH = 1.75;
/** Keeps some fill below the lowest value. */
const BOTTOM_INSET = 10;

interface SparklineProps {
  readonly tagId: string;
  readonly isStale: boolean;
}

interface SparklinePlotProps {
  readonly trend: LiveTrend;
  readonly width: number;
  readonly isStepped: boolean;
  readonly color: string;
}

function SparklinePlot({
  trend: { points, timeRange },
  width,
  isStepped,
  color,
}: SparklinePlotProps): ReactElement {
  const values = isStepped ? [0, 1] : points.flatMap((point) => point.value ?? []);
  const scales = {
    scaleTime: scaleLinear([timeRange.fromMs, timeRange.toMs], [STROKE_WIDTH, width - STROKE_WIDTH]).clamp(
      true,
    ),
    scaleValue: scaleLinear(
      [Math.min(...values), Math.max(...values)],
      [PLOT_HEIGHT - (isStepped ? STROKE_WIDTH : BOTTOM_INSET), STROKE_WIDTH],
    ),
  };
  const { linePath, fillPath } = createSeriesPaths(points, scales, { isStepped, baselineY: PLOT_HEIGHT });
  return (
    <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      <Path d={fillPath} fill={color} fillOpacity={0.14} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The last hour of a tag, at its parent's width. Sparklines that mount together share one request. */
export const Sparkline = memo(function Sparkline({ tagId, isStale }: SparklineProps): ReactElement {
  const { trend, error } = useTrend(tagId, '1h');
  const { isOffline } = useConnection();
  const { timezone } = useSite();
  const isStepped = useTag(tagId)?.dataType === 'bool';
  const { width, onLayout } = useMeasuredWidth();
  const hasPlot = trend !== null && hasValues(trend.points);
  const unloadedText = error || isOffline ? 'Trend unavailable' : '';
  const [startLabel, endLabel] =
    trend && isOffline
      ? [trend.timeRange.fromMs, trend.timeRange.toMs].map((timeMs) => formatTime(timeMs, timezone))
      : ['1 h ago', 'Now'];
  return (
    <View aria-hidden>
      <View onLayout={onLayout} style={[styles.plot, !hasPlot && styles.emptyPlot]}>
        {hasPlot ? (
          <SparklinePlot
            trend={trend}
            width={width}
            isStepped={isStepped}
            color={colors[isStale ? 'outline' : 'trend']}
          />
        ) : (
          <AppText variant="caption" align="center" numberOfLines={2}>
            {trend ? NO_DATA_TEXT : unloadedText}
          </AppText>
        )}
      </View>
      <View style={styles.labels}>
        <AppText variant="caption">{startLabel}</AppText>
        <AppText variant="caption">{endLabel}</AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, justifyContent: 'center' },
  emptyPlot: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 2 },
});
