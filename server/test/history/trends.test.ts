import { expect, test } from 'vitest';
import { createDailyWave, fillHistory } from '../../dev/fillHistory.js';
import { startPlant } from '../support/startPlant.js';
import { DAY_MS, HOUR_MS, storeValues } from './historyFixtures.js';

test.each([
  ['1h', 61],
  ['24h', 289],
  ['7d', 337],
])('a %s trend has %i buckets, which a filled history covers', async (range, expectedCount) => {
  const { server, tag, engineer } = await startPlant();
  const toMs = server.clock.getTimeMs() + HOUR_MS;
  await fillHistory(server.services.database, [{ tag, getValue: createDailyWave(5, 1) }], {
    toMs,
    dayCount: 8,
    rawDayCount: 2,
  });

  const { body } = await engineer.api.get('/trends').query({ tagIds: tag.id, range });

  expect(body.items[0].means).toEqual(Array(expectedCount).fill(expect.closeTo(5, -0.5)));
  expect(body.items[0].summary.coverage).toBe(1);
});

test('trends leave out the tags of other sections', async () => {
  const { server, site, section, tag } = await startPlant();
  const hiddenTag = await server.createTag(
    await server.createDevice(await server.createSection(site, 'Dosing')),
  );
  const operator = await server.createUserWithRole('operator', section);

  const { body } = await operator.api
    .get('/trends')
    .query({ tagIds: `${hiddenTag.id},${tag.id}`, range: '1h' });

  expect(body.items).toMatchObject([{ tagId: tag.id }]);
});

test('the threshold preview counts each level’s alarms in the last 24 hours', async () => {
  const { server, tag, engineer } = await startPlant();
  const nowMs = server.clock.getTimeMs();
  const excursionTimesMs = [nowMs - DAY_MS - HOUR_MS, nowMs - 2 * HOUR_MS, nowMs - HOUR_MS];
  await storeValues(
    server,
    tag,
    excursionTimesMs.flatMap((timeMs, index) => [[timeMs, 5.5 + index] as const, [timeMs + 200, 4] as const]),
  );
  const thresholds = [
    { level: 'H', limit: 5, deadband: 0.2 },
    { level: 'HH', limit: 7, deadband: 0.2 },
  ];

  const { body } = await engineer.api.post(`/tags/${tag.id}/threshold-preview`).send({ thresholds });

  expect(body).toEqual({ alarmCount: 3 });
});
