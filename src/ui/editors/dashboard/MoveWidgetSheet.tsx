import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';

import type { Widget } from '../../../protocol/generated';
import { BottomSheet, ChoiceRow, RowGroup, ValueRow } from '../../components';

interface MoveWidgetSheetProps {
  readonly widget: Widget;
  readonly widgets: readonly Widget[];
  readonly isDisabled: boolean;
  readonly onMove: (fromIndex: number, toIndex: number) => void;
  readonly onClose: () => void;
}

/** Stays open after a move, so that a widget can be moved by several steps. */
export function MoveWidgetSheet({
  widget,
  widgets,
  isDisabled,
  onMove,
  onClose,
}: MoveWidgetSheetProps): ReactElement {
  const index = widgets.indexOf(widget);
  const lastIndex = widgets.length - 1;
  const positions = widgets.map(({ title }, value) => ({
    value,
    label: String(value + 1),
    description: title,
  }));
  const moves = [
    { label: 'Move to the top', icon: ArrowUpToLine, toIndex: 0 },
    { label: 'Move earlier', icon: ArrowUp, toIndex: Math.max(0, index - 1) },
    { label: 'Move later', icon: ArrowDown, toIndex: Math.min(lastIndex, index + 1) },
    { label: 'Move to the bottom', icon: ArrowDownToLine, toIndex: lastIndex },
  ];
  return (
    <BottomSheet
      isOpen
      title={`Move ${widget.title}`}
      subtitle={`Position ${index + 1} of ${widgets.length}`}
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
        <ChoiceRow
          presentation="list"
          label="Position"
          options={positions}
          value={index}
          isDisabled={isDisabled}
          onChange={(toIndex) => onMove(index, toIndex)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
