import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useConnection, useLiveReading, useOpenAlarms, useOpenCommand, useTag } from '../../../src/app';
import { getCurrentUser, getSiteTree } from '../../../src/protocol/generated';
import { buildAlarm, buildCommand, buildReading, buildTag } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { createRefusal } from '../../fakes/FakeHttpServer';
import { advanceTime, renderInSite } from '../../support/renderApp';

function SiteProbe() {
  const { isOnline, isOffline } = useConnection();
  const disconnectedText = isOffline ? 'offline' : 'connecting';
  return (
    <>
      <Text>{isOnline ? 'online' : disconnectedText}</Text>
      <Text>{useTag('tag-1')?.name}</Text>
      <Text>value {String(useLiveReading('tag-1')?.value)}</Text>
      <Text>alarms {useOpenAlarms().length}</Text>
      <Text>command {useOpenCommand('tag-1')?.id ?? 'none'}</Text>
    </>
  );
}

test('a link without heartbeats is offline although netinfo reports a connection', async () => {
  const { backend } = await renderInSite(<SiteProbe />);
  backend.socket.mode = 'silent';

  await advanceTime(10_000);

  expect(screen.getByText('offline')).toBeOnTheScreen();
});

test('reconnecting replaces values, alarms, commands and configuration', async () => {
  const backend = new FakeBackend({ commands: [buildCommand()] });
  const { adapters } = await renderInSite(<SiteProbe />, { backend });
  act(() => adapters.network.setConnected(false));
  Object.assign(backend.data, {
    readings: [buildReading({ value: 6.3 })],
    alarms: [buildAlarm()],
    commands: [],
    tags: [buildTag({ name: 'Renamed' })],
  });

  act(() => adapters.network.setConnected(true));
  await advanceTime(100);

  for (const text of ['online', 'value 6.3', 'alarms 1', 'command none', 'Renamed']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the socket closes in the background, and reopens in the foreground', async () => {
  const { backend, adapters } = await renderInSite(<SiteProbe />);

  act(() => adapters.appState.setForeground(false));
  expect(backend.socket.getOpenSocketCount()).toBe(0);
  act(() => adapters.appState.setForeground(true));

  expect(await screen.findByText('online')).toBeOnTheScreen();
});

test('an access token that expires is renewed without going offline', async () => {
  const { backend } = await renderInSite(<SiteProbe />);
  await advanceTime(6000);
  backend.expireAccessToken();

  act(() => backend.socket.closeSockets());
  expect(screen.getByText('online')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(backend.socket.getSubscription()?.tagIds).toEqual(['tag-1']);
});

test('an access token that expires just after connecting is renewed without going offline', async () => {
  const { backend } = await renderInSite(<SiteProbe />);
  backend.expireAccessToken();

  act(() => backend.socket.closeSockets(4401));

  expect(screen.getByText('online')).toBeOnTheScreen();
});

test('attempts to reconnect back off', async () => {
  const { backend } = await renderInSite(<SiteProbe />);
  backend.socket.mode = 'unreachable';

  act(() => backend.socket.closeSockets());
  await advanceTime(60_000);

  expect(backend.socket.attemptCount).toBeGreaterThan(5);
  expect(backend.socket.attemptCount).toBeLessThan(18);
});

test('the socket connects while the server’s database is unavailable', async () => {
  const backend = new FakeBackend();
  backend.http.setHandler(getCurrentUser, () =>
    Promise.reject(createRefusal(503, 'databaseUnavailable', 'Try again.')),
  );

  await renderInSite(<SiteProbe />, { backend });

  expect(screen.getByText('online')).toBeOnTheScreen();
});

test('a burst of configuration changes reloads the site once', async () => {
  const { backend } = await renderInSite(<SiteProbe />);
  const initialRequestCount = backend.http.getRequests(getSiteTree).length;
  backend.data.tags = [buildTag({ name: 'Renamed' })];

  act(() =>
    [1, 2, 3].forEach(() => backend.socket.sendMessage({ type: 'configuration.changed', siteId: 'site-1' })),
  );
  await advanceTime(1000);

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
  expect(backend.http.getRequests(getSiteTree)).toHaveLength(initialRequestCount + 1);
});

test('a reload that fails is repeated while the socket stays live', async () => {
  const { backend } = await renderInSite(<SiteProbe />);
  backend.data.tags = [buildTag({ name: 'Renamed' })];
  backend.http.mode = 'unreachable';
  act(() => backend.socket.sendMessage({ type: 'configuration.changed', siteId: 'site-1' }));
  await advanceTime(1000);

  backend.http.mode = 'reachable';
  await advanceTime(20_000);

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('a late confirmation of an earlier command leaves the newer one open', async () => {
  const backend = new FakeBackend({ commands: [buildCommand({ id: 'newer' })] });
  await renderInSite(<SiteProbe />, { backend });

  act(() =>
    backend.socket.sendMessage({
      type: 'command.state',
      command: buildCommand({ id: 'earlier', state: 'timedOut' }),
    }),
  );

  expect(screen.getByText('command newer')).toBeOnTheScreen();
});

test('a subscription that the server ends disables controls until it is renewed', async () => {
  const { backend } = await renderInSite(<SiteProbe />);

  act(() => backend.socket.sendMessage({ type: 'refusal', code: 'notFound', reason: 'No access.' }));
  expect(screen.getByText('connecting')).toBeOnTheScreen();
  await advanceTime(20_000);

  expect(screen.getByText('online')).toBeOnTheScreen();
});
