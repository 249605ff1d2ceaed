import { z } from 'zod';
import { idSchema, inputTimeSchema, pageSizeSchema, timeSchema } from '../http/commonSchemas.js';
import { auditActionSchema } from './auditActions.js';

const auditCategorySchema = z
  .enum(['commands', 'alarms', 'configuration', 'people'])
  .meta({ id: 'AuditCategory' });
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const auditFilterSchema = z.object({
  category: auditCategorySchema.optional(),
  sectionId: idSchema.optional(),
  userId: idSchema.optional(),
  from: inputTimeSchema.optional(),
  to: inputTimeSchema.optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditPageQuerySchema = auditFilterSchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'Use the nextCursor of the previous page.')
    .optional(),
  limit: pageSizeSchema,
});

const auditValuesSchema = z.record(z.string(), z.unknown());
export type AuditValues = z.infer<typeof auditValuesSchema>;

const auditChangeSchema = z
  .object({ label: z.string(), before: z.string().nullable(), after: z.string().nullable() })
  .meta({ id: 'AuditChange' });
export type AuditChange = z.infer<typeof auditChangeSchema>;

export const auditEntrySchema = z
  .object({
    id: idSchema,
    ts: timeSchema,
    userId: idSchema.nullable().describe('Null for what the server did by itself'),
    userName: z.string().nullable(),
    siteId: idSchema.nullable(),
    sectionId: idSchema.nullable(),
    sectionName: z.string().nullable(),
    action: auditActionSchema,
    category: auditCategorySchema,
    target: idSchema,
    targetName: z.string(),
    before: auditValuesSchema.nullable(),
    after: auditValuesSchema.nullable(),
    summary: z.string().describe('A sentence for the user'),
    changes: z
      .array(auditChangeSchema)
      .describe('The values that differ between `before` and `after`, for the user'),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export type StoredAuditEntry = Omit<AuditEntry, 'category' | 'summary' | 'changes'>;
