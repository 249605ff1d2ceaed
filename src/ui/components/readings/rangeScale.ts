interface RangeLimit {
  readonly level: 'LL' | 'L' | 'H' | 'HH';
  readonly limit: number;
}

export interface RangeDefinition {
  /** A missing end is derived from `limits`. */
  readonly min?: number | null;
  readonly max?: number | null;
  readonly limits?: readonly RangeLimit[];
}

interface RangeScale {
  readonly min: number;
  readonly max: number;
  /** The band between the innermost limits. */
  readonly normalMin: number;
  readonly normalMax: number;
}

/** The space beyond the outermost limit, as a fraction of the span of the limits. */
const LIMIT_MARGIN = 0.2;

/** Returns null when the definition has neither limits nor both ends. It ignores the value, so the scale is stable. */
export function getRangeScale({ min, max, limits = [] }: RangeDefinition): RangeScale | null {
  const lowLimits = limits.filter(({ level }) => level === 'L' || level === 'LL').map(({ limit }) => limit);
  const highLimits = limits.filter(({ level }) => level === 'H' || level === 'HH').map(({ limit }) => limit);
  const lowest = Math.min(...lowLimits, ...highLimits);
  const highest = Math.max(...lowLimits, ...highLimits);
  // With limits on one side only, their magnitude is the only indication of the normal span.
  const isTwoSided = lowLimits.length > 0 && highLimits.length > 0;
  const span = isTwoSided
    ? highest - lowest
    : Math.max(Math.abs(lowest), Math.abs(highest), highest - lowest) || 1;
  const scaleMin =
    min ??
    (lowLimits.length > 0
      ? lowest - span * LIMIT_MARGIN
      : Math.min(highest - span, lowest - span * LIMIT_MARGIN));
  const scaleMax = max ?? highest + span * (highLimits.length > 0 ? LIMIT_MARGIN : 1);
  if (!Number.isFinite(scaleMin) || !Number.isFinite(scaleMax) || scaleMin >= scaleMax) return null;
  return {
    min: scaleMin,
    max: scaleMax,
    normalMin: Math.max(scaleMin, ...lowLimits),
    normalMax: Math.min(scaleMax, ...highLimits),
  };
}

/** Returns the position of `value` on `scale`, clamped to 0–1. */
export function getScaleFraction(scale: Pick<RangeScale, 'min' | 'max'>, value: number): number {
  return Math.min(1, Math.max(0, (value - scale.min) / (scale.max - scale.min)));
}
