import { z } from 'zod';
import { tagOptionsSchema } from '../../drivers/driverOptions.js';
import { dataTypeSchema } from '../../telemetry/readingSchemas.js';
import { tagListFieldSchema } from './columns.js';

export const tagImportQuerySchema = z.object({
  dryRun: z.enum(['true', 'false', '1', '0']).default('false').describe('Preview only'),
  columns: z
    .string()
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(z.array(tagListFieldSchema.nullable()))
    .optional()
    .describe('Replaces header recognition: a TagListField per column, comma-separated, empty to skip one'),
});

const importErrorSchema = z
  .object({
    line: z.int(),
    column: z.string().nullable().describe('The header, as the file spells it'),
    reason: z.string(),
  })
  .meta({ id: 'TagImportError' });
export type TagImportError = z.infer<typeof importErrorSchema>;

const importRowSchema = z
  .object({
    line: z.int(),
    change: z.enum(['created', 'updated', 'unchanged']),
    changedFields: z.array(tagListFieldSchema),
    becomesReadOnly: z
      .boolean()
      .describe('The tag was writable, and the row changes what a command would do'),
    name: z.string(),
    unit: z.string(),
    dataType: dataTypeSchema,
    address: z.string().nullable(),
    options: tagOptionsSchema,
  })
  .meta({ id: 'TagImportRow' });
export type TagImportRow = z.infer<typeof importRowSchema>;

export const tagImportSchema = z
  .object({
    isImported: z.boolean(),
    columns: z.array(
      z
        .object({ header: z.string(), field: z.union([tagListFieldSchema, z.null()]), example: z.string() })
        .meta({ id: 'TagImportColumn' }),
    ),
    rows: z.array(importRowSchema).describe('The rows without errors'),
    errors: z.array(importErrorSchema).describe('The first 200'),
    errorCount: z.int(),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    warnings: z.array(z.string()),
  })
  .meta({ id: 'TagImport' });
export type TagImport = z.infer<typeof tagImportSchema>;
