import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { type AlarmRecord, isAlarmCritical } from '../alarms/alarmRecord.js';
import { summarizeLimit } from '../alarms/alarmSummaries.js';
import type { CatalogSite, CatalogTag } from '../plant/catalogTypes.js';
import type { Announcement, AnnouncementTrigger } from './deliveryRules.js';
import { FLOOD_ALARM_COUNT, FLOOD_WINDOW_MINUTES } from './floodRules.js';

const SEVERITY_TITLES = { info: 'Info', warning: 'Warning', critical: 'Critical' } as const;
const OCCASION_TITLES = {
  unshelved: 'Back from the shelf',
  repeated: 'Still not acknowledged',
  escalated: 'Escalated',
} as const;

export interface Crossing {
  readonly side: 'above' | 'below';
  readonly value: number;
  readonly limit: number;
  readonly timeMs: number;
}

/** A notification may arrive late, so its text states the time. */
function formatSiteTime(site: CatalogSite, timeMs: number): string {
  return format(new TZDate(timeMs, site.timezone), 'd MMM HH:mm');
}

/** False once the alarm has been shelved, or a reminder's alarm has been acknowledged. */
export function isStillRelevant(record: AlarmRecord, trigger: Announcement['trigger']): boolean {
  return !record.shelvedUntil && (trigger === 'raised' || !record.ackAt);
}

export function createAlarmAnnouncement(
  record: AlarmRecord,
  site: CatalogSite,
  trigger: AnnouncementTrigger,
): Announcement {
  const { siteId, sectionId, deviceId, sourceName, sectionName, summary } = record;
  const isCritical = isAlarmCritical(record);
  const prefix =
    trigger === 'raised'
      ? SEVERITY_TITLES[isCritical ? 'critical' : record.severity]
      : OCCASION_TITLES[trigger];
  const lines = [
    summary,
    `${site.name} › ${sectionName} · ${formatSiteTime(site, record.raisedAt.getTime())}`,
  ];
  if (trigger === 'escalated') lines.push('Nobody has acknowledged this critical alarm.');
  if (record.clearedAt) lines.push('It has since cleared.');
  const ids = { id: randomUUID(), siteId, deviceId, tagId: record.tagId ?? undefined, alarmId: record.id };
  const notification = { ...ids, title: `${prefix}: ${sourceName}`, body: lines.join('\n'), isCritical };
  return { notification, scope: { siteId, sectionId }, trigger };
}

export function createCrossingAnnouncement(
  tag: CatalogTag,
  site: CatalogSite,
  crossing: Crossing,
): Announcement {
  const { siteId, sectionId, deviceId } = tag;
  const summary = summarizeLimit(
    tag,
    crossing.side === 'above' ? 'Above' : 'Below',
    crossing.value,
    crossing.limit,
  );
  const notification = {
    id: randomUUID(),
    title: `Your limit: ${tag.name}`,
    body: `${summary}\n${site.name} · ${formatSiteTime(site, crossing.timeMs)}`,
    isCritical: false,
    siteId,
    deviceId,
    tagId: tag.id,
  };
  return { notification, scope: { siteId, sectionId }, trigger: 'personalLimit' };
}

/** `cause` is the first announcement that the summary replaces. */
export function createFloodAnnouncement(cause: Announcement): Announcement {
  const rate = `in ${FLOOD_WINDOW_MINUTES} minutes`;
  const content =
    cause.trigger === 'personalLimit'
      ? {
          ...cause.notification,
          title: `Your limits were crossed more than ${FLOOD_ALARM_COUNT} times ${rate}`,
          body: 'Until this passes, you aren’t told about each crossing.',
        }
      : {
          siteId: cause.scope.siteId,
          title: `More than ${FLOOD_ALARM_COUNT} alarms ${rate}`,
          body: 'Open Alarms to see them all. Until this passes, only critical alarms are sent one by one.',
        };
  return {
    notification: { ...content, id: randomUUID(), isCritical: false },
    scope: cause.scope,
    trigger: 'flood',
  };
}
