import { describe, expect, test } from 'vitest';
import { flushAlarms, HIGH_THRESHOLD } from '../support/alarmFixtures.js';
import { listStoredValues } from '../support/recordReadings.js';
import { startTestServer } from '../support/startTestServer.js';

async function arrangeSlowTag() {
  const server = await startTestServer();
  const { site, tag } = await server.createPlant({ device: { options: { staleTimeoutSeconds: 360 } } });
  const operator = await server.createUserWithRole('operator', site);
  const getLatestReading = async () => (await operator.api.get(`/tags/${tag.id}`)).body.latestReading;
  server.publishValue(tag, 22.6, { deviceTimeMs: server.clock.getTimeMs() });
  return { server, tag, getLatestReading };
}

describe('the latest reading of a slow-reporting tag', () => {
  test('survives a restart with its time of receipt', async () => {
    const { server, getLatestReading } = await arrangeSlowTag();
    const expected = await getLatestReading();

    await server.restart();

    expect(await getLatestReading()).toEqual({ ...expected, value: 22.6, quality: 'good' });
  });

  test('is stale after a stop that outlasted its timeout', async () => {
    const { server, getLatestReading } = await arrangeSlowTag();
    await server.suspend();
    server.clock.advanceTime(361_000);

    await server.resume();

    expect(await getLatestReading()).toMatchObject({ value: 22.6, quality: 'stale' });
  });

  test('is not replaced by an older reading after a restart', async () => {
    const { server, tag, getLatestReading } = await arrangeSlowTag();
    await server.restart();

    server.publishValue(tag, 20, { deviceTimeMs: server.clock.getTimeMs() - 300_000 });

    expect(await getLatestReading()).toMatchObject({ value: 22.6 });
  });

  test('is stored in history once', async () => {
    const { server, tag } = await arrangeSlowTag();

    await server.restart();

    expect(await listStoredValues(server, tag)).toEqual([22.6]);
  });

  test('is not restored for a tag whose edit was committed during the stop', async () => {
    const { server, tag, getLatestReading } = await arrangeSlowTag();
    await server.services.database
      .updateTable('tags')
      .set({ address: 'another', version: tag.version + 1 })
      .execute();

    await server.restart();

    expect(await getLatestReading()).toBeNull();
  });
});

test('a restored reading starts the delay of its alarm again', async () => {
  const server = await startTestServer();
  const { site, tag } = await server.createPlant({
    device: { options: { staleTimeoutSeconds: 3600 } },
    tag: { thresholds: [{ ...HIGH_THRESHOLD, delaySeconds: 60 }] },
  });
  server.publishValue(tag, 6.3);
  await server.restart();

  server.clock.advanceTime(61_000);

  await flushAlarms(server);
  expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ level: 'H', value: 6.3 }]);
});
