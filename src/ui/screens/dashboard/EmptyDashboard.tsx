import Cpu from 'lucide-react-native/icons/cpu';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useConnection, useServices, useSite, useSiteTree } from '../../../app';
import { useDashboardBuild } from '../../../app/dashboard/widgetMutations';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { SiteTree } from '../../../protocol/generated';
import { MessageView, showToast } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { useRootNavigation } from '../../navigation/routes';

interface EmptyDashboardProps {
  readonly onOpenPlant: () => void;
}

/** Offers the next step of setting the site up: a device, then a tag, then widgets. */
export function EmptyDashboard({ onOpenPlant }: EmptyDashboardProps): ReactElement {
  const { siteCache } = useServices();
  const { tree, error } = useSiteTree();
  if (!tree) return <LoadingState error={error} onRetry={() => void siteCache.reload()} />;
  return tree.tags.length === 0 ? (
    <EmptyPlant tree={tree} onOpenPlant={onOpenPlant} />
  ) : (
    <NoWidgets onOpenPlant={onOpenPlant} />
  );
}

function EmptyPlant({ tree, onOpenPlant }: EmptyDashboardProps & { readonly tree: SiteTree }): ReactElement {
  const site = useSite();
  const { isOnline } = useConnection();
  const navigation = useRootNavigation();
  const siteId = site.id;
  const hasDevices = tree.devices.length > 0;
  const title = hasDevices ? 'No tags yet' : 'No devices yet';
  if (!site.anySectionPermissions.canConfigure) {
    return (
      <MessageView
        kind="empty"
        icon={Cpu}
        title={title}
        message="Values appear here once an engineer has set up this site."
      />
    );
  }

  const [section, otherSection] = tree.sections.filter(({ permissions }) => permissions.canConfigure);
  const [device, otherDevice] = tree.devices.filter(({ permissions }) => permissions.canConfigure);
  const openNextEditor = (): void => {
    if (device && !otherDevice) navigation.navigate('TagEditor', { siteId, deviceId: device.id });
    else if (hasDevices || otherSection) onOpenPlant();
    else if (section) navigation.navigate('DeviceEditor', { siteId, sectionId: section.id });
    else navigation.navigate('SectionEditor', { siteId });
  };
  const deviceMessage = section
    ? 'Connect a PLC, a broker or a gateway to see its values here.'
    : 'Name a section, such as a hall or a line, then connect its first PLC, broker or gateway.';
  return (
    <MessageView
      kind="empty"
      icon={Cpu}
      title={title}
      message={
        hasDevices ? 'A tag is one value on a device, such as a pressure or a pump’s state.' : deviceMessage
      }
      action={{
        label: hasDevices ? 'Add a tag' : 'Add a device',
        icon: Plus,
        isDisabled: !isOnline,
        onPress: openNextEditor,
      }}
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
