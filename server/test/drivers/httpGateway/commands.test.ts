import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { editTag, writeTag } from '../../support/deviceActions.js';
import { startGatewayPlant } from './startGatewayPlant.js';

test('returns a command to one poll only', async () => {
  const { server, gateway, tag } = await startGatewayPlant();

  const outcome = writeTag(server, tag, 40);

  expect(await gateway.pollCommands()).toEqual([
    { id: expect.any(String), address: 'pressure', value: 40, expiresAt: expect.any(String) },
  ]);
  expect(await gateway.pollCommands(0)).toEqual([]);
  expect(await outcome).toEqual({ status: 'accepted' });
});

test('sends the raw value of a scaled tag', async () => {
  const { server, gateway, tag } = await startGatewayPlant({ options: { scale: 0.01 } });

  void writeTag(server, tag, 1.15);

  expect(await gateway.pollCommands()).toMatchObject([{ value: 115 }]);
});

test('never returns a command after its deadline', async () => {
  const { server, gateway, tag } = await startGatewayPlant();
  const outcome = writeTag(server, tag, 40);

  server.clock.advanceTime(15_000);

  expect(await gateway.pollCommands(0)).toEqual([]);
  expect(await outcome).toMatchObject({ status: 'refused' });
});

test('keeps a command from a poll whose connection has closed, for the next poll', async () => {
  const { server, gateway, device, tag } = await startGatewayPlant();
  const waitForCommands = vi.spyOn(
    server.services.gatewayHub.getLink(device.id).commandQueue,
    'waitForCommands',
  );
  const controller = new AbortController();
  const abandonedPoll = gateway.pollCommands(25, controller.signal);
  await expect.poll(() => waitForCommands.mock.calls).toHaveLength(1);
  controller.abort();
  await expect(abandonedPoll).rejects.toThrow();
  await waitForCommands.mock.results[0].value;

  void writeTag(server, tag, 40);

  expect(await gateway.pollCommands()).toMatchObject([{ value: 40 }]);
});

test('withdraws a waiting command when its tag is edited', async () => {
  const { server, gateway, tag } = await startGatewayPlant();
  const outcome = writeTag(server, tag, 40);

  await editTag(server, tag, { address: 'level' });

  expect(await outcome).toMatchObject({ status: 'refused' });
  expect(await gateway.pollCommands(0)).toEqual([]);
});

test('does not return a command from before a restart', async () => {
  const { server, gateway, tag } = await startGatewayPlant();
  void writeTag(server, tag, 40);

  await server.restart();

  await expect.poll(() => gateway.pollCommands(0)).toEqual([]);
  expect(gateway.receivedCommands).toEqual([]);
});

test('passes a report on with the id of the device that holds the key', async () => {
  const { server, gateway, device } = await startGatewayPlant();
  const onReport = vi.fn();
  server.services.events.on('commandReported', onReport);
  const commandId = randomUUID();

  await gateway.reportCommand(commandId, { state: 'failed', reason: 'Local mode' });

  expect(onReport).toHaveBeenCalledExactlyOnceWith({
    commandId,
    deviceId: device.id,
    state: 'failed',
    reason: 'Local mode',
  });
});
