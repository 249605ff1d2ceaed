import { expect, test } from 'vitest';
import { PumpStation } from '../../../dev/plant/PumpStation.js';
import { advanceStation, INITIAL_STATE, type StationState } from '../../../dev/plant/stationPhysics.js';

function runForTenMinutes(changes: Partial<StationState>) {
  let state = { ...INITIAL_STATE, ...changes };
  for (let second = 0; second < 600; second++) state = advanceStation(state, second * 1000, 1);
  return state;
}

test.each(['outletFlow', 'outletPressure', 'reservoirLevel'] as const)(
  'raises %s when a second pump starts',
  (signal) => {
    expect(runForTenMinutes({ p102RunCommand: true })[signal]).toBeGreaterThan(runForTenMinutes({})[signal]);
  },
);

test('stops the flow when the valve closes', () => {
  expect(runForTenMinutes({ valveOpenCommand: false }).outletFlow).toBeCloseTo(0);
});

test('keeps a held value against the physics', () => {
  const station = new PumpStation();

  station.holdValue('outletPressure', 6.3);
  station.advanceTime(0, 60);

  expect(station.getValue('outletPressure')).toBe(6.3);
});
