import { z } from 'zod';
import { idSchema, timeSchema } from '../http/commonSchemas.js';
import { tagValueSchema } from '../telemetry/readingSchemas.js';
import { levelSchema, severitySchema } from './thresholdSchemas.js';

export const alarmStateSchema = z.enum(['active', 'acknowledged', 'cleared']).meta({ id: 'AlarmState' });
export type AlarmState = z.infer<typeof alarmStateSchema>;

const alarmKindSchema = z
  .enum(['limit', 'state', 'deviation', 'communication', 'pulseReset'])
  .meta({ id: 'AlarmKind' });

export const alarmCountsSchema = z
  .object({ critical: z.int(), warning: z.int(), info: z.int(), unacknowledged: z.int() })
  .describe(
    'Uncleared alarms by severity, and open alarms that wait for acknowledgement. Shelved ones are left out',
  )
  .meta({ id: 'AlarmCounts' });
export type AlarmCounts = z.infer<typeof alarmCountsSchema>;

export const alarmSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    sectionId: idSchema,
    sectionName: z.string(),
    deviceId: idSchema,
    tagId: idSchema.nullable().describe('Null for a communication alarm'),
    sourceName: z.string().describe('The name of the tag, or of the device'),
    unit: z.string(),
    kind: alarmKindSchema,
    level: levelSchema.or(z.null()),
    severity: severitySchema,
    value: tagValueSchema.nullable(),
    limit: z.number().nullable(),
    summary: z.string().describe('For the user, such as “High · 6.3 bar, limit 6”'),
    state: alarmStateSchema,
    isOpen: z.boolean().describe('Uncleared, shelved, or the latest of its rule to clear unacknowledged'),
    countedAs: z
      .array(alarmCountsSchema.keyof())
      .describe('The fields of AlarmCounts that this alarm adds to'),
    earlierCount: z
      .int()
      .describe(
        'Earlier alarms of this rule that cleared unacknowledged. They are acknowledged with this one',
      ),
    raisedAt: timeSchema,
    ackBy: idSchema.nullable(),
    ackByName: z.string().nullable(),
    ackAt: timeSchema.nullable(),
    ackNote: z.string().nullable(),
    clearedAt: timeSchema.nullable(),
    clearReason: z.string().nullable(),
    shelvedUntil: timeSchema.nullable(),
    shelvedByName: z.string().nullable(),
    shelveReason: z.string().nullable(),
  })
  .meta({ id: 'Alarm' });
export type Alarm = z.infer<typeof alarmSchema>;
