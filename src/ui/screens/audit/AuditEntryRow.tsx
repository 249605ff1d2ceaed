import Bell from 'lucide-react-native/icons/bell';
import Power from 'lucide-react-native/icons/power';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../app';
import { formatDateTime } from '../../../app/formatting';
import type { AuditChange, AuditEntry } from '../../../protocol/generated';
import { AppText, Icon, Touchable } from '../../components';
import { colors, metrics, spacing } from '../../theme';

const CATEGORY_ICONS = { commands: Power, alarms: Bell, configuration: Wrench, people: Users } as const;
const PREVIEW_CHANGE_COUNT = 2;

/** `6 → 6.5`. A value that did not exist before is shown alone. */
export function formatChange({ before, after }: AuditChange): string {
  return before === null ? (after ?? '') : `${before} → ${after ?? 'none'}`;
}

interface AuditEntryRowProps {
  readonly entry: AuditEntry;
  readonly timeZone: string;
  readonly onPress: (entry: AuditEntry) => void;
}

export function AuditEntryRow({ entry, timeZone, onPress }: AuditEntryRowProps): ReactElement {
  const nowMs = useServerTime(60_000);
  const hiddenChangeCount = entry.changes.length - PREVIEW_CHANGE_COUNT;
  const details = [
    formatDateTime(entry.ts, timeZone, nowMs),
    entry.sectionName,
    hiddenChangeCount > 0 && `${hiddenChangeCount} more`,
  ];
  return (
    <Touchable onPress={() => onPress(entry)} style={styles.row}>
      <Icon icon={CATEGORY_ICONS[entry.category]} />
      <View style={styles.text}>
        <AppText>{entry.summary}</AppText>
        {entry.changes.slice(0, PREVIEW_CHANGE_COUNT).map((change) => (
          <AppText key={change.label} variant="detail" color="label" numberOfLines={3}>
            {change.label}: {formatChange(change)}
          </AppText>
        ))}
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: metrics.radius,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
});
