import type { SiteTree, Tag, TreeChanges } from '../../protocol/generated';

/** The tree of `changes.version`. `tree` must be the one whose version was sent as `since`. */
export function applyTreeChanges(tree: SiteTree, changes: TreeChanges): SiteTree {
  const { version } = changes;
  if (changes.tags.length === 0 && changes.deletedTagIds.length === 0) return { ...tree, version };

  // A Map keeps a replaced entry's position and appends a new one.
  const tagsById = new Map([...tree.tags, ...changes.tags].map((tag) => [tag.id, tag]));
  for (const tagId of changes.deletedTagIds) tagsById.delete(tagId);
  const devicesById = new Map([...tree.devices, ...changes.devices].map((device) => [device.id, device]));
  const tagsByDeviceId = new Map(tree.devices.map(({ id }): [string, Tag[]] => [id, []]));
  for (const tag of tagsById.values()) tagsByDeviceId.get(tag.deviceId)?.push(tag);
  return { ...tree, version, devices: [...devicesById.values()], tags: [...tagsByDeviceId.values()].flat() };
}
