import { Socket } from 'node:net';
import { ClientTCP_transport } from 'node-opcua-transport';

/** The library's TCP transport, which can also end its connection with a reset. */
export class ResettableTransport extends ClientTCP_transport {
  /** After an orderly close, the kernel would go on retransmitting an unacknowledged write. */
  resetConnection(): void {
    if (this._socket instanceof Socket && this._socket.readyState === 'open') this._socket.resetAndDestroy();
  }
}
