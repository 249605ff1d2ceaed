import { z } from 'zod';
import { permissionsSchema, roleGrantSchema } from '../access/accessSchemas.js';
import { alarmCountsSchema } from '../alarms/alarmSchemas.js';
import { alarmRuleSchema, thresholdSchema } from '../alarms/thresholdSchemas.js';
import {
  deviceOptionsSchema,
  driverNameSchema,
  protocolSchema,
  tagOptionsSchema,
} from '../drivers/driverOptions.js';
import { idSchema, timeSchema } from '../http/commonSchemas.js';
import { dataTypeSchema, deviceStatusSchema, liveReadingSchema } from '../telemetry/readingSchemas.js';

export const siteParamsSchema = z.object({ siteId: idSchema });
export const sectionParamsSchema = z.object({ sectionId: idSchema });
export const deviceParamsSchema = z.object({ deviceId: idSchema });
export const tagParamsSchema = z.object({ tagId: idSchema });

export const siteSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    timezone: z.string(),
    createdAt: timeSchema,
    version: z.int(),
    grants: z.array(roleGrantSchema).describe('The user’s own. An administrator is a manager without one'),
    permissions: permissionsSchema,
    anySectionPermissions: permissionsSchema,
    deviceCount: z.int(),
    onlineDeviceCount: z.int(),
    alarmCounts: alarmCountsSchema,
  })
  .meta({ id: 'Site' });
export type Site = z.infer<typeof siteSchema>;

export const sectionSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    name: z.string(),
    sortOrder: z.int(),
    version: z.int(),
    permissions: permissionsSchema,
  })
  .meta({ id: 'Section' });
export type Section = z.infer<typeof sectionSchema>;

export const deviceSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    sectionId: idSchema,
    name: z.string(),
    protocol: protocolSchema,
    driver: driverNameSchema,
    address: z.string(),
    options: deviceOptionsSchema,
    hasCredentials: z.boolean(),
    isEncrypted: z.boolean(),
    tagCount: z.int(),
    version: z.int(),
    permissions: permissionsSchema,
    ...deviceStatusSchema.shape,
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

export const tagKindSchema = z.enum(['measure', 'setpoint', 'runCommand']).meta({ id: 'TagKind' });
export type TagKind = z.infer<typeof tagKindSchema>;

export const tagSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    sectionId: idSchema,
    deviceId: idSchema,
    name: z.string(),
    unit: z.string(),
    dataType: dataTypeSchema,
    kind: tagKindSchema,
    writable: z.boolean(),
    minWrite: z.number().nullable(),
    maxWrite: z.number().nullable(),
    address: z.string().nullable(),
    options: tagOptionsSchema,
    staleTimeoutSeconds: z.int(),
    thresholds: z.array(thresholdSchema),
    alarmRule: alarmRuleSchema.optional(),
    version: z.int(),
    permissions: permissionsSchema,
    latestReading: z.union([liveReadingSchema, z.null()]),
  })
  .meta({ id: 'Tag' });
export type Tag = z.infer<typeof tagSchema>;

export const treeVersionSchema = z
  .string()
  .max(100)
  .describe('Opaque. It changes with the configuration, with the user’s permissions and at a server restart');

export const siteTreeSchema = z
  .object({
    version: treeVersionSchema,
    sections: z.array(sectionSchema),
    devices: z.array(deviceSchema),
    tags: z.array(tagSchema),
  })
  .describe('Each list is in display order')
  .meta({ id: 'SiteTree' });
export type SiteTree = z.infer<typeof siteTreeSchema>;

export const treeChangesSchema = z
  .object({
    version: treeVersionSchema,
    devices: z.array(deviceSchema).describe('The devices of the changed and the deleted tags'),
    tags: z
      .array(tagSchema)
      .describe('Edited tags keep their position. Added ones follow their device’s last tag'),
    deletedTagIds: z.array(idSchema),
  })
  .meta({ id: 'TreeChanges' });
export type TreeChanges = z.infer<typeof treeChangesSchema>;
