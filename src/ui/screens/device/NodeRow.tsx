import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BrowsedNode } from '../../../protocol/generated';
import { Icon, IconButton, RowContent, Touchable } from '../../components';

const DATA_TYPE_LABELS = { number: 'Number', bool: 'On/off' } as const;

interface NodeRowProps {
  readonly node: BrowsedNode;
  readonly isSelected: boolean;
  /** The device already has a tag for it. */
  readonly isAdded: boolean;
  readonly isDisabled: boolean;
  readonly onToggle: () => void;
  readonly onOpen: () => void;
}

export function NodeRow({
  node,
  isSelected,
  isAdded,
  isDisabled,
  onToggle,
  onOpen,
}: NodeRowProps): ReactElement {
  const { name, dataType, hasChildren } = node;
  if (dataType === null && !hasChildren) {
    return <RowContent label={name} labelColor="secondary" description="Not a number or an on/off value" />;
  }
  if (dataType === null) {
    return (
      <Touchable feedback="highlight" onPress={onOpen}>
        <RowContent icon={Folder} label={name}>
          <Icon icon={ChevronRight} size={18} />
        </RowContent>
      </Touchable>
    );
  }
  const isChecked = isSelected || isAdded;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        feedback="highlight"
        aria-checked={isChecked}
        isDisabled={isDisabled || isAdded}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <RowContent
          leading={
            <Icon icon={isChecked ? SquareCheck : Square} color={isSelected ? 'actionText' : 'secondary'} />
          }
          label={name}
          description={isAdded ? 'Already a tag' : DATA_TYPE_LABELS[dataType]}
        />
      </Touchable>
      {hasChildren && <IconButton icon={ChevronRight} label={`Open ${name}`} onPress={onOpen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
});
