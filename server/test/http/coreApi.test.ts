import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ModbusSimulator } from '../../dev/plant/ModbusSimulator.js';
import { startTestServer } from '../support/startTestServer.js';
import { TestSocket } from '../support/TestSocket.js';

// The fixed part of the API as an integrator uses it: over HTTP alone, with no optional field.

const SETPOINT = {
  name: 'Setpoint',
  unit: 'bar',
  dataType: 'number',
  kind: 'setpoint',
  writable: true,
  minWrite: 10,
  maxWrite: 80,
};
const GATEWAY = {
  name: 'SCADA',
  protocol: 'proprietary',
  address: 'Line 1',
  options: { driver: 'httpGateway' },
};
const THRESHOLDS = { thresholds: [{ level: 'H', limit: 60, deadband: 0.2, severity: 'warning' }] };
const DAY_RANGE = { from: '2026-03-01T00:00:00Z', to: '2026-03-02T00:00:00Z' };

async function arrangePlant(deviceBody: object = GATEWAY, address = 'setpoint') {
  const server = await startTestServer();
  const { email, password } = await server.createUser({ organizationRole: 'engineer' });
  const { accessToken } = (await server.api.post('/auth/sign-in').send({ email, password }).expect(200)).body;
  const api = server.api.auth(accessToken, { type: 'bearer' });
  const createItem = async (path: string, body?: object) =>
    (await api.post(path).send(body).expect(201)).body;
  const getItem = async (path: string, query = {}) => (await api.get(path).query(query).expect(200)).body;
  const site = await createItem('/sites', { name: 'North Pump House', timezone: 'Europe/Berlin' });
  const section = await createItem(`/sites/${site.id}/sections`, { name: 'Pump hall' });
  const device = await createItem(`/sections/${section.id}/devices`, deviceBody);
  const tag = await createItem(`/devices/${device.id}/tags`, { ...SETPOINT, address });
  function sendCommand(requested: number, previous: number) {
    const expiresAt = new Date(Date.now() + 15_000).toISOString();
    return createItem('/commands', { id: randomUUID(), tagId: tag.id, requested, previous, expiresAt });
  }
  return { server, accessToken, api, createItem, getItem, sendCommand, site, section, device, tag };
}

async function arrangeGateway() {
  const plant = await arrangePlant();
  const { key } = await plant.createItem(`/devices/${plant.device.id}/gateway-key`);
  const gateway = plant.server.api.auth(key, { type: 'bearer' });
  const sendValue = (value: number, fields = {}) =>
    gateway
      .post('/gateway/readings')
      .send({ batchId: randomUUID(), readings: [{ address: 'setpoint', value, ...fields }] })
      .expect(200);
  return { ...plant, gateway, sendValue };
}

describe('the plant', () => {
  test('names its fields as the data model does', async () => {
    const { site, section, device, tag } = await arrangePlant();

    expect({ site, section, device, tag }).toMatchObject({
      site: { name: 'North Pump House', timezone: 'Europe/Berlin', createdAt: expect.any(String) },
      section: { siteId: site.id, name: 'Pump hall', sortOrder: 0 },
      device: { ...GATEWAY, sectionId: section.id, online: false, lastSeen: null },
      tag: { ...SETPOINT, deviceId: device.id, latestReading: null, permissions: { canOperate: true } },
    });
  });

  test('names the fields of a user, a role grant and a notification preference as the data model does', async () => {
    const { server, api, getItem, site, tag } = await arrangePlant();
    const manager = await server.createUserWithRole('manager', site);
    const quietHours = { quietStart: '22:00', quietEnd: '06:00', timezone: 'Europe/Berlin' };
    await api.put('/me/quiet-hours').send({ quietHours }).expect(200);

    const user = await getItem('/me');
    const preference = await getItem(`/tags/${tag.id}/notify-pref`);
    const siteUsers = (await manager.api.get(`/sites/${site.id}/users`)).body.items;

    const grants = [{ userId: user.id, siteId: site.id, sectionId: null, role: 'engineer' }];
    expect(user).toMatchObject({ quietStart: '22:00', quietEnd: '06:00', grants });
    expect(site.grants).toEqual(grants);
    expect(siteUsers).toContainEqual(expect.objectContaining({ grants }));
    expect(preference).toMatchObject({ userId: user.id, tagId: tag.id, enabled: true });
  });

  test('lists as items with a cursor', async () => {
    const { getItem, site, section, device, tag } = await arrangePlant();
    const paths = ['/sites', `/sites/${site.id}/sections`, `/devices/${device.id}/tags`];

    const lists = await Promise.all(paths.map((path) => getItem(path)));

    expect(lists).toMatchObject(
      [site, section, tag].map(({ id }) => ({ items: [{ id }], nextCursor: null })),
    );
  });

  test('saves a tag without an address', async () => {
    const { createItem, device } = await arrangePlant();
    const body = { name: 'Level', unit: 'm', dataType: 'number', kind: 'measure', writable: false };

    const tag = await createItem(`/devices/${device.id}/tags`, body);

    expect(tag).toMatchObject({ ...body, address: null, latestReading: null });
  });

  test.each(['text/csv', 'application/octet-stream', 'application/x-www-form-urlencoded'])(
    'imports a tag list that is sent as %s',
    async (contentType) => {
      const { api, getItem, device } = await arrangePlant();

      await api
        .post(`/devices/${device.id}/tag-imports`)
        .type(contentType)
        .send('name,address\nFlow,flow\n')
        .expect(200);

      expect((await getItem(`/devices/${device.id}/tags`)).items.at(-1)).toMatchObject({ name: 'Flow' });
    },
  );

  test('stores no change whose audit entry cannot be stored', async () => {
    const { server, api, site } = await arrangePlant();
    const { database } = server.services;
    await sql`
      create function refuse_entry() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger refuse_entry before insert on audit_entries execute function refuse_entry()
    `.execute(database);

    await api.post(`/sites/${site.id}/sections`).send({ name: 'Dosing room' }).expect(503);

    expect(await database.selectFrom('sections').select('name').execute()).toEqual([{ name: 'Pump hall' }]);
  });
});

describe('a Modbus device without options', () => {
  test('applies a command to unit 1 as uint16', async () => {
    const simulator = await new ModbusSimulator().start();
    onTestFinished(() => simulator.stop());
    simulator.getUnit(1).setNumber('40001', 30);
    const deviceBody = { name: 'PLC', protocol: 'modbus', address: simulator.address };
    const { getItem, sendCommand, tag } = await arrangePlant(deviceBody, '40001');
    await expect
      .poll(() => getItem(`/tags/${tag.id}`))
      .toMatchObject({ latestReading: { value: 30, quality: 'good' } });

    const command = await sendCommand(40, 30);

    await expect.poll(() => getItem(`/commands/${command.id}`)).toMatchObject({ state: 'applied' });
    expect(simulator.getUnit(1).getNumber('40001')).toBe(40);
  });
});

describe('a gateway', () => {
  test('raises an alarm that can be listed, acknowledged and found in the audit log', async () => {
    const { api, getItem, sendValue, site, section, tag } = await arrangeGateway();
    await api.put(`/tags/${tag.id}/thresholds`).send(THRESHOLDS).expect(200);
    await sendValue(63);
    const filter = {
      state: ['active', 'cleared'],
      siteId: site.id,
      sectionId: section.id,
      severity: 'warning',
    };
    await expect.poll(async () => (await getItem('/alarms', filter)).items).toHaveLength(1);
    const [alarm] = (await getItem('/alarms', filter)).items;

    const { body } = await api.post(`/alarms/${alarm.id}/acknowledge`).expect(200);

    const [newestEntry] = (await getItem(`/sites/${site.id}/audit-entries`)).items;
    expect(body).toMatchObject({
      tagId: tag.id,
      level: 'H',
      value: 63,
      state: 'acknowledged',
      clearedAt: null,
    });
    expect(newestEntry).toMatchObject({ userId: body.ackBy, action: 'alarm.acknowledged', target: alarm.id });
  });

  test.each(['toLowerCase', 'toUpperCase'])(
    'confirms a command, with its id after %s',
    async (methodName) => {
      const { getItem, sendCommand, sendValue, gateway } = await arrangeGateway();
      await sendValue(30);
      await sendCommand(40, 30);
      const [{ id }] = (await gateway.get('/gateway/commands').expect(200)).body.items;

      await gateway
        .post(`/gateway/commands/${id[methodName]()}/state`)
        .send({ state: 'applied' })
        .expect(204);

      expect(await getItem(`/commands/${id}`)).toMatchObject({
        requested: 40,
        previous: 30,
        state: 'applied',
      });
    },
  );

  test('sends its readings to a socket', async () => {
    const { server, accessToken, sendValue, site, tag } = await arrangeGateway();
    const socket = await TestSocket.connect(server.url, accessToken);
    await socket.subscribeToSite(site.id);

    await sendValue(30, { ts: DAY_RANGE.from, quality: 'bad' });

    expect((await socket.waitForMessage('reading')).readings).toMatchObject([
      { tagId: tag.id, ts: '2026-03-01T00:00:00.000Z', value: 30, quality: 'bad' },
    ]);
  });

  test.each([
    ['raw', 1],
    ['1m', 1440],
    ['15m', 96],
    ['1h', 24],
  ])('has a day’s history at %s in %i items', async (interval, itemCount) => {
    const { getItem, sendValue, tag } = await arrangeGateway();
    await sendValue(30, { ts: DAY_RANGE.from });

    const { items } = await getItem(`/tags/${tag.id}/readings`, { ...DAY_RANGE, interval });

    expect(items).toHaveLength(itemCount);
    expect(items[0]).toMatchObject({ ts: '2026-03-01T00:00:00.000Z', value: 30, quality: 'good' });
  });

  test('has its history exported in site time', async () => {
    const { api, sendValue, tag } = await arrangeGateway();
    await sendValue(30, { ts: DAY_RANGE.from });

    const { text } = await api
      .get('/exports/readings')
      .query({ tagIds: tag.id, ...DAY_RANGE, interval: '15m' });

    expect(text.split('\r\n', 2)).toEqual([
      'timestamp,tag,value,unit,quality',
      '2026-03-01T01:00:00+01:00,Setpoint,30,bar,good',
    ]);
  });
});
