import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createDailyWave, fillHistory } from '../../dev/fillHistory.js';
import { startPlant } from '../support/startPlant.js';
import {
  countStoredReadings,
  createSequence,
  DAY_MS,
  fetchReadings,
  formatRange,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
  storeValues,
} from './historyFixtures.js';

test('the job runs by itself once the minute has closed', async () => {
  const { server, tag } = await startPlant();
  await storeValues(server, tag, [[server.clock.getTimeMs(), 1]]);

  server.clock.advanceTime(MINUTE_MS + 1000);

  await expect.poll(() => countStoredReadings(server)).toEqual({ unmoved: 0, moved: 1 });
});

test('a backlog larger than one transaction moves completely', async () => {
  const { server, tag } = await startPlant();
  for (let hour = 0; hour < 3; hour++) {
    await storeValues(server, tag, createSequence(110_000, 30, START_MS + hour * HOUR_MS));
  }

  await server.services.history.moveClosedMinutes();

  expect(await countStoredReadings(server)).toEqual({ unmoved: 0, moved: 330_000 });
});

test('a connection that ends during the job neither loses nor doubles a reading', async () => {
  const { server, tag, engineer } = await startPlant();
  const { database, history } = server.services;
  // The job's last statement ends its own connection, after it has deleted the batches and written the rollups.
  await sql`
    create function end_connection() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger end_connection after insert on reading_minutes execute function end_connection()
  `.execute(database);
  await storeValues(server, tag, createSequence(15, MINUTE_MS));
  await expect(history.moveClosedMinutes()).rejects.toThrow();
  await sql`drop trigger end_connection on reading_minutes`.execute(database);

  await history.moveClosedMinutes();

  expect(await countStoredReadings(server)).toEqual({ unmoved: 0, moved: 15 });
  expect(
    await fetchReadings(engineer, tag, { ...formatRange(START_MS, START_MS + 1), interval: '15m' }),
  ).toMatchObject([{ value: 7 }]);
});

test('a tag has readings from its first one on, wherever that is stored', async () => {
  const { server, device, tag } = await startPlant();
  const { history } = server.services;
  const [movedTag, silentTag] = await server.createTags(device, [{ name: 'Moved' }, { name: 'Silent' }]);
  await storeValues(server, movedTag, [[START_MS, 1]]);
  await history.moveClosedMinutes();
  server.publishValue(tag, 1);

  const tagsWithReadings = await history.filterTagsWithReadings([tag, movedTag, silentTag]);

  expect(tagsWithReadings).toEqual([tag, movedTag]);
});

describe('retention', () => {
  async function startWithThreeDays(environment: Record<string, string>) {
    const plant = await startPlant({ environment });
    const { server, tag, engineer } = plant;
    const toMs = server.clock.getTimeMs();
    await fillHistory(server.services.database, [{ tag, getValue: createDailyWave(5, 1) }], {
      toMs,
      dayCount: 3,
      readingIntervalMs: MINUTE_MS,
    });
    const fetchHour = (ageMs: number, interval: string) =>
      fetchReadings(engineer, tag, { ...formatRange(toMs - ageMs, toMs - ageMs + HOUR_MS), interval });
    return { ...plant, toMs, fetchHour };
  }

  test('nothing is deleted by default', async () => {
    const { server, fetchHour } = await startWithThreeDays({});

    await server.services.history.moveClosedMinutes();

    expect(await fetchHour(3 * DAY_MS - MINUTE_MS, 'raw')).toHaveLength(60);
  });

  test('raw readings are kept for RAW_RETENTION_DAYS and then dropped', async () => {
    const { server, fetchHour } = await startWithThreeDays({ RAW_RETENTION_DAYS: '1' });

    await server.services.history.moveClosedMinutes();

    expect(await fetchHour(DAY_MS - HOUR_MS, 'raw')).toHaveLength(60);
    expect(await fetchHour(2.5 * DAY_MS, 'raw')).toEqual([]);
  });

  test('readings dated on a day without a partition expire too', async () => {
    const { server, tag } = await startPlant({ environment: { RAW_RETENTION_DAYS: '1' } });
    await storeValues(server, tag, [[START_MS, 1]]);
    await server.services.history.moveClosedMinutes();
    server.clock.advanceTime(DAY_MS);

    await server.services.history.moveClosedMinutes();

    expect(await countStoredReadings(server)).toEqual({ unmoved: 0, moved: 0 });
  });

  test('a rollup outlives its raw readings, and a late reading does not replace it', async () => {
    const { server, tag, toMs, fetchHour } = await startWithThreeDays({ RAW_RETENTION_DAYS: '1' });
    const expectedItems = await fetchHour(2.5 * DAY_MS, '15m');
    await server.services.history.moveClosedMinutes();

    await storeValues(server, tag, [[toMs - 2.5 * DAY_MS + 30 * MINUTE_MS, 1000]]);
    await server.services.history.moveClosedMinutes();

    expect(await fetchHour(2.5 * DAY_MS, '15m')).toEqual(expectedItems);
  });
});
