import type { DriverReading } from '../../../telemetry/reading.js';
import type { TagValue } from '../../../telemetry/readingSchemas.js';
import { DeviceError, type DriverTag } from '../../driver.js';
import { createBadReading, createValueDecoder } from '../../values/decodeValue.js';
import { encodeValue } from '../../values/encodeValue.js';
import { NUMERIC_TYPES, type NumericType } from '../../values/numericTypes.js';
import type { Metric } from './sparkplugPayload.js';

export const BOOLEAN_DATATYPE = 11;
const GOOD_QUALITY = 192;
const UNSUPPORTED_TYPE = 'This metric isn’t a number or an on/off value.';

const NUMERIC_TYPES_BY_DATATYPE: Readonly<Record<number, NumericType>> = {
  1: 'int8',
  2: 'int16',
  3: 'int32',
  4: 'int64',
  5: 'uint8',
  6: 'uint16',
  7: 'uint32',
  8: 'uint64',
  9: 'float32',
  10: 'float64',
};

export type MetricDecoder = (metric: Metric, timeMs: number | undefined) => DriverReading;

export function isSupportedDatatype(datatype = 0): boolean {
  return datatype === BOOLEAN_DATATYPE || datatype in NUMERIC_TYPES_BY_DATATYPE;
}

/** `datatype` comes from the birth message. Undefined if the metric carries no value of that type. */
function getRawValue(metric: Metric, datatype = 0): TagValue | undefined {
  if (metric.isNull) return undefined;
  if (datatype === BOOLEAN_DATATYPE) return metric.booleanValue;
  const numericType = NUMERIC_TYPES_BY_DATATYPE[datatype];
  if (!numericType) return undefined;
  const { isInteger, byteCount, min } = NUMERIC_TYPES[numericType];
  if (!isInteger) return metric.floatValue ?? metric.doubleValue;

  // Signed values travel as unsigned two's complement. Implementations disagree on which field holds UInt32.
  const bits = metric.intValue ?? metric.longValue;
  if (bits === undefined) return undefined;
  const bitCount = 8 * byteCount;
  return Number(min < 0 ? BigInt.asIntN(bitCount, BigInt(bits)) : BigInt.asUintN(bitCount, BigInt(bits)));
}

function hasGoodQuality({ properties }: Metric): boolean {
  const index = properties?.keys.indexOf('Quality') ?? -1;
  return index === -1 || properties?.values[index]?.intValue === GOOD_QUALITY;
}

export function createMetricDecoder(tag: DriverTag, datatype = 0): MetricDecoder {
  if (!isSupportedDatatype(datatype)) return () => createBadReading(tag.id, UNSUPPORTED_TYPE);
  const decodeValue = createValueDecoder(tag, NUMERIC_TYPES_BY_DATATYPE[datatype]);
  return (metric, timeMs) => {
    const rawValue = getRawValue(metric, datatype);
    if (rawValue === undefined) return createBadReading(tag.id, 'The device sent no value.', timeMs);
    const reading = decodeValue(rawValue, timeMs);
    return hasGoodQuality(metric)
      ? reading
      : { ...reading, quality: 'bad', cause: 'The device reports this value as bad.' };
  };
}

/** The value fields of a command for a metric of `datatype`. Throws a DeviceError if it cannot hold `value`. */
export function encodeMetricValue(tag: DriverTag, value: TagValue, datatype = 0): Metric {
  if (datatype === BOOLEAN_DATATYPE) {
    if (typeof value !== 'boolean')
      throw new DeviceError('This metric is on or off, and can’t hold a number.');
    return { datatype, booleanValue: value };
  }
  const numericType = NUMERIC_TYPES_BY_DATATYPE[datatype];
  if (!numericType) throw new DeviceError(UNSUPPORTED_TYPE);
  const { rawValue, problem } = encodeValue(value, tag.options, numericType);
  if (problem !== undefined) throw new DeviceError(problem);

  if (numericType === 'float32') return { datatype, floatValue: rawValue };
  if (numericType === 'float64') return { datatype, doubleValue: rawValue };
  // Eclipse Tahu, on which most edge nodes build, reads UInt32 from the 64-bit field.
  const isLong = numericType === 'uint32' || NUMERIC_TYPES[numericType].byteCount === 8;
  return isLong ? { datatype, longValue: String(rawValue) } : { datatype, intValue: rawValue >>> 0 };
}
