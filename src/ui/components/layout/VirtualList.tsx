// eslint-disable-next-line no-restricted-imports -- This file is the wrapper that the rule names.
import { FlashList, useFlashListContext, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  readonly index: number;
  /** FlashList measures the cell through it. */
  readonly ref: Ref<View>;
}

/** FlashList throws on a layout event that arrives after its data has shrunk past the cell's index. */
function ListCell({ index, onLayout, ...props }: ListCellProps): ReactElement {
  const list = useFlashListContext();
  const handleLayout = (event: LayoutChangeEvent): void => {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...props} onLayout={handleLayout} />;
}

/**
 * The list for every long collection. `data` must not come from a deferred value or a transition: FlashList updates
 * its rows while it renders, so an interrupted render leaves it with indexes that the committed `data` lacks.
 */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
