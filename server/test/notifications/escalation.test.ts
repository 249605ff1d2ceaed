import { describe, expect, test } from 'vitest';
import { arrangeAlarmPlant, registerPhone, waitForNotifications } from '../support/alarmFixtures.js';
import { listAuditEntries } from '../support/listAuditEntries.js';

const REPEAT_TITLE = 'Still not acknowledged: Outlet pressure';
const ESCALATION_TITLE = 'Escalated: Outlet pressure';

async function arrangeRaisedAlarm(value = 7.5) {
  const plant = await arrangeAlarmPlant();
  const { server, site } = plant;
  const manager = await server.createUserWithRole('manager', site);
  await registerPhone(manager);
  const alarms = await plant.publishValues(value);
  await waitForNotifications(server);
  server.pushSender.sentPushes.length = 0;

  /** Resolves once everything that became due has been delivered. */
  async function advanceMinutes(minuteCount: number) {
    server.clock.advanceTime(minuteCount * 60_000);
    await server.services.alarms.checkDeadlines();
    await waitForNotifications(server);
  }
  const listTitles = (user: { id: string }) =>
    server.pushSender.sentPushes.filter(({ userId }) => userId === user.id).map(({ title }) => title);
  return { ...plant, manager, alarms, advanceMinutes, listTitles };
}

describe('an unacknowledged critical alarm', () => {
  test('is not repeated before five minutes', async () => {
    const { server, advanceMinutes } = await arrangeRaisedAlarm();

    await advanceMinutes(4);

    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('is repeated once, then escalated once to the manager by push and email, across restarts', async () => {
    const { server, operator, manager, advanceMinutes, listTitles } = await arrangeRaisedAlarm();

    for (const minuteCount of [5, 10, 60]) {
      await server.restart();
      await advanceMinutes(minuteCount);
    }

    expect(listTitles(operator)).toEqual([REPEAT_TITLE]);
    expect(listTitles(manager)).toEqual([REPEAT_TITLE, ESCALATION_TITLE]);
    expect(server.sentMail).toMatchObject([{ to: manager.email, subject: ESCALATION_TITLE }]);
  });

  test('is neither repeated nor escalated once acknowledged', async () => {
    const { server, operator, alarms, advanceMinutes } = await arrangeRaisedAlarm();
    await operator.api.post(`/alarms/${alarms[1].id}/acknowledge`).expect(200);

    await advanceMinutes(20);

    expect([...server.pushSender.sentPushes, ...server.sentMail]).toEqual([]);
  });

  test('is not escalated when it is acknowledged after the repeat', async () => {
    const { operator, manager, alarms, advanceMinutes, listTitles } = await arrangeRaisedAlarm();
    await advanceMinutes(5);
    await operator.api.post(`/alarms/${alarms[1].id}/acknowledge`).expect(200);

    await advanceMinutes(20);

    expect(listTitles(manager)).toEqual([REPEAT_TITLE]);
  });

  test('is neither repeated nor escalated while shelved', async () => {
    const { server, operator, alarms, advanceMinutes } = await arrangeRaisedAlarm();
    await operator.api
      .post(`/alarms/${alarms[1].id}/shelve`)
      .send({ durationMinutes: 60, reason: 'Test run' })
      .expect(200);

    await advanceMinutes(20);

    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('is escalated once although it clears and raises every two minutes', async () => {
    const { server, tag, advanceMinutes } = await arrangeRaisedAlarm();

    for (let cycleIndex = 0; cycleIndex < 16; cycleIndex += 1) {
      for (const value of [6.5, 7.5]) server.publishValue(tag, value);
      await advanceMinutes(2);
    }

    expect(server.sentMail).toHaveLength(1);
  });

  test('follows the site’s own times', async () => {
    const { server, site, manager, advanceMinutes, listTitles } = await arrangeRaisedAlarm();
    const engineer = await server.createUserWithRole('engineer', site);
    await engineer.api
      .put(`/sites/${site.id}/alarm-settings`)
      .send({ repeatMinutes: 1, escalationMinutes: 2, version: 1 })
      .expect(200);

    await advanceMinutes(2);

    expect(listTitles(manager).sort()).toEqual([ESCALATION_TITLE, REPEAT_TITLE]);
  });
});

describe('an unacknowledged warning', () => {
  test('is not repeated', async () => {
    const { server, advanceMinutes } = await arrangeRaisedAlarm(6.3);

    await advanceMinutes(20);

    expect(server.pushSender.sentPushes).toEqual([]);
  });
});

describe('PUT /sites/:id/alarm-settings', () => {
  async function arrangeSettings() {
    const { server, site } = await arrangeAlarmPlant();
    const engineer = await server.createUserWithRole('engineer', site);
    const putSettings = (repeatMinutes: number) =>
      engineer.api
        .put(`/sites/${site.id}/alarm-settings`)
        .send({ repeatMinutes, escalationMinutes: 30, version: 1 });
    return { server, putSettings };
  }

  test('accepts and audits one of two concurrent edits', async () => {
    const { server, putSettings } = await arrangeSettings();

    const responses = await Promise.all([putSettings(2), putSettings(3)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listAuditEntries(server, 'alarmSettings.updated')).toMatchObject([
      { before: { repeatMinutes: 5, escalationMinutes: 15 }, after: { escalationMinutes: 30 } },
    ]);
  });

  test('refuses an escalation that is not later than the repeat', async () => {
    const { putSettings } = await arrangeSettings();

    await putSettings(30).expect(400);
  });
});
