import { z } from 'zod';
import { numberTextSchema } from '../formatting';

function createIntegerTextSchema(min: number, max: number): z.ZodType<number, string> {
  const message = `Enter a whole number from ${min} to ${max}`;
  return numberTextSchema.pipe(z.int(message).min(min, message).max(max, message));
}

export const severitySchema = z.enum(['info', 'warning', 'critical']);
export const delayTextSchema = createIntegerTextSchema(0, 3600);
export const deadbandTextSchema = numberTextSchema.pipe(z.number().min(0, 'The deadband can’t be negative'));

export const communicationRuleFormSchema = z.object({
  isEnabled: z.boolean(),
  severity: severitySchema,
  delaySeconds: delayTextSchema,
});

const minutesTextSchema = createIntegerTextSchema(1, 1440);

export const alarmSettingsFormSchema = z
  .object({ repeatMinutes: minutesTextSchema, escalationMinutes: minutesTextSchema })
  .refine(({ repeatMinutes, escalationMinutes }) => !(escalationMinutes <= repeatMinutes), {
    path: ['escalationMinutes'],
    error: 'Must be later than the repeat',
  });

export const MAX_NOTE_LENGTH = 200;

export const shelfFormSchema = z.object({
  durationMinutes: z.int(),
  reason: z.string().trim().min(1, 'Enter a reason'),
});
