import type { NewAuditEntry } from '../audit/writeAuditEntries.js';
import type { ScopeChange } from './grantRules.js';

/** One entry per scope, so that a section's readers see the changes to that section and no others. */
export function createGrantAuditEntries(
  entry: Pick<NewAuditEntry, 'actor' | 'action' | 'target'>,
  siteId: string,
  changes: readonly ScopeChange[],
): NewAuditEntry[] {
  return changes.map(({ sectionId, previousRoles, roles }) => ({
    ...entry,
    scope: { siteId, sectionId },
    before: previousRoles.length > 0 ? { roles: previousRoles } : undefined,
    after: roles.length > 0 ? { roles } : undefined,
  }));
}
