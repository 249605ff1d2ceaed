import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useIsDisabled } from '../basics/Fieldset';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useDisclosure } from '../sheets/useDisclosure';
import { RowGroup } from './RowGroup';
import { ValueRow } from './ValueRow';

interface DeleteRowProps {
  /** Such as "Delete device". */
  readonly label: string;
  /** A question that names the object. */
  readonly title: string;
  /** The consequence. */
  readonly message: string;
  readonly confirmLabel?: string;
  /** The sheet stays open to show `isBusy` and `error`; on success the caller leaves the screen. */
  readonly onConfirm: () => void;
  readonly isBusy?: boolean;
  readonly error?: string;
  readonly isDisabled?: boolean;
}

export function DeleteRow({
  label,
  confirmLabel = 'Delete',
  isDisabled,
  ...sheetProps
}: DeleteRowProps): ReactElement {
  const sheet = useDisclosure();
  const isUnavailable = useIsDisabled(isDisabled);
  return (
    <View style={styles.container}>
      <RowGroup>
        <ValueRow
          label={label}
          labelColor="criticalText"
          icon={Trash}
          hasChevron={false}
          isDisabled={isUnavailable}
          onPress={sheet.open}
        />
      </RowGroup>
      <ConfirmationSheet
        {...sheetProps}
        isDestructive
        isOpen={sheet.isOpen && !isUnavailable}
        confirmLabel={confirmLabel}
        onCancel={sheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
});
