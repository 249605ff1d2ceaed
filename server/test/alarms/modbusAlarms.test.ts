import { describe, expect, onTestFinished, test } from 'vitest';
import type { TagSeed } from '../../dev/insertPlant.js';
import { flushAlarms } from '../support/alarmFixtures.js';
import { createModbusPlant } from '../support/modbusPlant.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForDeviceState, waitForValue } from '../support/waitForDevice.js';

async function arrangeModbusPlant() {
  const server = await startTestServer();
  const plant = await createModbusPlant(server);
  onTestFinished(() => plant.simulator.stop());
  async function listAlarms() {
    await flushAlarms(server);
    return server.services.alarms.listOpenAlarms(plant.site.id);
  }
  const createTag = (seed: Partial<TagSeed>) =>
    server.createTag(plant.device, { name: 'Level', address: '40011', ...seed });
  return { server, ...plant, createTag, listAlarms };
}

describe('alarms from a Modbus device', () => {
  test.each([
    { options: { rawType: 'float32' }, raisingRaw: 6.3, clearingRaw: 5.8 },
    { options: { rawType: 'int16', scale: 0.1 }, raisingRaw: 63, clearingRaw: 58 },
  ] as const)(
    'clears H = 6 with deadband 0.2 at 5.8, read with $options',
    async ({ options, raisingRaw, clearingRaw }) => {
      const { server, unit, createTag, listAlarms } = await arrangeModbusPlant();
      unit.setNumber('40011', raisingRaw, { rawType: options.rawType });
      const tag = await createTag({ options, thresholds: [{ level: 'H', limit: 6, deadband: 0.2 }] });
      await waitForValue(server, tag, 6.3);

      unit.setNumber('40011', clearingRaw, { rawType: options.rawType });

      await waitForValue(server, tag, 5.8);
      expect(await listAlarms()).toMatchObject([{ value: 6.3, state: 'cleared' }]);
    },
  );

  test('raises nothing for a float32 0.3 at H = 0.3', async () => {
    const { server, unit, createTag, listAlarms } = await arrangeModbusPlant();
    unit.setNumber('40011', 0.3, { rawType: 'float32' });

    const tag = await createTag({
      options: { rawType: 'float32' },
      thresholds: [{ level: 'H', limit: 0.3 }],
    });

    await waitForValue(server, tag, 0.3);
    expect(await listAlarms()).toEqual([]);
  });

  test('raises nothing for an int32 that is listed as invalid', async () => {
    const { server, unit, createTag, listAlarms } = await arrangeModbusPlant();
    unit.setNumber('40011', -0x80000000, { rawType: 'int32' });

    const tag = await createTag({
      options: { rawType: 'int32', invalidRawValues: [-0x80000000] },
      thresholds: [{ level: 'L', limit: 1 }],
    });

    await expect.poll(() => server.services.telemetry.getLatestReading(tag)?.quality).toBe('bad');
    expect(await listAlarms()).toEqual([]);
  });

  test('raises one alarm when the PLC stops answering, and clears it on recovery', async () => {
    const { server, device, simulator, listAlarms } = await arrangeModbusPlant();
    simulator.isFrozen = true;
    await waitForDeviceState(server, device, 'offline');

    simulator.isFrozen = false;

    await waitForDeviceState(server, device, 'online');
    expect(await listAlarms()).toMatchObject([{ kind: 'communication', state: 'cleared', earlierCount: 0 }]);
  });
});
