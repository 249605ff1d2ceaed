import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import type { Alarm } from '../../src/alarms/alarmSchemas.js';
import { arrangeAlarmPlant, flushAlarms } from '../support/alarmFixtures.js';

/** Oldest first: a cleared warning at 6.3, an active warning at 6.4, and a critical alarm at −5 in another section. */
async function arrangeTwoSections() {
  const plant = await arrangeAlarmPlant();
  const { server, site } = plant;
  const otherSection = await server.createSection(site, 'Dosing room');
  const otherDevice = await server.createDevice(otherSection);
  const otherTag = await server.createTag(otherDevice, {
    name: '=1+1, "A"',
    thresholds: [{ level: 'L', limit: 0, severity: 'critical' }],
  });
  await plant.publishValues(6.3, 5, 6.4);
  server.clock.advanceTime(1000);
  server.publishValue(otherTag, -5);
  await flushAlarms(server);

  async function listValues(query: object, user = plant.operator) {
    const response = await user.api.get('/alarms').query(query).expect(200);
    return response.body.items.map(({ value }: Alarm) => value);
  }
  return { ...plant, otherSection, otherDevice, otherTag, listValues };
}

describe('GET /alarms', () => {
  test.each([
    { query: {}, expected: [-5, 6.4, 6.3] },
    { query: { state: 'active' }, expected: [-5, 6.4] },
    { query: { state: ['cleared', 'acknowledged', 'cleared'] }, expected: [6.3] },
    { query: { severity: 'warning', state: 'active' }, expected: [6.4] },
  ])('gives $expected for $query', async ({ query, expected }) => {
    const { listValues } = await arrangeTwoSections();

    expect(await listValues(query)).toEqual(expected);
  });

  test.each(['Section', 'Device', 'Tag'] as const)('filters by %s', async (name) => {
    const plant = await arrangeTwoSections();

    expect(await plant.listValues({ [`${name.toLowerCase()}Id`]: plant[`other${name}`].id })).toEqual([-5]);
  });

  test('includes `from` and excludes `to`', async () => {
    const { listStoredAlarms, listValues } = await arrangeTwoSections();
    const { raisedAt } = (await listStoredAlarms())[2];

    expect([await listValues({ from: raisedAt }), await listValues({ to: raisedAt })]).toEqual([
      [-5],
      [6.4, 6.3],
    ]);
  });

  test('shows nothing of another section, whatever the filter names', async () => {
    const { server, section, otherSection, otherDevice, otherTag, listValues } = await arrangeTwoSections();
    const user = await server.createUserWithRole('operator', section);
    const queries = [
      { severity: 'critical' },
      { sectionId: otherSection.id },
      { deviceId: otherDevice.id },
      { tagId: otherTag.id },
    ];

    expect(await Promise.all(queries.map((query) => listValues(query, user)))).toEqual([[], [], [], []]);
  });

  test('pages through alarms of one millisecond without a gap or a repeat', async () => {
    const { operator, publishValues } = await arrangeAlarmPlant();
    const alarms = await publishValues(...Array.from({ length: 10 }, () => [7.5, 5]).flat());

    const pagedIds: string[] = [];
    let cursor: string | undefined;
    do {
      const { body } = await operator.api.get('/alarms').query({ limit: 3, cursor }).expect(200);
      pagedIds.push(...body.items.map(({ id }: Alarm) => id));
      cursor = body.nextCursor ?? undefined;
    } while (cursor);

    expect(pagedIds.reverse()).toEqual(alarms.map(({ id }) => id));
  });

  test('refuses a malformed cursor', async () => {
    const { operator } = await arrangeAlarmPlant();

    await operator.api.get('/alarms?cursor=abc').expect(400);
  });
});

describe('GET /exports/alarms', () => {
  test('exports oldest first, with text escaped and numbers kept', async () => {
    const { server, site } = await arrangeTwoSections();
    const manager = await server.createUserWithRole('manager', site);

    const response = await manager.api.get('/exports/alarms').query({ siteId: site.id }).expect(200);

    expect(response.headers['x-row-count']).toBe('3');
    expect(parse(response.text, { columns: true })).toMatchObject([
      { value: '6.3', state: 'cleared', cleared_at: expect.stringMatching(/[+-]\d\d:\d\d$/) },
      { value: '6.4', cleared_at: '' },
      { value: '-5', source: `'=1+1, "A"`, section: 'Dosing room' },
    ]);
  });

  test('leaves out the sections in which the user only operates', async () => {
    const { server, site, otherSection } = await arrangeTwoSections();
    const user = await server.createUser({
      grants: [
        { siteId: site.id, sectionId: null, role: 'operator' },
        { siteId: site.id, sectionId: otherSection.id, role: 'engineer' },
      ],
    });

    const response = await user.api.get('/exports/alarms').query({ siteId: site.id }).expect(200);

    expect(parse(response.text, { columns: true })).toMatchObject([{ section: 'Dosing room' }]);
  });

  test('refuses an operator', async () => {
    const { site, operator } = await arrangeAlarmPlant();

    await operator.api.get('/exports/alarms').query({ siteId: site.id }).expect(403);
  });
});
