import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byteOrderSchema } from '../../../src/drivers/driverOptions.js';
import { NUMERIC_TYPES, type NumericType } from '../../../src/drivers/values/numericTypes.js';
import { createRawBytes, readRawNumber } from '../../../src/drivers/values/rawBytes.js';

test.each([
  ['ABCD', '40c9999a'],
  ['CDAB', '999a40c9'],
  ['BADC', 'c9409a99'],
  ['DCBA', '9a99c940'],
] as const)('lays out the float32 6.3 in %s as %s', (byteOrder, expectedHex) => {
  expect(createRawBytes(6.3, 'float32', byteOrder).toString('hex')).toBe(expectedHex);
});

test('reverses all four words of a float64 in CDAB', () => {
  expect(createRawBytes(Math.PI, 'float64', 'CDAB').toString('hex')).toBe('2d18544421fb4009');
});

test('reads back what it wrote, for every type and byte order', () => {
  const numericType = fc.constantFrom(...(Object.keys(NUMERIC_TYPES) as NumericType[]));
  const byteOrder = fc.constantFrom(...byteOrderSchema.options);

  fc.assert(
    fc.property(numericType, byteOrder, fc.integer({ min: -1e7, max: 1e7 }), (type, order, integer) => {
      const value = Math.min(Math.max(integer, NUMERIC_TYPES[type].min), NUMERIC_TYPES[type].max);
      return readRawNumber(createRawBytes(value, type, order), type, order) === value;
    }),
  );
});
