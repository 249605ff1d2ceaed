import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compileLimit, isLimitViolated } from '../../src/alarms/limitRules.js';

describe('isLimitViolated', () => {
  test.each([
    { level: 'H', limit: 6, deadband: 0.2, value: 6, isRaised: false, expected: false },
    { level: 'H', limit: 6, deadband: 0.2, value: 6.3, isRaised: false, expected: true },
    { level: 'H', limit: 6, deadband: 0.2, value: 5.9, isRaised: true, expected: true },
    { level: 'H', limit: 6, deadband: 0.2, value: 5.8, isRaised: true, expected: false },
    { level: 'H', limit: 0.3, deadband: 0.1, value: 0.2, isRaised: true, expected: false },
    { level: 'L', limit: 0.1, deadband: 0.2, value: 0.1, isRaised: false, expected: false },
    { level: 'L', limit: 0.1, deadband: 0.2, value: 0.29, isRaised: true, expected: true },
    { level: 'LL', limit: 0.1, deadband: 0.2, value: 0.3, isRaised: true, expected: false },
  ] as const)(
    'gives $expected for $value at $level $limit, deadband $deadband, raised $isRaised',
    ({ value, isRaised, expected, ...threshold }) => {
      expect(isLimitViolated(compileLimit(threshold), value, isRaised)).toBe(expected);
    },
  );

  test('clears a high alarm at exactly limit − deadband, and not one step above', () => {
    const thousandths = fc.integer({ min: -1e9, max: 1e9 });
    fc.assert(
      fc.property(thousandths, fc.nat(1e6), (limit, deadband) => {
        const compiled = compileLimit({ level: 'H', limit: limit / 1000, deadband: deadband / 1000 });

        expect(isLimitViolated(compiled, (limit - deadband) / 1000, true)).toBe(false);
        expect(isLimitViolated(compiled, (limit - deadband + 1) / 1000, true)).toBe(true);
      }),
    );
  });
});
