import { sql } from 'kysely';
import type { Scope } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import type { AuditAction } from './auditActions.js';

export interface NewAuditEntry {
  /** Null for what the server does by itself. */
  actor: { userId: string; displayName: string } | null;
  /** Decides who may read the entry. Null for changes to the organisation. */
  scope: Scope | null;
  action: AuditAction;
  target: { id: string; name: string };
  /** Flat objects under the API's field names. Never credentials. */
  before?: object;
  after?: object;
}

/** `transaction` must be the one that makes the change, so that both are stored or neither is. */
export async function writeAuditEntries(
  transaction: Database,
  entries: readonly NewAuditEntry[],
): Promise<void> {
  const rows = entries.map(({ actor, scope, action, target, before, after }) => ({
    user_id: actor?.userId,
    user_name: actor?.displayName,
    site_id: scope?.siteId,
    section_id: scope?.sectionId,
    action,
    target: target.id,
    target_name: target.name,
    before,
    after,
  }));
  const columns = sql`user_id, user_name, site_id, section_id, action, target, target_name, before, after`;
  // One JSON parameter, because a statement takes at most 65,535 and a bulk change has more values.
  await sql`
    insert into audit_entries (${columns})
    select ${columns} from jsonb_populate_recordset(null::audit_entries, ${JSON.stringify(rows)})
  `.execute(transaction);
}

export function writeAuditEntry(transaction: Database, entry: NewAuditEntry): Promise<void> {
  return writeAuditEntries(transaction, [entry]);
}
