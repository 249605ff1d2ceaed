import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAlarm, buildDevice, buildSite, OPERATOR_PERMISSIONS } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { advanceTime, renderApp } from '../../support/renderApp';

const route = { name: 'Site', params: { siteId: 'site-1' } } as const;

test('the header counts the devices that are online', async () => {
  const backend = new FakeBackend({
    devices: [buildDevice(), buildDevice({ id: 'device-2', online: false })],
  });

  await renderApp({ backend, route });

  expect(screen.getByText('Live · 1 of 2 devices online')).toBeOnTheScreen();
});

test('the Alarms tab counts an alarm that the socket raises', async () => {
  const { backend } = await renderApp({ route });

  act(() => backend.socket.sendMessage({ type: 'alarm.raised', alarm: buildAlarm() }));
  await advanceTime(100);

  expect(screen.getByRole('tab', { name: /Alarms/ })).toHaveTextContent('Alarms1');
});

test('an operator has no Reports tab', async () => {
  const backend = new FakeBackend({ sites: [buildSite({ permissions: OPERATOR_PERMISSIONS })] });

  await renderApp({ backend, route });

  expect(screen.getByRole('tab', { name: 'Plant' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Reports' })).toBeNull();
});

test('the site menu offers an engineer the audit log but not user management', async () => {
  await renderApp({ route });

  fireEvent.press(screen.getByRole('button', { name: /site menu/ }));

  expect(screen.getByRole('button', { name: 'Audit log' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Users and roles' })).toBeNull();
});

test('a site that the user loses access to is replaced by a message and erased from the cache', async () => {
  const { backend, adapters } = await renderApp({ route });
  backend.data.sites = [];

  act(() => backend.socket.sendMessage({ type: 'refusal', code: 'notFound', reason: 'No access.' }));

  expect(await screen.findByText('This site isn’t available')).toBeOnTheScreen();
  expect([...adapters.cacheStorage.items.keys()].filter((key) => key.includes('site-1'))).toEqual([]);
});
