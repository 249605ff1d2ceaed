import { z } from 'zod';
import { idSchema, timeSchema } from '../http/commonSchemas.js';
import { tagValueSchema } from '../telemetry/readingSchemas.js';

export const commandStateSchema = z
  .enum(['pending', 'acknowledged', 'applied', 'failed', 'timedOut'])
  .meta({ id: 'CommandState' });
export type CommandState = z.infer<typeof commandStateSchema>;

export const commandSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    sectionId: idSchema,
    tagId: idSchema,
    userId: idSchema,
    userName: z.string(),
    requested: tagValueSchema,
    previous: tagValueSchema.nullable(),
    state: commandStateSchema,
    reason: z.string().nullable(),
    createdAt: timeSchema,
    timeoutAt: timeSchema,
    acknowledgedAt: timeSchema.nullable(),
    finishedAt: timeSchema.nullable(),
    confirmedLateAt: timeSchema.nullable(),
  })
  .meta({ id: 'Command' });
export type Command = z.infer<typeof commandSchema>;
