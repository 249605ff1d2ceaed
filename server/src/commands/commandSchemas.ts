import { z } from 'zod';
import { idSchema, inputTimeSchema, timeSchema } from '../http/commonSchemas.js';
import { tagValueSchema } from '../telemetry/readingSchemas.js';

const commandStateSchema = z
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
    reason: z.string().nullable().describe('Why the command failed, or what is known about its timeout'),
    createdAt: timeSchema,
    timeoutAt: timeSchema,
    acknowledgedAt: timeSchema.nullable(),
    finishedAt: timeSchema.nullable(),
    confirmedLateAt: timeSchema.nullable().describe('When the device confirmed a command that had timed out'),
  })
  .meta({ id: 'Command' });
export type Command = z.infer<typeof commandSchema>;

export const commandRequestSchema = z
  .object({
    id: idSchema.describe('Chosen by the client. Repeating it returns the first result'),
    tagId: idSchema,
    requested: tagValueSchema,
    previous: tagValueSchema
      .nullable()
      .describe('The value that the user saw. A setpoint must still have it'),
    expiresAt: inputTimeSchema.describe('On the server’s clock, at most 15 s ahead'),
  })
  .meta({ id: 'CommandRequest' });
export type CommandRequest = z.infer<typeof commandRequestSchema>;
