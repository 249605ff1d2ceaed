import { z } from 'zod';
import { idSchema } from '../http/commonSchemas.js';

export const levelSchema = z.enum(['LL', 'L', 'H', 'HH']).meta({ id: 'Level' });
export type Level = z.infer<typeof levelSchema>;

export const severitySchema = z.enum(['info', 'warning', 'critical']).meta({ id: 'Severity' });
export type Severity = z.infer<typeof severitySchema>;

export const thresholdSchema = z
  .object({
    id: idSchema,
    tagId: idSchema,
    level: levelSchema,
    limit: z.number(),
    deadband: z.number(),
    severity: severitySchema,
    delaySeconds: z.int(),
  })
  .meta({ id: 'Threshold' });
export type Threshold = z.infer<typeof thresholdSchema>;
