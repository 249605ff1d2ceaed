import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  versionSchema,
} from '../http/commonSchemas.js';
import { siteSchema, tagSchema } from '../plant/plantSchemas.js';

export const MAX_WIDGET_COUNT = 200;
export const MAX_WATCHLIST_TAG_COUNT = 200;
const MAX_STAGE_COUNT = 20;

export const widgetParamsSchema = z.object({ widgetId: idSchema });

const widgetTypeSchema = z.enum(['kpi', 'lamp', 'sparkline', 'flow']).meta({ id: 'WidgetType' });

const flowSymbolSchema = z
  .object({
    shape: z.enum(['tank', 'pump', 'valve', 'gauge', 'motor', 'filter']),
    tagId: idSchema,
    label: createTextSchema(24).min(1, 'Enter a label.'),
  })
  .meta({ id: 'FlowSymbol' });

const flowStageSchema = z
  .object({ symbols: z.array(flowSymbolSchema).min(1).max(3) })
  .meta({ id: 'FlowStage' });
export type FlowStage = z.infer<typeof flowStageSchema>;

export const widgetSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    type: widgetTypeSchema,
    title: z.string(),
    tagIds: z.array(idSchema),
    stages: z.array(flowStageSchema).nullable(),
    position: z.int(),
    version: z.int(),
  })
  .meta({ id: 'Widget' });
export type Widget = z.infer<typeof widgetSchema>;

export const widgetListSchema = createListSchema(widgetSchema);

export const widgetInputSchema = z
  .object({
    type: widgetTypeSchema,
    title: nameSchema,
    tagIds: z
      .array(idSchema)
      .max(MAX_STAGE_COUNT * 3)
      .default([])
      .describe('Exactly one tag. Ignored for a flow'),
    stages: z
      .array(flowStageSchema)
      .max(MAX_STAGE_COUNT)
      .nullable()
      .default(null)
      .describe('Only for a flow'),
  })
  .meta({ id: 'WidgetInput' });
export type WidgetInput = z.infer<typeof widgetInputSchema>;

export const widgetUpdateSchema = widgetInputSchema
  .extend({ version: versionSchema })
  .meta({ id: 'WidgetUpdate' });

const widgetIndexSchema = z
  .int()
  .min(0)
  .max(MAX_WIDGET_COUNT - 1);

export const widgetMoveSchema = z
  .object({
    fromIndex: widgetIndexSchema.describe('The index that the caller last saw. Any other gives 409'),
    toIndex: widgetIndexSchema,
  })
  .meta({ id: 'WidgetMove' });

export const dashboardSchema = z
  .object({
    site: siteSchema,
    widgets: z.array(widgetSchema),
    watchlistTagIds: z.array(idSchema),
    tags: z.array(tagSchema).describe('The tags of the widgets and of the watchlist'),
  })
  .meta({ id: 'Dashboard' });
