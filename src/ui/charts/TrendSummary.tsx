import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTagValue } from '../../app/formatting';
import { formatAggregate, formatPercentage } from '../../app/history/trendLabels';
import type { Tag, Trend } from '../../protocol/generated';
import { AppText } from '../components';
import { spacing } from '../theme';

interface TrendSummaryProps {
  readonly tag: Tag;
  readonly summary: Trend['summary'];
  readonly hasCoverage?: boolean;
}

function listFigures({ tag, summary, hasCoverage }: TrendSummaryProps): { label: string; text: string }[] {
  const { min, mean, max, coverage } = summary;
  const coverageFigures = hasCoverage ? [{ label: 'Coverage', text: formatPercentage(coverage) }] : [];
  if (mean === null) return coverageFigures;
  const valueFigures =
    tag.dataType === 'bool'
      ? [
          { label: formatTagValue(tag, true), text: formatPercentage(mean) },
          { label: formatTagValue(tag, false), text: formatPercentage(1 - mean) },
        ]
      : [
          { label: 'Min', text: formatAggregate(tag, min) },
          { label: 'Average', text: formatAggregate(tag, mean) },
          { label: 'Max', text: formatAggregate(tag, max) },
        ];
  return [...valueFigures, ...coverageFigures];
}

/** Minimum, average and maximum; for a bool, the share of time in each state. */
export function TrendSummary(props: TrendSummaryProps): ReactElement {
  return (
    <View style={styles.figures}>
      {listFigures(props).map(({ label, text }, index) => (
        <AppText key={index} variant="caption" color="label">
          {label} <AppText variant="captionStrong">{text}</AppText>
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 16,
  },
});
