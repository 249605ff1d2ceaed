import {
  EndpointDescription,
  InMemoryCertificateStore,
  type OPCUACertificateManager,
  MessageSecurityMode,
  SecurityPolicy,
  UserTokenType,
} from 'node-opcua';
import { expect, test } from 'vitest';
import { assertPasswordIsEncrypted } from '../../../src/drivers/opcua/endpointSecurity.js';
import { createUnsavedDevice, editDevice } from '../../support/deviceActions.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForDeviceState } from '../../support/waitForDevice.js';
import { createTrustingDevice, startOpcPlant, startSimulator } from './startOpcPlant.js';

const CREDENTIALS = { username: 'plant', password: 'secret' };
const USER_SERVER_OPTIONS = {
  allowAnonymous: false,
  userManager: {
    isValidUser: (username: string, password: string) => username === 'plant' && password === 'secret',
  },
};

test('opens no session with an unknown certificate until its fingerprint is trusted', async () => {
  const simulator = await startSimulator([]);
  const server = await startTestServer();
  const { device } = await server.createPlant({ device: { protocol: 'opc', address: simulator.address } });
  const status = await waitForDeviceState(server, device, 'offline');
  const sessionCountBeforeTrust = simulator.clientFingerprints.length;

  await editDevice(server, device, { options: { trustedFingerprint: simulator.fingerprint } });

  await waitForDeviceState(server, device, 'online');
  expect(status).toMatchObject({
    cause: expect.stringContaining('isn’t trusted'),
    untrustedFingerprint: simulator.fingerprint,
  });
  expect(sessionCountBeforeTrust).toBe(0);
});

test('opens no session once the server’s certificate has changed', async () => {
  const { server, simulator, device } = await startOpcPlant({ dataType: 'Double', value: 0 });
  await simulator.stop();

  simulator.replaceCertificate();
  await simulator.start();

  await expect
    .poll(() => server.services.deviceStatuses.getStatus(device.id))
    .toMatchObject({
      cause: expect.stringContaining('has changed'),
      untrustedFingerprint: simulator.fingerprint,
    });
  expect(simulator.clientFingerprints).toHaveLength(1);
});

test('presents the same certificate after a restart, and stores its key encrypted', async () => {
  const { server, simulator, device } = await startOpcPlant({ dataType: 'Double', value: 0 });

  await server.restart();
  await waitForDeviceState(server, device, 'online');

  const [firstFingerprint] = simulator.clientFingerprints;
  expect(simulator.clientFingerprints).toEqual([firstFingerprint, firstFingerprint]);
  const stored = await server.services.database
    .selectFrom('opcClientIdentity')
    .selectAll()
    .executeTakeFirstOrThrow();
  expect(stored.encryptedPrivateKey.toString()).not.toContain('PRIVATE KEY');
});

test('does not fall back to an unsecured connection', async () => {
  const simulator = await startSimulator([], {
    securityModes: [MessageSecurityMode.None],
    securityPolicies: [SecurityPolicy.None],
  });
  const { supervisor } = (await startTestServer()).services;

  const result = await supervisor.testConnection(createTrustingDevice(simulator));

  expect(result).toMatchObject({
    isConnected: false,
    cause: expect.stringContaining('signed and encrypted'),
  });
});

test('needs no fingerprint for an unsecured connection, unless it carries a password', async () => {
  const { address, fingerprint } = await startSimulator([]);
  const { supervisor } = (await startTestServer()).services;
  const device = createUnsavedDevice({ driver: 'opc', address, options: { securityMode: 'None' } });

  expect(await supervisor.testConnection(device)).toEqual({ isConnected: true });
  expect(await supervisor.testConnection({ ...device, credentials: CREDENTIALS })).toMatchObject({
    untrustedFingerprint: fingerprint,
  });
});

test.each([
  ['SignAndEncrypt', CREDENTIALS, undefined],
  ['Sign', CREDENTIALS, undefined],
  ['None', CREDENTIALS, undefined],
  [
    'SignAndEncrypt',
    { ...CREDENTIALS, password: 'wrong' },
    'The OPC UA server refused the user name or password.',
  ],
  ['SignAndEncrypt', undefined, 'The OPC UA server needs a user name and password.'],
] as const)('signs in with %s and %j', async (securityMode, credentials, cause) => {
  const simulator = await startSimulator([], USER_SERVER_OPTIONS);
  const { supervisor } = (await startTestServer()).services;

  const result = await supervisor.testConnection(
    createTrustingDevice(simulator, { credentials, options: { securityMode } }),
  );

  expect(result).toEqual({ isConnected: cause === undefined, cause });
});

test.each([
  [MessageSecurityMode.None, SecurityPolicy.None, null],
  [MessageSecurityMode.Sign, SecurityPolicy.Basic256Sha256, SecurityPolicy.None],
])(
  'sends no password if the endpoint would take it in clear (mode %d)',
  (securityMode, securityPolicy, tokenPolicy) => {
    const userIdentityTokens = [{ tokenType: UserTokenType.UserName, securityPolicyUri: tokenPolicy }];
    const endpoint = new EndpointDescription({
      securityMode,
      securityPolicyUri: securityPolicy,
      userIdentityTokens,
    });

    expect(() =>
      assertPasswordIsEncrypted([endpoint], { securityMode, securityPolicy, serverCertificate: undefined }),
    ).toThrow('asks for the password unencrypted');
  },
);

test('says so when the OPC UA server does not trust the client certificate', async () => {
  const rejectingStore = new InMemoryCertificateStore({ autoAcceptUnknown: false });
  const simulator = await startSimulator([], {
    serverCertificateManager: rejectingStore as unknown as OPCUACertificateManager,
  });
  const { supervisor } = (await startTestServer()).services;

  const result = await supervisor.testConnection(createTrustingDevice(simulator));

  expect(result).toMatchObject({
    isConnected: false,
    cause: expect.stringContaining('doesn’t trust Gaugehouse'),
  });
});

test.each([SecurityPolicy.Aes256_Sha256_RsaPss, SecurityPolicy.Aes128_Sha256_RsaOaep])(
  'connects to a server that offers only %s',
  async (policy) => {
    const simulator = await startSimulator([], {
      securityPolicies: [policy],
      securityModes: [MessageSecurityMode.SignAndEncrypt],
    });
    const { supervisor } = (await startTestServer()).services;

    expect(await supervisor.testConnection(createTrustingDevice(simulator))).toEqual({ isConnected: true });
  },
);
