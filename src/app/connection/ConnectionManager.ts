import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { buildSocketUrl } from '../../config/serverAddress';
import type { PlatformAdapters, Unsubscribe } from '../../platform/PlatformAdapters';
import { isRefusalWithStatus } from '../../protocol/apiErrors';
import type { ServerMessage } from '../../protocol/generated';
import { RealtimeSocket } from '../../protocol/RealtimeSocket';
import type { ServerMessageBus } from '../events/ServerMessageBus';
import type { ServerClock } from '../live/ServerClock';
import type { SessionManager } from '../session/SessionManager';
import type { SiteSubscription } from '../site/SiteSubscription';

interface ConnectionState {
  /** `connecting` has no evidence either way. `offline` follows netinfo, a failed attempt or lost heartbeats. */
  readonly status: 'connecting' | 'online' | 'offline';
  readonly isDatabaseAvailable: boolean;
}

interface ConnectionDependencies {
  readonly adapters: PlatformAdapters;
  readonly session: SessionManager;
  readonly siteSubscription: SiteSubscription;
  readonly serverClock: ServerClock;
  readonly serverMessages: ServerMessageBus;
  readonly queryClient: QueryClient;
}

/** Keeps the socket open while a user is signed in, the app is in the foreground and the phone has a network. */
export class ConnectionManager {
  readonly store = createStore<ConnectionState>(() => ({ status: 'connecting', isDatabaseAvailable: true }));
  private readonly socket: RealtimeSocket;
  private isSocketStarted = false;
  private hasNetwork = true;
  private hasMissedEvents = false;

  constructor(private readonly dependencies: ConnectionDependencies) {
    this.socket = new RealtimeSocket({
      openSocket: dependencies.adapters.network.openSocket,
      getSocketUrl: () => this.getSocketUrl(),
      onOpen: () => this.handleOpen(),
      onMessage: (message) => this.handleMessage(message),
      onFailure: () => this.markDisconnected('offline'),
    });
  }

  start(): Unsubscribe {
    const { adapters, session, serverClock } = this.dependencies;
    const unsubscribers = [
      session.store.subscribe(() => this.updateSocket()),
      adapters.appState.subscribeToForeground(() => this.updateSocket()),
      adapters.network.subscribeToConnectivity((isConnected) => {
        this.hasNetwork = isConnected;
        this.updateSocket();
      }),
    ];
    this.updateSocket();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      serverClock.stopTicking();
      this.stopSocket();
    };
  }

  /** Skips the backoff delay, for Retry and pull-to-refresh. */
  reconnectIfOffline(): void {
    if (this.isSocketStarted && this.store.getState().status === 'offline') this.socket.start();
  }

  private updateSocket(): void {
    const { adapters, session, serverClock } = this.dependencies;
    const isActive = session.store.getState().user !== null && adapters.appState.isForeground();
    if (isActive) serverClock.startTicking();
    else serverClock.stopTicking();

    if (!isActive || !this.hasNetwork) {
      this.stopSocket();
    } else if (!this.isSocketStarted) {
      this.isSocketStarted = true;
      this.socket.start();
    }
  }

  private stopSocket(): void {
    this.isSocketStarted = false;
    this.socket.stop();
    this.markDisconnected(this.hasNetwork ? 'connecting' : 'offline');
  }

  private markDisconnected(status: 'connecting' | 'offline'): void {
    this.hasMissedEvents = this.dependencies.session.store.getState().user !== null;
    this.dependencies.siteSubscription.detachSocket();
    this.store.setState({ status });
  }

  /** A refused WebSocket handshake hides its status code, so an HTTP request checks and refreshes the token. */
  private async getSocketUrl(): Promise<string> {
    const { session } = this.dependencies;
    await session.reloadUser().catch((error: unknown) => {
      // The socket delivers live values while the server's database is unavailable.
      if (!isRefusalWithStatus(error, 503)) throw error;
    });
    return session.runAuthorized((token) =>
      Promise.resolve(buildSocketUrl(session.getServerAddress(), token)),
    );
  }

  private handleOpen(): void {
    const { siteSubscription, queryClient } = this.dependencies;
    this.store.setState({ status: 'online' });
    siteSubscription.attachSocket((message) => this.socket.sendMessage(message));
    if (this.hasMissedEvents) void queryClient.invalidateQueries();
    this.hasMissedEvents = false;
  }

  private handleMessage(message: ServerMessage): void {
    const { serverClock, siteSubscription, serverMessages } = this.dependencies;
    if (message.type === 'heartbeat' || message.type === 'snapshot')
      serverClock.synchronizeTime(message.serverTime);
    if (message.type === 'heartbeat')
      this.store.setState({ isDatabaseAvailable: message.isDatabaseAvailable });
    siteSubscription.handleMessage(message);
    serverMessages.publish(message);
  }
}
