import { type NewAuditEntry, writeAuditEntries } from '../audit/writeAuditEntries.js';
import { commitAndPublish } from '../database/commitAndPublish.js';
import type { Database } from '../database/database.js';
import { isUniqueViolation } from '../database/databaseErrors.js';
import { ApiError, createVersionConflictError } from '../http/ApiError.js';
import type { Services } from '../services.js';
import type { CatalogTag } from './catalogTypes.js';

const DUPLICATE_NAME_REASONS = {
  sections_unique_name: 'This site already has a section with this name.',
  devices_unique_name: 'This section already has a device with this name.',
  tags_unique_name: 'This device already has a tag with this name.',
};

/** Makes the change, and gives the audit entries that describe it. */
type ApplyChange = (transaction: Database) => Promise<readonly NewAuditEntry[]>;

interface PlantChange {
  readonly siteId: string;
  /** Devices whose tags must be read again. */
  readonly changedDeviceIds?: readonly string[];
  readonly applyChange: ApplyChange;
}

function convertDuplicateNameError(error: unknown): unknown {
  for (const [indexName, reason] of Object.entries(DUPLICATE_NAME_REASONS)) {
    if (isUniqueViolation(error, indexName))
      return new ApiError(409, 'duplicateName', reason, { name: reason });
  }
  return error;
}

/** The general form of the two functions below. `reloadCatalog` must read whatever `applyChange` alters. */
export async function commitChange(
  database: Database,
  applyChange: ApplyChange,
  reloadCatalog: () => Promise<void>,
): Promise<void> {
  try {
    await commitAndPublish(
      database,
      async (transaction) => writeAuditEntries(transaction, await applyChange(transaction)),
      reloadCatalog,
    );
  } catch (error) {
    throw convertDuplicateNameError(error);
  }
}

/** Stores a change with its audit entries, then passes it to the drivers and the phones. */
export function commitPlantChange(
  { database, catalog }: Pick<Services, 'database' | 'catalog'>,
  { siteId, changedDeviceIds, applyChange }: PlantChange,
): Promise<void> {
  return commitChange(database, applyChange, () => catalog.reloadSite(siteId, changedDeviceIds));
}

/** The same for a change that only adds, edits or archives `tag`. */
export function commitTagChange(
  { database, catalog }: Pick<Services, 'database' | 'catalog'>,
  tag: Pick<CatalogTag, 'id' | 'deviceId'>,
  applyChange: ApplyChange,
): Promise<void> {
  return commitChange(database, applyChange, () => catalog.reloadTag(tag));
}

/** The audit entry's `before` comes from the catalog, so the edit must be based on that very version. */
export function assertCurrentVersion(stored: { version: number }, version: number, objectName: string): void {
  if (stored.version !== version) throw createVersionConflictError(objectName);
}
