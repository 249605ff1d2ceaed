import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';

const MINUTE_MS = 60_000;

async function arrangeTag() {
  const server = await startTestServer();
  const { site, device, tag } = await server.createPlant();
  const operator = await server.createUserWithRole('operator', site);
  const getLatestReading = async () => (await operator.api.get(`/tags/${tag.id}`)).body.latestReading;
  const updateTag = async (columns) => {
    await server.services.database.updateTable('tags').set(columns).execute();
    await server.services.catalog.reloadSite(site.id, [device.id]);
  };
  return { server, tag, getLatestReading, updateTag, nowMs: server.clock.getTimeMs() };
}

describe('the latest reading', () => {
  test('is null before the first one', async () => {
    const { getLatestReading } = await arrangeTag();

    expect(await getLatestReading()).toBeNull();
  });

  test('keeps its bad quality after the stale timeout', async () => {
    const { server, tag, getLatestReading } = await arrangeTag();
    server.publishValue(tag, 5, { quality: 'bad' });

    server.clock.advanceTime(2 * MINUTE_MS);

    expect(await getLatestReading()).toMatchObject({ value: 5, quality: 'bad' });
  });

  test('is not replaced by one with an older device time', async () => {
    const { server, tag, getLatestReading, nowMs } = await arrangeTag();

    server.publishValue(tag, 5, { deviceTimeMs: nowMs - MINUTE_MS });
    server.publishValue(tag, 6.3, { deviceTimeMs: nowMs - 6 * MINUTE_MS });

    expect(await getLatestReading()).toMatchObject({ value: 5 });
  });

  test('is the last of several with the same device time', async () => {
    const { server, tag, getLatestReading, nowMs } = await arrangeTag();

    for (const value of [1, 2, 3]) server.publishValue(tag, value, { deviceTimeMs: nowMs });

    expect(await getLatestReading()).toMatchObject({ value: 3 });
  });

  test('is good and current although the device’s clock lags by an hour', async () => {
    const { server, tag, getLatestReading, nowMs } = await arrangeTag();
    server.publishValue(tag, 5);

    server.publishValue(tag, 6.3, { deviceTimeMs: nowMs - 60 * MINUTE_MS });

    expect(await getLatestReading()).toMatchObject({ value: 6.3, quality: 'good' });
  });

  test('follows a device whose clock was set back, after 10 s', async () => {
    const { server, tag, getLatestReading, nowMs } = await arrangeTag();
    server.publishValue(tag, 5, { deviceTimeMs: nowMs });
    server.publishValue(tag, 6.2, { deviceTimeMs: nowMs - 60 * MINUTE_MS });
    server.clock.advanceTime(10_000);

    server.publishValue(tag, 6.3, { deviceTimeMs: nowMs - 60 * MINUTE_MS + 10_000 });

    expect(await getLatestReading()).toMatchObject({ value: 6.3, quality: 'good' });
  });

  test.each([
    ['oldest', [-60, -40, -20]],
    ['newest', [-20, -40, -60]],
  ])('is not replaced by a backlog that is uploaded %s first', async (_order, offsetsInMinutes) => {
    const { server, tag, getLatestReading, nowMs } = await arrangeTag();
    server.publishValue(tag, 5, { deviceTimeMs: nowMs });

    for (const offset of offsetsInMinutes) {
      server.clock.advanceTime(10_000);
      server.publishValue(tag, 6.3, { deviceTimeMs: nowMs + offset * MINUTE_MS });
    }

    expect(await getLatestReading()).toMatchObject({ value: 5 });
  });

  test('is not replaced by late readings that alternate with current ones', async () => {
    const { server, tag, getLatestReading } = await arrangeTag();

    for (let index = 0; index < 3; index++) {
      server.clock.advanceTime(10_000);
      server.publishValue(tag, 5, { deviceTimeMs: server.clock.getTimeMs() });
      server.publishValue(tag, 6.3, { deviceTimeMs: server.clock.getTimeMs() - 60 * MINUTE_MS });
    }

    expect(await getLatestReading()).toMatchObject({ value: 5 });
  });

  test('takes the time of receipt in place of a future device time', async () => {
    const { server, tag, getLatestReading, nowMs } = await arrangeTag();

    server.publishValue(tag, 5, { deviceTimeMs: nowMs + 60 * MINUTE_MS });

    const reading = await getLatestReading();
    expect(reading.ts).toBe(reading.receivedAt);
  });

  test('is discarded when the tag’s address changes', async () => {
    const { server, tag, getLatestReading, updateTag } = await arrangeTag();
    server.publishValue(tag, 5);

    await updateTag({ address: 'another' });

    expect(await getLatestReading()).toBeNull();
  });

  test('is kept when the tag is renamed', async () => {
    const { server, tag, getLatestReading, updateTag } = await arrangeTag();
    server.publishValue(tag, 5);

    await updateTag({ name: 'Header pressure' });

    expect(await getLatestReading()).toMatchObject({ value: 5 });
  });
});
