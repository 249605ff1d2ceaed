import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { AuditAction } from './auditActions.js';
import { listCategoryActions } from './auditCategories.js';
import type { AuditFilter, AuditValues, StoredAuditEntry } from './auditSchemas.js';
import type { AuditVisibility } from './auditVisibility.js';

interface AuditSelection extends AuditFilter {
  visibility: AuditVisibility;
  /** The sequence number of the last entry of the previous page. */
  cursor?: string;
  limit: number;
}

/** The sequence numbers of the matching entries, newest first. */
export async function selectAuditSequences(database: Database, selection: AuditSelection): Promise<string[]> {
  const { visibility, category, sectionId, userId, from, to, cursor, limit } = selection;
  let query = database.selectFrom('auditEntries').select('sequence');

  if (visibility.kind === 'organization') query = query.where('siteId', 'is', null);
  else query = query.where('siteId', '=', visibility.siteId);
  if (visibility.kind === 'sections') query = query.where('sectionId', 'in', visibility.sectionIds);
  if (visibility.kind === 'site' && visibility.excludedSectionIds.length > 0) {
    query = query.where((where) =>
      where('sectionId', 'is', null).or('sectionId', 'not in', visibility.excludedSectionIds),
    );
  }

  if (category) query = query.where('action', 'in', listCategoryActions(category));
  if (sectionId) query = query.where('sectionId', '=', sectionId);
  if (userId) query = query.where('userId', '=', userId);
  if (from !== undefined) query = query.where('ts', '>=', new Date(from));
  if (to !== undefined) query = query.where('ts', '<', new Date(to));
  // The cursor's time is read in SQL, because a JavaScript date would lose its microseconds.
  if (cursor)
    query = query.where(
      sql<boolean>`(ts, sequence) < ((select ts from audit_entries where sequence = ${cursor}), ${cursor})`,
    );

  const rows = await query.orderBy('ts', 'desc').orderBy('sequence', 'desc').limit(limit).execute();
  return rows.map(({ sequence }) => sequence);
}

export async function selectAuditEntries(
  database: Database,
  sequences: readonly string[],
): Promise<StoredAuditEntry[]> {
  if (sequences.length === 0) return [];
  const rows = await database
    .selectFrom('auditEntries as entries')
    .leftJoin('sections', 'sections.id', 'entries.sectionId')
    .select([
      'entries.id',
      'ts',
      'userId',
      'userName',
      'entries.siteId',
      'sectionId',
      'sections.name as sectionName',
      'action',
      'target',
      'targetName',
      'before',
      'after',
    ])
    .where('sequence', 'in', sequences)
    .orderBy('ts', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    ts: row.ts.toISOString(),
    action: row.action as AuditAction,
    before: row.before as AuditValues | null,
    after: row.after as AuditValues | null,
  }));
}
