import { onTestFinished } from 'vitest';
import type { DeviceSeed } from '../../dev/insertPlant.js';
import { createModbusPlant } from './createModbusPlant.js';
import type { TestServer } from './TestServer.js';

/** As createModbusPlant, with a simulator that stops when the current test ends. */
export async function startModbusPlant(server: TestServer, deviceSeed?: Partial<DeviceSeed>) {
  const plant = await createModbusPlant(server, deviceSeed);
  onTestFinished(() => plant.simulator.stop());
  return plant;
}
