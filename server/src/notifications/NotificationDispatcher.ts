import { selectAlarmRecords } from '../alarms/alarmQueries.js';
import type { Database } from '../database/database.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Clock } from '../runtime/clock.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import { yieldToEventLoop } from '../runtime/yieldToEventLoop.js';
import type { ServerEvents } from '../serverEvents.js';
import {
  createAlarmAnnouncement,
  createCrossingAnnouncement,
  createFloodAnnouncement,
  isStillRelevant,
} from './announcements.js';
import { type Announcement, isDeliveryAllowed, type Recipient } from './deliveryRules.js';
import { applyFloodRule, type FloodState, NO_FLOOD } from './floodRules.js';
import { enqueueDeliveries, type JobPayloads } from './notificationJobs.js';
import type { NotificationSender } from './NotificationSender.js';
import { selectRecipient, selectSiteRecipients } from './recipientQueries.js';

export interface DispatcherDependencies {
  database: Database;
  catalog: PlantCatalog;
  clock: Clock;
  events: ServerEvents;
}

interface UserDispatch {
  userId: string;
  announcements: readonly Announcement[];
  floodKey: string;
  floodState: FloodState;
}

/** Enqueues one delivery job per recipient and channel, then notifies their open apps. */
export class NotificationDispatcher {
  private readonly floodStatesByKey = new Map<string, FloodState>();
  /** One dispatch at a time, because each reads and then replaces the flood states. */
  private readonly dispatchQueue = new SerialQueue();

  constructor(
    private readonly sender: NotificationSender,
    private readonly dependencies: DispatcherDependencies,
  ) {}

  announceAlarms({ trigger, alarmIds }: JobPayloads['announceAlarms']): Promise<void> {
    const { database, catalog } = this.dependencies;
    return this.dispatchQueue.runTask(async () => {
      const records = await selectAlarmRecords(database, alarmIds);
      const announcements = records.flatMap((record) => {
        const site = catalog.getSite(record.siteId);
        return site && isStillRelevant(record, trigger) ? createAlarmAnnouncement(record, site, trigger) : [];
      });
      const siteIds = new Set(records.map(({ siteId }) => siteId));
      await this.dispatchAnnouncements(await selectSiteRecipients(database, [...siteIds]), announcements);
    });
  }

  announceCrossing({ userId, tagId, crossing }: JobPayloads['announceCrossing']): Promise<void> {
    const { database, catalog } = this.dependencies;
    return this.dispatchQueue.runTask(async () => {
      const recipient = await selectRecipient(database, userId);
      const tag = catalog.getTag(tagId);
      const site = tag && catalog.getSite(tag.siteId);
      if (recipient && tag && site)
        await this.dispatchAnnouncements([recipient], [createCrossingAnnouncement(tag, site, crossing)]);
    });
  }

  private async dispatchAnnouncements(
    recipients: readonly Recipient[],
    announcements: readonly Announcement[],
  ): Promise<void> {
    const { database, events } = this.dependencies;
    const dispatches: UserDispatch[] = [];
    await database.transaction().execute(async (transaction) => {
      for (const recipient of recipients) {
        const dispatch = this.planDispatch(recipient, announcements);
        dispatches.push(dispatch);
        await enqueueDeliveries(
          transaction,
          this.sender.createDeliveries(dispatch.userId, dispatch.announcements),
        );
        // A flood for many users must not hold up readings.
        await yieldToEventLoop();
      }
    });
    for (const { userId, floodKey, floodState, announcements: userAnnouncements } of dispatches) {
      this.floodStatesByKey.set(floodKey, floodState);
      for (const { notification, scope } of userAnnouncements)
        events.emit('notificationDue', { userId, scope, notification });
    }
  }

  private planDispatch(recipient: Recipient, announcements: readonly Announcement[]): UserDispatch {
    const { userId } = recipient;
    const nowMs = this.dependencies.clock.getTimeMs();
    const allowed = announcements.filter((announcement) => isDeliveryAllowed(recipient, announcement, nowMs));
    // Counted apart, so that a chattering personal limit cannot silence the plant's alarms.
    const floodKey = announcements[0]?.trigger === 'personalLimit' ? `${userId}/personal` : userId;
    const { state, passed, summaryCause } = applyFloodRule(
      this.floodStatesByKey.get(floodKey) ?? NO_FLOOD,
      allowed,
      nowMs,
    );
    return {
      userId,
      floodKey,
      floodState: state,
      announcements: summaryCause ? [...passed, createFloodAnnouncement(summaryCause)] : passed,
    };
  }
}
