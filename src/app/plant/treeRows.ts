import type { Device, Section, SiteTree, Tag } from '../../protocol/generated';
import { createSearchMatcher } from '../formatting';

/** Up to this many tags, every device starts expanded. Beyond it, only the first does. */
const MAX_FULLY_EXPANDED_TAG_COUNT = 20;

export interface SiblingPosition {
  readonly index: number;
  readonly count: number;
}

type RowContent =
  | { readonly type: 'section'; readonly section: Section; readonly position: SiblingPosition }
  | {
      readonly type: 'device';
      readonly device: Device;
      readonly position: SiblingPosition;
      readonly isExpanded: boolean;
    }
  | { readonly type: 'tag'; readonly tag: Tag; readonly position: SiblingPosition }
  | { readonly type: 'noTags'; readonly device: Device }
  | { readonly type: 'addTag'; readonly device: Device; readonly tagCount: number }
  | { readonly type: 'noDevices'; readonly section: Section };

/** One line of the virtualised tree. A section's lines form a card, from its first to its last. */
export type TreeRow = RowContent & { readonly key: string; isFirstInCard?: boolean; isLastInCard?: boolean };

export interface TreeView {
  readonly query: string;
  /** The user's choices, by device id. */
  readonly expansion: ReadonlyMap<string, boolean>;
}

function groupByParent<Item>(
  items: readonly Item[],
  getParentId: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getParentId(item));
    if (group) group.push(item);
    else groups.set(getParentId(item), [item]);
  }
  return groups;
}

function listTagRows(path: string, tags: readonly Tag[], isMatch: (text: string) => boolean): TreeRow[] {
  return tags.flatMap((tag, index): TreeRow[] =>
    isMatch(`${path} ${tag.name} ${tag.address ?? ''}`)
      ? [{ type: 'tag', key: tag.id, tag, position: { index, count: tags.length } }]
      : [],
  );
}

/** Flattens the tree. A search matches the section, device and tag names together, and tag addresses. */
export function buildTreeRows(tree: SiteTree, view: TreeView): TreeRow[] {
  const query = view.query.trim();
  const isMatch = query === '' ? () => true : createSearchMatcher(query);
  const devicesBySectionId = groupByParent(tree.devices, (device) => device.sectionId);
  const tagsByDeviceId = groupByParent(tree.tags, (tag) => tag.deviceId);
  const isExpandedByDefault = (device: Device): boolean =>
    query !== '' || tree.tags.length <= MAX_FULLY_EXPANDED_TAG_COUNT || device === tree.devices[0];

  const listDeviceRows = (section: Section, device: Device, position: SiblingPosition): TreeRow[] => {
    const path = `${section.name} ${device.name}`;
    const tagRows = listTagRows(path, tagsByDeviceId.get(device.id) ?? [], isMatch);
    if (tagRows.length === 0 && !isMatch(path)) return [];
    const isExpanded = view.expansion.get(device.id) ?? isExpandedByDefault(device);
    const deviceRow: TreeRow = { type: 'device', key: device.id, device, position, isExpanded };
    if (!isExpanded) return [deviceRow];
    if (tagRows.length === 0) return [deviceRow, { type: 'noTags', key: `${device.id}:empty`, device }];
    if (query !== '' || !device.permissions.canConfigure) return [deviceRow, ...tagRows];
    return [
      deviceRow,
      ...tagRows,
      { type: 'addTag', key: `${device.id}:add`, device, tagCount: tagRows.length },
    ];
  };

  return tree.sections.flatMap((section, sectionIndex): TreeRow[] => {
    const devices = devicesBySectionId.get(section.id) ?? [];
    const cardRows = devices.flatMap((device, index) =>
      listDeviceRows(section, device, { index, count: devices.length }),
    );
    if (devices.length === 0 && isMatch(section.name)) {
      cardRows.push({ type: 'noDevices', key: `${section.id}:empty`, section });
    }
    const [firstRow, lastRow] = [cardRows[0], cardRows[cardRows.length - 1]];
    if (!firstRow || !lastRow) return [];
    firstRow.isFirstInCard = true;
    lastRow.isLastInCard = true;
    const position = { index: sectionIndex, count: tree.sections.length };
    return [{ type: 'section', key: section.id, section, position }, ...cardRows];
  });
}
