import fc from 'fast-check';
import rangeCases from '../../../server/test/commands/setpointRangeCases.json';
import {
  createSetpointSchema,
  findRangeProblem,
  roundSliderValue,
} from '../../../src/app/control/setpointRules';

const schema = createSetpointSchema({ minWrite: 0, maxWrite: 80, unit: 'bar' });

test.each(rangeCases)('checks $value against $minWrite to $maxWrite', ({ value, expected, ...limits }) => {
  expect(findRangeProblem(value, limits) ?? null).toBe(expected);
});

test.each(['', '40abc', '0x28', '4e1'])('blocks the text "%s"', (text) => {
  expect(schema.safeParse(text).error?.issues.map(({ message }) => message)).toEqual(['Enter a number']);
});

test('reads a decimal comma', () => {
  expect(schema.parse('4,5')).toBe(4.5);
});

test.each([
  [41.37, 10, 80, undefined, 41],
  [0.30000001, 0, 1, undefined, 0.3],
  [4.56, 0, 10, 0, 5],
  [1234, 0, 3000, undefined, 1230],
  [80.5, 10, 80.5, undefined, 80.5],
])('rounds the slider position %d in %d to %d', (position, min, max, decimals, expected) => {
  expect(roundSliderValue(position, min, max, decimals)).toBe(expected);
});

test('a slider value never leaves the range', () => {
  const bound = fc.double({ min: -1e9, max: 1e9, noNaN: true });
  fc.assert(
    fc.property(bound, fc.double({ min: 1e-3, max: 1e9, noNaN: true }), bound, (min, span, position) => {
      const value = roundSliderValue(position, min, min + span);

      expect(value >= min && value <= min + span).toBe(true);
    }),
    { seed: 1 },
  );
});
