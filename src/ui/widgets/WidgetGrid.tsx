import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { groupIntoRows, isFullWidth, type WidgetRow } from '../../app/dashboard/widgetLayout';
import type { Widget } from '../../protocol/generated';
import { VirtualList } from '../components';
import { useIsSingleColumn } from './useIsSingleColumn';

interface WidgetGridProps extends Pick<
  FlashListProps<WidgetRow>,
  'refreshControl' | 'contentContainerStyle' | 'ListHeaderComponent'
> {
  readonly widgets: readonly Widget[];
  readonly renderWidget: (widget: Widget) => ReactElement;
  readonly rowStyle: ViewStyle;
}

/** A virtualised grid, so that only the tiles near the viewport subscribe to their tags. */
export function WidgetGrid({ widgets, renderWidget, rowStyle, ...listProps }: WidgetGridProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const rows = useMemo(() => groupIntoRows(widgets, isSingleColumn), [widgets, isSingleColumn]);
  const renderRow = ({ item: [first, second] }: { item: WidgetRow }): ReactElement => (
    <View style={[styles.row, rowStyle]}>
      <View style={styles.cell}>{renderWidget(first)}</View>
      {!isFullWidth(first, isSingleColumn) && (
        <View style={styles.cell}>{second && renderWidget(second)}</View>
      )}
    </View>
  );
  return (
    <VirtualList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={([first]) => first.id}
      getItemType={(row) => row.map(({ type }) => type).join()}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
