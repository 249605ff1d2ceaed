import { expect, onTestFinished, test, vi } from 'vitest';
import { ModbusSimulator } from '../../../dev/plant/ModbusSimulator.js';
import { modbusProtocol } from '../../../src/drivers/modbus/modbusProtocol.js';
import { getReconnectDelayMs } from '../../../src/drivers/supervisor/reconnectDelay.js';
import { TagStream } from '../../../src/drivers/supervisor/TagStream.js';
import { editDevice, editTag, writeTag } from '../../support/deviceActions.js';
import { startModbusPlant } from '../../support/startModbusPlant.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';

async function startPlant() {
  const server = await startTestServer();
  onTestFinished(() => void vi.restoreAllMocks());
  return { server, ...(await startModbusPlant(server)) };
}

test('doubles the reconnect delay up to a cap, with jitter of up to half', () => {
  const attemptCounts = [0, 1, 2, 5, 5000];

  expect(attemptCounts.map((count) => getReconnectDelayMs(count, 1))).toEqual([
    500, 1000, 2000, 10_000, 10_000,
  ]);
  expect(getReconnectDelayMs(5000, 0)).toBe(5000);
});

test('keeps the connection when a device is renamed and a tag is edited', async () => {
  const { server, device, simulator, pressureTag } = await startPlant();

  await editDevice(server, device, { name: 'Renamed' });
  await editTag(server, pressureTag, { options: { ...pressureTag.options, scale: 2 } });

  await waitForValue(server, pressureTag, 10);
  expect(simulator.server.acceptedCount).toBe(1);
});

test('does not restart a driver’s reads when a tag is moved', async () => {
  const { server, site, pressureTag } = await startPlant();
  const engineer = await server.createUserWithRole('engineer', site);
  const setTags = vi.spyOn(TagStream.prototype, 'setTags');

  await engineer.api.put(`/tags/${pressureTag.id}/position`).send({ index: 1 }).expect(204);

  expect(server.services.catalog.getDevice(pressureTag.deviceId)?.tags[1].id).toBe(pressureTag.id);
  expect(setTags).not.toHaveBeenCalled();
});

test('discards a response that was requested before its tag was edited', async () => {
  const { server, simulator, pressureTag } = await startPlant();
  const releaseResponse = await simulator.holdNextResponse(({ area }) => area === 'holding');

  await editTag(server, pressureTag, { options: { ...pressureTag.options, scale: 2 } });
  const nextReading = waitForReading(server, pressureTag);
  releaseResponse();

  expect((await nextReading).value).toBe(10);
});

test('reads the new unit after the device’s settings change', async () => {
  const { server, device, simulator, pressureTag } = await startPlant();
  simulator.getUnit(2).setNumber('40001', 7.5, pressureTag.options);

  await editDevice(server, device, { options: { unitId: 2 } });

  expect((await waitForReading(server, pressureTag)).value).toBe(7.5);
});

test('disconnects an archived device', async () => {
  const { server, device, simulator } = await startPlant();

  await editDevice(server, device, { archivedAt: new Date() });

  await expect.poll(() => simulator.server.connectionCount).toBe(0);
});

test('marks a stored tag with an invalid address bad, and keeps reading the others', async () => {
  const { server, device, pressureTag, setPressure } = await startPlant();

  const invalidTag = await server.createTag(device, { name: 'Invalid', address: '17' });
  setPressure(6.3);

  await waitForValue(server, pressureTag, 6.3);
  expect(await waitForReading(server, invalidTag)).toMatchObject({
    quality: 'bad',
    cause: expect.stringContaining('40001'),
  });
});

test.each([
  { title: 'an invalid address', seed: { address: 'not a host' }, cause: /host name/ },
  { title: 'unreadable credentials', seed: { encryptedCredentials: Buffer.alloc(40) }, cause: /password/ },
])('takes a stored device with $title offline, with the cause', async ({ seed, cause }) => {
  const { server, section, simulator } = await startPlant();

  const device = await server.createDevice(section, {
    name: 'Invalid',
    protocol: 'modbus',
    address: simulator.address,
    ...seed,
  });

  expect(await waitForDeviceState(server, device, 'offline')).toMatchObject({
    cause: expect.stringMatching(cause),
  });
});

test('hides the error of a driver that throws, and connects again', async () => {
  const { server, device, pressureTag } = await startPlant();
  vi.spyOn(modbusProtocol, 'planReads').mockImplementationOnce(() => {
    throw new TypeError('Internal detail');
  });
  const offlineStatus = waitForDeviceState(server, device, 'offline');

  await editTag(server, pressureTag, { options: { ...pressureTag.options, scale: 2 } });

  await waitForValue(server, pressureTag, 10);
  expect(await offlineStatus).toMatchObject({ cause: expect.stringContaining('unexpected problem') });
});

test('opens no connection to an address outside the allowlist', async () => {
  const server = await startTestServer({ environment: { DEVICE_NETWORK_ALLOWLIST: '192.0.2.0/24' } });
  const simulator = await new ModbusSimulator().start();
  onTestFinished(() => simulator.stop());

  const { device } = await server.createPlant({
    device: { protocol: 'modbus', address: `localhost:${simulator.server.port}` },
  });

  const status = await waitForDeviceState(server, device, 'offline');
  expect(status).toMatchObject({ cause: expect.stringContaining('DEVICE_NETWORK_ALLOWLIST') });
  expect(simulator.server.acceptedCount).toBe(0);
});

test('refuses a write while the plant lock is not held', async () => {
  const { server, simulator, setpointTag } = await startPlant();
  vi.spyOn(server.services.plantLock, 'isHeld').mockReturnValue(false);

  const outcome = await writeTag(server, setpointTag, 40);

  expect(outcome.status).toBe('refused');
  expect(simulator.writes).toEqual([]);
});

test('refuses a write to a read-only tag', async () => {
  const { server, pressureTag } = await startPlant();

  expect(await writeTag(server, pressureTag, 4)).toEqual({
    status: 'refused',
    cause: 'This tag is read-only.',
  });
});

test('refuses a number for a bool tag', async () => {
  const { server, pumpTag } = await startPlant();

  expect(await writeTag(server, pumpTag, 1)).toEqual({
    status: 'refused',
    cause: 'This tag takes on or off.',
  });
});

test('remembers when a device was last seen, across a restart', async () => {
  const { server, device, simulator } = await startPlant();
  await simulator.stop();
  await waitForDeviceState(server, device, 'offline');
  const lastSeenMs = server.services.deviceStatuses.getLastSeenMs(device);

  await server.restart();

  expect(lastSeenMs).not.toBeNull();
  expect(server.services.catalog.getDevice(device.id)?.storedLastSeenMs).toBe(lastSeenMs);
});

test('closes its connection at shutdown while a request is unanswered', async () => {
  const { server, simulator } = await startPlant();
  await simulator.holdNextResponse();

  await server.suspend();

  await expect.poll(() => simulator.server.connectionCount).toBe(0);
});
