import { expect, onTestFinished, test } from 'vitest';
import { reservePort } from '../../dev/reservePort.js';
import { INITIAL_PEER_VALUES } from '../drivers/contract/ContractPeer.js';
import { describeDriverContract } from '../drivers/contract/describeDriverContract.js';
import { writeTag } from '../support/deviceActions.js';
import { SETPOINT, startDeviceWithTags, SWITCH } from '../support/startDeviceWithTags.js';
import { getInteropPath, PeerProcess } from './support/PeerProcess.js';
import { startOutageProxy } from './support/startOutageProxy.js';

const FLOAT32 = { rawType: 'float32' } as const;

function encodeReal(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeFloatBE(value);
  return bytes.toString('hex');
}

async function startSnap7() {
  const port = await reservePort();
  const peer = await PeerProcess.start(
    process.execPath,
    [getInteropPath('snap7/server.js'), String(port)],
    port,
  );
  onTestFinished(() => peer.stop());
  return {
    port,
    device: { protocol: 'proprietary', address: `127.0.0.1:${port}`, options: { driver: 's7' } } as const,
    getHex: (area: string, offset: number, length: number) =>
      peer.sendCommand<string>({ area, offset, length }),
    setHex: async (area: string, offset: number, hex: string) =>
      void (await peer.sendCommand({ area, offset, length: 0, hex })),
  };
}

describeDriverContract('S7 against snap7', async () => {
  const peer = await startSnap7();
  await peer.setHex(
    'DB1',
    992,
    encodeReal(INITIAL_PEER_VALUES.setpoint) + encodeReal(INITIAL_PEER_VALUES.measure),
  );
  await peer.setHex('M', 0, '08');
  const { address, outages } = await startOutageProxy(peer.port);
  return {
    device: { ...peer.device, address },
    tags: {
      measure: { address: 'DB1.DBD996', options: FLOAT32 },
      invalid: { address: 'DB1.DBW1000' },
      setpoint: { address: 'DB1.DBD992', options: FLOAT32 },
      switch: { address: '%M0.3' },
    },
    setValue: (_name, value) => peer.setHex('DB1', 996, encodeReal(value)),
    getValue: async (name) =>
      name === 'switch'
        ? (await peer.getHex('M', 0, 1)) === '08'
        : Buffer.from(await peer.getHex('DB1', 992, 4), 'hex').readFloatBE(),
    ...outages,
  };
});

test('reads each area and width', async () => {
  const peer = await startSnap7();
  await peer.setHex('I', 0, '01');
  await peer.setHex('Q', 3, 'c8');
  await peer.setHex('M', 10, `${encodeReal(6.3)}000000000000fff4`);
  await peer.setHex('DB1', 8, '400921fb54442d18');

  const { values } = await startDeviceWithTags(peer.device, [
    { address: '%I0.0', dataType: 'bool' },
    { address: '%I0.1', dataType: 'bool' },
    { address: '%QB3' },
    { address: '%MD10', options: FLOAT32 },
    { address: '%MW20', options: { rawType: 'int16' } },
    { address: 'DB1.DBD8', options: { rawType: 'float64' } },
  ]);

  expect(values).toEqual([true, false, 200, 6.3, -12, Math.PI]);
});

test('reads a data block that needs several requests', async () => {
  const peer = await startSnap7();
  const expectedValues = Array.from({ length: 250 }, (_, index) => index + 0.5);
  await peer.setHex('DB1', 0, expectedValues.map(encodeReal).join(''));

  const { values } = await startDeviceWithTags(
    peer.device,
    expectedValues.map((_, index) => ({ address: `DB1.DBD${4 * index}`, options: FLOAT32 })),
  );

  expect(values).toEqual(expectedValues);
});

test.each([
  { tag: { ...SETPOINT, address: 'DB1.DBB1' }, value: 7, expectedHex: 'aa07aaaa' },
  {
    tag: { ...SETPOINT, address: 'DB1.DBW1', options: { rawType: 'int16' } },
    value: -12,
    expectedHex: 'aafff4aa',
  },
  { tag: { ...SWITCH, address: 'DB1.DBX1.0' }, value: true, expectedHex: 'aaabaaaa' },
  {
    tag: { ...SWITCH, address: 'DB1.DBW0', options: { bitIndex: 9 } },
    value: false,
    expectedHex: 'a8aaaaaa',
  },
] as const)(
  'writes $value to $tag.address and changes nothing beside it',
  async ({ tag, value, expectedHex }) => {
    const peer = await startSnap7();
    await peer.setHex('DB1', 0, 'aaaaaaaa');
    const { server, tags } = await startDeviceWithTags(peer.device, [tag]);

    await writeTag(server, tags[0], value);

    expect(await peer.getHex('DB1', 0, 4)).toBe(expectedHex);
  },
);

test('refuses a write to a data block that does not exist', async () => {
  const peer = await startSnap7();
  const { server, tags } = await startDeviceWithTags(peer.device, [{ ...SETPOINT, address: 'DB9.DBW0' }]);

  const outcome = await writeTag(server, tags[0], 1);

  expect(outcome).toEqual({ status: 'refused', cause: expect.stringContaining('no such data block') });
});
