import { NUMERIC_TYPES } from '../../drivers/values/numericTypes.js';
import { ApiError } from '../../http/ApiError.js';
import type { CatalogDevice } from '../catalogTypes.js';
import type { ColumnFields, ImportedRow, ImportPlan } from './planImport.js';
import type { Table } from './readTable.js';
import type { TagImport, TagImportError, TagImportRow } from './tagListSchemas.js';

const MAX_LISTED_ERROR_COUNT = 200;
const MAX_ERROR_COUNT_IN_REASON = 3;
const MAX_EXAMPLE_LENGTH = 80;
const REGISTER_BYTE_COUNT = 2;

function describeRow({ line, storedTag, settings, changedFields }: ImportedRow): TagImportRow {
  const { name, unit, dataType, address, options } = settings;
  const storedChange = changedFields.length > 0 ? 'updated' : 'unchanged';
  const change = storedTag ? storedChange : 'created';
  const becomesReadOnly = storedTag?.writable === true && !settings.writable;
  return { line, change, changedFields, becomesReadOnly, name, unit, dataType, address, options };
}

function lacksByteOrder({ change, options: { rawType = 'uint16', byteOrder } }: TagImportRow): boolean {
  return change !== 'unchanged' && !byteOrder && NUMERIC_TYPES[rawType].byteCount > REGISTER_BYTE_COUNT;
}

function listWarnings(device: CatalogDevice, rows: readonly TagImportRow[]): string[] {
  const warnings: string[] = [];
  const addWarning = (isAffected: (row: TagImportRow) => boolean, text: string): void => {
    const [firstRow, ...otherRows] = rows.filter(isAffected);
    const others = otherRows.length > 0 ? ` and ${otherRows.length.toLocaleString('en-GB')} more` : '';
    if (firstRow) warnings.push(`“${firstRow.name}”${others}: ${text}`);
  };
  addWarning(
    (row) => row.becomesReadOnly,
    'control is switched off, because the file changes what a command would do. Check the tag, then allow control again.',
  );
  addWarning((row) => row.change !== 'unchanged' && row.address === null, 'no address, so no value yet.');
  if (device.driver === 'modbus') {
    addWarning(lacksByteOrder, 'no byte order is given, so ABCD applies. Check it with Test read.');
  }
  return warnings;
}

export function describeImport(
  device: CatalogDevice,
  table: Table,
  fields: ColumnFields,
  plan: ImportPlan,
): Omit<TagImport, 'isImported'> {
  const rows = plan.rows.map(describeRow);
  const countRows = (change: TagImportRow['change']): number =>
    rows.filter((row) => row.change === change).length;
  return {
    columns: table.header.cells.map((header, index) => ({
      header,
      field: fields[index] ?? null,
      example: table.rows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH) ?? '',
    })),
    rows,
    errors: plan.errors.slice(0, MAX_LISTED_ERROR_COUNT),
    errorCount: plan.errors.length,
    createdCount: countRows('created'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
    warnings: listWarnings(device, rows),
  };
}

function formatLocation({ line, column }: TagImportError): string {
  return column === null ? `Line ${line}` : `Line ${line}, ${column}`;
}

export function createImportRefusal(errors: readonly TagImportError[]): ApiError {
  const entries = errors
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .map((error) => [formatLocation(error), error.reason] as const);
  const sentences = entries
    .slice(0, MAX_ERROR_COUNT_IN_REASON)
    .map(([location, reason]) => `${location}: ${reason}`);
  return new ApiError(
    400,
    'invalid',
    `Nothing was imported. ${sentences.join(' ')}`,
    Object.fromEntries(entries),
  );
}
