import type { AuthenticateError } from 'aedes';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MqttConnection } from '../../../src/drivers/mqtt/MqttConnection.js';
import { getCurrentQuality } from '../../../src/telemetry/reading.js';
import { createDriverTag } from '../../support/createDriverTag.js';
import { createUnsavedDevice } from '../../support/deviceActions.js';
import { listStoredValues, recordReadings } from '../../support/recordReadings.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';
import { startBroker, startMqttPlant } from './startMqttPlant.js';

const PRESSURE_TAG = { name: 'Pressure', address: 'pressure' };
const LEVEL_TAG = { name: 'Level', address: 'level' };
const HIGH_LIMIT = [{ level: 'H' as const, limit: 6 }];

test('keeps a value that arrives every 300 s good, with a stale timeout of 360 s', async () => {
  const seed = {
    name: 'Temperature',
    address: 'tele/SENSOR',
    options: { valuePath: "$['DS18B20-2'].Temperature" },
  };
  const { server, broker, tags } = await startMqttPlant([seed], { staleTimeoutSeconds: 360 });

  await broker.publishMessage(
    'tele/SENSOR',
    '{"Time":"2026-03-02T18:25:03","DS18B20-2":{"Temperature":22.6}}',
  );

  const reading = await waitForValue(server, tags[0], 22.6);
  expect(getCurrentQuality(reading, reading.receivedAtMs + 300_000)).toBe('good');
  expect(getCurrentQuality(reading, reading.receivedAtMs + 361_000)).toBe('stale');
});

test('makes no reading, history row or alarm of a retained message after a restart', async () => {
  const { server, broker, device, tags } = await startMqttPlant([
    { ...PRESSURE_TAG, thresholds: HIGH_LIMIT },
    LEVEL_TAG,
  ]);
  await server.suspend();
  await broker.publishMessage('pressure', '6.3', { retain: true });

  await server.resume();
  await waitForDeviceState(server, device, 'online');
  await broker.publishMessage('level', '1');
  await waitForValue(server, tags[1], 1);

  expect(server.services.telemetry.getLatestReading(tags[0])).toBeUndefined();
  expect(await listStoredValues(server, tags[0])).toEqual([]);
  expect(server.services.alarms.listOpenAlarms(device.siteId)).toEqual([]);
});

test('reads a live message that its publisher marked for retention', async () => {
  const { server, broker, tags } = await startMqttPlant([PRESSURE_TAG]);

  await broker.publishMessage('pressure', '6.3', { retain: true });

  expect(await waitForReading(server, tags[0])).toMatchObject({ value: 6.3 });
});

test('puts a late reading in history only, and raises no alarm for it', async () => {
  const options = { valuePath: '$.v', timestampPath: '$.t' };
  const { server, broker, tags } = await startMqttPlant([
    { ...PRESSURE_TAG, options, thresholds: HIGH_LIMIT },
  ]);
  const readings = recordReadings(server);
  const nowMs = server.clock.getTimeMs();

  await broker.publishMessage('pressure', JSON.stringify({ v: 5, t: nowMs }));
  await broker.publishMessage('pressure', JSON.stringify({ v: 6.3, t: nowMs - 300_000 }));

  await expect.poll(() => readings).toHaveLength(2);
  expect(server.services.telemetry.getLatestReading(tags[0])?.value).toBe(5);
  expect(await listStoredValues(server, tags[0])).toEqual([6.3, 5]);
  expect(server.services.alarms.listOpenAlarms(tags[0].siteId)).toEqual([]);
});

test('follows the availability topic', async () => {
  const { server, broker, device } = await startMqttPlant([PRESSURE_TAG], { availabilityTopic: 'status' });

  await broker.publishMessage('status', 'Offline');
  const status = await waitForDeviceState(server, device, 'offline');
  await broker.publishMessage('status', 'Online');

  await waitForDeviceState(server, device, 'online');
  expect(status).toMatchObject({ cause: 'The device has lost its connection to the broker.' });
});

test('takes a retained last will as the device’s state', async () => {
  const { broker, address } = await startBroker();
  const server = await startTestServer();
  await broker.publishMessage('status', 'offline', { retain: true });
  const device = createUnsavedDevice({ driver: 'mqtt', address, options: { availabilityTopic: 'status' } });

  const result = await server.services.supervisor.testConnection(device);

  expect(result).toEqual({ isConnected: false, cause: 'The device has lost its connection to the broker.' });
});

test('marks a tag bad for a payload over 1 MB, and reads the next one', async () => {
  const { server, broker, tags } = await startMqttPlant([PRESSURE_TAG]);

  await broker.publishMessage('pressure', `1${' '.repeat(1024 * 1024)}`);
  const reading = await waitForReading(server, tags[0]);
  await broker.publishMessage('pressure', '2');

  await waitForValue(server, tags[0], 2);
  expect(reading).toMatchObject({ quality: 'bad', cause: 'The message is larger than the limit of 1 MB.' });
});

test('holds about 1 MB of an oversized retained message, and reads the device’s other tags', async () => {
  const { server, broker, device, tags } = await startMqttPlant([LEVEL_TAG], { availabilityTopic: 'status' });
  const handleMessage = vi.spyOn(MqttConnection.prototype, 'handleMessage');
  onTestFinished(() => handleMessage.mockRestore());
  await broker.publishMessage('pressure', Buffer.alloc(20_000_000), { retain: true });

  await server.createTag(device, PRESSURE_TAG);
  await expect.poll(() => handleMessage.mock.calls.length).toBeGreaterThan(0);
  await broker.publishMessage('level', '1');

  await waitForValue(server, tags[0], 1);
  const [[topic, payload]] = handleMessage.mock.calls;
  expect(topic).toBe('pressure');
  expect(payload.length).toBeLessThan(1_200_000);
});

test('marks only the tag bad whose topic the broker refuses', async () => {
  const { server, broker, device, tags } = await startMqttPlant(
    [LEVEL_TAG],
    {},
    {
      authorizeSubscribe: (_client, subscription, done) =>
        done(null, subscription.topic === 'pressure' ? null : subscription),
    },
  );

  const refusedTag = await server.createTag(device, PRESSURE_TAG);
  const reading = await waitForReading(server, refusedTag);
  await broker.publishMessage('level', '1');

  await waitForValue(server, tags[0], 1);
  expect(reading).toMatchObject({
    quality: 'bad',
    cause: 'The broker doesn’t let this user read the topic.',
  });
});

test('reads each of 2,000 topics once', async () => {
  const seeds = Array.from({ length: 2000 }, (_, index) => ({
    name: `Tag ${index}`,
    address: `plant/${index}`,
  }));
  const { server, broker } = await startMqttPlant(seeds);
  const readings = recordReadings(server);

  for (const [index, { address }] of seeds.entries()) await broker.publishMessage(address, String(index));

  await expect.poll(() => readings.length).toBe(2000);
  expect(readings.filter(({ tag, value }) => tag.address !== `plant/${value}`)).toEqual([]);
});

test('stays online and keeps reading after arbitrary bytes on a topic', async () => {
  const seeds = [
    PRESSURE_TAG,
    { name: 'Field', address: 'pressure', options: { valuePath: '$..a' } },
    LEVEL_TAG,
  ];
  const { server, broker, device, tags } = await startMqttPlant(seeds);

  for (const bytes of fc.sample(fc.uint8Array({ maxLength: 200 }), 300))
    await broker.publishMessage('pressure', Buffer.from(bytes));
  await broker.publishMessage('level', '1');

  await waitForValue(server, tags[2], 1);
  expect(server.services.deviceStatuses.getStatus(device.id).state).toBe('online');
});

test.each([
  ['secret', { isConnected: true }],
  ['wrong', { isConnected: false, cause: 'The broker refused the user name or password.' }],
])('signs in with the password %s', async (password, expected) => {
  const refusal = Object.assign(new Error('Refused'), { returnCode: 4 }) as AuthenticateError;
  const { address } = await startBroker({
    authenticate: (_client, _username, given, done) =>
      given?.toString() === 'secret' ? done(null, true) : done(refusal, null),
  });
  const server = await startTestServer();
  const device = createUnsavedDevice({
    driver: 'mqtt',
    address,
    credentials: { username: 'plant', password },
  });

  expect(await server.services.supervisor.testConnection(device)).toEqual(expected);
});

test('shows the last message and a path for each field in a test read', async () => {
  const { broker, address } = await startBroker();
  const server = await startTestServer();
  const text = '{"switch:0":{"on":true},"values":[{"id":"Flow","v":850.3}]}';
  await broker.publishMessage('kepware', text, { retain: true });
  const tag = createDriverTag({ address: 'kepware', options: { valuePath: "$.values[?@.id=='Flow'].v" } });

  const result = await server.services.supervisor.inspectTag(
    createUnsavedDevice({ driver: 'mqtt', address }),
    tag,
  );

  const fields = [
    { path: "$['switch:0'].on", text: 'true' },
    { path: "$.values[?@.id=='Flow'].id", text: 'Flow' },
    { path: "$.values[?@.id=='Flow'].v", text: '850.3' },
  ];
  expect(result).toEqual({ value: 850.3, lastMessage: { text, isRetained: true, fields } });
});

test('says so when no message arrives for a test read', async () => {
  const { broker, address } = await startBroker();
  const server = await startTestServer();
  const device = createUnsavedDevice({ driver: 'mqtt', address });

  const result = server.services.supervisor.inspectTag(device, createDriverTag({ address: 'silent' }));
  await expect.poll(() => broker.subscribedTopics.has('silent')).toBe(true);
  server.clock.advanceTime(6000);

  expect(await result).toEqual({ value: null, cause: expect.stringContaining('No message arrived') });
});

test('serves a test read from the last message of a topic that another tag reads', async () => {
  const { server, broker, device, tags } = await startMqttPlant([
    { ...PRESSURE_TAG, options: { valuePath: '$.a' } },
  ]);
  await broker.publishMessage('pressure', '{"a":1,"b":2}');
  await waitForValue(server, tags[0], 1);
  const secondTag = createDriverTag({ address: 'pressure', options: { valuePath: '$.b' } });

  const result = await server.services.supervisor.inspectTag(device, secondTag);

  expect(result).toMatchObject({ value: 2, lastMessage: { isRetained: false } });
});
