import express, { Router } from 'express';
import type { SimulatedDevice } from './plant/SimulatedDevice.js';
import type { SimulatedPlant } from './plant/startSimulatedPlant.js';
import { INITIAL_STATE, isSignal } from './plant/stationPhysics.js';

export const SIMULATION_PATH = '/dev/simulation';

const DEVICE_ACTIONS = new Map<string, (device: SimulatedDevice) => void>([
  ['freeze', (device) => device.setFrozen(true)],
  ['unfreeze', (device) => device.setFrozen(false)],
  ['ignore-writes', (device) => device.setIgnoringWrites(true)],
  ['apply-writes', (device) => device.setIgnoringWrites(false)],
]);

function describeUsage(plant: SimulatedPlant): string {
  return [
    'Usage: npm run simulate -- set SIGNAL VALUE | release SIGNAL',
    `       npm run simulate -- ${[...DEVICE_ACTIONS.keys()].join('|')} DEVICE`,
    `Signals: ${Object.keys(INITIAL_STATE).join(', ')}`,
    `Devices: ${plant.devices.map(({ seed }) => `"${seed.name}"`).join(', ')}`,
  ].join('\n');
}

/** False if the arguments name no action. */
function runSimulationCommand(
  plant: SimulatedPlant,
  [action = '', target = '', text = '']: string[],
): boolean {
  const device = plant.devices.find(({ seed }) => seed.name === target);
  const runDeviceAction = DEVICE_ACTIONS.get(action);
  const value = text === 'true' || text === 'false' ? text === 'true' : Number(text || NaN);

  if (device && runDeviceAction) runDeviceAction(device);
  else if (!isSignal(target)) return false;
  else if (action === 'release') plant.station.releaseValue(target);
  else if (action !== 'set' || Number.isNaN(value) || typeof value !== typeof INITIAL_STATE[target])
    return false;
  else plant.station.holdValue(target, value);
  return true;
}

/** The endpoint behind `npm run simulate`. Its body is the command's arguments. */
export function createSimulationRouter(plant: SimulatedPlant): Router {
  return Router().post(SIMULATION_PATH, express.json(), (request, response) => {
    if (runSimulationCommand(plant, request.body as string[])) response.send('Done.');
    else response.status(400).send(describeUsage(plant));
  });
}
