import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { DiscardSheet } from './DiscardSheet';
import type { SheetPanelProps } from './SheetPanel';
import { useDisclosure } from './useDisclosure';

interface FormSheetProps extends SheetPanelProps {
  readonly isDirty: boolean;
}

/** A sheet that is open while it is mounted, and asks for confirmation before it closes while `isDirty`. */
export function FormSheet({ isDirty, onClose, children, ...panelProps }: FormSheetProps): ReactElement {
  const discardSheet = useDisclosure();
  return (
    <BottomSheet {...panelProps} isOpen onClose={isDirty ? discardSheet.open : onClose}>
      {children}
      <DiscardSheet isOpen={discardSheet.isOpen} onConfirm={onClose} onCancel={discardSheet.close} />
    </BottomSheet>
  );
}
