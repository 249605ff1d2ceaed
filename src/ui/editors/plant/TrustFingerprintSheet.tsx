import type { ReactElement } from 'react';
import { ConfirmationSheet } from '../../components';

interface TrustFingerprintSheetProps {
  readonly isOpen: boolean;
  readonly fingerprint: string;
  /** Another certificate was trusted before. */
  readonly hasChanged: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly isBusy?: boolean;
  readonly isConfirmDisabled?: boolean;
  readonly error?: string;
}

export function TrustFingerprintSheet({
  fingerprint,
  hasChanged,
  ...sheetProps
}: TrustFingerprintSheetProps): ReactElement {
  const warning = hasChanged
    ? 'The certificate has changed since it was trusted. If nobody replaced it, another machine may be posing as the server. '
    : '';
  // In groups, so that it wraps and can be compared by eye.
  const groups = fingerprint.replace(/[^\da-z]/gi, '').match(/.{1,4}/g) ?? [];
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Trust this certificate?"
      message={`${warning}Trust it only if the OPC UA server itself shows the same SHA-256 fingerprint:\n\n${groups.join(' ')}`}
      confirmLabel="Trust"
      isDestructive={hasChanged}
    />
  );
}
