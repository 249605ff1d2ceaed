import { z } from 'zod';
import { type Actor, canViewScope } from '../access/permissions.js';
import { createListSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { sendCsv } from '../http/sendCsv.js';
import { tagParamsSchema } from '../plant/plantSchemas.js';
import { formatIsoTime } from '../runtime/clock.js';
import type { Services } from '../services.js';
import { AlarmCounter } from './AlarmCounter.js';
import { DAY_MINUTES, MINUTE_MS } from './epochMinutes.js';
import { createReadingsCsv } from './exportReadings.js';
import {
  exportQuerySchema,
  historyReadingSchema,
  readingsQuerySchema,
  reportQuerySchema,
  reportSchema,
  thresholdPreviewBodySchema,
  trendSchema,
  trendsQuerySchema,
} from './historySchemas.js';
import { requireZonedTag, type ZonedTag } from './historyTags.js';
import { iterateRawReadings } from './loadHistory.js';
import { loadReadingPage } from './readingPages.js';
import { loadReport, type ReportSelection } from './reports.js';
import { loadRecentTrends } from './trends.js';

const PREVIEW_DURATION_MS = DAY_MINUTES * MINUTE_MS;

async function requireSelection(
  services: Services,
  actor: Actor,
  { tagIds, from, to, interval }: z.infer<typeof reportQuerySchema>,
): Promise<ReportSelection> {
  const zonedTags: ZonedTag[] = [];
  for (const tagId of tagIds) zonedTags.push(await requireZonedTag(services, actor, tagId, 'canReport'));
  return { zonedTags, range: { fromMs: from, toMs: to }, interval };
}

export const historyRoutes = [
  defineRoute({
    method: 'get',
    path: '/tags/:tagId/readings',
    operationId: 'listReadings',
    summary: 'List a tag’s readings in [from, to), or the buckets that begin in it',
    params: tagParamsSchema,
    query: readingsQuerySchema,
    result: createListSchema(historyReadingSchema),
    async handle({ actor, params, query, services }) {
      const zonedTag = await requireZonedTag(services, actor, params.tagId);
      const { rows, nextCursor } = await loadReadingPage(services, zonedTag, query);
      const items = rows.map(({ timeMs, value, quality, min, max }) => ({
        ts: formatIsoTime(timeMs),
        value,
        quality,
        min,
        max,
      }));
      return { items, nextCursor };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/trends',
    operationId: 'listTrends',
    summary: 'Get the recent trends of several tags. Tags that are absent or not visible are left out',
    query: trendsQuerySchema,
    result: createListSchema(trendSchema),
    async handle({ actor, query, services }) {
      const tags = query.tagIds
        .flatMap((tagId) => services.catalog.getTag(tagId) ?? [])
        .filter((tag) => canViewScope(actor, tag));
      return { items: await loadRecentTrends(services, tags, query.range), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/readings',
    operationId: 'getReport',
    summary: 'Get a report’s row count, and each tag’s chart and summary',
    query: reportQuerySchema,
    result: reportSchema,
    async handle({ actor, query, services }) {
      return loadReport(services, await requireSelection(services, actor, query));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/exports/readings',
    operationId: 'exportReadings',
    summary: 'Export readings as CSV, tag by tag',
    query: exportQuerySchema,
    isCsv: true,
    async handle({ actor, query, services, response }) {
      const selection = { ...(await requireSelection(services, actor, query)), aggregate: query.aggregate };
      await sendCsv(response, await createReadingsCsv(services, selection));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/tags/:tagId/threshold-preview',
    operationId: 'previewThresholds',
    summary: 'Count the alarms that these limits would have raised in the last 24 hours. Saves nothing',
    params: tagParamsSchema,
    body: thresholdPreviewBodySchema,
    result: z.object({ alarmCount: z.int() }),
    async handle({ actor, params, body, services: { authorizer, clock, database } }) {
      const tag = authorizer.requireTag(actor, params.tagId);
      const nowMs = clock.getTimeMs();
      const range = { fromMs: nowMs - PREVIEW_DURATION_MS, toMs: nowMs + 1 };
      const counters = body.thresholds.map((threshold) => new AlarmCounter(threshold));
      for await (const readings of iterateRawReadings(database, { tagKey: tag.key, range })) {
        for (const counter of counters) readings.forEach((reading) => counter.addReading(reading));
      }
      return { alarmCount: counters.reduce((total, counter) => total + counter.countAlarms(nowMs), 0) };
    },
  }),
];
