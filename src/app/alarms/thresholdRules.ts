import Big from 'big.js';
import type { Level, Threshold } from '../../protocol/generated';
import { appendUnit, LEVEL_LABELS } from '../formatting';

export const LEVELS_ASCENDING: readonly Level[] = ['LL', 'L', 'H', 'HH'];
export const LEVELS_DESCENDING: readonly Level[] = [...LEVELS_ASCENDING].reverse();

/**
 * Checks LL < L < H < HH, and that every deadband is below the smallest gap between two set levels. The keys of the
 * result are paths such as `HH.limit`. The server has the same rule; its `thresholdCases.json` tests both.
 */
export function findThresholdErrors(
  thresholds: readonly Pick<Threshold, 'level' | 'limit' | 'deadband'>[],
  unit: string,
): Record<string, string> {
  const formatAmount = (amount: Big): string => appendUnit(amount.toFixed(), unit);
  const sorted = LEVELS_ASCENDING.flatMap((level) =>
    thresholds.filter((threshold) => threshold.level === level),
  );
  const steps = sorted.flatMap((upper, index) => {
    const lower = sorted[index - 1];
    return lower ? { lower, upper, gap: Big(upper.limit).minus(lower.limit) } : [];
  });

  const reversedSteps = steps.filter(({ gap }) => gap.lte(0));
  const smallestGap = steps.map(({ gap }) => gap).sort((first, second) => first.cmp(second))[0];
  if (reversedSteps.length > 0 || !smallestGap) {
    return Object.fromEntries(
      reversedSteps.map(({ lower, upper }) => [
        `${upper.level}.limit`,
        `${LEVEL_LABELS[upper.level]} must be above ${LEVEL_LABELS[lower.level]} (${formatAmount(Big(lower.limit))})`,
      ]),
    );
  }
  const message = `The deadband must be less than ${formatAmount(smallestGap)}, the smallest gap between limits`;
  return Object.fromEntries(
    sorted
      .filter(({ deadband }) => smallestGap.lte(deadband))
      .map(({ level }) => [`${level}.deadband`, message]),
  );
}
