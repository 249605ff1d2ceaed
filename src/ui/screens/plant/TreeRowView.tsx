import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useSite } from '../../../app';
import { formatCount } from '../../../app/formatting';
import type { SiblingPosition, TreeRow } from '../../../app/plant/treeRows';
import type { ItemMove } from '../../../app/plant/useMoveItem';
import type { Device } from '../../../protocol/generated';
import { RowContent, TextLink } from '../../components';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CardSegment } from './CardSegment';
import { DeviceRow } from './DeviceRow';
import { MoveButtons } from './MoveButtons';
import { SectionHeading } from './SectionHeading';
import { IndentedRow, TagRow } from './TagRow';

export interface Reordering {
  readonly isDisabled: boolean;
  readonly moveItem: (move: ItemMove) => void;
}

interface TreeRowViewProps {
  readonly row: TreeRow;
  readonly onSetExpanded: (deviceId: string, isExpanded: boolean) => void;
  /** Set while the user is reordering. */
  readonly reordering: Reordering | undefined;
}

function AddTagRow({ device, label }: { readonly device: Device; readonly label: string }): ReactElement {
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  return (
    <IndentedRow isMuted label={label}>
      {device.permissions.canConfigure && (
        <View style={styles.link}>
          <TextLink
            label="Add tag"
            accessibilityLabel={`Add tag to ${device.name}`}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('TagEditor', { siteId: device.siteId, deviceId: device.id })}
          />
        </View>
      )}
    </IndentedRow>
  );
}

export function TreeRowView({ row, onSetExpanded, reordering }: TreeRowViewProps): ReactElement {
  const site = useSite();
  const renderMoveButtons = (
    type: ItemMove['type'],
    { id, name }: { readonly id: string; readonly name: string },
    position: SiblingPosition,
    isPermitted: boolean,
  ): ReactElement | undefined =>
    reordering && isPermitted ? (
      <MoveButtons
        name={name}
        position={position}
        isDisabled={reordering.isDisabled}
        onMove={(index) => reordering.moveItem({ type, id, index })}
      />
    ) : undefined;
  const renderInCard = (content: ReactElement): ReactElement => (
    <CardSegment isFirst={row.isFirstInCard} isLast={row.isLastInCard}>
      {content}
    </CardSegment>
  );

  switch (row.type) {
    case 'section':
      return (
        <SectionHeading
          section={row.section}
          moveButtons={renderMoveButtons('section', row.section, row.position, site.permissions.canConfigure)}
        />
      );
    case 'device':
      return renderInCard(
        <DeviceRow
          device={row.device}
          isExpanded={row.isExpanded}
          onToggle={() => onSetExpanded(row.device.id, !row.isExpanded)}
          moveButtons={renderMoveButtons(
            'device',
            row.device,
            row.position,
            row.device.permissions.canConfigure,
          )}
        />,
      );
    case 'tag': {
      const moveButtons = renderMoveButtons('tag', row.tag, row.position, row.tag.permissions.canConfigure);
      return renderInCard(
        moveButtons ? (
          <IndentedRow label={row.tag.name}>{moveButtons}</IndentedRow>
        ) : (
          <TagRow tagId={row.tag.id} />
        ),
      );
    }
    case 'noTags':
      return renderInCard(<AddTagRow device={row.device} label="No tags yet" />);
    case 'addTag':
      return renderInCard(<AddTagRow device={row.device} label={formatCount(row.tagCount, 'tag')} />);
    case 'noDevices':
      return renderInCard(<RowContent label="No devices yet" labelColor="secondary" />);
  }
}

const styles = StyleSheet.create({
  link: { paddingRight: spacing.sm },
});
