import { createHash } from 'node:crypto';
import type { Principal } from '../access/permissions.js';
import type { Services } from '../services.js';
import type { CatalogSite } from './catalogTypes.js';
import type { Section, SiteTree, TreeChanges } from './plantSchemas.js';
import { describeDevice, describeSection, describeTag } from './plantViews.js';

// A tree's version is `BASE.CHANGE_COUNT`. Trees with one base differ only by the tags in the site's change log.

/** `sections` carry the user's permissions, from which those of every device and tag follow. */
function computeVersionBase({ changeLog }: CatalogSite, sections: readonly Section[]): string {
  return createHash('sha256')
    .update(JSON.stringify([changeLog.id, sections]))
    .digest('base64url');
}

function formatVersion(base: string, { changeLog }: CatalogSite): string {
  return `${base}.${changeLog.changedTags.length}`;
}

export function describeTree(services: Services, principal: Principal, site: CatalogSite): SiteTree {
  const visibleSections = services.authorizer.listSections(principal, site);
  const sections = visibleSections.map((section) => describeSection(principal, section));
  const devices = visibleSections.flatMap((section) => section.devices);
  return {
    version: formatVersion(computeVersionBase(site, sections), site),
    sections,
    devices: devices.map((device) => describeDevice(services, principal, device)),
    tags: devices.flatMap((device) => device.tags).map((tag) => describeTag(services, principal, tag)),
  };
}

/** Null unless the tree of `sinceVersion` differs from the current one by single-tag changes only. */
export function describeTreeChanges(
  services: Services,
  principal: Principal,
  site: CatalogSite,
  sinceVersion: string,
): TreeChanges | null {
  const { authorizer, catalog } = services;
  const sections = authorizer
    .listSections(principal, site)
    .map((section) => describeSection(principal, section));
  const base = computeVersionBase(site, sections);
  const [, sinceBase, sinceCount] = /^(.+)\.(\d+)$/.exec(sinceVersion) ?? [];
  const { changedTags } = site.changeLog;
  if (sinceBase !== base || Number(sinceCount) > changedTags.length) return null;

  const sectionIds = new Set(sections.map(({ id }) => id));
  const changes = changedTags.slice(Number(sinceCount)).filter(({ sectionId }) => sectionIds.has(sectionId));
  const tagIds = [...new Set(changes.map(({ id }) => id))];
  const deviceIds = [...new Set(changes.map(({ deviceId }) => deviceId))];
  return {
    version: formatVersion(base, site),
    devices: deviceIds
      .flatMap((id) => catalog.getDevice(id) ?? [])
      .map((device) => describeDevice(services, principal, device)),
    tags: tagIds
      .flatMap((id) => catalog.getTag(id) ?? [])
      .map((tag) => describeTag(services, principal, tag)),
    deletedTagIds: tagIds.filter((id) => !catalog.getTag(id)),
  };
}
