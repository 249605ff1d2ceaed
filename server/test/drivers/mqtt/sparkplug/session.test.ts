import { expect, test } from 'vitest';
import { createDriverTag } from '../../../support/createDriverTag.js';
import { createUnsavedDevice, writeTag } from '../../../support/deviceActions.js';
import { listStoredValues, recordReadings } from '../../../support/recordReadings.js';
import { startTestServer } from '../../../support/startTestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../../support/waitForDevice.js';
import { startBroker } from '../startMqttPlant.js';
import { DATATYPES, EdgeNode, SPARKPLUG_OPTIONS } from './EdgeNode.js';

const TEMPERATURE = { name: 'Temperature', alias: 1, datatype: DATATYPES.int32, intValue: 20 };
const LEVEL = { name: 'Level', alias: 2, datatype: DATATYPES.int32, intValue: 64 };

async function startEdgeNode() {
  const { broker, address } = await startBroker();
  return {
    broker,
    address,
    edgeNode: new EdgeNode(broker, [TEMPERATURE, LEVEL]),
    server: await startTestServer(),
  };
}

async function startSparkplugPlant() {
  const { broker, address, edgeNode, server } = await startEdgeNode();
  const section = await server.createSection(await server.createSite());
  const device = await server.createDevice(section, {
    protocol: 'mqtt',
    address,
    options: SPARKPLUG_OPTIONS,
  });
  const [temperatureTag, levelTag] = await server.createTags(device, [
    {
      name: 'Temperature',
      address: 'Temperature',
      kind: 'setpoint',
      writable: true,
      minWrite: -20,
      maxWrite: 80,
    },
    { name: 'Level', address: 'Level' },
  ]);
  await waitForValue(server, levelTag, 64);
  return { server, broker, edgeNode, device, temperatureTag, levelTag };
}

test('reads int_value 4294967284, sent by alias, as −12 by the birth message’s type', async () => {
  const { server, edgeNode, temperatureTag } = await startSparkplugPlant();

  await edgeNode.publishData({ alias: 1, intValue: 4_294_967_284 });

  const reading = await waitForReading(server, temperatureTag, ({ value }) => value !== 20);
  expect(reading).toMatchObject({ value: -12, quality: 'good' });
});

test.each([
  ['node', (edgeNode: EdgeNode) => edgeNode.publishNodeDeath(), 'broker'],
  ['device', (edgeNode: EdgeNode) => edgeNode.publishMetrics('DDEATH/Edge/Pump', []), 'device'],
])('goes offline at the %s’s death, and online at its birth', async (_name, publishDeath, lostPeer) => {
  const { server, edgeNode, device } = await startSparkplugPlant();

  await publishDeath(edgeNode);
  const status = await waitForDeviceState(server, device, 'offline');
  await edgeNode.publishBirths();

  await waitForDeviceState(server, device, 'online');
  expect(status).toMatchObject({ cause: `The edge node has lost its connection to the ${lostPeer}.` });
});

test('ignores the death of an earlier session, and of another device', async () => {
  const { server, edgeNode, levelTag } = await startSparkplugPlant();
  edgeNode.isResponding = false;

  await edgeNode.publishNodeDeath(edgeNode.sessionNumber - 1);
  await edgeNode.publishMetrics('DDEATH/Edge/Valve', []);
  await edgeNode.publishData({ alias: 2, intValue: 65 });

  expect(await waitForValue(server, levelTag, 65)).toBeDefined();
});

test('follows the sequence from 255 to 0 without a rebirth request', async () => {
  const { server, edgeNode, levelTag } = await startSparkplugPlant();
  edgeNode.isResponding = false;

  for (let value = 100; value <= 400; value++) await edgeNode.publishData({ alias: 2, intValue: value });

  expect(await waitForValue(server, levelTag, 400)).toBeDefined();
});

test('trusts no alias after a gap in the sequence, until the rebirth that it requests', async () => {
  const { server, edgeNode, temperatureTag, levelTag } = await startSparkplugPlant();
  const readings = recordReadings(server);
  edgeNode.birthMetrics = [
    { ...TEMPERATURE, alias: 2 },
    { ...LEVEL, alias: 1, intValue: 70 },
  ];
  edgeNode.sequence += 2;

  await edgeNode.publishData({ alias: 1, intValue: 70 });

  await waitForValue(server, levelTag, 70);
  expect(readings.filter(({ tag }) => tag.id === temperatureTag.id).map(({ value }) => value)).toEqual([20]);
});

test('goes offline when a rebirth request gets no response', async () => {
  const { server, broker, edgeNode, device } = await startSparkplugPlant();
  edgeNode.isResponding = false;

  await broker.publishMessage('spBv1.0/Plant/DDATA/Edge/Pump', '{"not":"protobuf"}');

  expect(await waitForDeviceState(server, device, 'offline')).toMatchObject({
    cause: expect.stringContaining('aren’t Sparkplug B'),
  });
});

test('confirms an unchanged metric when a later message arrives in sequence', async () => {
  const { server, edgeNode, temperatureTag } = await startSparkplugPlant();
  server.clock.advanceTime(50_000);
  const laterTimeMs = server.clock.getTimeMs();

  await edgeNode.publishData({ alias: 2, intValue: 65 });

  const reading = await waitForReading(
    server,
    temperatureTag,
    ({ receivedAtMs }) => receivedAtMs >= laterTimeMs,
  );
  expect(reading).toMatchObject({ value: 20, quality: 'good' });
});

test('puts a historical metric in history only', async () => {
  const { server, edgeNode, temperatureTag, levelTag } = await startSparkplugPlant();

  await edgeNode.publishData(
    { alias: 1, intValue: 5, isHistorical: true, timestamp: Date.now() - 60_000 },
    { alias: 2, intValue: 65 },
  );

  await waitForValue(server, levelTag, 65);
  expect(server.services.telemetry.getLatestReading(temperatureTag)?.value).toBe(20);
  expect((await listStoredValues(server, temperatureTag))[0]).toBe(5);
});

test('sends a command by alias, in the metric’s own type', async () => {
  const { server, edgeNode, temperatureTag } = await startSparkplugPlant();

  await writeTag(server, temperatureTag, -12);

  const metric = {
    alias: 1,
    datatype: DATATYPES.int32,
    intValue: 4_294_967_284,
    timestamp: expect.any(Number),
  };
  await expect
    .poll(() => edgeNode.commands)
    .toEqual([{ topic: 'spBv1.0/Plant/DCMD/Edge/Pump', metrics: [metric] }]);
});

test('lists the device’s metrics in a test read', async () => {
  const { server, address } = await startEdgeNode();
  const device = createUnsavedDevice({ driver: 'mqtt', address, options: SPARKPLUG_OPTIONS });

  const result = await server.services.supervisor.inspectTag(device, createDriverTag({ address: 'Level' }));

  expect(result).toMatchObject({
    value: 64,
    lastMessage: {
      fields: [
        { path: 'Temperature', text: '20' },
        { path: 'Level', text: '64' },
      ],
    },
  });
});

test('stays online when the rebirth request for a new tag gets no response', async () => {
  const { server, edgeNode, device } = await startSparkplugPlant();
  const { rebirthRequestCount } = edgeNode;
  edgeNode.isResponding = false;
  await server.createTag(device, { name: 'Second level', address: 'Level' });
  await expect.poll(() => edgeNode.rebirthRequestCount).toBeGreaterThan(rebirthRequestCount);

  server.clock.advanceTime(5000);

  expect(server.services.deviceStatuses.getStatus(device.id).state).toBe('online');
});
