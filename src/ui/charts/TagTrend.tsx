import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTag } from '../../app';
import type { TrendRange } from '../../protocol/generated';
import { SegmentedControl, Tile } from '../components';
import { spacing } from '../theme';
import { LiveTrendChart, TREND_RANGE_LABELS } from './LiveTrendChart';

const RANGE_OPTIONS = (['1h', '24h', '7d'] as const).map((value) => ({
  value,
  label: TREND_RANGE_LABELS[value],
}));
const CHART_HEIGHTS = { number: 208, bool: 132 };

/** The trend tile of Tag detail. */
export const TagTrend = memo(function TagTrend({ tagId }: { readonly tagId: string }): ReactElement | null {
  const tag = useTag(tagId);
  const [range, setRange] = useState<TrendRange>('1h');
  if (!tag) return null;
  return (
    <Tile contentStyle={styles.content}>
      <SegmentedControl label="Trend range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <LiveTrendChart
        key={range}
        hasSummary
        tag={tag}
        range={range}
        limits={tag.thresholds}
        height={CHART_HEIGHTS[tag.dataType]}
      />
    </Tile>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
