import { z } from 'zod';
import { createTextSchema, idSchema, inputTimeSchema, timeSchema } from '../../http/commonSchemas.js';
import { qualitySchema, tagValueSchema } from '../../telemetry/readingSchemas.js';

export const MAX_BATCH_READING_COUNT = 10_000;
export const MAX_ADDRESS_LENGTH = 512;
/** Below the 30 s after which many proxies close an idle request. */
const MAX_POLL_WAIT_SECONDS = 25;

const gatewayReadingSchema = z
  .object({
    address: z.string().max(MAX_ADDRESS_LENGTH),
    value: z.union([z.number(), z.boolean(), z.null()]),
    ts: inputTimeSchema.optional(),
    quality: qualitySchema.optional().describe('Good by default. Stale is stored as bad'),
  })
  .meta({ id: 'GatewayReading' });
export type GatewayReading = z.output<typeof gatewayReadingSchema>;
export type GatewayReadingInput = z.input<typeof gatewayReadingSchema>;

export const gatewayBatchSchema = z.object({
  batchId: createTextSchema(128).min(1).describe('Unique per batch, and the same when the batch is resent'),
  readings: z.array(gatewayReadingSchema).meta({ maxItems: MAX_BATCH_READING_COUNT }),
});
export type GatewayBatch = z.output<typeof gatewayBatchSchema>;

export const gatewayReceiptSchema = z
  .object({
    storedCount: z.int(),
    isDuplicate: z.boolean().describe('The batch had been stored before'),
    unknownAddresses: z.array(z.string()).describe('No tag has these addresses, so they were not stored'),
  })
  .meta({ id: 'GatewayReceipt' });
export type GatewayReceipt = z.infer<typeof gatewayReceiptSchema>;

export const pollQuerySchema = z.object({
  waitSeconds: z.coerce.number().int().min(0).max(MAX_POLL_WAIT_SECONDS).default(MAX_POLL_WAIT_SECONDS),
});

export const gatewayCommandSchema = z
  .object({
    id: idSchema,
    address: z.string(),
    value: tagValueSchema.describe('The raw value: the tag’s scale and offset have been reversed'),
    expiresAt: timeSchema.describe('Do not write to the device after this time'),
  })
  .meta({ id: 'GatewayCommand' });
export type GatewayCommand = z.infer<typeof gatewayCommandSchema>;

export const commandReportSchema = z.object({
  state: z.enum(['acknowledged', 'applied', 'failed']),
  reason: createTextSchema(200).optional().describe('Shown to the operator'),
});
export type CommandReport = z.infer<typeof commandReportSchema>;

export const gatewayKeyStateSchema = z
  .object({ issuedAt: timeSchema.nullable().describe('Null if the device has no key') })
  .meta({ id: 'GatewayKeyState' });

export const issuedGatewayKeySchema = z
  .object({ key: z.string().describe('Returned this once only'), issuedAt: timeSchema })
  .meta({ id: 'IssuedGatewayKey' });
export type IssuedGatewayKey = z.infer<typeof issuedGatewayKeySchema>;
