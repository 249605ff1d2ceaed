import { useQuery } from '@tanstack/react-query';
import { listSites } from '../../protocol/generated';
import type { CachedSiteList } from '../../storage/OfflineCache';
import { useServices } from '../useServices';

/** The socket covers one site only, so the counts of the others are polled. */
const POLL_INTERVAL_MS = 10_000;

interface SiteListResult {
  /** The latest response, else the stored copy, else null. */
  readonly siteList: CachedSiteList | null;
  /** True when `siteList` is the stored copy, or the last request failed. */
  readonly isOutdated: boolean;
  readonly error: unknown;
  readonly refetch: () => Promise<unknown>;
}

/** Fetches whenever `isActive` becomes true, and polls while it is. */
export function useSiteList(isActive: boolean): SiteListResult {
  const { apiClient, offlineCache, serverClock, session } = useServices();
  const cachedQuery = useQuery({
    queryKey: ['cachedSiteList'],
    queryFn: () => offlineCache.getSiteListRecord().read(),
  });
  const query = useQuery({
    queryKey: ['siteList'],
    queryFn: async ({ signal }) => {
      // The user is reloaded too, because `canCreateSite` changes with the same grants as the list.
      const [{ data }] = await Promise.all([
        listSites({ client: apiClient, signal }),
        session.reloadUser().catch(() => undefined),
      ]);
      const siteList = { sites: data.items, updatedAtMs: serverClock.getNowMs() };
      if (!signal.aborted) void offlineCache.getSiteListRecord().write(siteList);
      return siteList;
    },
    enabled: isActive,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return {
    siteList: query.data ?? cachedQuery.data ?? null,
    isOutdated: !query.isSuccess,
    error: query.error,
    refetch: query.refetch,
  };
}
