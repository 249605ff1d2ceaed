import { EventEmitter } from 'node:events';
import NodeS7 from 'nodes7';

interface ClientHooks {
  readonly sendFrame: (frame: Buffer) => void;
  /** The library has rejected a response, and would now reconnect. */
  readonly onProtocolError: () => void;
}

/**
 * nodes7 without its transport. Left to itself it reconnects for ever, assumes that a TCP chunk is one frame,
 * and throws inside its socket's listener on a short one, which ends the process. It has no option for any
 * of this, so this subclass gives it a stand-in socket, to which the caller passes whole frames.
 */
export class SingleUseS7Client extends NodeS7 {
  private readonly transport: EventEmitter;

  constructor(private readonly hooks: ClientHooks) {
    super({ silent: true });
    this.transport = Object.assign(new EventEmitter(), {
      // The library reuses its request buffers.
      write: (frame: Buffer) => hooks.sendFrame(Buffer.from(frame)),
      end: hooks.onProtocolError,
      destroy: () => undefined,
    });
  }

  /** Throws if the library cannot parse `frame`. */
  receiveFrame(frame: Buffer): void {
    this.transport.emit('data', frame);
  }

  /** Cancels the library's timers. */
  dispose(): void {
    this.connectionCleanup();
  }

  protected override connectNow(): void {
    if (this.isoclient) return;
    this.isoclient = this.transport;
    this.onTCPConnect();
  }

  protected override connectionReset(): void {
    this.hooks.onProtocolError();
  }
}
