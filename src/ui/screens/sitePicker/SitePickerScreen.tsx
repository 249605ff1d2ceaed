import { useIsFocused } from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useConnection, useCurrentUser, useServices } from '../../../app';
import { useSiteList } from '../../../app/site/useSiteList';
import { getErrorMessage } from '../../../protocol/apiErrors';
import { Banner, IconButton, MessageView, PageFrame, RaisedButton, TextLink } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';
import { SiteCard } from './SiteCard';

export function SitePickerScreen({ navigation }: RootScreenProps<'SitePicker'>): ReactElement {
  const { connection } = useServices();
  const { canCreateSite } = useCurrentUser();
  const { isOnline, isOffline } = useConnection();
  const { siteList, isOutdated, error, refetch } = useSiteList(useIsFocused() && !isOffline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshSites = (): void => {
    setIsRefreshing(true);
    connection.reconnectIfOffline();
    void refetch().finally(() => setIsRefreshing(false));
  };

  return (
    <PageFrame
      title="Sites"
      actions={
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
      banner={<OfflineBanner updatedAtMs={siteList?.updatedAtMs ?? null} />}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshSites} tintColor={colors.label} />
      }
      footer={
        canCreateSite && (
          <RaisedButton
            icon={Plus}
            label="Create site"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('SiteEditor', {})}
          />
        )
      }
    >
      {!siteList && <LoadingState error={error} onRetry={refreshSites} count={3} height={100} />}
      {siteList && error !== null && !isOffline && (
        <Banner
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: refreshSites }}
        />
      )}
      {siteList?.sites.length === 0 && (
        <MessageView
          kind="empty"
          icon={Factory}
          title="No sites yet"
          message={
            canCreateSite
              ? 'Create a site, then add its devices and invite your team.'
              : 'Ask a manager to invite you to a site.'
          }
        />
      )}
      {siteList?.sites.map((site) => (
        <SiteCard
          key={site.id}
          site={site}
          isCurrent={!isOutdated && !isOffline}
          onPress={() => navigation.navigate('Site', { siteId: site.id })}
        />
      ))}
      {siteList && (
        <View style={styles.invitationLink}>
          <TextLink
            variant="body"
            label="I have an invitation code"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  invitationLink: { alignItems: 'center' },
});
