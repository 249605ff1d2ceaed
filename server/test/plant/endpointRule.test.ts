import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { ModbusSimulator } from '../../dev/plant/ModbusSimulator.js';
import { startTestServer } from '../support/startTestServer.js';
import type { TestUser } from '../support/TestServer.js';
import { waitForDeviceState } from '../support/waitForDevice.js';

const PLC_IP = '127.0.0.1';
/** The simulator does not listen on these. */
const [VACANT_IP, OTHER_VACANT_IP] = ['127.0.0.2', '127.0.0.3'];
const MAX_RECONNECT_DELAY_MS = 10_000;

const addressesByName = vi.hoisted(() => new Map<string, string>());
beforeEach(() => addressesByName.clear());

// No test asks a real name server.
vi.mock('node:dns/promises', () => ({
  async lookup(host: string) {
    const address = host.endsWith('.example') ? addressesByName.get(host) : host;
    if (!address) throw new Error('ENOTFOUND');
    return [{ address, family: 4 }];
  },
}));

async function startTwoSections() {
  const server = await startTestServer();
  const plc = await new ModbusSimulator().start();
  onTestFinished(() => plc.stop());
  const site = await server.createSite();
  const createSettings = (host: string) => ({
    name: host,
    protocol: 'modbus',
    address: `${host}:${plc.server.port}`,
  });

  async function createSection(name: string) {
    const section = await server.createSection(site, name);
    const engineer = await server.createUserWithRole('engineer', section);
    const postDevice = (host: string, user: TestUser = engineer) =>
      user.api.post(`/sections/${section.id}/devices`).send(createSettings(host));
    const addDevice = async (host: string, user?: TestUser) =>
      (await postDevice(host, user).expect(201)).body;
    return { ...section, engineer, postDevice, addDevice };
  }

  /** The device's status after the connection attempts that are due. */
  function pollStatus(device: { id: string }) {
    return expect.poll(() => {
      server.clock.advanceTime(MAX_RECONNECT_DELAY_MS / 10);
      return server.services.deviceStatuses.getStatus(device.id);
    });
  }

  const siteEngineer = await server.createUserWithRole('engineer', site);
  const [hall, dosing] = [await createSection('Pump hall'), await createSection('Dosing room')];
  return { server, plc, siteEngineer, hall, dosing, createSettings, pollStatus };
}

const REFUSED = { state: 'offline', cause: expect.stringContaining('another section') };

/** The dosing room's host name now resolves to the pump hall's PLC. */
async function arrangeRepointedName(hallHost = 'hall.example') {
  const plant = await startTwoSections();
  addressesByName.set('hall.example', PLC_IP).set('dosing.example', VACANT_IP);
  const hallDevice = await plant.hall.addDevice(hallHost);
  const dosingDevice = await plant.dosing.addDevice('dosing.example');
  addressesByName.set('dosing.example', PLC_IP);
  return { ...plant, hallDevice, dosingDevice };
}

test.each([PLC_IP, 'hall.example'])(
  'does not connect a host name that is re-pointed at another section’s %s',
  async (hallHost) => {
    const { hallDevice, dosingDevice, pollStatus } = await arrangeRepointedName(hallHost);

    await pollStatus(dosingDevice).toMatchObject(REFUSED);

    await pollStatus(hallDevice).toEqual({ state: 'online' });
  },
);

test('still tells the two devices apart after a restart', async () => {
  const { server, hallDevice, dosingDevice, pollStatus } = await arrangeRepointedName();

  await server.restart();

  await pollStatus(dosingDevice).toMatchObject(REFUSED);
  await pollStatus(hallDevice).toEqual({ state: 'online' });
});

test('protects a device whose own name does not resolve at the moment', async () => {
  const { dosing, dosingDevice, pollStatus } = await arrangeRepointedName();

  addressesByName.delete('hall.example');

  await pollStatus(dosingDevice).toMatchObject(REFUSED);
  await dosing.postDevice(PLC_IP).expect(403);
});

test('refuses a test read and a connection test of the re-pointed device', async () => {
  const { dosing, dosingDevice, createSettings } = await arrangeRepointedName();
  const { api } = dosing.engineer;

  const testRead = await api
    .post(`/devices/${dosingDevice.id}/test-reads`)
    .send({ address: '40001', dataType: 'number' });
  const connectionTest = await api
    .post(`/sections/${dosing.id}/connection-tests`)
    .send({ ...createSettings('dosing.example'), deviceId: dosingDevice.id });

  expect(testRead.body).toEqual({ value: null, cause: REFUSED.cause });
  expect(connectionTest.body).toEqual({ isConnected: false, cause: REFUSED.cause });
});

test('stays refused when the section’s own engineer saves the device again', async () => {
  const { dosing, dosingDevice, createSettings, pollStatus } = await arrangeRepointedName();

  await dosing.engineer.api
    .put(`/devices/${dosingDevice.id}`)
    .send({ ...createSettings('dosing.example'), options: { pollIntervalMs: 500 }, version: 1 })
    .expect(200);

  await pollStatus(dosingDevice).toMatchObject(REFUSED);
});

test('connects once an engineer of both sections saves the device again', async () => {
  const { siteEngineer, dosingDevice, createSettings, pollStatus } = await arrangeRepointedName();
  await pollStatus(dosingDevice).toMatchObject(REFUSED);

  await siteEngineer.api
    .put(`/devices/${dosingDevice.id}`)
    .send({ ...createSettings('dosing.example'), version: 1 })
    .expect(200);

  await pollStatus(dosingDevice).toEqual({ state: 'online' });
});

test('connects after two sections’ names have exchanged their addresses, and then protects the new one', async () => {
  const { server, hall, dosing, pollStatus } = await startTwoSections();
  addressesByName.set('hall.example', PLC_IP).set('dosing.example', VACANT_IP);
  const hallDevice = await hall.addDevice('hall.example');
  const dosingDevice = await dosing.addDevice('dosing.example');

  addressesByName.set('hall.example', VACANT_IP).set('dosing.example', PLC_IP);

  await pollStatus(dosingDevice).toEqual({ state: 'online' });
  await server.restart();
  await pollStatus(hallDevice).toMatchObject({ cause: expect.stringContaining('refused the connection') });
  await expect
    .poll(() => server.services.catalog.getDevice(hallDevice.id)?.approvedEndpoint)
    .toContain(VACANT_IP);
  addressesByName.set('hall.example', PLC_IP);
  await pollStatus(hallDevice).toMatchObject(REFUSED);
});

test.each(['gateway.example', 'alias.example'])(
  'keeps a shared gateway online in both sections when it moves, with the second under %s',
  async (secondHost) => {
    const { server, hall, dosing, siteEngineer, pollStatus } = await startTwoSections();
    addressesByName.set('gateway.example', OTHER_VACANT_IP).set('alias.example', OTHER_VACANT_IP);
    const hallDevice = await hall.addDevice('gateway.example');
    const dosingDevice = await dosing.addDevice(secondHost, siteEngineer);
    await waitForDeviceState(server, dosingDevice, 'offline');

    addressesByName.set('gateway.example', PLC_IP).set('alias.example', PLC_IP);

    await pollStatus(hallDevice).toEqual({ state: 'online' });
    await pollStatus(dosingDevice).toEqual({ state: 'online' });
  },
);
