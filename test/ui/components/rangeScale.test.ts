import { getRangeScale, getScaleFraction } from '../../../src/ui/components/readings/rangeScale';

describe('getRangeScale', () => {
  test('returns null without limits or a complete range', () => {
    expect(getRangeScale({ min: 0 })).toBeNull();
  });

  test('puts the normal band between the innermost limits', () => {
    const limits = [
      { level: 'LL', limit: 1 },
      { level: 'L', limit: 3 },
      { level: 'H', limit: 6 },
      { level: 'HH', limit: 7 },
    ] as const;

    expect(getRangeScale({ min: 0, max: 10, limits })).toEqual({
      min: 0,
      max: 10,
      normalMin: 3,
      normalMax: 6,
    });
  });

  test('derives a range from zero for a single high limit', () => {
    expect(getRangeScale({ limits: [{ level: 'H', limit: 10 }] })).toEqual({
      min: 0,
      max: 12,
      normalMin: 0,
      normalMax: 10,
    });
  });

  test('derives a non-empty range for a single limit of zero', () => {
    expect(getRangeScale({ limits: [{ level: 'L', limit: 0 }] })).toMatchObject({ min: -0.2, max: 1 });
  });
});

describe('getScaleFraction', () => {
  test('clamps a value beyond the scale', () => {
    expect(getScaleFraction({ min: 0, max: 10 }, 25)).toBe(1);
  });
});
