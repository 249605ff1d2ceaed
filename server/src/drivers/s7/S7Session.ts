import type { Socket } from 'node:net';
import type { Endpoint } from '../driver.js';
import { createFrameSplitter } from '../network/createFrameSplitter.js';
import { CONNECTION_CLOSED, INVALID_RESPONSE } from '../network/socketErrors.js';
import { RequestError, type RequestFailure } from '../polling/RequestError.js';
import { connectSocket, type SessionLifetime } from '../polling/sessionSocket.js';
import type { S7Address } from './s7Address.js';
import { findHeaderError, findItemError } from './s7Errors.js';
import { SingleUseS7Client } from './SingleUseS7Client.js';

/** Longer than the link's timeouts, which are the ones that apply. */
const LIBRARY_TIMEOUT_MS = 60_000;
/** Some PLCs acknowledge a request with an empty frame before they respond to it. */
const EMPTY_FRAME_LENGTH = 7;
const HANDSHAKE_REFUSED =
  'The PLC refused the connection. Check the rack and slot, and that it has a free connection.';

export interface CpuPosition {
  readonly rack: number;
  readonly slot: number;
}

type ByteRange = Pick<S7Address, 'area' | 'offset' | 'length'>;

export function getS7FrameLength(bytes: Buffer): number | undefined {
  return bytes.length < 4 ? undefined : bytes.readUInt16BE(2);
}

/** Only bytes and bits go through the library, so that values are converted as for every other driver. */
function formatByteRange({ area, offset, length }: ByteRange): string {
  return area.startsWith('DB') ? `${area},B${offset}.${length}` : `${area}B${offset}.${length}`;
}

function formatBit({ area, offset, bitIndex }: S7Address): string {
  return area.startsWith('DB') ? `${area},X${offset}.${bitIndex}` : `${area}${offset}.${bitIndex}`;
}

/** S7 requests on one socket, one at a time. The link that owns the session applies the timeouts. */
export class S7Session {
  private readonly client: SingleUseS7Client;
  private readonly splitFrames = createFrameSplitter(getS7FrameLength);
  private rejectRequest: ((error: RequestError) => void) | undefined;
  private endCause: string | undefined;

  private constructor(
    socket: Socket,
    private readonly lifetime: SessionLifetime,
  ) {
    this.client = new SingleUseS7Client({
      sendFrame: (frame) => socket.write(frame),
      onProtocolError: () => this.endSession('unanswered', INVALID_RESPONSE),
    });
    socket.on('data', (chunk: Buffer) => this.receiveChunk(chunk));
    lifetime.signal.addEventListener('abort', () => this.client.dispose());
  }

  static async open(
    endpoint: Endpoint,
    cpu: CpuPosition,
    { signal, onClosed }: SessionLifetime,
  ): Promise<S7Session> {
    let isInHandshake = true;
    const lifetime = {
      signal,
      // A PLC responds to a wrong rack or slot by closing the connection.
      onClosed: (cause: string) =>
        onClosed(isInHandshake && cause === CONNECTION_CLOSED ? HANDSHAKE_REFUSED : cause),
    };
    const session = new S7Session(await connectSocket(endpoint, lifetime), lifetime);
    await session.runRequest<unknown>((resolve) =>
      session.client.initiateConnection({ ...cpu, timeout: LIBRARY_TIMEOUT_MS }, resolve),
    );
    isInHandshake = false;
    return session;
  }

  async readBytes(range: ByteRange): Promise<Buffer> {
    const address = formatByteRange(range);
    const value = await this.runRequest<unknown>((resolve) => {
      this.client.removeItems();
      this.client.addItems(address);
      this.client.readAllItems((hasBadQuality, values) =>
        resolve(hasBadQuality ? undefined : values[address]),
      );
    });
    const bytes = [value].flat().filter((byte) => typeof byte === 'number');
    if (bytes.length !== range.length)
      throw new RangeError(`The read of ${address} gave ${bytes.length} bytes`);
    return Buffer.from(bytes);
  }

  writeBytes(range: ByteRange, bytes: Buffer): Promise<void> {
    return this.writeItem(formatByteRange(range), bytes.length === 1 ? bytes.readUInt8() : [...bytes]);
  }

  /** The PLC changes the one bit itself, and leaves the rest of its byte alone. */
  writeBit(address: S7Address, value: boolean): Promise<void> {
    return this.writeItem(formatBit(address), value);
  }

  private async writeItem(address: string, value: boolean | number | number[]): Promise<void> {
    const hasBadQuality = await this.runRequest<boolean>((resolve) =>
      this.client.writeItems(address, value, resolve),
    );
    if (hasBadQuality) throw new Error(`The write to ${address} got a malformed response`);
  }

  private runRequest<Result>(start: (resolve: (result: Result) => void) => void): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.endCause) throw new RequestError('undelivered', this.endCause);
      this.rejectRequest = reject;
      start(resolve);
    });
  }

  private receiveChunk(chunk: Buffer): void {
    try {
      for (const frame of this.splitFrames(chunk)) {
        if (this.endCause || frame.length === EMPTY_FRAME_LENGTH) continue;
        const headerError = findHeaderError(frame);
        if (headerError) return this.endSession('undelivered', headerError);
        const itemError = findItemError(frame);
        if (itemError) this.rejectRequest?.(itemError);
        this.client.receiveFrame(frame);
      }
    } catch {
      this.endSession('unanswered', INVALID_RESPONSE);
    }
  }

  private endSession(failure: RequestFailure, cause: string): void {
    if (this.endCause) return;
    this.endCause = cause;
    this.rejectRequest?.(new RequestError(failure, cause));
    // Deferred, so that a refused write is reported as refused, and not as disconnected.
    setImmediate(() => this.lifetime.onClosed(cause));
  }
}
