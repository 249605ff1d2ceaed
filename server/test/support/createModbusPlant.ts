import { ModbusSimulator } from '../../dev/plant/ModbusSimulator.js';
import type { DeviceSeed } from '../../dev/insertPlant.js';
import type { TestServer } from './TestServer.js';
import { waitForValue } from './waitForDevice.js';

const FLOAT32 = { rawType: 'float32' } as const;

/**
 * A site with one Modbus device on its own simulator, once every tag has its first value: pressure 5 bar
 * (40001), setpoint 30 bar within 10–80 (40003), and a pump that is stopped (00001). The caller stops `simulator`.
 */
export async function createModbusPlant(server: TestServer, deviceSeed: Partial<DeviceSeed> = {}) {
  const simulator = await new ModbusSimulator().start();
  const unit = simulator.getUnit();
  const setPressure = (value: number) => unit.setNumber('40001', value, FLOAT32);
  const setSetpoint = (value: number) => unit.setNumber('40003', value, FLOAT32);
  const getSetpoint = () => unit.getNumber('40003', FLOAT32);
  setPressure(5);
  setSetpoint(30);

  const site = await server.createSite();
  const section = await server.createSection(site);
  const device = await server.createDevice(section, {
    protocol: 'modbus',
    address: simulator.address,
    ...deviceSeed,
    options: { pollIntervalMs: 100, ...deviceSeed.options },
  });
  const [pressureTag, setpointTag, pumpTag] = await server.createTags(device, [
    { name: 'Outlet pressure', unit: 'bar', address: '40001', options: FLOAT32 },
    {
      name: 'Pressure setpoint',
      unit: 'bar',
      kind: 'setpoint',
      writable: true,
      minWrite: 10,
      maxWrite: 80,
      address: '40003',
      options: FLOAT32,
    },
    { name: 'Pump P-101', dataType: 'bool', kind: 'runCommand', writable: true, address: '00001' },
  ]);
  await waitForValue(server, setpointTag, 30);
  await waitForValue(server, pumpTag, false);

  const tags = { pressureTag, setpointTag, pumpTag };
  return { site, section, device, ...tags, simulator, unit, setPressure, setSetpoint, getSetpoint };
}
