import { sql } from 'kysely';
import type { Actor } from '../../access/permissions.js';
import type { NewAuditEntry } from '../../audit/writeAuditEntries.js';
import type { Database } from '../../database/database.js';
import { createVersionConflictError } from '../../http/ApiError.js';
import type { Services } from '../../services.js';
import type { CatalogDevice, CatalogTag } from '../catalogTypes.js';
import { commitPlantChange } from '../commitPlantChange.js';
import { selectNextSortOrder } from '../plantQueries.js';
import { flattenTagSettings, type TagEdit, type TagSettings } from '../tagSettings.js';
import type { ImportedRow } from './planImport.js';

interface TagUpdate extends TagEdit {
  readonly storedTag: CatalogTag;
}

const SETTING_COLUMNS = [
  'name',
  'unit',
  'data_type',
  'kind',
  'writable',
  'min_write',
  'max_write',
  'address',
  'options',
];
const settingColumns = sql.join(SETTING_COLUMNS.map((column) => sql.ref(column)));
const importedColumns = sql.join(SETTING_COLUMNS.map((column) => sql.ref(`imported.${column}`)));

function convertToColumns({ dataType, minWrite, maxWrite, ...settings }: TagSettings): object {
  return { ...settings, data_type: dataType, min_write: minWrite, max_write: maxWrite };
}

// Each statement takes one JSON parameter, because 20,000 rows have more values than a statement has parameters.

async function insertTags(
  transaction: Database,
  deviceId: string,
  tags: readonly TagSettings[],
): Promise<void> {
  const rows = tags.map((settings, index) => ({ ...convertToColumns(settings), sort_order: index }));
  await sql`
    insert into tags (device_id, sort_order, ${settingColumns})
    select ${deviceId}, ${selectNextSortOrder('tags', deviceId)} + imported.sort_order, ${importedColumns}
    from jsonb_populate_recordset(null::tags, ${JSON.stringify(rows)}) as imported
  `.execute(transaction);
}

async function updateTags(transaction: Database, updates: readonly TagUpdate[]): Promise<void> {
  const rows = updates.map(({ storedTag: { id, version }, settings }) => ({
    ...convertToColumns(settings),
    id,
    version,
  }));
  const { numAffectedRows } = await sql`
    update tags set (version, ${settingColumns}) = (tags.version + 1, ${importedColumns})
    from jsonb_populate_recordset(null::tags, ${JSON.stringify(rows)}) as imported
    where tags.id = imported.id and tags.version = imported.version
  `.execute(transaction);
  if (Number(numAffectedRows) !== updates.length) throw createVersionConflictError('device’s tag list');
}

/** Stores every row or none. The audit log gets one entry for the import, and one for each tag that it changed. */
export async function storeImport(
  services: Services,
  actor: Actor,
  device: CatalogDevice,
  rows: readonly ImportedRow[],
): Promise<void> {
  const newTags = rows.filter((row) => !row.storedTag).map((row) => row.settings);
  const updates = rows.flatMap(({ storedTag, settings, changedFields }) =>
    storedTag && changedFields.length > 0 ? [{ storedTag, settings }] : [],
  );
  if (newTags.length === 0 && updates.length === 0) return;

  await commitPlantChange(services, {
    siteId: device.siteId,
    changedDeviceIds: [device.id],
    async applyChange(transaction) {
      await updateTags(transaction, updates);
      await insertTags(transaction, device.id, newTags);
      const updateEntries = updates.map(({ storedTag, settings }): NewAuditEntry => ({
        actor,
        scope: device,
        action: 'tag.updated',
        target: { id: storedTag.id, name: settings.name },
        before: flattenTagSettings(storedTag),
        after: flattenTagSettings(settings),
      }));
      const after = { createdCount: newTags.length, updatedCount: updates.length };
      return [...updateEntries, { actor, scope: device, action: 'tags.imported', target: device, after }];
    },
  });
}
