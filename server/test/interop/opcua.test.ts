import { X509Certificate } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { reservePort } from '../../dev/reservePort.js';
import { encryptCredentials } from '../../src/drivers/credentials.js';
import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import { describeDriverContract } from '../drivers/contract/describeDriverContract.js';
import { createUnsavedDevice, writeTag } from '../support/deviceActions.js';
import { SETPOINT } from '../support/startDeviceWithTags.js';
import { startTestServer } from '../support/startTestServer.js';
import type { TestServer } from '../support/TestServer.js';
import { waitForValue } from '../support/waitForDevice.js';
import { createCertificate } from './support/createCertificate.js';
import { getInteropPath, getPeerProgram, PeerProcess } from './support/PeerProcess.js';
import { startOutageProxy } from './support/startOutageProxy.js';

const credentials = { username: 'plant', password: 'secret' };
const getNodeAddress = (name: string) => `nsu=urn:interop:plant;s=${name}`;

async function startAsyncua(server: TestServer) {
  const { certificateFile, keyFile, pem } = await createCertificate('URI:urn:interop:asyncua,DNS:localhost');
  const port = await reservePort();
  const scriptArguments = [getInteropPath('peers/asyncua_server.py'), String(port), certificateFile, keyFile];
  const peer = await PeerProcess.start(getPeerProgram('python'), scriptArguments, port);
  onTestFinished(() => peer.stop());
  const { address, outages } = await startOutageProxy(port);
  const device = {
    protocol: 'opc',
    address: `opc.tcp://${address}/plant`,
    options: { trustedFingerprint: new X509Certificate(pem).fingerprint256 },
    encryptedCredentials: encryptCredentials(credentials, server.services.settings.SECRET_KEY),
  } as const;
  const accessVariable = (name: string, value?: TagValue) =>
    peer.sendCommand<{ value: TagValue; type: string }>({ name, value });
  return { device, outages, accessVariable };
}

describeDriverContract('OPC UA against asyncua, encrypted', async (server) => {
  const { device, outages, accessVariable } = await startAsyncua(server);
  return {
    device,
    tags: {
      measure: { address: getNodeAddress('measure') },
      invalid: { address: getNodeAddress('invalid') },
      setpoint: { address: getNodeAddress('setpoint') },
      switch: { address: getNodeAddress('switch') },
    },
    setValue: async (name, value) => void (await accessVariable(name, value)),
    getValue: async (name) => (await accessVariable(name)).value,
    ...outages,
  };
});

test.each(['Int16', 'Int64', 'Double'])('writes −40 to asyncua as %s', async (type) => {
  const server = await startTestServer();
  const { device, accessVariable } = await startAsyncua(server);
  const name = type.toLowerCase();
  const { tag } = await server.createPlant({ device, tag: { ...SETPOINT, address: getNodeAddress(name) } });
  await waitForValue(server, tag, 0);

  await writeTag(server, tag, -40);

  expect(await accessVariable(name)).toEqual({ value: -40, type });
});

test('keeps a constant value current by asyncua’s keep-alives', async () => {
  const server = await startTestServer();
  const { device } = await startAsyncua(server);
  const { tag } = await server.createPlant({ device, tag: { address: getNodeAddress('measure') } });
  await waitForValue(server, tag, 6.3);

  server.clock.advanceTime(600_000);
  const laterTimeMs = server.clock.getTimeMs();

  await expect
    .poll(() => server.services.telemetry.getLatestReading(tag)?.receivedAtMs)
    .toBeGreaterThanOrEqual(laterTimeMs);
});

test('browses asyncua’s address space', async () => {
  const server = await startTestServer();
  const { address, options } = (await startAsyncua(server)).device;
  const device = createUnsavedDevice({ driver: 'opc', address, options, credentials });

  const nodes = await server.services.supervisor.browseNodes(device, getNodeAddress('PLC'));

  expect(nodes).toContainEqual({
    address: getNodeAddress('switch'),
    name: 'switch',
    dataType: 'bool',
    hasChildren: false,
  });
});
