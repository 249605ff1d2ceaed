import { canViewScope } from '../access/permissions.js';
import { defineRoute } from '../http/defineRoute.js';
import { siteParamsSchema } from '../plant/plantSchemas.js';
import { describeSite, describeTag } from '../plant/plantViews.js';
import { dashboardSchema, type FlowStage } from './dashboardSchemas.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/dashboard',
    operationId: 'getDashboard',
    summary: 'Get what the first screen of a site needs',
    params: siteParamsSchema,
    result: dashboardSchema,
    async handle({ actor, params, services }) {
      const { database, catalog, authorizer } = services;
      const site = authorizer.requireSite(actor, params.siteId);
      const isVisible = (tagId: string): boolean => {
        const tag = catalog.getTag(tagId);
        return tag?.siteId === site.id && canViewScope(actor, tag);
      };
      const rows = await database
        .selectFrom('widgets')
        .selectAll()
        .where('siteId', '=', site.id)
        .orderBy('position')
        .execute();
      const entries = await database
        .selectFrom('watchlistEntries')
        .select('tagId')
        .where('userId', '=', actor.userId)
        .orderBy('createdAt')
        .execute();
      const widgets = rows
        .filter((row) => row.tagIds.every(isVisible))
        .map((row) => ({ ...row, stages: row.stages as FlowStage[] | null }));
      const watchlistTagIds = entries.map(({ tagId }) => tagId).filter(isVisible);
      const tagIds = new Set([...widgets.flatMap((widget) => widget.tagIds), ...watchlistTagIds]);
      const tags = [...tagIds].map((tagId) =>
        describeTag(services, actor, authorizer.requireTag(actor, tagId)),
      );
      return { site: describeSite(services, actor, site), widgets, watchlistTagIds, tags };
    },
  }),
];
