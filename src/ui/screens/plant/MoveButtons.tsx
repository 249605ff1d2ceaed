import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SiblingPosition } from '../../../app/plant/treeRows';
import { IconButton } from '../../components';

interface MoveButtonsProps {
  readonly name: string;
  readonly position: SiblingPosition;
  readonly isDisabled: boolean;
  readonly onMove: (index: number) => void;
}

export function MoveButtons({
  name,
  position: { index, count },
  isDisabled,
  onMove,
}: MoveButtonsProps): ReactElement {
  const moves = [
    { icon: ArrowUpToLine, direction: 'to the top', target: 0 },
    { icon: ArrowUp, direction: 'up', target: index - 1 },
    { icon: ArrowDown, direction: 'down', target: index + 1 },
  ];
  return (
    <View style={styles.buttons}>
      {moves.map(({ icon, direction, target }) => (
        <IconButton
          key={direction}
          icon={icon}
          label={`Move ${name} ${direction}`}
          color="actionText"
          isDisabled={isDisabled || target === index || target < 0 || target >= count}
          onPress={() => onMove(target)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
