import Big from 'big.js';
import type { TagValue } from '../../telemetry/readingSchemas.js';
import { normalizeFloat32, NUMERIC_TYPES, type NumericType } from './numericTypes.js';
import { createScaler, type Scaling, unscaleValue } from './scaling.js';

const WRITE_TOLERANCE = 0.005;

/** `problem` is a sentence for the user. */
type EncodedValue =
  | { readonly rawValue: number; readonly problem?: undefined }
  | { readonly rawValue?: undefined; readonly problem: string };

/** True if `actual` is within 0.5 % of `requested`, inclusive. Both must be finite. */
export function isWithinWriteTolerance(actual: number, requested: number): boolean {
  return Big(actual).minus(requested).abs().lte(Big(requested).abs().times(WRITE_TOLERANCE));
}

/** The raw number to write for `value`. A bool becomes 0 or 1, unscaled. */
export function encodeValue(value: TagValue, scaling: Scaling, numericType: NumericType): EncodedValue {
  if (typeof value === 'boolean') return { rawValue: Number(value) };
  if (!Number.isFinite(value)) return { problem: 'The value must be a number.' };

  const { isInteger, min, max } = NUMERIC_TYPES[numericType];
  const scaleValue = createScaler(scaling);
  const exactRawValue = unscaleValue(value, scaling);
  // Adding 0 turns -0 into 0.
  const rawValue = (isInteger ? Math.round(exactRawValue) : exactRawValue) + 0;
  if (rawValue < min || rawValue > max) {
    const [lowest, highest] = [min, max].map(scaleValue).sort((first, second) => first - second);
    return { problem: `The device can only hold values from ${lowest} to ${highest} here.` };
  }

  const storedValue = scaleValue(numericType === 'float32' ? normalizeFloat32(rawValue) : rawValue);
  if (Number.isFinite(storedValue) && isWithinWriteTolerance(storedValue, value)) return { rawValue };
  const step = isInteger ? `holds this value in steps of ${Math.abs(scaling.scale ?? 1)}` : 'is less precise';
  return { problem: `The device ${step}, so ${value} would become ${storedValue}.` };
}
