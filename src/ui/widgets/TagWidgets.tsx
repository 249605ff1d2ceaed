import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStateTagId } from '../../app/control/controlRules';
import { formatTagValue } from '../../app/formatting';
import { Sparkline } from '../charts/Sparkline';
import { ValueWithUnit } from '../components';
import { TagAlarmBadge, TagQualityLine, TagRangeBar, type TagDisplayProps } from '../tags/TagIndicators';
import { TagLamp } from '../tags/TagLamp';
import { spacing } from '../theme';
import type { TagWidgetProps } from './widgetProps';
import { WidgetTitle } from './WidgetTitle';

function TagValue({ display: { tag, reading, isCurrent } }: TagDisplayProps): ReactElement {
  return (
    <ValueWithUnit
      value={formatTagValue(tag, reading?.value)}
      unit={tag.dataType === 'number' ? tag.unit : undefined}
      color={isCurrent ? 'text' : 'secondary'}
    />
  );
}

export function KpiContent({ title, display }: TagWidgetProps): ReactElement {
  return (
    <>
      <WidgetTitle title={title}>
        <TagAlarmBadge alarm={display.alarm} />
      </WidgetTitle>
      <TagValue display={display} />
      <View style={styles.footer}>
        <TagRangeBar display={display} />
        <TagQualityLine display={display} />
      </View>
    </>
  );
}

export function LampContent({ title, display }: TagWidgetProps): ReactElement {
  return (
    <>
      <WidgetTitle title={title}>
        <TagAlarmBadge alarm={display.alarm} />
      </WidgetTitle>
      <TagLamp display={display} />
      <View style={styles.footer}>
        <TagQualityLine display={display} />
      </View>
    </>
  );
}

export function SparklineContent({ title, display }: TagWidgetProps): ReactElement {
  return (
    <>
      <WidgetTitle title={title}>
        <TagAlarmBadge alarm={display.alarm} />
      </WidgetTitle>
      <View style={styles.sparklineRow}>
        <View style={styles.sparklineValue}>
          <TagValue display={display} />
          <TagQualityLine display={display} />
        </View>
        <View style={styles.fill}>
          <Sparkline tagId={getStateTagId(display.tag)} isStale={!display.isCurrent} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: 2, paddingTop: spacing.xs },
  sparklineRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  sparklineValue: { width: 132, gap: spacing.xs },
});
