import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { startPlant } from '../support/startPlant.js';
import { fetchReadings, formatRange, HOUR_MS, START_MS, storeValues } from './historyFixtures.js';

const QUERY = { ...formatRange(START_MS, START_MS + HOUR_MS), interval: 'raw' };

async function startArchivedPlant(deletedCollection: 'tags' | 'devices' | 'sections' = 'tags') {
  const plant = await startPlant();
  const { server, section, device, tag, engineer } = plant;
  await storeValues(server, tag, [[START_MS, 5.4]]);
  const { id } = { tags: tag, devices: device, sections: section }[deletedCollection];
  await engineer.api.delete(`/${deletedCollection}/${id}`).expect(204);
  return plant;
}

test.each(['tags', 'devices', 'sections'] as const)(
  'an engineer lists the tag’s readings after DELETE /%s/:id',
  async (collection) => {
    const { tag, engineer } = await startArchivedPlant(collection);

    const readings = await fetchReadings(engineer, tag, QUERY);

    expect(readings).toMatchObject([{ value: 5.4, quality: 'good' }]);
  },
);

test('a report summarises an archived tag', async () => {
  const { tag, engineer } = await startArchivedPlant();

  const { body } = await engineer.api.get('/reports/readings').query({ ...QUERY, tagIds: tag.id });

  expect(body).toMatchObject({ rowCount: 1, trends: [{ tagId: tag.id, summary: { max: 5.4 } }] });
});

test('an export labels an archived tag with its archived device', async () => {
  const { server, section, tag, engineer } = await startArchivedPlant('devices');
  const otherTag = await server.createTag(await server.createDevice(section, { name: 'Booster' }));

  const response = await engineer.api
    .get('/exports/readings')
    .query({ ...QUERY, tagIds: `${tag.id},${otherTag.id}` });

  expect(parse(response.text, { from: 2 })).toEqual([
    ['2024-01-15T10:00:00.000+00:00', 'Pump hall / Pump PLC / Outlet pressure', '5.4', 'bar', 'good'],
  ]);
});

describe.each(['/tags/:id/readings', '/reports/readings', '/exports/readings'])('%s', (route) => {
  test.each([
    { role: 'operator', isOtherSite: false },
    { role: 'engineer', isOtherSite: true },
  ] as const)('gives 404 for an archived tag to %j', async ({ role, isOtherSite }) => {
    const { server, site, tag } = await startArchivedPlant();
    const user = await server.createUserWithRole(role, isOtherSite ? await server.createSite() : site);

    const response = await user.api.get(route.replace(':id', tag.id)).query({ ...QUERY, tagIds: tag.id });

    expect(response.status).toBe(404);
  });
});
