import type { ReactElement } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  readonly isOpen: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      {...props}
      isDestructive
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
