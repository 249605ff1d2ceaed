import type { Grant, Role } from '../access/accessSchemas.js';
import { type Principal, resolvePermissions } from '../access/permissions.js';

export interface ScopeChange {
  readonly sectionId: string | null;
  readonly previousRoles: Role[];
  readonly roles: Role[];
}

export function canManageGrant(
  principal: Principal,
  siteId: string,
  { sectionId }: Pick<Grant, 'sectionId'>,
): boolean {
  return resolvePermissions(principal, { siteId, sectionId }).canManageUsers;
}

export function canManageAllGrants(principal: Principal, siteId: string, grants: readonly Grant[]): boolean {
  return grants.every((grant) => canManageGrant(principal, siteId, grant));
}

/** A whole-site grant also applies to a section manager's section, so they see it but cannot change it. */
export function canViewGrant(principal: Principal, siteId: string, grant: Grant): boolean {
  return grant.sectionId === null || canManageGrant(principal, siteId, grant);
}

export function deduplicateGrants(grants: readonly Grant[]): Grant[] {
  return [
    ...new Map(grants.map(({ sectionId, role }) => [`${sectionId} ${role}`, { sectionId, role }])).values(),
  ];
}

function listRoles(grants: readonly Grant[], sectionId: string | null): Role[] {
  return [...new Set(grants.filter((grant) => grant.sectionId === sectionId).map(({ role }) => role))].sort();
}

/** One entry for each scope whose roles differ. Order and duplicates are ignored. */
export function compareGrants(previousGrants: readonly Grant[], grants: readonly Grant[]): ScopeChange[] {
  const sectionIds = new Set([...previousGrants, ...grants].map(({ sectionId }) => sectionId));
  return [...sectionIds]
    .map((sectionId) => ({
      sectionId,
      previousRoles: listRoles(previousGrants, sectionId),
      roles: listRoles(grants, sectionId),
    }))
    .filter(({ previousRoles, roles }) => previousRoles.join() !== roles.join());
}
