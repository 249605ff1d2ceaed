import fc from 'fast-check';
import { StatusCodes } from 'node-opcua';
import { expect, onTestFinished, test } from 'vitest';
import { parseNodeAddress } from '../../../src/drivers/opcua/opcAddress.js';
import { getCurrentQuality } from '../../../src/telemetry/reading.js';
import { createDriverTag } from '../../support/createDriverTag.js';
import { writeTag } from '../../support/deviceActions.js';
import { listAuditEntries } from '../../support/listAuditEntries.js';
import { startDeviceWithTags } from '../../support/startDeviceWithTags.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';
import {
  connectTag,
  createTrustingDevice,
  getNodeAddress,
  startOpcPlant,
  startSimulator,
} from './startOpcPlant.js';

test('resumes from the same node, and writes to no other, after two namespace indexes are exchanged', async () => {
  const simulator = await startSimulator(
    [
      { name: 'Speed', namespaceUri: 'urn:pump', dataType: 'Double', value: 10 },
      { name: 'Speed', namespaceUri: 'urn:mixer', dataType: 'Double', value: 99 },
    ],
    {},
    ['urn:pump', 'urn:mixer'],
  );
  const { server, device, tag } = await connectTag(simulator, { address: 'ns=2;s=Speed' });
  await simulator.stop();
  await waitForDeviceState(server, device, 'offline');
  const restartTimeMs = server.clock.getTimeMs();

  simulator.namespaceUris = ['urn:mixer', 'urn:pump'];
  await simulator.start();
  const reading = await waitForReading(server, tag, ({ receivedAtMs }) => receivedAtMs > restartTimeMs);
  await writeTag(server, reading.tag, 40);

  expect(reading).toMatchObject({ value: 10, tag: { address: 'nsu=urn:pump;s=Speed' } });
  expect(simulator.writes).toMatchObject([{ namespaceUri: 'urn:pump', value: 40 }]);
});

test('audits the replacement of a namespace index by its URI', async () => {
  const { server } = await startOpcPlant({ dataType: 'Double', value: 1 }, { address: 'ns=2;s=Speed' });

  const entries = await listAuditEntries(server);

  expect(entries).toMatchObject([
    {
      action: 'tag.updated',
      userId: null,
      before: { address: 'ns=2;s=Speed' },
      after: { address: getNodeAddress('Speed') },
    },
  ]);
});

test('keeps a value that is constant for ten minutes good, while keep-alives arrive', async () => {
  const { server, tag } = await startOpcPlant({ dataType: 'Double', value: 10 });

  server.clock.advanceTime(600_000);
  const laterTimeMs = server.clock.getTimeMs();

  const reading = await waitForReading(server, tag, ({ receivedAtMs }) => receivedAtMs >= laterTimeMs);
  expect([reading.value, getCurrentQuality(reading, laterTimeMs)]).toEqual([10, 'good']);
});

test('keeps a constant value good while another tag’s changes suppress the keep-alives', async () => {
  const simulator = await startSimulator([
    { name: 'Speed', dataType: 'Double', value: 10 },
    { name: 'Time', dataType: 'Double', value: 0 },
  ]);
  const timer = setInterval(() => simulator.setValue('Time', Date.now()), 50);
  onTestFinished(() => clearInterval(timer));
  const { server, device, tag } = await connectTag(simulator, { address: getNodeAddress('Speed') });
  await waitForReading(
    server,
    await server.createTag(device, { name: 'Time', address: getNodeAddress('Time') }),
  );

  server.clock.advanceTime(600_000);
  const laterTimeMs = server.clock.getTimeMs();

  expect(await waitForReading(server, tag, ({ receivedAtMs }) => receivedAtMs >= laterTimeMs)).toMatchObject({
    value: 10,
  });
});

test('marks an Uncertain value bad', async () => {
  const { server, simulator, tag } = await startOpcPlant({ dataType: 'Double', value: 10, isReadOnly: true });

  simulator.setValue('Speed', 11, StatusCodes.UncertainSensorNotAccurate);

  expect(await waitForReading(server, tag, ({ value }) => value !== 10)).toMatchObject({
    quality: 'bad',
    cause: 'The OPC UA server reports “uncertain sensor not accurate”.',
  });
});

test('marks text, an array, a structure, an object and arbitrary node ids bad, and keeps reading', async () => {
  const { server, simulator, device, tag } = await startOpcPlant({ dataType: 'Double', value: 10 });
  const arbitraryAddresses = fc
    .sample(fc.tuple(fc.constantFrom('s=', 'b=', 'nsu='), fc.string({ unit: 'grapheme', minLength: 1 })), 100)
    .map((parts) => parts.join(''))
    .filter((address) => parseNodeAddress(address));
  const addresses = ['i=2261', 'i=2255', 'i=2256', 'i=85', 'i=0', ...arbitraryAddresses];

  const badTags = await server.createTags(
    device,
    addresses.map((address, index) => ({ name: `Tag ${index}`, address })),
  );
  const readings = await Promise.all(badTags.map((badTag) => waitForReading(server, badTag)));
  simulator.setValue('Speed', 11);

  await waitForValue(server, tag, 11);
  expect(readings.filter(({ quality }) => quality !== 'bad')).toEqual([]);
});

test('gives the value and the stable address in a test read', async () => {
  const simulator = await startSimulator([{ name: 'Speed', dataType: 'Float', value: 5.8 }]);
  const { supervisor } = (await startTestServer()).services;

  const result = await supervisor.inspectTag(
    createTrustingDevice(simulator),
    createDriverTag({ address: 'ns=2;s=Speed' }),
  );

  expect(result).toEqual({ value: 5.8, resolvedAddress: getNodeAddress('Speed') });
});

test('browses from the Objects node to variables, and says which can be tags', async () => {
  const simulator = await startSimulator([
    { name: 'Speed', dataType: 'Int16', value: 1 },
    { name: 'Running', dataType: 'Boolean', value: true },
    { name: 'Recipe', dataType: 'String', value: 'A' },
  ]);
  const { supervisor } = (await startTestServer()).services;
  const device = createTrustingDevice(simulator);

  const rootNodes = await supervisor.browseNodes(device, undefined);
  const variables = await supervisor.browseNodes(device, getNodeAddress('PLC'));

  expect(rootNodes).toContainEqual({
    address: getNodeAddress('PLC'),
    name: 'PLC',
    dataType: null,
    hasChildren: true,
  });
  expect(variables).toMatchObject([
    { address: getNodeAddress('Speed'), name: 'Speed', dataType: 'number', hasChildren: false },
    { name: 'Running', dataType: 'bool' },
    { name: 'Recipe', dataType: null },
  ]);
});

test('gives each of 500 tags, created over several requests, its own node’s value', async () => {
  const variables = Array.from({ length: 500 }, (_, value) => ({
    name: `V${value}`,
    dataType: 'Int32' as const,
    value,
  }));
  const simulator = await startSimulator(variables);
  const { address, options } = createTrustingDevice(simulator);

  const { values } = await startDeviceWithTags(
    { protocol: 'opc', address, options: { ...options, pollIntervalMs: 1000 } },
    variables.map(({ name }) => ({ address: getNodeAddress(name) })),
  );

  expect(values).toEqual(variables.map(({ value }) => value));
});
