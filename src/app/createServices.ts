import type { QueryClient } from '@tanstack/react-query';
import type { AppSettings } from '../config/AppSettings';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import type { ApiClient } from '../protocol/createApiClient';
import { OfflineCache } from '../storage/OfflineCache';
import { ConnectionManager } from './connection/ConnectionManager';
import { CommandMonitor } from './control/CommandMonitor';
import { createQueryClient } from './createQueryClient';
import { ServerMessageBus } from './events/ServerMessageBus';
import { ServerClock } from './live/ServerClock';
import { RouteMemory } from './navigation/RouteMemory';
import { NotificationInbox } from './notifications/NotificationInbox';
import { PushRegistration } from './notifications/PushRegistration';
import { RevocationQueue } from './session/RevocationQueue';
import { SessionManager } from './session/SessionManager';
import { SiteCache } from './site/SiteCache';
import { SiteSubscription } from './site/SiteSubscription';

export interface Services {
  readonly adapters: PlatformAdapters;
  readonly settings: AppSettings;
  /** The `client` argument of the generated API functions. */
  readonly apiClient: ApiClient;
  readonly queryClient: QueryClient;
  readonly session: SessionManager;
  readonly revocationQueue: RevocationQueue;
  readonly connection: ConnectionManager;
  readonly serverClock: ServerClock;
  readonly serverMessages: ServerMessageBus;
  readonly offlineCache: OfflineCache;
  readonly siteCache: SiteCache;
  readonly siteSubscription: SiteSubscription;
  readonly routeMemory: RouteMemory;
  readonly commandMonitor: CommandMonitor;
  readonly pushRegistration: PushRegistration;
  readonly notificationInbox: NotificationInbox;
}

/** Wires the services together. Nothing runs until `startServices`. */
export function createServices(adapters: PlatformAdapters, settings: AppSettings): Services {
  const offlineCache = new OfflineCache(adapters.cacheStorage);
  const revocationQueue = new RevocationQueue(adapters);
  const session = new SessionManager(adapters, settings, offlineCache, revocationQueue);
  const { apiClient } = session;
  const queryClient = createQueryClient();
  const serverClock = new ServerClock();
  const serverMessages = new ServerMessageBus();
  const siteCache = new SiteCache({ apiClient, offlineCache, serverClock });
  const siteSubscription = new SiteSubscription(siteCache);
  const connection = new ConnectionManager({
    adapters,
    session,
    siteSubscription,
    serverClock,
    serverMessages,
    queryClient,
  });
  return {
    adapters,
    settings,
    apiClient,
    queryClient,
    session,
    revocationQueue,
    connection,
    serverClock,
    serverMessages,
    offlineCache,
    siteCache,
    siteSubscription,
    routeMemory: new RouteMemory(adapters.preferenceStorage, session),
    commandMonitor: new CommandMonitor({ adapters, session, serverClock, serverMessages }),
    pushRegistration: new PushRegistration({ adapters, session, connection, queryClient }),
    notificationInbox: new NotificationInbox({ adapters, session, serverMessages }),
  };
}
