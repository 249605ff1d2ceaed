import { expect, test } from 'vitest';
import { createOperator } from '../../commands/commandFixtures.js';
import { writeTag } from '../../support/deviceActions.js';
import { waitForDeviceState, waitForValue } from '../../support/waitForDevice.js';
import { PUMP_TAG, startMqttPlant } from './startMqttPlant.js';

const listPayloads = (messages: { payload: string | Buffer }[]) =>
  messages.map(({ payload }) => payload.toString());

test('publishes a command at QoS 0 and not retained, whatever the device’s QoS', async () => {
  const { server, clientMessages, tags } = await startMqttPlant([PUMP_TAG], { qos: 2 });

  const outcome = await writeTag(server, tags[0], true);

  expect(outcome).toEqual({ status: 'accepted' });
  await expect.poll(() => clientMessages).toMatchObject([{ topic: 'pump/set', qos: 0, retain: false }]);
});

test.each([
  [
    { dataType: 'bool', options: { falseValue: 'OFF', commandTemplate: '{"state":"{{value}}"}' } },
    false,
    '{"state":"OFF"}',
  ],
  [{ dataType: 'number', options: { scale: 0.01, commandTemplate: '{"v":{{value}}}' } }, 1.15, '{"v":115}'],
  [{ dataType: 'number', options: {} }, 0, '0'],
] as const)('fills in the template of %j', async ({ dataType, options }, value, payload) => {
  const seed = { ...PUMP_TAG, dataType, options: { ...PUMP_TAG.options, ...options } };
  const { server, clientMessages, tags } = await startMqttPlant([seed]);

  await writeTag(server, tags[0], value);

  await expect.poll(() => listPayloads(clientMessages)).toEqual([payload]);
});

test('fails Start at once while the broker is stopped, and does not send it when the broker returns a minute later', async () => {
  const { server, broker, device, clientMessages, tags } = await startMqttPlant([PUMP_TAG]);
  await broker.stop();

  const outcome = await writeTag(server, tags[0], true);
  await waitForDeviceState(server, device, 'offline');
  await broker.start();
  server.clock.advanceTime(60_000);
  await waitForDeviceState(server, device, 'online');
  await writeTag(server, tags[0], false);

  expect(outcome.status).toBe('refused');
  await expect.poll(() => listPayloads(clientMessages)).toEqual(['false']);
});

test('refuses POST /commands while the broker is stopped, and publishes nothing when it returns', async () => {
  const { server, broker, device, clientMessages, tags } = await startMqttPlant([PUMP_TAG]);
  const { createRequest, postRequest } = await createOperator(server, { id: device.siteId });
  await broker.publishMessage('pump/state', 'OFF');
  await waitForValue(server, tags[0], false);
  await broker.stop();
  await waitForDeviceState(server, device, 'offline');

  const response = await postRequest(createRequest(tags[0], true));
  await broker.start();
  server.clock.advanceTime(60_000);
  await waitForDeviceState(server, device, 'online');
  // A queued Start would reach the broker before this write.
  await writeTag(server, tags[0], false);

  expect(response).toMatchObject({ status: 409, body: { code: 'deviceOffline' } });
  await expect.poll(() => listPayloads(clientMessages)).toEqual(['false']);
});

test('does not publish a command whose deadline passes while the link is stalled', async () => {
  const { server, proxy, clientMessages, tags } = await startMqttPlant([PUMP_TAG]);
  proxy.stallLink();

  const outcome = writeTag(server, tags[0], true);
  server.clock.advanceTime(15_000);
  proxy.restoreLink();

  expect(await outcome).toEqual({ status: 'refused', cause: 'The command expired before it could be sent.' });
  expect(clientMessages).toEqual([]);
});

test('reports an unknown outcome if the link is disconnected after the command has left', async () => {
  const plant = await startMqttPlant(
    [PUMP_TAG],
    {},
    {
      authorizePublish(_client, _packet, done) {
        plant.proxy.disconnectLink();
        done();
      },
    },
  );

  const outcome = await writeTag(plant.server, plant.tags[0], true);

  expect(outcome.status).toBe('unknown');
});

test('refuses a command on a topic that another tag reads, where it would confirm itself', async () => {
  const echoTag = { name: 'Feedback', dataType: 'bool', address: 'pump/set' } as const;
  const { server, clientMessages, tags } = await startMqttPlant([PUMP_TAG, echoTag]);

  const outcome = await writeTag(server, tags[0], true);

  expect(outcome).toMatchObject({
    status: 'refused',
    cause: expect.stringContaining('reads this command topic'),
  });
  expect(clientMessages).toEqual([]);
});

test('applies a command when the device publishes its new state', async () => {
  const { server, broker, device, tags } = await startMqttPlant([PUMP_TAG]);
  const { sendCommand, waitForState } = await createOperator(server, { id: device.siteId });
  broker.onClientMessage = ({ payload }) => broker.publishMessage('pump/state', payload);
  await broker.publishMessage('pump/state', 'OFF');
  await waitForValue(server, tags[0], false);

  const command = await sendCommand(tags[0], true);

  expect(await waitForState(command, 'applied')).toMatchObject({ reason: null });
});

test('does not let a retained message confirm a command', async () => {
  const { server, broker, proxy, device, tags } = await startMqttPlant([
    PUMP_TAG,
    { name: 'Level', address: 'level' },
  ]);
  const { sendCommand, waitForState } = await createOperator(server, { id: device.siteId });
  await broker.publishMessage('pump/state', 'ON', { retain: true });
  await broker.publishMessage('pump/state', 'OFF');
  await waitForValue(server, tags[0], false);
  const command = await sendCommand(tags[0], true);
  await waitForState(command, 'acknowledged');

  // The broker resends the retained message when the server reconnects.
  proxy.disconnectLink();
  await waitForDeviceState(server, device, 'offline');
  proxy.restoreLink();
  await waitForDeviceState(server, device, 'online');
  await broker.publishMessage('level', '1');
  await waitForValue(server, tags[1], 1);
  server.clock.advanceTime(15_000);

  expect(await waitForState(command, 'timedOut')).toMatchObject({ confirmedLateAt: null });
});
