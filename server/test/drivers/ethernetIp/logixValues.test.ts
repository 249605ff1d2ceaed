import { expect, test } from 'vitest';
import { parseLogixValue } from '../../../src/drivers/ethernetIp/logixValues.js';

test.each([
  { type: 'BOOL', hex: 'c100ff', expected: true },
  { type: 'SINT', hex: 'c200f4', expected: -12 },
  { type: 'LINT', hex: 'c5000000000001000000', expected: 2 ** 32 },
])('reads a $type', ({ hex, expected }) => {
  expect(parseLogixValue(Buffer.from(hex, 'hex'), undefined).rawValue).toBe(expected);
});

test.each([
  { title: 'a structure', hex: 'a002ce0f00000000', bitIndex: undefined, cause: /members/ },
  { title: 'an element of a BOOL array', hex: 'd30001000000', bitIndex: undefined, cause: /BOOL array/ },
  { title: 'bit 16 of an INT', hex: 'c3000100', bitIndex: 16, cause: /no bit 16/ },
  { title: 'a bit of a REAL', hex: 'ca0000000000', bitIndex: 0, cause: /no bit 0/ },
])('refuses $title', ({ hex, bitIndex, cause }) => {
  expect(() => parseLogixValue(Buffer.from(hex, 'hex'), bitIndex)).toThrow(cause);
});
