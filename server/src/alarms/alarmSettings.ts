import { z } from 'zod';
import type { Database } from '../database/database.js';
import { versionSchema } from '../http/commonSchemas.js';

const minutesSchema = z.int().min(1).max(1440);

export const alarmSettingsSchema = z
  .object({
    repeatMinutes: minutesSchema.describe('An unacknowledged critical alarm is sent again after this time'),
    escalationMinutes: minutesSchema.describe('It goes to the managers after this time'),
    version: versionSchema,
  })
  .meta({ id: 'AlarmSettings' });
export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;

const DEFAULT_ALARM_SETTINGS: AlarmSettings = { repeatMinutes: 5, escalationMinutes: 15, version: 1 };

/** Gives a look-up by site id. */
export async function selectAlarmSettings(database: Database): Promise<(siteId: string) => AlarmSettings> {
  const rows = await database.selectFrom('siteAlarmSettings').selectAll().execute();
  const settingsBySiteId = new Map(rows.map(({ siteId, ...settings }) => [siteId, settings]));
  return (siteId) => settingsBySiteId.get(siteId) ?? DEFAULT_ALARM_SETTINGS;
}
