import { expect, test } from 'vitest';
import { hasSameDeviceSource } from '../../src/plant/tagSource.js';

const DEVICE = { driver: 's7', address: 'plc.example', options: {} } as const;

test.each([
  { unitId: 2 },
  { rack: 1 },
  { slot: 2 },
  { sparkplugGroupId: 'South' },
  { sparkplugEdgeNodeId: 'Edge 2' },
  { sparkplugDeviceId: 'Pump 2' },
])('treats a device with the new option %j as another controller', (options) => {
  expect(hasSameDeviceSource(DEVICE, { ...DEVICE, options })).toBe(false);
});

test('treats a device with a new poll interval as the same controller', () => {
  expect(hasSameDeviceSource(DEVICE, { ...DEVICE, options: { pollIntervalMs: 500 } })).toBe(true);
});
