import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { listAlarms, type Alarm } from '../../protocol/generated';
import type { Services } from '../createServices';
import { replaceAlarms } from '../site/siteState';
import { useServices } from '../useServices';
import type { PushState } from './PushRegistration';

const POLL_INTERVAL_MS = 10_000;

export function usePushStatus(): PushState['status'] {
  return useStore(useServices().pushRegistration.store, (state) => state.status);
}

/** While the socket is live it has delivered these alarms already, and the server has decided what to announce. */
function applyPolledAlarms(services: Services, alarms: readonly Alarm[], newAlarms: readonly Alarm[]): void {
  const { connection, notificationInbox, siteCache } = services;
  if (connection.store.getState().status === 'online') return;
  siteCache.store.setState((state) =>
    replaceAlarms([...(state.alarms ?? []), ...alarms.filter(({ siteId }) => siteId === state.siteId)]),
  );
  void notificationInbox.announceAlarms(newAlarms);
}

function startPolling(services: Services): () => void {
  const controller = new AbortController();
  let knownIds: ReadonlySet<string> | undefined;
  const pollAlarms = async (): Promise<void> => {
    const { data } = await listAlarms({
      client: services.apiClient,
      query: { state: ['active'] },
      signal: controller.signal,
    });
    const newAlarms = data.items.filter(({ id }) => knownIds?.has(id) === false);
    knownIds = new Set(data.items.map(({ id }) => id));
    applyPolledAlarms(services, data.items, newAlarms);
  };
  // The offline banner reports a server that cannot be reached.
  const runPoll = (): void => void pollAlarms().catch(() => undefined);
  const timer = setInterval(runPoll, POLL_INTERVAL_MS);
  runPoll();
  return () => {
    clearInterval(timer);
    controller.abort();
  };
}

/** Polls the active alarms while the app is open and push cannot reach this phone. */
export function useAlarmPolling(): void {
  const services = useServices();
  const { appState } = services.adapters;
  const isForeground = useSyncExternalStore(appState.subscribeToForeground, appState.isForeground);
  const status = usePushStatus();
  const isPolling = isForeground && (status === 'declined' || status === 'unavailable');
  useEffect(() => (isPolling ? startPolling(services) : undefined), [isPolling, services]);
}
