import Big from 'big.js';
import type { FieldErrors } from '../http/ApiError.js';
import { appendUnit, LEVEL_NAMES } from './alarmSummaries.js';
import { type Level, levelSchema } from './thresholdSchemas.js';

interface ThresholdValues {
  readonly level: Level;
  readonly limit: number;
  readonly deadband: number;
}

/**
 * Checks LL < L < H < HH, and that every deadband is below the smallest gap between two set levels.
 * The app has the same rule; `test/alarms/thresholdCases.json` tests both.
 */
export function validateThresholds(thresholds: readonly ThresholdValues[], unit: string): FieldErrors {
  const sorted = thresholds
    .map((threshold, index) => ({ ...threshold, path: `thresholds.${index}` }))
    .sort(
      (first, second) => levelSchema.options.indexOf(first.level) - levelSchema.options.indexOf(second.level),
    );

  const errors: FieldErrors = {};
  let smallestGap: Big | undefined;
  for (const [index, upper] of sorted.entries()) {
    const lower = sorted[index - 1];
    if (!lower) continue;
    const gap = Big(upper.limit).minus(lower.limit);
    if (upper.level === lower.level) {
      errors[`${upper.path}.level`] = 'Set each level once.';
    } else if (gap.lte(0)) {
      errors[`${upper.path}.limit`] =
        `${LEVEL_NAMES[upper.level]} must be above ${LEVEL_NAMES[lower.level]} (${appendUnit(Big(lower.limit).toFixed(), unit)})`;
    }
    if (!smallestGap || gap.lt(smallestGap)) smallestGap = gap;
  }
  if (!smallestGap || Object.keys(errors).length > 0) return errors;

  for (const { deadband, path } of sorted) {
    if (smallestGap.gt(deadband)) continue;
    errors[`${path}.deadband`] =
      `The deadband must be less than ${appendUnit(smallestGap.toFixed(), unit)}, the smallest gap between limits`;
  }
  return errors;
}
