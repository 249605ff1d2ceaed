import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { useConnection, useServices, useSite, useSiteTree } from '../../../app';
import { useDashboardBuild } from '../../../app/dashboard/widgetMutations';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Device } from '../../../protocol/generated';
import { MessageView, showToast } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { useRootNavigation } from '../../navigation/routes';
import { NoDevicesView } from '../plant/NoDevicesView';

interface EmptyDashboardProps {
  readonly onOpenPlant: () => void;
}

/** Offers the next step of setting the site up: a device, then a tag, then widgets. */
export function EmptyDashboard({ onOpenPlant }: EmptyDashboardProps): ReactElement {
  const { siteCache } = useServices();
  const { tree, error } = useSiteTree();
  if (!tree) return <LoadingState error={error} onRetry={() => void siteCache.reload()} />;
  if (tree.devices.length === 0) return <NoDevicesView sections={tree.sections} />;
  if (tree.tags.length === 0) return <NoTags devices={tree.devices} onOpenPlant={onOpenPlant} />;
  return <NoWidgets onOpenPlant={onOpenPlant} />;
}

function NoTags({
  devices,
  onOpenPlant,
}: EmptyDashboardProps & { readonly devices: readonly Device[] }): ReactElement {
  const siteId = useSite().id;
  const { isOnline } = useConnection();
  const navigation = useRootNavigation();
  const [device, otherDevice] = devices.filter(({ permissions }) => permissions.canConfigure);
  if (!device) {
    return (
      <MessageView
        kind="empty"
        icon={Tag}
        title="No tags yet"
        message="Values appear here once an engineer has added tags."
      />
    );
  }
  const addTag = (): void => {
    if (otherDevice) onOpenPlant();
    else navigation.navigate('TagEditor', { siteId, deviceId: device.id });
  };
  return (
    <MessageView
      kind="empty"
      icon={Tag}
      title="No tags yet"
      message="A tag is one value on a device, such as a pressure or a pump’s state."
      action={{ label: 'Add a tag', icon: Plus, isDisabled: !isOnline, onPress: addTag }}
    />
  );
}

function NoWidgets({ onOpenPlant }: EmptyDashboardProps): ReactElement {
  const site = useSite();
  const { isOnline } = useConnection();
  const navigation = useRootNavigation();
  const build = useDashboardBuild();
  if (!site.permissions.canConfigure) {
    return (
      <MessageView
        kind="empty"
        icon={LayoutGrid}
        title="No widgets yet"
        message="An engineer can add widgets. Until then, every live value is under Plant."
        action={{ label: 'Open Plant', variant: 'secondary', onPress: onOpenPlant }}
      />
    );
  }
  return (
    <MessageView
      kind="empty"
      icon={LayoutGrid}
      title="No widgets yet"
      message="Start with this site’s most important tags. You can change everything afterwards."
      action={{
        label: 'Build from tags',
        isBusy: build.isPending,
        isDisabled: !isOnline,
        onPress: () =>
          build.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error), 'error') }),
      }}
      secondaryAction={{
        label: 'Add widgets myself',
        isDisabled: !isOnline,
        onPress: () => navigation.navigate('DashboardEditor', { siteId: site.id }),
      }}
    />
  );
}
