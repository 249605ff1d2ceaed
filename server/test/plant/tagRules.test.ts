import { expect, test } from 'vitest';
import type { DriverDevice } from '../../src/drivers/driver.js';
import { UNSAVED_ID, validateTagSettings } from '../../src/plant/tagRules.js';
import type { TagSettings } from '../../src/plant/tagSettings.js';

const DEVICE: DriverDevice = { id: UNSAVED_ID, driver: 'modbus', address: 'plc.example', options: {} };
const SETPOINT: TagSettings = {
  name: 'Pressure setpoint',
  unit: 'bar',
  dataType: 'number',
  kind: 'setpoint',
  writable: true,
  minWrite: 10,
  maxWrite: 80,
  address: '40001',
  options: {},
};
const RUN_COMMAND = { dataType: 'bool', kind: 'runCommand', address: '00001' } as const;

test.each<[string, Partial<TagSettings>, string[]]>([
  ['a setpoint with limits', {}, []],
  ['a tag without an address', { address: null }, []],
  ['a read-only setpoint without limits', { writable: false, minWrite: null, maxWrite: null }, []],
  ['a writable number without limits', { minWrite: null, maxWrite: null }, ['maxWrite', 'minWrite']],
  ['limits in the wrong order', { minWrite: 80, maxWrite: 10 }, ['maxWrite']],
  ['a negative limit in a uint16', { minWrite: -5 }, ['minWrite']],
  ['a limit that overflows once unscaled', { maxWrite: 700, options: { scale: 0.01 } }, ['maxWrite']],
  ['a writable measurement', { kind: 'measure' }, ['writable']],
  ['a bool setpoint', { dataType: 'bool' }, ['kind']],
  ['a numeric run command', { kind: 'runCommand' }, ['kind']],
  ['a writable input register', { address: '30001' }, ['writable']],
  ['a bare register number', { address: '17' }, ['address']],
  ['an empty display range', { options: { rangeMin: 5, rangeMax: 5 } }, ['options.rangeMax']],
  [
    'a pulse without feedback',
    { ...RUN_COMMAND, options: { pulseDurationMs: 500 } },
    ['options.feedbackTagId'],
  ],
  ['a pulse on a setpoint', { options: { pulseDurationMs: 500 } }, ['options.pulseDurationMs']],
])('%s has exactly the expected invalid fields', (_case, change, expectedFields) => {
  const fieldErrors = validateTagSettings({ ...SETPOINT, ...change }, DEVICE);

  expect(Object.keys(fieldErrors).sort()).toEqual(expectedFields);
});
