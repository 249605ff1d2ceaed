import { z } from 'zod';
import { idSchema, timeSchema } from '../http/commonSchemas.js';

export const dataTypeSchema = z.enum(['number', 'bool']).meta({ id: 'DataType' });
export type DataType = z.infer<typeof dataTypeSchema>;

export const tagValueSchema = z.union([z.number(), z.boolean()]);
export type TagValue = z.infer<typeof tagValueSchema>;

export const qualitySchema = z.enum(['good', 'stale', 'bad']).meta({ id: 'Quality' });
export type Quality = z.infer<typeof qualitySchema>;

export const liveReadingSchema = z
  .object({
    tagId: idSchema,
    ts: timeSchema,
    receivedAt: timeSchema.describe('The server’s time of receipt, from which age and staleness count'),
    value: tagValueSchema.nullable(),
    quality: qualitySchema,
    cause: z.string().optional().describe('Why the quality is bad'),
  })
  .meta({ id: 'LiveReading' });
export type LiveReading = z.infer<typeof liveReadingSchema>;

export const deviceStatusSchema = z
  .object({
    online: z.boolean(),
    lastSeen: timeSchema.nullable(),
    offlineSince: timeSchema.nullable(),
    offlineCause: z
      .string()
      .nullable()
      .describe('Null while online, and until the first attempt to connect ends'),
    untrustedFingerprint: z.string().nullable(),
  })
  .meta({ id: 'DeviceStatus' });
export type DeviceStatusView = z.infer<typeof deviceStatusSchema>;
