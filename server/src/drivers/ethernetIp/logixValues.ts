import type { TagValue } from '../../telemetry/readingSchemas.js';
import { RequestError } from '../polling/RequestError.js';
import { NUMERIC_TYPES, type NumericType } from '../values/numericTypes.js';
import { readRawNumber } from '../values/rawBytes.js';

export const BOOL_TYPE_CODE = 0xc1;
/** A BOOL array is served as 32-bit words, and an index then selects a word, not a bit. */
const BOOL_ARRAY_TYPE_CODE = 0xd3;
export const LITTLE_ENDIAN = 'DCBA';

const NUMERIC_TYPES_BY_CODE: Readonly<Record<number, NumericType>> = {
  [BOOL_TYPE_CODE]: 'uint8',
  0xc2: 'int8',
  0xc3: 'int16',
  0xc4: 'int32',
  0xc5: 'int64',
  0xc6: 'uint8',
  0xc7: 'uint16',
  0xc8: 'uint32',
  0xc9: 'uint64',
  0xca: 'float32',
  0xcb: 'float64',
};

/** A tag's value, in the type that the controller declares for it. */
interface LogixValue {
  readonly typeCode: number;
  readonly numericType: NumericType;
  readonly rawValue: TagValue;
}

/** `data` is that of a Read Tag response. Throws a refusal for a type that a tag cannot show. */
export function parseLogixValue(data: Buffer, bitIndex: number | undefined): LogixValue {
  const typeCode = data.readUInt16LE();
  const numericType = NUMERIC_TYPES_BY_CODE[typeCode];
  if (typeCode === BOOL_ARRAY_TYPE_CODE) {
    throw new RequestError(
      'refused',
      'An element of a BOOL array can’t be used. Copy it to a BOOL tag, or use a bit of a DINT.',
    );
  }
  if (!numericType) {
    throw new RequestError(
      'refused',
      'This tag is a structure or a text. Name one of its members, as in Timer.ACC.',
    );
  }

  const bytes = data.subarray(2);
  const rawNumber = readRawNumber(bytes, numericType, LITTLE_ENDIAN);
  const isBool = typeCode === BOOL_TYPE_CODE;
  // A controller sends true as 0xFF or as 1.
  if (bitIndex === undefined)
    return { typeCode, numericType, rawValue: isBool ? rawNumber !== 0 : rawNumber };

  const { isInteger, byteCount } = NUMERIC_TYPES[numericType];
  if (isBool || !isInteger || bitIndex >= 8 * byteCount)
    throw new RequestError('refused', `This tag has no bit ${bitIndex}.`);
  return { typeCode, numericType, rawValue: ((bytes.readUInt8(bitIndex >> 3) >> (bitIndex & 7)) & 1) === 1 };
}
