import { z } from 'zod';
import { thresholdSchema } from '../alarms/thresholdSchemas.js';
import { idSchema, inputTimeSchema, timeSchema } from '../http/commonSchemas.js';
import { qualitySchema, tagValueSchema } from '../telemetry/readingSchemas.js';

const MAX_PAGE_ROW_COUNT = 10_000;
export const MAX_EXPORT_ROW_COUNT = 100_000;
const MAX_REPORT_TAG_COUNT = 20;
const MAX_TREND_TAG_COUNT = 50;

/** From finest to coarsest. */
export const intervalSchema = z.enum(['raw', '1m', '15m', '1h']).meta({ id: 'Interval' });
export type Interval = z.infer<typeof intervalSchema>;
export type BucketInterval = Exclude<Interval, 'raw'>;

const aggregateSchema = z.enum(['mean', 'minimum', 'maximum']).meta({ id: 'Aggregate' });
export type Aggregate = z.infer<typeof aggregateSchema>;

const trendRangeSchema = z.enum(['1h', '24h', '7d']).meta({ id: 'TrendRange' });
export type TrendRange = z.infer<typeof trendRangeSchema>;

const sortOrderSchema = z.enum(['asc', 'desc']);
export type SortOrder = z.infer<typeof sortOrderSchema>;

function createTagIdsSchema(maxCount: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(idSchema).max(maxCount, `Choose at most ${maxCount} tags.`))
    .describe(`Comma-separated; at most ${maxCount}`);
}

const rangeQuerySchema = z
  .object({ from: inputTimeSchema, to: inputTimeSchema, interval: intervalSchema })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'The end must be after the start.' });

export const readingsQuerySchema = rangeQuerySchema.safeExtend({
  aggregate: aggregateSchema.default('mean'),
  order: sortOrderSchema.default('asc'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_ROW_COUNT).default(MAX_PAGE_ROW_COUNT),
  cursor: z
    .string()
    .regex(/^\d{1,14}-\d{1,9}$/)
    .optional(),
});
export type ReadingsQuery = z.infer<typeof readingsQuerySchema>;

export const reportQuerySchema = rangeQuerySchema.safeExtend({
  tagIds: createTagIdsSchema(MAX_REPORT_TAG_COUNT),
});

export const exportQuerySchema = reportQuerySchema.safeExtend({ aggregate: aggregateSchema.default('mean') });

export const trendsQuerySchema = z.object({
  tagIds: createTagIdsSchema(MAX_TREND_TAG_COUNT),
  range: trendRangeSchema,
});

const optionalValueSchema = z.number().nullable();

export const historyReadingSchema = z
  .object({
    ts: timeSchema.describe('The reading’s time, or the start of the bucket'),
    value: tagValueSchema.nullable().describe('For a bool, a bucket’s mean is the fraction of time on'),
    quality: qualitySchema,
    min: optionalValueSchema.optional(),
    max: optionalValueSchema.optional(),
  })
  .meta({ id: 'HistoryReading' });
export type HistoryReading = z.infer<typeof historyReadingSchema>;

export const trendSchema = z
  .object({
    tagId: idSchema,
    from: timeSchema.describe('The start of the first bucket'),
    to: timeSchema.describe('The end of the last bucket, or the present if that is earlier'),
    bucketSeconds: z.int(),
    means: z.array(optionalValueSchema).describe('One per bucket. Null without a good value'),
    minimums: z.array(optionalValueSchema),
    maximums: z.array(optionalValueSchema),
    summary: z.object({
      mean: optionalValueSchema,
      min: optionalValueSchema,
      max: optionalValueSchema,
      coverage: z.number().describe('The fraction of the elapsed range that has a good value'),
    }),
  })
  .meta({ id: 'Trend' });
export type Trend = z.infer<typeof trendSchema>;

export const reportSchema = z
  .object({
    rowCount: z.int().nullable().describe('Across all tags. Null if above `maxRowCount`'),
    maxRowCount: z.int(),
    fittingInterval: z
      .union([intervalSchema, z.null()])
      .describe('The finest interval that fits, from the requested one up. Null if none does'),
    trends: z.array(trendSchema).describe('One per tag. Empty if the rows do not fit'),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

const previewLimitSchema = thresholdSchema
  .pick({ level: true, limit: true })
  .extend({ deadband: z.number().min(0), delaySeconds: z.int().min(0).default(0) });
export type PreviewLimit = z.infer<typeof previewLimitSchema>;

export const thresholdPreviewBodySchema = z.object({ thresholds: z.array(previewLimitSchema).max(4) });
