import { describe, expect, test } from 'vitest';
import { findMailCode } from '../support/findMailCode.js';
import { arrangePeople, NEW_PASSWORD, SITE_OPERATOR } from './userFixtures.js';

const EIGHT_DAYS_MS = 8 * 24 * 3_600_000;

describe('sending an invitation', () => {
  test('emails the server address, the code and a link', async () => {
    const { server, inviteUser } = await arrangePeople();

    const { code } = await inviteUser('New@Example.com');

    expect(server.sentMail).toMatchObject([
      { to: 'new@example.com', subject: 'Join North Pump House on Gaugehouse' },
    ]);
    expect(server.sentMail[0].text).toContain(`Server address: ${server.url}`);
    expect(server.sentMail[0].text).toContain(`gaugehouse://accept-invitation?code=${code}`);
  });

  test('stores no readable code', async () => {
    const { server, inviteUser } = await arrangePeople();

    const { code } = await inviteUser();

    const rows = await server.services.database.selectFrom('invitations').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(code.slice(0, 9));
  });

  test('names the setting when the server has no SMTP address', async () => {
    const { site, manager } = await arrangePeople({ overrides: { mailSender: undefined } });

    const response = await manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email: 'new@example.com', grants: SITE_OPERATOR });

    expect(response.status).toBe(503);
    expect(response.body.reason).toContain('SMTP_URL');
  });

  test('stores nothing when the email fails', async () => {
    const mailSender = { sendMail: () => Promise.reject(new Error('connection refused')) };
    const { site, manager } = await arrangePeople({ overrides: { mailSender } });

    await manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email: 'new@example.com', grants: SITE_OPERATOR })
      .expect(503);

    expect((await manager.api.get(`/sites/${site.id}/invitations`)).body.items).toEqual([]);
  });

  test('refuses a manager who invites their own email', async () => {
    const { server, site, manager } = await arrangePeople();

    await manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email: manager.email, grants: SITE_OPERATOR })
      .expect(403);

    expect(server.sentMail).toEqual([]);
  });

  test('refuses a second invitation to the same email', async () => {
    const { site, manager, inviteUser } = await arrangePeople();
    await inviteUser();

    const response = await manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email: 'new@example.com', grants: SITE_OPERATOR });

    expect(response.body).toMatchObject({
      code: 'alreadyInvited',
      fieldErrors: { email: expect.any(String) },
    });
  });

  test('refuses a section of another site', async () => {
    const { server, site, manager } = await arrangePeople();
    const foreignSection = await server.createSection(await server.createSite({ name: 'Riverside' }));

    const response = await manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email: 'new@example.com', grants: [{ sectionId: foreignSection.id, role: 'operator' }] });

    expect(response.status).toBe(400);
  });

  test('refuses a section manager who offers a whole-site role', async () => {
    const { server, site, sectionA } = await arrangePeople();
    const sectionManager = await server.createUserWithRole('manager', sectionA);

    const response = await sectionManager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email: 'new@example.com', grants: SITE_OPERATOR });

    expect(response.status).toBe(403);
  });

  test('hides invitations to other sections from a section manager', async () => {
    const { server, site, sectionA, sectionB, inviteUser } = await arrangePeople();
    const sectionManager = await server.createUserWithRole('manager', sectionA);
    await inviteUser('a@example.com', [{ sectionId: sectionA.id, role: 'operator' }]);
    const hidden = await inviteUser('b@example.com', [{ sectionId: sectionB.id, role: 'operator' }]);

    const { body } = await sectionManager.api.get(`/sites/${site.id}/invitations`);

    expect(body.items).toMatchObject([{ email: 'a@example.com' }]);
    await sectionManager.api.delete(`/invitations/${hidden.id}`).expect(404);
  });
});

describe('accepting as a new account', () => {
  test('creates an account with the invited grants, which can sign in', async () => {
    const { server, site, sectionA, inviteUser, acceptAsNewUser } = await arrangePeople();
    const { code } = await inviteUser('new@example.com', [{ sectionId: sectionA.id, role: 'operator' }]);

    await acceptAsNewUser(code).expect(200);

    const { body } = await server.api
      .post('/auth/sign-in')
      .send({ email: 'new@example.com', password: NEW_PASSWORD });
    expect(body.user).toMatchObject({
      displayName: 'Nia New',
      grants: [{ siteId: site.id, sectionId: sectionA.id, role: 'operator' }],
    });
  });

  test('accepts a code typed in lower case without hyphens', async () => {
    const { inviteUser, acceptAsNewUser } = await arrangePeople();
    const { code } = await inviteUser();

    const response = await acceptAsNewUser(code.toLowerCase().replaceAll('-', ' '));

    expect(response.status).toBe(200);
  });

  test('succeeds once among simultaneous requests', async () => {
    const { inviteUser, acceptAsNewUser } = await arrangePeople();
    const { code } = await inviteUser();

    const responses = await Promise.all([1, 2, 3].map(() => acceptAsNewUser(code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('refuses an expired code', async () => {
    const { server, inviteUser, acceptAsNewUser } = await arrangePeople();
    const { code } = await inviteUser();
    server.clock.advanceTime(EIGHT_DAYS_MS);

    const response = await acceptAsNewUser(code);

    expect(response.body.fieldErrors).toHaveProperty('code');
  });

  test('refuses a revoked code', async () => {
    const { manager, inviteUser, acceptAsNewUser } = await arrangePeople();
    const { id, code } = await inviteUser();

    await manager.api.delete(`/invitations/${id}`).expect(204);

    expect((await acceptAsNewUser(code)).status).toBe(400);
  });

  test('accepts only the newest code after a resend', async () => {
    const { server, manager, inviteUser, acceptAsNewUser } = await arrangePeople();
    const { id, code } = await inviteUser();

    await manager.api.post(`/invitations/${id}/resend`).expect(200);

    expect((await acceptAsNewUser(code)).status).toBe(400);
    expect((await acceptAsNewUser(findMailCode(server.sentMail[1].text))).status).toBe(200);
  });

  test('refuses the code of a manager who has since been removed', async () => {
    const { server, site, manager, inviteUser, acceptAsNewUser } = await arrangePeople();
    const administrator = await server.createUser({ organizationRole: 'administrator' });
    const { code } = await inviteUser();

    await administrator.api.delete(`/sites/${site.id}/users/${manager.id}`).expect(204);

    expect((await acceptAsNewUser(code)).status).toBe(400);
  });

  test('leaves the password of an existing account unchanged', async () => {
    const { server, inviteUser, acceptAsNewUser } = await arrangePeople();
    const { email, password } = await server.createUser();
    const { code } = await inviteUser(email);

    await acceptAsNewUser(code).expect(409);

    expect((await server.api.post('/auth/sign-in').send({ email, password })).status).toBe(200);
  });
});

describe('accepting as the signed-in user', () => {
  test('the preview says that the email has an account', async () => {
    const { server, inviteUser } = await arrangePeople();
    const { email } = await server.createUser();
    const { code } = await inviteUser(email);

    const { body } = await server.api.post('/auth/preview-invitation').send({ code });

    expect(body).toEqual({
      email,
      siteName: 'North Pump House',
      invitedByName: 'Maria Manager',
      hasAccount: true,
    });
  });

  test('makes the site visible to the current session', async () => {
    const { server, site, inviteUser } = await arrangePeople();
    const user = await server.createUser();
    const { code } = await inviteUser(user.email);

    await user.api.post('/me/accept-invitation').send({ code }).expect(200);

    expect((await user.api.get('/sites')).body.items).toMatchObject([{ id: site.id }]);
  });

  test('refuses a code that was sent to another email', async () => {
    const { manager, inviteUser } = await arrangePeople();
    const { code } = await inviteUser();

    const response = await manager.api.post('/me/accept-invitation').send({ code });

    expect(response.status).toBe(403);
  });
});
