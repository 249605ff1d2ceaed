import type { Widget } from '../../protocol/generated';

export const MAX_WIDGET_COUNT = 200;

/** One full-width widget, or one or two half-width widgets. */
export type WidgetRow = readonly [Widget] | readonly [Widget, Widget];

export function isFullWidth({ type }: Pick<Widget, 'type'>, isSingleColumn: boolean): boolean {
  return isSingleColumn || type === 'sparkline' || type === 'flow';
}

/** Keeps the order, so a half-width widget before a full-width one is alone in its row. */
export function groupIntoRows(widgets: readonly Widget[], isSingleColumn: boolean): WidgetRow[] {
  const isHalfWidth = (widget: Widget): boolean => !isFullWidth(widget, isSingleColumn);
  const rows: WidgetRow[] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && isHalfWidth(lastRow[0]) && isHalfWidth(widget))
      rows[rows.length - 1] = [lastRow[0], widget];
    else rows.push([widget]);
  }
  return rows;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
