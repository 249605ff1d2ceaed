import type { OPCUAServerOptions } from 'node-opcua';
import { onTestFinished } from 'vitest';
import type { TagSeed } from '../../../dev/insertPlant.js';
import {
  OpcSimulator,
  type SimulatedVariable,
  SIMULATOR_NAMESPACE,
} from '../../../dev/plant/OpcSimulator.js';
import type { DriverDevice } from '../../../src/drivers/driver.js';
import { createUnsavedDevice } from '../../support/deviceActions.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForReading } from '../../support/waitForDevice.js';

export const getNodeAddress = (name: string) => `nsu=${SIMULATOR_NAMESPACE};s=${name}`;

export async function startSimulator(
  variables: SimulatedVariable[],
  serverOptions?: OPCUAServerOptions,
  namespaceUris = [SIMULATOR_NAMESPACE],
) {
  const simulator = new OpcSimulator(variables, 0, serverOptions);
  simulator.namespaceUris = namespaceUris;
  await simulator.start();
  onTestFinished(() => simulator.stop());
  return simulator;
}

export function createTrustingDevice(simulator: OpcSimulator, fields: Partial<DriverDevice> = {}) {
  const options = { trustedFingerprint: simulator.fingerprint, ...fields.options };
  return createUnsavedDevice({ driver: 'opc', address: simulator.address, ...fields, options });
}

/** Connects a server to `simulator`, and resolves once its one writable tag has a reading. */
export async function connectTag(simulator: OpcSimulator, seed: Partial<TagSeed>) {
  const server = await startTestServer();
  const options = { trustedFingerprint: simulator.fingerprint, pollIntervalMs: 100 };
  const plant = await server.createPlant({
    device: { protocol: 'opc', address: simulator.address, options },
    tag: { kind: 'setpoint', writable: true, minWrite: -100, maxWrite: 100, ...seed },
  });
  await waitForReading(server, plant.tag);
  return { server, ...plant };
}

/** A server that reads one variable of a simulator. */
export async function startOpcPlant(variable: Omit<SimulatedVariable, 'name'>, seed: Partial<TagSeed> = {}) {
  const simulator = await startSimulator([{ name: 'Speed', ...variable }]);
  return { simulator, ...(await connectTag(simulator, { address: getNodeAddress('Speed'), ...seed })) };
}
