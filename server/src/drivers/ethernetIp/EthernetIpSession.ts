import type { Socket } from 'node:net';
import { EthernetIP } from 'st-ethernet-ip';
import type { Endpoint } from '../driver.js';
import { createFrameSplitter } from '../network/createFrameSplitter.js';
import { connectSocket, type SessionLifetime } from '../polling/sessionSocket.js';
import { readResponseData } from './cipMessages.js';

const { encapsulation, CIP } = EthernetIP;

const HEADER_BYTE_COUNT = 24;
/** The interface handle and the timeout, which precede the items of a SendRRData frame. */
const ITEM_LIST_OFFSET = 6;
const ITEM_COUNT = 2;
const BACKPLANE_PORT = 1;
/** Shorter than the link's response timeout, so that the chassis drops a request before the server times out. */
const ROUTING_TIMEOUT_MS = 1500;

export function getEncapsulationFrameLength(bytes: Buffer): number | undefined {
  return bytes.length < HEADER_BYTE_COUNT ? undefined : HEADER_BYTE_COUNT + bytes.readUInt16LE(2);
}

/**
 * Unconnected CIP requests to the controller in one slot, one at a time. It uses the library's codecs and not
 * its Controller, which has one port for the whole process and throws inside its socket's listener on a
 * short frame. The link that owns the session applies the timeouts.
 */
export class EthernetIpSession {
  private sessionHandle = 0;
  private resolveFrame: ((frame: Buffer) => void) | undefined;

  private constructor(
    private readonly socket: Socket,
    private readonly route: Buffer,
  ) {
    const splitFrames = createFrameSplitter(getEncapsulationFrameLength);
    socket.on('data', (chunk: Buffer) => {
      for (const frame of splitFrames(chunk)) this.resolveFrame?.(frame);
    });
  }

  static async open(endpoint: Endpoint, slot: number, lifetime: SessionLifetime): Promise<EthernetIpSession> {
    const route = CIP.EPATH.segments.PORT.build(BACKPLANE_PORT, slot);
    const session = new EthernetIpSession(await connectSocket(endpoint, lifetime), route);
    session.sessionHandle = (await session.exchangeFrames(encapsulation.registerSession())).session;
    return session;
  }

  /** Resolves with the data of the response. */
  async sendRequest(request: Buffer): Promise<Buffer> {
    const message = CIP.UnconnectedSend.build(request, this.route, ROUTING_TIMEOUT_MS);
    const { data } = await this.exchangeFrames(encapsulation.sendRRData(this.sessionHandle, message));
    const itemList = data.subarray(ITEM_LIST_OFFSET);
    // The library allocates whatever the item count and lengths claim, and pads a short item with zeros.
    const [, item] = itemList.readUInt16LE() === ITEM_COUNT ? encapsulation.CPF.parse(itemList) : [];
    if (!item?.data.equals(itemList.subarray(-item.length)))
      throw new RangeError('The response has no complete data item');
    return readResponseData(request, item.data);
  }

  private async exchangeFrames(request: Buffer): Promise<EthernetIP.encapsulation.EncapsulationData> {
    const frame = await new Promise<Buffer>((resolve) => {
      this.resolveFrame = resolve;
      this.socket.write(request);
    });
    const response = encapsulation.header.parse(frame);
    if (response.statusCode !== 0 || response.commandCode !== request.readUInt16LE()) {
      throw new RangeError(
        `The response has command ${response.commandCode} and status ${response.statusCode}`,
      );
    }
    return response;
  }
}
