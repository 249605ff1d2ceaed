import type { Device } from '../../protocol/generated';
import { useConnection } from '../connection/useConnection';
import { formatDateTime, formatRelativeDate, formatTimeWithZone, MINUTE_MS } from '../formatting';
import { useServerTime } from '../live/useServerTime';
import { useSite } from '../site/siteHooks';

interface DeviceStatusText {
  readonly status: 'online' | 'offline' | 'unknown';
  /** `Online`, or `Offline since 09:39`. */
  readonly summary: string;
  /** Why it is offline. */
  readonly cause?: string;
}

export function useDeviceStatus({ online, offlineCause, offlineSince }: Device): DeviceStatusText {
  const { isOnline } = useConnection();
  const { timezone } = useSite();
  const nowMs = useServerTime(MINUTE_MS);
  if (!isOnline) return { status: 'unknown', summary: 'Status unknown' };
  if (online) return { status: 'online', summary: 'Online' };
  if (offlineCause === null) return { status: 'unknown', summary: 'Waiting for the device' };
  if (offlineSince === null) return { status: 'offline', summary: 'Offline', cause: offlineCause };

  const isToday = formatRelativeDate(offlineSince, timezone, nowMs) === 'Today';
  const time = isToday
    ? formatTimeWithZone(offlineSince, timezone)
    : formatDateTime(offlineSince, timezone, nowMs).replace('Yesterday', 'yesterday');
  return { status: 'offline', summary: `Offline since ${time}`, cause: offlineCause };
}
