import { z } from 'zod';
import { parseServerAddress } from '../../config/serverAddress';

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an email address')
  .pipe(z.email('Enter a valid email address'));

/** A form field that holds a server address as typed and submits it normalised. */
export function createServerAddressSchema(allowsCleartext: boolean): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseServerAddress(text, allowsCleartext);
    if (result.isValid) return result.address;
    context.addIssue({ code: 'custom', message: result.reason });
    return z.NEVER;
  });
}

export const MIN_PASSWORD_LENGTH = 12;

export const passwordSchema = z.string().min(1, 'Enter your password');
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);
export const codeSchema = z.string().trim().min(1, 'Enter the code from your email');
