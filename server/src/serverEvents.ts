import type { Scope } from './access/permissions.js';
import type { Alarm } from './alarms/alarmSchemas.js';
import type { Command } from './commands/commandSchemas.js';
import type { Notification } from './notifications/notificationSchemas.js';
import type { CatalogDevice, CatalogTag } from './plant/catalogTypes.js';
import type { EventBus } from './runtime/EventBus.js';
import type { DeviceStatus, Reading } from './telemetry/reading.js';

export interface ServerEventPayloads {
  /** Readings to store, late ones included. */
  readingsReceived: readonly Reading[];
  /** Readings that became their tag's latest value, in order of arrival. */
  liveReadings: readonly Reading[];
  deviceStatusChanged: { device: CatalogDevice; status: DeviceStatus };
  /** The catalog already holds the change. The listed devices and tags may have been added, edited or archived. */
  catalogChanged: { siteId: string; deviceIds: readonly string[]; tagIds: readonly string[] };
  /** These tags were archived, or now decode another source, so their latest readings no longer apply. */
  tagSourcesChanged: readonly CatalogTag[];
  /**
   * Phones that see one of the sections must reload the site. `sectionIds: null` means every phone on the site.
   * `tagId` is set if only that tag changed.
   */
  configurationChanged: { siteId: string; sectionIds: readonly string[] | null; tagId?: string };
  /** Emit after committing a change to the user's grants or organisation role. */
  accessChanged: { userId: string };
  sessionsEnded: { sessionIds: readonly string[] };
  alarmChanged: { type: 'alarm.raised' | 'alarm.updated' | 'alarm.cleared'; alarm: Alarm };
  /** It has passed the delivery rule. `scope` is null for a test notification. */
  notificationDue: { userId: string; scope: Scope | null; notification: Notification };
  commandChanged: Command;
  /** An HTTP gateway reported the outcome of a command that it had fetched. */
  commandReported: {
    commandId: string;
    deviceId: string;
    state: 'acknowledged' | 'applied' | 'failed';
    reason?: string;
  };
}

export type ServerEvents = EventBus<ServerEventPayloads>;
