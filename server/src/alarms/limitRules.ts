import Big from 'big.js';
import type { Level } from './thresholdSchemas.js';

/** A limit in the form that each reading is compared with. */
export interface CompiledLimit {
  readonly isUpper: boolean;
  readonly raiseLimit: number;
  readonly clearLimit: number;
}

function isUpperLevel(level: Level): boolean {
  return level === 'H' || level === 'HH';
}

/** Decimal arithmetic, because in binary 0.3 − 0.1 is below 0.2. Call once per edit, not per reading. */
export function compileLimit(threshold: { level: Level; limit: number; deadband: number }): CompiledLimit {
  const { level, limit, deadband } = threshold;
  const isUpper = isUpperLevel(level);
  const clearLimit = isUpper ? Big(limit).minus(deadband) : Big(limit).plus(deadband);
  return { isUpper, raiseLimit: limit, clearLimit: clearLimit.toNumber() };
}

/** Raising is strictly beyond the limit. Once `isRaised`, the violation lasts until `value` reaches `clearLimit`. */
export function isLimitViolated(limit: CompiledLimit, value: number, isRaised: boolean): boolean {
  const boundary = isRaised ? limit.clearLimit : limit.raiseLimit;
  return limit.isUpper ? value > boundary : value < boundary;
}
