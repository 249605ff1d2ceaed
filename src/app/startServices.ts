import type { Services } from './createServices';

export interface RunningServices {
  /** Resolves when the stored session, if any, has been read. */
  readonly restoration: Promise<void>;
  readonly stop: () => void;
}

/** A start with a stored session opens the last site, so that its cached values show without a network. */
async function restoreSession({ session, offlineCache, routeMemory }: Services): Promise<void> {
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
  const { session, connection, siteCache, queryClient, routeMemory } = services;
  const { commandMonitor, pushRegistration, notificationInbox } = services;
  const stopFunctions = [commandMonitor, pushRegistration, notificationInbox, connection].map((service) =>
    service.start(),
  );
  const unsubscribeFromSession = session.store.subscribe(({ user, expiredUser }, previous) => {
    if (user || !previous.user) return;
    siteCache.closeSite();
    queryClient.clear();
    if (!expiredUser) routeMemory.clear();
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
