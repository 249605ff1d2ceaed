import { startAnalyserPanel } from './analyserPanel.js';
import { startDosingSkid } from './dosingSkid.js';
import { startPumpPlc } from './pumpPlc.js';
import { PumpStation } from './PumpStation.js';
import type { DeviceStarter, SimulatedDevice } from './SimulatedDevice.js';
import type { StationState } from './stationPhysics.js';
import { startVentilationGateway } from './ventilationGateway.js';
import { startVibrationSensors } from './vibrationSensors.js';

const STEP_INTERVAL_MS = 250;

/** A device's port follows from its index, so append new ones. */
const DEVICE_STARTERS: readonly DeviceStarter[] = [
  startPumpPlc,
  startAnalyserPanel,
  startVibrationSensors,
  startDosingSkid,
  startVentilationGateway,
];

interface SimulatedPlantOptions {
  /** The spare device's port; the other devices take the ports after it. By default all take free ports. */
  readonly firstPort?: number;
  readonly initialState?: StationState;
}

export interface SimulatedPlant {
  readonly station: PumpStation;
  readonly devices: readonly SimulatedDevice[];
  /** A second Pump PLC with a station of its own. It belongs to no site, for trying "Add a device". */
  readonly spareDevice: SimulatedDevice;
  stop(): Promise<void>;
}

export async function startSimulatedPlant({
  firstPort,
  initialState,
}: SimulatedPlantOptions = {}): Promise<SimulatedPlant> {
  const station = new PumpStation(initialState);
  const spareStation = new PumpStation();
  const getPort = (index: number): number => (firstPort === undefined ? 0 : firstPort + index);

  const spareDevice = await startPumpPlc(spareStation, getPort(0));
  const devices: SimulatedDevice[] = [];
  const stopDevices = async (): Promise<void> => {
    await Promise.all([spareDevice, ...devices].map((device) => device.stop()));
  };
  try {
    for (const [index, startDevice] of DEVICE_STARTERS.entries()) {
      devices.push(await startDevice(station, getPort(index + 1)));
    }
  } catch (error) {
    await stopDevices();
    throw error;
  }

  function runStep(): void {
    for (const eachStation of [station, spareStation])
      eachStation.advanceTime(Date.now(), STEP_INTERVAL_MS / 1000);
    for (const device of [spareDevice, ...devices]) device.publishValues();
  }
  runStep();
  const timer = setInterval(runStep, STEP_INTERVAL_MS);

  function stop(): Promise<void> {
    clearInterval(timer);
    return stopDevices();
  }
  return { station, devices, spareDevice, stop };
}
