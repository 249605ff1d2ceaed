import Cpu from 'lucide-react-native/icons/cpu';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useConnection, useSite } from '../../../app';
import type { Section } from '../../../protocol/generated';
import { MessageView } from '../../components';
import { useRootNavigation } from '../../navigation/routes';

export function NoDevicesView({ sections }: { readonly sections: readonly Section[] }): ReactElement {
  const { id: siteId, permissions } = useSite();
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const section = sections.find((candidate) => candidate.permissions.canConfigure);
  const canAdd = section !== undefined || permissions.canConfigure;
  const addDevice = (): void => {
    if (section) navigation.navigate('DeviceEditor', { siteId, sectionId: section.id });
    else navigation.navigate('SectionEditor', { siteId, isDeviceNext: true });
  };
  return (
    <MessageView
      kind="empty"
      icon={Cpu}
      title="No devices yet"
      message={
        canAdd
          ? 'Connect a PLC, an MQTT broker, an OPC UA server or a gateway.'
          : 'Devices appear here once an engineer of this site has added them.'
      }
      action={
        canAdd ? { label: 'Add a device', icon: Plus, isDisabled: !isOnline, onPress: addDevice } : undefined
      }
    />
  );
}
