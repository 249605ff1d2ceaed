import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceCounts, useWidgets } from '../../../app';
import { PageBody, useListPadding } from '../../components';
import type { SiteTabScreenProps } from '../../navigation/routes';
import { useOpenTag } from '../../tags/useOpenTag';
import { spacing } from '../../theme';
import { WidgetGrid } from '../../widgets/WidgetGrid';
import { WidgetTile } from '../../widgets/WidgetTile';
import { AlarmBanner } from './AlarmBanner';
import { EmptyDashboard } from './EmptyDashboard';
import { useSiteRefreshControl } from './useSiteRefreshControl';

export function DashboardScreen({ navigation }: SiteTabScreenProps<'Dashboard'>): ReactElement {
  const widgets = useWidgets();
  const { deviceCount } = useDeviceCounts();
  const refreshControl = useSiteRefreshControl();
  const listPadding = useListPadding();
  const openTag = useOpenTag();
  const banner = deviceCount > 0 && <AlarmBanner onPress={() => navigation.navigate('Alarms')} />;

  if (widgets.length === 0) {
    return (
      <PageBody banner={banner} refreshControl={refreshControl}>
        <EmptyDashboard onOpenPlant={() => navigation.navigate('Plant')} />
      </PageBody>
    );
  }

  return (
    <PageBody banner={banner} isScrollable={false}>
      <WidgetGrid
        widgets={widgets}
        renderWidget={(widget) => <WidgetTile widget={widget} onOpenTag={openTag} />}
        rowStyle={styles.row}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...listPadding, paddingTop: spacing.xs }}
      />
    </PageBody>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.sm + 2 },
});
