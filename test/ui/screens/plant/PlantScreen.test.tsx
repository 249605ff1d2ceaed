import { act, fireEvent, screen } from '@testing-library/react-native';
import { moveTag } from '../../../../src/protocol/generated';
import {
  buildDevice,
  buildSection,
  buildSite,
  buildTag,
  buildUser,
  MANAGER_PERMISSIONS,
  OPERATOR_PERMISSIONS,
} from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { advanceTime, renderApp } from '../../../support/renderApp';

const route = { name: 'Site', params: { siteId: 'site-1', screen: 'Plant' } } as const;

test('a tag’s row shows its live value', async () => {
  const { backend } = await renderApp({ route });

  act(() => backend.socket.replayReadings({ value: 6.3 }));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: /Outlet pressure, 6.3 bar/ })).toBeOnTheScreen();
});

test('an offline device shows the cause', async () => {
  const device = buildDevice({ online: false, offlineCause: 'The device doesn’t answer.' });

  await renderApp({ route, backend: new FakeBackend({ devices: [device] }) });

  expect(screen.getByText('The device doesn’t answer.')).toBeOnTheScreen();
});

test('a device that goes offline shows the cause at once', async () => {
  const { backend } = await renderApp({ route });

  act(() =>
    backend.socket.sendMessage({
      type: 'device.online',
      deviceId: 'device-1',
      online: false,
      lastSeen: null,
      offlineSince: null,
      offlineCause: 'The device doesn’t answer.',
    }),
  );

  expect(screen.getByText('The device doesn’t answer.')).toBeOnTheScreen();
});

test('a device is not shown as online while the app is still connecting', async () => {
  const { backend, adapters } = await renderApp({ route });
  act(() => adapters.appState.setForeground(false));
  backend.socket.mode = 'silent';

  act(() => adapters.appState.setForeground(true));
  await advanceTime(100);

  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test('only a few of 10,000 tags are rendered', async () => {
  const tags = Array.from({ length: 10_000 }, (_, index) =>
    buildTag({ id: `tag-${index}`, name: `Sensor ${index}` }),
  );

  await renderApp({ route, backend: new FakeBackend({ tags }) });

  expect(screen.getAllByText(/^Sensor \d+$/).length).toBeLessThan(100);
});

test('“Add a device” on a site without sections asks for a section first', async () => {
  await renderApp({ route, backend: new FakeBackend({ sections: [], devices: [], tags: [] }) });

  fireEvent.press(screen.getByRole('button', { name: 'Add a device' }));
  await advanceTime(500);

  expect(screen.getByText('New section')).toBeOnTheScreen();
});

function createManagedEmptySite(user = buildUser()) {
  const sites = [buildSite({ permissions: MANAGER_PERMISSIONS })];
  return new FakeBackend({ user, sites, sections: [], devices: [], tags: [] });
}

test('an empty site leads its manager to inviting an engineer', async () => {
  await renderApp({ route, backend: createManagedEmptySite() });

  fireEvent.press(screen.getByRole('button', { name: 'Invite an engineer' }));
  await advanceTime(500);

  expect(screen.getByText('Invite someone')).toBeOnTheScreen();
});

test.each([
  { organizationRole: 'administrator', buttonCount: 1 },
  { organizationRole: 'manager', buttonCount: 0 },
] as const)(
  'an empty site has $buttonCount “Change my roles” for the $organizationRole',
  async ({ organizationRole, buttonCount }) => {
    await renderApp({ route, backend: createManagedEmptySite(buildUser({ organizationRole })) });

    expect(screen.queryAllByRole('button', { name: 'Change my roles' })).toHaveLength(buttonCount);
  },
);

test('an operator is offered no edit', async () => {
  const permissions = OPERATOR_PERMISSIONS;
  const backend = new FakeBackend({
    sites: [buildSite({ permissions })],
    sections: [buildSection({ permissions })],
    devices: [buildDevice({ permissions })],
    tags: [],
  });

  await renderApp({ route, backend });

  expect(screen.getByText('No tags yet')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Add|Edit section|Reorder)/ })).toEqual([]);
});

test('offline, edits are disabled and the device’s state is unknown', async () => {
  const { adapters } = await renderApp({ route });

  act(() => adapters.network.setConnected(false));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Add device to Pump hall' })).toBeDisabled();
  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test('moving a tag down sends its new index', async () => {
  const backend = new FakeBackend({ tags: [buildTag(), buildTag({ id: 'tag-2', name: 'Outlet flow' })] });
  backend.http.setHandler(moveTag, () => undefined);
  await renderApp({ route, backend });

  fireEvent.press(screen.getByRole('button', { name: 'Reorder' }));
  fireEvent.press(screen.getByRole('button', { name: 'Move Outlet pressure down' }));
  await advanceTime(100);

  expect(backend.http.getRequests(moveTag)).toMatchObject([{ path: { tagId: 'tag-1' }, body: { index: 1 } }]);
});
