import type { ReactElement } from 'react';
import { useConnection } from '../../../app';
import { sendAcknowledgements, useAlarmMutation } from '../../../app/alarms/alarmHooks';
import { formatCount } from '../../../app/formatting';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Alarm } from '../../../protocol/generated';
import { ConfirmationSheet, showToast } from '../../components';

interface AcknowledgeAllSheetProps {
  /** As they were listed when the sheet opened. */
  readonly alarms: readonly Alarm[];
  readonly onClose: () => void;
}

export function AcknowledgeAllSheet({ alarms, onClose }: AcknowledgeAllSheetProps): ReactElement {
  const { isOnline } = useConnection();
  const acknowledging = useAlarmMutation(sendAcknowledgements);
  const countText = formatCount(alarms.length, 'alarm');
  const criticalCount = alarms.filter(({ severity }) => severity === 'critical').length;
  const criticalText =
    criticalCount > 0 ? `This includes ${formatCount(criticalCount, 'critical alarm')}. ` : '';
  const handleSuccess = (): void => {
    onClose();
    showToast(`${countText} acknowledged`);
  };
  return (
    <ConfirmationSheet
      isOpen
      title={`Acknowledge ${countText}?`}
      message={`${criticalText}Reminders stop for everyone. Alarms raised from now on are not acknowledged.`}
      confirmLabel="Acknowledge"
      isBusy={acknowledging.isPending}
      isConfirmDisabled={!isOnline}
      error={acknowledging.error ? getErrorMessage(acknowledging.error) : undefined}
      onConfirm={() => acknowledging.mutate(alarms, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
