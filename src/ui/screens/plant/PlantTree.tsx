import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useSite } from '../../../app';
import { formatCount } from '../../../app/formatting';
import { buildTreeRows, type TreeView } from '../../../app/plant/treeRows';
import { useMoveItem } from '../../../app/plant/useMoveItem';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { SiteTree } from '../../../protocol/generated';
import {
  AppText,
  MessageView,
  SearchField,
  showToast,
  TextLink,
  useDisclosure,
  useListPadding,
  VirtualList,
} from '../../components';
import { useRootNavigation } from '../../navigation/routes';
import { metrics, spacing } from '../../theme';
import { useSiteRefreshControl } from '../dashboard/useSiteRefreshControl';
import { NoDevicesView } from './NoDevicesView';
import { TreeRowView, type Reordering } from './TreeRowView';

function TreeActions({ onReorder }: { readonly onReorder: () => void }): ReactElement {
  const { id: siteId, permissions, anySectionPermissions } = useSite();
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  return (
    <View style={styles.actions}>
      {permissions.canConfigure && (
        <TextLink
          label="Add section"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('SectionEditor', { siteId })}
        />
      )}
      {anySectionPermissions.canConfigure && (
        <TextLink label="Reorder" isDisabled={!isOnline} onPress={onReorder} />
      )}
    </View>
  );
}

interface PlantTreeProps {
  readonly tree: SiteTree;
  /** Each new object expands that device and collapses the others. */
  readonly reveal: { readonly deviceId: string } | undefined;
}

export function PlantTree({ tree, reveal }: PlantTreeProps): ReactElement {
  const { isOnline } = useConnection();
  const refreshControl = useSiteRefreshControl();
  const listPadding = useListPadding();
  const reorderMode = useDisclosure();
  const move = useMoveItem();
  const [view, setView] = useState<TreeView>({ query: '', expansion: new Map() });
  const [appliedReveal, setAppliedReveal] = useState<PlantTreeProps['reveal']>();
  if (reveal && reveal !== appliedReveal) {
    setAppliedReveal(reveal);
    setView({ query: '', expansion: new Map(tree.devices.map(({ id }) => [id, id === reveal.deviceId])) });
  }
  const rows = useMemo(() => buildTreeRows(tree, view), [tree, view]);

  // A new search starts from the default expansion, so that no match is hidden in a collapsed device.
  const setQuery = (query: string): void => setView({ query, expansion: new Map() });
  const setExpanded = (deviceId: string, isExpanded: boolean): void =>
    setView(({ query, expansion }) => ({ query, expansion: new Map(expansion).set(deviceId, isExpanded) }));
  const reordering: Reordering | undefined = reorderMode.isOpen
    ? {
        isDisabled: !isOnline || move.isPending,
        moveItem: (itemMove) =>
          move.mutate(itemMove, { onError: (error) => showToast(getErrorMessage(error), 'error') }),
      }
    : undefined;
  const isBrowsing = !reordering && view.query === '';

  return (
    <>
      <View style={styles.toolbar}>
        {reordering ? (
          <>
            <AppText color="label" style={styles.fill}>
              Everyone sees this order.
            </AppText>
            <TextLink label="Done" onPress={reorderMode.close} />
          </>
        ) : (
          <SearchField
            label={`Search ${formatCount(tree.tags.length, 'tag')}`}
            value={view.query}
            onChangeText={setQuery}
            style={styles.fill}
          />
        )}
      </View>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <TreeRowView row={item} onSetExpanded={setExpanded} reordering={reordering} />
        )}
        ListHeaderComponent={
          isBrowsing && tree.devices.length === 0 ? <NoDevicesView sections={tree.sections} /> : null
        }
        ListEmptyComponent={
          <MessageView
            kind="empty"
            title="No matches"
            message={`No section, device or tag matches “${view.query.trim()}”.`}
          />
        }
        ListFooterComponent={isBrowsing ? <TreeActions onReorder={reorderMode.open} /> : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...listPadding, paddingTop: 0 }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: metrics.screenPadding,
    paddingTop: metrics.screenPadding,
    paddingBottom: spacing.xs,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.sm },
});
