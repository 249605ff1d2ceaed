import { z } from 'zod';
import {
  credentialsSchema,
  deviceOptionsSchema,
  protocolSchema,
  tagOptionsSchema,
} from '../drivers/driverOptions.js';
import { createTextSchema, nameSchema, timeZoneSchema, versionSchema } from '../http/commonSchemas.js';
import { dataTypeSchema } from '../telemetry/readingSchemas.js';
import { tagKindSchema } from './plantSchemas.js';

const MAX_ADDRESS_LENGTH = 512;
const MAX_UNIT_LENGTH = 20;

export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);

/** An edit replaces every field, and names the version that it is based on. */
export const versionShape = { version: versionSchema };

export const positionSchema = z.object({
  index: z.int32().min(0).describe('Zero-based, among the siblings. Past the end means last'),
});

export const siteInputSchema = z
  .object({ name: nameSchema, timezone: timeZoneSchema })
  .meta({ id: 'SiteInput' });

export const sectionInputSchema = z.object({ name: nameSchema }).meta({ id: 'SectionInput' });

export const connectionSettingsSchema = z.object({
  protocol: protocolSchema,
  address: addressSchema.min(1, 'Enter the device’s address.'),
  options: z
    .strictObject({
      ...deviceOptionsSchema.shape,
      credentials: z
        .union([credentialsSchema, z.null()])
        .optional()
        .describe(
          'Write-only. Omit to keep the stored ones while the address is unchanged; null erases them',
        ),
    })
    .default({}),
});
export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;

export const deviceInputSchema = z
  .object({ name: nameSchema, ...connectionSettingsSchema.shape })
  .meta({ id: 'DeviceInput' });
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const tagInputSchema = z
  .object({
    name: nameSchema,
    unit: createTextSchema(MAX_UNIT_LENGTH).default(''),
    dataType: dataTypeSchema,
    kind: tagKindSchema.optional(),
    writable: z.boolean().default(false),
    minWrite: z.number().nullable().default(null),
    maxWrite: z.number().nullable().default(null),
    address: addressSchema.nullable().default(null),
    options: tagOptionsSchema.optional(),
  })
  .meta({ id: 'TagInput' });
export type TagInput = z.infer<typeof tagInputSchema>;
