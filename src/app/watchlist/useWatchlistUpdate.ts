import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { addToWatchlist, removeFromWatchlist } from '../../protocol/generated';
import { useServices } from '../useServices';

interface WatchlistUpdate {
  readonly tagId: string;
  readonly isWatched: boolean;
}

export function useWatchlistUpdate(): UseMutationResult<void, Error, WatchlistUpdate> {
  const { apiClient, siteCache } = useServices();
  return useMutation({
    mutationFn: async ({ tagId, isWatched }) => {
      const sendRequest = isWatched ? addToWatchlist : removeFromWatchlist;
      await sendRequest({ client: apiClient, path: { tagId } });
      await siteCache.reloadDashboard();
    },
  });
}
