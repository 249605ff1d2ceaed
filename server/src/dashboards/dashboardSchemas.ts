import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/commonSchemas.js';
import { siteSchema, tagSchema } from '../plant/plantSchemas.js';

export const widgetTypeSchema = z.enum(['kpi', 'lamp', 'sparkline', 'flow']).meta({ id: 'WidgetType' });

export const flowSymbolSchema = z
  .object({
    shape: z.enum(['tank', 'pump', 'valve', 'gauge', 'motor', 'filter']),
    tagId: idSchema,
    label: createTextSchema(24),
  })
  .meta({ id: 'FlowSymbol' });

export const flowStageSchema = z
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

export const dashboardSchema = z
  .object({
    site: siteSchema,
    widgets: z.array(widgetSchema),
    watchlistTagIds: z.array(idSchema),
    tags: z.array(tagSchema).describe('The tags of the widgets and of the watchlist'),
  })
  .meta({ id: 'Dashboard' });
