import { expect, test } from 'vitest';
import type { DeviceStatus } from '../../../src/telemetry/reading.js';
import { startModbusPlant } from '../../support/startModbusPlant.js';
import { startTestServer } from '../../support/startTestServer.js';
import type { TestServer } from '../../support/TestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';

function recordStatusChanges(server: TestServer) {
  const changes: { deviceId: string; state: DeviceStatus['state'] }[] = [];
  server.services.events.on('deviceStatusChanged', ({ device, status }) =>
    changes.push({ deviceId: device.id, state: status.state }),
  );
  return changes;
}

test('splits a refused block, and marks only the refused register bad', async () => {
  const server = await startTestServer();
  const { device, simulator } = await startModbusPlant(server);
  simulator.refusedAddresses.add('holding:105');
  const addresses = Array.from({ length: 9 }, (_, index) => `holding:${100 + index}`);

  const tags = await server.createTags(
    device,
    addresses.map((address) => ({ name: address, address })),
  );

  const readings = await Promise.all(tags.map((tag) => waitForReading(server, tag)));
  expect(readings.filter(({ quality }) => quality === 'bad')).toMatchObject([
    {
      tag: { address: 'holding:105' },
      cause: 'Unit 1 refused the address holding:105 (Modbus exception 2).',
    },
  ]);
});

test('makes a refused tag good again once the device serves it', async () => {
  const server = await startTestServer();
  const { simulator, pressureTag } = await startModbusPlant(server);
  simulator.refusedAddresses.add('40001');
  await waitForReading(server, pressureTag, ({ quality }) => quality === 'bad');

  simulator.refusedAddresses.clear();

  expect(await waitForValue(server, pressureTag, 5)).toMatchObject({ cause: undefined });
});

test('keeps reading the other blocks of a device that ignores one request', async () => {
  const server = await startTestServer();
  const { simulator, unit, pumpTag } = await startModbusPlant(server);
  const changes = recordStatusChanges(server);
  await new Promise<void>((resolve) => {
    simulator.beforeResponse = ({ area }) => (area === 'holding' ? new Promise(() => resolve()) : undefined);
  });

  unit.setBit('00001', true);

  await waitForValue(server, pumpTag, true);
  expect(changes).toEqual([]);
});

test('takes only the silent unit offline among four behind one host', async () => {
  const server = await startTestServer();
  const { section, simulator } = await startModbusPlant(server);
  simulator.silentUnitIds.add(2);
  const changes = recordStatusChanges(server);
  const addUnit = (unitId: number) =>
    server.createDevice(section, {
      name: `Unit ${unitId}`,
      protocol: 'modbus',
      address: simulator.address,
      options: { unitId, pollIntervalMs: 100 },
    });
  const [silentDevice, , lastDevice] = [await addUnit(2), await addUnit(3), await addUnit(4)];
  const tag = await server.createTag(lastDevice, { address: '40001' });

  await waitForDeviceState(server, silentDevice, 'offline');
  simulator.getUnit(4).setNumber('40001', 44);

  await waitForValue(server, tag, 44);
  expect(changes.filter(({ state }) => state === 'offline')).toEqual([
    { deviceId: silentDevice.id, state: 'offline' },
  ]);
});

test('goes offline after exactly three unanswered polls', async () => {
  const server = await startTestServer();
  const { device, simulator } = await startModbusPlant(server);
  const answeredCount = simulator.requests.length;

  simulator.isFrozen = true;
  const status = await waitForDeviceState(server, device, 'offline');

  expect(simulator.requests.length - answeredCount).toBe(3);
  expect(status).toMatchObject({ cause: 'The device isn’t answering.' });
});

test('splits a block whose request the device ignores, and marks only that register bad', async () => {
  const server = await startTestServer();
  const { device, simulator, pressureTag, setPressure } = await startModbusPlant(server);
  const changes = recordStatusChanges(server);
  simulator.ignoredAddresses.add('40005');

  const ignoredTag = await server.createTag(device, { name: 'Ignored', address: '40005' });
  setPressure(6.3);

  await waitForValue(server, pressureTag, 6.3);
  expect(await waitForReading(server, ignoredTag)).toMatchObject({ quality: 'bad' });
  expect(changes).toEqual([]);
});
