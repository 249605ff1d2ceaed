import { expect, onTestFinished, test } from 'vitest';
import type { DeviceSeed, TagSeed } from '../../../dev/insertPlant.js';
import { byteOrderSchema, rawTypeSchema } from '../../../src/drivers/driverOptions.js';
import { editDevice, writeTag } from '../../support/deviceActions.js';
import { SETPOINT, SWITCH } from '../../support/startDeviceWithTags.js';
import { startModbusPlant } from '../../support/startModbusPlant.js';
import { startTestServer } from '../../support/startTestServer.js';
import { TcpProxy } from '../../support/TcpProxy.js';
import { waitForDeviceState, waitForValue } from '../../support/waitForDevice.js';

const ONE_HOUR_MS = 3_600_000;

async function startPlant(deviceSeed?: Partial<DeviceSeed>) {
  const server = await startTestServer();
  const plant = await startModbusPlant(server, deviceSeed);
  const addTag = (tag: Partial<TagSeed>) =>
    server.createTag(plant.device, { name: 'Extra', address: '40011', ...tag });
  return { server, addTag, ...plant };
}

test('writes and reads back every raw type in every byte order', async () => {
  const { server, device, unit } = await startPlant();
  const formats = rawTypeSchema.options.flatMap((rawType) =>
    byteOrderSchema.options.map((byteOrder) => ({ rawType, byteOrder })),
  );
  const tags = await server.createTags(
    device,
    formats.map((options, index) => ({
      ...SETPOINT,
      name: `Tag ${index}`,
      address: `holding:${100 + 4 * index}`,
      options,
    })),
  );

  for (const tag of tags) await writeTag(server, tag, 321);

  await Promise.all(tags.map((tag) => waitForValue(server, tag, 321)));
  expect(tags.map((tag) => unit.getNumber(tag.address, tag.options))).toEqual(tags.map(() => 321));
});

test('writes 1.15 at scale 0.01 as 115', async () => {
  const { server, addTag, unit } = await startPlant();
  const tag = await addTag({ ...SETPOINT, options: { scale: 0.01 } });

  await writeTag(server, tag, 1.15);

  expect(unit.getWords('40011', 1)).toEqual([115]);
});

test('refuses a value that the register cannot hold, and sends nothing', async () => {
  const { server, addTag, simulator } = await startPlant();
  const tag = await addTag(SETPOINT);

  const outcome = await writeTag(server, tag, 12.7);

  expect(outcome).toEqual({ status: 'refused', cause: expect.stringContaining('steps of 1') });
  expect(simulator.writes).toEqual([]);
});

test('reports a refused function 6, and suggests function 16', async () => {
  const { server, addTag, simulator } = await startPlant();
  simulator.refusedFunctionCodes.add(6);

  const outcome = await writeTag(server, await addTag(SETPOINT), 40);

  expect(outcome).toEqual({ status: 'refused', cause: expect.stringContaining('write function to 16') });
});

test('writes one register by function 16 when writeFunction is 16', async () => {
  const { server, addTag, simulator } = await startPlant({ options: { writeFunction: 16 } });
  simulator.refusedFunctionCodes.add(6);

  const outcome = await writeTag(server, await addTag(SETPOINT), 40);

  expect(outcome).toEqual({ status: 'accepted' });
  expect(simulator.writes).toMatchObject([{ functionCode: 16, words: [40] }]);
});

test.each([
  { bitIndex: 0, value: true, expectedWord: 0x0301 },
  { bitIndex: 8, value: false, expectedWord: 0x0200 },
])('writes $value to bit $bitIndex of 0x0300 by function 22', async ({ bitIndex, value, expectedWord }) => {
  const { server, addTag, simulator, unit } = await startPlant();
  unit.setWords('40011', [0x0300]);

  await writeTag(server, await addTag({ ...SWITCH, options: { bitIndex } }), value);

  expect(unit.getWords('40011', 1)).toEqual([expectedWord]);
  expect(simulator.writes).toMatchObject([{ functionCode: 22 }]);
});

test('does not fall back to read-modify-write when function 22 is refused', async () => {
  const { server, addTag, simulator } = await startPlant();
  simulator.refusedFunctionCodes.add(22);

  const outcome = await writeTag(server, await addTag({ ...SWITCH, options: { bitIndex: 0 } }), true);

  expect(outcome).toEqual({ status: 'refused', cause: expect.stringContaining('function 22') });
  expect(simulator.writes).toEqual([]);
});

test('reads back without waiting for the next poll', async () => {
  const { server, setpointTag } = await startPlant({ options: { pollIntervalMs: ONE_HOUR_MS } });

  await writeTag(server, setpointTag, 40);

  expect(await waitForValue(server, setpointTag, 40)).toBeDefined();
});

test('sends a write ahead of the polls that are waiting on the same connection', async () => {
  const { server, section, simulator, setpointTag } = await startPlant();
  const releaseResponse = await simulator.holdNextResponse();
  const inFlightIndex = simulator.requests.length - 1;
  const otherDevices = await Promise.all(
    [2, 3, 4].map((unitId) =>
      server.createDevice(section, {
        name: `Unit ${unitId}`,
        protocol: 'modbus',
        address: simulator.address,
        options: { unitId },
      }),
    ),
  );

  const outcome = writeTag(server, setpointTag, 40);
  releaseResponse();

  await outcome;
  await Promise.all(otherDevices.map((device) => waitForDeviceState(server, device, 'online')));
  expect(simulator.requests[inFlightIndex + 1].functionCode).toBe(16);
  expect(simulator.server.connectionCount).toBe(1);
});

test('does not send a write whose deadline passed while it waited for the connection', async () => {
  const { server, simulator, setpointTag } = await startPlant();
  const releaseResponse = await simulator.holdNextResponse();

  const outcome = writeTag(server, setpointTag, 40, 5000);
  server.clock.advanceTime(5001);
  releaseResponse();

  expect(await outcome).toEqual({ status: 'refused', cause: expect.stringContaining('expired') });
  expect(simulator.writes).toEqual([]);
});

test('does not send a write that waited behind an unanswered poll', async () => {
  const { server, simulator, setpointTag } = await startPlant();
  await simulator.holdNextResponse();

  const outcome = await writeTag(server, setpointTag, 40);

  expect(outcome.status).toBe('refused');
  expect(simulator.writes).toEqual([]);
});

test('reports an unanswered write as unknown, reads it back, and does not repeat it', async () => {
  const { server, simulator, setpointTag } = await startPlant({
    options: { pollIntervalMs: ONE_HOUR_MS },
  });
  void simulator.holdNextResponse();

  const outcome = await writeTag(server, setpointTag, 40);

  await waitForValue(server, setpointTag, 40);
  expect(outcome.status).toBe('unknown');
  expect(simulator.writes).toHaveLength(1);
});

test('resets the connection, so that a write stuck in the network is not delivered when it recovers', async () => {
  const { server, device, simulator, setpointTag, pumpTag } = await startPlant();
  const proxy = await new TcpProxy({ host: '127.0.0.1', port: simulator.server.port }).start();
  onTestFinished(() => proxy.stop());
  await editDevice(server, device, {
    address: `127.0.0.1:${proxy.port}`,
    options: { pollIntervalMs: ONE_HOUR_MS },
  });
  await waitForValue(server, pumpTag, false);
  const { acceptedCount } = simulator.server;

  proxy.stallLink();
  const outcome = await writeTag(server, setpointTag, 55);
  await expect.poll(() => simulator.server.acceptedCount).toBeGreaterThan(acceptedCount);
  proxy.restoreLink();
  await writeTag(server, pumpTag, true);

  expect(outcome.status).toBe('unknown');
  expect(simulator.writes.filter(({ area }) => area === 'holding')).toEqual([]);
});
