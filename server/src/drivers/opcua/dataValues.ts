import {
  DataType,
  type DataValue,
  type Variant,
  VariantArrayType,
  type VariantOptions,
} from 'node-opcua-client';
import type { DriverReading } from '../../telemetry/reading.js';
import type { TagValue } from '../../telemetry/readingSchemas.js';
import { DeviceError, type DriverTag } from '../driver.js';
import { createBadReading, createValueDecoder, type ValueDecoder } from '../values/decodeValue.js';
import { encodeValue } from '../values/encodeValue.js';
import { NUMERIC_TYPES, type NumericType } from '../values/numericTypes.js';
import { describeStatus, UNSUPPORTED_TYPE } from './opcErrors.js';

const NUMERIC_TYPES_BY_DATA_TYPE: Partial<Record<DataType, NumericType>> = {
  [DataType.SByte]: 'int8',
  [DataType.Byte]: 'uint8',
  [DataType.Int16]: 'int16',
  [DataType.UInt16]: 'uint16',
  [DataType.Int32]: 'int32',
  [DataType.UInt32]: 'uint32',
  [DataType.Int64]: 'int64',
  [DataType.UInt64]: 'uint64',
  [DataType.Float]: 'float32',
  [DataType.Double]: 'float64',
};

/** The library holds a 64-bit integer as its two unsigned halves. */
type Int64Words = [high: number, low: number];

/** `Variant` stands for an abstract type, whose values each name their own. */
export function isSupportedDataType(dataType: DataType): boolean {
  return (
    dataType === DataType.Boolean || dataType === DataType.Variant || dataType in NUMERIC_TYPES_BY_DATA_TYPE
  );
}

function getRawValue({ dataType, arrayType, value }: Variant): TagValue | undefined {
  if (arrayType !== VariantArrayType.Scalar) return undefined;
  if (dataType === DataType.Int64 || dataType === DataType.UInt64) {
    const [high, low] = value as Int64Words;
    return (dataType === DataType.Int64 ? high | 0 : high) * 2 ** 32 + low;
  }
  return typeof value === 'number' || typeof value === 'boolean' ? value : undefined;
}

/** Readings take the time of receipt: a constant value's source timestamp can be months old. */
export function createDataValueDecoder(tag: DriverTag): (dataValue: DataValue) => DriverReading {
  let decoder: { dataType: DataType; decodeValue: ValueDecoder } | undefined;
  return ({ value: variant, statusCode }) => {
    if (!statusCode.isGoodish()) return createBadReading(tag.id, describeStatus(statusCode));
    const { dataType } = variant;
    const rawValue = getRawValue(variant);
    if (rawValue === undefined) {
      return createBadReading(
        tag.id,
        dataType === DataType.Null ? 'The node has no value.' : UNSUPPORTED_TYPE,
      );
    }
    if (decoder?.dataType !== dataType) {
      decoder = { dataType, decodeValue: createValueDecoder(tag, NUMERIC_TYPES_BY_DATA_TYPE[dataType]) };
    }
    return decoder.decodeValue(rawValue);
  };
}

/** Throws a DeviceError if a node of `dataType` cannot hold `value`. */
export function encodeVariant(tag: DriverTag, value: TagValue, dataType: DataType): VariantOptions {
  const scalar = { dataType, arrayType: VariantArrayType.Scalar };
  if (dataType === DataType.Boolean) {
    if (typeof value !== 'boolean') throw new DeviceError('This node is on or off, and can’t hold a number.');
    return { ...scalar, value };
  }
  const numericType = NUMERIC_TYPES_BY_DATA_TYPE[dataType];
  if (!numericType) throw new DeviceError(UNSUPPORTED_TYPE);
  const { rawValue, problem } = encodeValue(value, tag.options, numericType);
  if (problem !== undefined) throw new DeviceError(problem);

  const { isInteger, byteCount } = NUMERIC_TYPES[numericType];
  if (!isInteger || byteCount < 8) return { ...scalar, value: rawValue };
  const words: Int64Words = [Math.floor(rawValue / 2 ** 32) >>> 0, rawValue >>> 0];
  return { ...scalar, value: words };
}
