import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { AuditEntry } from '../../src/audit/auditSchemas.js';
import { type NewAuditEntry, writeAuditEntries } from '../../src/audit/writeAuditEntries.js';
import type { TestUser } from '../support/TestServer.js';
import { arrangePeople } from '../users/userFixtures.js';

async function arrangeLog() {
  const people = await arrangePeople();
  const { server, site, sectionA, sectionB, manager } = people;
  const actor = { userId: manager.id, displayName: manager.displayName };
  const createEntry = (
    name: string,
    sectionId: string | null,
    overrides: Partial<NewAuditEntry> = {},
  ): NewAuditEntry => ({
    actor,
    scope: { siteId: site.id, sectionId },
    action: 'tag.updated',
    target: { id: site.id, name },
    ...overrides,
  });
  const writeEntries = (...entries: NewAuditEntry[]) => writeAuditEntries(server.services.database, entries);
  await writeEntries(
    createEntry('Site', null),
    createEntry('A', sectionA.id, { action: 'alarm.unshelved', actor: null }),
    createEntry('B', sectionB.id),
  );
  const path = `/sites/${site.id}/audit-entries`;
  const listTargets = async (user: TestUser, query = {}) => {
    const { body } = await user.api.get(path).query(query).expect(200);
    return (body.items as AuditEntry[]).map(({ targetName }) => targetName);
  };
  return { ...people, path, createEntry, writeEntries, listTargets };
}

test('pages continue, newest first, while new entries are written', async () => {
  const { manager, path, createEntry, writeEntries } = await arrangeLog();
  const { body: firstPage } = await manager.api.get(path).query({ limit: 2 });
  await writeEntries(createEntry('Later', null));

  const { body: secondPage } = await manager.api.get(path).query({ limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ targetName: 'B' }, { targetName: 'A' }]);
  expect(secondPage).toMatchObject({ items: [{ targetName: 'Site' }], nextCursor: null });
});

test('the end of a shelf is stated in words, in the site’s time', async () => {
  const { manager, path, createEntry, writeEntries } = await arrangeLog();
  const after = { shelvedUntil: '2026-07-02T17:42:12.000Z' };
  await writeEntries(createEntry('Pressure', null, { action: 'alarm.shelved', after }));

  const { body } = await manager.api.get(path).query({ limit: 1 });

  expect(body.items[0].changes).toMatchObject([{ after: '2 Jul 2026, 18:42' }]);
});

test.each([
  ['category', () => 'alarms', ['A']],
  ['sectionId', ({ sectionB }) => sectionB.id, ['B']],
  ['userId', ({ manager }) => manager.id, ['B', 'Site']],
  ['from', () => '2900-01-01T00:00:00Z', []],
  ['to', () => '2000-01-01T00:00:00Z', []],
])('the %s filter selects its entries', async (filterName, getFilterValue, expectedTargets) => {
  const log = await arrangeLog();

  const targets = await log.listTargets(log.manager, { [filterName]: getFilterValue(log) });

  expect(targets).toEqual(expectedTargets);
});

test('a section engineer reads that section only, whatever the filter', async () => {
  const { server, sectionA, sectionB, listTargets } = await arrangeLog();

  const engineer = await server.createUserWithRole('engineer', sectionA);

  expect(await listTargets(engineer)).toEqual(['A']);
  expect(await listTargets(engineer, { sectionId: sectionB.id })).toEqual([]);
});

test('a site engineer does not read a section in which they are only an operator', async () => {
  const { server, site, sectionB, listTargets } = await arrangeLog();

  const user = await server.createUser({
    grants: [
      { siteId: site.id, sectionId: null, role: 'engineer' },
      { siteId: site.id, sectionId: sectionB.id, role: 'operator' },
    ],
  });

  expect(await listTargets(user)).toEqual(['A', 'Site']);
});

test('an operator may neither read nor export the log', async () => {
  const { server, site, path } = await arrangeLog();

  const operator = await server.createUserWithRole('operator', site);

  expect((await operator.api.get(path)).status).toBe(403);
  expect((await operator.api.get(`${path}/export`)).status).toBe(403);
});

test('the organisation log holds role changes, for administrators only', async () => {
  const { server, manager } = await arrangeLog();
  const administrator = await server.createUser({ organizationRole: 'administrator' });

  await administrator.api
    .put(`/users/${manager.id}/organization-role`)
    .send({ organizationRole: 'engineer' });

  expect((await administrator.api.get('/audit-entries')).body.items).toMatchObject([
    { changes: [{ label: 'Organisation role', before: null, after: 'Engineer' }] },
  ]);
  expect((await manager.api.get('/audit-entries')).status).toBe(403);
});

test('the export holds the values before and after, and escapes a formula', async () => {
  const { manager, sectionA, path, createEntry, writeEntries } = await arrangeLog();
  await writeEntries(
    createEntry('=1+1, "A"', sectionA.id, { before: { unit: 'bar' }, after: { unit: 'kPa' } }),
  );

  const { text } = await manager.api.get(`${path}/export`).expect(200);

  const rows: object[] = parse(text, { columns: true });
  expect(rows).toHaveLength(4);
  expect(rows[0]).toMatchObject({
    user: 'Maria Manager',
    section: 'Pump hall',
    target: `'=1+1, "A"`,
    before: 'Unit: bar',
    after: 'Unit: kPa',
  });
});

test('an export of over 100,000 entries is refused', async () => {
  const { server, site, manager, path } = await arrangeLog();
  await sql`
    insert into audit_entries (site_id, action, target, target_name)
    select ${site.id}, 'tag.updated', ${site.id}, 'Tag' from generate_series(1, 99998)
  `.execute(server.services.database);

  const response = await manager.api.get(`${path}/export`);

  expect(response.status).toBe(413);
});
