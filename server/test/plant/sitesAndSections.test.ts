import { describe, expect, test } from 'vitest';
import { listAuditEntries } from '../support/listAuditEntries.js';
import { startPlant } from '../support/startPlant.js';
import { startTestServer } from '../support/startTestServer.js';

const NEW_SITE = { name: 'North Pump House', timezone: 'Europe/London' };

describe('sites', () => {
  test.each([
    ['engineer', 'engineer'],
    ['manager', 'manager'],
    ['administrator', 'manager'],
  ] as const)('an organisation %s becomes %s of the site they create', async (organizationRole, role) => {
    const server = await startTestServer();
    const user = await server.createUser({ organizationRole });

    await user.api.post('/sites').send(NEW_SITE).expect(201);

    const { body } = await user.api.get('/sites');
    expect(body.items).toMatchObject([{ ...NEW_SITE, grants: [{ sectionId: null, role }] }]);
  });

  test('an engineer of one section cannot create a site', async () => {
    const { server, section } = await startPlant();
    const sectionEngineer = await server.createUserWithRole('engineer', section);

    const response = await sectionEngineer.api.post('/sites').send(NEW_SITE);

    expect(response.status).toBe(403);
  });

  test('an unknown time zone is refused on its field', async () => {
    const { engineer } = await startPlant();

    const { body } = await engineer.api.post('/sites').send({ ...NEW_SITE, timezone: 'Europe/Londres' });

    expect(Object.keys(body.fieldErrors)).toEqual(['timezone']);
  });

  test('an edit is audited with the values before and after', async () => {
    const { server, site, engineer } = await startPlant();
    const after = { name: 'South Works', timezone: 'Europe/Berlin' };

    await engineer.api.put(`/sites/${site.id}`).send({ ...after, version: 1 });

    expect(await listAuditEntries(server)).toMatchObject([
      { action: 'site.updated', userId: engineer.id, before: NEW_SITE, after },
    ]);
  });

  test('of simultaneous edits of one version, exactly one is stored', async () => {
    const { server, site, engineer } = await startPlant();

    const responses = await Promise.all(
      ['A', 'B', 'C', 'D'].map((name) =>
        engineer.api.put(`/sites/${site.id}`).send({ ...NEW_SITE, name, version: 1 }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await listAuditEntries(server)).toHaveLength(1);
  });

  test('a deleted site and its tags are no longer found', async () => {
    const { site, tag, engineer } = await startPlant();

    await engineer.api.delete(`/sites/${site.id}`).expect(204);

    expect((await engineer.api.get('/sites')).body.items).toEqual([]);
    expect((await engineer.api.get(`/tags/${tag.id}`)).status).toBe(404);
  });

  test('an engineer who is only an operator in one section cannot delete the site', async () => {
    const { server, site, section } = await startPlant();
    const user = await server.createUser({
      grants: [
        { siteId: site.id, sectionId: null, role: 'engineer' },
        { siteId: site.id, sectionId: section.id, role: 'operator' },
      ],
    });

    const response = await user.api.delete(`/sites/${site.id}`);

    expect(response.status).toBe(403);
  });
});

describe('sections', () => {
  test('a name that differs only in case is refused on its field', async () => {
    const { site, engineer } = await startPlant();

    const response = await engineer.api.post(`/sites/${site.id}/sections`).send({ name: 'PUMP HALL' });

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors).toEqual({ name: 'This site already has a section with this name.' });
  });

  test('the name of a deleted section can be used again', async () => {
    const { site, section, engineer } = await startPlant();
    await engineer.api.delete(`/sections/${section.id}`);

    const response = await engineer.api.post(`/sites/${site.id}/sections`).send({ name: section.name });

    expect(response.status).toBe(201);
  });

  test('renaming needs the engineer role on the whole site', async () => {
    const { server, section } = await startPlant();
    const sectionEngineer = await server.createUserWithRole('engineer', section);

    const response = await sectionEngineer.api.put(`/sections/${section.id}`).send({ name: 'B', version: 1 });

    expect(response.status).toBe(403);
  });

  test('a user whose only section is deleted loses the site', async () => {
    const { server, section, engineer } = await startPlant();
    const operator = await server.createUserWithRole('operator', section);

    await engineer.api.delete(`/sections/${section.id}`).expect(204);

    expect((await operator.api.get('/sites')).body.items).toEqual([]);
    expect(await listAuditEntries(server)).toMatchObject([
      { action: 'section.deleted', before: { roles: ['Test operator (operator)'] } },
    ]);
  });

  test('a moved section keeps its new position', async () => {
    const { site, engineer } = await startPlant();
    await engineer.api.post(`/sites/${site.id}/sections`).send({ name: 'Dosing' });
    const { body: intake } = await engineer.api.post(`/sites/${site.id}/sections`).send({ name: 'Intake' });

    await engineer.api.put(`/sections/${intake.id}/position`).send({ index: 0 }).expect(204);

    const { body } = await engineer.api.get(`/sites/${site.id}/sections`);
    expect(body.items).toMatchObject([{ name: 'Intake' }, { name: 'Pump hall' }, { name: 'Dosing' }]);
  });

  test('an open socket is notified of a new section', async () => {
    const { site, engineer } = await startPlant();
    const socket = await engineer.connectSocket();
    await socket.subscribeToSite(site.id);

    await engineer.api.post(`/sites/${site.id}/sections`).send({ name: 'Dosing' });

    await expect(socket.waitForMessage('configuration.changed')).resolves.toBeDefined();
  });
});
