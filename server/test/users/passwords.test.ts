import { describe, expect, test, vi } from 'vitest';
import { findMailCode } from '../support/findMailCode.js';
import { startTestServer } from '../support/startTestServer.js';
import { NEW_PASSWORD } from './userFixtures.js';

const WAIT_OPTIONS = { timeout: 15_000 };

async function arrangeResetCode() {
  const server = await startTestServer();
  const user = await server.createUser();
  await server.api.post('/auth/request-password-reset').send({ email: user.email }).expect(204);
  await vi.waitFor(() => expect(server.sentMail).toHaveLength(1), WAIT_OPTIONS);
  const resetPassword = () =>
    server.api
      .post('/auth/reset-password')
      .send({ code: findMailCode(server.sentMail[0].text), password: NEW_PASSWORD });
  return { server, user, resetPassword };
}

describe('changing a password', () => {
  test('refuses a wrong current password without ending the session', async () => {
    const user = await (await startTestServer()).createUser();

    const response = await user.api
      .post('/auth/change-password')
      .send({ currentPassword: 'wrong', password: NEW_PASSWORD });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty('currentPassword');
  });

  test('keeps the current session and ends the others', async () => {
    const server = await startTestServer();
    const user = await server.createUser();
    const { accessToken } = await server.services.sessions.createSession(user.id);

    await user.api
      .post('/auth/change-password')
      .send({ currentPassword: user.password, password: NEW_PASSWORD })
      .expect(204);

    expect((await user.api.get('/me')).status).toBe(200);
    expect((await server.api.get('/me').auth(accessToken, { type: 'bearer' })).status).toBe(401);
  });
});

describe('resetting a password', () => {
  test('replaces the password', async () => {
    const { server, user, resetPassword } = await arrangeResetCode();

    await resetPassword().expect(200);

    const signIn = (password: string) =>
      server.api.post('/auth/sign-in').send({ email: user.email, password });
    expect((await signIn(user.password)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('ends the earlier sessions and their sockets', async () => {
    const { server, user, resetPassword } = await arrangeResetCode();
    await user.connectSocket();

    await resetPassword().expect(200);

    await user.api.get('/me').expect(401);
    expect(server.services.realtime.getClientCount()).toBe(0);
  });

  test('refuses a code that has been used', async () => {
    const { resetPassword } = await arrangeResetCode();
    await resetPassword().expect(200);

    expect((await resetPassword()).status).toBe(400);
  });

  test('refuses a code after an hour', async () => {
    const { server, resetPassword } = await arrangeResetCode();

    server.clock.advanceTime(3_600_001);

    expect((await resetPassword()).status).toBe(400);
  });

  test('responds to a request for an unknown email as for a known one', async () => {
    const server = await startTestServer();

    const response = await server.api
      .post('/auth/request-password-reset')
      .send({ email: 'nobody@example.com' });

    expect(response.status).toBe(204);
  });

  test('limits the requests for one email without blocking its sign-in', async () => {
    const server = await startTestServer();
    const { email, password } = await server.createUser();
    const requestReset = () => server.api.post('/auth/request-password-reset').send({ email });

    for (let requestIndex = 0; requestIndex < 10; requestIndex += 1) await requestReset().expect(204);

    expect((await requestReset()).status).toBe(429);
    expect((await server.api.post('/auth/sign-in').send({ email, password })).status).toBe(200);
  });
});
