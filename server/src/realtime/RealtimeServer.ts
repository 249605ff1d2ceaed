import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { type Actor, canViewScope } from '../access/permissions.js';
import type { SessionService } from '../auth/SessionService.js';
import { ApiError } from '../http/ApiError.js';
import { parseInput } from '../http/parseInput.js';
import type { PlantLock } from '../instance/PlantLock.js';
import { formatIsoTime } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { type ClientMessage, clientMessageSchema } from './messageSchemas.js';
import { type SiteChannelDependencies, SiteChannels } from './SiteChannels.js';
import { SocketClient } from './SocketClient.js';

const HEARTBEAT_INTERVAL_MS = 3000;
const PONG_TIMEOUT_MS = 60_000;
const MAX_MESSAGE_BYTE_COUNT = 1024 * 1024;
const CLOSE_CODE_TRY_AGAIN = 1013;
/** The token expired or its session ended: refresh, then connect again. */
const CLOSE_CODE_UNAUTHORIZED = 4401;

interface RealtimeDependencies extends SiteChannelDependencies {
  sessions: SessionService;
  plantLock: Pick<PlantLock, 'isHeld'>;
  logger: Logger;
}

export function refuseUpgrade(socket: Duplex, status: number): void {
  socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    socket.destroy(),
  );
}

function parseClientMessage(data: RawData): ClientMessage {
  return parseInput(clientMessageSchema, JSON.parse((data as Buffer).toString('utf8')));
}

/** The sockets at /ws: authentication, heartbeats and their end. */
export class RealtimeServer {
  private readonly socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTE_COUNT });
  private readonly clients = new Set<SocketClient>();
  private readonly channels: SiteChannels;
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(private readonly dependencies: RealtimeDependencies) {
    this.channels = new SiteChannels(dependencies);
  }

  start(): void {
    const { events } = this.dependencies;
    this.channels.start();
    this.heartbeatTimer = setInterval(
      () => this.clients.forEach((client) => this.checkClient(client)),
      HEARTBEAT_INTERVAL_MS,
    );
    events.on('sessionsEnded', ({ sessionIds }) => {
      for (const client of this.clients) {
        if (sessionIds.includes(client.actor.sessionId)) this.closeClient(client, CLOSE_CODE_UNAUTHORIZED);
      }
    });
    events.on('notificationDue', ({ userId, scope, notification }) => {
      for (const client of this.clients) {
        if (client.actor.userId !== userId || client.pendingReloadCount > 0) continue;
        if (!scope || canViewScope(client.actor, scope))
          client.sendMessage({ type: 'notification', notification });
      }
    });
    events.on('accessChanged', ({ userId }) => {
      for (const client of this.clients) {
        if (client.actor.userId === userId) void this.reloadPermissions(client);
      }
    });
  }

  stop(): void {
    clearInterval(this.heartbeatTimer);
    this.channels.stop();
    this.socketServer.close();
    for (const socket of this.socketServer.clients) socket.terminate();
  }

  getClientCount(): number {
    return this.clients.size;
  }

  async handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/ws') return refuseUpgrade(socket, 404);
    try {
      const actor = await this.dependencies.sessions.requireActor(
        new URLSearchParams(query).get('token') ?? '',
      );
      this.socketServer.handleUpgrade(request, socket, head, (webSocket) => this.addClient(webSocket, actor));
    } catch (error) {
      refuseUpgrade(socket, error instanceof ApiError ? error.status : 503);
    }
  }

  private addClient(socket: WebSocket, actor: Actor): void {
    const client = new SocketClient(socket, actor);
    this.clients.add(client);
    socket.on('message', (data) => this.handleMessage(client, data));
    socket.on('pong', () => (client.lastPongTimeMs = performance.now()));
    socket.on('error', (error) => this.dependencies.logger.debug({ err: error }, 'Socket failed'));
    socket.on('close', () => this.removeClient(client));
    this.checkClient(client);
  }

  private handleMessage(client: SocketClient, data: RawData): void {
    if (!this.clients.has(client)) return;
    let message: ClientMessage;
    try {
      message = parseClientMessage(data);
    } catch (error) {
      const reason = error instanceof ApiError ? error.reason : 'The message isn’t JSON.';
      return client.sendMessage({ type: 'refusal', code: 'invalid', reason });
    }
    if (message.type === 'unsubscribe') this.channels.unsubscribeClient(client);
    else this.channels.subscribeClient(client, { siteId: message.siteId, tagIds: message.tagIds });
  }

  private checkClient(client: SocketClient): void {
    const { clock, plantLock } = this.dependencies;
    const nowMs = clock.getTimeMs();
    if (client.actor.accessExpiresAtMs <= nowMs) return this.closeClient(client, CLOSE_CODE_UNAUTHORIZED);
    if (performance.now() - client.lastPongTimeMs > PONG_TIMEOUT_MS) return client.socket.terminate();
    client.socket.ping();
    client.sendMessage({
      type: 'heartbeat',
      serverTime: formatIsoTime(nowMs),
      isDatabaseAvailable: plantLock.isHeld(),
    });
  }

  private async reloadPermissions(client: SocketClient): Promise<void> {
    // Synchronous, so that no event passes under the previous grants.
    client.visibleSectionIds = new Set();
    client.pendingReloadCount += 1;
    try {
      const actor = await this.dependencies.sessions.reloadActor(client.actor.sessionId);
      if (!actor) return this.closeClient(client, CLOSE_CODE_UNAUTHORIZED);
      client.actor = { ...actor, accessExpiresAtMs: client.actor.accessExpiresAtMs };
      client.pendingReloadCount -= 1;
      if (client.pendingReloadCount === 0) this.channels.resynchronizeClient(client);
    } catch (error) {
      this.dependencies.logger.warn({ err: error }, 'Reloading a socket’s permissions failed');
      this.closeClient(client, CLOSE_CODE_TRY_AGAIN);
    }
  }

  private closeClient(client: SocketClient, closeCode: number): void {
    this.removeClient(client);
    client.socket.close(closeCode);
  }

  private removeClient(client: SocketClient): void {
    this.clients.delete(client);
    this.channels.unsubscribeClient(client);
  }
}
