import { z } from 'zod';
import { canViewScope, type Principal } from '../access/permissions.js';
import { createRepeatableSchema, idSchema, inputTimeSchema } from '../http/commonSchemas.js';
import type { Services } from '../services.js';
import type { AlarmFilter } from './alarmPageQuery.js';
import { alarmStateSchema } from './alarmSchemas.js';
import { severitySchema } from './thresholdSchemas.js';

export const alarmFilterQuerySchema = z.object({
  state: createRepeatableSchema(alarmStateSchema),
  severity: createRepeatableSchema(severitySchema),
  siteId: createRepeatableSchema(idSchema),
  sectionId: createRepeatableSchema(idSchema),
  deviceId: createRepeatableSchema(idSchema),
  tagId: createRepeatableSchema(idSchema),
  from: inputTimeSchema.optional().describe('Raised at or after this time'),
  to: inputTimeSchema.optional().describe('Raised before this time'),
});

/** Limits the query to the user’s visible sections. Archived sections count, because their alarms remain. */
export async function resolveAlarmFilter(
  { authorizer, database }: Services,
  principal: Principal,
  query: z.output<typeof alarmFilterQuerySchema>,
): Promise<AlarmFilter> {
  const siteIds = authorizer
    .listVisibleSites(principal)
    .map(({ id }) => id)
    .filter((siteId) => query.siteId?.includes(siteId) ?? true);
  const sections =
    siteIds.length === 0
      ? []
      : await database
          .selectFrom('sections')
          .select(['id as sectionId', 'siteId'])
          .where('siteId', 'in', siteIds)
          .execute();
  return {
    sectionIds: sections
      .filter((section) => canViewScope(principal, section))
      .map(({ sectionId }) => sectionId)
      .filter((sectionId) => query.sectionId?.includes(sectionId) ?? true),
    deviceIds: query.deviceId,
    tagIds: query.tagId,
    states: query.state,
    severities: query.severity,
    fromMs: query.from,
    toMs: query.to,
  };
}
