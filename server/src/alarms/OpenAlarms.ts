import { getOrCreate } from '../runtime/collections.js';
import { type AlarmRecord, describeAlarm, getSourceKey } from './alarmRecord.js';
import type { Alarm } from './alarmSchemas.js';
import { replaceOpenRecord } from './transitions.js';

/** The open alarms as they are stored, indexed by rule and by site. */
export class OpenAlarms {
  private readonly recordsBySourceKey = new Map<string, readonly AlarmRecord[]>();
  private readonly alarmsBySiteId = new Map<string, Map<string, Alarm>>();

  listSiteAlarms(siteId: string): Alarm[] {
    return [...(this.alarmsBySiteId.get(siteId)?.values() ?? [])];
  }

  listRecords(): AlarmRecord[] {
    return [...this.recordsBySourceKey.values()].flat();
  }

  listSourceRecords(sourceKey: string): readonly AlarmRecord[] {
    return this.recordsBySourceKey.get(sourceKey) ?? [];
  }

  /** Adds, replaces or removes the alarm, depending on whether it is open. Gives its API view. */
  applyRecord(record: AlarmRecord): Alarm {
    const sourceKey = getSourceKey(record);
    const sourceRecords = replaceOpenRecord(this.listSourceRecords(sourceKey), record);
    if (sourceRecords.length > 0) this.recordsBySourceKey.set(sourceKey, sourceRecords);
    else this.recordsBySourceKey.delete(sourceKey);

    const alarm = describeAlarm(record);
    const siteAlarms = getOrCreate(this.alarmsBySiteId, record.siteId, () => new Map<string, Alarm>());
    if (alarm.isOpen) siteAlarms.set(alarm.id, alarm);
    else siteAlarms.delete(alarm.id);
    return alarm;
  }
}
