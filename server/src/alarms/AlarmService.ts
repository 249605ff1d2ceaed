import type { Actor } from '../access/permissions.js';
import { ApiError } from '../http/ApiError.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import { PeriodicTask } from '../runtime/PeriodicTask.js';
import {
  acknowledgeSupersededAlarms,
  removeShelves,
  writeAcknowledgements,
  writeReminders,
  writeShelf,
} from './alarmActions.js';
import { AlarmMonitor, type AlarmMonitorDependencies } from './AlarmMonitor.js';
import { type AlarmRecord, getSourceKey } from './alarmRecord.js';
import type { Alarm } from './alarmSchemas.js';
import { selectAlarmSettings } from './alarmSettings.js';
import { AlarmStore, type AlarmStoreDependencies } from './AlarmStore.js';
import { getDueReminder, hasShelfExpired, isAwaitingReminder } from './reminderRules.js';

const DEADLINE_CHECK_INTERVAL_MS = 1000;

function listIds(records: readonly AlarmRecord[]): string[] {
  return records.map(({ id }) => id);
}

/** The alarm lifecycle. Callers authorise the actor first. */
export class AlarmService {
  private readonly store: AlarmStore;
  private readonly monitor: AlarmMonitor;
  private readonly deadlineCheck: PeriodicTask;

  constructor(private readonly dependencies: AlarmStoreDependencies & AlarmMonitorDependencies) {
    this.store = new AlarmStore(dependencies);
    this.monitor = new AlarmMonitor(this.store, dependencies);
    this.deadlineCheck = new PeriodicTask(dependencies, {
      name: 'Alarm deadline check',
      intervalMs: DEADLINE_CHECK_INTERVAL_MS,
      run: () => this.checkDeadlines(),
    });
  }

  async start(): Promise<void> {
    await this.store.start();
    this.monitor.start();
    this.deadlineCheck.start();
  }

  async stop(): Promise<void> {
    this.monitor.stop();
    await this.deadlineCheck.stop();
    await this.store.stop();
  }

  listOpenAlarms(siteId: string): readonly Alarm[] {
    return this.store.openAlarms.listSiteAlarms(siteId);
  }

  /** Resolves once every transition so far is stored and emitted. */
  flushTransitions(): Promise<void> {
    return this.store.flushTransitions();
  }

  raisePulseResetAlarm(tag: CatalogTag): void {
    this.monitor.raisePulseResetAlarm(tag);
  }

  clearPulseResetAlarm(tag: CatalogTag): void {
    this.monitor.clearPulseResetAlarm(tag);
  }

  async acknowledgeAlarms(actor: Actor, alarmIds: readonly string[], note: string | null): Promise<void> {
    const acknowledgement = { actor, note, ackAt: this.getCurrentDate() };
    await this.store.updateAlarms((transaction) =>
      writeAcknowledgements(transaction, alarmIds, acknowledgement),
    );
    await acknowledgeSupersededAlarms(this.dependencies.database, alarmIds, acknowledgement);
  }

  /** Shelves the rule that raised `target`. */
  shelveAlarm(
    actor: Actor,
    target: AlarmRecord,
    shelf: { durationMinutes: number; reason: string },
  ): Promise<void> {
    const shelvedUntil = new Date(this.dependencies.clock.getTimeMs() + shelf.durationMinutes * 60_000);
    return this.store.updateAlarms((transaction) => {
      const alarmIds = listIds(this.store.openAlarms.listSourceRecords(getSourceKey(target)));
      if (alarmIds.length === 0)
        throw new ApiError(409, 'alarmClosed', 'This alarm has ended, so it can’t be shelved.');
      return writeShelf(transaction, target, alarmIds, { actor, shelvedUntil, reason: shelf.reason });
    });
  }

  unshelveAlarm(actor: Actor, target: AlarmRecord): Promise<void> {
    return this.store.updateAlarms((transaction) => {
      const shelved = this.store.openAlarms
        .listSourceRecords(getSourceKey(target))
        .filter(({ shelvedUntil }) => shelvedUntil);
      return removeShelves(transaction, listIds(shelved), { actor, now: this.getCurrentDate() });
    });
  }

  /** Runs every second. */
  async checkDeadlines(): Promise<void> {
    await this.removeExpiredShelves();
    await this.sendDueReminders();
  }

  // Both deadline checks select again inside the write, because a queued change may precede it.

  private async removeExpiredShelves(): Promise<void> {
    const now = this.getCurrentDate();
    const listExpired = (): AlarmRecord[] =>
      this.store.openAlarms.listRecords().filter((record) => hasShelfExpired(record, now.getTime()));
    if (listExpired().length === 0) return;
    await this.store.updateAlarms((transaction) =>
      removeShelves(transaction, listIds(listExpired()), { actor: null, now }),
    );
  }

  private async sendDueReminders(): Promise<void> {
    const { database, catalog, clock } = this.dependencies;
    if (!this.store.openAlarms.listRecords().some(isAwaitingReminder)) return;
    const getSettings = await selectAlarmSettings(database);
    for (const stage of ['repeated', 'escalated'] as const) {
      const listDue = (): AlarmRecord[] =>
        this.store.openAlarms
          .listRecords()
          .filter((record) => getDueReminder(record, getSettings(record.siteId), clock.getTimeMs()) === stage)
          .filter((record) => catalog.getSection(record.sectionId));
      if (listDue().length > 0)
        await this.store.updateAlarms((transaction) => writeReminders(transaction, listDue(), stage));
    }
  }

  private getCurrentDate(): Date {
    return new Date(this.dependencies.clock.getTimeMs());
  }
}
