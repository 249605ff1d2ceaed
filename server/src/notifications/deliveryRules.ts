import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { canViewScope, type Principal, resolvePermissions, type Scope } from '../access/permissions.js';
import type { Notification, QuietHours } from './notificationSchemas.js';

export interface Recipient extends Principal {
  readonly userId: string;
  readonly email: string;
  readonly quietHours: QuietHours | null;
  readonly mutedTagIds: ReadonlySet<string>;
}

/** Why an alarm is announced. */
export type AnnouncementTrigger = 'raised' | 'unshelved' | 'repeated' | 'escalated';

/** A notification, with what decides who may receive it. */
export interface Announcement {
  readonly notification: Notification;
  readonly scope: Scope;
  readonly trigger: AnnouncementTrigger | 'personalLimit' | 'flood';
}

export function isInQuietHours(
  { quietStart: start, quietEnd: end, timezone }: QuietHours,
  nowMs: number,
): boolean {
  const localTime = format(new TZDate(nowMs, timezone), 'HH:mm');
  return start < end ? localTime >= start && localTime < end : localTime >= start || localTime < end;
}

/** The one rule for every channel: permission, the per-tag switch, and quiet hours. */
export function isDeliveryAllowed(
  recipient: Recipient,
  { notification, scope, trigger }: Announcement,
  nowMs: number,
): boolean {
  const isPermitted =
    trigger === 'escalated'
      ? resolvePermissions(recipient, scope).canManageUsers
      : canViewScope(recipient, scope);
  if (!isPermitted) return false;
  if (notification.tagId && recipient.mutedTagIds.has(notification.tagId)) return false;
  return notification.isCritical || !recipient.quietHours || !isInQuietHours(recipient.quietHours, nowMs);
}
