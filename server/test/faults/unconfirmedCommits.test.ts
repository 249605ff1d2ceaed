import { describe, expect, test } from 'vitest';
import { dropNextCommitResponse } from '../support/dropNextCommitResponse.js';
import { startTestServer } from '../support/startTestServer.js';

describe('a commit whose response is lost', () => {
  test('still applies a plant edit', async () => {
    const server = await startTestServer();
    const { site, tag } = await server.createPlant();
    const engineer = await server.createUserWithRole('engineer', site);
    dropNextCommitResponse(server.services.database);

    await engineer.api.delete(`/tags/${tag.id}`).expect(503);

    expect((await engineer.api.get(`/tags/${tag.id}`)).status).toBe(404);
  });

  test('still ends a removed user’s access', async () => {
    const server = await startTestServer();
    const { site, tag } = await server.createPlant();
    const manager = await server.createUserWithRole('manager', site);
    const operator = await server.createUserWithRole('operator', site);
    await operator.api.get(`/tags/${tag.id}`).expect(200);
    dropNextCommitResponse(server.services.database);

    await manager.api.delete(`/sites/${site.id}/users/${operator.id}`).expect(503);

    expect((await operator.api.get(`/tags/${tag.id}`)).status).toBe(404);
  });
});
