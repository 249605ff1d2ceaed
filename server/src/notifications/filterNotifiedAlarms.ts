import { selectAlarmRecords } from '../alarms/alarmQueries.js';
import { filterAnnouncedAlarms } from '../alarms/alarmRecord.js';
import { createAlarmAnnouncement } from './announcements.js';
import { isDeliveryAllowed } from './deliveryRules.js';
import type { DispatcherDependencies } from './NotificationDispatcher.js';
import { selectRecipient } from './recipientQueries.js';

/** Applies the delivery rule to alarms that the app has learnt of by polling or from a snapshot. */
export async function filterNotifiedAlarms(
  { database, catalog, clock }: DispatcherDependencies,
  userId: string,
  alarmIds: readonly string[],
): Promise<string[]> {
  const recipient = await selectRecipient(database, userId);
  if (!recipient) return [];
  const nowMs = clock.getTimeMs();
  return filterAnnouncedAlarms(await selectAlarmRecords(database, alarmIds))
    .filter((record) => {
      const site = catalog.getSite(record.siteId);
      return site && isDeliveryAllowed(recipient, createAlarmAnnouncement(record, site, 'raised'), nowMs);
    })
    .map(({ id }) => id);
}
