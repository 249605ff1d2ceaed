import { expect, test } from 'vitest';
import type { Alarm } from '../../../src/alarms/alarmSchemas.js';
import { fetchReadings, formatRange, HOUR_MS } from '../../history/historyFixtures.js';
import { flushAlarms, HIGH_THRESHOLD } from '../../support/alarmFixtures.js';
import { startModbusPlant } from '../../support/startModbusPlant.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';

async function arrangeModbusPlant() {
  const server = await startTestServer();
  const plant = await startModbusPlant(server);
  const engineer = await server.createUserWithRole('engineer', plant.site);

  async function listAlarms(): Promise<Alarm[]> {
    await flushAlarms(server);
    return (await engineer.api.get('/alarms').expect(200)).body.items;
  }
  return { server, engineer, listAlarms, ...plant };
}

test.each([
  { options: { rawType: 'float32' }, raisingRawValue: 6.3, clearingRawValue: 5.8 },
  { options: { scale: 0.1 }, raisingRawValue: 63, clearingRawValue: 58 },
  { options: { rawType: 'int16', scale: 0.1 }, raisingRawValue: 63, clearingRawValue: 58 },
] as const)(
  'clears H = 6 with deadband 0.2 when the register holds $clearingRawValue, read with $options',
  async ({ options, raisingRawValue, clearingRawValue }) => {
    const { server, device, unit, listAlarms } = await arrangeModbusPlant();
    unit.setNumber('40011', raisingRawValue, options);
    const tag = await server.createTag(device, {
      name: 'Header',
      address: '40011',
      options,
      thresholds: [HIGH_THRESHOLD],
    });
    await waitForValue(server, tag, 6.3);

    unit.setNumber('40011', clearingRawValue, options);

    await waitForValue(server, tag, 5.8);
    expect(await listAlarms()).toMatchObject([{ level: 'H', value: 6.3, state: 'cleared' }]);
  },
);

test('raises nothing for a float32 0.3 at H = 0.3', async () => {
  const { server, device, unit, listAlarms } = await arrangeModbusPlant();
  unit.setNumber('40011', 0.3, { rawType: 'float32' });

  const tag = await server.createTag(device, {
    name: 'Level',
    address: '40011',
    options: { rawType: 'float32' },
    thresholds: [{ level: 'H', limit: 0.3 }],
  });

  await waitForValue(server, tag, 0.3);
  expect(await listAlarms()).toEqual([]);
});

test.each([0x80000000, -0x80000000])(
  'keeps the invalid raw value %d out of alarms and averages',
  async (invalidRawValue) => {
    const { server, device, unit, engineer, listAlarms } = await arrangeModbusPlant();
    unit.setWords('40011', [0, 50]);
    const tag = await server.createTag(device, {
      name: 'Level',
      address: '40011',
      options: { rawType: 'int32', invalidRawValues: [invalidRawValue] },
      thresholds: [{ level: 'L', limit: 1 }],
    });
    const { timeMs } = await waitForValue(server, tag, 50);

    unit.setWords('40011', [0x8000, 0]);
    await waitForReading(server, tag, ({ quality }) => quality === 'bad');
    unit.setWords('40011', [0, 50]);
    await waitForValue(server, tag, 50);

    await server.services.history.flushReadings();
    const buckets = await fetchReadings(engineer, tag, {
      ...formatRange(timeMs - HOUR_MS, timeMs + HOUR_MS),
      interval: '1h',
    });
    expect(new Set(buckets.flatMap(({ value }) => value ?? []))).toEqual(new Set([50]));
    expect(await listAlarms()).toEqual([]);
  },
);

test('raises one alarm for a device that stops responding, and clears it when the device recovers', async () => {
  const { server, device, simulator, listAlarms } = await arrangeModbusPlant();
  simulator.isFrozen = true;
  await waitForDeviceState(server, device, 'offline');

  simulator.isFrozen = false;

  await waitForDeviceState(server, device, 'online');
  expect(await listAlarms()).toMatchObject([{ kind: 'communication', state: 'cleared', earlierCount: 0 }]);
});
