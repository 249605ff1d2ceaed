import { sql } from 'kysely';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_QUEUED_GROUP_COUNT } from '../../src/alarms/AlarmStore.js';
import {
  arrangeAlarmPlant,
  flushAlarms,
  HIGH_THRESHOLD,
  waitForNotifications,
} from '../support/alarmFixtures.js';
import { dropNextCommitResponse } from '../support/dropNextCommitResponse.js';
import { ServerProcess } from '../support/ServerProcess.js';
import type { TestServer } from '../support/TestServer.js';

const arrangeProxiedPlant = () => arrangeAlarmPlant({}, { hasDatabaseProxy: true });

async function disconnectDatabase(server: TestServer) {
  server.databaseProxy.disconnectLink();
  await expect.poll(() => server.services.plantLock.isHeld()).toBe(false);
}

async function restoreDatabase(server: TestServer) {
  server.databaseProxy.restoreLink();
  await expect.poll(() => server.services.plantLock.isHeld()).toBe(true);
}

async function countRows(server: TestServer, expression = 'id') {
  const { rows } = await sql<{
    count: number;
  }>`select count(distinct ${sql.raw(expression)})::int from alarms`.execute(server.services.database);
  return rows[0].count;
}

describe('a restart', () => {
  test('neither duplicates nor loses an uncleared alarm', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3);

    await server.restart();

    expect(await publishValues(6.3, 5.9)).toMatchObject([{ id: alarm.id, state: 'active' }]);
  });

  test('clears an alarm that was raised before it', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    await publishValues(6.3);

    await server.restart();

    expect(await publishValues(5.8)).toMatchObject([{ state: 'cleared' }]);
  });

  test('stores and notifies an alarm that was raised just before the stop', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant();

    server.publishValue(tag, 6.3);
    await server.restart();

    await waitForNotifications(server);
    expect(await listStoredAlarms()).toMatchObject([{ state: 'active' }]);
    expect(server.pushSender.sentPushes).toHaveLength(1);
  });
});

describe('another instance', () => {
  test('delivers a job that a killed instance left locked', async () => {
    const { server, publishValues } = await arrangeAlarmPlant();
    server.pushSender.failure = new Error('Relay down');
    await publishValues(6.3);
    const lockFailedJob = sql`
      update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()
      where last_error is not null and locked_by is null returning id`;
    await expect
      .poll(async () => (await lockFailedJob.execute(server.services.database)).rows)
      .toHaveLength(1);
    server.pushSender.failure = undefined;

    await server.restart();

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  test('finds the alarm that its predecessor raised during an outage in history, cleared', async () => {
    const { server, tag, operator } = await arrangeProxiedPlant();
    const standby = await ServerProcess.start({
      ...server.environment,
      DATABASE_URL: server.database.url,
      PORT: '0',
    });
    onTestFinished(async () => void (await standby.stop('SIGKILL')));
    await disconnectDatabase(server);
    server.publishValue(tag, 6.3);
    await expect.poll(() => standby.isReady()).toBe(true);

    server.databaseProxy.restoreLink();

    const listAlarms = () =>
      supertest(standby.url).get('/alarms').auth(operator.accessToken, { type: 'bearer' });
    await expect
      .poll(async () => (await listAlarms()).body.items)
      .toMatchObject([{ value: 6.3, clearReason: 'The server stopped watching the plant' }]);
  });
});

describe('a database outage', () => {
  test('emits nothing until the alarms are stored, then each once and in order', async () => {
    const { server, site, tag, operator } = await arrangeProxiedPlant();
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id);
    const listEventTypes = () =>
      socket.messages.map(({ type }) => type).filter((type) => type.startsWith('alarm.'));
    await disconnectDatabase(server);
    for (const value of [6.3, 5, 6.4]) server.publishValue(tag, value);
    await expect.poll(() => server.logLines.join()).toContain('Storing alarms failed');
    const eventTypesDuringOutage = listEventTypes();

    await restoreDatabase(server);

    await expect.poll(listEventTypes).toEqual(['alarm.raised', 'alarm.cleared', 'alarm.raised']);
    await waitForNotifications(server);
    expect(eventTypesDuringOutage).toEqual([]);
    expect([await countRows(server), server.pushSender.sentPushes.length]).toEqual([2, 2]);
  });

  test('stores and notifies an alarm once when the commit’s response is lost', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant();
    dropNextCommitResponse(server.services.database);
    server.publishValue(tag, 6.3);
    await expect(flushAlarms(server)).rejects.toThrow('Connection terminated');

    server.publishValue(tag, 5);

    await waitForNotifications(server);
    expect(await listStoredAlarms()).toMatchObject([{ state: 'cleared' }]);
    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  test('shows an acknowledgement whose commit’s response was lost', async () => {
    const { server, site, operator, publishValues } = await arrangeAlarmPlant();
    const [alarm] = await publishValues(6.3);
    await waitForNotifications(server);
    dropNextCommitResponse(server.services.database);

    await operator.api.post(`/alarms/${alarm.id}/acknowledge`).expect(503);

    await expect
      .poll(() => server.services.alarms.listOpenAlarms(site.id))
      .toMatchObject([{ state: 'acknowledged' }]);
  });

  test('sends a push once when the outage begins before its job is completed', async () => {
    const { server, tag } = await arrangeProxiedPlant();
    const sendPush = server.pushSender.send.bind(server.pushSender);
    vi.spyOn(server.pushSender, 'send').mockImplementationOnce(async (...parameters) => {
      await disconnectDatabase(server);
      await sendPush(...parameters);
    });
    server.publishValue(tag, 6.3);
    await expect.poll(() => server.logLines.join()).toContain('Job workers stopped');

    await restoreDatabase(server);

    await waitForNotifications(server);
    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  test('bounds the queue by holding an alarm raised, and clears it with the first reading afterwards', async () => {
    const { server, site, tag } = await arrangeProxiedPlant();
    await server.services.database.deleteFrom('roleGrants').execute();
    await disconnectDatabase(server);
    for (let index = 0; index < MAX_QUEUED_GROUP_COUNT + 5000; index += 1)
      server.publishValue(tag, index % 2 ? 5 : 6.3);

    await restoreDatabase(server);
    await flushAlarms(server);
    server.publishValue(tag, 5);

    await flushAlarms(server);
    expect(await countRows(server)).toBe(MAX_QUEUED_GROUP_COUNT / 2 + 1);
    expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ state: 'cleared' }]);
  });
});

describe('1,000 alarms at once', () => {
  async function raiseThousandAlarms(severity: 'warning' | 'critical') {
    const { server, site, device, operator } = await arrangeAlarmPlant();
    const seeds = Array.from({ length: 1000 }, (_, index) => ({
      name: `Tag ${index}`,
      thresholds: [{ ...HIGH_THRESHOLD, severity }],
    }));
    const tags = await server.createTags(device, seeds);
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id, []);
    for (const tag of tags) server.publishValue(tag, 6.3);
    await waitForNotifications(server);
    await socket.waitForRoundTrip();
    return { server, socket };
  }

  test('stores them in one transaction, and emits each once', async () => {
    const { server, socket } = await raiseThousandAlarms('warning');

    expect([await countRows(server), await countRows(server, 'xmin::text')]).toEqual([1000, 1]);
    expect(socket.listMessages('alarm.raised')).toHaveLength(1000);
  });

  test('sends ten warnings and one summary', async () => {
    const { server, socket } = await raiseThousandAlarms('warning');

    const summaries = server.pushSender.sentPushes.filter(({ alarmId }) => !alarmId);
    expect(summaries).toMatchObject([{ title: 'More than 10 alarms in 10 minutes' }]);
    expect([server.pushSender.sentPushes.length, socket.listMessages('notification').length]).toEqual([
      11, 11,
    ]);
  });

  test('sends every critical alarm once', async () => {
    const { server } = await raiseThousandAlarms('critical');

    const alarmIds = server.pushSender.sentPushes.map(({ alarmId }) => alarmId);
    expect([alarmIds.length, new Set(alarmIds).size]).toEqual([1000, 1000]);
  });
});
