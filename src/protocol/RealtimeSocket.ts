import { HEARTBEAT_TIMEOUT_MS } from '../config/timeouts';
import type { NetworkAdapter, SocketConnection } from '../platform/PlatformAdapters';
import { computeReconnectDelay } from './computeReconnectDelay';
import type { ClientMessage, ServerMessage } from './generated';

interface RealtimeSocketOptions {
  readonly openSocket: NetworkAdapter['openSocket'];
  /** Resolves to a URL with a valid access token. A rejection counts as a failed attempt. */
  readonly getSocketUrl: () => Promise<string>;
  readonly onMessage: (message: ServerMessage) => void;
  /** Called for every new connection. The server keeps no subscription between connections. */
  readonly onOpen: () => void;
  /** Called after a failed attempt or a heartbeat timeout. */
  readonly onFailure: () => void;
}

/** A connection that closes sooner than this counts as a failure, so that a flapping link backs off. */
const STABLE_CONNECTION_MS = 5000;
/** The server closes a healthy socket with it whenever its access token expires, which is not an outage. */
const CLOSE_CODE_UNAUTHORIZED = 4401;

function parseMessage(text: string): ServerMessage | null {
  try {
    return JSON.parse(text) as ServerMessage | null;
  } catch {
    return null;
  }
}

/** Keeps one WebSocket connected between `start` and `stop`. It never buffers an outgoing message. */
export class RealtimeSocket {
  private attempt: AbortController | null = null;
  private connection: SocketConnection | null = null;
  private openedAtMs: number | null = null;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RealtimeSocketOptions) {}

  start(): void {
    this.failureCount = 0;
    void this.connect();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.attempt?.abort();
    this.connection?.close();
    this.attempt = null;
    this.connection = null;
    this.openedAtMs = null;
  }

  sendMessage(message: ClientMessage): void {
    if (this.openedAtMs !== null) this.connection?.sendText(JSON.stringify(message));
  }

  private async connect(): Promise<void> {
    this.stop();
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    try {
      const url = await this.options.getSocketUrl();
      if (signal.aborted) return;
      this.restartHeartbeatTimer();
      this.connection = this.options.openSocket(url, {
        onOpen: () => signal.aborted || this.handleOpen(),
        onMessage: (text) => signal.aborted || this.handleMessage(text),
        onClose: (closeCode) => signal.aborted || this.handleClose(closeCode),
      });
    } catch {
      if (!signal.aborted) this.handleFailure();
    }
  }

  private handleOpen(): void {
    this.openedAtMs = performance.now();
    this.restartHeartbeatTimer();
    this.options.onOpen();
  }

  private handleMessage(text: string): void {
    this.restartHeartbeatTimer();
    const message = parseMessage(text);
    if (message) this.options.onMessage(message);
  }

  private handleClose(closeCode: number): void {
    const wasStable = this.openedAtMs !== null && performance.now() - this.openedAtMs >= STABLE_CONNECTION_MS;
    if (wasStable || closeCode === CLOSE_CODE_UNAUTHORIZED) {
      this.failureCount = 0;
      this.scheduleReconnect();
    } else {
      this.handleFailure();
    }
  }

  private handleFailure(): void {
    this.failureCount += 1;
    this.scheduleReconnect();
    this.options.onFailure();
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleFailure(), HEARTBEAT_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.stop();
    this.timer = setTimeout(
      () => void this.connect(),
      computeReconnectDelay(this.failureCount, Math.random()),
    );
  }
}
