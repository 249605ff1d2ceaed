import { expect, onTestFinished, test } from 'vitest';
import { reservePort } from '../../dev/reservePort.js';
import { INITIAL_PEER_VALUES } from '../drivers/contract/ContractPeer.js';
import { describeDriverContract } from '../drivers/contract/describeDriverContract.js';
import { createUnsavedDevice, writeTag } from '../support/deviceActions.js';
import { SETPOINT, startDeviceWithTags } from '../support/startDeviceWithTags.js';
import { startTestServer } from '../support/startTestServer.js';
import { getInteropPath, getPeerProgram, PeerProcess } from './support/PeerProcess.js';
import { startOutageProxy } from './support/startOutageProxy.js';

const TAG_DECLARATIONS = [
  'Pressure=REAL',
  'Setpoint=REAL',
  'Run=BOOL',
  'Small=SINT',
  'Word=INT',
  'Count=DINT',
  'Total=LREAL',
  'Levels=DINT[300]',
];

async function startCpppo() {
  const port = await reservePort();
  const programArguments = [getInteropPath('peers/cpppo_server.py'), String(port), ...TAG_DECLARATIONS];
  const peer = await PeerProcess.start(getPeerProgram('python'), programArguments, port);
  onTestFinished(() => peer.stop());
  return {
    port,
    device: {
      protocol: 'proprietary',
      address: `127.0.0.1:${port}`,
      options: { driver: 'ethernetIp' },
    } as const,
    runOperation: (operation: string) => peer.sendCommand<number | boolean>({ operation }),
  };
}

describeDriverContract('EtherNet/IP against cpppo', async () => {
  const peer = await startCpppo();
  await peer.runOperation(`Pressure=(REAL)${INITIAL_PEER_VALUES.measure}`);
  await peer.runOperation(`Setpoint=(REAL)${INITIAL_PEER_VALUES.setpoint}`);
  await peer.runOperation('Run=(BOOL)1');
  const { address, outages } = await startOutageProxy(peer.port);
  return {
    device: { ...peer.device, address },
    tags: {
      measure: { address: 'Pressure' },
      invalid: { address: 'Missing' },
      setpoint: { address: 'Setpoint' },
      switch: { address: 'Run' },
    },
    setValue: async (_name, value) => void (await peer.runOperation(`Pressure=(REAL)${value}`)),
    getValue: async (name) =>
      name === 'switch' ? Boolean(await peer.runOperation('Run')) : peer.runOperation('Setpoint'),
    ...outages,
  };
});

test.each(['Small', 'Word', 'Count', 'Total', 'Levels[299]'])(
  'writes %s in the type that the controller declares',
  async (address) => {
    const peer = await startCpppo();
    const { server, tags } = await startDeviceWithTags(peer.device, [{ ...SETPOINT, address }]);

    await writeTag(server, tags[0], -12);

    expect(await peer.runOperation(address)).toBe(-12);
  },
);

test('reads more tags than one request holds', async () => {
  const peer = await startCpppo();
  const expectedValues = Array.from({ length: 60 }, (_, index) => 1000 - index);
  await peer.runOperation(`Levels[0-59]=(DINT)${expectedValues.join(',')}`);

  const { values } = await startDeviceWithTags(
    peer.device,
    expectedValues.map((_, index) => ({ address: `Levels[${index}]` })),
  );

  expect(values).toEqual(expectedValues);
});

test('reads the bits of a DINT', async () => {
  const peer = await startCpppo();
  await peer.runOperation(`Count=(DINT)${2 ** 17}`);

  const { values } = await startDeviceWithTags(peer.device, [
    { address: 'Count.17', dataType: 'bool' },
    { address: 'Count.1', dataType: 'bool' },
  ]);

  expect(values).toEqual([true, false]);
});

test('passes a connection test without tags', async () => {
  const { address } = (await startCpppo()).device;
  const server = await startTestServer();

  const result = await server.services.supervisor.testConnection(
    createUnsavedDevice({ driver: 'ethernetIp', address }),
  );

  expect(result).toEqual({ isConnected: true });
});
