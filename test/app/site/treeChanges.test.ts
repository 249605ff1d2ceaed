import { applyTreeChanges } from '../../../src/app/site/treeChanges';
import type { SiteTree, TreeChanges } from '../../../src/protocol/generated';
import { buildDevice, buildTag } from '../../fakes/builders';

const TREE: SiteTree = {
  version: 'version-1',
  sections: [],
  devices: [buildDevice({ id: 'first' }), buildDevice({ id: 'second' })],
  tags: [
    buildTag({ id: 'a', deviceId: 'first' }),
    buildTag({ id: 'b', deviceId: 'first' }),
    buildTag({ id: 'c', deviceId: 'second' }),
  ],
};
const NO_CHANGES: TreeChanges = { version: 'version-2', devices: [], tags: [], deletedTagIds: [] };

test('an edited tag keeps its position', () => {
  const editedTag = buildTag({ id: 'a', deviceId: 'first', name: 'Renamed' });

  const { tags } = applyTreeChanges(TREE, { ...NO_CHANGES, tags: [editedTag] });

  expect(tags).toEqual([editedTag, ...TREE.tags.slice(1)]);
});

test('an added tag follows its device’s last tag', () => {
  const { tags } = applyTreeChanges(TREE, {
    ...NO_CHANGES,
    tags: [buildTag({ id: 'd', deviceId: 'first' })],
  });

  expect(tags.map(({ id }) => id)).toEqual(['a', 'b', 'd', 'c']);
});

test('a deletion removes the tag and updates its device', () => {
  const device = buildDevice({ id: 'second', tagCount: 0 });

  const tree = applyTreeChanges(TREE, { ...NO_CHANGES, devices: [device], deletedTagIds: ['c'] });

  expect(tree).toMatchObject({ devices: [{ id: 'first' }, device], tags: [{ id: 'a' }, { id: 'b' }] });
});
