import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useServices } from '../../../app';
import { isFullWidth } from '../../../app/dashboard/widgetLayout';
import type { Widget } from '../../../protocol/generated';
import { useListPadding } from '../../components';
import { metrics, spacing } from '../../theme';
import { useIsSingleColumn } from '../../widgets/useIsSingleColumn';
import { CORNER_OVERHANG, EditableTile, LONG_PRESS_DELAY_MS, type TileActions } from './EditableTile';
import { TouchGuard } from './TouchGuard';

/** The drag starts after the long press has been recognised, so that its release is not a tap. */
const DRAG_DELAY_MS = LONG_PRESS_DELAY_MS + 50;

interface SortableWidgetsProps extends TileActions {
  readonly widgets: readonly Widget[];
  readonly footer: ReactElement;
  readonly onMove: (fromIndex: number, toIndex: number) => void;
}

export function SortableWidgets({ widgets, footer, onMove, ...actions }: SortableWidgetsProps): ReactElement {
  const { haptics } = useServices().adapters;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const listPadding = useListPadding();
  const isSingleColumn = useIsSingleColumn();
  const fullWidth = useWindowDimensions().width - 2 * (metrics.screenPadding - CORNER_OVERHANG);
  // The half point keeps pixel rounding from wrapping the second tile of a row.
  const halfWidth = Math.floor((fullWidth - spacing.xs) / 2) - 0.5;
  return (
    <Animated.ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={listPadding}>
      {widgets.length > 0 && (
        <View style={styles.grid}>
          <Sortable.Flex
            width={fullWidth}
            gap={spacing.xs}
            scrollableRef={scrollViewRef}
            sortEnabled={!actions.isDisabled}
            dragActivationDelay={DRAG_DELAY_MS}
            activeItemScale={1.04}
            enableActiveItemSnap={false}
            reorderTriggerOrigin="touch"
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
          >
            {widgets.map((widget) => (
              <View
                key={widget.id}
                style={{ width: isFullWidth(widget, isSingleColumn) ? fullWidth : halfWidth }}
              >
                <EditableTile {...actions} widget={widget} onLongPress={haptics.signalSelection} />
                <TouchGuard />
              </View>
            ))}
          </Sortable.Flex>
        </View>
      )}
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CORNER_OVERHANG, marginBottom: spacing.sm, zIndex: 1 },
});
