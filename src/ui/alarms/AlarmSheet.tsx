import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useConnection, useOpenAlarms } from '../../app';
import { useAlarmMutation, useCanOperate } from '../../app/alarms/alarmHooks';
import { MAX_NOTE_LENGTH } from '../../app/alarms/ruleSchemas';
import { getErrorMessage } from '../../protocol/apiErrors';
import { acknowledgeAlarm, unshelveAlarm, type Alarm } from '../../protocol/generated';
import {
  ErrorText,
  Fieldset,
  FormSheet,
  RaisedButton,
  showToast,
  TextField,
  useDisclosure,
} from '../components';
import { AlarmFacts } from './AlarmFacts';
import { ShelveSheet } from './ShelveSheet';

interface AlarmSheetProps {
  readonly alarm: Alarm;
  readonly onClose: () => void;
}

/** One alarm's details, with Acknowledge, its note, and Shelve for those permitted. */
export function AlarmSheet({ alarm: selectedAlarm, onClose }: AlarmSheetProps): ReactElement {
  const openAlarm = useOpenAlarms().find(({ id }) => id === selectedAlarm.id);
  const alarm = openAlarm ?? selectedAlarm;
  const { isOnline } = useConnection();
  const canOperate = useCanOperate()(alarm);
  const [note, setNote] = useState('');
  const shelveSheet = useDisclosure();
  const path = { alarmId: alarm.id };
  const acknowledging = useAlarmMutation((client) => acknowledgeAlarm({ client, path, body: { note } }));
  const unshelving = useAlarmMutation((client) => unshelveAlarm({ client, path }));
  const error = acknowledging.error ?? unshelving.error;
  const canAcknowledge = canOperate && alarm.ackAt === null;
  const canShelve = canOperate && openAlarm !== undefined;

  const closeWithToast = (message: string): void => {
    onClose();
    showToast(message);
  };
  if (shelveSheet.isOpen) {
    return (
      <ShelveSheet
        alarm={alarm}
        onCancel={shelveSheet.close}
        onShelved={() => closeWithToast('Alarm shelved')}
      />
    );
  }

  const footer = (canAcknowledge || canShelve) && (
    <Fieldset isDisabled={!isOnline}>
      {canAcknowledge && (
        <RaisedButton
          label="Acknowledge"
          icon={Check}
          isBusy={acknowledging.isPending}
          onPress={() =>
            acknowledging.mutate(undefined, { onSuccess: () => closeWithToast('Alarm acknowledged') })
          }
        />
      )}
      {canShelve && alarm.shelvedUntil === null && (
        <RaisedButton label="Shelve…" variant="secondary" onPress={shelveSheet.open} />
      )}
      {canShelve && alarm.shelvedUntil !== null && (
        <RaisedButton
          label="Unshelve"
          variant="secondary"
          isBusy={unshelving.isPending}
          onPress={() => unshelving.mutate(undefined, { onSuccess: () => closeWithToast('Alarm unshelved') })}
        />
      )}
    </Fieldset>
  );

  return (
    <FormSheet
      isDirty={canAcknowledge && note !== ''}
      title={alarm.sourceName}
      subtitle={alarm.sectionName}
      onClose={onClose}
      footer={footer}
    >
      <AlarmFacts alarm={alarm} />
      {canAcknowledge && (
        <TextField
          isInset
          label="Note (optional)"
          placeholder="What you found, or will do"
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
          isDisabled={!isOnline}
        />
      )}
      {error && <ErrorText hasIcon message={getErrorMessage(error)} />}
    </FormSheet>
  );
}
