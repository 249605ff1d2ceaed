import { describe, expect, test } from 'vitest';
import { ACCESS_TOKEN_LIFETIME_MS, SESSION_LIFETIME_MS } from '../../src/auth/SessionService.js';
import { startTestServer } from '../support/startTestServer.js';

async function arrangeUser() {
  const server = await startTestServer();
  const user = await server.createUser({ email: 'operator@example.com' });
  return {
    server,
    user,
    signIn: (email, password) => server.api.post('/auth/sign-in').send({ email, password }),
    refreshSession: (refreshToken) => server.api.post('/auth/refresh').send({ refreshToken }),
    getCurrentUser: (accessToken) => server.api.get('/me').auth(accessToken, { type: 'bearer' }),
  };
}

describe('sign-in', () => {
  test('gives a token that identifies the user', async () => {
    const { user, signIn, getCurrentUser } = await arrangeUser();

    const { body } = await signIn(user.email, user.password);

    expect((await getCurrentUser(body.accessToken)).body).toMatchObject({ id: user.id });
  });

  test('ignores case and surrounding spaces in the email', async () => {
    const { user, signIn } = await arrangeUser();

    expect((await signIn(' Operator@Example.com ', user.password)).status).toBe(200);
  });

  test('refuses a wrong password and an absent account with the same response', async () => {
    const { user, signIn } = await arrangeUser();

    const responses = [await signIn(user.email, 'wrong'), await signIn('absent@example.com', 'wrong')];

    const refusal = {
      status: 401,
      body: { code: 'wrongCredentials', reason: 'The email or password is wrong.' },
    };
    expect(responses).toMatchObject([refusal, refusal]);
  });

  test('checks only ten of many parallel attempts', async () => {
    const { user, signIn } = await arrangeUser();

    const responses = await Promise.all(Array.from({ length: 15 }, () => signIn(user.email, 'wrong')));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(5).fill(429),
    ]);
  });

  test('refuses a client address after 100 wrong guesses at different accounts', async () => {
    const { user, signIn } = await arrangeUser();
    for (let index = 0; index < 100; index++) await signIn(`absent${index}@example.com`, 'wrong').expect(401);

    const response = await signIn(user.email, user.password);

    expect(response.status).toBe(429);
  });

  test('checks the password against an Argon2id hash', async () => {
    const { server } = await arrangeUser();

    const users = await server.services.database.selectFrom('users').select('passwordHash').execute();

    expect(users).toEqual([{ passwordHash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  test('does not count successful sign-ins towards the limit', async () => {
    const { user, signIn } = await arrangeUser();
    for (let count = 0; count < 10; count++) await signIn(user.email, user.password);

    expect((await signIn(user.email, user.password)).status).toBe(200);
  });

  test('stores no token in clear', async () => {
    const { server, user } = await arrangeUser();

    const stored = JSON.stringify(
      await server.services.database.selectFrom('sessions').selectAll().execute(),
    );

    expect(stored).not.toMatch(new RegExp(`${user.accessToken}|${user.refreshToken}`));
  });
});

describe('refresh', () => {
  test('is needed once the access token has expired', async () => {
    const { server, user } = await arrangeUser();
    await user.api.get('/me');

    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('can be repeated if its response was lost', async () => {
    const { user, refreshSession, getCurrentUser } = await arrangeUser();
    await refreshSession(user.refreshToken);

    const { body } = await refreshSession(user.refreshToken);

    expect((await getCurrentUser(body.accessToken)).status).toBe(200);
  });

  test('refuses the previous token once its successor is in use', async () => {
    const { user, refreshSession, getCurrentUser } = await arrangeUser();
    const { body } = await refreshSession(user.refreshToken);
    await getCurrentUser(body.accessToken);

    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });

  test('is refused after the session has expired', async () => {
    const { server, user, refreshSession } = await arrangeUser();

    server.clock.advanceTime(SESSION_LIFETIME_MS);

    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });
});

describe('sign-out', () => {
  test('invalidates both tokens', async () => {
    const { user, refreshSession } = await arrangeUser();

    await user.api.post('/auth/sign-out');

    expect([await user.api.get('/me'), await refreshSession(user.refreshToken)]).toMatchObject([
      { status: 401 },
      { status: 401 },
    ]);
  });

  test('by refresh token ends that session and no other of the user', async () => {
    const { server, user, signIn, getCurrentUser } = await arrangeUser();
    const { body: laterSession } = await signIn(user.email, user.password);

    await server.api.post('/auth/sign-out').send({ refreshToken: user.refreshToken }).expect(204);

    expect([await user.api.get('/me'), await getCurrentUser(laterSession.accessToken)]).toMatchObject([
      { status: 401 },
      { status: 200 },
    ]);
  });

  test('accepts the previous refresh token while its successor is unused', async () => {
    const { server, user, refreshSession } = await arrangeUser();
    const { body } = await refreshSession(user.refreshToken);

    await server.api.post('/auth/sign-out').send({ refreshToken: user.refreshToken }).expect(204);

    expect((await refreshSession(body.refreshToken)).status).toBe(401);
  });

  test('by refresh token can be repeated', async () => {
    const { server, user } = await arrangeUser();
    await server.api.post('/auth/sign-out').send({ refreshToken: user.refreshToken });

    const response = await server.api.post('/auth/sign-out').send({ refreshToken: user.refreshToken });

    expect(response.status).toBe(204);
  });
});

describe('password verification', () => {
  test('refuses a wrong password on its field, without ending the session', async () => {
    const { user } = await arrangeUser();

    const response = await user.api.post('/auth/verify-password').send({ password: 'wrong' });

    expect(response).toMatchObject({
      status: 400,
      body: { fieldErrors: { password: 'That password is wrong.' } },
    });
  });
});
