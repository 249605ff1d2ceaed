import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { PlatformAdapters, Unsubscribe } from '../../platform/PlatformAdapters';
import { registerPhone, unregisterPhone } from '../../protocol/generated';
import type { ConnectionManager } from '../connection/ConnectionManager';
import type { SessionManager } from '../session/SessionManager';

export const NOTIFICATION_SETTINGS_KEY = ['notificationSettings'];

const WAS_ASKED_KEY = 'notificationPermissionAsked';

export interface PushState {
  /** `unavailable`: permitted, but this build or phone has no push service. */
  readonly status: 'unknown' | 'declined' | 'unavailable' | 'available';
}

interface PushRegistrationDependencies {
  readonly adapters: PlatformAdapters;
  readonly session: SessionManager;
  readonly connection: ConnectionManager;
  readonly queryClient: QueryClient;
}

/** Asks for the notification permission, and keeps the server's record of this phone in line with it. */
export class PushRegistration {
  readonly store = createStore<PushState>(() => ({ status: 'unknown' }));
  /** What the server last accepted in this session: a token, or null for "not reachable by push". */
  private reportedToken: string | null | undefined;
  private token: string | undefined;
  private pendingRefresh: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: PushRegistrationDependencies) {}

  start(): Unsubscribe {
    const { adapters, connection, session } = this.dependencies;
    const unsubscribers = [
      session.store.subscribe(({ user }, previous) => {
        if (user?.id === previous.user?.id) return;
        this.reportedToken = undefined;
        this.scheduleRefresh();
      }),
      connection.store.subscribe(({ status }, previous) => {
        if (status === 'online' && previous.status !== 'online') this.scheduleRefresh();
      }),
      // The user may return from the system settings with another permission.
      adapters.appState.subscribeToForeground((isForeground) => isForeground && this.scheduleRefresh()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** A refresh that fails is repeated at the next connection. */
  private scheduleRefresh(): void {
    this.pendingRefresh = this.pendingRefresh.then(() => this.refreshRegistration()).catch(() => undefined);
  }

  private async refreshRegistration(): Promise<void> {
    const { adapters, session, queryClient } = this.dependencies;
    const userId = session.store.getState().user?.id;
    if (userId === undefined) return;
    const isPermitted = await this.obtainPermission();
    if (!isPermitted) this.store.setState({ status: 'declined' });
    const pushToken = await adapters.notifications.getPushToken();
    if (isPermitted) this.store.setState({ status: pushToken ? 'available' : 'unavailable' });
    this.token = pushToken?.token ?? this.token;

    // A token that is missing for the moment, as without a network, must not remove a working registration.
    const body = isPermitted ? pushToken : null;
    if (isPermitted && !body) return;
    if ((body?.token ?? null) === this.reportedToken || session.store.getState().user?.id !== userId) return;
    const client = session.apiClient;
    // Unregistering makes the server send critical alarms by email instead.
    await (body ? registerPhone({ client, body }) : unregisterPhone({ client, body: { token: this.token } }));
    if (session.store.getState().user?.id === userId) this.reportedToken = body?.token ?? null;
    void queryClient.invalidateQueries({ queryKey: NOTIFICATION_SETTINGS_KEY });
  }

  /** Android reports "denied" before the first request too, so the app remembers whether it has asked. */
  private async obtainPermission(): Promise<boolean> {
    const { notifications, preferenceStorage } = this.dependencies.adapters;
    if (await notifications.isPermitted()) return true;
    if ((await preferenceStorage.getItem(WAS_ASKED_KEY)) !== null) return false;
    await notifications.requestPermission();
    await preferenceStorage.setItem(WAS_ASKED_KEY, 'true');
    return notifications.isPermitted();
  }
}
