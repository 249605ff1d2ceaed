import { expect, test } from 'vitest';
import { startGateway } from '../support/startGateway.js';
import { startTestServer } from '../support/startTestServer.js';
import { createOperator, RUN_COMMAND } from './commandFixtures.js';

async function startGatewayPlant() {
  const server = await startTestServer();
  const plant = await server.createPlant({ tag: { ...RUN_COMMAND, name: 'Pump', address: 'pump' } });
  const gateway = await startGateway(server, plant.device);
  await gateway.sendReadings([{ address: 'pump', value: false }]);
  return { server, ...plant, gateway, ...(await createOperator(server, plant.site)) };
}

test('is applied when the gateway confirms, without a reading', async () => {
  const { tag, gateway, sendCommand, getCommand } = await startGatewayPlant();
  const command = await sendCommand(tag, true);
  await gateway.pollCommands();

  await gateway.reportCommand(command.id, { state: 'applied' });

  expect(await getCommand(command)).toMatchObject({ state: 'applied' });
});

test('fails with the gateway’s reason', async () => {
  const { tag, gateway, sendCommand, getCommand } = await startGatewayPlant();
  const command = await sendCommand(tag, true);
  await gateway.pollCommands();

  await gateway.reportCommand(command.id, { state: 'failed', reason: 'The pump is in local mode.' });

  expect(await getCommand(command)).toMatchObject({ state: 'failed', reason: 'The pump is in local mode.' });
});

test('ignores a report from another device’s gateway', async () => {
  const { server, section, tag, gateway, sendCommand, getCommand } = await startGatewayPlant();
  const otherGateway = await startGateway(server, await server.createDevice(section, { name: 'Other' }));
  const command = await sendCommand(tag, true);
  await gateway.pollCommands();

  await otherGateway.reportCommand(command.id, { state: 'applied' });

  expect(await getCommand(command)).toMatchObject({ state: 'acknowledged' });
});

test('times out, and is never delivered, when the gateway does not poll', async () => {
  const { server, tag, gateway, sendCommand, getCommand } = await startGatewayPlant();
  const command = await sendCommand(tag, true);

  server.clock.advanceTime(15_000);

  expect(await getCommand(command)).toMatchObject({ state: 'timedOut' });
  expect(await gateway.pollCommands(0)).toEqual([]);
});

test('records a confirmation that arrives after a restart as late', async () => {
  const { server, tag, gateway, sendCommand, getCommand } = await startGatewayPlant();
  const command = await sendCommand(tag, true);
  await gateway.pollCommands();
  await server.restart();

  await gateway.reportCommand(command.id, { state: 'applied' });

  expect(await getCommand(command)).toMatchObject({ state: 'timedOut', confirmedLateAt: expect.any(String) });
});

test('still waits for the feedback tag after the gateway confirms', async () => {
  const { server, device, tag: feedbackTag, gateway, sendCommand, getCommand } = await startGatewayPlant();
  const options = { feedbackTagId: feedbackTag.id };
  const tag = await server.createTag(device, { ...RUN_COMMAND, name: 'Run', address: 'run', options });
  server.publishValue(tag, false);
  const command = await sendCommand(tag, true);
  await gateway.pollCommands();

  await gateway.reportCommand(command.id, { state: 'applied' });

  expect(await getCommand(command)).toMatchObject({ state: 'acknowledged' });
});
