import type { ReactElement } from 'react';
import { useConnection, useDevice } from '../../../app';
import type { Tag } from '../../../protocol/generated';
import { RowGroup, ValueRow } from '../../components';
import { useRootNavigation } from '../../navigation/routes';

export function SourceRows({ tag }: { readonly tag: Tag }): ReactElement {
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const device = useDevice(tag.deviceId);
  const { siteId, deviceId } = tag;
  return (
    <RowGroup title="Source">
      {device && (
        <ValueRow
          label={device.name}
          description={(isOnline && device.offlineCause) || undefined}
          value={isOnline ? (device.online ? 'Online' : 'Offline') : undefined}
          valueColor={device.online ? 'running' : 'criticalText'}
          onPress={() => navigation.navigate('DeviceDetail', { siteId, deviceId })}
        />
      )}
      {tag.permissions.canConfigure && (
        <ValueRow
          label="Edit tag"
          value={tag.address ?? 'No address'}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TagEditor', { siteId, deviceId, tagId: tag.id })}
        />
      )}
    </RowGroup>
  );
}
