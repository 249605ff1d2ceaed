import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useSite } from '../../../app';
import { EMPTY_ALARM_FILTER } from '../../../app/alarms/alarmGroups';
import { useAlarmHistory, useLabelContext } from '../../../app/alarms/alarmHooks';
import { describeHistoryStatus } from '../../../app/alarms/alarmLabels';
import { useCsvExport } from '../../../app/exports/useCsvExport';
import { DAY_MS, formatDateTime, getTimeZoneNote } from '../../../app/formatting';
import type { ExportAlarmsData } from '../../../protocol/generated';
import { ChoiceChip, GroupHeading, MessageView, useListPadding, VirtualList } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { ExportSheet } from '../../exports/ExportSheet';
import { spacing } from '../../theme';
import { AlarmCard } from './AlarmCard';
import { AlarmFilterBar } from './AlarmFilterBar';
import type { AlarmListProps } from './alarmListProps';

const PERIOD_OPTIONS = [
  { value: null, label: 'Any time' },
  { value: 1, label: 'Last 24 h' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

export function AlarmHistoryList({
  filter,
  onFilterChange,
  onPress,
  onShowDetails,
}: AlarmListProps): ReactElement {
  const site = useSite();
  const context = useLabelContext();
  const { isOnline } = useConnection();
  const listPadding = useListPadding();
  const csvExport = useCsvExport();
  // The start is fixed when the period is chosen, so that the query does not change as time passes.
  const [period, setPeriod] = useState<{ dayCount: number; from: string } | null>(null);
  const [isPulling, setIsPulling] = useState(false);
  const query = {
    severity: filter.severity === null ? undefined : [filter.severity],
    sectionId: filter.sectionId === null ? undefined : [filter.sectionId],
    from: period?.from,
  };
  const history = useAlarmHistory({ ...query, siteId: [site.id] });
  const alarms = history.data;
  const isFiltered = Object.values(query).some((value) => value !== undefined);

  const selectPeriod = (dayCount: number | null): void =>
    setPeriod(
      dayCount === null
        ? null
        : { dayCount, from: new Date(context.nowMs - dayCount * DAY_MS).toISOString() },
    );
  const clearFilters = (): void => {
    selectPeriod(null);
    onFilterChange(EMPTY_ALARM_FILTER);
  };
  const loadNextPage = (): void => {
    if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
  };
  const refreshList = (): void => {
    setIsPulling(true);
    void history.refetch().then(() => setIsPulling(false));
  };
  const exportAction = {
    label: 'Export CSV',
    isDisabled: !isOnline,
    onPress: () =>
      csvExport.startExport({
        url: '/exports/alarms',
        query: { ...query, siteId: site.id },
      } satisfies ExportAlarmsData),
  };

  const heading = (
    <GroupHeading
      title={['Newest first', getTimeZoneNote(context.nowMs, site.timezone)].filter(Boolean).join(' · ')}
      action={site.anySectionPermissions.canReport ? exportAction : undefined}
    />
  );
  const emptyState = alarms ? (
    <MessageView
      kind="empty"
      icon={History}
      title={isFiltered ? 'No alarms match these filters' : 'No alarms so far'}
      message={isFiltered ? undefined : 'Every alarm of this site is kept here.'}
      secondaryAction={isFiltered ? { label: 'Clear filters', onPress: clearFilters } : undefined}
    />
  ) : (
    <LoadingState error={history.error} onRetry={() => void history.refetch()} count={6} />
  );

  return (
    <>
      <AlarmFilterBar filter={filter} onFilterChange={onFilterChange}>
        <ChoiceChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={period?.dayCount ?? null}
          onChange={selectPeriod}
        />
      </AlarmFilterBar>
      <VirtualList
        key={JSON.stringify(query)}
        data={alarms}
        keyExtractor={({ id }) => id}
        renderItem={({ item: alarm }) => (
          <View style={styles.card}>
            <AlarmCard
              alarm={alarm}
              timeText={formatDateTime(alarm.raisedAt, site.timezone, context.nowMs)}
              statusText={describeHistoryStatus(alarm)}
              onPress={onPress}
              onShowDetails={onShowDetails}
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...listPadding, paddingTop: spacing.xs }}
        onEndReached={loadNextPage}
        refreshing={isPulling}
        onRefresh={refreshList}
        ListHeaderComponent={alarms?.length ? heading : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          history.hasNextPage ? <LoadingState error={history.error} onRetry={loadNextPage} count={1} /> : null
        }
      />
      <ExportSheet csvExport={csvExport} />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
