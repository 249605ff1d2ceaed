import type { OrganizationRole, Permissions, Role, RoleGrant } from './accessSchemas.js';

/** What permission resolution needs to know of a user. */
export interface Principal {
  readonly organizationRole: OrganizationRole | null;
  readonly grants: readonly Omit<RoleGrant, 'userId'>[];
}

/** The signed-in user of a request or a socket. */
export interface Actor extends Principal {
  readonly userId: string;
  readonly displayName: string;
  readonly email: string;
  readonly sessionId: string;
  readonly accessExpiresAtMs: number;
}

/** A section, or with `sectionId: null` the whole site. Devices, tags, alarms and commands all fit. */
export interface Scope {
  readonly siteId: string;
  readonly sectionId: string | null;
}

function listGrantedRoles(principal: Principal, siteId: string, sectionId: string | null): Role[] {
  return principal.grants
    .filter((grant) => grant.siteId === siteId && grant.sectionId === sectionId)
    .map((grant) => grant.role);
}

/** Grants on a section replace the site's operator and engineer grants there. A site manager stays a manager. */
export function resolveRoles(principal: Principal, { siteId, sectionId }: Scope): Role[] {
  const siteRoles = listGrantedRoles(principal, siteId, null);
  if (principal.organizationRole === 'administrator') siteRoles.push('manager');

  const sectionRoles = sectionId === null ? [] : listGrantedRoles(principal, siteId, sectionId);
  if (sectionRoles.length === 0) return siteRoles;
  return siteRoles.includes('manager') ? [...sectionRoles, 'manager'] : sectionRoles;
}

export function getRolePermissions(roles: readonly Role[]): Permissions {
  const isEngineer = roles.includes('engineer');
  const isManager = roles.includes('manager');
  return {
    canOperate: isEngineer || roles.includes('operator'),
    canConfigure: isEngineer,
    canReport: isEngineer || isManager,
    canManageUsers: isManager,
  };
}

export function resolvePermissions(principal: Principal, scope: Scope): Permissions {
  return getRolePermissions(resolveRoles(principal, scope));
}

export function canViewScope(principal: Principal, scope: Scope): boolean {
  return resolveRoles(principal, scope).length > 0;
}

/** A grant on any one section makes its site visible. */
export function canViewSite(principal: Principal, siteId: string): boolean {
  return (
    principal.organizationRole === 'administrator' ||
    principal.grants.some((grant) => grant.siteId === siteId)
  );
}

/** The roles that the user receives on a site they create. Empty if they may not create one. */
export function listSiteCreatorRoles({ organizationRole, grants }: Principal): Role[] {
  const roles = new Set(
    grants
      .filter((grant) => grant.sectionId === null && grant.role !== 'operator')
      .map((grant) => grant.role),
  );
  if (organizationRole) roles.add(organizationRole === 'engineer' ? 'engineer' : 'manager');
  return [...roles];
}
