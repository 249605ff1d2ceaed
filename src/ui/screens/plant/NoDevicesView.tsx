import Cpu from 'lucide-react-native/icons/cpu';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useConnection, useCurrentUser, useSite } from '../../../app';
import type { Section } from '../../../protocol/generated';
import { MessageView } from '../../components';
import { useRootNavigation } from '../../navigation/routes';

const EMPTY_SITE_PROPS = { kind: 'empty', icon: Cpu, title: 'No devices yet' } as const;

/** A manager cannot add devices, but can appoint someone who can. Only an administrator may appoint themselves. */
function EngineerNeededView(): ReactElement {
  const siteId = useSite().id;
  const user = useCurrentUser();
  const navigation = useRootNavigation();
  const isDisabled = !useConnection().isOnline;
  const inviteAction = {
    label: 'Invite an engineer',
    isDisabled,
    onPress: () => navigation.navigate('InviteUser', { siteId }),
  };
  if (user.organizationRole !== 'administrator') {
    return (
      <MessageView
        {...EMPTY_SITE_PROPS}
        message="An engineer adds this site’s devices and tags."
        action={{ ...inviteAction, icon: UserPlus }}
      />
    );
  }
  return (
    <MessageView
      {...EMPTY_SITE_PROPS}
      message="Adding devices needs the engineer role. Give it to yourself, or invite an engineer."
      action={{
        label: 'Change my roles',
        isDisabled,
        onPress: () => navigation.navigate('UserEditor', { siteId, userId: user.id }),
      }}
      secondaryAction={inviteAction}
    />
  );
}

export function NoDevicesView({ sections }: { readonly sections: readonly Section[] }): ReactElement {
  const { id: siteId, permissions } = useSite();
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const section = sections.find((candidate) => candidate.permissions.canConfigure);
  if (!section && !permissions.canConfigure) {
    if (permissions.canManageUsers) return <EngineerNeededView />;
    return (
      <MessageView
        {...EMPTY_SITE_PROPS}
        message="Devices appear here once an engineer of this site has added them."
      />
    );
  }
  const addDevice = (): void => {
    if (section) navigation.navigate('DeviceEditor', { siteId, sectionId: section.id });
    else navigation.navigate('SectionEditor', { siteId, isDeviceNext: true });
  };
  return (
    <MessageView
      {...EMPTY_SITE_PROPS}
      message="Connect a PLC, an MQTT broker, an OPC UA server or a gateway."
      action={{ label: 'Add a device', icon: Plus, isDisabled: !isOnline, onPress: addDevice }}
    />
  );
}
