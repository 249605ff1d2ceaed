import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useServices } from '../../../app';
import { WIDGET_TYPE_LABELS } from '../../../app/dashboard/widgetForm';
import { isFullWidth } from '../../../app/dashboard/widgetLayout';
import type { Widget } from '../../../protocol/generated';
import { AppText, CornerActions, Icon, Tile } from '../../components';
import { metrics, opacities, spacing } from '../../theme';
import { WidgetTile } from '../../widgets/WidgetTile';
import { WidgetTitle } from '../../widgets/WidgetTitle';
import { WIDGET_ICONS } from './widgetIcons';

/** A sortable list mounts every item, so a larger dashboard is shown without live values. */
const MAX_LIVE_WIDGET_COUNT = 40;
const DRAG_DELAY_MS = 300;
/** `CornerActions` pads each tile by this much on both sides. */
const CORNER_OVERHANG = spacing.xs;

interface SortableWidgetsProps {
  readonly widgets: readonly Widget[];
  readonly scrollViewRef: AnimatedRef<Animated.ScrollView>;
  readonly isDisabled: boolean;
  readonly onMove: (fromIndex: number, toIndex: number) => void;
  /** A tap: the alternative to dragging. */
  readonly onSelect: (widget: Widget) => void;
  readonly onEdit: (widget: Widget) => void;
  readonly onDelete: (widget: Widget) => void;
}

function WidgetSummary({ widget }: { readonly widget: Widget }): ReactElement {
  return (
    <Tile contentStyle={styles.summary}>
      <WidgetTitle title={widget.title} />
      <View style={styles.summaryType}>
        <Icon icon={WIDGET_ICONS[widget.type]} />
        <AppText variant="caption">{WIDGET_TYPE_LABELS[widget.type]}</AppText>
      </View>
    </Tile>
  );
}

export function SortableWidgets({
  widgets,
  scrollViewRef,
  isDisabled,
  onMove,
  onSelect,
  onEdit,
  onDelete,
}: SortableWidgetsProps): ReactElement {
  const { haptics } = useServices().adapters;
  const fullWidth = useWindowDimensions().width - 2 * (metrics.screenPadding - CORNER_OVERHANG);
  const halfWidth = Math.floor((fullWidth - spacing.xs) / 2) - 0.5;
  return (
    <View style={styles.container}>
      <Sortable.Flex
        width={fullWidth}
        gap={spacing.xs}
        scrollableRef={scrollViewRef}
        sortEnabled={!isDisabled}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemScale={1.04}
        enableActiveItemSnap={false}
        reorderTriggerOrigin="touch"
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      >
        {widgets.map((widget) => (
          <View key={widget.id} style={{ width: isFullWidth(widget) ? fullWidth : halfWidth }}>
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
                // A long press starts the drag, and must not count as a tap on release.
                delayLongPress={DRAG_DELAY_MS - 50}
                onLongPress={haptics.signalSelection}
                style={({ pressed }) => pressed && styles.pressed}
              >
                {widgets.length > MAX_LIVE_WIDGET_COUNT ? (
                  <WidgetSummary widget={widget} />
                ) : (
                  <WidgetTile widget={widget} contentStyle={styles.liveContent} />
                )}
              </Pressable>
            </CornerActions>
          </View>
        ))}
      </Sortable.Flex>
    </View>
  );
}

/** Keeps a tile's last line clear of the corner buttons. */
const CORNER_CLEARANCE = 24;

const styles = StyleSheet.create({
  container: { marginHorizontal: -CORNER_OVERHANG, zIndex: 1 },
  pressed: { opacity: opacities.pressed },
  liveContent: { minHeight: 132, paddingBottom: CORNER_CLEARANCE },
  summary: { gap: spacing.xs, paddingBottom: CORNER_CLEARANCE },
  summaryType: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
