import { onTestFinished } from 'vitest';
import { INITIAL_PEER_VALUES } from '../../contract/ContractPeer.js';
import { describeDriverContract } from '../../contract/describeDriverContract.js';
import { startBroker } from '../startMqttPlant.js';
import { DATATYPES, EdgeNode, SPARKPLUG_OPTIONS } from './EdgeNode.js';

describeDriverContract('Sparkplug B', async () => {
  const { broker, proxy, address } = await startBroker();
  const metrics = {
    measure: {
      name: 'measure',
      alias: 0,
      datatype: DATATYPES.float,
      floatValue: INITIAL_PEER_VALUES.measure as number,
    },
    setpoint: {
      name: 'setpoint',
      alias: 1,
      datatype: DATATYPES.double,
      doubleValue: INITIAL_PEER_VALUES.setpoint,
    },
    switch: {
      name: 'switch',
      alias: 2,
      datatype: DATATYPES.boolean,
      booleanValue: INITIAL_PEER_VALUES.switch,
    },
  };
  const edgeNode = new EdgeNode(broker, Object.values(metrics));
  edgeNode.onCommand = (command) =>
    Object.assign(edgeNode.birthMetrics[Number(command.alias)], command, { timestamp: null });
  const timer = setInterval(
    () =>
      edgeNode.publishData(
        ...edgeNode.birthMetrics.map((metric) => ({ ...metric, name: null, datatype: null })),
      ),
    100,
  );
  onTestFinished(() => clearInterval(timer));

  return {
    device: { protocol: 'mqtt', address, options: SPARKPLUG_OPTIONS },
    tags: {
      measure: { address: 'measure' },
      invalid: { address: 'invalid' },
      setpoint: { address: 'setpoint' },
      switch: { address: 'switch' },
    },
    setValue: (_name, value) => void (metrics.measure.floatValue = value),
    getValue: (name) => (name === 'switch' ? metrics.switch.booleanValue : metrics.setpoint.doubleValue),
    freeze: () => proxy.stallLink(),
    unfreeze: () => proxy.restoreLink(),
    stop: () => broker.stop(),
    restart: () => broker.start(),
  };
});
