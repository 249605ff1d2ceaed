import { isBitArea, type ModbusArea } from '../../src/drivers/modbus/modbusAddress.js';
import { splitIntoWords } from '../../src/drivers/values/rawBytes.js';
import { joinWords } from './ModbusUnit.js';

/** Transaction id, protocol id, length and unit id. */
const HEADER_BYTE_COUNT = 7;
const LENGTH_FIELD_END = 6;

const AREAS_BY_FUNCTION_CODE: Readonly<Record<number, ModbusArea>> = {
  1: 'coil',
  2: 'discrete',
  3: 'holding',
  4: 'input',
  5: 'coil',
  6: 'holding',
  16: 'holding',
  22: 'holding',
};

export interface ModbusRequest {
  readonly unitId: number;
  readonly functionCode: number;
  /** Undefined for a function that the simulator lacks. */
  readonly area: ModbusArea | undefined;
  readonly offset: number;
  readonly count: number;
  /** What a write carries: the words, 0 or 1 for a coil, or the AND and OR masks of function 22. */
  readonly words?: readonly number[];
}

/** The length of the frame at the start of `bytes`, once its header has arrived. */
export function getFrameLength(bytes: Buffer): number | undefined {
  return bytes.length < HEADER_BYTE_COUNT ? undefined : LENGTH_FIELD_END + bytes.readUInt16BE(4);
}

/** Throws a RangeError for a truncated frame. */
export function parseRequest(frame: Buffer): ModbusRequest {
  const pdu = frame.subarray(HEADER_BYTE_COUNT);
  const functionCode = pdu.readUInt8(0);
  const area = AREAS_BY_FUNCTION_CODE[functionCode];
  const request = { unitId: frame.readUInt8(6), functionCode, area, offset: pdu.readUInt16BE(1) };
  switch (functionCode) {
    case 5:
      return { ...request, count: 1, words: [Number(pdu.readUInt16BE(3) !== 0)] };
    case 6:
    case 22:
      return { ...request, count: 1, words: splitIntoWords(pdu.subarray(3)) };
    case 16:
      return { ...request, count: pdu.readUInt16BE(3), words: splitIntoWords(pdu.subarray(6)) };
    default:
      return { ...request, count: pdu.readUInt16BE(3) };
  }
}

function createResponse(requestFrame: Buffer, pdu: Buffer): Buffer {
  const frame = Buffer.concat([requestFrame.subarray(0, HEADER_BYTE_COUNT), pdu]);
  frame.writeUInt16BE(frame.length - LENGTH_FIELD_END, 4);
  return frame;
}

function packBits(bits: readonly number[]): Buffer {
  const bytes = Buffer.alloc(Math.ceil(bits.length / 8));
  bits.forEach((bit, index) =>
    bytes.writeUInt8(bytes.readUInt8(index >> 3) | (bit << (index & 7)), index >> 3),
  );
  return bytes;
}

export function createReadResponse(requestFrame: Buffer, area: ModbusArea, words: readonly number[]): Buffer {
  const data = isBitArea(area) ? packBits(words) : joinWords(words);
  const functionCode = requestFrame.readUInt8(HEADER_BYTE_COUNT);
  return createResponse(requestFrame, Buffer.concat([Buffer.of(functionCode, data.length), data]));
}

/** The response to a write echoes its request, without the data in the case of function 16. */
export function createWriteResponse(requestFrame: Buffer): Buffer {
  const pdu = requestFrame.subarray(HEADER_BYTE_COUNT);
  return createResponse(requestFrame, pdu[0] === 16 ? pdu.subarray(0, 5) : pdu);
}

export function createExceptionResponse(requestFrame: Buffer, exceptionCode: number): Buffer {
  return createResponse(
    requestFrame,
    Buffer.of(requestFrame.readUInt8(HEADER_BYTE_COUNT) | 0x80, exceptionCode),
  );
}
