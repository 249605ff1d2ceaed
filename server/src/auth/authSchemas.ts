import { z } from 'zod';
import { organizationRoleSchema, roleGrantSchema } from '../access/accessSchemas.js';
import { idSchema, timeOfDaySchema } from '../http/commonSchemas.js';

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

export const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    organizationRole: organizationRoleSchema.or(z.null()),
    quietStart: timeOfDaySchema.nullable().describe('In the time zone of the user’s quiet hours'),
    quietEnd: timeOfDaySchema.nullable(),
    canCreateSite: z.boolean(),
    grants: z.array(roleGrantSchema),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
