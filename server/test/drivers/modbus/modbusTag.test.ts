import { expect, test } from 'vitest';
import { parseModbusAddress } from '../../../src/drivers/modbus/modbusAddress.js';
import { validateModbusTag } from '../../../src/drivers/modbus/modbusTag.js';
import { createDriverTag } from '../../support/createDriverTag.js';

test.each([
  ['40001', 'holding', 0],
  ['400001', 'holding', 0],
  ['holding:0', 'holding', 0],
  ['465536', 'holding', 65_535],
  ['30001', 'input', 0],
  ['00017', 'coil', 16],
  ['10001', 'discrete', 0],
])('parses %s as %s offset %d', (text, area, offset) => {
  expect(parseModbusAddress(text)).toEqual({ area, offset });
});

test.each(['40000', '20001', '465537', '4x00z5', 'holding:65536', 'holding:-1', '4001', ''])(
  'refuses "%s"',
  (text) => {
    expect(parseModbusAddress(text)).toBeUndefined();
  },
);

test('refuses a bare 17, and names both address forms', () => {
  expect(validateModbusTag(createDriverTag({ address: '17' })).address).toMatch(/40001.*holding:0/);
});

test.each([
  { title: 'a writable input register', tag: { address: '30001', writable: true }, field: 'writable' },
  { title: 'a number in a coil', tag: { address: '00001' }, field: 'address' },
  {
    title: 'a float32 in the last register',
    tag: { address: '465536', options: { rawType: 'float32' } },
    field: 'address',
  },
  { title: 'a bit of a number tag', tag: { options: { bitIndex: 0 } }, field: 'options.bitIndex' },
  {
    title: 'a bit of a float32',
    tag: { dataType: 'bool', options: { bitIndex: 0, rawType: 'float32' } },
    field: 'options.bitIndex',
  },
] as const)('refuses $title on $field', ({ tag, field }) => {
  expect(Object.keys(validateModbusTag(createDriverTag(tag)))).toEqual([field]);
});
