import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/database.js';
import type { DB } from '../database/generated/tables.js';
import type { FlowStage, Widget } from './dashboardSchemas.js';
import type { WidgetContent } from './widgetRules.js';

function convertRow(row: Selectable<DB['widgets']>): Widget {
  return { ...row, stages: row.stages as FlowStage[] | null };
}

/** node-postgres would send an array as a PostgreSQL array instead of JSON. */
function serializeStages(stages: WidgetContent['stages']): string | null {
  return stages && JSON.stringify(stages);
}

/** Serialises the widget changes of one site until `transaction` ends. */
export async function lockDashboard(transaction: Database, siteId: string): Promise<void> {
  await transaction.selectFrom('sites').select('id').where('id', '=', siteId).forNoKeyUpdate().execute();
}

export async function selectWidgets(database: Database, siteId: string): Promise<Widget[]> {
  const rows = await database
    .selectFrom('widgets')
    .selectAll()
    .where('siteId', '=', siteId)
    .orderBy('position')
    .execute();
  return rows.map(convertRow);
}

export async function selectWidgetSiteId(database: Database, widgetId: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('widgets')
    .select('siteId')
    .where('id', '=', widgetId)
    .executeTakeFirst();
  return row?.siteId;
}

export async function insertWidget(
  transaction: Database,
  widget: WidgetContent & Pick<Widget, 'siteId' | 'position'>,
): Promise<Widget> {
  const row = await transaction
    .insertInto('widgets')
    .values({ ...widget, stages: serializeStages(widget.stages) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertRow(row);
}

export async function updateWidgetContent(
  transaction: Database,
  widgetId: string,
  content: WidgetContent,
): Promise<Widget> {
  const row = await transaction
    .updateTable('widgets')
    .set({ ...content, stages: serializeStages(content.stages), version: sql`version + 1` })
    .where('id', '=', widgetId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertRow(row);
}

/** Sets each position to the index in `widgetIds`. `version` is unchanged, so a move never conflicts with an edit. */
export async function updateWidgetPositions(
  transaction: Database,
  widgetIds: readonly string[],
): Promise<void> {
  await transaction
    .updateTable('widgets')
    .set({ position: sql`array_position(${widgetIds}::uuid[], id) - 1` })
    .where('id', 'in', widgetIds)
    .execute();
}

export async function deleteWidgetRow(transaction: Database, widgetId: string): Promise<void> {
  await transaction.deleteFrom('widgets').where('id', '=', widgetId).execute();
}
