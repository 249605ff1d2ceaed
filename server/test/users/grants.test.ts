import { describe, expect, test, vi } from 'vitest';
import { arrangePeople, SITE_OPERATOR } from './userFixtures.js';

describe('a site manager', () => {
  test('limits an operator to one section, effective on their next request', async () => {
    const { server, site, sectionA, manager } = await arrangePeople();
    const operator = await server.createUserWithRole('operator', site);
    await operator.api.get('/sites').expect(200);

    await manager.api
      .put(`/sites/${site.id}/users/${operator.id}/grants`)
      .send({ grants: [{ sectionId: sectionA.id, role: 'operator' }] })
      .expect(200);

    expect((await operator.api.get(`/sites/${site.id}/sections`)).body.items).toMatchObject([
      { name: 'Pump hall' },
    ]);
  });

  test.each([
    ['lower', (id: string) => id],
    ['upper', (id: string) => id.toUpperCase()],
  ])('cannot change their own grants, with their id in %s case', async (_letterCase, formatId) => {
    const { site, manager } = await arrangePeople();

    const response = await manager.api
      .put(`/sites/${site.id}/users/${formatId(manager.id)}/grants`)
      .send({ grants: SITE_OPERATOR });

    expect(response.status).toBe(403);
  });

  test('cannot grant a role to an account that was never invited', async () => {
    const { server, site, manager } = await arrangePeople();
    const userWithoutGrants = await server.createUser();

    const response = await manager.api
      .put(`/sites/${site.id}/users/${userWithoutGrants.id}/grants`)
      .send({ grants: SITE_OPERATOR });

    expect(response.status).toBe(404);
  });

  test('gets 409 when the grants changed since they were loaded', async () => {
    const { server, site, manager } = await arrangePeople();
    const engineer = await server.createUserWithRole('engineer', site);

    const response = await manager.api
      .put(`/sites/${site.id}/users/${engineer.id}/grants`)
      .send({ grants: [], previousGrants: SITE_OPERATOR });

    expect(response.status).toBe(409);
  });

  test('ends the subscription of a user whom they remove', async () => {
    const { server, site, manager } = await arrangePeople();
    const operator = await server.createUserWithRole('operator', site);
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id);

    await manager.api.delete(`/sites/${site.id}/users/${operator.id}`).expect(204);

    expect(await socket.waitForMessage('refusal')).toMatchObject({ code: 'notFound' });
  });

  test('cannot set an organisation role', async () => {
    const { manager } = await arrangePeople();

    const response = await manager.api
      .put(`/users/${manager.id}/organization-role`)
      .send({ organizationRole: 'administrator' });

    expect(response.status).toBe(403);
  });
});

describe('a section manager', () => {
  test('does not see users who work only in other sections', async () => {
    const { server, site, sectionA, sectionB } = await arrangePeople();
    const sectionManager = await server.createUserWithRole('manager', sectionA, {
      displayName: 'Sam Section',
    });
    await server.createUserWithRole('operator', sectionB);

    const { body } = await sectionManager.api.get(`/sites/${site.id}/users`);

    expect(body.items).toMatchObject([
      { displayName: 'Maria Manager' },
      { displayName: 'Sam Section', canEditGrants: false },
    ]);
  });

  test('removes a user from their section and no other', async () => {
    const { server, site, sectionA, sectionB } = await arrangePeople();
    const sectionManager = await server.createUserWithRole('manager', sectionA);
    const grants = [sectionA, sectionB].map(({ id }) => ({
      siteId: site.id,
      sectionId: id,
      role: 'operator' as const,
    }));
    const operator = await server.createUser({ grants });

    await sectionManager.api.delete(`/sites/${site.id}/users/${operator.id}`).expect(204);

    expect((await operator.api.get('/me')).body.grants).toEqual([{ ...grants[1], userId: operator.id }]);
  });

  test('cannot grant a role on another section', async () => {
    const { server, site, sectionA, sectionB } = await arrangePeople();
    const sectionManager = await server.createUserWithRole('manager', sectionA);
    const operator = await server.createUserWithRole('operator', sectionA);

    const response = await sectionManager.api
      .put(`/sites/${site.id}/users/${operator.id}/grants`)
      .send({ grants: [{ sectionId: sectionB.id, role: 'operator' }] });

    expect(response.status).toBe(403);
  });

  test('cannot remove the site manager', async () => {
    const { server, site, sectionA, manager } = await arrangePeople();
    const sectionManager = await server.createUserWithRole('manager', sectionA);

    const response = await sectionManager.api.delete(`/sites/${site.id}/users/${manager.id}`);

    expect(response.status).toBe(403);
  });
});

describe('an administrator', () => {
  async function arrangeAdministrator() {
    const people = await arrangePeople();
    return {
      ...people,
      administrator: await people.server.createUser({ organizationRole: 'administrator' }),
    };
  }

  test('may give themselves a role', async () => {
    const { site, administrator } = await arrangeAdministrator();

    await administrator.api
      .put(`/sites/${site.id}/users/${administrator.id}/grants`)
      .send({ grants: SITE_OPERATOR })
      .expect(200);

    expect((await administrator.api.get(`/sites/${site.id}`)).body.permissions.canOperate).toBe(true);
  });

  test('lets a user create sites by giving them an organisation role', async () => {
    const { server, administrator } = await arrangeAdministrator();
    const user = await server.createUser();

    await administrator.api
      .put(`/users/${user.id}/organization-role`)
      .send({ organizationRole: 'engineer' })
      .expect(200);

    expect((await user.api.get('/me')).body.canCreateSite).toBe(true);
  });

  test('cannot be deleted while they are the last one', async () => {
    const { administrator } = await arrangeAdministrator();

    const response = await administrator.api.delete(`/users/${administrator.id}`);

    expect(response.body.code).toBe('lastAdministrator');
  });

  test('remains when two administrators step down simultaneously', async () => {
    const { server, administrator } = await arrangeAdministrator();
    const administrators = [administrator, await server.createUser({ organizationRole: 'administrator' })];

    const responses = await Promise.all(
      administrators.map(({ api, id }) =>
        api.put(`/users/${id}/organization-role`).send({ organizationRole: null }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('ends the session and the socket of an account that they delete', async () => {
    const { server, manager, administrator } = await arrangeAdministrator();
    await manager.connectSocket();

    await administrator.api.delete(`/users/${manager.id}`).expect(204);

    await manager.api.get('/me').expect(401);
    await vi.waitFor(() => expect(server.services.realtime.getClientCount()).toBe(0), { timeout: 15_000 });
  });

  test('keeps a deleted user’s name in the audit log', async () => {
    const { site, manager, administrator, inviteUser } = await arrangeAdministrator();
    await inviteUser();

    await administrator.api.delete(`/users/${manager.id}`).expect(204);

    const { body } = await administrator.api.get(`/sites/${site.id}/audit-entries`);
    expect(body.items).toMatchObject([
      { summary: 'Test user removed Maria Manager from the whole site' },
      { summary: 'Maria Manager invited new@example.com to the whole site' },
    ]);
  });
});
