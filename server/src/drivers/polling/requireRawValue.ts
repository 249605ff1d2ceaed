import type { TagValue } from '../../telemetry/readingSchemas.js';
import { encodeValue } from '../values/encodeValue.js';
import type { NumericType } from '../values/numericTypes.js';
import type { Scaling } from '../values/scaling.js';
import { RequestError } from './RequestError.js';

/** The raw number to send. Throws if it does not fit, since the libraries would truncate it silently. */
export function requireRawValue(value: TagValue, scaling: Scaling, numericType: NumericType): number {
  const { rawValue, problem } = encodeValue(value, scaling, numericType);
  if (problem !== undefined) throw new RequestError('undelivered', problem);
  return rawValue;
}
