import fc from 'fast-check';

import {
  appendUnit,
  formatCount,
  formatExactNumber,
  formatMinusSigns,
  formatNumber,
  numberTextSchema,
  optionalNumberTextSchema,
  parseNumber,
} from '../../../src/app/formatting';

describe('parseNumber', () => {
  test.each([
    '',
    '  ',
    '40abc',
    '0x28',
    '1e3',
    'Infinity',
    '-',
    ',',
    '1,2,3',
    '1,000.5',
    '4 5',
    '9'.repeat(400),
  ])('rejects %j', (text) => {
    expect(parseNumber(text)).toBeNull();
  });

  test.each([
    ['4,5', 4.5],
    [' 40 ', 40],
    ['-3.5', -3.5],
    ['−12', -12],
    [',5', 0.5],
    ['7.', 7],
    ['-0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  test('inverts formatExactNumber for every finite number', () => {
    const nonZeroNumber = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0);

    fc.assert(
      fc.property(nonZeroNumber, (value) => {
        expect(parseNumber(formatExactNumber(value))).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

describe('formatNumber', () => {
  test.each([
    [6, 1, '6.0'],
    [1.005, 2, '1.01'],
    [-5.26, 1, '−5.3'],
    [123456789, 0, '123456789'],
  ])('formats %d with %d decimals as %s', (value, decimals, expected) => {
    expect(formatNumber(value, decimals)).toBe(expected);
  });

  test('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.01, 1)).toBe('0.0');
  });

  test('uses at most two decimals by default', () => {
    expect(formatNumber(412.34567)).toBe('412.35');
  });

  test('keeps three significant digits of a small value by default', () => {
    expect(formatNumber(0.00041234)).toBe('0.000412');
  });

  test.each([null, NaN, Infinity])('formats %p as a dash', (value) => {
    expect(formatNumber(value)).toBe('—');
  });
});

describe('appendUnit', () => {
  test('separates the unit with a space', () => {
    expect(appendUnit('6.3', 'bar')).toBe('6.3 bar');
  });

  test('omits the unit of a missing value', () => {
    expect(appendUnit(formatNumber(null), 'bar')).toBe('—');
  });
});

describe('formatCount', () => {
  test.each([
    [0, '0 rows'],
    [1, '1 row'],
    [100000, '100,000 rows'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'row')).toBe(expected);
  });
});

describe('number text schemas', () => {
  test('reports empty text in a required field', () => {
    expect(numberTextSchema.safeParse('').error?.issues[0]?.message).toBe('Enter a number');
  });

  test('submits null for empty text in an optional field', () => {
    expect(optionalNumberTextSchema.parse(' ')).toBeNull();
  });

  test('rejects malformed text in an optional field', () => {
    expect(optionalNumberTextSchema.safeParse('40abc').success).toBe(false);
  });
});

test('formatMinusSigns changes negative numbers and no other hyphen', () => {
  expect(formatMinusSigns('-1 · Low-low on P-101 · -5.2 °C')).toBe('−1 · Low-low on P-101 · −5.2 °C');
});
