import { useState } from 'react';

import { useServices } from '../useServices';

interface SiteRefresh {
  readonly isRefreshing: boolean;
  /** Resolves with the error of the reload, or null. */
  readonly refresh: () => Promise<unknown>;
}

/** Pull-to-refresh for a tab: retries the connection at once, and reloads the site and the visible queries. */
export function useSiteRefresh(): SiteRefresh {
  const { connection, siteCache, queryClient } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = async (): Promise<unknown> => {
    setIsRefreshing(true);
    connection.reconnectIfOffline();
    void queryClient.invalidateQueries();
    await siteCache.reloadDashboard();
    setIsRefreshing(false);
    return siteCache.store.getState().dashboardError;
  };
  return { isRefreshing, refresh };
}
