import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';
import { runCreateAdmin } from '../support/runCreateAdmin.js';

const ACCOUNT = { email: 'admin@example.com', name: 'Administrator', password: 'a long enough password' };

describe('create-admin', () => {
  test('creates an administrator who can sign in', async () => {
    const server = await startTestServer();

    await runCreateAdmin(server.database.url, ACCOUNT);

    const { body } = await server.api.post('/auth/sign-in').send(ACCOUNT);
    expect(body.user).toMatchObject({ organizationRole: 'administrator', canCreateSite: true });
  });

  test('refuses a short password', async () => {
    const server = await startTestServer();

    const result = runCreateAdmin(server.database.url, { ...ACCOUNT, password: 'short' });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: 'Check password: Use at least 12 characters.\n',
    });
  });

  test('refuses an email that has an account', async () => {
    const server = await startTestServer();
    await server.createUser({ email: ACCOUNT.email });

    await expect(runCreateAdmin(server.database.url, ACCOUNT)).rejects.toThrow('already exists');
  });
});
