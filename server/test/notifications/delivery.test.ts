import { describe, expect, test, vi } from 'vitest';
import { PushRejectedError } from '../../src/notifications/PushSender.js';
import { arrangeAlarmPlant, registerPhone, waitForNotifications } from '../support/alarmFixtures.js';
import type { TestServer, TestUser } from '../support/TestServer.js';

/** Two hours around the server's current time. */
async function setCurrentQuietHours(server: TestServer, user: TestUser) {
  const formatTime = (offsetMs: number) =>
    new Date(server.clock.getTimeMs() + offsetMs).toISOString().slice(11, 16);
  const quietHours = { quietStart: formatTime(-3_600_000), quietEnd: formatTime(3_600_000), timezone: 'UTC' };
  await user.api.put('/me/quiet-hours').send({ quietHours }).expect(200);
}

async function removeGrants(server: TestServer, user: TestUser) {
  await server.services.database.deleteFrom('roleGrants').where('userId', '=', user.id).execute();
  server.services.events.emit('accessChanged', { userId: user.id });
}

describe('who is notified', () => {
  test('pushes an alarm with the ids that a tap needs', async () => {
    const { server, site, tag, operator, publishValues } = await arrangeAlarmPlant();

    const [alarm] = await publishValues(6.3);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toMatchObject([
      {
        userId: operator.id,
        title: 'Warning: Outlet pressure',
        body: expect.stringContaining('High · 6.3 bar, limit 6\nNorth Pump House › Pump hall'),
        critical: false,
        siteId: site.id,
        tagId: tag.id,
        alarmId: alarm.id,
      },
    ]);
  });

  test('notifies the open app under the same id as the push', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    const socket = await operator.connectSocket();

    await publishValues(6.3);

    await waitForNotifications(server);
    const { notification } = await socket.waitForMessage('notification');
    expect(notification.id).toBe(server.pushSender.sentPushes[0].notificationId);
  });

  test('sends one notification for a jump past HH', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toMatchObject([
      { critical: true, body: expect.stringContaining('High-high') },
    ]);
  });

  test('sends nothing to a user of another section', async () => {
    const { server, site, operator, publishValues } = await arrangeAlarmPlant();
    const otherSectionUser = await server.createUserWithRole(
      'operator',
      await server.createSection(site, 'Dosing room'),
    );
    await registerPhone(otherSectionUser);

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes.map(({ userId }) => userId)).toEqual([operator.id]);
  });

  test('sends no event and no push to a user who was removed with an open socket', async () => {
    const { server, site, tag, operator } = await arrangeAlarmPlant();
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id);
    await removeGrants(server, operator);

    server.publishValue(tag, 7.5);

    await waitForNotifications(server);
    await socket.waitForRoundTrip();
    expect(socket.messages.filter(({ type }) => /^(alarm|notification)/.test(type))).toEqual([]);
    expect([...server.pushSender.sentPushes, ...server.sentMail]).toEqual([]);
  });

  test('checks the permission again when a failed push is retried', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    server.pushSender.failure = new Error('Relay down');
    await publishValues(6.3);
    await expect.poll(() => server.logLines.join()).toContain('Job failed');

    await removeGrants(server, operator);
    server.pushSender.failure = undefined;

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('sends nothing about a tag that the user has switched off', async () => {
    const { server, tag, operator, publishValues } = await arrangeAlarmPlant();
    await operator.api
      .put(`/tags/${tag.id}/notify-pref`)
      .send({ enabled: false, above: null, below: null })
      .expect(200);

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('passes only the critical alarm during quiet hours, to the push and to the open app', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    const socket = await operator.connectSocket();
    await setCurrentQuietHours(server, operator);

    await publishValues(6.3, 7.5);

    await waitForNotifications(server);
    await socket.waitForRoundTrip();
    expect(server.pushSender.sentPushes).toMatchObject([{ critical: true }]);
    expect(socket.listMessages('notification')).toMatchObject([{ notification: { isCritical: true } }]);
  });

  test('treats an HH alarm of info severity as critical', async () => {
    const { server, publishValues } = await arrangeAlarmPlant({
      thresholds: [{ level: 'HH', limit: 7, severity: 'info' }],
    });

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toMatchObject([{ critical: true }]);
  });
});

describe('POST /me/notified-alarms', () => {
  async function filterAlarms(user: TestUser, alarms: readonly { id: string }[]) {
    const alarmIds = alarms.map(({ id }) => id);
    return (await user.api.post('/me/notified-alarms').send({ alarmIds }).expect(200)).body.alarmIds;
  }

  test('keeps an alarm by default', async () => {
    const { operator, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3);

    expect(await filterAlarms(operator, [alarm])).toEqual([alarm.id]);
  });

  test('drops a warning during quiet hours', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    await setCurrentQuietHours(server, operator);

    expect(await filterAlarms(operator, await publishValues(6.3))).toEqual([]);
  });

  test('keeps a critical alarm during quiet hours', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant();
    await setCurrentQuietHours(server, operator);
    const alarms = await publishValues(7.5);

    expect(await filterAlarms(operator, alarms)).toEqual([alarms.find(({ level }) => level === 'HH').id]);
  });

  test('drops the alarms of a tag that the user has switched off', async () => {
    const { tag, operator, publishValues } = await arrangeAlarmPlant();
    await operator.api.put(`/tags/${tag.id}/notify-pref`).send({ enabled: false, above: null, below: null });

    expect(await filterAlarms(operator, await publishValues(7.5))).toEqual([]);
  });

  test('drops an alarm that the user cannot see', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();

    expect(await filterAlarms(await server.createUser(), await publishValues(7.5))).toEqual([]);
  });
});

describe('email fallback', () => {
  test('emails only the critical alarm when there is no relay', async () => {
    const { server, operator, publishValues } = await arrangeAlarmPlant(
      {},
      { overrides: { pushSender: undefined } },
    );

    await publishValues(6.3, 7.5);

    await waitForNotifications(server);
    expect(server.sentMail).toMatchObject([{ to: operator.email, subject: 'Critical: Outlet pressure' }]);
  });

  test('emails only the user who has no phone', async () => {
    const { server, site, publishValues } = await arrangeAlarmPlant();
    const engineer = await server.createUserWithRole('engineer', site);

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.sentMail.map(({ to }) => to)).toEqual([engineer.email]);
  });

  test('emails a critical alarm once when the push service rejects the phone', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    server.pushSender.failure = new PushRejectedError('Unregistered');

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.sentMail).toHaveLength(1);
  });
});

describe('failing transports', () => {
  test('emails a critical alarm while the relay is down, and pushes it once the relay is back', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    server.pushSender.failure = new Error('Relay down');
    await publishValues(7.5);
    await expect.poll(() => server.sentMail).toHaveLength(1);

    server.pushSender.failure = undefined;

    await waitForNotifications(server);
    expect([server.pushSender.sentPushes.length, server.sentMail.length]).toEqual([1, 1]);
  });

  test('emails a critical alarm whose first attempt failed before it reached the push service', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    server.pushSender.failure = new PushRejectedError('Unregistered');
    vi.spyOn(server.services.notifications.sender, 'deliverNotification').mockRejectedValueOnce(
      new Error('Connection terminated unexpectedly'),
    );

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(server.sentMail).toHaveLength(1);
  });

  test('delivers an email once after the mail server has refused it', async () => {
    const outcomes: string[] = [];
    async function sendMail() {
      outcomes.push(outcomes.length === 0 ? 'refused' : 'sent');
      if (outcomes.length === 1) throw new Error('SMTP down');
    }
    const { server, publishValues } = await arrangeAlarmPlant(
      {},
      { overrides: { pushSender: undefined, mailSender: { sendMail } } },
    );

    await publishValues(7.5);

    await waitForNotifications(server);
    expect(outcomes).toEqual(['refused', 'sent']);
  });

  test('delivers a failed push after a restart', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    server.pushSender.failure = new Error('Relay down');
    await publishValues(6.3);
    await expect.poll(() => server.logLines.join()).toContain('Job failed');
    await server.suspend();

    server.pushSender.failure = undefined;
    await server.resume();

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toHaveLength(1);
  });
});
