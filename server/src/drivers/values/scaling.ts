import Big from 'big.js';
import type { TagOptions } from '../driverOptions.js';

export type Scaling = Pick<TagOptions, 'scale' | 'offset'>;

/** The digits that a float64 always holds. A scale such as 100 / 27648 is inexact beyond them. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_EXACT_INTEGER = 10 ** SIGNIFICANT_DIGIT_COUNT;

function countDecimalPlaces(value: Big): number {
  return Math.max(0, value.c.length - value.e - 1);
}

/** Returns `rawValue * scale + offset` in decimal arithmetic, for a finite `rawValue`: 58 × 0.1 is 5.8. */
export function createScaler({ scale = 1, offset = 0 }: Scaling): (rawValue: number) => number {
  if (scale === 1 && offset === 0) return (rawValue) => rawValue;
  const decimalScale = Big(scale);
  const decimalOffset = Big(offset).prec(SIGNIFICANT_DIGIT_COUNT);

  // The common case, an integer with a short scale, is exact in integers and needs no decimal library.
  const divisor = Number(
    `1e${Math.max(countDecimalPlaces(decimalScale), countDecimalPlaces(decimalOffset))}`,
  );
  const hasExactDivisor = divisor <= MAX_EXACT_INTEGER;
  const integerScale = Math.round(scale * divisor);
  const integerOffset = Math.round(offset * divisor);

  return (rawValue) => {
    const product = rawValue * integerScale;
    const isExact = hasExactDivisor && Math.abs(product) + Math.abs(integerOffset) < MAX_EXACT_INTEGER;
    if (isExact && Number.isInteger(rawValue)) return (product + integerOffset) / divisor;
    return decimalScale.times(rawValue).prec(SIGNIFICANT_DIGIT_COUNT).plus(decimalOffset).toNumber();
  };
}

/** The unrounded raw value that scales to the finite `value`: 1.15 at scale 0.01 is 115. */
export function unscaleValue(value: number, { scale = 1, offset = 0 }: Scaling): number {
  if (scale === 1 && offset === 0) return value;
  const quotient = Big(value).minus(offset).toNumber() / scale;
  return Number(quotient.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
