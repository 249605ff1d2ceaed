import { expect, test } from 'vitest';
import { parseLogixAddress } from '../../../src/drivers/ethernetIp/logixAddress.js';

test.each([
  ['Pressure', ['Pressure'], undefined],
  ['Program:Main.Pumps[2].Speed', ['Program:Main', 'Pumps', 2, 'Speed'], undefined],
  ['Grid[1,2]', ['Grid', 1, 2], undefined],
  ['Local:1:I.Data.5', ['Local:1:I', 'Data'], 5],
])('parses %s', (text, segments, bitIndex) => {
  expect(parseLogixAddress(text)).toEqual({ segments, bitIndex });
});

test.each([
  '',
  '40001',
  'Outlet pressure',
  'Pumps[',
  'Pumps[-1]',
  'Status.64',
  'Pump..Speed',
  'A'.repeat(41),
])('refuses "%s"', (text) => {
  expect(parseLogixAddress(text)).toBeUndefined();
});
