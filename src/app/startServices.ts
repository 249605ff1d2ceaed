import type { Services } from './createServices';

interface RunningServices {
  /** Resolves when the stored session, if any, has been read. */
  readonly restoration: Promise<void>;
  readonly stop: () => void;
}

/** A start with a stored session opens the last site, so that its cached values show without a network. */
async function restoreSession({
  session,
  revocationQueue,
  offlineCache,
  routeMemory,
}: Services): Promise<void> {
  await Promise.all([revocationQueue.restoreRevocations(), routeMemory.restoreState()]);
  await session.restoreSession();
  const { user } = session.store.getState();
  const siteId = await offlineCache.getLastSiteIdRecord().read();
  if (user && siteId !== null && !routeMemory.getState(user.id)) {
    routeMemory.saveState(user.id, {
      routes: [{ name: 'SitePicker' }, { name: 'Site', params: { siteId } }],
    });
  }
}

export function startServices(services: Services): RunningServices {
  const { session, siteCache, queryClient } = services;
  const stopFunctions = [
    services.revocationQueue,
    services.routeMemory,
    services.commandMonitor,
    services.pushRegistration,
    services.notificationInbox,
    services.connection,
  ].map((service) => service.start());
  const unsubscribeFromSession = session.store.subscribe(({ user }, previous) => {
    if (user || !previous.user) return;
    siteCache.closeSite();
    queryClient.clear();
  });
  return {
    restoration: restoreSession(services),
    stop() {
      unsubscribeFromSession();
      stopFunctions.forEach((stopService) => stopService());
      queryClient.clear();
    },
  };
}
