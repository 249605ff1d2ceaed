import { type Actor, canViewScope } from '../access/permissions.js';
import type { Services } from '../services.js';
import type { Widget } from './dashboardSchemas.js';
import { selectWatchlistTagIds } from './watchlistQueries.js';
import { selectWidgets } from './widgetQueries.js';
import { omitArchivedTags } from './widgetRules.js';

function createVisibilityCheck(
  { catalog }: Services,
  actor: Actor,
  siteId: string,
): (tagId: string) => boolean {
  return (tagId) => {
    const tag = catalog.getTag(tagId);
    return tag?.siteId === siteId && canViewScope(actor, tag);
  };
}

/** A flow with a tag in a hidden section is omitted whole, because a partial diagram would misstate the process. */
export async function listVisibleWidgets(
  services: Services,
  actor: Actor,
  siteId: string,
): Promise<Widget[]> {
  const { database, catalog } = services;
  const widgets = omitArchivedTags(await selectWidgets(database, siteId), (tagId) => catalog.getTag(tagId));
  const isVisible = createVisibilityCheck(services, actor, siteId);
  return widgets.filter(({ tagIds }) => tagIds.every(isVisible));
}

export async function listWatchlistTagIds(
  services: Services,
  actor: Actor,
  siteId: string,
): Promise<string[]> {
  const tagIds = await selectWatchlistTagIds(services.database, actor.userId);
  return tagIds.filter(createVisibilityCheck(services, actor, siteId));
}
