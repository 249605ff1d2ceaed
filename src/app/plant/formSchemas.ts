import { z } from 'zod';
import type { ParsedOptions } from './optionFields';

export const MAX_NAME_LENGTH = 80;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const optionTextsSchema = z.record(z.string(), z.string());

export const siteFormSchema = z.object({
  name: nameSchema,
  timezone: z.string().min(1, 'Choose a time zone'),
});

export const sectionFormSchema = z.object({ name: nameSchema });

export function reportOptionErrors({ errors }: ParsedOptions, context: z.RefinementCtx): void {
  for (const [name, message] of Object.entries(errors)) {
    context.addIssue({ code: 'custom', path: ['options', name], message });
  }
}
