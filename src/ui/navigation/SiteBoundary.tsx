import { useFocusEffect, type Route } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useServices, useSiteState } from '../../app';
import { MessageView, PageFrame } from '../components';
import { LoadingState } from '../connection/LoadingState';
import { useRootNavigation } from './routes';

interface SiteBoundaryProps {
  readonly siteId: string;
  readonly requiresTree: boolean;
  readonly children: ReactNode;
}

/** Opens `siteId` while its screen is focused, and renders the screen only once that site's data is available. */
function SiteBoundary({ siteId, requiresTree, children }: SiteBoundaryProps): ReactNode {
  const { siteCache, siteSubscription } = useServices();
  const navigation = useRootNavigation();
  useFocusEffect(useCallback(() => siteSubscription.openSite(siteId), [siteSubscription, siteId]));

  const isOpen = useSiteState((state) => state.siteId === siteId);
  const isLoaded = useSiteState(
    (state) => state.dashboard !== null && (!requiresTree || state.tree !== null),
  );
  const isNotFound = useSiteState((state) => state.isNotFound);
  const error = useSiteState((state) => state.dashboardError ?? state.treeError);
  if (isOpen && isLoaded) return children;

  return (
    <PageFrame title="Site" onBack={() => navigation.goBack()}>
      {isOpen && isNotFound ? (
        <MessageView
          kind="notPermitted"
          title="This site isn’t available"
          message="It was deleted, or your access to it was removed."
          action={{ label: 'Show my sites', onPress: () => navigation.popTo('SitePicker') }}
        />
      ) : (
        <LoadingState error={isOpen ? error : null} onRetry={() => void siteCache.reload()} />
      )}
    </PageFrame>
  );
}

interface ScreenLayoutProps {
  readonly route: Route<string>;
  readonly children: ReactElement;
}

/** Wraps every screen that has a `siteId` parameter. Only the tabs can show before the whole tree has loaded. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const siteId = route.params && 'siteId' in route.params ? route.params.siteId : undefined;
  if (typeof siteId !== 'string') return children;
  return (
    <SiteBoundary siteId={siteId} requiresTree={route.name !== 'Site'}>
      {children}
    </SiteBoundary>
  );
}
