import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlarmCounts, useSite } from '../../../app';
import { EMPTY_ALARM_FILTER } from '../../../app/alarms/alarmGroups';
import { formatInteger } from '../../../app/formatting';
import type { Alarm } from '../../../protocol/generated';
import { AlarmSheet } from '../../alarms/AlarmSheet';
import { PageBody, SegmentedControl } from '../../components';
import type { SiteTabScreenProps } from '../../navigation/routes';
import { NotificationHint } from '../../notifications/NotificationHint';
import { metrics, spacing } from '../../theme';
import { AlarmHistoryList } from './AlarmHistoryList';
import { OpenAlarmList } from './OpenAlarmList';

export function AlarmsScreen({ navigation }: SiteTabScreenProps<'Alarms'>): ReactElement {
  const siteId = useSite().id;
  const { critical, warning, info } = useAlarmCounts();
  const [view, setView] = useState<'active' | 'history'>('active');
  const [filter, setFilter] = useState(EMPTY_ALARM_FILTER);
  const [selectedAlarm, setSelectedAlarm] = useState<Alarm | null>(null);

  const activeCount = critical + warning + info;
  const viewOptions = [
    { value: 'active', label: activeCount > 0 ? `Active · ${formatInteger(activeCount)}` : 'Active' },
    { value: 'history', label: 'History' },
  ] as const;
  const openSource = useCallback(
    ({ tagId, deviceId }: Alarm): void => {
      if (tagId === null) navigation.navigate('DeviceDetail', { siteId, deviceId });
      else navigation.navigate('TagDetail', { siteId, tagId });
    },
    [navigation, siteId],
  );
  const List = view === 'active' ? OpenAlarmList : AlarmHistoryList;

  return (
    <PageBody isScrollable={false}>
      <View style={styles.header}>
        <NotificationHint />
        <SegmentedControl label="Alarm list" options={viewOptions} value={view} onChange={setView} />
      </View>
      <List
        filter={filter}
        onFilterChange={setFilter}
        onPress={openSource}
        onShowDetails={setSelectedAlarm}
      />
      {selectedAlarm && <AlarmSheet alarm={selectedAlarm} onClose={() => setSelectedAlarm(null)} />}
    </PageBody>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: metrics.screenPadding, paddingBottom: spacing.xs },
});
