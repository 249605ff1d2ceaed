import { expect, onTestFinished, test } from 'vitest';
import { INITIAL_PEER_VALUES } from '../drivers/contract/ContractPeer.js';
import { describeDriverContract } from '../drivers/contract/describeDriverContract.js';
import { writeTag } from '../support/deviceActions.js';
import { SETPOINT, startDeviceWithTags, SWITCH } from '../support/startDeviceWithTags.js';
import { startOutageProxy } from './support/startOutageProxy.js';
import { startPymodbus } from './support/startPymodbus.js';

const LOCATIONS = {
  measure: { area: 'input', offset: 198, format: '>f' },
  setpoint: { area: 'holding', offset: 0, format: '>f' },
  switch: { area: 'coil', offset: 0, format: 'bit' },
} as const;

async function startPeer() {
  const peer = await startPymodbus();
  onTestFinished(() => peer.stop());
  return { ...peer, device: { protocol: 'modbus', address: peer.address } as const };
}

describeDriverContract('Modbus against pymodbus', async () => {
  const peer = await startPeer();
  for (const name of ['measure', 'setpoint', 'switch'] as const)
    await peer.setValue(LOCATIONS[name], INITIAL_PEER_VALUES[name]);
  const { address, outages } = await startOutageProxy(peer.port);
  return {
    device: { protocol: 'modbus', address },
    tags: {
      measure: { address: 'input:198', options: { rawType: 'float32' } },
      invalid: { address: 'input:200' },
      setpoint: { address: '40001', options: { rawType: 'float32' } },
      switch: { address: '00001' },
    },
    setValue: (name, value) => peer.setValue(LOCATIONS[name], value),
    getValue: (name) => peer.getValue(LOCATIONS[name]),
    ...outages,
  };
});

test('reads discrete inputs across a byte boundary', async () => {
  const peer = await startPeer();
  await peer.setValue({ area: 'discrete', offset: 9, format: 'bit' }, true);
  const offsets = Array.from({ length: 12 }, (_, offset) => offset);

  const { values } = await startDeviceWithTags(
    peer.device,
    offsets.map((offset) => ({ address: `discrete:${offset}`, dataType: 'bool' })),
  );

  expect(values).toEqual(offsets.map((offset) => offset === 9));
});

test.each([
  { rawType: 'int16', byteOrder: 'ABCD', format: '>h' },
  { rawType: 'int32', byteOrder: 'ABCD', format: '>i' },
  { rawType: 'float32', byteOrder: 'DCBA', format: '<f' },
  { rawType: 'float64', byteOrder: 'ABCD', format: '>d' },
] as const)(
  'writes a $rawType in $byteOrder that Python unpacks as $format',
  async ({ format, ...options }) => {
    const peer = await startPeer();
    const { server, tags } = await startDeviceWithTags(peer.device, [
      { ...SETPOINT, address: '40011', options },
    ]);

    await writeTag(server, tags[0], -123);

    expect(await peer.getValue({ area: 'holding', offset: 10, format })).toBe(-123);
  },
);

test('sets one bit of a register by function 22', async () => {
  const peer = await startPeer();
  const register = { area: 'holding', offset: 0, format: '>H' } as const;
  await peer.setValue(register, 0x0300);
  const { server, tags } = await startDeviceWithTags(peer.device, [
    { ...SWITCH, address: '40001', options: { bitIndex: 0 } },
  ]);

  await writeTag(server, tags[0], true);

  expect(await peer.getValue(register)).toBe(0x0301);
});
