import { useState, type ReactElement } from 'react';
import { useOpenAlarms } from '../../app';
import { useAlarmHistory, useLabelContext } from '../../app/alarms/alarmHooks';
import {
  describeAlarmPeriod,
  formatAlarmSummary,
  getStateLabel,
  isAlarmUrgent,
} from '../../app/alarms/alarmLabels';
import type { Alarm } from '../../protocol/generated';
import { RetryRow, RowGroup, SeverityIcon, useIsNarrowWindow, ValueRow } from '../components';
import { severityColors } from '../theme';
import { AlarmSheet } from './AlarmSheet';

const RECENT_ALARM_COUNT = 5;

type RecentAlarmsProps = { readonly tagId: string } | { readonly deviceId: string };

/** The latest alarms of a tag, or of a device and its tags. Without a connection it shows the cached open ones. */
export function RecentAlarms(props: RecentAlarmsProps): ReactElement {
  const context = useLabelContext();
  const [selectedAlarm, setSelectedAlarm] = useState<Alarm | null>(null);
  const isNarrow = useIsNarrowWindow();
  const isForTag = 'tagId' in props;
  const owner = isForTag ? { tagId: [props.tagId] } : { deviceId: [props.deviceId] };
  const history = useAlarmHistory({ ...owner, limit: RECENT_ALARM_COUNT });
  const openAlarms = useOpenAlarms().filter((alarm) =>
    isForTag ? alarm.tagId === props.tagId : alarm.deviceId === props.deviceId,
  );
  // Open alarms come first, so that a long-standing one is not pushed out by newer, closed ones.
  const closedAlarms = history.data?.filter(({ id }) => !openAlarms.some((alarm) => alarm.id === id)) ?? [];
  const alarms = [...openAlarms, ...closedAlarms].slice(0, RECENT_ALARM_COUNT);

  return (
    <RowGroup title="Recent alarms">
      {alarms.map((alarm) => {
        const color = isAlarmUrgent(alarm) ? severityColors[alarm.severity].text : 'secondary';
        const period = describeAlarmPeriod(alarm, context);
        const state = getStateLabel(alarm);
        return (
          <ValueRow
            key={alarm.id}
            leading={<SeverityIcon severity={alarm.severity} color={color} />}
            label={
              isForTag || alarm.tagId === null
                ? formatAlarmSummary(alarm)
                : `${alarm.sourceName} · ${formatAlarmSummary(alarm)}`
            }
            description={isNarrow ? `${state} · ${period}` : period}
            value={isNarrow ? undefined : state}
            valueColor={color}
            hasChevron={false}
            onPress={() => setSelectedAlarm(alarm)}
          />
        );
      })}
      {history.isError && (
        <RetryRow description="Earlier alarms couldn’t be loaded." onPress={() => void history.refetch()} />
      )}
      {!history.isError && alarms.length === 0 && (
        <ValueRow label={history.isPending ? 'Loading…' : 'No alarms so far'} labelColor="secondary" />
      )}
      {selectedAlarm && <AlarmSheet alarm={selectedAlarm} onClose={() => setSelectedAlarm(null)} />}
    </RowGroup>
  );
}
