import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, metrics, severityColors, spacing, type ColorName, type Severity } from '../../theme';
import { AppText } from '../basics/AppText';
import { SeverityIcon } from './SeverityIcon';

const MAX_DISPLAYED_COUNT = 99;

/** An outlined label, such as a protocol or a role. */
export function Badge({
  label,
  color = 'label',
}: {
  readonly label: string;
  readonly color?: ColorName;
}): ReactElement {
  return (
    <View style={[styles.badge, styles.outlined]}>
      <AppText variant="caption" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

/** A filled alarm label with the shape of its severity, such as "H" or "2 warnings". */
export function SeverityBadge({
  severity,
  label,
}: {
  readonly severity: Severity;
  readonly label: string;
}): ReactElement {
  const { fill, textOnFill } = severityColors[severity];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <SeverityIcon severity={severity} color={textOnFill} size={13} />
      <AppText variant="captionStrong" color={textOnFill} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

/** The alarm count on a tab. */
export function CountBadge({
  count,
  severity = 'critical',
}: {
  readonly count: number;
  readonly severity?: Severity;
}): ReactElement {
  const { fill, textOnFill } = severityColors[severity];
  return (
    <View style={[styles.count, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color={textOnFill}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: metrics.smallRadius,
  },
  outlined: { paddingVertical: 1, borderWidth: 1, borderColor: colors.outline },
  count: { minWidth: 18, alignItems: 'center', paddingHorizontal: 5, borderRadius: 12 },
});
