import { z } from 'zod';
import { dataTypeSchema, tagValueSchema } from '../telemetry/readingSchemas.js';
import { byteOrderSchema, rawTypeSchema } from './driverOptions.js';

export const connectionTestSchema = z
  .object({
    isConnected: z.boolean(),
    cause: z.string().optional(),
    untrustedFingerprint: z
      .string()
      .optional()
      .describe('Set `trustedFingerprint` to it to trust the server'),
  })
  .meta({ id: 'ConnectionTest' });
export type ConnectionTest = z.infer<typeof connectionTestSchema>;

export const testReadSchema = z
  .object({
    value: tagValueSchema.nullable().describe('As the tag’s current settings decode it'),
    cause: z.string().optional().describe('Why there is no good value'),
    rawWords: z.array(z.int()).optional(),
    decodings: z
      .array(z.object({ rawType: rawTypeSchema, byteOrder: byteOrderSchema, value: z.number().nullable() }))
      .optional(),
    lastMessage: z
      .object({
        text: z.string(),
        isRetained: z.boolean(),
        fields: z.array(z.object({ path: z.string(), text: z.string() })),
      })
      .optional(),
    resolvedAddress: z.string().optional().describe('The stable form of the address, to store in its place'),
  })
  .meta({ id: 'TestRead' });
export type TestRead = z.infer<typeof testReadSchema>;

export const browsedNodeSchema = z
  .object({
    address: z.string(),
    name: z.string(),
    dataType: dataTypeSchema.or(z.null()).describe('Null if the node cannot be a tag'),
    hasChildren: z.boolean(),
  })
  .meta({ id: 'BrowsedNode' });
export type BrowsedNode = z.infer<typeof browsedNodeSchema>;
