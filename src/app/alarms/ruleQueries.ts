import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../protocol/createApiClient';
import {
  getAlarmSettings,
  getCommunicationRule,
  getNotifyPref,
  type AlarmSettings,
  type CommunicationRule,
  type NotifyPref,
} from '../../protocol/generated';
import { useServices } from '../useServices';

/** Not cached between visits, because an editor must start from what is stored. */
function useEditorQuery<Data>(
  queryKey: readonly string[],
  sendRequest: (client: ApiClient) => Promise<{ data: Data }>,
): UseQueryResult<Data> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey,
    queryFn: async () => (await sendRequest(apiClient)).data,
    gcTime: 0,
    // The refetch after a reconnection would replace the form that the user is editing.
    staleTime: 'static',
  });
}

export function useNotifyPref(tagId: string): UseQueryResult<NotifyPref> {
  return useEditorQuery(['notifyPref', tagId], (client) => getNotifyPref({ client, path: { tagId } }));
}

export function useCommunicationRule(deviceId: string): UseQueryResult<CommunicationRule> {
  return useEditorQuery(['communicationRule', deviceId], (client) =>
    getCommunicationRule({ client, path: { deviceId } }),
  );
}

export function useAlarmSettings(siteId: string): UseQueryResult<AlarmSettings> {
  return useEditorQuery(['alarmSettings', siteId], (client) =>
    getAlarmSettings({ client, path: { siteId } }),
  );
}
