import fc from 'fast-check';
import { resolveNodeId } from 'node-opcua-client';
import { expect, test } from 'vitest';
import {
  parseNodeAddress,
  parseServerAddress,
  resolveNodeAddress,
} from '../../../src/drivers/opcua/opcAddress.js';

const NAMESPACE_URIS = ['http://opcfoundation.org/UA/', 'urn:plc;line=1', 'http://example.com/plc'];

test.each([
  ['opc.tcp://plc.example', { host: 'plc.example', port: 4840, path: '' }],
  ['opc.tcp://[2001:db8::1]:53530/UA/Server', { host: '2001:db8::1', port: 53_530, path: '/UA/Server' }],
  ['http://plc.example', undefined],
  ['opc.tcp://user@plc.example', undefined],
])('parses the server address %s', (address, expected) => {
  expect(parseServerAddress(address)).toEqual(expected);
});

test.each([
  ['i=2258', 'ns=0;i=2258', 'i=2258'],
  ['ns=2;s="DB1"."Speed"', 'ns=2;s="DB1"."Speed"', 'nsu=http://example.com/plc;s="DB1"."Speed"'],
  ['nsu=http://example.com/plc;s=a;b', 'ns=2;s=a;b', 'nsu=http://example.com/plc;s=a;b'],
  ['nsu=urn:plc%3Bline=1;i=7', 'ns=1;i=7', 'nsu=urn:plc%3Bline=1;i=7'],
])('resolves %s', (address, nodeId, stableAddress) => {
  expect(resolveNodeAddress(address, NAMESPACE_URIS)).toEqual({ nodeId, stableAddress });
});

test.each(['ns=3;i=1', 'nsu=urn:other;i=1'])(
  'does not resolve %s, whose namespace the server lacks',
  (address) => {
    expect(resolveNodeAddress(address, NAMESPACE_URIS)).toBeUndefined();
  },
);

test.each([
  'Pump.Speed',
  'ns=2;Speed',
  'ns=2;i=x',
  'ns=2;i=4294967296',
  'ns=70000;i=1',
  'ns=2;g=1234',
  'ns=2;s=',
])('refuses the node address %s', (address) => {
  expect(parseNodeAddress(address)).toBeUndefined();
});

test('passes the library only node ids that it can parse', () => {
  const prefix = fc.constantFrom('ns=2;', 'nsu=http://example.com/plc;');
  const identifier = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.uuid(),
    fc.base64String(),
    fc.nat().map(String),
  );
  fc.assert(
    fc.property(prefix, fc.constantFrom('i=', 's=', 'g=', 'b='), identifier, (...parts) => {
      const node = resolveNodeAddress(parts.join(''), NAMESPACE_URIS);
      if (node) expect(resolveNodeId(node.nodeId).namespace).toBe(2);
    }),
    { numRuns: 2000 },
  );
});
