import type { WebSocket } from 'ws';
import type { Actor } from '../access/permissions.js';
import type { ServerMessage } from './messageSchemas.js';

/** Above this backlog a client receives only each tag's latest reading, once it has caught up. */
const CONGESTED_BYTE_COUNT = 256 * 1024;
/** Above this backlog a client is disconnected, because alarm and command events cannot be skipped. */
const MAX_BACKLOG_BYTE_COUNT = 8 * 1024 * 1024;

export interface Subscription {
  readonly siteId: string;
  /** Undefined for every tag. */
  readonly tagIds: readonly string[] | undefined;
}

export class SocketClient {
  subscription: Subscription | undefined;
  /** Of the subscribed site. Every event is filtered by it. */
  visibleSectionIds: ReadonlySet<string> = new Set();
  /** Greater than 0 while `actor` is outdated and being read again. Nothing of the plant is sent then. */
  pendingReloadCount = 0;
  lastPongTimeMs = performance.now();
  /** Tags whose readings were withheld during congestion. */
  readonly withheldTagIds = new Set<string>();

  constructor(
    readonly socket: WebSocket,
    public actor: Actor,
  ) {}

  isCongested(): boolean {
    return this.socket.bufferedAmount > CONGESTED_BYTE_COUNT;
  }

  sendMessage(message: ServerMessage): void {
    this.sendJson(JSON.stringify(message));
  }

  sendJson(json: string): void {
    if (this.socket.bufferedAmount > MAX_BACKLOG_BYTE_COUNT) this.socket.terminate();
    else this.socket.send(json);
  }
}
