import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listAccounts,
  listInvitations,
  listSiteUsers,
  type Account,
  type Invitation,
  type SiteUser,
} from '../../protocol/generated';
import type { Services } from '../createServices';
import { useServices } from '../useServices';

const QUERY_KEY_PREFIX = 'people';

interface SitePeople {
  readonly users: readonly SiteUser[];
  readonly invitations: readonly Invitation[];
}

export function useSitePeople(siteId: string): UseQueryResult<SitePeople> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'site', siteId],
    queryFn: async ({ signal }) => {
      const options = { client: apiClient, path: { siteId }, signal };
      const [users, invitations] = await Promise.all([listSiteUsers(options), listInvitations(options)]);
      return { users: users.data.items, invitations: invitations.data.items };
    },
  });
}

export function useAccounts(): UseQueryResult<readonly Account[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'accounts'],
    queryFn: async ({ signal }) => (await listAccounts({ client: apiClient, signal })).data.items,
  });
}

/** Reloads the lists after `request`, also when it fails: a conflict or a lost response leaves them outdated. */
export function reloadPeopleAfter<Result>(
  { queryClient, session }: Services,
  request: Promise<Result>,
): Promise<Result> {
  return request.finally(() => {
    void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
    // An administrator may have changed their own role.
    session.reloadUser().catch(() => undefined);
  });
}
