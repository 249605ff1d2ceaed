import { EthernetIP } from 'st-ethernet-ip';
import { RequestError } from '../polling/RequestError.js';
import { createRawBytes } from '../values/rawBytes.js';
import type { LogixAddress } from './logixAddress.js';
import { LITTLE_ENDIAN } from './logixValues.js';

const { MessageRouter, EPATH } = EthernetIP.CIP;
const { DATA, LOGICAL } = EPATH.segments;
const { services } = MessageRouter;

const REPLY_FLAG = 0x80;
const UNCONNECTED_SEND_SERVICE = 0x52;
const IDENTITY_CLASS = 1;
const MESSAGE_ROUTER_CLASS = 2;

const SUCCESS = 0x00;
const CONNECTION_FAILURE = 0x01;
const NO_RESOURCE = 0x02;
const PARTIAL_TRANSFER = 0x06;
const REPLY_TOO_LARGE = 0x11;
const EMBEDDED_SERVICE_ERROR = 0x1e;

const UNKNOWN_TAG =
  'The controller has no such tag. Check its name, its index and its External Access setting.';
const TAG_TOO_LARGE = 'This tag is too large to be one value. Name one of its members.';
const CAUSES_BY_STATUS: Readonly<Record<number, string>> = {
  0x04: UNKNOWN_TAG,
  0x05: UNKNOWN_TAG,
  [PARTIAL_TRANSFER]: TAG_TOO_LARGE,
  0x08: 'The controller doesn’t support this request.',
  0x0f: 'The controller doesn’t allow this. Check the tag’s External Access setting.',
  0x10: 'The controller doesn’t allow this in its current mode.',
  [REPLY_TOO_LARGE]: TAG_TOO_LARGE,
};

function encodeUint16(value: number): Buffer {
  return createRawBytes(value, 'uint16', LITTLE_ENDIAN);
}

function createTagPath({ segments }: LogixAddress): Buffer {
  // The library takes any text that converts to a number for an index. Logix ignores the case of a name.
  const texts = segments.map((segment) => (segment === 'Infinity' ? 'INFINITY' : String(segment)));
  return Buffer.concat(texts.map((text) => DATA.build(text)));
}

function createObjectPath(classId: number): Buffer {
  return Buffer.concat([
    LOGICAL.build(LOGICAL.types.ClassID, classId),
    LOGICAL.build(LOGICAL.types.InstanceID, 1),
  ]);
}

export function createIdentityRequest(): Buffer {
  return MessageRouter.build(services.GET_ATTRIBUTE_ALL, createObjectPath(IDENTITY_CLASS), Buffer.alloc(0));
}

export function createReadRequest(address: LogixAddress): Buffer {
  return MessageRouter.build(services.READ_TAG, createTagPath(address), encodeUint16(1));
}

export function createWriteRequest(address: LogixAddress, typeCode: number, bytes: Buffer): Buffer {
  const data = Buffer.concat([encodeUint16(typeCode), encodeUint16(1), bytes]);
  return MessageRouter.build(services.WRITE_TAG, createTagPath(address), data);
}

/** The controller applies the masks itself, so the other bits cannot be overwritten with older values. */
export function createBitWriteRequest(
  address: LogixAddress,
  { byteCount, bitIndex, value }: { byteCount: number; bitIndex: number; value: boolean },
): Buffer {
  const bitMask = Buffer.alloc(byteCount);
  bitMask.writeUInt8(1 << (bitIndex & 7), bitIndex >> 3);
  const orMask = value ? bitMask : Buffer.alloc(byteCount);
  const andMask = bitMask.map((byte) => (value ? 0xff : ~byte));
  const data = Buffer.concat([encodeUint16(byteCount), orMask, andMask]);
  return MessageRouter.build(services.READ_MODIFY_WRITE_TAG, createTagPath(address), data);
}

export function createBatchRequest(requests: readonly Buffer[]): Buffer {
  const offsets: number[] = [];
  let offset = 2 + 2 * requests.length;
  for (const request of requests) {
    offsets.push(offset);
    offset += request.length;
  }
  const data = Buffer.concat([encodeUint16(requests.length), ...offsets.map(encodeUint16), ...requests]);
  return MessageRouter.build(services.MULTIPLE_SERVICE_PACKET, createObjectPath(MESSAGE_ROUTER_CLASS), data);
}

/** The embedded responses in the data of a batch response. */
export function splitBatchResponse(data: Buffer): Buffer[] {
  const offsets = Array.from({ length: data.readUInt16LE() }, (_, index) => data.readUInt16LE(2 + 2 * index));
  return offsets.map((offset, index) => data.subarray(offset, offsets[index + 1]));
}

/** True if the data of `response` did not fit into the message. */
export function isTruncatedResponse(response: Buffer): boolean {
  return [PARTIAL_TRANSFER, REPLY_TOO_LARGE].includes(MessageRouter.parse(response).generalStatusCode);
}

/** The data of the response to `request`. Throws a RequestError if its status is a failure. */
export function readResponseData(request: Buffer, response: Buffer): Buffer {
  const { service, generalStatusCode: status, data } = MessageRouter.parse(response);
  const requestService = request.readUInt8();
  if (status !== SUCCESS && service === (UNCONNECTED_SEND_SERVICE | REPLY_FLAG)) {
    // The route failed, which includes a timeout after the request was passed on.
    if (status === CONNECTION_FAILURE)
      throw new RequestError('unanswered', 'No controller answers in that slot.');
  } else if (service !== (requestService | REPLY_FLAG)) {
    throw new RangeError(
      `The response's service ${service} does not match the request service ${requestService}`,
    );
  }

  if (status === SUCCESS) return data;
  if (status === EMBEDDED_SERVICE_ERROR && requestService === services.MULTIPLE_SERVICE_PACKET) return data;
  if (status === NO_RESOURCE) throw new RequestError('undelivered', 'The controller is too busy to answer.');
  const code = `0x${status.toString(16).toUpperCase().padStart(2, '0')}`;
  throw new RequestError(
    'refused',
    CAUSES_BY_STATUS[status] ?? `The controller refused the request (CIP status ${code}).`,
  );
}
