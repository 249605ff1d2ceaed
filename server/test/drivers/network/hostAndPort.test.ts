import { expect, test } from 'vitest';
import { parseHostAndPort } from '../../../src/drivers/network/hostAndPort.js';

test.each([
  ['192.0.2.10', '192.0.2.10', 502],
  ['plc-1.example.com:1502', 'plc-1.example.com', 1502],
  ['2001:db8::1', '2001:db8::1', 502],
  ['[2001:db8::1]:1502', '2001:db8::1', 1502],
])('parses %s', (address, host, port) => {
  expect(parseHostAndPort(address, 502)).toEqual({ host, port });
});

test.each([
  '',
  'plc:0',
  'plc:65536',
  'tcp://plc',
  'plc one',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.010',
  '[plc]',
])('refuses "%s"', (address) => {
  expect(parseHostAndPort(address, 502)).toBeUndefined();
});
