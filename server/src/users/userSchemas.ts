import { z } from 'zod';
import { grantSchema, organizationRoleSchema, roleGrantSchema } from '../access/accessSchemas.js';
import { idSchema, timeSchema } from '../http/commonSchemas.js';

const MAX_GRANT_COUNT = 3000;

export const grantListSchema = z.array(grantSchema).max(MAX_GRANT_COUNT);
export const codeSchema = z.string().max(64);

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    organizationRole: organizationRoleSchema.or(z.null()),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const siteUserSchema = z
  .object({
    ...accountSchema.shape,
    grants: z
      .array(roleGrantSchema)
      .describe('On the whole site, and on the sections that the caller manages'),
    canEditGrants: z.boolean(),
  })
  .meta({ id: 'SiteUser' });
export type SiteUser = z.infer<typeof siteUserSchema>;

export const invitationSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    email: z.string(),
    grants: z.array(grantSchema),
    invitedByName: z.string(),
    sentAt: timeSchema,
    expiresAt: timeSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationPreviewSchema = z
  .object({
    email: z.string(),
    siteName: z.string(),
    invitedByName: z.string(),
    hasAccount: z.boolean().describe('An existing account accepts while signed in, and keeps its password'),
  })
  .meta({ id: 'InvitationPreview' });
