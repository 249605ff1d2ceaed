import { describe, expect, test } from 'vitest';
import { SESSION_LIFETIME_MS } from '../../src/auth/SessionService.js';
import { enqueueJobs } from '../../src/notifications/notificationJobs.js';
import { arrangeAlarmPlant, registerPhone, waitForNotifications } from '../support/alarmFixtures.js';

describe('phones', () => {
  test('sends no push after sign-out, also after a restart', async () => {
    const { server, tag, operator } = await arrangeAlarmPlant();
    await operator.api.post('/auth/sign-out').expect(204);

    server.publishValue(tag, 6.3);
    await waitForNotifications(server);
    await server.restart();
    server.publishValue(tag, 7.5);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('still pushes after the session has expired', async () => {
    const { server, tag } = await arrangeAlarmPlant();
    server.clock.advanceTime(SESSION_LIFETIME_MS + 1);
    await server.restart();

    server.publishValue(tag, 6.3);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  test('sends no push after a sign-out that arrives when the session has expired', async () => {
    const { server, tag, operator } = await arrangeAlarmPlant();
    server.clock.advanceTime(SESSION_LIFETIME_MS + 1);

    await server.api.post('/auth/sign-out').send({ refreshToken: operator.refreshToken }).expect(204);

    server.publishValue(tag, 6.3);
    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('keeps a token that a later session has registered when the earlier one signs out', async () => {
    const { server, site, tag, operator } = await arrangeAlarmPlant();
    const nextUser = await server.createUserWithRole('operator', site);
    await registerPhone(operator, 'shared-phone');
    await registerPhone(nextUser, 'shared-phone');

    await server.api.post('/auth/sign-out').send({ refreshToken: operator.refreshToken }).expect(204);

    server.publishValue(tag, 6.3);
    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toMatchObject([{ userId: nextUser.id, tokens: ['shared-phone'] }]);
  });

  test('moves a token to whoever registers it next', async () => {
    const { server, site, operator, publishValues } = await arrangeAlarmPlant();
    const nextUser = await server.createUserWithRole('operator', site);
    await registerPhone(operator, 'shared-phone');

    await registerPhone(nextUser, 'shared-phone');

    await publishValues(6.3);
    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toMatchObject([{ userId: nextUser.id, tokens: ['shared-phone'] }]);
  });

  test('reports email as the channel once the phone is unregistered', async () => {
    const { operator } = await arrangeAlarmPlant();

    await operator.api.post('/me/phone/unregister').expect(204);

    const response = await operator.api.get('/me/notification-settings');
    expect(response.body).toEqual({
      channel: 'email',
      isPushConfigured: true,
      phoneCount: 0,
      quietHours: null,
    });
  });
});

describe('PUT /me/quiet-hours', () => {
  const quietHours = { quietStart: '22:00', quietEnd: '06:00', timezone: 'Europe/Berlin' };

  test('stores the hours with their time zone', async () => {
    const { operator } = await arrangeAlarmPlant();

    const response = await operator.api.put('/me/quiet-hours').send({ quietHours }).expect(200);

    expect(response.body.quietHours).toEqual(quietHours);
  });

  test.each([{ quietStart: '24:00' }, { quietEnd: '22:00' }, { timezone: 'Mars/Base' }])(
    'refuses %j',
    async (override) => {
      const { operator } = await arrangeAlarmPlant();

      await operator.api
        .put('/me/quiet-hours')
        .send({ quietHours: { ...quietHours, ...override } })
        .expect(400);
    },
  );
});

describe('POST /me/test-notification', () => {
  test.each([
    { overrides: {}, expected: { channel: 'push', isSent: true } },
    { overrides: { pushSender: undefined }, expected: { channel: 'email', isSent: true } },
    {
      overrides: { pushSender: undefined, mailSender: undefined },
      expected: { channel: 'appOnly', isSent: false },
    },
  ])('reports $expected', async ({ overrides, expected }) => {
    const { operator } = await arrangeAlarmPlant({}, { overrides });

    const response = await operator.api.post('/me/test-notification').expect(200);

    expect(response.body).toMatchObject(expected);
  });

  test('reports that the relay did not accept it', async () => {
    const { server, operator } = await arrangeAlarmPlant();
    server.pushSender.failure = new Error('Relay down');

    const response = await operator.api.post('/me/test-notification').expect(200);

    expect(response.body).toMatchObject({
      isSent: false,
      message: expect.stringContaining('push relay didn’t accept'),
    });
  });

  test('refuses the sixth test in a minute', async () => {
    const { operator } = await arrangeAlarmPlant();
    for (let index = 0; index < 5; index += 1) await operator.api.post('/me/test-notification').expect(200);

    await operator.api.post('/me/test-notification').expect(429);
  });
});

describe('personal limits', () => {
  async function arrangePersonalLimits() {
    const plant = await arrangeAlarmPlant({ thresholds: [] });
    const { server, site, tag } = plant;
    await registerPhone(await server.createUserWithRole('operator', site));
    const manager = await server.createUserWithRole('manager', site);
    await registerPhone(manager);
    const putLimits = (above: number, below: number) =>
      manager.api.put(`/tags/${tag.id}/notify-pref`).send({ enabled: true, above, below });
    await putLimits(5, 2).expect(200);

    /** The restart stores every pending crossing. */
    async function publishAndRestart(...values: number[]) {
      await plant.publishValues(...values);
      await server.restart();
      await waitForNotifications(server);
    }
    return { ...plant, manager, putLimits, publishAndRestart };
  }

  test('notifies only that user, and creates no plant alarm', async () => {
    const { server, manager, publishValues } = await arrangePersonalLimits();

    const alarms = await publishValues(5, 5.5, 5.6);

    await expect
      .poll(() => server.pushSender.sentPushes)
      .toMatchObject([
        {
          userId: manager.id,
          title: 'Your limit: Outlet pressure',
          body: expect.stringContaining('Above · 5.5 bar, limit 5'),
        },
      ]);
    expect(alarms).toEqual([]);
  });

  test('does not notify again after a restart while the value stays beyond the limit', async () => {
    const { server, publishAndRestart } = await arrangePersonalLimits();
    await publishAndRestart(1);

    await publishAndRestart(0.5);

    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  test('notifies again after the value has returned', async () => {
    const { server, publishAndRestart } = await arrangePersonalLimits();
    await publishAndRestart(1);

    await publishAndRestart(3, 1);

    expect(server.pushSender.sentPushes).toHaveLength(2);
  });

  test('still sends a plant warning during a flood of personal crossings', async () => {
    const { server, tag, operator, publishValues } = await arrangeAlarmPlant();
    const crossing = { side: 'above', value: 5.5, limit: 5, timeMs: Date.now() } as const;
    const job = { payload: { userId: operator.id, tagId: tag.id, crossing }, priority: 0 };
    await enqueueJobs(server.services.database, 'announceCrossing', Array(20).fill(job));
    await waitForNotifications(server);

    await publishValues(6.3);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toHaveLength(12);
    expect(server.pushSender.sentPushes.at(-1)?.title).toBe('Warning: Outlet pressure');
  });

  test('refuses an upper limit that is not above the lower one', async () => {
    const { putLimits } = await arrangePersonalLimits();

    await putLimits(2, 2).expect(400);
  });
});
