import { defineRoute } from '../../http/defineRoute.js';
import { type CsvRow, sendCsv } from '../../http/sendCsv.js';
import { deviceParamsSchema } from '../plantSchemas.js';
import { escapeLeadingApostrophe } from './cellValues.js';
import { EXPORTED_FIELDS, type ExportedField, formatHeader } from './columns.js';
import { createImportRefusal, describeImport } from './importViews.js';
import { planImport } from './planImport.js';
import { readTable } from './readTable.js';
import { recognizeColumns } from './recognizeColumns.js';
import { storeImport } from './storeImport.js';
import { convertToCells, type TagCells } from './tagCells.js';
import { tagImportQuerySchema, tagImportSchema } from './tagListSchemas.js';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Other columns are exported only if some tag has a value in them. */
const ALWAYS_EXPORTED_FIELDS: readonly ExportedField[] = ['name', 'address', 'type', 'unit', 'scale'];

function createCsvRow(cells: TagCells, fields: readonly ExportedField[]): CsvRow {
  return fields.map((field) => {
    const cell = cells[field];
    return typeof cell === 'string' ? escapeLeadingApostrophe(cell) : cell;
  });
}

export const tagListRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices/:deviceId/tag-imports',
    operationId: 'importTags',
    summary:
      'Add and update tags from a CSV file, all or nothing. A dry run lists errors instead of refusing',
    params: deviceParamsSchema,
    query: tagImportQuerySchema,
    maxFileBytes: MAX_FILE_BYTES,
    result: tagImportSchema,
    async handle({ actor, params, query, request, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      const table = readTable((request.body as Buffer | undefined) ?? new Uint8Array());
      const { fields, warnings } = query.columns
        ? { fields: query.columns.slice(0, table.header.cells.length), warnings: [] }
        : recognizeColumns(table);
      const plan = await planImport(services, device, table, fields);

      const isImported = query.dryRun === 'false' || query.dryRun === '0';
      if (isImported && plan.errors.length > 0) throw createImportRefusal(plan.errors);
      if (isImported) await storeImport(services, actor, device, plan.rows);
      const description = describeImport(device, table, fields, plan);
      return { isImported, ...description, warnings: [...warnings, ...description.warnings] };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:deviceId/tag-export',
    operationId: 'exportTags',
    summary: 'Export a device’s tags in the format of the import',
    params: deviceParamsSchema,
    isCsv: true,
    handle({ actor, params, response, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canReport');
      const rows = device.tags.map(convertToCells);
      const fields = EXPORTED_FIELDS.filter(
        (field) =>
          ALWAYS_EXPORTED_FIELDS.includes(field) || rows.some((cells) => (cells[field] ?? '') !== ''),
      );
      return sendCsv(response, {
        fileName: `${device.name} tags`,
        header: fields.map(formatHeader),
        pages: [rows.map((cells) => createCsvRow(cells, fields))],
        rowCount: rows.length,
      });
    },
  }),
];
