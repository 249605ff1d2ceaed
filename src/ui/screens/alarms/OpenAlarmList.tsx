import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAreAlarmsLoaded, useConnection, useOpenAlarms, useServices } from '../../../app';
import {
  EMPTY_ALARM_FILTER,
  groupAlarms,
  type AlarmGroup,
  type AlarmGroupName,
} from '../../../app/alarms/alarmGroups';
import { useAlarmMutation, useCanOperate, useLabelContext } from '../../../app/alarms/alarmHooks';
import { describeOpenStatus, formatAlarmAge } from '../../../app/alarms/alarmLabels';
import { getErrorMessage } from '../../../protocol/apiErrors';
import { acknowledgeAlarm, type Alarm } from '../../../protocol/generated';
import { GroupHeading, MessageView, showToast, useListPadding, VirtualList } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { spacing } from '../../theme';
import { useSiteRefreshControl } from '../dashboard/useSiteRefreshControl';
import { AcknowledgeAllSheet } from './AcknowledgeAllSheet';
import { AlarmCard } from './AlarmCard';
import { AlarmFilterBar } from './AlarmFilterBar';
import type { AlarmListProps } from './alarmListProps';
import { SwipeableAlarmCard } from './SwipeableAlarmCard';

const GROUP_TITLES: Record<AlarmGroupName, string> = {
  toAcknowledge: 'To acknowledge',
  clearedUnseen: 'Cleared, not yet seen',
  acknowledged: 'Acknowledged',
  shelved: 'Shelved',
};

type ListItem = AlarmGroup | Alarm;

function isGroup(item: ListItem): item is AlarmGroup {
  return 'alarms' in item;
}

function NoOpenAlarms({ onClearFilter }: { readonly onClearFilter: () => void }): ReactElement {
  const { siteCache } = useServices();
  const areAlarmsLoaded = useAreAlarmsLoaded();
  const hasAlarms = useOpenAlarms().length > 0;
  const { isOnline } = useConnection();
  if (!areAlarmsLoaded) return <LoadingState error={null} onRetry={() => void siteCache.reload()} />;
  if (hasAlarms) {
    return (
      <MessageView
        kind="empty"
        title="No alarms match these filters"
        secondaryAction={{ label: 'Clear filters', onPress: onClearFilter }}
      />
    );
  }
  // Without a connection the plant's state is unknown, and must not look healthy.
  if (!isOnline)
    return (
      <MessageView
        kind="offline"
        title="No alarms at the last update"
        message="New alarms appear once you’re connected."
      />
    );
  return (
    <MessageView
      kind="empty"
      icon={CircleCheck}
      title="No active alarms"
      message="Earlier ones are in History."
    />
  );
}

export function OpenAlarmList({
  filter,
  onFilterChange,
  onPress,
  onShowDetails,
}: AlarmListProps): ReactElement {
  const openAlarms = useOpenAlarms();
  const context = useLabelContext();
  const canOperate = useCanOperate();
  const { isOnline } = useConnection();
  const listPadding = useListPadding();
  const refreshControl = useSiteRefreshControl();
  const [alarmsToConfirm, setAlarmsToConfirm] = useState<readonly Alarm[] | null>(null);
  const { mutateAsync: sendAcknowledgement } = useAlarmMutation((client, { id }: Alarm) =>
    acknowledgeAlarm({ client, path: { alarmId: id } }),
  );
  const items = useMemo(
    () => groupAlarms(openAlarms, filter).flatMap((group): ListItem[] => [group, ...group.alarms]),
    [openAlarms, filter],
  );
  const canAcknowledge = (alarm: Alarm): boolean =>
    alarm.ackAt === null && alarm.shelvedUntil === null && canOperate(alarm);

  // Every prop of a card is stable, so that one alarm's change renders one card.
  const acknowledgeOneAlarm = useCallback(
    (alarm: Alarm): Promise<void> =>
      sendAcknowledgement(alarm).then(
        () => showToast('Alarm acknowledged'),
        (error: unknown) => showToast(getErrorMessage(error), 'error'),
      ),
    [sendAcknowledgement],
  );

  const renderHeading = ({ name, alarms }: AlarmGroup): ReactElement => {
    const action = {
      label: 'Acknowledge all',
      accessibilityLabel: name === 'clearedUnseen' ? 'Acknowledge all cleared' : undefined,
      isDisabled: !isOnline,
      onPress: () => setAlarmsToConfirm(alarms.filter(canAcknowledge)),
    };
    return (
      <View style={styles.heading}>
        <GroupHeading title={GROUP_TITLES[name]} action={alarms.some(canAcknowledge) ? action : undefined} />
      </View>
    );
  };

  const renderAlarm = (alarm: Alarm): ReactElement => {
    const texts = {
      timeText: formatAlarmAge(alarm, context),
      statusText: describeOpenStatus(alarm, context),
    };
    const cardProps = { ...texts, alarm, onPress, onShowDetails };
    return (
      <View style={styles.card}>
        {isOnline && canAcknowledge(alarm) ? (
          <SwipeableAlarmCard key={alarm.id} {...cardProps} onAcknowledge={acknowledgeOneAlarm} />
        ) : (
          <AlarmCard {...cardProps} />
        )}
      </View>
    );
  };

  return (
    <>
      <AlarmFilterBar filter={filter} onFilterChange={onFilterChange} />
      <VirtualList
        data={items}
        keyExtractor={(item) => (isGroup(item) ? item.name : item.id)}
        getItemType={(item) => (isGroup(item) ? 'heading' : 'alarm')}
        renderItem={({ item }) => (isGroup(item) ? renderHeading(item) : renderAlarm(item))}
        // Otherwise a new alarm would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...listPadding, paddingTop: 0 }}
        refreshControl={refreshControl}
        ListEmptyComponent={<NoOpenAlarms onClearFilter={() => onFilterChange(EMPTY_ALARM_FILTER)} />}
      />
      {alarmsToConfirm && (
        <AcknowledgeAllSheet alarms={alarmsToConfirm} onClose={() => setAlarmsToConfirm(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  card: { paddingBottom: spacing.sm },
});
