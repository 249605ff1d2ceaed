import type { DeviceStarter, SimulatedTag } from './SimulatedDevice.js';
import { startModbusDevice } from './startModbusDevice.js';

const TAGS: readonly SimulatedTag[] = [
  {
    signal: 'chlorineResidual',
    seed: {
      name: 'Chlorine residual',
      unit: 'mg/L',
      address: '30001',
      options: { rawType: 'float32', decimals: 2, rangeMin: 0, rangeMax: 2 },
      thresholds: [
        { level: 'LL', limit: 0.2, deadband: 0.05, severity: 'critical' },
        { level: 'L', limit: 0.45, deadband: 0.05 },
        { level: 'H', limit: 1.5, deadband: 0.05 },
        { level: 'HH', limit: 1.8, deadband: 0.05, severity: 'critical' },
      ],
    },
  },
  {
    signal: 'turbidity',
    seed: {
      name: 'Turbidity',
      unit: 'NTU',
      address: '30003',
      options: { rawType: 'float32', decimals: 2, rangeMin: 0, rangeMax: 1.2 },
      thresholds: [
        { level: 'H', limit: 0.5, deadband: 0.05 },
        { level: 'HH', limit: 1, deadband: 0.05, severity: 'critical' },
      ],
    },
  },
  {
    signal: 'hypochloriteLevel',
    seed: {
      name: 'Hypochlorite tank level',
      unit: '%',
      address: '30005',
      options: { scale: 0.1, decimals: 0, rangeMin: 0, rangeMax: 100 },
      thresholds: [
        { level: 'LL', limit: 10, deadband: 2, severity: 'critical' },
        { level: 'L', limit: 20, deadband: 2 },
      ],
    },
  },
];

export const startAnalyserPanel: DeviceStarter = (station, port) =>
  startModbusDevice(station, port, { name: 'Analyser panel', sectionName: 'Dosing room', tags: TAGS });
