import { describe, expect, test } from 'vitest';
import { DeviceError } from '../../../src/drivers/driver.js';
import { createDriverTag } from '../../support/createDriverTag.js';
import { createUnsavedDevice } from '../../support/deviceActions.js';
import { startModbusPlant } from '../../support/startModbusPlant.js';
import { startTestServer } from '../../support/startTestServer.js';

async function startPlant() {
  const server = await startTestServer();
  const plant = await startModbusPlant(server);
  const unsavedDevice = createUnsavedDevice({ address: plant.simulator.address });
  return { ...plant, supervisor: server.services.supervisor, unsavedDevice };
}

describe('testConnection', () => {
  test('shares the running connection to the same endpoint', async () => {
    const { supervisor, simulator, unsavedDevice } = await startPlant();

    const result = await supervisor.testConnection(unsavedDevice);

    expect(result).toEqual({ isConnected: true });
    expect(simulator.server.acceptedCount).toBe(1);
  });

  test('counts an exception as a response', async () => {
    const { supervisor, simulator, unsavedDevice } = await startPlant();
    simulator.refusedFunctionCodes.add(3);

    expect(await supervisor.testConnection(unsavedDevice)).toEqual({ isConnected: true });
  });

  test('says that nothing listens on the port', async () => {
    const { supervisor, simulator, unsavedDevice } = await startPlant();
    await simulator.stop();

    const result = await supervisor.testConnection(unsavedDevice);

    expect(result).toMatchObject({ isConnected: false, cause: expect.stringMatching(/refused|closed/) });
  });

  test('times out on a unit that never responds', async () => {
    const { supervisor, simulator, unsavedDevice } = await startPlant();
    simulator.silentUnitIds.add(9);

    const result = await supervisor.testConnection({ ...unsavedDevice, options: { unitId: 9 } });

    expect(result).toMatchObject({ isConnected: false, cause: 'The device isn’t answering.' });
  });
});

describe('inspectTag', () => {
  test.each([
    { address: 'holding:11', byteOrder: 'ABCD', rawWords: [0x42b5, 0x2d29], expected: 90.588 },
    { address: 'holding:10', byteOrder: 'CDAB', rawWords: [0x849c, 0x42b5], expected: 90.759 },
  ])(
    'offers $expected at $address as $byteOrder, and does not choose it',
    async ({ address, byteOrder, rawWords, expected }) => {
      const { supervisor, simulator, unit, unsavedDevice } = await startPlant();
      unit.setWords('holding:10', [0x849c, 0x42b5, 0x2d29]);
      simulator.refusedAddresses.add('holding:13');

      const testRead = await supervisor.inspectTag(unsavedDevice, createDriverTag({ address }));

      expect(testRead).toMatchObject({ value: rawWords[0], rawWords });
      expect(testRead.decodings).toContainEqual({
        rawType: 'float32',
        byteOrder,
        value: expect.closeTo(expected, 3),
      });
    },
  );

  test('gives the cause when the device refuses the address', async () => {
    const { supervisor, simulator, unsavedDevice } = await startPlant();
    simulator.refusedAddresses.add('40100');

    const testRead = await supervisor.inspectTag(unsavedDevice, createDriverTag({ address: '40100' }));

    expect(testRead).toEqual({ value: null, cause: expect.stringContaining('exception 2') });
  });
});

test('refuses to browse a device that cannot list its tags', async () => {
  const { supervisor, unsavedDevice } = await startPlant();

  await expect(supervisor.browseNodes(unsavedDevice)).rejects.toThrow(DeviceError);
});

test('connects to the address that a host name resolves to', async () => {
  const { supervisor, device, simulator } = await startPlant();

  const result = await supervisor.testConnection({
    ...device,
    address: `localhost:${simulator.server.port}`,
  });

  expect(result).toEqual({ isConnected: true });
});
