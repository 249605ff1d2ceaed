import type { RawType } from '../driverOptions.js';

/** The raw types that an engineer can choose, and those that only a device can declare. */
export type NumericType = RawType | 'int8' | 'uint8' | 'int64' | 'uint64';

interface NumericTypeProperties {
  readonly byteCount: number;
  readonly isInteger: boolean;
  readonly min: number;
  readonly max: number;
}

const FLOAT32_MAX = 3.4028234663852886e38;

/** The 64-bit integer ranges end where a JavaScript number stops being exact. */
export const NUMERIC_TYPES: Readonly<Record<NumericType, NumericTypeProperties>> = {
  int8: { byteCount: 1, isInteger: true, min: -128, max: 127 },
  uint8: { byteCount: 1, isInteger: true, min: 0, max: 255 },
  int16: { byteCount: 2, isInteger: true, min: -32_768, max: 32_767 },
  uint16: { byteCount: 2, isInteger: true, min: 0, max: 65_535 },
  int32: { byteCount: 4, isInteger: true, min: -2_147_483_648, max: 2_147_483_647 },
  uint32: { byteCount: 4, isInteger: true, min: 0, max: 4_294_967_295 },
  int64: { byteCount: 8, isInteger: true, min: Number.MIN_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER },
  uint64: { byteCount: 8, isInteger: true, min: 0, max: Number.MAX_SAFE_INTEGER },
  float32: { byteCount: 4, isInteger: false, min: -FLOAT32_MAX, max: FLOAT32_MAX },
  float64: { byteCount: 8, isInteger: false, min: -Number.MAX_VALUE, max: Number.MAX_VALUE },
};

/** Every decimal of up to 6 digits survives a float32, and 9 digits identify every float32. */
const FLOAT32_MIN_DIGIT_COUNT = 6;
const FLOAT32_MAX_DIGIT_COUNT = 9;

/** The shortest decimal that converts back to the same float32: 5.8, not 5.800000190734863. */
export function normalizeFloat32(value: number): number {
  const float32 = Math.fround(value);
  for (let digitCount = FLOAT32_MIN_DIGIT_COUNT; digitCount < FLOAT32_MAX_DIGIT_COUNT; digitCount++) {
    const candidate = Number(float32.toPrecision(digitCount));
    if (Math.fround(candidate) === float32) return candidate;
  }
  return Number(float32.toPrecision(FLOAT32_MAX_DIGIT_COUNT));
}
