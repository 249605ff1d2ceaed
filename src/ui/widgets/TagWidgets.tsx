import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStateTagId } from '../../app/control/controlRules';
import { isValueOn } from '../../app/dashboard/flowState';
import { formatTagValue } from '../../app/formatting';
import { Sparkline } from '../charts/Sparkline';
import { AppText, ValueWithUnit } from '../components';
import { TagAlarmBadge, TagQualityLine, TagRangeBar, type TagDisplayProps } from '../tags/TagIndicators';
import { colors, severityColors, spacing } from '../theme';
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
  const { tag, reading, isCurrent, alarm } = display;
  const isOn = isValueOn(reading?.value ?? null);
  const currentColor = alarm
    ? colors[severityColors[alarm.severity].text]
    : colors[isOn ? 'running' : 'label'];
  const color = isCurrent ? currentColor : colors.outline;
  return (
    <>
      <WidgetTitle title={title}>
        <TagAlarmBadge alarm={alarm} />
      </WidgetTitle>
      <View style={styles.lampRow}>
        <View style={styles.lampFrame}>
          {isOn && isCurrent && <View style={[styles.halo, { backgroundColor: color }]} />}
          <View style={[styles.lamp, { borderColor: color }, isOn && { backgroundColor: color }]} />
        </View>
        <AppText
          variant="title"
          color={isCurrent ? 'text' : 'secondary'}
          numberOfLines={2}
          style={styles.fill}
        >
          {formatTagValue(tag, reading?.value)}
        </AppText>
      </View>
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
  lampRow: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  lampFrame: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 28, height: 28, borderRadius: 14, opacity: 0.2 },
  lamp: { width: 20, height: 20, borderWidth: 2, borderRadius: 10 },
  sparklineRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  sparklineValue: { width: 132, gap: spacing.xs },
});
