import { once } from 'node:events';
import net from 'node:net';
import {
  createFrameSplitter,
  type FrameLengthReader,
} from '../../src/drivers/network/createFrameSplitter.js';
import { reservePort } from '../reservePort.js';

export interface FrameProtocol {
  readonly getFrameLength: FrameLengthReader;
  /** Undefined sends nothing. An error closes the connection, as a PLC does on a malformed frame. */
  respondToFrame(frame: Buffer): Buffer | undefined | Promise<Buffer | undefined>;
}

/** A loopback TCP server for a request-response protocol, which can restart on the same port. */
export class FrameServer {
  /** Connections accepted so far, open or not. */
  acceptedCount = 0;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, (socket) => this.acceptConnection(socket));

  /** A `port` of 0 takes a free one. */
  constructor(
    private readonly protocol: FrameProtocol,
    public port = 0,
  ) {}

  get connectionCount(): number {
    return this.sockets.size;
  }

  async start(): Promise<void> {
    this.port ||= await reservePort();
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private acceptConnection(socket: net.Socket): void {
    this.acceptedCount += 1;
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    const splitFrames = createFrameSplitter(this.protocol.getFrameLength);
    socket.on('data', (chunk: Buffer) => {
      for (const frame of splitFrames(chunk)) void this.respondToFrame(socket, frame);
    });
  }

  private async respondToFrame(socket: net.Socket, frame: Buffer): Promise<void> {
    try {
      const response = await this.protocol.respondToFrame(frame);
      if (response) socket.write(response);
    } catch {
      socket.destroy();
    }
  }
}
