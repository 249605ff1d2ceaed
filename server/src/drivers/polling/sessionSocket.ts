import { once } from 'node:events';
import net from 'node:net';
import type { Endpoint } from '../driver.js';
import { CONNECTION_CLOSED, describeSocketError } from '../network/socketErrors.js';

/** Ties a protocol session to the link that owns it. */
export interface SessionLifetime {
  /** Aborted when the link discards the session. */
  readonly signal: AbortSignal;
  readonly onClosed: (cause: string) => void;
}

function bindSocket(socket: net.Socket, { signal, onClosed }: SessionLifetime): void {
  socket.setNoDelay();
  socket.on('error', (error) => onClosed(describeSocketError(error)));
  socket.on('close', () => onClosed(CONNECTION_CLOSED));
  signal.addEventListener('abort', () => {
    // A reset empties the kernel's send buffer. After a normal close, TCP would keep retransmitting an
    // unanswered write, and deliver it when the network returns.
    if (socket.readyState === 'open') socket.resetAndDestroy();
    else socket.destroy();
  });
}

export async function connectSocket(
  { host, port }: Endpoint,
  lifetime: SessionLifetime,
): Promise<net.Socket> {
  const socket = net.connect({ host, port });
  bindSocket(socket, lifetime);
  await once(socket, 'connect');
  return socket;
}
