import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../app';
import type { TagDisplay } from '../../../app/dashboard/tagDisplay';
import { formatDuration, formatTagValue, LEVEL_LABELS } from '../../../app/formatting';
import type { Alarm } from '../../../protocol/generated';
import { AppText, SeverityBadge, Tile, ValueWithUnit } from '../../components';
import { TagQualityLine, TagRangeBar } from '../../tags/TagIndicators';
import { spacing } from '../../theme';

function AlarmAgeBadge({ alarm }: { readonly alarm: Alarm }): ReactElement {
  const duration = formatDuration(useServerTime() - Date.parse(alarm.raisedAt));
  const name = alarm.level ? LEVEL_LABELS[alarm.level] : 'Alarm';
  return <SeverityBadge severity={alarm.severity} label={`${name} · ${duration}`} />;
}

export function LiveValueTile({ display }: { readonly display: TagDisplay }): ReactElement {
  const { tag, reading, isCurrent, alarm } = display;
  const isNumber = tag.dataType === 'number';
  const currentColor = reading?.value === true && !alarm ? 'running' : 'text';
  return (
    <Tile contentStyle={styles.content}>
      <View role="group" aria-label="Live value" style={styles.valueRow}>
        <ValueWithUnit
          size="large"
          value={formatTagValue(tag, reading?.value)}
          unit={isNumber ? tag.unit : undefined}
          color={isCurrent ? currentColor : 'secondary'}
        />
        {alarm && <AlarmAgeBadge alarm={alarm} />}
      </View>
      {isNumber && <TagRangeBar display={display} />}
      <TagQualityLine display={display} />
      {reading?.quality === 'bad' && reading.cause !== undefined && (
        <AppText variant="detail" color="warning">
          {reading.cause}
        </AppText>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
