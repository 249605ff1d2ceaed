import { useCallback } from 'react';

import { useSite } from '../../app';
import { useRootNavigation } from '../navigation/routes';

/** Returns a stable function that opens Tag detail. */
export function useOpenTag(): (tagId: string) => void {
  const siteId = useSite().id;
  const navigation = useRootNavigation();
  return useCallback((tagId) => navigation.navigate('TagDetail', { siteId, tagId }), [navigation, siteId]);
}
