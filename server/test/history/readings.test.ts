import { describe, expect, test } from 'vitest';
import { startPlant } from '../support/startPlant.js';
import {
  createSequence,
  DAY_MS,
  fetchReadings,
  formatRange,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
  storeValues,
  type TimedValue,
} from './historyFixtures.js';

const FIRST_MINUTE = { ...formatRange(START_MS, START_MS + MINUTE_MS), interval: '1m' };

describe('buckets', () => {
  test('10 for 50 s and 100 for 10 s give a mean of 25 and a maximum of 100', async () => {
    const { server, tag, engineer } = await startPlant();
    await storeValues(server, tag, [
      [START_MS, 10],
      [START_MS + 50_000, 100],
    ]);

    const items = await fetchReadings(engineer, tag, FIRST_MINUTE);

    expect(items).toEqual([{ ts: FIRST_MINUTE.from, value: 25, quality: 'good', min: 10, max: 100 }]);
  });

  test('a bad reading is in no average, even if it has a value', async () => {
    const { server, tag, engineer } = await startPlant();
    server.publishValue(tag, -2_147_483_648, { quality: 'bad', deviceTimeMs: START_MS + 30_000 });
    await storeValues(server, tag, [[START_MS, 4]]);

    const items = await fetchReadings(engineer, tag, FIRST_MINUTE);

    expect(items).toMatchObject([{ value: 4, min: 4, max: 4 }]);
  });

  test('a bool gives the fraction of time on', async () => {
    const { server, device, engineer } = await startPlant();
    const tag = await server.createTag(device, { name: 'Pump', dataType: 'bool' });
    await storeValues(server, tag, [
      [START_MS, true],
      [START_MS + 15_000, false],
    ]);

    const items = await fetchReadings(engineer, tag, FIRST_MINUTE);

    expect(items).toMatchObject([{ value: 0.25 }]);
  });

  test('the mean of a constant has no rounding error', async () => {
    const { server, tag, engineer } = await startPlant();
    await storeValues(
      server,
      tag,
      createSequence(60, 997).map(([timeMs]) => [timeMs, 6.3]),
    );

    const items = await fetchReadings(engineer, tag, FIRST_MINUTE);

    expect(items).toMatchObject([{ value: 6.3 }]);
  });

  test('the mean of the largest doubles is finite', async () => {
    const { server, tag, engineer } = await startPlant();
    await storeValues(server, tag, [
      [START_MS, Number.MAX_VALUE],
      [START_MS + 30_000, -Number.MAX_VALUE],
    ]);

    const items = await fetchReadings(engineer, tag, FIRST_MINUTE);

    expect(items).toMatchObject([{ value: 0 }]);
  });

  test('a value is not held into the future', async () => {
    const { server, section, engineer } = await startPlant();
    const device = await server.createDevice(section, {
      name: 'Logger',
      options: { staleTimeoutSeconds: 86_400 },
    });
    const tag = await server.createTag(device);
    const nowMs = server.clock.getTimeMs();
    await storeValues(server, tag, [[nowMs, 5]]);

    const items = await fetchReadings(engineer, tag, {
      ...formatRange(nowMs + HOUR_MS, nowMs + 2 * HOUR_MS),
      interval: '1h',
    });

    expect(items).toMatchObject([{ value: null, quality: 'stale' }]);
  });

  test('24 hours at 15 minutes give 96 rows when the range is not aligned', async () => {
    const { tag, engineer } = await startPlant();

    const items = await fetchReadings(engineer, tag, {
      ...formatRange(START_MS + 1234, START_MS + 1234 + DAY_MS),
      interval: '15m',
    });

    expect(items).toHaveLength(96);
  });

  test('hours follow a site clock that is 45 minutes off', async () => {
    const { server } = await startPlant();
    const site = await server.createSite({ timezone: 'Asia/Kathmandu' });
    const tag = await server.createTag(await server.createDevice(await server.createSection(site)));
    await storeValues(server, tag, [
      [START_MS + 74 * MINUTE_MS, 1],
      [START_MS + 75 * MINUTE_MS, 2],
    ]);
    await server.services.history.moveClosedMinutes();

    const items = await fetchReadings(await server.createUserWithRole('operator', site), tag, {
      ...formatRange(START_MS, START_MS + 2 * HOUR_MS),
      interval: '1h',
    });

    expect(items).toMatchObject([
      { ts: '2024-01-15T10:15:00.000Z', value: 1 },
      { ts: '2024-01-15T11:15:00.000Z', value: 2 },
    ]);
  });
});

describe('raw readings', () => {
  test('a bool is true or false', async () => {
    const { server, device, engineer } = await startPlant();
    const tag = await server.createTag(device, { name: 'Pump', dataType: 'bool' });
    await storeValues(server, tag, [
      [START_MS, true],
      [START_MS + 1, false],
    ]);

    const items = await fetchReadings(engineer, tag, { ...FIRST_MINUTE, interval: 'raw' });

    expect(items.map((item) => item.value)).toEqual([true, false]);
  });

  test('tags that share a batch keep their own readings', async () => {
    const { server, device, tag, engineer } = await startPlant();
    const otherTag = await server.createTag(device, { name: 'Flow' });
    server.publishValue(otherTag, 412, { deviceTimeMs: START_MS });
    await storeValues(server, tag, [[START_MS, 6.3]]);

    const items = await fetchReadings(engineer, tag, { ...FIRST_MINUTE, interval: 'raw' });

    expect(items.map((item) => item.value)).toEqual([6.3]);
  });
});

describe.each(['asc', 'desc'])('pages in %s order', (order) => {
  const applyOrder = <Item>(items: Item[]) => (order === 'asc' ? items : items.toReversed());

  test('hold every raw reading once, also of one millisecond, moved or not', async () => {
    const { server, tag, engineer } = await startPlant();
    const values = createSequence(40, 0).map(([, value], index): TimedValue => [
      START_MS + Math.floor(index / 8) * 45_000,
      value,
    ]);
    await storeValues(server, tag, values.slice(0, 27));
    await server.services.history.moveClosedMinutes();
    await storeValues(server, tag, values.slice(27));

    const items = await fetchReadings(engineer, tag, {
      ...formatRange(START_MS, START_MS + HOUR_MS),
      interval: 'raw',
      order,
      limit: 3,
    });

    expect(items.map((item) => item.value)).toEqual(applyOrder(values.map(([, value]) => value)));
  });

  test('hold every bucket once', async () => {
    const { server, tag, engineer } = await startPlant();
    await storeValues(server, tag, createSequence(10, MINUTE_MS));

    const items = await fetchReadings(engineer, tag, {
      ...formatRange(START_MS, START_MS + 10 * MINUTE_MS),
      interval: '1m',
      order,
      limit: 3,
    });

    expect(items.map((item) => item.value)).toEqual(applyOrder([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]));
  });
});

describe('refusals', () => {
  test.each([
    ['to', { to: FIRST_MINUTE.from }],
    ['interval', { interval: '5m' }],
    ['limit', { limit: 10_001 }],
    ['cursor', { cursor: 'next' }],
  ])('an invalid %s is named', async (field, query) => {
    const { tag, engineer } = await startPlant();

    const response = await engineer.api.get(`/tags/${tag.id}/readings`).query({ ...FIRST_MINUTE, ...query });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty(field);
  });

  test.each(['raw', '1m', '1h'])('a cursor beyond the range gives an empty %s page', async (interval) => {
    const { tag, engineer } = await startPlant();

    const response = await engineer.api
      .get(`/tags/${tag.id}/readings`)
      .query({ ...FIRST_MINUTE, interval, cursor: '99999999999999-0' });

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  test('a tag of another section is not found', async () => {
    const { server, site, tag } = await startPlant();
    const operator = await server.createUserWithRole('operator', await server.createSection(site, 'Dosing'));

    const response = await operator.api.get(`/tags/${tag.id}/readings`).query(FIRST_MINUTE);

    expect(response.status).toBe(404);
  });
});
