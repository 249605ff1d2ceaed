import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection, useServerTime, useSiteState } from '../../app';
import { formatRelativeDate, formatTimeWithZone, getPhoneTimeZone } from '../../app/formatting';
import { Banner } from '../components';
import { metrics } from '../theme';

interface OfflineBannerProps {
  /** For a screen outside a site: when its own data was fetched. It is shown in the phone's time zone. */
  readonly updatedAtMs?: number | null;
}

function OfflineNotice(props: OfflineBannerProps): ReactElement {
  const nowMs = useServerTime(60_000);
  const siteUpdatedAtMs = useSiteState((state) => state.updatedAtMs);
  const siteTimeZone = useSiteState((state) => state.dashboard?.site.timezone);
  const { updatedAtMs = siteUpdatedAtMs } = props;
  if (updatedAtMs === null) return <Banner tone="offline" title="Offline" style={styles.banner} />;

  const timeZone = (props.updatedAtMs === undefined ? siteTimeZone : undefined) ?? getPhoneTimeZone();
  const date = formatRelativeDate(updatedAtMs, timeZone, Math.max(nowMs, updatedAtMs));
  const title = `Offline — last update ${formatTimeWithZone(updatedAtMs, timeZone)}`;
  return (
    <Banner
      tone="offline"
      title={title}
      message={date === 'Today' ? undefined : date}
      style={styles.banner}
    />
  );
}

/** The `banner` of a stack screen; the tab shell already shows it. Renders nothing while all is well. */
export function OfflineBanner(props: OfflineBannerProps): ReactElement | null {
  const { isOnline, isOffline, isDatabaseAvailable } = useConnection();
  if (isOffline) return <OfflineNotice {...props} />;
  if (!isOnline || isDatabaseAvailable) return null;
  return (
    <Banner
      tone="offline"
      icon={Database}
      title="Alarms are delayed"
      message="The server can’t reach its database, so commands are refused."
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: metrics.screenPadding, marginTop: metrics.screenPadding },
});
