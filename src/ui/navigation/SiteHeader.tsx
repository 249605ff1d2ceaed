import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection, useDeviceCounts, useSite } from '../../app';
import { formatDevicesOnline } from '../../app/site/siteLabels';
import { AppText, Icon, IconButton, StatusLine, Touchable, useDisclosure } from '../components';
import { MAX_HEADER_FONT_SCALE, metrics, spacing } from '../theme';
import { useRootNavigation } from './routes';
import { SiteMenuSheet } from './SiteMenuSheet';

export function SiteHeader({ isDashboardSelected }: { readonly isDashboardSelected: boolean }): ReactElement {
  const site = useSite();
  const deviceCounts = useDeviceCounts();
  const { isOnline, isOffline } = useConnection();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const menu = useDisclosure();

  const disconnectedText = isOffline ? 'Not connected' : 'Connecting…';
  const statusText = isOnline ? `Live · ${formatDevicesOnline(deviceCounts)}` : disconnectedText;
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Touchable
        aria-label={`${site.name}, site menu. ${statusText}`}
        onPress={menu.open}
        style={styles.siteButton}
      >
        <View style={styles.nameRow}>
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.name}
          >
            {site.name}
          </AppText>
          <Icon icon={ChevronDown} size={18} />
        </View>
        <StatusLine status={isOnline ? 'online' : 'unknown'} text={statusText} numberOfLines={2} />
      </Touchable>
      {isDashboardSelected && site.permissions.canConfigure && (
        <IconButton
          icon={LayoutGrid}
          label="Edit dashboard"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('DashboardEditor', { siteId: site.id })}
        />
      )}
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      <SiteMenuSheet isOpen={menu.isOpen} onClose={menu.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  siteButton: { flex: 1, minHeight: metrics.touchTarget, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
