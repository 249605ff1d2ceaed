import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceCounts, useWidgets } from '../../../app';
import { groupIntoRows, isFullWidth, type WidgetRow } from '../../../app/dashboard/widgetLayout';
import { PageBody, useListPadding } from '../../components';
import type { SiteTabScreenProps } from '../../navigation/routes';
import { useOpenTag } from '../../tags/useOpenTag';
import { spacing } from '../../theme';
import { WidgetTile } from '../../widgets/WidgetTile';
import { AlarmBanner } from './AlarmBanner';
import { EmptyDashboard } from './EmptyDashboard';
import { useSiteRefreshControl } from './useSiteRefreshControl';

export function DashboardScreen({ navigation }: SiteTabScreenProps<'Dashboard'>): ReactElement {
  const widgets = useWidgets();
  const rows = useMemo(() => groupIntoRows(widgets), [widgets]);
  const { deviceCount } = useDeviceCounts();
  const refreshControl = useSiteRefreshControl();
  const listPadding = useListPadding();
  const openTag = useOpenTag();
  const banner = deviceCount > 0 && <AlarmBanner onPress={() => navigation.navigate('Alarms')} />;

  if (rows.length === 0) {
    return (
      <PageBody banner={banner} refreshControl={refreshControl}>
        <EmptyDashboard onOpenPlant={() => navigation.navigate('Plant')} />
      </PageBody>
    );
  }

  const renderRow = ({ item: [first, second] }: { item: WidgetRow }): ReactElement => (
    <View style={styles.row}>
      <View style={styles.cell}>
        <WidgetTile widget={first} onOpenTag={openTag} />
      </View>
      {!isFullWidth(first) && (
        <View style={styles.cell}>{second && <WidgetTile widget={second} onOpenTag={openTag} />}</View>
      )}
    </View>
  );
  return (
    <PageBody banner={banner} isScrollable={false}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={([first]) => first.id}
        getItemType={(row) => row.map(({ type }) => type).join()}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...listPadding, paddingTop: spacing.xs }}
      />
    </PageBody>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.sm + 2 },
  cell: { flex: 1 },
});
