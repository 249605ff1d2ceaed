import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';

import { BottomSheet, RowGroup, ValueRow } from '../../components';

interface MoveWidgetSheetProps {
  readonly title: string;
  readonly index: number;
  readonly widgetCount: number;
  readonly isDisabled: boolean;
  readonly onMove: (fromIndex: number, toIndex: number) => void;
  readonly onClose: () => void;
}

/** Stays open after a move, so that a widget can be moved by several steps. */
export function MoveWidgetSheet({
  title,
  index,
  widgetCount,
  isDisabled,
  onMove,
  onClose,
}: MoveWidgetSheetProps): ReactElement {
  const lastIndex = widgetCount - 1;
  const moves = [
    { label: 'Move to the top', icon: ArrowUpToLine, toIndex: 0 },
    { label: 'Move earlier', icon: ArrowUp, toIndex: Math.max(0, index - 1) },
    { label: 'Move later', icon: ArrowDown, toIndex: Math.min(lastIndex, index + 1) },
    { label: 'Move to the bottom', icon: ArrowDownToLine, toIndex: lastIndex },
  ];
  return (
    <BottomSheet
      isOpen
      title={`Move ${title}`}
      subtitle={`Position ${index + 1} of ${widgetCount}`}
      onClose={onClose}
    >
      <RowGroup isInset>
        {moves.map(({ toIndex, ...rowProps }) => (
          <ValueRow
            key={rowProps.label}
            {...rowProps}
            hasChevron={false}
            isDisabled={isDisabled || toIndex === index}
            onPress={() => onMove(index, toIndex)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
