import { byteOrderSchema, rawTypeSchema } from '../driverOptions.js';
import type { TestRead } from '../inspectionSchemas.js';
import { normalizeFloat32, NUMERIC_TYPES } from './numericTypes.js';
import { readRawNumber } from './rawBytes.js';
import { createScaler, type Scaling } from './scaling.js';

/** One word has no word order. */
const SINGLE_WORD_BYTE_ORDERS = ['ABCD', 'BADC'] as const;

/** The scaled value of `bytes` in every raw type and byte order that fits, in a fixed order and unranked. */
export function listDecodings(bytes: Buffer, scaling: Scaling): NonNullable<TestRead['decodings']> {
  const scaleValue = createScaler(scaling);
  return rawTypeSchema.options.flatMap((rawType) => {
    const { byteCount } = NUMERIC_TYPES[rawType];
    if (byteCount > bytes.length) return [];
    return (byteCount === 2 ? SINGLE_WORD_BYTE_ORDERS : byteOrderSchema.options).map((byteOrder) => {
      const rawNumber = readRawNumber(bytes, rawType, byteOrder);
      const number = rawType === 'float32' ? normalizeFloat32(rawNumber) : rawNumber;
      const value = Number.isFinite(number) ? scaleValue(number) : NaN;
      return { rawType, byteOrder, value: Number.isFinite(value) ? value : null };
    });
  });
}
