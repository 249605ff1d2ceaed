import type { ReactElement } from 'react';

import { AppText } from '../basics/AppText';
import { RaisedButton } from '../basics/RaisedButton';
import { ErrorText } from '../feedback/ErrorText';
import { BottomSheet } from './BottomSheet';

interface ConfirmationSheetProps {
  readonly isOpen: boolean;
  /** A question that names the object. */
  readonly title: string;
  /** The consequence. */
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly isDestructive?: boolean;
  readonly isBusy?: boolean;
  readonly isConfirmDisabled?: boolean;
  readonly error?: string;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isBusy,
  isConfirmDisabled,
  error,
}: ConfirmationSheetProps): ReactElement {
  const footer = (
    <>
      <RaisedButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <RaisedButton label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onCancel} footer={footer}>
      <AppText color="label">{message}</AppText>
      {error !== undefined && <ErrorText message={error} hasIcon />}
    </BottomSheet>
  );
}
