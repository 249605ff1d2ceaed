import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser, useServerTime } from '../../../app';
import { formatCount, formatTime } from '../../../app/formatting';
import { formatDevicesOnline, formatSiteRoles } from '../../../app/site/siteLabels';
import type { AlarmCounts, Site } from '../../../protocol/generated';
import { AppText, Icon, SeverityBadge, Tile } from '../../components';
import { spacing } from '../../theme';

interface SiteCardProps {
  readonly site: Site;
  /** False for stored counts, which must not look like the present state of the plant. */
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

function AlarmSummary({ counts }: { readonly counts: AlarmCounts }): ReactElement {
  const { critical, warning, info, unacknowledged } = counts;
  if (critical + warning + info > 0) {
    return (
      <>
        {critical > 0 && <SeverityBadge severity="critical" label={`${critical} critical`} />}
        {warning > 0 && <SeverityBadge severity="warning" label={formatCount(warning, 'warning')} />}
        {info > 0 && <SeverityBadge severity="info" label={`${info} info`} />}
      </>
    );
  }
  if (unacknowledged > 0) return <SeverityBadge severity="info" label={`${unacknowledged} to acknowledge`} />;
  return (
    <>
      <Icon icon={CircleCheck} color="running" size={16} />
      <AppText variant="caption">No alarms</AppText>
    </>
  );
}

export function SiteCard({ site, isCurrent, onPress }: SiteCardProps): ReactElement {
  const { organizationRole } = useCurrentUser();
  const nowMs = useServerTime(60_000);
  const { critical, warning, info } = site.alarmCounts;
  const activeCount = critical + warning + info;
  return (
    <Tile onPress={onPress} contentStyle={styles.card}>
      <View style={styles.row}>
        <AppText variant="title" numberOfLines={2} style={styles.name}>
          {site.name}
        </AppText>
        <Icon icon={ChevronRight} />
      </View>
      <AppText variant="caption">
        {formatSiteRoles(site, organizationRole)} · {formatTime(nowMs, site.timezone)} local time
      </AppText>
      <View style={[styles.row, styles.summary]}>
        {isCurrent ? (
          <>
            <AlarmSummary counts={site.alarmCounts} />
            <AppText variant="caption" align="right" style={styles.devices}>
              {formatDevicesOnline(site)}
            </AppText>
          </>
        ) : (
          <AppText variant="caption">
            {activeCount > 0 ? formatCount(activeCount, 'alarm') : 'No alarms'} at the last update
          </AppText>
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { padding: 15, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  summary: { flexWrap: 'wrap', marginTop: spacing.md },
  devices: { flexGrow: 1 },
});
