import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useConnection, useSite, useWidgets } from '../../../app';
import { MAX_WIDGET_COUNT, moveItem } from '../../../app/dashboard/widgetLayout';
import { useWidgetDeletion, useWidgetMove } from '../../../app/dashboard/widgetMutations';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Widget } from '../../../protocol/generated';
import {
  AppText,
  ConfirmationSheet,
  GroupHeading,
  MessageView,
  PageFrame,
  showToast,
  TextLink,
  useListPadding,
} from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { MoveWidgetSheet } from './MoveWidgetSheet';
import { SortableWidgets } from './SortableWidgets';
import { getDeletionTexts } from './widgetTexts';
import { WidgetTypeTiles } from './WidgetTypeTiles';

export function DashboardEditorScreen({ navigation }: RootScreenProps<'DashboardEditor'>): ReactElement {
  const site = useSite();
  const storedWidgets = useWidgets();
  const { isOnline } = useConnection();
  const move = useWidgetMove();
  const deletion = useWidgetDeletion();
  const [selectedWidgetId, setSelectedWidgetId] = useState<string | null>(null);
  const [widgetToDelete, setWidgetToDelete] = useState<Widget | null>(null);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const listPadding = useListPadding();
  const goBack = (): void => navigation.goBack();

  if (!site.permissions.canConfigure) {
    return (
      <PageFrame title="Edit dashboard" onBack={goBack}>
        <MessageView
          kind="notPermitted"
          message="Only an engineer of the whole site can edit its dashboard."
        />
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

  return (
    <PageFrame
      title="Edit dashboard"
      subtitle={widgets.length > 1 ? 'Hold and drag a tile to move it' : site.name}
      onBack={goBack}
      actions={<TextLink label="Done" onPress={goBack} />}
      banner={<OfflineBanner />}
      isScrollable={false}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={[listPadding, styles.content]}
      >
        {widgets.length > 0 && (
          <SortableWidgets
            widgets={widgets}
            scrollViewRef={scrollViewRef}
            isDisabled={isLocked}
            onMove={moveWidget}
            onSelect={({ id }) => setSelectedWidgetId(id)}
            onEdit={({ id, type }) =>
              navigation.navigate('WidgetEditor', { siteId: site.id, type, widgetId: id })
            }
            onDelete={setWidgetToDelete}
          />
        )}
        <View>
          <GroupHeading title="Add a widget" />
          <WidgetTypeTiles
            isDisabled={!isOnline || isFull}
            onSelect={(type) => navigation.navigate('WidgetEditor', { siteId: site.id, type })}
          />
        </View>
        {isFull && (
          <AppText variant="caption">
            A dashboard holds at most {MAX_WIDGET_COUNT} widgets. Delete one to add another.
          </AppText>
        )}
      </Animated.ScrollView>
      {selectedWidget && (
        <MoveWidgetSheet
          title={selectedWidget.title}
          index={widgets.indexOf(selectedWidget)}
          widgetCount={widgets.length}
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
  content: { gap: spacing.sm },
});
