import { act, screen } from '@testing-library/react-native';
import { getSiteTree } from '../../../src/protocol/generated';
import { buildAlarm, buildWidget } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { advanceTime, renderApp } from '../../support/renderApp';

const route = { name: 'Site', params: { siteId: 'site-1' } } as const;

/** Opens the site at 09:37, receives a value, leaves the app, and loses the network four minutes later. */
async function arrangeCachedSite() {
  const backend = new FakeBackend({ widgets: [buildWidget()], alarms: [buildAlarm()] });
  const { adapters } = await renderApp({ backend, route, nowMs: Date.parse('2026-03-02T09:37:10Z') });
  act(() => backend.socket.replayReadings({ value: 6.3 }));
  act(() => adapters.appState.setForeground(false));
  await advanceTime(240_000);
  screen.unmount();
  adapters.network.setConnected(false);
  adapters.appState.setForeground(true);
  return { backend, adapters, isSignedIn: false, nowMs: Date.now() };
}

test('a cold start without a network shows the cached site under the offline banner', async () => {
  const phone = await arrangeCachedSite();

  await renderApp(phone);

  expect(screen.getByText(/^Offline — last update 09:37/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Outlet pressure/ })).toHaveTextContent(
    /6\.3.*Stale · 4 min ago/,
  );
  expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeDisabled();
});

test('a corrupt cache gives the offline message instead of the site', async () => {
  const phone = await arrangeCachedSite();
  phone.adapters.cacheStorage.items.set('site.site-1', '{"version":1,"value":{"dashboard":');

  await renderApp(phone);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('the dashboard shows before the tree has loaded', async () => {
  const backend = new FakeBackend({ widgets: [buildWidget()] });
  backend.http.setHandler(getSiteTree, () => new Promise(() => undefined));

  await renderApp({ backend, route });

  expect(screen.getByRole('button', { name: /Outlet pressure/ })).toBeOnTheScreen();
});

test('a server without its database shows that alarms are delayed', async () => {
  const { backend } = await renderApp({ route });
  backend.socket.isDatabaseAvailable = false;

  await advanceTime(3000);

  expect(screen.getByText('Alarms are delayed')).toBeOnTheScreen();
});
