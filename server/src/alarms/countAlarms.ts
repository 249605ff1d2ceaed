import type { Alarm, AlarmCounts } from './alarmSchemas.js';

export function countAlarms(openAlarms: readonly Alarm[]): AlarmCounts {
  const counts = { critical: 0, warning: 0, info: 0, unacknowledged: 0 };
  for (const alarm of openAlarms) {
    if (alarm.shelvedUntil) continue;
    if (alarm.state !== 'cleared') counts[alarm.severity] += 1;
    if (!alarm.ackAt) counts.unacknowledged += 1;
  }
  return counts;
}
