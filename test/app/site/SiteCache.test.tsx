import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSiteTree } from '../../../src/app';
import { getDashboard, getSiteTree, getTreeChanges, type TreeChanges } from '../../../src/protocol/generated';
import { buildTag } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { advanceTime, renderInSite } from '../../support/renderApp';

const NO_CHANGES: TreeChanges = { version: 'version-2', devices: [], tags: [], deletedTagIds: [] };
const RENAMED_TAG = buildTag({ id: 'tag-2', name: 'Renamed', version: 2 });

function TagNames() {
  return (
    <Text>
      {useSiteTree()
        .tree?.tags.map(({ name }) => name)
        .join(', ')}
    </Text>
  );
}

/** `tag-1` is on the watchlist, and `tag-2` only in the tree. */
async function renderTagNames() {
  const backend = new FakeBackend({
    tags: [buildTag({ name: 'Pressure' }), buildTag({ id: 'tag-2', name: 'Flow' })],
    watchlistTagIds: ['tag-1'],
  });
  const { adapters, services } = await renderInSite(<TagNames />, { backend });
  await screen.findByText('Pressure, Flow');
  const countRequests = () => ({
    dashboard: backend.http.getRequests(getDashboard).length,
    tree: backend.http.getRequests(getSiteTree).length,
  });
  const announceTagChange = async (tagId: string, changes: Partial<TreeChanges>) => {
    backend.http.setHandler(getTreeChanges, () => ({ changes: { ...NO_CHANGES, ...changes } }));
    act(() => backend.socket.sendMessage({ type: 'configuration.changed', siteId: 'site-1', tagId }));
    await advanceTime(1000);
  };
  const reconnectSocket = async () => {
    act(() => adapters.network.setConnected(false));
    act(() => adapters.network.setConnected(true));
    await advanceTime(1000);
  };
  return { backend, services, countRequests, announceTagChange, reconnectSocket };
}

test('an edit of one tag loads neither the tree nor the dashboard', async () => {
  const { countRequests, announceTagChange } = await renderTagNames();
  const initialCounts = countRequests();

  await announceTagChange('tag-2', { tags: [RENAMED_TAG] });

  expect(screen.getByText('Pressure, Renamed')).toBeOnTheScreen();
  expect(countRequests()).toEqual(initialCounts);
});

test('a change to a tag of the dashboard loads the dashboard too', async () => {
  const { countRequests, announceTagChange } = await renderTagNames();
  const initialCounts = countRequests();

  await announceTagChange('tag-1', { deletedTagIds: ['tag-1'] });

  expect(countRequests()).toEqual({ ...initialCounts, dashboard: initialCounts.dashboard + 1 });
});

test('a change during a dashboard request loads the dashboard again', async () => {
  const { backend, services, countRequests, announceTagChange } = await renderTagNames();
  backend.http.setHandler(getDashboard, () => new Promise(() => undefined));
  void services.siteCache.reloadDashboard();
  await advanceTime(100);
  const initialCounts = countRequests();

  await announceTagChange('tag-2', { tags: [RENAMED_TAG] });

  expect(countRequests().dashboard).toBe(initialCounts.dashboard + 1);
});

test('each request for changes names the version of the previous response', async () => {
  const { backend, announceTagChange } = await renderTagNames();

  await announceTagChange('tag-2', { tags: [RENAMED_TAG] });
  await announceTagChange('tag-2', { version: 'version-3' });

  const versions = backend.http.getRequests(getTreeChanges).map(({ query }) => query.get('since'));
  expect(versions).toEqual(['version-1', 'version-2']);
});

test('a reconnection applies a missed change without loading the tree', async () => {
  const { backend, countRequests, reconnectSocket } = await renderTagNames();
  const initialCounts = countRequests();
  backend.http.setHandler(getTreeChanges, () => ({ changes: { ...NO_CHANGES, tags: [RENAMED_TAG] } }));

  await reconnectSocket();

  expect(screen.getByText('Pressure, Renamed')).toBeOnTheScreen();
  expect(countRequests().tree).toBe(initialCounts.tree);
});

test('a reconnection loads the tree when its version is outdated', async () => {
  const { backend, reconnectSocket } = await renderTagNames();
  backend.data.tags = [RENAMED_TAG];

  await reconnectSocket();

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('a changed tree is stored for offline use when the connection ends', async () => {
  const { backend, services, announceTagChange } = await renderTagNames();
  await announceTagChange('tag-2', { tags: [RENAMED_TAG] });
  backend.socket.mode = 'unreachable';

  act(() => backend.socket.closeSockets());

  const storedTree = await services.offlineCache.getTreeRecord('site-1').read();
  expect(storedTree?.tags.map(({ name }) => name)).toEqual(['Pressure', 'Renamed']);
});
