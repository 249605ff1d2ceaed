import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../app';
import { useTrend } from '../../app/history/useTrend';
import { getErrorMessage } from '../../protocol/apiErrors';
import type { Tag, TrendRange } from '../../protocol/generated';
import { MessageView, Skeleton } from '../components';
import { spacing } from '../theme';
import type { ChartLimit, ChartSeries } from './chartLayout';
import { TimeZoneNote } from './TimeZoneNote';
import { TrendChart } from './TrendChart';
import { TrendSummary } from './TrendSummary';

const SUMMARY_HEIGHT = 20;

export const TREND_RANGE_LABELS: Record<TrendRange, string> = { '1h': '1 h', '24h': '24 h', '7d': '7 d' };

interface LiveTrendChartProps {
  readonly tag: Tag;
  readonly range: TrendRange;
  readonly limits: readonly ChartLimit[];
  readonly height: number;
  readonly hasSummary?: boolean;
}

/** A tag's trend up to the present, with its loading, error and offline states. */
export function LiveTrendChart({
  tag,
  range,
  limits,
  height,
  hasSummary = false,
}: LiveTrendChartProps): ReactElement {
  const { trend, error, retry } = useTrend(tag.id, range);
  const { isOffline } = useConnection();
  const series = useMemo<ChartSeries[]>(
    () => [{ tag, points: trend?.points ?? [], color: isOffline ? 'secondary' : 'trend' }],
    [tag, trend, isOffline],
  );

  if (!trend) {
    const minHeight = height + (hasSummary ? SUMMARY_HEIGHT : 0);
    return (
      <View style={[styles.placeholder, { minHeight }]}>
        {isOffline ? (
          <MessageView isCompact kind="offline" message="The trend needs a connection to the server." />
        ) : error ? (
          <MessageView
            isCompact
            kind="error"
            title="Couldn’t load the trend"
            message={getErrorMessage(error)}
            onRetry={retry}
          />
        ) : (
          <Skeleton count={1} height={minHeight} label="Loading the trend" />
        )}
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <TrendChart
        isEndingNow={!isOffline}
        label={`${tag.name}, last ${TREND_RANGE_LABELS[range]}`}
        series={series}
        timeRange={trend.timeRange}
        limits={limits}
        height={height}
      />
      {hasSummary && <TrendSummary tag={tag} summary={trend.summary} />}
      <TimeZoneNote />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center' },
  content: { gap: spacing.xs },
});
