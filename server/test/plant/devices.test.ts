import { describe, expect, test, vi } from 'vitest';
import { decryptCredentials } from '../../src/drivers/credentials.js';
import { listAuditEntries } from '../support/listAuditEntries.js';
import { startPlant } from '../support/startPlant.js';
import type { TestServer } from '../support/TestServer.js';
import { startRecordingPeer } from './startRecordingPeer.js';

// No test asks a real name server.
vi.mock('node:dns/promises', () => ({
  async lookup(host: string) {
    if (host === 'absent.example') throw new Error('ENOTFOUND');
    return [{ address: '127.0.0.1', family: 4 }];
  },
}));

const CREDENTIALS = { username: 'pump-hall', password: 'secret-passphrase' };

function readCredentials(server: TestServer, deviceId: string) {
  const { catalog, settings } = server.services;
  return decryptCredentials(catalog.getDevice(deviceId)?.encryptedCredentials ?? null, settings.SECRET_KEY);
}

async function startPlantWithBroker() {
  const plant = await startPlant();
  const broker = await startRecordingPeer();
  const settings = { name: 'Sensors', protocol: 'mqtt', address: `mqtt://${broker.address}` };
  const { body: device } = await plant.engineer.api
    .post(`/sections/${plant.section.id}/devices`)
    .send({ ...settings, options: { credentials: CREDENTIALS } })
    .expect(201);
  return { ...plant, broker, settings, device };
}

describe('editing a device', () => {
  test('a host that does not resolve can be saved', async () => {
    const { section, engineer } = await startPlant();

    const response = await engineer.api
      .post(`/sections/${section.id}/devices`)
      .send({ name: 'New PLC', protocol: 'modbus', address: 'absent.example' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ driver: 'modbus', online: false });
  });

  test.each([
    ['address', { protocol: 'modbus', address: 'not a host' }],
    ['address', { protocol: 'mqtt', address: 'broker.example' }],
    ['options.unitId', { protocol: 'modbus', address: 'absent.example', options: { unitId: 256 } }],
    ['options.driver', { protocol: 'modbus', address: 'absent.example', options: { driver: 's7' } }],
    ['name', { name: 'pump plc', protocol: 'proprietary', address: 'Gateway' }],
  ])('an invalid %s is refused on its field', async (field, settings) => {
    const { section, engineer } = await startPlant();

    const { body } = await engineer.api
      .post(`/sections/${section.id}/devices`)
      .send({ name: 'New PLC', ...settings });

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  test('an edit based on an older version is refused', async () => {
    const { device, engineer } = await startPlant();
    const edit = { protocol: 'proprietary', address: 'Gateway', version: 1 };
    await engineer.api.put(`/devices/${device.id}`).send({ ...edit, name: 'First' });

    const response = await engineer.api.put(`/devices/${device.id}`).send({ ...edit, name: 'Second' });

    expect(response.body.code).toBe('versionConflict');
    expect((await engineer.api.get(`/devices/${device.id}`)).body.name).toBe('First');
  });

  test('a protocol that cannot read the device’s tags is refused', async () => {
    const { device, engineer } = await startPlant({ tag: { address: 'pump1.pressure' } });

    const { body } = await engineer.api
      .put(`/devices/${device.id}`)
      .send({ name: device.name, protocol: 'modbus', address: 'absent.example', version: 1 });

    expect(body.fieldErrors.protocol).toContain('“Outlet pressure” doesn’t fit');
  });

  test('deleting a device archives its tags and keeps their rows', async () => {
    const { server, device, tag, engineer } = await startPlant();

    await engineer.api.delete(`/devices/${device.id}`).expect(204);

    expect((await engineer.api.get(`/tags/${tag.id}`)).status).toBe(404);
    const rows = await server.services.database.selectFrom('tags').select('archivedAt').execute();
    expect(rows).toEqual([{ archivedAt: expect.any(Date) }]);
  });
});

describe('credentials', () => {
  test('they appear in no response, audit entry, log line or stored column', async () => {
    const { server, device } = await startPlantWithBroker();

    const rows = await server.services.database.selectFrom('devices').selectAll().execute();
    const storedText = rows.map((row) => JSON.stringify(row) + String(row.encryptedCredentials));
    const text = JSON.stringify([device, storedText, await listAuditEntries(server), server.logLines]);

    expect(device.hasCredentials).toBe(true);
    expect(text).not.toMatch(/pump-hall|secret-passphrase/);
  });

  test('an edit that omits them keeps them', async () => {
    const { server, device, settings, engineer } = await startPlantWithBroker();

    await engineer.api.put(`/devices/${device.id}`).send({ ...settings, name: 'Renamed', version: 1 });

    expect(readCredentials(server, device.id)).toEqual(CREDENTIALS);
  });

  test.each([
    ['a new address', { address: 'mqtt://absent.example' }],
    ['null', { options: { credentials: null } }],
  ])('%s erases them', async (_case, change) => {
    const { server, device, settings, engineer } = await startPlantWithBroker();

    await engineer.api
      .put(`/devices/${device.id}`)
      .send({ ...settings, ...change, version: 1 })
      .expect(200);

    expect(readCredentials(server, device.id)).toBeUndefined();
  });

  test('a connection test does not send the stored ones to another address', async () => {
    const { section, device, engineer } = await startPlantWithBroker();
    const otherBroker = await startRecordingPeer();

    await engineer.api
      .post(`/sections/${section.id}/connection-tests`)
      .send({ protocol: 'mqtt', address: `mqtt://${otherBroker.address}`, deviceId: device.id });

    expect(otherBroker.packets.join()).toContain('MQTT');
    expect(otherBroker.packets.join()).not.toContain(CREDENTIALS.password);
  });
});

describe('an endpoint of another section', () => {
  async function startTwoSections() {
    const plant = await startPlantWithBroker();
    const plc = await startRecordingPeer();
    await plant.server.createDevice(plant.section, {
      name: 'Hall PLC',
      protocol: 'modbus',
      address: plc.address,
    });
    const dosingRoom = await plant.server.createSection(plant.site, 'Dosing room');
    const dosingEngineer = await plant.server.createUserWithRole('engineer', dosingRoom);
    return { ...plant, plc, dosingRoom, dosingEngineer };
  }

  test.each(['devices', 'connection-tests'])('is refused for %s, also under a host name', async (route) => {
    const { plc, dosingRoom, dosingEngineer } = await startTwoSections();

    const response = await dosingEngineer.api.post(`/sections/${dosingRoom.id}/${route}`).send({
      name: 'Copy',
      protocol: 'modbus',
      address: `alias.example:${plc.port}`,
      options: { unitId: 2 },
    });

    expect(response.status).toBe(403);
    expect(response.body).toMatchObject({
      code: 'endpointInUse',
      fieldErrors: { address: expect.any(String) },
    });
  });

  test('is allowed for an engineer of both sections', async () => {
    const { plc, dosingRoom, engineer } = await startTwoSections();

    const response = await engineer.api
      .post(`/sections/${dosingRoom.id}/devices`)
      .send({ name: 'Unit 2', protocol: 'modbus', address: plc.address, options: { unitId: 2 } });

    expect(response.status).toBe(201);
  });

  test.each([
    ['dosing-room', 201],
    [CREDENTIALS.username, 403],
  ])('a shared broker with the user name %s gives %i', async (username, status) => {
    const { settings, dosingRoom, dosingEngineer } = await startTwoSections();

    const response = await dosingEngineer.api
      .post(`/sections/${dosingRoom.id}/devices`)
      .send({ ...settings, options: { credentials: { username, password: 'x' } } });

    expect(response.status).toBe(status);
  });

  test.each([
    [2, 200],
    [1, 403],
  ])('editing unit 2 of a shared gateway to have unit id %i gives %i', async (unitId, status) => {
    const { server, plc, dosingRoom, dosingEngineer } = await startTwoSections();
    const settings = { protocol: 'modbus', address: plc.address } as const;
    const device = await server.createDevice(dosingRoom, { ...settings, options: { unitId: 2 } });

    const response = await dosingEngineer.api
      .put(`/devices/${device.id}`)
      .send({ ...settings, name: 'Renamed', options: { unitId }, version: 1 });

    expect(response.status).toBe(status);
  });
});
