import { onTestFinished } from 'vitest';
import type { SimulatedVariable } from '../../../dev/plant/OpcSimulator.js';
import type { TagValue } from '../../../src/telemetry/readingSchemas.js';
import { TcpProxy } from '../../support/TcpProxy.js';
import { INITIAL_PEER_VALUES } from '../contract/ContractPeer.js';
import { describeDriverContract } from '../contract/describeDriverContract.js';
import { getNodeAddress, startSimulator } from './startOpcPlant.js';

describeDriverContract('OPC UA', async () => {
  const variables: Record<string, SimulatedVariable> = {
    measure: { name: 'measure', dataType: 'Float', value: INITIAL_PEER_VALUES.measure },
    setpoint: { name: 'setpoint', dataType: 'Float', value: INITIAL_PEER_VALUES.setpoint },
    switch: { name: 'switch', dataType: 'Boolean', value: INITIAL_PEER_VALUES.switch },
  };
  const simulator = await startSimulator(Object.values(variables));
  const proxy = await new TcpProxy({ host: '127.0.0.1', port: simulator.port }).start();
  onTestFinished(() => proxy.stop());

  return {
    device: {
      protocol: 'opc',
      address: `opc.tcp://127.0.0.1:${proxy.port}`,
      options: { trustedFingerprint: simulator.fingerprint },
    },
    tags: {
      measure: { address: getNodeAddress('measure') },
      invalid: { address: getNodeAddress('invalid') },
      setpoint: { address: getNodeAddress('setpoint') },
      switch: { address: getNodeAddress('switch') },
    },
    setValue: (name, value) => simulator.setValue(name, value),
    getValue: (name) => variables[name].value as TagValue,
    freeze: () => proxy.stallLink(),
    unfreeze: () => proxy.restoreLink(),
    stop: () => simulator.stop(),
    restart: () => simulator.start(),
  };
});
