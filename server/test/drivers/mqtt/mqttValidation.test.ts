import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAvailability } from '../../../src/drivers/mqtt/availability.js';
import { mqttDefinition } from '../../../src/drivers/mqtt/mqttDefinition.js';
import { createDriverTag } from '../../support/createDriverTag.js';
import { createUnsavedDevice } from '../../support/deviceActions.js';

const device = createUnsavedDevice({ driver: 'mqtt', address: 'mqtt://broker.example' });

test.each([
  ['mqtt://broker.example', 1883, false],
  ['mqtts://broker.example', 8883, true],
  ['mqtts://broker.example:443/', 443, true],
])('reads %s as port %d', (address, port, isEncrypted) => {
  expect(mqttDefinition.parseEndpoint({ ...device, address })).toEqual({ host: 'broker.example', port });
  expect(mqttDefinition.isEncrypted({ ...device, address }, {})).toBe(isEncrypted);
});

test.each([
  'broker.example',
  'ws://broker.example',
  'mqtt://user:secret@broker.example',
  'mqtt://broker.example/topic',
])('refuses the address %s', (address) => {
  expect(Object.keys(mqttDefinition.validateDevice({ ...device, address }))).toEqual(['address']);
});

test.each([
  [{ caCertificate: 'not a certificate' }, 'options.caCertificate'],
  [{ availabilityTopic: 'tele/+/LWT' }, 'options.availabilityTopic'],
  [{ sparkplugGroupId: 'Plant' }, 'options.sparkplugEdgeNodeId'],
  [{ sparkplugGroupId: 'Plant/1', sparkplugEdgeNodeId: 'Edge' }, 'options.sparkplugGroupId'],
])('refuses the device options %j', (options, field) => {
  expect(Object.keys(mqttDefinition.validateDevice({ ...device, options }))).toEqual([field]);
});

test.each([
  [{ address: 'plant/#' }, 'address'],
  [{ address: 'a/'.repeat(100) }, 'address'],
  [{ address: 'plant/\uFFFF' }, 'address'],
  [{ writable: true }, 'options.commandTopic'],
  [{ options: { commandTopic: 'pump' } }, 'options.commandTopic'],
  [{ options: { commandTemplate: '{"on":true}' } }, 'options.commandTemplate'],
  [{ options: { qualityPath: '$.q' } }, 'options.valuePath'],
  [{ options: { trueValue: 'on', falseValue: 'ON' } }, 'options.falseValue'],
])('refuses the tag %j', (fields, field) => {
  const tag = createDriverTag({ address: 'pump', ...fields });

  expect(Object.keys(mqttDefinition.validateTag(tag, device))).toEqual([field]);
});

test('never throws for any address text', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(fc.constantFrom('', 'mqtt://', 'mqtts://['), text, (prefix, rest) => {
      mqttDefinition.validateDevice({ ...device, address: prefix + rest });
      mqttDefinition.validateTag(createDriverTag({ address: rest }), device);
    }),
  );
});

test.each([
  ['Online', true],
  ['offline', false],
  ['false', false],
  ['{"state":"online"}', true],
  ['{"online":false}', false],
  ['rebooting', undefined],
])('reads the availability message %s as %j', (text, isAvailable) => {
  expect(parseAvailability(text)).toBe(isAvailable);
});
