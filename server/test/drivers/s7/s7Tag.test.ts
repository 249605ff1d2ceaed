import { expect, test } from 'vitest';
import { parseS7Address } from '../../../src/drivers/s7/s7Address.js';
import { locateS7Tag, validateS7Tag } from '../../../src/drivers/s7/s7Tag.js';
import { createDriverTag } from '../../support/createDriverTag.js';

test.each([
  ['DB1.DBD4', { area: 'DB1', offset: 4, length: 4, numericType: 'uint32' }],
  ['%db20.dbx3.7', { area: 'DB20', offset: 3, bitIndex: 7 }],
  ['%MW10', { area: 'M', offset: 10, length: 2, numericType: 'uint16' }],
  ['%I0.0', { area: 'I', offset: 0, bitIndex: 0 }],
  ['AB2', { area: 'Q', offset: 2, length: 1, numericType: 'uint8' }],
])('locates %s', (address, expected) => {
  expect(locateS7Tag(createDriverTag({ address }))).toMatchObject(expected);
});

test.each(['DB0.DBW0', 'DB1.DBX0', 'DB1.DBW0.1', '%M10', '%I0.8', '%MW65536', '"Pump".Speed', 'DB1,REAL4'])(
  'refuses %s',
  (text) => {
    expect(parseS7Address(text)).toBeUndefined();
  },
);

test.each([
  { bitIndex: 0, expected: { offset: 11, bitIndex: 0 } },
  { bitIndex: 9, expected: { offset: 10, bitIndex: 1 } },
])('finds bit $bitIndex of %MW10 in byte $expected.offset', ({ bitIndex, expected }) => {
  expect(locateS7Tag(createDriverTag({ address: '%MW10', options: { bitIndex } }))).toMatchObject(expected);
});

test.each([
  {
    title: 'a float32 in a word',
    tag: { address: '%MW10', options: { rawType: 'float32' } },
    field: 'options.rawType',
  },
  {
    title: 'an int16 in a double word',
    tag: { address: '%MD10', options: { rawType: 'int16' } },
    field: 'options.rawType',
  },
  { title: 'a writable input', tag: { address: '%IW0', writable: true }, field: 'writable' },
  { title: 'a number in a bit', tag: { address: '%M0.0' }, field: 'address' },
] as const)('refuses $title on $field', ({ tag, field }) => {
  expect(Object.keys(validateS7Tag(createDriverTag(tag)))).toEqual([field]);
});
