import type { Actor, Scope } from '../access/permissions.js';
import type { NewAuditEntry } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import { defineRoute } from '../http/defineRoute.js';
import type { Services } from '../services.js';
import { commitChange } from './commitPlantChange.js';
import { positionSchema } from './plantInputSchemas.js';
import { type OrderedTable, updateSortOrder } from './plantQueries.js';
import { deviceParamsSchema, sectionParamsSchema, tagParamsSchema } from './plantSchemas.js';

interface Move {
  readonly table: OrderedTable;
  readonly scope: Scope;
  readonly target: { id: string; name: string };
  /** In their current order, `target` included. */
  readonly siblings: readonly { id: string }[];
  readonly index: number;
  /** Set when the siblings are this device's tags. */
  readonly deviceId?: string;
}

async function moveItem({ database, catalog }: Services, actor: Actor, move: Move): Promise<void> {
  const { table, scope, target, siblings, deviceId } = move;
  const previousIndex = siblings.findIndex(({ id }) => id === target.id);
  const index = Math.min(move.index, siblings.length - 1);
  if (index === previousIndex) return;
  const orderedIds = siblings.map(({ id }) => id).filter((id) => id !== target.id);
  orderedIds.splice(index, 0, target.id);

  async function applyChange(transaction: Database): Promise<NewAuditEntry[]> {
    await updateSortOrder(transaction, table, orderedIds);
    const [before, after] = [{ position: previousIndex + 1 }, { position: index + 1 }];
    return [{ actor, scope, action: `${table}.reordered`, target, before, after }];
  }
  await commitChange(database, applyChange, () =>
    deviceId ? catalog.reloadTagOrder(deviceId) : catalog.reloadSite(scope.siteId),
  );
}

export const positionRoutes = [
  defineRoute({
    method: 'put',
    path: '/sections/:sectionId/position',
    operationId: 'moveSection',
    summary: 'Move a section within its site',
    params: sectionParamsSchema,
    body: positionSchema,
    handle({ actor, params: { sectionId }, body: { index }, services }) {
      const target = services.authorizer.requireSection(actor, sectionId);
      const site = services.authorizer.requireSite(actor, target.siteId, 'canConfigure');
      const scope = { siteId: site.id, sectionId };
      return moveItem(services, actor, { table: 'sections', scope, target, siblings: site.sections, index });
    },
  }),
  defineRoute({
    method: 'put',
    path: '/devices/:deviceId/position',
    operationId: 'moveDevice',
    summary: 'Move a device within its section',
    params: deviceParamsSchema,
    body: positionSchema,
    handle({ actor, params: { deviceId }, body: { index }, services }) {
      const target = services.authorizer.requireDevice(actor, deviceId, 'canConfigure');
      const siblings = services.authorizer.requireSection(actor, target.sectionId).devices;
      return moveItem(services, actor, { table: 'devices', scope: target, target, siblings, index });
    },
  }),
  defineRoute({
    method: 'put',
    path: '/tags/:tagId/position',
    operationId: 'moveTag',
    summary: 'Move a tag within its device',
    params: tagParamsSchema,
    body: positionSchema,
    handle({ actor, params: { tagId }, body: { index }, services }) {
      const target = services.authorizer.requireTag(actor, tagId, 'canConfigure');
      const { id: deviceId, tags: siblings } = services.authorizer.requireDevice(actor, target.deviceId);
      return moveItem(services, actor, { table: 'tags', scope: target, target, siblings, index, deviceId });
    },
  }),
];
