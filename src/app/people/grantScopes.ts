import type { Grant, Role, Section, Site } from '../../protocol/generated';
import { formatRoles, ROLES } from '../site/siteLabels';

const WHOLE_SITE_LABEL = 'Whole site';

export interface GrantScope {
  readonly sectionId: string | null;
  readonly label: string;
}

/** The scopes on which the server lets the signed-in user assign roles. */
export function listManagedScopes(site: Site, sections: readonly Section[]): GrantScope[] {
  const sectionScopes = sections
    .filter(({ permissions }) => permissions.canManageUsers)
    .map(({ id, name }) => ({ sectionId: id, label: name }));
  return site.permissions.canManageUsers
    ? [{ sectionId: null, label: WHOLE_SITE_LABEL }, ...sectionScopes]
    : sectionScopes;
}

export function listScopeRoles(grants: readonly Grant[], sectionId: string | null): Role[] {
  return ROLES.filter((role) => grants.some((grant) => grant.sectionId === sectionId && grant.role === role));
}

/** The grants on `scopes`, in a fixed order, so that two equal selections compare equal. */
export function selectScopeGrants(grants: readonly Grant[], scopes: readonly GrantScope[]): Grant[] {
  return scopes.flatMap(({ sectionId }) =>
    listScopeRoles(grants, sectionId).map((role) => ({ sectionId, role })),
  );
}

export function replaceScopeRoles(
  grants: readonly Grant[],
  sectionId: string | null,
  roles: readonly Role[],
): Grant[] {
  return [
    ...grants.filter((grant) => grant.sectionId !== sectionId),
    ...roles.map((role) => ({ sectionId, role })),
  ];
}

/** `Engineer · Operator in Pump hall` */
export function formatGrants(grants: readonly Grant[], sections: readonly Section[]): string {
  const sectionTexts = sections.map(({ id, name }) => {
    const roles = listScopeRoles(grants, id);
    return roles.length > 0 ? `${formatRoles(roles)} in ${name}` : '';
  });
  return [formatRoles(listScopeRoles(grants, null)), ...sectionTexts].filter(Boolean).join(' · ');
}
