import type { SocketConnection, SocketHandlers } from '../../src/platform/PlatformAdapters';
import type { ClientMessage, LiveReading, ServerMessage } from '../../src/protocol/generated';
import { buildReading } from './builders';
import { filterBySite, type FakeData } from './fakeData';

const HEARTBEAT_INTERVAL_MS = 3000;
const CLOSE_CODE_ABNORMAL = 1006;

type Subscription = Extract<ClientMessage, { type: 'subscribe' }>;

interface FakeClient {
  readonly handlers: SocketHandlers;
  readonly heartbeatTimer: ReturnType<typeof setInterval>;
  subscription?: Subscription;
}

/** Responds to `subscribe` from `FakeData`, sends heartbeats, and replays the messages that a test scripts. */
export class FakeSocketServer {
  /** `silent` keeps sockets open and delivers nothing, like a dead link. */
  mode: 'reachable' | 'unreachable' | 'silent' = 'reachable';
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  isDatabaseAvailable = true;
  attemptCount = 0;
  private readonly clients = new Set<FakeClient>();

  constructor(private readonly data: FakeData) {}

  getOpenSocketCount(): number {
    return this.clients.size;
  }

  getSubscription(): Subscription | undefined {
    return [...this.clients].at(-1)?.subscription;
  }

  getServerTime(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  /** Wrap the call in `act`. */
  sendMessage(message: ServerMessage): void {
    for (const client of this.clients) this.deliverMessage(client, message);
  }

  /** Sends each reading in order, and keeps it for later snapshots. Wrap the call in `act`. */
  replayReadings(...script: Partial<LiveReading>[]): void {
    for (const step of script) {
      const reading = buildReading({ ts: this.getServerTime(), receivedAt: this.getServerTime(), ...step });
      this.data.readings = [...this.data.readings.filter(({ tagId }) => tagId !== reading.tagId), reading];
      this.sendMessage({ type: 'reading', readings: [reading] });
    }
  }

  closeSockets(closeCode?: number): void {
    for (const client of this.clients) this.closeClient(client, closeCode);
  }

  readonly openSocket = (_url: string, handlers: SocketHandlers): SocketConnection => {
    this.attemptCount += 1;
    const client: FakeClient = {
      handlers,
      heartbeatTimer: setInterval(() => this.sendHeartbeat(client), HEARTBEAT_INTERVAL_MS),
    };
    this.clients.add(client);
    void Promise.resolve().then(() => this.acceptClient(client));
    return {
      sendText: (text) =>
        void Promise.resolve(JSON.parse(text) as ClientMessage).then((message) =>
          this.handleMessage(client, message),
        ),
      close: () => this.closeClient(client),
    };
  };

  private acceptClient(client: FakeClient): void {
    if (this.mode === 'unreachable') this.closeClient(client);
    if (this.mode !== 'reachable' || !this.clients.has(client)) return;
    client.handlers.onOpen();
    this.sendHeartbeat(client);
  }

  private closeClient(client: FakeClient, closeCode = CLOSE_CODE_ABNORMAL): void {
    clearInterval(client.heartbeatTimer);
    if (this.clients.delete(client)) client.handlers.onClose(closeCode);
  }

  private handleMessage(client: FakeClient, message: ClientMessage): void {
    const previousSiteId = client.subscription?.siteId;
    client.subscription = message.type === 'subscribe' ? message : undefined;
    if (!client.subscription) return;
    const { siteId, tagIds } = client.subscription;
    this.deliverMessage(client, {
      type: 'snapshot',
      siteId,
      serverTime: this.getServerTime(),
      readings: this.data.readings.filter(({ tagId }) => tagIds?.includes(tagId) ?? true),
      ...(siteId !== previousSiteId && {
        devices: filterBySite(this.data.devices, siteId).map(
          ({ id, online, lastSeen, offlineSince, offlineCause, untrustedFingerprint }) => ({
            deviceId: id,
            online,
            lastSeen,
            offlineSince,
            offlineCause,
            untrustedFingerprint,
          }),
        ),
        alarms: filterBySite(this.data.alarms, siteId),
        commands: filterBySite(this.data.commands, siteId),
      }),
    });
  }

  private sendHeartbeat(client: FakeClient): void {
    const { isDatabaseAvailable } = this;
    this.deliverMessage(client, { type: 'heartbeat', serverTime: this.getServerTime(), isDatabaseAvailable });
  }

  private deliverMessage(client: FakeClient, message: ServerMessage): void {
    if (this.mode === 'reachable' && this.clients.has(client))
      client.handlers.onMessage(JSON.stringify(message));
  }
}
