import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useConnection } from '../../app';
import { useAlarmMutation } from '../../app/alarms/alarmHooks';
import { MAX_NOTE_LENGTH, shelfFormSchema } from '../../app/alarms/ruleSchemas';
import { formatDuration } from '../../app/formatting';
import { getErrorMessage } from '../../protocol/apiErrors';
import { shelveAlarm, type Alarm } from '../../protocol/generated';
import {
  AppText,
  ErrorText,
  Fieldset,
  FormChoiceRow,
  FormTextField,
  FormSheet,
  RaisedButton,
  RowGroup,
} from '../components';

const DURATION_OPTIONS = [30, 120, 480, 1440].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes * 60_000),
}));

interface ShelveSheetProps {
  readonly alarm: Alarm;
  readonly onCancel: () => void;
  readonly onShelved: () => void;
}

export function ShelveSheet({ alarm, onCancel, onShelved }: ShelveSheetProps): ReactElement {
  const { isOnline } = useConnection();
  const form = useForm({
    resolver: zodResolver(shelfFormSchema),
    defaultValues: { durationMinutes: 30, reason: '' },
  });
  const shelving = useAlarmMutation((client, body: z.output<typeof shelfFormSchema>) =>
    shelveAlarm({ client, path: { alarmId: alarm.id }, body }),
  );
  const submitForm = (): void =>
    void form.handleSubmit((values) => shelving.mutate(values, { onSuccess: onShelved }))();

  return (
    <FormSheet
      isDirty={form.formState.isDirty}
      title="Shelve this alarm"
      subtitle={alarm.sourceName}
      onClose={onCancel}
      footer={
        <RaisedButton
          label="Shelve"
          isBusy={shelving.isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <AppText color="label">
        Nobody is notified about it while it’s shelved, even if it clears and returns. It comes back by
        itself.
      </AppText>
      <Fieldset isDisabled={!isOnline}>
        <RowGroup isInset>
          <FormChoiceRow
            control={form.control}
            name="durationMinutes"
            label="Shelve for"
            options={DURATION_OPTIONS}
          />
        </RowGroup>
        <FormTextField
          isInset
          control={form.control}
          name="reason"
          label="Reason"
          placeholder="Sensor being replaced"
          maxLength={MAX_NOTE_LENGTH}
        />
      </Fieldset>
      {shelving.error && <ErrorText hasIcon message={getErrorMessage(shelving.error)} />}
    </FormSheet>
  );
}
