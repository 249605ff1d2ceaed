import { describe, expect, test } from 'vitest';
import { flushAlarms } from '../support/alarmFixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const TAG_COUNT = 1000;

/** A site of 1,000 tags with H = 6, and one client that keeps reading. */
async function arrangeLargeSite() {
  const server = await startTestServer();
  const site = await server.createSite();
  const device = await server.createDevice(await server.createSection(site));
  const seeds = Array.from({ length: TAG_COUNT }, (_unused, index) => ({
    name: `Tag ${index}`,
    thresholds: [{ level: 'H' as const, limit: 6 }],
  }));
  const tags = await server.createTags(device, seeds);
  const operator = await server.createUserWithRole('operator', site);

  async function subscribeClient(tagIds?: string[]) {
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id, tagIds);
    return socket;
  }
  const publishToAllTags = (value, fields = {}) =>
    tags.forEach((tag) => server.publishValue(tag, value, fields));
  const hasValue = (socket, value) => socket.listReadings().at(-1)?.value === value;
  return {
    server,
    tags,
    subscribeClient,
    publishToAllTags,
    hasValue,
    liveClient: await subscribeClient([tags[0].id]),
  };
}

describe('a client that stops reading', () => {
  /** Each round is 2 MB for a subscriber of every tag, so that the kernel's buffers fill within a few. */
  const LARGE_READING_FIELDS = { cause: 'x'.repeat(2000) };
  const ROUND_COUNT = 25;

  async function arrangeStalledClient() {
    const site = await arrangeLargeSite();
    const stalledClient = await site.subscribeClient();
    stalledClient.webSocket.pause();
    for (let round = 1; round <= ROUND_COUNT; round++) {
      site.publishToAllTags(-round, LARGE_READING_FIELDS);
      await expect.poll(() => site.hasValue(site.liveClient, -round)).toBe(true);
    }
    return { ...site, stalledClient };
  }

  test('has no backlog of readings kept for it, and then gets each tag’s latest', async () => {
    const { stalledClient } = await arrangeStalledClient();

    stalledClient.webSocket.resume();

    const countLatestReadings = () =>
      stalledClient.listReadings().filter(({ value }) => value === -ROUND_COUNT).length;
    await expect.poll(countLatestReadings).toBe(TAG_COUNT);
    expect(stalledClient.listReadings().length).toBeLessThan((ROUND_COUNT * TAG_COUNT) / 2);
  });

  test('still gets every alarm once it reads again', async () => {
    const { server, stalledClient, publishToAllTags } = await arrangeStalledClient();
    publishToAllTags(7);
    await flushAlarms(server);

    stalledClient.webSocket.resume();

    await expect.poll(() => stalledClient.listMessages('alarm.raised').length).toBe(TAG_COUNT);
  });

  test('is disconnected once its backlog of alarms passes the limit', async () => {
    const { server, publishToAllTags } = await arrangeStalledClient();

    for (let round = 0; round < 12 && server.services.realtime.getClientCount() > 1; round++) {
      publishToAllTags(7);
      publishToAllTags(5);
      await flushAlarms(server);
    }

    await expect.poll(() => server.services.realtime.getClientCount()).toBe(1);
  });
});

describe('500 clients that reconnect at once', () => {
  test('are all live again, with their old connections released', async () => {
    const { server, tags, subscribeClient, hasValue, liveClient } = await arrangeLargeSite();
    const subscribeAll = () => Promise.all(Array.from({ length: 500 }, () => subscribeClient([tags[0].id])));
    for (const client of await subscribeAll()) client.webSocket.terminate();

    const clients = [liveClient, ...(await subscribeAll())];
    server.publishValue(tags[0], 4.8);

    await expect.poll(() => clients.filter((client) => hasValue(client, 4.8)).length).toBe(501);
    await expect.poll(() => server.services.realtime.getClientCount()).toBe(501);
  });
});

describe('1,000 alarms at once', () => {
  test('reach a client once each, while its values stay live', async () => {
    const { server, tags, publishToAllTags, hasValue, liveClient } = await arrangeLargeSite();

    publishToAllTags(7);
    server.publishValue(tags[0], 8);
    await flushAlarms(server);
    await liveClient.waitForRoundTrip();

    expect(
      liveClient
        .listMessages('alarm.raised')
        .map(({ alarm }) => alarm.tagId)
        .sort(),
    ).toEqual(tags.map(({ id }) => id).sort());
    await expect.poll(() => hasValue(liveClient, 8)).toBe(true);
  });
});
