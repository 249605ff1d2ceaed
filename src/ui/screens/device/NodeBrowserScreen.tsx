import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useDevice } from '../../../app';
import { formatCount } from '../../../app/formatting';
import { useNodeBrowser } from '../../../app/plant/useNodeBrowser';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Device } from '../../../protocol/generated';
import {
  ErrorText,
  MessageView,
  PageFrame,
  RaisedButton,
  RowGroup,
  showToast,
  useDiscardGuard,
  useListPadding,
  ValueRow,
  VirtualList,
} from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { UnavailablePage } from '../../editors/plant/UnavailablePage';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CardSegment } from '../plant/CardSegment';
import { NodeRow } from './NodeRow';

function NodeBrowser({ device }: { readonly device: Device }): ReactElement {
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const listPadding = useListPadding();
  const browser = useNodeBrowser(device.id, (tagCount) => showToast(`${formatCount(tagCount, 'tag')} added`));
  const { path, setPath, children, selection, addTags } = browser;
  const { discardSheet } = useDiscardGuard(selection.length > 0);
  const nodes = children.data ?? [];

  const header = path.length > 0 && (
    <View style={styles.header}>
      <RowGroup>
        <ValueRow
          icon={CornerLeftUp}
          label="Up one level"
          description={path.map(({ name }) => name).join(' › ')}
          hasChevron={false}
          onPress={() => setPath(path.slice(0, -1))}
        />
      </RowGroup>
    </View>
  );
  const footer = (children.data !== undefined || selection.length > 0) && (
    <>
      {addTags.error && <ErrorText hasIcon message={getErrorMessage(addTags.error)} />}
      <RaisedButton
        label={
          selection.length > 0 ? `Add ${formatCount(selection.length, 'tag')}` : 'Tick the values to add'
        }
        isBusy={addTags.isPending}
        isDisabled={!isOnline || selection.length === 0}
        onPress={() => addTags.mutate()}
      />
    </>
  );

  return (
    <PageFrame
      title="Browse the server"
      subtitle={device.name}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={footer}
      isScrollable={false}
    >
      <VirtualList
        key={path.length}
        data={nodes}
        renderItem={({ item: node, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === nodes.length - 1}>
            <NodeRow
              node={node}
              isSelected={selection.some(({ address }) => address === node.address)}
              isAdded={browser.existingAddresses.has(node.address)}
              isDisabled={!isOnline || addTags.isPending}
              onToggle={() => browser.toggleNode(node)}
              onOpen={() => setPath([...path, node])}
            />
          </CardSegment>
        )}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          children.data ? (
            <MessageView
              kind="empty"
              title="Nothing in here"
              message="Go up a level and try another branch."
            />
          ) : (
            <LoadingState error={children.error} onRetry={() => void children.refetch()} height={56} />
          )
        }
        contentContainerStyle={listPadding}
      />
      {discardSheet}
    </PageFrame>
  );
}

export function NodeBrowserScreen({ route }: RootScreenProps<'NodeBrowser'>): ReactElement {
  const device = useDevice(route.params.deviceId);
  if (device?.permissions.canConfigure) return <NodeBrowser device={device} />;
  return <UnavailablePage objectName="Device" cause={device ? 'notPermitted' : 'missing'} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
