import { createServices } from '../../../src/app/createServices';
import { ApiNetworkError, ApiRefusalError } from '../../../src/protocol/apiErrors';
import { listSites, refreshSession, signOut } from '../../../src/protocol/generated';
import { buildUser } from '../../fakes/builders';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { FAKE_SERVER_ADDRESS, FakeBackend } from '../../fakes/FakeBackend';
import { createLostResponse, createRefusal } from '../../fakes/FakeHttpServer';

const settings = { allowsCleartext: false, defaultServerAddress: null };

async function arrangeSession() {
  const backend = new FakeBackend();
  const adapters = createFakeAdapters(backend);
  const { session, apiClient: client, offlineCache } = createServices(adapters, settings);
  await session.setServerAddress(FAKE_SERVER_ADDRESS);
  await session.startSession(backend.issueSession());
  const restartSession = async () => {
    const restarted = createServices(adapters, settings).session;
    await restarted.restoreSession();
    return restarted;
  };
  return { backend, adapters, session, client, offlineCache, restartSession };
}

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests', async () => {
    const { backend, client } = await arrangeSession();
    backend.expireAccessToken();

    await Promise.all([listSites({ client }), listSites({ client }), listSites({ client })]);

    expect(backend.http.getRequests(refreshSession)).toHaveLength(1);
    expect(backend.http.getRequests(listSites)).toHaveLength(3);
  });

  test('is replaced in the secure store, for the next start', async () => {
    const { backend, client, restartSession } = await arrangeSession();
    backend.expireAccessToken();
    await listSites({ client });

    await listSites({ client: (await restartSession()).apiClient });

    expect(backend.http.getRequests(refreshSession)).toHaveLength(1);
  });

  test('ends the session when the refresh is refused', async () => {
    const { backend, adapters, session, client } = await arrangeSession();
    backend.expireSession();

    await expect(listSites({ client })).rejects.toBeInstanceOf(ApiRefusalError);

    expect(session.store.getState()).toMatchObject({ user: null, expiredUser: { id: 'user-1' } });
    expect(adapters.secureStorage.items.size).toBe(0);
  });

  test.each([
    ['its response is lost', createLostResponse()],
    ['the database is unavailable', createRefusal(503, 'databaseUnavailable', 'Try again shortly.')],
  ])('keeps the session when the refresh fails because %s', async (_cause, error) => {
    const { backend, session, client } = await arrangeSession();
    backend.expireAccessToken();
    backend.http.setHandler(refreshSession, () => Promise.reject(error));

    await expect(listSites({ client })).rejects.toThrow();

    expect(session.store.getState().user).not.toBeNull();
  });
});

test('a request whose response is lost has an unknown outcome and is not repeated', async () => {
  const { backend, client } = await arrangeSession();
  backend.http.setHandler(listSites, () => Promise.reject(createLostResponse()));

  await expect(listSites({ client })).rejects.toBeInstanceOf(ApiNetworkError);

  expect(backend.http.getRequests(listSites)).toHaveLength(1);
});

test('a session that outlived an uninstall in the keychain is erased', async () => {
  const { adapters, restartSession } = await arrangeSession();
  adapters.preferenceStorage.items.clear();

  const restarted = await restartSession();

  expect(restarted.store.getState().user).toBeNull();
  expect(adapters.secureStorage.items.size).toBe(0);
});

describe('sign-out', () => {
  test('erases the session and the cache without a network', async () => {
    const { backend, adapters, session, offlineCache, restartSession } = await arrangeSession();
    await offlineCache.getLastSiteIdRecord().write('site-1');
    backend.http.mode = 'unreachable';

    await session.signOut();

    expect((await restartSession()).store.getState().user).toBeNull();
    expect(adapters.cacheStorage.items.size).toBe(0);
  });

  test('drops a cache write that arrives after it', async () => {
    const { adapters, session, offlineCache } = await arrangeSession();
    await session.signOut();

    await offlineCache.getLastSiteIdRecord().write('site-1');

    expect(adapters.cacheStorage.items.size).toBe(0);
  });

  test('revokes the session, also if its access token has expired', async () => {
    const { backend, adapters, session } = await arrangeSession();
    backend.expireAccessToken();

    await session.signOut();

    expect(backend.http.getRequests(signOut)).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
    expect(adapters.secureStorage.items.size).toBe(0);
  });

  test('during a refresh leaves the new tokens unused, so that the previous one can revoke the session', async () => {
    const { backend, session, client } = await arrangeSession();
    backend.expireAccessToken();
    backend.http.setHandler(refreshSession, async () => {
      await session.signOut();
      return backend.issueSession();
    });

    await expect(listSites({ client })).rejects.toBeInstanceOf(ApiRefusalError);

    expect(backend.http.getRequests(listSites)).toEqual([]);
  });
});

describe('signing in after an expiry', () => {
  test.each([
    ['keeps the cache for the same user', 'user-1', 'site-1'],
    ['erases the cache for another user', 'user-2', null],
  ])('%s', async (_title, userId, expectedSiteId) => {
    const { backend, session, client, offlineCache } = await arrangeSession();
    await offlineCache.getLastSiteIdRecord().write('site-1');
    backend.expireSession();
    await expect(listSites({ client })).rejects.toThrow();
    backend.data.user = buildUser({ id: userId });

    await session.startSession(backend.issueSession());

    expect(await offlineCache.getLastSiteIdRecord().read()).toBe(expectedSiteId);
  });
});
