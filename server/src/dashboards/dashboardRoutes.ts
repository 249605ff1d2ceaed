import { ApiError } from '../http/ApiError.js';
import { defineRoute } from '../http/defineRoute.js';
import { siteParamsSchema, tagParamsSchema } from '../plant/plantSchemas.js';
import { describeSite, describeTag } from '../plant/plantViews.js';
import {
  dashboardSchema,
  MAX_WATCHLIST_TAG_COUNT,
  widgetInputSchema,
  widgetListSchema,
  widgetMoveSchema,
  widgetParamsSchema,
  widgetSchema,
  widgetUpdateSchema,
} from './dashboardSchemas.js';
import { listVisibleWidgets, listWatchlistTagIds } from './dashboardViews.js';
import { deleteWatchlistEntry, insertWatchlistEntry } from './watchlistQueries.js';
import {
  changeDashboard,
  changeWidget,
  createSuggestedWidgets,
  createWidget,
  deleteWidget,
  moveWidget,
  updateWidget,
} from './widgetChanges.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/dashboard',
    operationId: 'getDashboard',
    summary: 'Get what the first screen of a site needs',
    params: siteParamsSchema,
    result: dashboardSchema,
    async handle({ actor, params, services }) {
      const { authorizer } = services;
      const site = authorizer.requireSite(actor, params.siteId);
      const watchlistTagIds = await listWatchlistTagIds(services, actor, site.id);
      const widgets = await listVisibleWidgets(services, actor, site.id);
      const tagIds = new Set([...widgets.flatMap((widget) => widget.tagIds), ...watchlistTagIds]);
      // A tag may have been archived between the two queries.
      const tags = [...tagIds]
        .flatMap((tagId) => services.catalog.getTag(tagId) ?? [])
        .map((tag) => describeTag(services, actor, tag));
      return { site: describeSite(services, actor, site), widgets, watchlistTagIds, tags };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/sites/:siteId/widgets',
    operationId: 'createWidget',
    summary: 'Add a widget at the end of the dashboard',
    params: siteParamsSchema,
    body: widgetInputSchema,
    result: widgetSchema,
    successStatus: 201,
    handle: ({ actor, params, body, services }) =>
      changeDashboard({ services, actor, ...params }, (change) => createWidget(change, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/sites/:siteId/dashboard/build',
    operationId: 'buildDashboard',
    summary: 'Fill an empty dashboard from the site’s most important tags',
    params: siteParamsSchema,
    result: widgetListSchema,
    successStatus: 201,
    async handle({ actor, params, services }) {
      const items = await changeDashboard({ services, actor, ...params }, createSuggestedWidgets);
      return { items, nextCursor: null };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/widgets/:widgetId',
    operationId: 'updateWidget',
    summary: 'Edit a widget',
    params: widgetParamsSchema,
    body: widgetUpdateSchema,
    result: widgetSchema,
    handle: ({ actor, params, body, services }) =>
      changeWidget({ services, actor, ...params }, (change, widget) => updateWidget(change, widget, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/widgets/:widgetId/move',
    operationId: 'moveWidget',
    summary: 'Move a widget, and get the site’s widgets in their new order',
    params: widgetParamsSchema,
    body: widgetMoveSchema,
    result: widgetListSchema,
    async handle({ actor, params, body, services }) {
      const items = await changeWidget({ services, actor, ...params }, (change, widget) =>
        moveWidget(change, widget, body),
      );
      return { items, nextCursor: null };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/widgets/:widgetId',
    operationId: 'deleteWidget',
    summary: 'Delete a widget',
    params: widgetParamsSchema,
    handle: ({ actor, params, services }) => changeWidget({ services, actor, ...params }, deleteWidget),
  }),
  defineRoute({
    method: 'put',
    path: '/me/watchlist/:tagId',
    operationId: 'addToWatchlist',
    summary: 'Add a tag to the user’s watchlist',
    params: tagParamsSchema,
    async handle({ actor, params, services }) {
      const tag = services.authorizer.requireTag(actor, params.tagId);
      const tagIds = await listWatchlistTagIds(services, actor, tag.siteId);
      if (tagIds.length >= MAX_WATCHLIST_TAG_COUNT && !tagIds.includes(tag.id)) {
        const reason = `Your watchlist holds at most ${MAX_WATCHLIST_TAG_COUNT} tags of a site. Remove one first.`;
        throw new ApiError(409, 'limitReached', reason);
      }
      await insertWatchlistEntry(services.database, { userId: actor.userId, tagId: tag.id });
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me/watchlist/:tagId',
    operationId: 'removeFromWatchlist',
    summary: 'Remove a tag from the user’s watchlist',
    params: tagParamsSchema,
    async handle({ actor, params, services }) {
      const tag = services.authorizer.requireTag(actor, params.tagId);
      await deleteWatchlistEntry(services.database, { userId: actor.userId, tagId: tag.id });
    },
  }),
];
