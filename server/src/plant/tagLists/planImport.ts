import type { FieldErrors } from '../../http/ApiError.js';
import { validateInput } from '../../http/parseInput.js';
import { yieldToEventLoop } from '../../runtime/yieldToEventLoop.js';
import type { Services } from '../../services.js';
import type { CatalogDevice, CatalogTag } from '../catalogTypes.js';
import { createTagValidator } from '../createTagValidator.js';
import { tagInputSchema } from '../plantInputSchemas.js';
import type { TagEdit } from '../tagSettings.js';
import { quoteCell } from './cellValues.js';
import { type ExportedField, formatHeader, type TagListField, tagListFieldSchema } from './columns.js';
import type { Table, TableRow } from './readTable.js';
import { normalizeName, readTagRow } from './readTagRow.js';
import { type RowLayout, RowReader } from './RowReader.js';
import { affectsCommands, listChangedFields } from './tagCells.js';
import type { TagImportError } from './tagListSchemas.js';

const ROWS_PER_YIELD = 500;

export type ColumnFields = readonly (TagListField | null)[];

export interface ImportedRow extends TagEdit {
  readonly line: number;
  /** Empty for a new tag. */
  readonly changedFields: ExportedField[];
}

export interface ImportPlan {
  /** The rows without errors. */
  readonly rows: readonly ImportedRow[];
  readonly errors: readonly TagImportError[];
}

interface ParsedRow extends ImportedRow {
  readonly reader: RowReader;
  readonly cellCount: number;
}

function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Yields to the event loop every ROWS_PER_YIELD items, so that ingestion continues during a long list. */
async function mapWithYielding<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(convert(item)) % ROWS_PER_YIELD === 0) await yieldToEventLoop();
  }
  return results;
}

function validateColumns({ header }: Table, fields: ColumnFields): TagImportError[] {
  const errors: TagImportError[] = fields.includes('name')
    ? []
    : [
        {
          line: header.line,
          column: null,
          reason: 'No column is called “name”. Choose the one that holds the tag names.',
        },
      ];
  fields.forEach((field, index) => {
    if (field === null || fields.indexOf(field) === index) return;
    const otherHeader = quoteCell(header.cells[fields.indexOf(field)] ?? '');
    const reason = `This column and ${otherHeader} both give the ${formatHeader(field)}. Choose one of them.`;
    errors.push({ line: header.line, column: header.cells[index] ?? null, reason });
  });
  return errors;
}

function createRowParser(device: CatalogDevice, layout: RowLayout): (row: TableRow) => ParsedRow {
  const storedTags = new Map<string, CatalogTag>(device.tags.map((tag) => [getNameKey(tag.name), tag]));
  const linesByName = new Map<string, number>();

  return ({ line, cells }) => {
    const reader = new RowReader(cells, layout);
    const nameKey = getNameKey(reader.readText('name') ?? '');
    const earlierLine = linesByName.get(nameKey);
    if (earlierLine) reader.reportProblem('name', `Duplicate name: line ${earlierLine} has it too.`);
    else if (nameKey) linesByName.set(nameKey, line);

    const storedTag = storedTags.get(nameKey);
    const rowSettings = readTagRow(reader, storedTag, device.driver);
    const changedFields = storedTag ? listChangedFields(storedTag, rowSettings) : [];
    // A file must not redirect a control unnoticed: an engineer checks the tag and allows writing again.
    const settings = { ...rowSettings, writable: rowSettings.writable && !affectsCommands(changedFields) };
    return { line, storedTag, settings, changedFields, reader, cellCount: cells.length };
  };
}

/** The column that holds an API field such as `options.scale`. */
function findField(fieldPath: string): TagListField {
  const name = fieldPath.replace(/^options\./, '').split('.')[0];
  return tagListFieldSchema.safeParse(name).data ?? 'type';
}

function listRowErrors(
  row: ParsedRow,
  table: Table,
  layout: RowLayout,
  validateEdit: (edit: TagEdit) => FieldErrors,
): TagImportError[] {
  const { line, reader, cellCount } = row;
  const headers = table.header.cells;
  if (cellCount > headers.length) {
    const reason = `This line has ${cellCount} values for ${headers.length} columns. Put quotes around a value that contains the separator.`;
    return [{ line, column: null, reason }];
  }
  // After an unreadable cell, the rules would judge a default that the file does not give.
  if (reader.problems.size === 0) {
    const fieldErrors = validateInput(tagInputSchema, row.settings).fieldErrors ?? validateEdit(row);
    for (const [path, reason] of Object.entries(fieldErrors)) reader.reportProblem(findField(path), reason);
  }
  return [...reader.problems].map(([field, reason]) => {
    const columnIndex = layout.columnIndexes.get(field);
    return { line, column: headers[columnIndex ?? -1] || formatHeader(field), reason };
  });
}

/** Works out what importing `table` would do to the device's tags. Changes nothing. */
export async function planImport(
  services: Services,
  device: CatalogDevice,
  table: Table,
  fields: ColumnFields,
): Promise<ImportPlan> {
  const columnErrors = validateColumns(table, fields);
  if (columnErrors.length > 0) return { rows: [], errors: columnErrors };

  const columnIndexes = new Map(fields.flatMap((field, index) => (field ? [[field, index] as const] : [])));
  const layout = { delimiter: table.delimiter, columnIndexes };
  const rows = await mapWithYielding(table.rows, createRowParser(device, layout));
  const validateEdit = await createTagValidator(services, device, rows);
  const errorsByRow = await mapWithYielding(rows, (row) => listRowErrors(row, table, layout, validateEdit));
  return { rows: rows.filter((_row, index) => errorsByRow[index]?.length === 0), errors: errorsByRow.flat() };
}
