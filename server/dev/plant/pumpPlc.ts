import type { DeviceStarter, SimulatedTag } from './SimulatedDevice.js';
import { startModbusDevice } from './startModbusDevice.js';
import type { Signal } from './stationPhysics.js';

const PUMP_LABELS = { trueLabel: 'Running', falseLabel: 'Stopped' };
const VALVE_LABELS = { trueLabel: 'Open', falseLabel: 'Closed' };
const LEVEL_OPTIONS = { scale: 0.1, decimals: 0, rangeMin: 0, rangeMax: 100 };

/** A coil that commands the equipment, and the discrete input at the same offset that reports its state. */
function createSwitchTags(
  equipment: { name: string; commandSignal: Signal; feedbackSignal: Signal; offset: number },
  options: typeof PUMP_LABELS,
): SimulatedTag[] {
  const { name, commandSignal, feedbackSignal, offset } = equipment;
  const common = { dataType: 'bool', options } as const;
  return [
    {
      signal: commandSignal,
      feedbackSignal,
      seed: { ...common, name, kind: 'runCommand', writable: true, address: `coil:${offset}` },
    },
    { signal: feedbackSignal, seed: { ...common, name: `${name} feedback`, address: `discrete:${offset}` } },
  ];
}

function createBearingTag(pumpName: string, signal: Signal, address: string): SimulatedTag {
  return {
    signal,
    seed: {
      name: `${pumpName} bearing temperature`,
      unit: '°C',
      address,
      options: { rawType: 'int16', scale: 0.1, decimals: 1, rangeMin: 0, rangeMax: 120 },
      thresholds: [
        { level: 'H', limit: 85, deadband: 2 },
        { level: 'HH', limit: 95, deadband: 2, severity: 'critical' },
      ],
    },
  };
}

const TAGS: readonly SimulatedTag[] = [
  {
    signal: 'outletPressure',
    seed: {
      name: 'Outlet pressure',
      unit: 'bar',
      address: '40001',
      options: { rawType: 'float32', byteOrder: 'CDAB', decimals: 1, rangeMin: 2, rangeMax: 8 },
      thresholds: [
        { level: 'L', limit: 3, deadband: 0.2 },
        { level: 'H', limit: 6, deadband: 0.2 },
        { level: 'HH', limit: 7, deadband: 0.2, severity: 'critical' },
      ],
    },
  },
  {
    signal: 'outletFlow',
    seed: {
      name: 'Outlet flow',
      unit: 'm³/h',
      address: '40003',
      options: { scale: 0.1, decimals: 0, rangeMin: 0, rangeMax: 800 },
    },
  },
  {
    signal: 'pressureSetpoint',
    seed: {
      name: 'Pressure setpoint',
      unit: 'bar',
      kind: 'setpoint',
      writable: true,
      minWrite: 10,
      maxWrite: 80,
      address: '40004',
      options: { rawType: 'float32', byteOrder: 'CDAB' },
    },
  },
  ...createSwitchTags(
    { name: 'Pump P-101', commandSignal: 'p101RunCommand', feedbackSignal: 'p101Running', offset: 0 },
    PUMP_LABELS,
  ),
  ...createSwitchTags(
    { name: 'Pump P-102', commandSignal: 'p102RunCommand', feedbackSignal: 'p102Running', offset: 1 },
    PUMP_LABELS,
  ),
  ...createSwitchTags(
    { name: 'Outlet valve', commandSignal: 'valveOpenCommand', feedbackSignal: 'valveOpen', offset: 2 },
    VALVE_LABELS,
  ),
  createBearingTag('P-101', 'p101BearingTemperature', '30001'),
  createBearingTag('P-102', 'p102BearingTemperature', '30002'),
  {
    signal: 'wetWellLevel',
    seed: {
      name: 'Wet well level',
      unit: '%',
      address: '30003',
      options: LEVEL_OPTIONS,
      thresholds: [
        { level: 'LL', limit: 10, deadband: 2, severity: 'critical' },
        { level: 'L', limit: 25, deadband: 2 },
        { level: 'H', limit: 85, deadband: 2 },
      ],
    },
  },
  {
    signal: 'reservoirLevel',
    seed: {
      name: 'Reservoir level',
      unit: '%',
      address: '30004',
      options: LEVEL_OPTIONS,
      thresholds: [
        { level: 'L', limit: 30, deadband: 2 },
        { level: 'H', limit: 95, deadband: 2 },
      ],
    },
  },
];

export const startPumpPlc: DeviceStarter = (station, port) =>
  startModbusDevice(station, port, { name: 'Pump PLC', sectionName: 'Pump hall', tags: TAGS });
