import type { ReactElement } from 'react';
import { useServices, useSiteTree } from '../../../app';
import { PageBody } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import type { SiteTabScreenProps } from '../../navigation/routes';
import { NoDevicesView } from './NoDevicesView';
import { PlantTree } from './PlantTree';

export function PlantScreen({ route }: SiteTabScreenProps<'Plant'>): ReactElement {
  const { siteCache } = useServices();
  const { tree, error } = useSiteTree();
  if (!tree) {
    return (
      <PageBody>
        <LoadingState error={error} onRetry={() => void siteCache.reload()} count={6} height={56} />
      </PageBody>
    );
  }
  const hasSections = tree.sections.length > 0;
  return (
    <PageBody isScrollable={!hasSections}>
      {hasSections ? <PlantTree tree={tree} reveal={route.params} /> : <NoDevicesView sections={[]} />}
    </PageBody>
  );
}
