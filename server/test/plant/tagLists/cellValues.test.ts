import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../../../src/http/ApiError.js';
import { CellError, parseNumberCell, parseNumberListCell } from '../../../src/plant/tagLists/cellValues.js';
import { readTable } from '../../../src/plant/tagLists/readTable.js';

test.each([
  ['0,1', ';', 0.1],
  ['0,125', ';', 0.125],
  ['1,2500', ';', 1.25],
  ['1.234', ',', 1.234],
  ['6.25E-04', ';', 0.000625],
  ['−2.5', ',', -2.5],
])('%s in a file delimited by %s is %d', (cell, delimiter, expected) => {
  expect(parseNumberCell(cell, delimiter)).toBe(expected);
});

test.each([
  ['1.234', ';'],
  ['1,234', ';'],
  ['1,234', ','],
  ['20.000', '\t'],
])('%s in a file delimited by %j is refused as ambiguous', (cell, delimiter) => {
  expect(() => parseNumberCell(cell, delimiter)).toThrow('could be a fraction or thousands');
});

test.each(['NaN', 'Infinity', '1e999', '#DIV/0!', 'about 5', '0x10', '1,234.5', '1 000'])(
  '%s is not a number',
  (cell) => {
    expect(() => parseNumberCell(cell, ',')).toThrow(CellError);
  },
);

test('a list of invalid raw values may use hexadecimal', () => {
  expect(parseNumberListCell('-9999 0x80000000', ',')).toEqual([-9999, 2 ** 31]);
});

test('every finite number survives export and import', () => {
  fc.assert(
    fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      (number) => parseNumberCell(String(number), ',') === number,
    ),
  );
});

test('any text is either read as a table or refused with a reason', () => {
  const fragment = fc.constantFrom('name', 'address', ',', ';', '\t', '"', ' ', '\n', '\r', '\0', 'é', '1');
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40 }), (text) => {
      try {
        return readTable(Buffer.from(text)).rows.length > 0;
      } catch (error) {
        return error instanceof ApiError;
      }
    }),
    { numRuns: 500 },
  );
});
