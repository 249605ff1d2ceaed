import { type NewAuditEntry, writeAuditEntries } from '../audit/writeAuditEntries.js';
import { commitAndPublish } from '../database/commitAndPublish.js';
import type { Database } from '../database/database.js';
import { isUniqueViolation } from '../database/databaseErrors.js';
import { ApiError, createVersionConflictError } from '../http/ApiError.js';
import type { Services } from '../services.js';

const DUPLICATE_NAME_REASONS = {
  sections_unique_name: 'This site already has a section with this name.',
  devices_unique_name: 'This section already has a device with this name.',
  tags_unique_name: 'This device already has a tag with this name.',
};

export interface PlantChange {
  readonly siteId: string;
  /** Devices that are added, edited or archived, or whose tags are. */
  readonly changedDeviceIds?: readonly string[];
  /** Makes the change, and gives the audit entries that describe it. */
  readonly applyChange: (transaction: Database) => Promise<readonly NewAuditEntry[]>;
}

function convertDuplicateNameError(error: unknown): unknown {
  for (const [indexName, reason] of Object.entries(DUPLICATE_NAME_REASONS)) {
    if (isUniqueViolation(error, indexName))
      return new ApiError(409, 'duplicateName', reason, { name: reason });
  }
  return error;
}

/** Stores a change with its audit entries, then passes it to the drivers and the phones. */
export async function commitPlantChange(
  { database, catalog }: Pick<Services, 'database' | 'catalog'>,
  { siteId, changedDeviceIds, applyChange }: PlantChange,
): Promise<void> {
  try {
    await commitAndPublish(
      database,
      async (transaction) => writeAuditEntries(transaction, await applyChange(transaction)),
      () => catalog.reloadSite(siteId, changedDeviceIds),
    );
  } catch (error) {
    throw convertDuplicateNameError(error);
  }
}

/** The audit entry's `before` comes from the catalog, so the edit must be based on that very version. */
export function assertCurrentVersion(stored: { version: number }, version: number, objectName: string): void {
  if (stored.version !== version) throw createVersionConflictError(objectName);
}
