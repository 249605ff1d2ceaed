import type { Alarm, AlarmCounts } from './alarmSchemas.js';

export function countAlarms(openAlarms: readonly Alarm[]): AlarmCounts {
  const counts = { critical: 0, warning: 0, info: 0, unacknowledged: 0 };
  for (const { countedAs } of openAlarms) for (const name of countedAs) counts[name] += 1;
  return counts;
}
