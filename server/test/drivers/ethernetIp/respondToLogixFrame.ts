import { EthernetIP } from 'st-ethernet-ip';
import { splitBatchResponse } from '../../../src/drivers/ethernetIp/cipMessages.js';

const REGISTER_SESSION = 0x65;
const READ_TAG = 0x4c;
const MULTIPLE_SERVICE_PACKET = 0x0a;
const DINT = 0xc4;
/** Where an Unconnected Send frame has the length of its embedded request, which follows it. */
const EMBEDDED_LENGTH_OFFSET = 48;

export function getEmbeddedRequest(frame: Buffer) {
  const startOffset = EMBEDDED_LENGTH_OFFSET + 2;
  return frame.subarray(startOffset, startOffset + frame.readUInt16LE(EMBEDDED_LENGTH_OFFSET));
}

function respondToRequest(request: Buffer, value: number): Buffer {
  const service = request.readUInt8(0);
  const pathWordCount = request.readUInt8(1);
  const header = Buffer.of(service | 0x80, 0, 0, 0);
  if (service === READ_TAG) return Buffer.concat([header, Buffer.of(DINT, 0, value, 0, 0, 0)]);
  if (service !== MULTIPLE_SERVICE_PACKET) return header;

  // A batch has the same layout in both directions.
  const responses = splitBatchResponse(request.subarray(2 + 2 * pathWordCount)).map((part) =>
    respondToRequest(part, value),
  );
  const offsets = responses.map((response, index) => 2 + 2 * responses.length + index * response.length);
  return Buffer.concat([
    header,
    Buffer.from(Uint16Array.of(responses.length, ...offsets).buffer),
    ...responses,
  ]);
}

/** A minimal stand-in for a controller, for what cpppo lacks. Every tag is a DINT holding `value`, up to 255. */
export function respondToLogixFrame(frame: Buffer, value: number) {
  if (frame.readUInt16LE() === REGISTER_SESSION) return Buffer.from(frame).fill(1, 4, 5);
  return EthernetIP.encapsulation.sendRRData(1, respondToRequest(getEmbeddedRequest(frame), value));
}
