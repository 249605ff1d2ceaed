import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAlarmCounts, useConnection, useSite, useSiteState } from '../../../app';
import { describeUnacknowledgedAlarms } from '../../../app/alarms/alarmLabels';
import { formatCount, formatTime } from '../../../app/formatting';
import { Banner, SEVERITY_ICONS } from '../../components';
import { metrics, spacing } from '../../theme';

const SEVERITIES_DESCENDING = ['critical', 'warning', 'info'] as const;

export function AlarmBanner({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { timezone } = useSite();
  const counts = useAlarmCounts();
  const openAlarms = useSiteState((state) => state.alarms);
  const { isOnline } = useConnection();
  // Selected only while it is displayed, because every heartbeat changes it.
  const cachedAtMs = useSiteState((state) => (isOnline ? null : state.updatedAtMs));
  const activeCount = counts.critical + counts.warning + counts.info;
  const severity = SEVERITIES_DESCENDING.find((candidate) => counts[candidate] > 0);
  const sharedProps = {
    onPress,
    style: styles.banner,
    icon: severity ? SEVERITY_ICONS[severity] : CircleCheck,
  };

  if (cachedAtMs !== null) {
    const subject = severity ? formatCount(activeCount, 'alarm was', 'alarms were') : 'No alarms were';
    return (
      <Banner
        {...sharedProps}
        tone="neutral"
        message={`${subject} active at ${formatTime(cachedAtMs, timezone)}`}
      />
    );
  }
  return (
    <Banner
      {...sharedProps}
      tone={severity ?? 'neutral'}
      title={severity ? formatCount(activeCount, 'active alarm') : 'No active alarms'}
      message={describeUnacknowledgedAlarms(counts, openAlarms)}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: metrics.screenPadding,
    marginTop: metrics.screenPadding,
    marginBottom: spacing.sm,
  },
});
