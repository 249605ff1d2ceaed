import type { ReactElement } from 'react';
import { useLabelContext } from '../../app/alarms/alarmHooks';
import {
  describeAcknowledgement,
  formatAlarmSummary,
  formatAlarmTime,
  getStateLabel,
} from '../../app/alarms/alarmLabels';
import { formatCount, SEVERITY_LABELS } from '../../app/formatting';
import type { Alarm } from '../../protocol/generated';
import { RowGroup, SeverityIcon, ValueRow } from '../components';

/** What happened to an alarm, in order. */
export function AlarmFacts({ alarm }: { readonly alarm: Alarm }): ReactElement {
  const context = useLabelContext();
  const acknowledgement = describeAcknowledgement(alarm, context);
  const earlierAlarms = `Also covers ${formatCount(alarm.earlierCount, 'earlier alarm')} of this kind, listed in History.`;
  return (
    <RowGroup isInset>
      <ValueRow
        leading={<SeverityIcon severity={alarm.severity} />}
        label={formatAlarmSummary(alarm)}
        description={`${SEVERITY_LABELS[alarm.severity]} · ${getStateLabel(alarm)}`}
      />
      <ValueRow
        label="Raised"
        hasWideValue
        value={formatAlarmTime(alarm.raisedAt, context)}
        hint={alarm.earlierCount > 0 ? earlierAlarms : undefined}
      />
      {acknowledgement !== null && (
        <ValueRow label="Acknowledged" value={acknowledgement} hint={alarm.ackNote ?? undefined} />
      )}
      {alarm.clearedAt !== null && (
        <ValueRow
          label="Cleared"
          hasWideValue
          value={formatAlarmTime(alarm.clearedAt, context)}
          hint={alarm.clearReason ?? undefined}
        />
      )}
      {alarm.shelvedUntil !== null && (
        <ValueRow
          label="Shelved until"
          value={formatAlarmTime(alarm.shelvedUntil, context)}
          hint={[alarm.shelvedByName, alarm.shelveReason].filter(Boolean).join(': ')}
        />
      )}
    </RowGroup>
  );
}
