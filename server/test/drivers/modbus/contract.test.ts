import { ModbusSimulator } from '../../../dev/plant/ModbusSimulator.js';
import { INITIAL_PEER_VALUES } from '../contract/ContractPeer.js';
import { describeDriverContract } from '../contract/describeDriverContract.js';

const FLOAT32 = { rawType: 'float32' } as const;

describeDriverContract('Modbus', async () => {
  const simulator = await new ModbusSimulator().start();
  const unit = simulator.getUnit();
  unit.setNumber('40001', INITIAL_PEER_VALUES.measure, FLOAT32);
  unit.setNumber('40004', INITIAL_PEER_VALUES.setpoint, FLOAT32);
  unit.setBit('00001', INITIAL_PEER_VALUES.switch);
  simulator.refusedAddresses.add('40003');

  return {
    device: { protocol: 'modbus', address: simulator.address },
    tags: {
      measure: { address: '40001', options: FLOAT32 },
      invalid: { address: '40003' },
      setpoint: { address: '40004', options: FLOAT32 },
      switch: { address: '00001' },
    },
    setValue: (_name, value) => unit.setNumber('40001', value, FLOAT32),
    getValue: (name) => (name === 'switch' ? unit.getBit('00001') : unit.getNumber('40004', FLOAT32)),
    freeze: () => void (simulator.isFrozen = true),
    unfreeze: () => void (simulator.isFrozen = false),
    stop: () => simulator.stop(),
    restart: async () => void (await simulator.start()),
  };
});
