import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isValueOn } from '../../app/dashboard/flowState';
import { formatTagValue } from '../../app/formatting';
import { AppText } from '../components';
import { colors, severityColors, spacing } from '../theme';
import type { TagDisplayProps } from './TagIndicators';

/** A tag's state as a lamp and a word. */
export function TagLamp({ display }: TagDisplayProps): ReactElement {
  const { tag, reading, isCurrent, alarm } = display;
  const isOn = isValueOn(reading?.value ?? null);
  const currentColor = alarm
    ? colors[severityColors[alarm.severity].text]
    : colors[isOn ? 'running' : 'label'];
  const color = isCurrent ? currentColor : colors.outline;
  return (
    <View style={styles.lampRow}>
      <View style={styles.lampFrame}>
        {isOn && isCurrent && <View style={[styles.halo, { backgroundColor: color }]} />}
        <View style={[styles.lamp, { borderColor: color }, isOn && { backgroundColor: color }]} />
      </View>
      <AppText
        variant="title"
        color={isCurrent ? 'text' : 'secondary'}
        numberOfLines={2}
        style={styles.state}
      >
        {formatTagValue(tag, reading?.value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lampRow: {
    minHeight: 38,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  lampFrame: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 28, height: 28, borderRadius: 14, opacity: 0.2 },
  lamp: { width: 20, height: 20, borderWidth: 2, borderRadius: 10 },
  state: { flexShrink: 1 },
});
