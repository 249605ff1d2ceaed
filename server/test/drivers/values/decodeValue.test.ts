import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createValueDecoder } from '../../../src/drivers/values/decodeValue.js';
import { normalizeFloat32 } from '../../../src/drivers/values/numericTypes.js';
import { createScaler } from '../../../src/drivers/values/scaling.js';
import { createDriverTag } from '../../support/createDriverTag.js';

describe('normalizeFloat32', () => {
  test.each([5.8, 0.3, 6.3, -1234.567, 16_777_216, 1e-20])('restores %d from its float32', (value) => {
    expect(normalizeFloat32(Math.fround(value))).toBe(value);
  });

  test('never changes which float32 a value is', () => {
    fc.assert(
      fc.property(fc.float({ noNaN: true }), (value) => Math.fround(normalizeFloat32(value)) === value),
    );
  });
});

describe('createScaler', () => {
  test.each([
    { rawValue: 58, scale: 0.1, offset: 0, expected: 5.8 },
    { rawValue: 4001, scale: 0.000625, offset: -2.5, expected: 0.000625 },
    { rawValue: 5.8, scale: 3, offset: 0.1, expected: 17.5 },
    { rawValue: 27_648, scale: 100 / 27_648, offset: 0, expected: 100 },
  ])('scales $rawValue by $scale and $offset to $expected', ({ rawValue, expected, ...scaling }) => {
    expect(createScaler(scaling)(rawValue)).toBe(expected);
  });

  test('equals decimal arithmetic for integers with short scales', () => {
    const shortDecimal = fc
      .tuple(fc.integer({ min: -9999, max: 9999 }), fc.integer({ min: 0, max: 6 }))
      .map(([digits, exponent]) => Number(`${digits}e-${exponent}`));

    fc.assert(
      fc.property(fc.integer(), shortDecimal, shortDecimal, (rawValue, scale, offset) => {
        const expected = Big(rawValue).times(scale).plus(offset).toNumber();
        return createScaler({ scale, offset })(rawValue) === expected;
      }),
      { numRuns: 2000 },
    );
  });
});

describe('createValueDecoder', () => {
  test.each([NaN, Infinity, -Infinity])('marks %d bad', (rawValue) => {
    const decodeValue = createValueDecoder(createDriverTag({ options: { scale: 0.1 } }), 'float32');

    expect(decodeValue(rawValue)).toMatchObject({ value: null, quality: 'bad' });
  });

  test.each([0x80000000, -2_147_483_648])('marks the lowest int32 bad when %d is listed', (sentinel) => {
    const decodeValue = createValueDecoder(
      createDriverTag({ options: { invalidRawValues: [sentinel] } }),
      'int32',
    );

    expect(decodeValue(-2_147_483_648)).toMatchObject({ value: null, quality: 'bad' });
  });

  test('compares invalid values before scaling', () => {
    const decodeValue = createValueDecoder(
      createDriverTag({ options: { scale: 0.1, invalidRawValues: [10] } }),
    );

    expect(decodeValue(100)).toMatchObject({ value: 10, quality: 'good' });
  });

  test('marks a value bad when scaling overflows', () => {
    const decodeValue = createValueDecoder(createDriverTag({ options: { scale: 1e300 } }));

    expect(decodeValue(1e300).quality).toBe('bad');
  });

  test('reads any number but 0 as true for a bool tag', () => {
    const decodeValue = createValueDecoder(createDriverTag({ dataType: 'bool' }));

    expect([0, 1, 256, false].map((rawValue) => decodeValue(rawValue).value)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});
