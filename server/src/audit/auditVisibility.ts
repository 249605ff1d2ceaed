import { type Principal, resolvePermissions } from '../access/permissions.js';

export type AuditVisibility =
  | { kind: 'organization' }
  | { kind: 'site'; siteId: string; excludedSectionIds: string[] }
  | { kind: 'sections'; siteId: string; sectionIds: string[] };

/** Whole-site access is expressed by exclusion, so that it covers the entries of deleted sections too. */
export function resolveAuditVisibility(principal: Principal, siteId: string): AuditVisibility {
  const canRead = (sectionId: string | null): boolean =>
    resolvePermissions(principal, { siteId, sectionId }).canReport;
  const grantedSectionIds = principal.grants.flatMap((grant) =>
    grant.siteId === siteId ? (grant.sectionId ?? []) : [],
  );
  return canRead(null)
    ? { kind: 'site', siteId, excludedSectionIds: grantedSectionIds.filter((id) => !canRead(id)) }
    : { kind: 'sections', siteId, sectionIds: grantedSectionIds.filter(canRead) };
}
