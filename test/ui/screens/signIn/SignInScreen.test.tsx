import { act, fireEvent, screen } from '@testing-library/react-native';
import { listAuditEntries, signIn } from '../../../../src/protocol/generated';
import { buildUser } from '../../../fakes/builders';
import { FAKE_PASSWORD, FakeBackend } from '../../../fakes/FakeBackend';
import { advanceTime, renderApp, type RenderedApp } from '../../../support/renderApp';

async function submitCredentials(email = 'engineer@example.com', password = FAKE_PASSWORD) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(100);
}

test('valid credentials open the Site picker', async () => {
  await renderApp({ backend: new FakeBackend({ sites: [] }), isSignedIn: false });

  await submitCredentials();

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

test('a refusal shows the server’s reason and Retry', async () => {
  await renderApp({ isSignedIn: false });

  await submitCredentials('engineer@example.com', 'wrong');

  expect(screen.getByText('The email or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a server that does not respond fails after 10 s, with Retry', async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  backend.http.mode = 'unresponsive';
  await submitCredentials();

  await advanceTime(9000);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await advanceTime(1100);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the release app sends no password to an http address', async () => {
  const { backend } = await renderApp({ isSignedIn: false, settings: { defaultServerAddress: null } });
  fireEvent.changeText(screen.getByLabelText('Server address'), 'http://plant.example.com');

  await submitCredentials();

  expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();
  expect(backend.http.getRequests(signIn)).toEqual([]);
});

describe('after the session expires on the Audit log', () => {
  async function arrangeExpiry() {
    const backend = new FakeBackend();
    backend.http.setHandler(listAuditEntries, () => ({ items: [], nextCursor: null }));
    const app = await renderApp({ backend, route: { name: 'AuditLog', params: { siteId: 'site-1' } } });
    act(() => backend.expireSession());
    await screen.findByText(/Your session has ended/);
    return app;
  }

  async function restartApp({ backend, adapters }: RenderedApp): Promise<RenderedApp> {
    screen.unmount();
    return renderApp({ backend, adapters, isSignedIn: false });
  }

  test('the same user returns to that screen', async () => {
    await arrangeExpiry();

    await submitCredentials();

    expect(await screen.findByRole('heading', { name: 'Audit log' })).toBeOnTheScreen();
  });

  test('the same user returns to that screen after a restart', async () => {
    await restartApp(await arrangeExpiry());

    await submitCredentials();

    expect(await screen.findByRole('heading', { name: 'Audit log' })).toBeOnTheScreen();
  });

  test('a later sign-out and restart lead to the Site picker', async () => {
    const app = await arrangeExpiry();
    await submitCredentials();
    await act(() => app.services.session.signOut());
    await restartApp(app);

    await submitCredentials();

    expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
  });

  test('another user starts at the Site picker', async () => {
    const { backend } = await arrangeExpiry();
    backend.data.user = buildUser({ id: 'user-2', email: 'other@example.com' });

    await submitCredentials('other@example.com');

    expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
  });
});

test('an address that another screen stores replaces the one in the form', async () => {
  const { services } = await renderApp({ isSignedIn: false, settings: { defaultServerAddress: null } });

  await act(() => services.session.setServerAddress('https://other.example.com'));

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('other.example.com');
});
