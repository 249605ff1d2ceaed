import { createServices } from '../../../src/app/createServices';
import { startServices } from '../../../src/app/startServices';
import { listSites, signOut } from '../../../src/protocol/generated';
import { createFakeAdapters, type FakeAdapters } from '../../fakes/fakeAdapters';
import { FAKE_SERVER_ADDRESS, FakeBackend } from '../../fakes/FakeBackend';

async function startApp(adapters: FakeAdapters) {
  const settings = { allowsCleartext: false, defaultServerAddress: FAKE_SERVER_ADDRESS };
  const services = createServices(adapters, settings);
  const { restoration, stop } = startServices(services);
  await restoration;
  return { ...services, stop };
}

async function arrangeOfflineSignOut() {
  jest.useFakeTimers();
  const backend = new FakeBackend();
  const adapters = createFakeAdapters(backend);
  const app = await startApp(adapters);
  await app.session.startSession(backend.issueSession());
  adapters.network.setConnected(false);
  await app.session.signOut();
  const listRevokedTokens = () => backend.http.getRequests(signOut).map(({ body }) => body.refreshToken);
  return { backend, adapters, app, listRevokedTokens };
}

describe('a sign-out without a network', () => {
  test('is sent when the network returns', async () => {
    const { adapters, listRevokedTokens } = await arrangeOfflineSignOut();

    adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(listRevokedTokens()).toEqual(['refresh-1']);
  });

  test('is sent once when the server becomes reachable without a network change', async () => {
    const { backend, listRevokedTokens } = await arrangeOfflineSignOut();
    await jest.advanceTimersByTimeAsync(100_000);

    backend.http.mode = 'reachable';
    await jest.advanceTimersByTimeAsync(100_000);

    expect(listRevokedTokens()).toEqual(['refresh-1']);
  });

  test('is sent after a restart, and its token is then erased', async () => {
    const { adapters, app, listRevokedTokens } = await arrangeOfflineSignOut();
    app.stop();
    adapters.network.setConnected(true);

    await startApp(adapters);
    await jest.advanceTimersByTimeAsync(100);

    expect(listRevokedTokens()).toEqual(['refresh-1']);
    expect(adapters.secureStorage.items.size).toBe(0);
  });

  test('does not end a later session on the same phone', async () => {
    const { backend, adapters, app, listRevokedTokens } = await arrangeOfflineSignOut();
    await app.session.startSession(backend.issueSession());

    adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(listRevokedTokens()).toEqual(['refresh-1']);
    await expect(listSites({ client: app.apiClient })).resolves.toBeDefined();
  });

  test('is kept beside a second one', async () => {
    const { backend, adapters, app, listRevokedTokens } = await arrangeOfflineSignOut();
    await app.session.startSession(backend.issueSession());
    await app.session.signOut();

    adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(listRevokedTokens()).toEqual(['refresh-1', 'refresh-2']);
  });
});
