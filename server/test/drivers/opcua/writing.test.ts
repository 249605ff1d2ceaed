import { StatusCodes } from 'node-opcua';
import { expect, onTestFinished, test } from 'vitest';
import { createOperator } from '../../commands/commandFixtures.js';
import { editDevice, writeTag } from '../../support/deviceActions.js';
import { SETPOINT, startDeviceWithTags } from '../../support/startDeviceWithTags.js';
import { TcpProxy } from '../../support/TcpProxy.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';
import { getNodeAddress, startOpcPlant, startSimulator } from './startOpcPlant.js';

test.each(['Float', 'Int16', 'Double'] as const)(
  'writes 40 to a %s node in that data type',
  async (dataType) => {
    const { server, simulator, tag } = await startOpcPlant({ dataType, value: 0 });

    const outcome = await writeTag(server, tag, 40);

    expect(outcome).toEqual({ status: 'accepted' });
    expect(simulator.writes).toMatchObject([{ dataType, value: 40 }]);
  },
);

test('writes and reads back a negative Int64', async () => {
  const { server, simulator, tag } = await startOpcPlant({ dataType: 'Int64', value: [0, 0] });

  await writeTag(server, tag, -12);

  await waitForValue(server, tag, -12);
  expect(simulator.writes).toMatchObject([{ dataType: 'Int64', value: [0xffff_ffff, 0xffff_fff4] }]);
});

test('refuses a fraction for an integer node, and writes nothing', async () => {
  const { server, simulator, tag } = await startOpcPlant({ dataType: 'Int16', value: 0 });

  const outcome = await writeTag(server, tag, 12.7);

  expect(outcome).toMatchObject({ status: 'refused', cause: expect.stringContaining('steps of 1') });
  expect(simulator.writes).toEqual([]);
});

test.each([
  ['BadOutOfRange', 'refused', 'The OPC UA server refused the value as out of range.'],
  ['BadTimeout', 'unknown', 'The OPC UA server reports “bad timeout”.'],
] as const)('reports the status %s as %s', async (statusName, status, cause) => {
  const { server, simulator, tag } = await startOpcPlant({ dataType: 'Double', value: 0 });
  simulator.handleWrite = () => ({ isApplied: false, status: StatusCodes[statusName] });

  expect(await writeTag(server, tag, 40)).toEqual({ status, cause });
});

test('applies a command once the node reads back the requested value', async () => {
  const { server, simulator, site, tag } = await startOpcPlant({ dataType: 'Float', value: 0 });
  const { sendCommand, waitForState } = await createOperator(server, site);

  const command = await sendCommand(tag, 40.1, 0);

  expect(await waitForState(command, 'applied')).toMatchObject({ reason: null });
  expect(simulator.writes).toMatchObject([{ dataType: 'Float', value: Math.fround(40.1) }]);
});

test('fails a command for which the server returns a Bad status', async () => {
  const { server, site, tag } = await startOpcPlant({ dataType: 'Double', value: 0, isReadOnly: true });
  const { sendCommand, waitForState } = await createOperator(server, site);

  const command = await sendCommand(tag, 40, 0);

  expect(await waitForState(command, 'failed')).toMatchObject({
    reason: 'The OPC UA server doesn’t allow this node to be written.',
  });
});

test('does not repeat a write on a new session when the server has dropped the old one', async () => {
  const { server, simulator, device, tag } = await startOpcPlant({ dataType: 'Double', value: 0 });
  simulator.beforeRequest = (requestType) => {
    if (requestType !== 'WriteRequest') return;
    simulator.beforeRequest = () => undefined;
    simulator.closeSessions();
  };

  const outcome = await writeTag(server, tag, 40);
  await waitForDeviceState(server, device, 'offline');
  await waitForDeviceState(server, device, 'online');
  await writeTag(server, tag, 41);

  expect(outcome.status).not.toBe('accepted');
  expect(simulator.writes).toMatchObject([{ value: 41 }]);
});

test('resets a connection that leaves a write unanswered, so that TCP cannot deliver it later', async () => {
  const { server, simulator, device, tag } = await startOpcPlant({ dataType: 'Double', value: 0 });
  const proxy = await new TcpProxy({ host: '127.0.0.1', port: simulator.port }).start();
  onTestFinished(() => proxy.stop());
  await editDevice(server, device, {
    address: simulator.address.replace(`:${simulator.port}`, `:${proxy.port}`),
  });
  await waitForValue(server, tag, 0);
  const initialResetCount = proxy.resetCount;
  simulator.handleWrite = () => {
    proxy.stallLink();
    return { isApplied: false, status: StatusCodes.Good };
  };

  const outcome = await writeTag(server, tag, 40);

  expect(outcome.status).toBe('unknown');
  await expect.poll(() => proxy.resetCount).toBe(initialResetCount + 1);
});

test('does not repeat the value from before a write until the server has sampled the node again', async () => {
  const simulator = await startSimulator([
    { name: 'Speed', dataType: 'Double', value: 10 },
    { name: 'Level', dataType: 'Double', value: 1 },
  ]);
  const options = { trustedFingerprint: simulator.fingerprint, pollIntervalMs: 600_000 };
  const { server, tags } = await startDeviceWithTags(
    { protocol: 'opc', address: simulator.address, options },
    [{ ...SETPOINT, address: getNodeAddress('Speed') }, { address: getNodeAddress('Level') }],
  );
  await writeTag(server, tags[0], 40);
  await waitForValue(server, tags[0], 40);

  server.clock.advanceTime(6000);
  const laterTimeMs = server.clock.getTimeMs();
  await waitForReading(server, tags[1], ({ receivedAtMs }) => receivedAtMs >= laterTimeMs);

  expect(server.services.telemetry.getLatestReading(tags[0])?.value).toBe(40);
});
