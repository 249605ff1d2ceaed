import { z } from 'zod';
import { idSchema } from '../http/commonSchemas.js';

const roleSchema = z.enum(['operator', 'engineer', 'manager']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const organizationRoleSchema = z
  .enum(['engineer', 'manager', 'administrator'])
  .meta({ id: 'OrganizationRole' });
export type OrganizationRole = z.infer<typeof organizationRoleSchema>;

export const grantSchema = z
  .object({ sectionId: idSchema.nullable().describe('Null is the whole site'), role: roleSchema })
  .meta({ id: 'Grant' });
export type Grant = z.infer<typeof grantSchema>;

export const roleGrantSchema = z
  .object({ userId: idSchema, siteId: idSchema, ...grantSchema.shape })
  .meta({ id: 'RoleGrant' });
export type RoleGrant = z.infer<typeof roleGrantSchema>;

export const permissionsSchema = z
  .object({
    canOperate: z.boolean().describe('Acknowledge and shelve alarms, and send commands'),
    canConfigure: z.boolean().describe('Edit the plant, thresholds and widgets'),
    canReport: z.boolean().describe('Reports, exports and the audit log'),
    canManageUsers: z.boolean(),
  })
  .meta({ id: 'Permissions' });
export type Permissions = z.infer<typeof permissionsSchema>;
