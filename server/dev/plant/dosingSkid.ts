import { StatusCodes } from 'node-opcua';
import { SerialQueue } from '../../src/runtime/SerialQueue.js';
import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import { OpcSimulator, SIMULATOR_NAMESPACE } from './OpcSimulator.js';
import type { DeviceStarter, RunningGaugehouse, SimulatedTag } from './SimulatedDevice.js';
import { isSignal, type Signal } from './stationPhysics.js';

function createTag(signal: Signal, seed: Omit<SimulatedTag['seed'], 'address'>): SimulatedTag {
  return { signal, seed: { ...seed, address: `nsu=${SIMULATOR_NAMESPACE};s=${signal}` } };
}

const TAGS = [
  createTag('dosingRunCommand', {
    name: 'Dosing pump',
    dataType: 'bool',
    kind: 'runCommand',
    writable: true,
    options: { trueLabel: 'Running', falseLabel: 'Stopped' },
  }),
  createTag('doseSetpoint', {
    name: 'Dose setpoint',
    unit: 'mg/L',
    kind: 'setpoint',
    writable: true,
    minWrite: 0.2,
    maxWrite: 2.5,
    options: { decimals: 2 },
  }),
  createTag('dosingFlow', {
    name: 'Dosing flow',
    unit: 'L/h',
    options: { decimals: 2, rangeMin: 0, rangeMax: 12 },
  }),
];

/** The simulator has a new certificate in each run, and the seeded device outlives the run. */
async function trustFingerprint(
  { services }: RunningGaugehouse,
  deviceId: string,
  trustedFingerprint: string,
): Promise<void> {
  const device = services.catalog.getDevice(deviceId);
  if (!device || device.options.trustedFingerprint === trustedFingerprint) return;
  const options = JSON.stringify({ ...device.options, trustedFingerprint });
  await services.database.updateTable('devices').set({ options }).where('id', '=', deviceId).execute();
  await services.catalog.reloadSite(device.siteId, [deviceId]);
}

/** A chlorine dosing controller with an encrypted OPC UA server. Freezing it stops that server. */
export const startDosingSkid: DeviceStarter = async (station, port) => {
  const variables = TAGS.map(({ signal, seed }) => ({
    name: signal,
    dataType: seed.dataType === 'bool' ? ('Boolean' as const) : ('Float' as const),
    value: station.getValue(signal),
    isReadOnly: !seed.writable,
  }));
  const simulator = new OpcSimulator(variables, port);
  await simulator.start();
  const transitionQueue = new SerialQueue();
  let isWriteIgnored = false;
  simulator.handleWrite = ({ name, value }) => {
    if (!isWriteIgnored && isSignal(name)) station.writeValue(name, value as TagValue);
    return { isApplied: !isWriteIgnored, status: StatusCodes.Good };
  };

  return {
    sectionName: 'Dosing room',
    seed: {
      name: 'Dosing skid',
      protocol: 'opc',
      address: simulator.address,
      options: { trustedFingerprint: simulator.fingerprint },
    },
    tags: TAGS,
    publishValues: () =>
      TAGS.forEach(({ signal }) => simulator.setValue(signal, station.getRoundedValue(signal))),
    setFrozen(isFrozen) {
      void transitionQueue.runTask(async () => {
        await simulator.stop();
        if (!isFrozen) await simulator.start();
      });
    },
    setIgnoringWrites: (isIgnoringWrites) => (isWriteIgnored = isIgnoringWrites),
    connectToServer: (server, deviceId) => trustFingerprint(server, deviceId, simulator.fingerprint),
    stop: () => transitionQueue.runTask(() => simulator.stop()),
  };
};
