import { StatusCodes } from 'node-opcua';
import { expect, onTestFinished, test } from 'vitest';
import { ModbusSimulator } from '../../dev/plant/ModbusSimulator.js';
import { PUMP_TAG, startMqttPlant } from '../drivers/mqtt/startMqttPlant.js';
import { startOpcPlant } from '../drivers/opcua/startOpcPlant.js';
import { waitForValue } from '../support/waitForDevice.js';
import { createOperator, RUN_COMMAND, startCommandPlant } from './commandFixtures.js';

test('is not confirmed by a poll that was in flight before the write', async () => {
  const { server, simulator, unit, pumpTag, sendCommand, waitForState } = await startCommandPlant();
  const releaseStoppedResponse = await simulator.holdNextResponse(({ area }) => area === 'coil');
  unit.setBit('00001', true);
  simulator.isIgnoringWrites = true;
  const command = await sendCommand(pumpTag, false);

  releaseStoppedResponse();
  await waitForValue(server, pumpTag, true);
  server.clock.advanceTime(15_000);

  expect(await waitForState(command, 'timedOut')).toMatchObject({ acknowledgedAt: expect.any(String) });
});

test('is not confirmed by a poll of the feedback tag’s device that was in flight before the write', async () => {
  const { server, section, device, sendCommand, waitForState } = await startCommandPlant();
  const sensor = await new ModbusSimulator().start();
  onTestFinished(() => sensor.stop());
  const sensorDevice = await server.createDevice(section, {
    name: 'Motor relay',
    protocol: 'modbus',
    address: sensor.address,
    options: { pollIntervalMs: 100 },
  });
  const feedbackTag = await server.createTag(sensorDevice, { dataType: 'bool', address: '10001' });
  const options = { feedbackTagId: feedbackTag.id };
  const tag = await server.createTag(device, { ...RUN_COMMAND, name: 'Run', address: '00002', options });
  const releaseStoppedResponse = await sensor.holdNextResponse(({ area }) => area === 'discrete');
  sensor.getUnit().setBit('10001', true);
  const command = await waitForState(await sendCommand(tag, false), 'acknowledged');

  releaseStoppedResponse();
  await waitForValue(server, feedbackTag, true);
  server.clock.advanceTime(15_000);

  expect(await waitForState(command, 'timedOut')).toMatchObject({ confirmedLateAt: null });
});

test('is not confirmed by an MQTT message that arrives before the command is published', async () => {
  const { server, proxy, device, tags } = await startMqttPlant([PUMP_TAG]);
  const { sendCommand, waitForState } = await createOperator(server, { id: device.siteId });
  proxy.stallLink();
  const command = await sendCommand(tags[0], false);

  server.publishValue(tags[0], false);
  proxy.restoreLink();

  expect(await waitForState(command, 'acknowledged')).toMatchObject({ finishedAt: null });
});

test.each([
  ['the broker’s acknowledgement', false],
  ['the loss of the connection', true],
])('is applied by an MQTT device’s only echo, which precedes %s', async (_title, isLinkLost) => {
  const plant = await startMqttPlant(
    [PUMP_TAG],
    {},
    {
      authorizePublish(_client, _packet, done) {
        plant.server.publishValue(plant.tags[0], false);
        if (isLinkLost) plant.proxy.disconnectLink();
        done();
      },
    },
  );
  const { sendCommand, waitForState } = await createOperator(plant.server, { id: plant.device.siteId });

  const command = await sendCommand(plant.tags[0], false);

  expect(await waitForState(command, 'applied')).toMatchObject({ reason: null });
});

test.each([
  [StatusCodes.Good, 'applied'],
  [StatusCodes.BadNotWritable, 'failed'],
] as const)('with an OPC UA echo that precedes the status %s, the command is %s', async (status, state) => {
  const { server, site, simulator, tag } = await startOpcPlant({ dataType: 'Double', value: 0 });
  const { sendCommand, waitForState } = await createOperator(server, site);
  simulator.handleWrite = () => {
    server.publishValue(tag, 40);
    return { isApplied: false, status };
  };

  const command = await sendCommand(tag, 40, 0);

  expect(await waitForState(command, state)).toMatchObject({ confirmedLateAt: null });
});

test('is not confirmed by a reading that was received before the write and published after it', async () => {
  const { server, simulator, setpointTag, sendCommand, getCommand, waitForState } = await startCommandPlant();
  const { telemetry } = server.services;
  simulator.isIgnoringWrites = true;
  // An HTTP gateway's batch is stored between these two steps.
  const readings = telemetry.stampReadings([{ tagId: setpointTag.id, value: 40, quality: 'good' }]);
  const command = await waitForState(await sendCommand(setpointTag, 40, 30), 'acknowledged');

  telemetry.publishReadings(readings);

  expect(await getCommand(command)).toMatchObject({ state: 'acknowledged' });
});
