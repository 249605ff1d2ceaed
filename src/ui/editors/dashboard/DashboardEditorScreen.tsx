import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConnection, useSite, useWidgets } from '../../../app';
import { MAX_WIDGET_COUNT, moveItem } from '../../../app/dashboard/widgetLayout';
import { useWidgetDeletion, useWidgetMove } from '../../../app/dashboard/widgetMutations';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Widget } from '../../../protocol/generated';
import {
  AppText,
  ConfirmationSheet,
  GroupHeading,
  PageFrame,
  showToast,
  TextLink,
  useListPadding,
} from '../../components';
import { NotPermittedView } from '../../connection/NotPermittedView';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { WidgetGrid } from '../../widgets/WidgetGrid';
import { CORNER_OVERHANG, EditableTile, type TileActions } from './EditableTile';
import { MoveWidgetSheet } from './MoveWidgetSheet';
import { SortableWidgets } from './SortableWidgets';
import { getDeletionTexts } from './widgetTexts';
import { WidgetTypeTiles } from './WidgetTypeTiles';

/** Dragging needs every tile mounted, which takes seconds for a full dashboard. A larger one is virtualised. */
const MAX_DRAGGABLE_WIDGET_COUNT = 40;

export function DashboardEditorScreen({ navigation }: RootScreenProps<'DashboardEditor'>): ReactElement {
  const site = useSite();
  const storedWidgets = useWidgets();
  const { isOnline } = useConnection();
  const move = useWidgetMove();
  const deletion = useWidgetDeletion();
  const [selectedWidgetId, setSelectedWidgetId] = useState<string | null>(null);
  const [widgetToDelete, setWidgetToDelete] = useState<Widget | null>(null);
  const listPadding = useListPadding();
  const goBack = (): void => navigation.goBack();

  if (!site.permissions.canConfigure) {
    return (
      <PageFrame title="Edit dashboard" onBack={goBack}>
        <NotPermittedView message="Only an engineer of the whole site can edit its dashboard." />
      </PageFrame>
    );
  }

  // The pending move is shown at once; a refusal restores the stored order.
  const movedIndex = move.isPending
    ? storedWidgets.findIndex(({ id }) => id === move.variables.widgetId)
    : -1;
  const widgets =
    move.isPending && movedIndex >= 0
      ? moveItem(storedWidgets, movedIndex, move.variables.toIndex)
      : storedWidgets;
  const selectedWidget = widgets.find(({ id }) => id === selectedWidgetId);
  const isFull = widgets.length >= MAX_WIDGET_COUNT;
  const isLocked = !isOnline || move.isPending;

  const moveWidget = (fromIndex: number, toIndex: number): void => {
    const widget = widgets[fromIndex];
    if (!widget || fromIndex === toIndex) return;
    const reportError = (error: Error): void => {
      setSelectedWidgetId(null);
      showToast(getErrorMessage(error), 'error');
    };
    move.mutate({ widgetId: widget.id, fromIndex, toIndex }, { onError: reportError });
  };
  const closeDeletionSheet = (): void => {
    setWidgetToDelete(null);
    deletion.reset();
  };

  const tileActions: TileActions = {
    isDisabled: isLocked,
    onSelect: ({ id }) => setSelectedWidgetId(id),
    onEdit: ({ id, type }) => navigation.navigate('WidgetEditor', { siteId: site.id, type, widgetId: id }),
    onDelete: setWidgetToDelete,
  };
  const isDraggable = widgets.length <= MAX_DRAGGABLE_WIDGET_COUNT;
  const moveHint = isDraggable ? 'Hold and drag a tile to move it' : 'Tap a tile to move it';
  const addSection = (
    <View style={!isDraggable && styles.listHeader}>
      <GroupHeading title="Add a widget" />
      <WidgetTypeTiles
        isDisabled={!isOnline || isFull}
        onSelect={(type) => navigation.navigate('WidgetEditor', { siteId: site.id, type })}
      />
      {isFull && (
        <AppText variant="caption" style={styles.limitNote}>
          A dashboard holds at most {MAX_WIDGET_COUNT} widgets. Delete one to add another.
        </AppText>
      )}
    </View>
  );

  return (
    <PageFrame
      title="Edit dashboard"
      subtitle={widgets.length > 1 ? moveHint : site.name}
      onBack={goBack}
      actions={<TextLink label="Done" onPress={goBack} />}
      banner={<OfflineBanner />}
      isScrollable={false}
    >
      {isDraggable ? (
        <SortableWidgets {...tileActions} widgets={widgets} footer={addSection} onMove={moveWidget} />
      ) : (
        <WidgetGrid
          widgets={widgets}
          renderWidget={(widget) => <EditableTile {...tileActions} widget={widget} />}
          rowStyle={styles.row}
          ListHeaderComponent={addSection}
          contentContainerStyle={{
            ...listPadding,
            paddingHorizontal: listPadding.paddingHorizontal - CORNER_OVERHANG,
          }}
        />
      )}
      {selectedWidget && (
        <MoveWidgetSheet
          widget={selectedWidget}
          widgets={widgets}
          isDisabled={isLocked}
          onMove={moveWidget}
          onClose={() => setSelectedWidgetId(null)}
        />
      )}
      {widgetToDelete && (
        <ConfirmationSheet
          {...getDeletionTexts(widgetToDelete)}
          isOpen
          isDestructive
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          isConfirmDisabled={!isOnline}
          error={deletion.error ? getErrorMessage(deletion.error) : undefined}
          onConfirm={() => deletion.mutate(widgetToDelete.id, { onSuccess: closeDeletionSheet })}
          onCancel={closeDeletionSheet}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.xs },
  listHeader: { paddingHorizontal: CORNER_OVERHANG, paddingBottom: spacing.xl },
  limitNote: { paddingTop: spacing.sm },
});
