import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { startPlant } from '../support/startPlant.js';
import {
  createSequence,
  DAY_MS,
  formatRange,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
  storeValues,
} from './historyFixtures.js';

const FIRST_HOUR = formatRange(START_MS, START_MS + HOUR_MS);

describe('report', () => {
  test('the summary gives minimum, mean, maximum and coverage', async () => {
    const { server, tag, engineer } = await startPlant();
    await storeValues(server, tag, createSequence(15, MINUTE_MS));

    const { body } = await engineer.api
      .get('/reports/readings')
      .query({ ...FIRST_HOUR, tagIds: tag.id, interval: '15m' });

    expect(body).toMatchObject({
      rowCount: 4,
      fittingInterval: '15m',
      trends: [{ means: [7, null, null, null], summary: { min: 0, mean: 7, max: 14, coverage: 0.25 } }],
    });
  });

  test.each([
    { dayCount: 70, fittingInterval: '15m' },
    { dayCount: 1100, fittingInterval: '1h' },
    { dayCount: 300_000, fittingInterval: null },
  ])(
    'for $dayCount days at 1 min, the finest interval that fits is $fittingInterval',
    async ({ dayCount, fittingInterval }) => {
      const { tag, engineer } = await startPlant();
      const range = formatRange(START_MS, START_MS + dayCount * DAY_MS);

      const { body } = await engineer.api
        .get('/reports/readings')
        .query({ ...range, tagIds: tag.id, interval: '1m' });

      expect(body).toEqual({ rowCount: null, maxRowCount: 100_000, fittingInterval, trends: [] });
    },
  );
});

describe('export', () => {
  test('a tag named like a formula is text, and −5 is a number', async () => {
    const { server, device, engineer } = await startPlant();
    const tag = await server.createTag(device, { name: '=1+1, "A"', unit: '°C' });
    await storeValues(server, tag, [[START_MS + 250, -5]]);

    const response = await engineer.api
      .get('/exports/readings')
      .query({ ...FIRST_HOUR, tagIds: tag.id, interval: 'raw' });

    expect(response.text).toBe(
      `timestamp,tag,value,unit,quality\r\n2024-01-15T10:00:00.250+00:00,"'=1+1, ""A""",-5,°C,good\r\n`,
    );
  });

  test('an empty bucket has no value and is stale', async () => {
    const { tag, engineer } = await startPlant();

    const response = await engineer.api
      .get('/exports/readings')
      .query({ ...FIRST_HOUR, tagIds: tag.id, interval: '1h' });

    expect(parse(response.text)[1]).toEqual([
      '2024-01-15T10:00:00+00:00',
      'Outlet pressure',
      '',
      'bar',
      'stale',
    ]);
  });

  test('the day on which Berlin leaves summer time has 100 rows at 15 min, each with its offset', async () => {
    const { server } = await startPlant();
    const site = await server.createSite({ timezone: 'Europe/Berlin' });
    const tag = await server.createTag(await server.createDevice(await server.createSection(site)));
    const manager = await server.createUserWithRole('manager', site);

    const response = await manager.api.get('/exports/readings').query({
      from: '2026-10-25T00:00:00+02:00',
      to: '2026-10-26T00:00:00+01:00',
      tagIds: tag.id,
      interval: '15m',
    });

    const timestamps = parse(response.text, { from: 2 }).map(([timestamp]) => timestamp);
    expect(new Set(timestamps).size).toBe(100);
    expect(timestamps.slice(11, 13)).toEqual(['2026-10-25T02:45:00+02:00', '2026-10-25T02:00:00+01:00']);
  });

  test('tags with the same name are distinguished', async () => {
    const { server, section, tag, engineer } = await startPlant();
    const otherTag = await server.createTag(await server.createDevice(section, { name: 'Booster' }));

    const response = await engineer.api
      .get('/exports/readings')
      .query({ ...FIRST_HOUR, tagIds: `${tag.id},${otherTag.id}`, interval: '1h' });

    expect(parse(response.text, { from: 2 }).map((row) => row[1])).toEqual([
      'Pump hall / Pump PLC / Outlet pressure',
      'Pump hall / Booster / Outlet pressure',
    ]);
  });

  test('exactly 100,000 raw rows are exported in order', async () => {
    const { server, tag, engineer } = await startPlant();
    const values = createSequence(100_000, 30);
    await storeValues(server, tag, values);
    await server.services.history.moveClosedMinutes();

    const response = await engineer.api
      .get('/exports/readings')
      .query({ ...FIRST_HOUR, tagIds: tag.id, interval: 'raw' });

    const lines = response.text.trimEnd().split('\r\n').slice(1);
    expect(response.headers['x-row-count']).toBe('100000');
    expect(lines.map((line) => line.split(',')[2]).join()).toBe(values.map(([, value]) => value).join());
  });

  test('100,001 rows across two tags are refused, naming the interval that fits', async () => {
    const { server, device, tag, engineer } = await startPlant();
    const otherTag = await server.createTag(device, { name: 'Flow' });
    await storeValues(server, tag, createSequence(50_000, 30));
    await storeValues(server, otherTag, createSequence(50_001, 30));

    const response = await engineer.api
      .get('/exports/readings')
      .query({ ...FIRST_HOUR, tagIds: `${tag.id},${otherTag.id}`, interval: 'raw' });

    expect(response.status).toBe(413);
    expect(response.body.reason).toBe(
      'An export can hold at most 100,000 rows. Pick a coarser interval: 1 min fits.',
    );
  });
});

describe.each(['/reports/readings', '/exports/readings'])('%s', (path) => {
  test('is forbidden to an operator', async () => {
    const { server, site, tag } = await startPlant();
    const operator = await server.createUserWithRole('operator', site);

    const response = await operator.api.get(path).query({ ...FIRST_HOUR, tagIds: tag.id, interval: '1h' });

    expect(response.status).toBe(403);
  });

  test('refuses 21 tags', async () => {
    const { engineer } = await startPlant();
    const tagIds = Array.from({ length: 21 }, () => randomUUID()).join();

    const response = await engineer.api.get(path).query({ ...FIRST_HOUR, tagIds, interval: '1h' });

    expect(response.body.fieldErrors).toEqual({ tagIds: 'Choose at most 20 tags.' });
  });
});
