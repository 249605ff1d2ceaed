import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { ApiClient } from '../../protocol/createApiClient';
import { acknowledgeAlarms, listAlarms, type Alarm, type ListAlarmsData } from '../../protocol/generated';
import { DelayedTask } from '../DelayedTask';
import { useServerMessage } from '../events/useServerMessage';
import { useServerTime } from '../live/useServerTime';
import { useCurrentUser } from '../session/sessionHooks';
import { useSite, useSiteTree } from '../site/siteHooks';
import { useServices } from '../useServices';
import type { LabelContext } from './alarmLabels';

const REFRESH_DELAY_MS = 1000;
/** A refresh fetches every loaded page again, so a list that was scrolled further refreshes only on request. */
const MAX_AUTO_REFRESHED_PAGE_COUNT = 2;
const MAX_IDS_PER_REQUEST = 1000;
const LABEL_RESOLUTION_MS = 10_000;

type AlarmQuery = Omit<NonNullable<ListAlarmsData['query']>, 'cursor'>;

export function useLabelContext(): LabelContext {
  const userId = useCurrentUser().id;
  const timeZone = useSite().timezone;
  const nowMs = useServerTime(LABEL_RESOLUTION_MS);
  return useMemo(() => ({ userId, timeZone, nowMs }), [userId, timeZone, nowMs]);
}

/** The loaded pages as one list, newest first. It follows the socket's alarm events. */
export function useAlarmHistory(query: AlarmQuery): UseInfiniteQueryResult<Alarm[]> {
  const { apiClient, queryClient } = useServices();
  const queryText = JSON.stringify(query);
  const result = useInfiniteQuery({
    queryKey: ['alarms', queryText],
    queryFn: async ({ pageParam, signal }) =>
      (await listAlarms({ client: apiClient, query: { ...query, cursor: pageParam }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    gcTime: 0,
  });

  const refresh = useMemo(() => {
    const queryKey = ['alarms', queryText];
    return new DelayedTask(REFRESH_DELAY_MS, () => {
      const pageCount = queryClient.getQueryData<{ pages: unknown[] }>(queryKey)?.pages.length ?? 0;
      if (pageCount <= MAX_AUTO_REFRESHED_PAGE_COUNT) void queryClient.invalidateQueries({ queryKey });
    });
  }, [queryClient, queryText]);
  useEffect(() => () => refresh.cancel(), [refresh]);

  const handleChange = ({ alarm }: { alarm: Alarm }): void => {
    const isOtherTag = query.tagId?.includes(alarm.tagId ?? '') === false;
    if (!isOtherTag && query.deviceId?.includes(alarm.deviceId) !== false) refresh.schedule();
  };
  useServerMessage('alarm.raised', handleChange);
  useServerMessage('alarm.updated', handleChange);
  useServerMessage('alarm.cleared', handleChange);
  // A full snapshot follows a reconnection, during which events were missed.
  useServerMessage('snapshot', ({ alarms }) => alarms && refresh.schedule());
  return result;
}

/** Whether the user holds the permission to acknowledge and shelve an alarm, as the server resolved it. */
export function useCanOperate(): (alarm: Alarm) => boolean {
  const sections = useSiteTree().tree?.sections;
  const canOperateSite = useSite().permissions.canOperate;
  return useCallback(
    ({ sectionId }) => sections?.find(({ id }) => id === sectionId)?.permissions.canOperate ?? canOperateSite,
    [sections, canOperateSite],
  );
}

/** A change to alarms, with its haptic. The result reaches the site cache through the socket. */
export function useAlarmMutation<Variables = void>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const { apiClient, adapters } = useServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: () => adapters.haptics.signalSuccess(),
    onError: () => adapters.haptics.signalFailure(),
  });
}

/** By id, so that an alarm which the user has not seen is never acknowledged. */
export async function sendAcknowledgements(client: ApiClient, alarms: readonly Alarm[]): Promise<void> {
  for (let index = 0; index < alarms.length; index += MAX_IDS_PER_REQUEST) {
    const alarmIds = alarms.slice(index, index + MAX_IDS_PER_REQUEST).map(({ id }) => id);
    await acknowledgeAlarms({ client, body: { alarmIds } });
  }
}
