import type { Actor } from '../access/permissions.js';
import type { AuditAction } from '../audit/auditActions.js';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import {
  ApiError,
  assertNoFieldErrors,
  createNotFoundError,
  createVersionConflictError,
} from '../http/ApiError.js';
import type { CatalogSite } from '../plant/catalogTypes.js';
import type { Services } from '../services.js';
import { MAX_WIDGET_COUNT, type Widget, type WidgetInput } from './dashboardSchemas.js';
import { listVisibleWidgets } from './dashboardViews.js';
import { suggestWidgets } from './suggestWidgets.js';
import {
  deleteWidgetRow,
  insertWidget,
  lockDashboard,
  selectWidgets,
  selectWidgetSiteId,
  updateWidgetContent,
  updateWidgetPositions,
} from './widgetQueries.js';
import {
  createWidgetContent,
  omitArchivedTags,
  type TagLookup,
  validateWidget,
  type WidgetContent,
} from './widgetRules.js';

/** One authorised transaction on a site's dashboard. */
interface DashboardChange {
  readonly transaction: Database;
  readonly actor: Actor;
  readonly site: CatalogSite;
  /** In display order, read under the lock. */
  readonly widgets: readonly Widget[];
  readonly getTag: TagLookup;
}

export async function changeDashboard<Result>(
  { services, actor, siteId }: { services: Services; actor: Actor; siteId: string },
  applyChange: (change: DashboardChange) => Promise<Result>,
): Promise<Result> {
  const { database, catalog, authorizer, events } = services;
  const site = authorizer.requireSite(actor, siteId, 'canConfigure');
  const getTag: TagLookup = (tagId) => {
    const tag = catalog.getTag(tagId);
    return tag?.siteId === siteId ? tag : undefined;
  };
  const result = await database.transaction().execute(async (transaction) => {
    await lockDashboard(transaction, siteId);
    const widgets = omitArchivedTags(await selectWidgets(transaction, siteId), getTag);
    return applyChange({ transaction, actor, site, widgets, getTag });
  });
  events.emit('configurationChanged', { siteId, sectionIds: null });
  return result;
}

export async function changeWidget<Result>(
  { services, actor, widgetId }: { services: Services; actor: Actor; widgetId: string },
  applyChange: (change: DashboardChange, widget: Widget) => Promise<Result>,
): Promise<Result> {
  const siteId = await selectWidgetSiteId(services.database, widgetId);
  if (siteId === undefined) throw createNotFoundError('widget');
  // Checked first, so that a widget of a hidden section gives 404 instead of 403.
  requireWidget(await listVisibleWidgets(services, actor, siteId), widgetId);
  return changeDashboard({ services, actor, siteId }, (change) =>
    applyChange(change, requireWidget(change.widgets, widgetId)),
  );
}

function requireWidget(widgets: readonly Widget[], widgetId: string): Widget {
  const widget = widgets.find(({ id }) => id === widgetId);
  if (!widget) throw createNotFoundError('widget');
  return widget;
}

function describeForAudit(
  { getTag }: DashboardChange,
  { type, title, tagIds, stages }: WidgetContent,
): object {
  const stageTexts = stages?.map(({ symbols }) =>
    symbols.map(({ label, shape }) => `${label} (${shape})`).join(' + '),
  );
  return {
    type,
    title,
    tags: tagIds.map((tagId) => getTag(tagId)?.name).join(', '),
    stages: stageTexts?.join(' → '),
  };
}

function auditWidget(
  { transaction, actor, site }: DashboardChange,
  widget: Widget,
  entry: { action: AuditAction; before?: object; after?: object },
): Promise<void> {
  const scope = { siteId: site.id, sectionId: null };
  return writeAuditEntry(transaction, {
    actor,
    scope,
    target: { id: widget.id, name: widget.title },
    ...entry,
  });
}

async function addWidget(change: DashboardChange, content: WidgetContent, position: number): Promise<Widget> {
  const widget = await insertWidget(change.transaction, { ...content, siteId: change.site.id, position });
  await auditWidget(change, widget, { action: 'widget.created', after: describeForAudit(change, widget) });
  return widget;
}

export function createWidget(change: DashboardChange, input: WidgetInput): Promise<Widget> {
  const { widgets, getTag } = change;
  assertNoFieldErrors(validateWidget(input, getTag));
  if (widgets.length >= MAX_WIDGET_COUNT) {
    throw new ApiError(
      409,
      'limitReached',
      `A dashboard holds at most ${MAX_WIDGET_COUNT} widgets. Delete one first.`,
    );
  }
  return addWidget(change, createWidgetContent(input), (widgets.at(-1)?.position ?? -1) + 1);
}

export async function createSuggestedWidgets(change: DashboardChange): Promise<Widget[]> {
  if (change.widgets.length > 0)
    throw new ApiError(409, 'dashboardNotEmpty', 'This dashboard already has widgets.');
  const suggestions = suggestWidgets(change.site.sections.flatMap((section) => section.devices));
  if (suggestions.length === 0)
    throw new ApiError(409, 'noTags', 'This site has no tags yet. Add a tag first.');
  const widgets: Widget[] = [];
  for (const [position, content] of suggestions.entries())
    widgets.push(await addWidget(change, content, position));
  return widgets;
}

export async function updateWidget(
  change: DashboardChange,
  widget: Widget,
  input: WidgetInput & { version: number },
): Promise<Widget> {
  if (input.version !== widget.version) throw createVersionConflictError('widget');
  assertNoFieldErrors(validateWidget(input, change.getTag));
  const updatedWidget = await updateWidgetContent(change.transaction, widget.id, createWidgetContent(input));
  await auditWidget(change, updatedWidget, {
    action: 'widget.updated',
    before: describeForAudit(change, widget),
    after: describeForAudit(change, updatedWidget),
  });
  return updatedWidget;
}

export async function moveWidget(
  change: DashboardChange,
  widget: Widget,
  { fromIndex, toIndex }: { fromIndex: number; toIndex: number },
): Promise<Widget[]> {
  const { widgets, transaction } = change;
  if (widgets[fromIndex] !== widget || toIndex >= widgets.length)
    throw createVersionConflictError('dashboard');
  const reorderedWidgets = widgets.filter((other) => other !== widget);
  reorderedWidgets.splice(toIndex, 0, widget);
  await updateWidgetPositions(
    transaction,
    reorderedWidgets.map(({ id }) => id),
  );
  // People read the audit log, so its positions count from 1.
  await auditWidget(change, widget, {
    action: 'widget.updated',
    before: { position: fromIndex + 1 },
    after: { position: toIndex + 1 },
  });
  return reorderedWidgets.map((reorderedWidget, position) => ({ ...reorderedWidget, position }));
}

export async function deleteWidget(change: DashboardChange, widget: Widget): Promise<void> {
  await deleteWidgetRow(change.transaction, widget.id);
  await auditWidget(change, widget, { action: 'widget.deleted', before: describeForAudit(change, widget) });
}
