import { buildTreeRows } from '../../../src/app/plant/treeRows';
import type { SiteTree } from '../../../src/protocol/generated';
import { buildDevice, buildSection, buildTag, OPERATOR_PERMISSIONS } from '../../fakes/builders';

const TREE: SiteTree = {
  sections: [buildSection(), buildSection({ id: 'section-2', name: 'Dosing room' })],
  devices: [buildDevice(), buildDevice({ id: 'device-2', sectionId: 'section-2', name: 'Dosing skid' })],
  tags: [buildTag(), buildTag({ id: 'tag-2', deviceId: 'device-2', name: 'Chlorine', address: '30007' })],
};

function listKeys(tree: SiteTree, query = '', expansion = new Map<string, boolean>()) {
  return buildTreeRows(tree, { query, expansion }).map((row) => row.key);
}

test('a small site starts fully expanded', () => {
  expect(listKeys(TREE)).toEqual([
    'section-1',
    'device-1',
    'tag-1',
    'device-1:add',
    'section-2',
    'device-2',
    'tag-2',
    'device-2:add',
  ]);
});

test('a large site starts with only its first device expanded', () => {
  const tags = Array.from({ length: 30 }, (_, index) =>
    buildTag({ id: `extra-${index}`, deviceId: 'device-2' }),
  );

  expect(listKeys({ ...TREE, tags: [...TREE.tags, ...tags] })).toEqual([
    'section-1',
    'device-1',
    'tag-1',
    'device-1:add',
    'section-2',
    'device-2',
  ]);
});

test('a device that the user may not configure has no row for adding a tag', () => {
  const devices = [buildDevice({ permissions: OPERATOR_PERMISSIONS })];

  expect(listKeys({ ...TREE, devices })).not.toContain('device-1:add');
});

test('a collapsed device hides its tags', () => {
  expect(listKeys(TREE, '', new Map([['device-1', false]]))).not.toContain('tag-1');
});

test.each(['chlor', 'skid', 'dosing chlorine', '30007'])(
  'the search “%s” keeps the match with its parents',
  (query) => {
    expect(listKeys(TREE, query)).toEqual(['section-2', 'device-2', 'tag-2']);
  },
);

test('an empty device and an empty section each get a line that says so', () => {
  const tree = { sections: TREE.sections, devices: [buildDevice()], tags: [] };

  const rows = buildTreeRows(tree, { query: '', expansion: new Map() });

  expect(rows.map((row) => row.type)).toEqual(['section', 'device', 'noTags', 'section', 'noDevices']);
});
