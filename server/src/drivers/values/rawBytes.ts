import type { ByteOrder } from '../driverOptions.js';
import { NUMERIC_TYPES, type NumericType } from './numericTypes.js';

interface BigEndianCodec {
  readNumber(bytes: Buffer): number;
  writeNumber(bytes: Buffer, value: number): void;
}

function createIntegerCodec(isSigned: boolean): BigEndianCodec {
  return {
    readNumber: (bytes) => (isSigned ? bytes.readIntBE(0, bytes.length) : bytes.readUIntBE(0, bytes.length)),
    writeNumber: (bytes, value) =>
      isSigned ? bytes.writeIntBE(value, 0, bytes.length) : bytes.writeUIntBE(value, 0, bytes.length),
  };
}

const CODECS: Readonly<Record<NumericType, BigEndianCodec>> = {
  int8: createIntegerCodec(true),
  uint8: createIntegerCodec(false),
  int16: createIntegerCodec(true),
  uint16: createIntegerCodec(false),
  int32: createIntegerCodec(true),
  uint32: createIntegerCodec(false),
  int64: {
    readNumber: (bytes) => Number(bytes.readBigInt64BE()),
    writeNumber: (bytes, value) => bytes.writeBigInt64BE(BigInt(value)),
  },
  uint64: {
    readNumber: (bytes) => Number(bytes.readBigUInt64BE()),
    writeNumber: (bytes, value) => bytes.writeBigUInt64BE(BigInt(value)),
  },
  float32: {
    readNumber: (bytes) => bytes.readFloatBE(),
    writeNumber: (bytes, value) => bytes.writeFloatBE(value),
  },
  float64: {
    readNumber: (bytes) => bytes.readDoubleBE(),
    writeNumber: (bytes, value) => bytes.writeDoubleBE(value),
  },
};

/** Converts between `byteOrder` and big-endian; each conversion is its own inverse. Leaves `bytes` unchanged. */
function reorderBytes(bytes: Buffer, byteOrder: ByteOrder): Buffer {
  if (byteOrder === 'ABCD' || bytes.length === 1) return bytes;
  const copy = Buffer.from(bytes);
  switch (byteOrder) {
    case 'BADC':
      return copy.swap16();
    case 'DCBA':
      return copy.reverse();
    case 'CDAB':
      return copy.reverse().swap16();
  }
}

/** Reads the number at the start of `bytes`. Throws a RangeError if `bytes` is too short. */
export function readRawNumber(
  bytes: Buffer,
  numericType: NumericType,
  byteOrder: ByteOrder = 'ABCD',
): number {
  const { byteCount } = NUMERIC_TYPES[numericType];
  if (bytes.length < byteCount) {
    throw new RangeError(`${numericType} needs ${byteCount} bytes, but bytes.length is ${bytes.length}`);
  }
  return CODECS[numericType].readNumber(reorderBytes(bytes.subarray(0, byteCount), byteOrder));
}

export function createRawBytes(
  rawValue: number,
  numericType: NumericType,
  byteOrder: ByteOrder = 'ABCD',
): Buffer {
  const bytes = Buffer.alloc(NUMERIC_TYPES[numericType].byteCount);
  CODECS[numericType].writeNumber(bytes, rawValue);
  return reorderBytes(bytes, byteOrder);
}

/** The big-endian 16-bit words of `bytes`, as Modbus registers hold them. */
export function splitIntoWords(bytes: Buffer): number[] {
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) => bytes.readUInt16BE(2 * index));
}
