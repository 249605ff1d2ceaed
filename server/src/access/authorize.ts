import { createForbiddenError, createNotFoundError } from '../http/ApiError.js';
import type { CatalogDevice, CatalogSection, CatalogSite, CatalogTag } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Permissions } from './accessSchemas.js';
import { canViewScope, canViewSite, type Principal, resolvePermissions, type Scope } from './permissions.js';

export type PermissionName = keyof Permissions;

const REFUSAL_REASONS: Record<PermissionName, string> = {
  canOperate: 'You need the operator or engineer role here to do this.',
  canConfigure: 'You need the engineer role here to do this.',
  canReport: 'You need the engineer or manager role here to do this.',
  canManageUsers: 'You need the manager role here to do this.',
};

export function requirePermission(principal: Principal, scope: Scope, permission: PermissionName): void {
  if (!resolvePermissions(principal, scope)[permission])
    throw createForbiddenError(REFUSAL_REASONS[permission]);
}

/** Looks objects up for one user: 404 if absent or not visible, 403 if visible without `permission`. */
export class Authorizer {
  constructor(private readonly catalog: PlantCatalog) {}

  /** `permission` must be held on the whole site. */
  requireSite(principal: Principal, siteId: string, permission?: PermissionName): CatalogSite {
    const site = this.catalog.getSite(siteId);
    if (!site || !canViewSite(principal, siteId)) throw createNotFoundError('site');
    if (permission) requirePermission(principal, { siteId, sectionId: null }, permission);
    return site;
  }

  requireSection(principal: Principal, sectionId: string, permission?: PermissionName): CatalogSection {
    const section = this.catalog.getSection(sectionId);
    if (!section) throw createNotFoundError('section');
    requireScope(principal, { siteId: section.siteId, sectionId }, 'section', permission);
    return section;
  }

  requireDevice(principal: Principal, deviceId: string, permission?: PermissionName): CatalogDevice {
    return requireScope(principal, this.catalog.getDevice(deviceId), 'device', permission);
  }

  requireTag(principal: Principal, tagId: string, permission?: PermissionName): CatalogTag {
    return requireScope(principal, this.catalog.getTag(tagId), 'tag', permission);
  }

  listVisibleSites(principal: Principal): CatalogSite[] {
    return this.catalog.listSites().filter((site) => canViewSite(principal, site.id));
  }

  /** The site's visible sections, or only those in which the user holds `permission`. */
  listSections(principal: Principal, site: CatalogSite, permission?: PermissionName): CatalogSection[] {
    return site.sections.filter((section) => {
      const scope = { siteId: site.id, sectionId: section.id };
      return permission ? resolvePermissions(principal, scope)[permission] : canViewScope(principal, scope);
    });
  }
}

/** The same check for any object that belongs to a section, such as an alarm or a command. */
export function requireScope<Target extends Scope>(
  principal: Principal,
  target: Target | undefined,
  objectName: string,
  permission?: PermissionName,
): Target {
  if (!target || !canViewScope(principal, target)) throw createNotFoundError(objectName);
  if (permission) requirePermission(principal, target, permission);
  return target;
}
