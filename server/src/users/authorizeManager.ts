import type { Grant } from '../access/accessSchemas.js';
import { requirePermission } from '../access/authorize.js';
import type { Actor } from '../access/permissions.js';
import { createForbiddenError, createValidationError } from '../http/ApiError.js';
import type { CatalogSite } from '../plant/catalogTypes.js';
import type { Services } from '../services.js';
import { canManageAllGrants } from './grantRules.js';

export function isAdministrator(actor: Actor): boolean {
  return actor.organizationRole === 'administrator';
}

export function requireAdministrator(actor: Actor): void {
  if (!isAdministrator(actor)) throw createForbiddenError('Only an administrator can do this.');
}

/** The site, if `actor` manages users on it or on at least one of its sections. */
export function requireManagedSite({ authorizer }: Services, actor: Actor, siteId: string): CatalogSite {
  const site = authorizer.requireSite(actor, siteId);
  if (authorizer.listSections(actor, site, 'canManageUsers').length === 0) {
    requirePermission(actor, { siteId, sectionId: null }, 'canManageUsers');
  }
  return site;
}

export function filterExistingGrants(site: CatalogSite, grants: readonly Grant[]): Grant[] {
  const sectionIds = new Set(site.sections.map(({ id }) => id));
  return grants.filter(({ sectionId }) => sectionId === null || sectionIds.has(sectionId));
}

export function requireAssignableGrants(actor: Actor, site: CatalogSite, grants: readonly Grant[]): void {
  // Checked first, so that a section manager cannot distinguish a hidden section from an absent one.
  if (!canManageAllGrants(actor, site.id, grants)) {
    throw createForbiddenError('You can only give roles in the sections that you manage.');
  }
  if (filterExistingGrants(site, grants).length < grants.length) {
    throw createValidationError({ grants: 'One of these sections no longer exists.' });
  }
}

/** Stops a manager from giving themselves control of the plant. */
export function rejectSelfChange(actor: Actor, isSelf: boolean): void {
  if (isSelf && !isAdministrator(actor)) {
    throw createForbiddenError('You can’t change your own roles. Ask another manager or an administrator.');
  }
}
