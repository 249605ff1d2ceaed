import { z } from 'zod';

import { parseNumber } from './numbers';

function parseNumberField(text: string, context: z.RefinementCtx): number {
  const value = parseNumber(text);
  if (value !== null) return value;
  context.addIssue({ code: 'custom', message: 'Enter a number' });
  return z.NEVER;
}

/** Form field that holds text and submits a number. Add constraints with `.pipe(z.number().min(0, '…'))`. */
export const numberTextSchema = z.string().transform(parseNumberField);

/** As `numberTextSchema`, but empty text submits null. */
export const optionalNumberTextSchema = z
  .string()
  .transform((text, context) => (text.trim() === '' ? null : parseNumberField(text, context)));
