import { expect, test } from 'vitest';
import { GatewayClient } from '../../../dev/GatewayClient.js';
import { writeTag } from '../../support/deviceActions.js';
import { listAuditEntries } from '../../support/listAuditEntries.js';
import { SWITCH } from '../../support/startDeviceWithTags.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForDeviceState } from '../../support/waitForDevice.js';

async function createGatewayDevice() {
  const server = await startTestServer();
  const { site, section, device } = await server.createPlant();
  const engineer = await server.createUserWithRole('engineer', site);
  const keyPath = `/devices/${device.id}/gateway-key`;
  const issueKey = async (): Promise<string> => (await engineer.api.post(keyPath).expect(201)).body.key;
  const pollWithKey = (key: string) =>
    server.api.get('/gateway/commands?waitSeconds=0').auth(key, { type: 'bearer' });
  return { server, site, section, device, engineer, keyPath, issueKey, pollWithKey };
}

test('shows a key once, and afterwards only when it was issued', async () => {
  const { engineer, keyPath } = await createGatewayDevice();
  const before = await engineer.api.get(keyPath);

  const issued = await engineer.api.post(keyPath);

  expect(before.body).toEqual({ issuedAt: null });
  expect((await engineer.api.get(keyPath)).body).toEqual({ issuedAt: issued.body.issuedAt });
});

test('keeps the key out of the database and the log', async () => {
  const { server, issueKey, pollWithKey } = await createGatewayDevice();
  const { database } = server.services;

  const key = await issueKey();
  await pollWithKey(key).expect(200);

  const keyRows = await database.selectFrom('gatewayKeys').selectAll().execute();
  const auditRows = await listAuditEntries(server);
  expect(JSON.stringify([keyRows, auditRows, server.logLines])).not.toContain(key);
});

test('audits issuing and revoking', async () => {
  const { server, engineer, keyPath, issueKey } = await createGatewayDevice();

  await issueKey();
  await engineer.api.delete(keyPath).expect(204);

  const entries = await server.services.database
    .selectFrom('auditEntries')
    .select(['action', 'userId'])
    .execute();
  expect(entries).toEqual([
    { action: 'device.keyIssued', userId: engineer.id },
    { action: 'device.keyRevoked', userId: engineer.id },
  ]);
});

test('refuses the previous key once a new one is issued', async () => {
  const { issueKey, pollWithKey } = await createGatewayDevice();
  const previousKey = await issueKey();

  const currentKey = await issueKey();

  expect((await pollWithKey(previousKey)).status).toBe(401);
  expect((await pollWithKey(currentKey)).status).toBe(200);
});

test('ends the open poll and takes the device offline when the key is revoked', async () => {
  const { server, device, engineer, keyPath, issueKey, pollWithKey } = await createGatewayDevice();
  const key = await issueKey();
  const openPoll = new GatewayClient(server.url, key).pollCommands();
  await waitForDeviceState(server, device, 'online');

  await engineer.api.delete(keyPath);

  expect(await openPoll).toEqual([]);
  expect(server.services.deviceStatuses.getStatus(device.id)).toMatchObject({
    cause: 'The gateway’s key was revoked.',
  });
  expect((await pollWithKey(key)).status).toBe(401);
});

test('ends the previous key’s poll, and keeps the device online, when the key is replaced', async () => {
  const { server, device, issueKey } = await createGatewayDevice();
  const openPoll = new GatewayClient(server.url, await issueKey()).pollCommands();
  await waitForDeviceState(server, device, 'online');

  await issueKey();
  void writeTag(server, await server.createTag(device, { ...SWITCH, name: 'Pump', address: 'pump' }), true);

  expect(await openPoll).toEqual([]);
  expect(server.services.deviceStatuses.getStatus(device.id).state).toBe('online');
});

test('accepts the key after a restart', async () => {
  const { server, issueKey, pollWithKey } = await createGatewayDevice();
  const key = await issueKey();

  await server.restart();

  expect((await pollWithKey(key)).status).toBe(200);
});

test('refuses a user’s token as a key, and a key as a user’s token', async () => {
  const { server, engineer, issueKey, pollWithKey } = await createGatewayDevice();
  const key = await issueKey();

  expect((await pollWithKey(engineer.accessToken)).status).toBe(401);
  expect((await server.api.get('/sites').auth(key, { type: 'bearer' })).status).toBe(401);
});

test.each(['operator', 'manager'] as const)('does not let the %s role issue a key', async (role) => {
  const { server, site, keyPath } = await createGatewayDevice();
  const user = await server.createUserWithRole(role, site);

  const response = await user.api.post(keyPath);

  expect(response.status).toBe(403);
});

test('issues no key for a device of another protocol', async () => {
  const { server, section, engineer } = await createGatewayDevice();
  const device = await server.createDevice(section, { name: 'Meter', protocol: 'modbus', address: '' });

  const response = await engineer.api.post(`/devices/${device.id}/gateway-key`);

  expect(response.status).toBe(409);
});

test('checks the key before it parses the body', async () => {
  const server = await startTestServer();

  const response = await server.api.post('/gateway/readings').send({ readings: 'invalid' });

  expect(response.status).toBe(401);
});

test.each([
  [{}, false],
  [{ TRUST_PROXY: '1' }, true],
])('with the settings %j, reports the link’s encryption as %j', async (environment, isEncrypted) => {
  const server = await startTestServer({ environment });
  const { site, device } = await server.createPlant();
  const operator = await server.createUserWithRole('operator', site);

  const response = await operator.api.get(`/devices/${device.id}`);

  expect(response.body).toMatchObject({ isEncrypted });
});
