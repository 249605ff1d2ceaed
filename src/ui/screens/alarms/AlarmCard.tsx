import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatAlarmSummary, isAlarmUrgent } from '../../../app/alarms/alarmLabels';
import type { Alarm } from '../../../protocol/generated';
import { AppText, Icon, IconButton, SeverityIcon } from '../../components';
import { colors, iconSizes, metrics, severityColors, spacing } from '../../theme';

export interface AlarmCardProps {
  readonly alarm: Alarm;
  /** Top right. */
  readonly timeText: string;
  /** Bottom right. */
  readonly statusText: string | null;
  readonly onPress: (alarm: Alarm) => void;
  readonly onShowDetails: (alarm: Alarm) => void;
  /** Offered to screen readers in place of the swipe. */
  readonly onAcknowledge?: () => void;
}

const ACKNOWLEDGE_ACTIONS = [{ name: 'acknowledge', label: 'Acknowledge' }];

export const AlarmCard = memo(function AlarmCard({
  alarm,
  timeText,
  statusText,
  onPress,
  onShowDetails,
  onAcknowledge,
}: AlarmCardProps): ReactElement {
  const isUrgent = isAlarmUrgent(alarm);
  const color = isUrgent ? severityColors[alarm.severity].text : 'secondary';
  return (
    <View style={styles.edge}>
      <Pressable
        role="button"
        accessibilityActions={onAcknowledge && ACKNOWLEDGE_ACTIONS}
        onAccessibilityAction={onAcknowledge}
        onPress={() => onPress(alarm)}
        style={({ pressed }) => [styles.face, pressed && styles.pressed]}
      >
        <SeverityIcon severity={alarm.severity} color={color} size={iconSizes.large} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant={isUrgent ? 'bodyStrong' : 'body'} numberOfLines={3} style={styles.title}>
              {alarm.sourceName}
            </AppText>
            <AppText variant="caption">{timeText}</AppText>
          </View>
          <AppText variant="detail" color={color} numberOfLines={4} style={styles.besideButton}>
            {formatAlarmSummary(alarm)}
          </AppText>
          <View style={[styles.statusLine, styles.besideButton]}>
            <AppText variant="caption" numberOfLines={1} style={styles.shrinking}>
              {alarm.sectionName}
            </AppText>
            {statusText !== null && (
              <View style={styles.status}>
                {alarm.ackAt !== null && alarm.shelvedUntil === null && (
                  <Icon icon={Check} size={iconSizes.small} />
                )}
                <AppText variant="caption" numberOfLines={1} style={styles.shrinking}>
                  {statusText}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </Pressable>
      <View style={styles.detailsButton}>
        <IconButton
          icon={EllipsisVertical}
          label={`Details and actions: ${alarm.sourceName}`}
          onPress={() => onShowDetails(alarm)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  edge: { paddingBottom: metrics.tileEdge, borderRadius: metrics.radius, backgroundColor: colors.edge },
  face: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: metrics.radius,
    backgroundColor: colors.surface,
  },
  pressed: { transform: [{ translateY: metrics.tileEdge - 1 }] },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  besideButton: { marginRight: spacing.xl + spacing.xs },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  detailsButton: { position: 'absolute', right: 0, bottom: metrics.tileEdge },
});
