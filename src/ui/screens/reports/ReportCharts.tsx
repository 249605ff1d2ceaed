import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../app/formatting';
import { getTrendTimeRange, hasValues, listTrendPoints } from '../../../app/history/trendPoints';
import { groupTrendsByUnit, type ReportSeries } from '../../../app/reports/chartGroups';
import type { Aggregate, Report, Tag } from '../../../protocol/generated';
import { ChartHeading } from '../../charts/ChartHeading';
import { TrendChart } from '../../charts/TrendChart';
import { TrendSummary } from '../../charts/TrendSummary';
import { AppText, Tile } from '../../components';
import { colors, spacing, type ColorName } from '../../theme';

/** Red and amber are reserved for alarms. */
const SERIES_COLORS: readonly ColorName[] = ['trend', 'text', 'running'];
const CHART_HEIGHTS = { number: 140, bool: 96 };

interface UnitChartProps {
  readonly group: readonly ReportSeries[];
  readonly aggregate: Aggregate;
  readonly note: string | undefined;
}

function UnitChart({ group, aggregate, note }: UnitChartProps): ReactElement | null {
  const [first] = group;
  if (!first) return null;
  const series = group.map(({ tag, trend }, index) => ({
    tag,
    summary: trend.summary,
    points: listTrendPoints(trend, aggregate),
    color: SERIES_COLORS[index] ?? 'trend',
  }));
  const isShared = group.length > 1;
  const title = [isShared ? formatCount(group.length, 'tag') : first.tag.name, first.tag.unit]
    .filter(Boolean)
    .join(', ');
  return (
    <Tile contentStyle={styles.content}>
      <View>
        <ChartHeading title={title} note={note} />
        <TrendChart
          label={`Chart of ${title}`}
          series={series}
          timeRange={getTrendTimeRange(first.trend)}
          height={CHART_HEIGHTS[first.tag.dataType]}
        />
      </View>
      {series
        .filter(({ points }) => isShared || hasValues(points))
        .map(({ tag, summary, color }) => (
          <View key={tag.id} style={isShared && styles.legendEntry}>
            {isShared && (
              <View style={styles.legendName}>
                <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                <AppText variant="label" color="text" numberOfLines={2} style={styles.shrink}>
                  {tag.name}
                </AppText>
              </View>
            )}
            <TrendSummary hasCoverage tag={tag} summary={summary} />
          </View>
        ))}
    </Tile>
  );
}

interface ReportChartsProps {
  readonly tags: readonly Tag[];
  readonly report: Report;
  readonly aggregate: Aggregate;
}

export const ReportCharts = memo(function ReportCharts({
  tags,
  report,
  aggregate,
}: ReportChartsProps): ReactElement {
  const rowCountText = formatCount(report.rowCount ?? 0, 'row') + (tags.length > 1 ? ' in all' : '');
  return (
    <>
      {groupTrendsByUnit(tags, report.trends, SERIES_COLORS.length).map((group, index) => (
        <UnitChart
          key={group[0]?.tag.id}
          group={group}
          aggregate={aggregate}
          note={index === 0 ? rowCountText : undefined}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  legendEntry: { gap: 2, paddingTop: spacing.xs },
  legendName: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 14, height: 3, borderRadius: 2 },
  shrink: { flexShrink: 1 },
});
