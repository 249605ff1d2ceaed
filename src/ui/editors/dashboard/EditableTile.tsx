import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Widget } from '../../../protocol/generated';
import { CornerActions } from '../../components';
import { opacities, spacing } from '../../theme';
import { WidgetTile } from '../../widgets/WidgetTile';

/** `CornerActions` pads each tile by this much on both sides. */
export const CORNER_OVERHANG = spacing.xs;
export const LONG_PRESS_DELAY_MS = 250;
/** Keeps a tile's last line clear of the corner buttons. */
const CORNER_CLEARANCE = 24;

export interface TileActions {
  readonly isDisabled: boolean;
  /** A tap: the alternative to dragging. */
  readonly onSelect: (widget: Widget) => void;
  readonly onEdit: (widget: Widget) => void;
  readonly onDelete: (widget: Widget) => void;
}

interface EditableTileProps extends TileActions {
  readonly widget: Widget;
  /** With it, a long press does not count as a tap on release. */
  readonly onLongPress?: () => void;
}

export function EditableTile({
  widget,
  isDisabled,
  onSelect,
  onEdit,
  onDelete,
  onLongPress,
}: EditableTileProps): ReactElement {
  return (
    <CornerActions
      isDisabled={isDisabled}
      left={{ icon: Trash, label: `Delete ${widget.title}`, onPress: () => onDelete(widget) }}
      right={{ icon: Pencil, label: `Edit ${widget.title}`, onPress: () => onEdit(widget) }}
    >
      <Pressable
        role="button"
        aria-label={`Move ${widget.title}`}
        disabled={isDisabled}
        onPress={() => onSelect(widget)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <WidgetTile widget={widget} contentStyle={styles.content} />
      </Pressable>
    </CornerActions>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  pressed: { opacity: opacities.pressed },
  content: { minHeight: 132, paddingBottom: CORNER_CLEARANCE },
});
