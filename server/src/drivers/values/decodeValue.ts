import type { DriverReading } from '../../telemetry/reading.js';
import type { TagValue } from '../../telemetry/readingSchemas.js';
import type { DriverTag } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { normalizeFloat32, NUMERIC_TYPES, type NumericType } from './numericTypes.js';
import { createScaler } from './scaling.js';

export type ValueDecoder = (rawValue: TagValue, deviceTimeMs?: number) => DriverReading;

export function createBadReading(tagId: string, cause: string, deviceTimeMs?: number): DriverReading {
  return { tagId, value: null, quality: 'bad', deviceTimeMs, cause };
}

export function convertToTestRead({ value, cause }: DriverReading): TestRead {
  return { value, cause };
}

/** Manuals give a sentinel as a bit pattern, so 0x80000000 must also match the int32 -2147483648. */
function convertSentinel(sentinel: number, numericType: NumericType): number {
  if (numericType === 'float32') return normalizeFloat32(sentinel);
  const { isInteger, byteCount, min, max } = NUMERIC_TYPES[numericType];
  if (!isInteger) return sentinel;
  const modulus = 2 ** (8 * byteCount);
  if (sentinel > max && sentinel < modulus) return sentinel - modulus;
  return sentinel < min && sentinel >= -modulus / 2 ? sentinel + modulus : sentinel;
}

/**
 * Turns a device's raw values into readings of `tag`: normalised, checked and scaled. A bool tag is true
 * for any value but 0. Create the decoder once per tag, since it precomputes the scaling.
 */
export function createValueDecoder(tag: DriverTag, numericType: NumericType = 'float64'): ValueDecoder {
  const { id: tagId, dataType, options } = tag;
  const scaleValue = createScaler(options);
  const sentinels = (options.invalidRawValues ?? []).map((value) => convertSentinel(value, numericType));

  return (rawValue, deviceTimeMs) => {
    const number = numericType === 'float32' ? normalizeFloat32(Number(rawValue)) : Number(rawValue);
    if (!Number.isFinite(number)) {
      return createBadReading(tagId, 'The device sent a value that isn’t a number.', deviceTimeMs);
    }
    if (sentinels.includes(number)) {
      return createBadReading(tagId, `The device sent ${number}, which is listed as invalid.`, deviceTimeMs);
    }
    if (dataType === 'bool') return { tagId, value: number !== 0, quality: 'good', deviceTimeMs };

    // Adding 0 turns -0 into 0.
    const value = scaleValue(number) + 0;
    return Number.isFinite(value)
      ? { tagId, value, quality: 'good', deviceTimeMs }
      : createBadReading(tagId, 'The value is too large once it is scaled.', deviceTimeMs);
  };
}
