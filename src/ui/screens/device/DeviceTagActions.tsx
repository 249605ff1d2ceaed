import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useConnection } from '../../../app';
import { useCsvExport } from '../../../app/exports/useCsvExport';
import { formatCount } from '../../../app/formatting';
import { DRIVER_PROFILES } from '../../../app/plant/driverProfiles';
import type { Device, ExportTagsData } from '../../../protocol/generated';
import { RowGroup, ValueRow } from '../../components';
import { ExportSheet } from '../../exports/ExportSheet';
import { useRootNavigation } from '../../navigation/routes';

export function DeviceTagActions({ device }: { readonly device: Device }): ReactElement {
  const navigation = useRootNavigation();
  const isDisabled = !useConnection().isOnline;
  const { canConfigure, canReport } = device.permissions;
  const params = { siteId: device.siteId, deviceId: device.id };
  const csvExport = useCsvExport();
  const exportRequest: ExportTagsData = {
    url: '/devices/{deviceId}/tag-export',
    path: { deviceId: device.id },
  };
  return (
    <RowGroup title="Tags">
      <ValueRow
        label={device.tagCount === 0 ? 'No tags yet' : formatCount(device.tagCount, 'tag')}
        labelColor={device.tagCount === 0 ? 'secondary' : 'text'}
        value={device.tagCount === 0 ? undefined : 'Show in Plant'}
        onPress={
          device.tagCount === 0
            ? undefined
            : () =>
                navigation.popTo('Site', {
                  siteId: device.siteId,
                  screen: 'Plant',
                  params: { deviceId: device.id },
                })
        }
      />
      {canConfigure && (
        <>
          <ValueRow
            icon={Plus}
            label="Add a tag"
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('TagEditor', params)}
          />
          {DRIVER_PROFILES[device.driver].canBrowse && (
            <ValueRow
              icon={ListTree}
              label="Browse the server"
              isDisabled={isDisabled}
              onPress={() => navigation.navigate('NodeBrowser', params)}
            />
          )}
          <ValueRow
            icon={FileUp}
            label="Import tags"
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('TagImport', params)}
          />
        </>
      )}
      {canReport && device.tagCount > 0 && (
        <ValueRow
          icon={FileDown}
          label="Export tags"
          hasChevron={false}
          isDisabled={isDisabled}
          onPress={() => csvExport.startExport(exportRequest)}
        />
      )}
      <ExportSheet csvExport={csvExport} />
    </RowGroup>
  );
}
