import { z } from 'zod';
import { idSchema } from '../http/commonSchemas.js';

const MAX_DELAY_SECONDS = 3600;
const MAX_LIMIT_MAGNITUDE = 1e15;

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

export const limitSchema = z.number().min(-MAX_LIMIT_MAGNITUDE).max(MAX_LIMIT_MAGNITUDE);
const deadbandSchema = limitSchema.min(0);
const delaySecondsSchema = z.int().min(0).max(MAX_DELAY_SECONDS);

export const thresholdInputSchema = z
  .object({
    level: levelSchema,
    limit: limitSchema,
    deadband: deadbandSchema,
    severity: severitySchema,
    delaySeconds: delaySecondsSchema.default(0),
  })
  .meta({ id: 'ThresholdInput' });
export type ThresholdInput = z.infer<typeof thresholdInputSchema>;

const commonRuleFields = { severity: severitySchema, delaySeconds: delaySecondsSchema };

export const alarmRuleSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('state'), alarmValue: z.boolean(), ...commonRuleFields }),
    z.object({
      kind: z.literal('deviation'),
      setpointTagId: idSchema,
      maxDeviation: limitSchema.positive(),
      deadband: deadbandSchema,
      ...commonRuleFields,
    }),
  ])
  .describe('A state rule for a bool tag, or a deviation rule for a number tag')
  .meta({ id: 'AlarmRule' });
export type AlarmRule = z.infer<typeof alarmRuleSchema>;

export const communicationRuleSchema = z.object({ isEnabled: z.boolean(), ...commonRuleFields });
export type CommunicationRule = z.infer<typeof communicationRuleSchema>;

export const DEFAULT_COMMUNICATION_RULE: CommunicationRule = {
  isEnabled: true,
  severity: 'critical',
  delaySeconds: 0,
};
