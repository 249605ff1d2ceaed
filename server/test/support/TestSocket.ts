import { once } from 'node:events';
import WebSocket from 'ws';
import type { ServerMessage } from '../../src/realtime/messageSchemas.js';

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** A client of /ws that records every message. */
export class TestSocket {
  readonly messages: ServerMessage[] = [];
  readonly webSocket: WebSocket;
  readonly closeCode: Promise<number>;

  private constructor(url: string) {
    this.webSocket = new WebSocket(url);
    this.webSocket.on('message', (data) => this.messages.push(JSON.parse(data.toString())));
    this.closeCode = new Promise((resolve) => this.webSocket.on('close', resolve));
  }

  static async connect(serverUrl: string, accessToken: string) {
    const socket = new TestSocket(`${serverUrl.replace('http', 'ws')}/ws?token=${accessToken}`);
    await once(socket.webSocket, 'open');
    socket.webSocket.on('error', () => socket.webSocket.terminate());
    return socket;
  }

  listMessages<Type extends ServerMessage['type']>(type: Type) {
    return this.messages.filter((message): message is MessageOfType<Type> => message.type === type);
  }

  listReadings() {
    return this.listMessages('reading').flatMap((message) => message.readings);
  }

  /** Resolves with the first such message, whether it has arrived already or arrives later. */
  async waitForMessage<Type extends ServerMessage['type']>(
    type: Type,
    isMatch: (message: MessageOfType<Type>, index: number) => boolean = () => true,
  ) {
    for (;;) {
      const message = this.listMessages(type).find(isMatch);
      if (message) return message;
      await once(this.webSocket, 'message');
    }
  }

  /** Resolves with the snapshot. */
  subscribeToSite(siteId: string, tagIds?: string[]) {
    const snapshotIndex = this.listMessages('snapshot').length;
    this.webSocket.send(JSON.stringify({ type: 'subscribe', siteId, tagIds }));
    return this.waitForMessage('snapshot', (_message, index) => index === snapshotIndex);
  }

  /** Resolves once everything that the server has sent so far has arrived. For asserting that nothing was sent. */
  async waitForRoundTrip() {
    this.webSocket.ping();
    await once(this.webSocket, 'pong');
  }
}
