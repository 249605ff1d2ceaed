import { z } from 'zod';
import { type PermissionName, requireScope } from '../access/authorize.js';
import type { Actor } from '../access/permissions.js';
import { createListSchema, createTextSchema, idSchema, pageSizeSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import type { Services } from '../services.js';
import { alarmFilterQuerySchema, resolveAlarmFilter } from './alarmFilter.js';
import { ALARM_CURSOR_PATTERN, selectAlarmPage } from './alarmPageQuery.js';
import { selectAlarmRecords } from './alarmQueries.js';
import { type AlarmRecord, describeAlarm } from './alarmRecord.js';
import { alarmSchema } from './alarmSchemas.js';

const MAX_NOTE_LENGTH = 200;
const MAX_SHELF_MINUTES = 24 * 60;
const MAX_ACKNOWLEDGED_ALARM_COUNT = 1000;

const alarmParamsSchema = z.object({ alarmId: idSchema });
const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

async function requireAlarm(
  services: Services,
  actor: Actor,
  alarmId: string,
  permission?: PermissionName,
): Promise<AlarmRecord> {
  const [record] = await selectAlarmRecords(services.database, [alarmId]);
  return requireScope(actor, record, 'alarm', permission);
}

export const alarmRoutes = [
  defineRoute({
    method: 'get',
    path: '/alarms',
    operationId: 'listAlarms',
    summary: 'List the visible alarms, newest first',
    query: alarmFilterQuerySchema.extend({
      cursor: z.string().regex(ALARM_CURSOR_PATTERN).optional(),
      limit: pageSizeSchema,
    }),
    result: createListSchema(alarmSchema),
    async handle({ actor, query, services }) {
      const filter = await resolveAlarmFilter(services, actor, query);
      const { records, nextCursor } = await selectAlarmPage(services.database, filter, query);
      return { items: records.map(describeAlarm), nextCursor };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:alarmId/acknowledge',
    operationId: 'acknowledgeAlarm',
    summary: 'Acknowledge an alarm. An acknowledged one is returned unchanged',
    params: alarmParamsSchema,
    body: z.object({ note: noteSchema.optional() }),
    result: alarmSchema,
    async handle({ actor, params, body, services }) {
      const { id } = await requireAlarm(services, actor, params.alarmId, 'canOperate');
      await services.alarms.acknowledgeAlarms(actor, [id], body.note || null);
      return describeAlarm(await requireAlarm(services, actor, id));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/acknowledge',
    operationId: 'acknowledgeAlarms',
    summary: 'Acknowledge the listed alarms: all of them, or none if one is not permitted',
    body: z.object({
      alarmIds: z.array(idSchema).min(1).max(MAX_ACKNOWLEDGED_ALARM_COUNT),
      note: noteSchema.optional(),
    }),
    async handle({ actor, body, services }) {
      const records = await selectAlarmRecords(services.database, body.alarmIds);
      const recordsById = new Map(records.map((record) => [record.id, record]));
      for (const alarmId of body.alarmIds)
        requireScope(actor, recordsById.get(alarmId), 'alarm', 'canOperate');
      await services.alarms.acknowledgeAlarms(actor, body.alarmIds, body.note || null);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:alarmId/shelve',
    operationId: 'shelveAlarm',
    summary: 'Silence an alarm, and later ones of the same rule, for up to 24 hours',
    params: alarmParamsSchema,
    body: z.object({
      durationMinutes: z.int().min(1).max(MAX_SHELF_MINUTES),
      reason: noteSchema.min(1, 'Enter a reason.'),
    }),
    result: alarmSchema,
    async handle({ actor, params, body, services }) {
      const record = await requireAlarm(services, actor, params.alarmId, 'canOperate');
      await services.alarms.shelveAlarm(actor, record, body);
      return describeAlarm(await requireAlarm(services, actor, record.id));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:alarmId/unshelve',
    operationId: 'unshelveAlarm',
    summary: 'Return a shelved alarm early',
    params: alarmParamsSchema,
    result: alarmSchema,
    async handle({ actor, params, services }) {
      const record = await requireAlarm(services, actor, params.alarmId, 'canOperate');
      await services.alarms.unshelveAlarm(actor, record);
      return describeAlarm(await requireAlarm(services, actor, record.id));
    },
  }),
];
