import Big from 'big.js';
import { z } from 'zod';
import type { Tag } from '../../protocol/generated';
import { appendUnit, formatExactNumber, numberTextSchema } from '../formatting';

const MIN_SLIDER_STEP_COUNT = 50;

export type SetpointLimits = Pick<Tag, 'minWrite' | 'maxWrite' | 'unit'>;

/** The server applies the same rule. Both are tested with `server/test/commands/setpointRangeCases.json`. */
export function findRangeProblem(
  value: number,
  { minWrite, maxWrite, unit }: SetpointLimits,
): string | undefined {
  if (minWrite === null || maxWrite === null) return 'This tag has no limits yet, so it can’t be set';
  if (value >= minWrite && value <= maxWrite) return undefined;
  return `Must be between ${formatExactNumber(minWrite)} and ${appendUnit(formatExactNumber(maxWrite), unit)}`;
}

/** A form field that holds typed text and submits a number within `limits`. */
export function createSetpointSchema(limits: SetpointLimits): z.ZodType<number, string> {
  return numberTextSchema.pipe(
    z.number().superRefine((value, context) => {
      const message = findRangeProblem(value, limits);
      if (message !== undefined) context.addIssue({ code: 'custom', message });
    }),
  );
}

/** Rounds a slider position to a power of ten that suits the range and the tag's `decimals`, within the range. */
export function roundSliderValue(position: number, min: number, max: number, decimals = Infinity): number {
  const rangeDecimals = -Math.floor(Math.log10((max - min) / MIN_SLIDER_STEP_COUNT));
  if (position <= min || position >= max) return position <= min ? min : max;
  const rounded = new Big(position).round(Math.min(rangeDecimals, decimals)).toNumber();
  return Math.min(max, Math.max(min, rounded));
}
