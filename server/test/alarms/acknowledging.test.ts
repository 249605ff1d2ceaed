import { describe, expect, test } from 'vitest';
import { arrangeAlarmPlant, HIGH_THRESHOLD, waitForNotifications } from '../support/alarmFixtures.js';
import { listAuditEntries } from '../support/listAuditEntries.js';

describe('acknowledging', () => {
  test('records the user and the note, with an audit entry', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3);

    const response = await operator.api
      .post(`/alarms/${alarm.id}/acknowledge`)
      .send({ note: 'On my way' })
      .expect(200);

    expect(response.body).toMatchObject({
      state: 'acknowledged',
      ackBy: operator.id,
      ackNote: 'On my way',
      isOpen: true,
    });
    expect(await listAuditEntries(server, 'alarm.acknowledged')).toMatchObject([
      { userId: operator.id, target: alarm.id, after: { note: 'On my way' } },
    ]);
  });

  test('keeps one acknowledgement when two arrive together', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3);

    await Promise.all([1, 2].map(() => operator.api.post(`/alarms/${alarm.id}/acknowledge`).expect(200)));

    expect(await listAuditEntries(server, 'alarm.acknowledged')).toHaveLength(1);
  });

  test('raises no second alarm while the acknowledged one is uncleared', async () => {
    const { operator, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3);
    await operator.api.post(`/alarms/${alarm.id}/acknowledge`).expect(200);

    expect(await publishValues(6.5)).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('keeps an alarm that cleared after a minute waiting four hours later', async () => {
    const { server, site, publishValues } = await arrangeAlarmPlant();
    await publishValues(6.3);
    server.clock.advanceTime(60_000);
    await publishValues(5);

    server.clock.advanceTime(4 * 3_600_000);
    await server.restart();

    expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ state: 'cleared', ackAt: null }]);
  });

  test('closes a cleared alarm', async () => {
    const { server, site, operator, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3, 5);

    await operator.api.post(`/alarms/${alarm.id}/acknowledge`).expect(200);

    expect(server.services.alarms.listOpenAlarms(site.id)).toEqual([]);
  });

  test('refuses a manager', async () => {
    const { server, site, publishValues } = await arrangeAlarmPlant();
    const manager = await server.createUserWithRole('manager', site);
    const [alarm] = await publishValues(6.3);

    await manager.api.post(`/alarms/${alarm.id}/acknowledge`).expect(403);
  });

  test('acknowledges only the listed alarms', async () => {
    const { operator, publishValues, listStoredAlarms } = await arrangeAlarmPlant();
    const [shownAlarm] = await publishValues(6.3, 7.5);

    await operator.api
      .post('/alarms/acknowledge')
      .send({ alarmIds: [shownAlarm.id] })
      .expect(204);

    expect(await listStoredAlarms()).toMatchObject([{ state: 'acknowledged' }, { state: 'active' }]);
  });

  test('acknowledges none of a list that names another section’s alarm', async () => {
    const { server, site, section, publishValues, listStoredAlarms } = await arrangeAlarmPlant();
    const otherDevice = await server.createDevice(await server.createSection(site, 'Dosing room'));
    server.publishValue(await server.createTag(otherDevice, { thresholds: [HIGH_THRESHOLD] }), 6.3);
    const alarmIds = (await publishValues(6.3)).map(({ id }) => id);
    const sectionOperator = await server.createUserWithRole('operator', section);

    await sectionOperator.api.post('/alarms/acknowledge').send({ alarmIds }).expect(404);

    expect(await listStoredAlarms()).toMatchObject([{ state: 'active' }, { state: 'active' }]);
  });
});

describe('a chattering alarm', () => {
  const fiftyCycles = Array.from({ length: 50 }, () => [6.3, 5]).flat();

  test('stores every occurrence, and keeps one cleared alarm open with their count', async () => {
    const { server, site, publishValues } = await arrangeAlarmPlant();

    const alarms = await publishValues(...fiftyCycles, 6.3);

    expect(alarms).toHaveLength(51);
    expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([
      { state: 'cleared', earlierCount: 49 },
      { state: 'active', earlierCount: 0 },
    ]);
  });

  test('acknowledges the earlier occurrences with the cleared one, and not the new one', async () => {
    const { operator, publishValues, listStoredAlarms } = await arrangeAlarmPlant();
    const alarms = await publishValues(...fiftyCycles, 6.3);

    await operator.api.post(`/alarms/${alarms[49].id}/acknowledge`).expect(200);

    expect((await listStoredAlarms()).filter(({ ackAt }) => !ackAt)).toMatchObject([{ id: alarms[50].id }]);
  });
});

describe('shelving', () => {
  const shelf = { durationMinutes: 10, reason: 'Sensor is being replaced' };

  async function arrangeShelvedAlarm() {
    const plant = await arrangeAlarmPlant();
    const [alarm] = await plant.publishValues(6.3);
    await waitForNotifications(plant.server);
    await plant.operator.api.post(`/alarms/${alarm.id}/shelve`).send(shelf).expect(200);
    plant.server.pushSender.sentPushes.length = 0;
    return { ...plant, alarm };
  }

  test('lists and audits the shelved alarm, and leaves it out of the counts', async () => {
    const { server, site, operator } = await arrangeShelvedAlarm();

    const response = await operator.api.get(`/sites/${site.id}`);

    expect(response.body.alarmCounts).toMatchObject({ warning: 0, unacknowledged: 0 });
    expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ shelveReason: shelf.reason }]);
    expect(await listAuditEntries(server, 'alarm.shelved')).toMatchObject([
      { after: { reason: shelf.reason } },
    ]);
  });

  test('also silences the next alarm of the same rule, after the first was acknowledged and cleared', async () => {
    const { server, site, operator, alarm, publishValues } = await arrangeShelvedAlarm();
    await operator.api.post(`/alarms/${alarm.id}/acknowledge`).expect(200);

    await publishValues(5, 6.4);

    await waitForNotifications(server);
    expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([
      { value: 6.4, shelveReason: shelf.reason },
    ]);
    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('does not silence the tag’s other levels', async () => {
    const { server, publishValues } = await arrangeShelvedAlarm();

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toMatchObject([{ critical: true }]);
  });

  test('returns by itself after a restart, and notifies', async () => {
    const { server, site } = await arrangeShelvedAlarm();
    await server.restart();

    server.clock.advanceTime(shelf.durationMinutes * 60_000);

    await expect
      .poll(() => server.pushSender.sentPushes)
      .toMatchObject([{ title: 'Back from the shelf: Outlet pressure' }]);
    expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ shelvedUntil: null }]);
    expect(await listAuditEntries(server, 'alarm.unshelved')).toMatchObject([{ userId: null }]);
  });

  test('can be unshelved early', async () => {
    const { operator, alarm } = await arrangeShelvedAlarm();

    const response = await operator.api.post(`/alarms/${alarm.id}/unshelve`).expect(200);

    expect(response.body).toMatchObject({ shelvedUntil: null, shelveReason: null });
  });

  test.each([{ durationMinutes: 1441 }, { reason: ' ' }])('refuses %j', async (override) => {
    const { operator, alarm } = await arrangeShelvedAlarm();

    await operator.api
      .post(`/alarms/${alarm.id}/shelve`)
      .send({ ...shelf, ...override })
      .expect(400);
  });
});
