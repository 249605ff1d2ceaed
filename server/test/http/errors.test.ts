import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';

describe('refusals', () => {
  test('responds to malformed JSON with 400', async () => {
    const server = await startTestServer();

    const response = await server.api.post('/auth/sign-in').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid' } });
  });

  test('names each invalid field', async () => {
    const server = await startTestServer();

    const { body } = await server.api.post('/auth/sign-in').send({ email: 'operator' });

    expect(body.fieldErrors).toEqual({
      email: 'Enter a valid email address.',
      password: 'This is required.',
    });
  });

  test('responds to a JSON body over 1 MB with 413', async () => {
    const server = await startTestServer();

    const response = await server.api.post('/auth/sign-in').send({ password: 'x'.repeat(1024 * 1024) });

    expect(response).toMatchObject({
      status: 413,
      body: { reason: 'That is too large. The limit is 1 MB.' },
    });
  });

  test('responds to a malformed id with 404', async () => {
    const user = await (await startTestServer()).createUser();

    expect((await user.api.get('/tags/17')).status).toBe(404);
  });

  test('returns 503 while the database is unreachable', async () => {
    const server = await startTestServer({ hasDatabaseProxy: true });
    const user = await server.createUser();
    server.databaseProxy.disconnectLink();

    const response = await user.api.get('/me');

    expect(response).toMatchObject({ status: 503, body: { code: 'databaseUnavailable' } });
  });
});
