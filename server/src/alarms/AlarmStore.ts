import type { Database } from '../database/database.js';
import { createDatabaseUnavailableError } from '../http/ApiError.js';
import type { PlantLock } from '../instance/PlantLock.js';
import { enqueueAlarmAnnouncement } from '../notifications/notificationJobs.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { ServerEvents } from '../serverEvents.js';
import {
  insertAlarmRecords,
  selectAlarmRecords,
  selectOpenAlarmRecords,
  updateAlarmRecords,
} from './alarmQueries.js';
import { getSourceKey } from './alarmRecord.js';
import { OpenAlarms } from './OpenAlarms.js';
import {
  type AlarmChange,
  planTransitions,
  type TransitionGroup,
  type TransitionPlan,
} from './transitions.js';

const MAX_BATCH_GROUP_COUNT = 1000;
export const MAX_QUEUED_GROUP_COUNT = 50_000;
const RETRY_DELAY_MS = 250;

export interface AlarmStoreDependencies {
  database: Database;
  plantLock: Pick<PlantLock, 'isHeld'>;
  clock: Clock;
  events: ServerEvents;
  logger: Logger;
}

async function writePlan(
  transaction: Database,
  { changes, announcedAlarmIds }: TransitionPlan,
): Promise<void> {
  const newIds = new Set(
    changes.filter(({ type }) => type === 'alarm.raised').map(({ record }) => record.id),
  );
  const finalRecords = [...new Map(changes.map(({ record }) => [record.id, record])).values()];
  // Updates first: an alarm must be cleared before the unique index admits its rule's next one.
  await updateAlarmRecords(
    transaction,
    finalRecords.filter(({ id }) => !newIds.has(id)),
  );
  const insertedIds = await insertAlarmRecords(
    transaction,
    finalRecords.filter(({ id }) => newIds.has(id)),
  );
  await enqueueAlarmAnnouncement(
    transaction,
    'raised',
    announcedAlarmIds.filter((id) => insertedIds.has(id)),
  );
}

/** The only writer of open alarms. Each change is stored, then applied to memory, then emitted, in order. */
export class AlarmStore {
  readonly openAlarms = new OpenAlarms();
  private readonly writeQueue = new SerialQueue();
  private readonly queuedGroups: TransitionGroup[] = [];
  /** Repeated unchanged until its commit is confirmed. */
  private currentBatch: readonly TransitionGroup[] = [];
  /** Alarms whose rows may differ from memory. */
  private staleAlarmIds: readonly string[] = [];
  private isFlushScheduled = false;
  private isFailing = false;
  private isStopped = false;

  constructor(private readonly dependencies: AlarmStoreDependencies) {}

  async start(): Promise<void> {
    for (const record of await selectOpenAlarmRecords(this.dependencies.database))
      this.openAlarms.applyRecord(record);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    if (!this.dependencies.plantLock.isHeld()) this.clearQueuedAlarms();
    try {
      await this.writeQueue.runTask(() => this.storeAllBatches());
    } catch (error) {
      const lostGroupCount = this.currentBatch.length + this.queuedGroups.length;
      this.dependencies.logger.error(
        { err: error, lostGroupCount },
        'Stopped with unstored alarm transitions',
      );
    }
  }

  isQueueFull(): boolean {
    return this.queuedGroups.length >= MAX_QUEUED_GROUP_COUNT;
  }

  submitTransitions(group: TransitionGroup): void {
    this.queuedGroups.push(group);
    this.scheduleFlush(0);
  }

  flushTransitions(): Promise<void> {
    return this.runWriteTask(() => this.storeAllBatches());
  }

  /** Runs `write` in a transaction between two batches. It gives the ids of the alarms that it changed. */
  updateAlarms(write: (transaction: Database) => Promise<readonly string[]>): Promise<void> {
    return this.runWriteTask(async () => {
      await this.storeNextBatch();
      await this.dependencies.database.transaction().execute(async (transaction) => {
        this.staleAlarmIds = await write(transaction);
      });
      await this.reloadStaleAlarms();
    });
  }

  private async runWriteTask(task: () => Promise<void>): Promise<void> {
    try {
      await this.writeQueue.runTask(() => {
        // Without the lock, another instance may be writing the same alarms.
        if (!this.dependencies.plantLock.isHeld()) throw createDatabaseUnavailableError();
        return task();
      });
    } catch (error) {
      // The task may have left an unconfirmed batch or stale alarms.
      this.scheduleFlush(0);
      throw error;
    }
  }

  private scheduleFlush(delayMs: number): void {
    if (this.isFlushScheduled || this.isStopped) return;
    this.isFlushScheduled = true;
    this.dependencies.clock.setTimer(delayMs, () => void this.flushQueue());
  }

  /** Transitions that arrive during one write form the next batch. */
  private async flushQueue(): Promise<void> {
    if (this.isStopped) return;
    try {
      await this.runWriteTask(() => this.storeNextBatch());
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) this.dependencies.logger.error({ err: error }, 'Storing alarms failed; retrying');
      this.isFailing = true;
    }
    this.isFlushScheduled = false;
    if (this.isFailing) this.scheduleFlush(RETRY_DELAY_MS);
    else if (this.queuedGroups.length + this.currentBatch.length + this.staleAlarmIds.length > 0)
      this.scheduleFlush(0);
  }

  private async storeAllBatches(): Promise<void> {
    do await this.storeNextBatch();
    while (this.queuedGroups.length > 0);
  }

  private async storeNextBatch(): Promise<void> {
    await this.reloadStaleAlarms();
    if (this.currentBatch.length === 0)
      this.currentBatch = this.queuedGroups.splice(0, MAX_BATCH_GROUP_COUNT);
    const plan = planTransitions(this.currentBatch, (sourceKey) =>
      this.openAlarms.listSourceRecords(sourceKey),
    );
    if (plan.changes.length > 0) {
      await this.dependencies.database.transaction().execute((transaction) => writePlan(transaction, plan));
    }
    this.currentBatch = [];
    for (const change of plan.changes) this.publishChange(change);
  }

  private async reloadStaleAlarms(): Promise<void> {
    if (this.staleAlarmIds.length === 0) return;
    const records = await selectAlarmRecords(this.dependencies.database, this.staleAlarmIds);
    this.staleAlarmIds = [];
    for (const record of records) this.publishChange({ type: 'alarm.updated', record });
  }

  private publishChange({ type, record }: AlarmChange): void {
    this.dependencies.events.emit('alarmChanged', { type, alarm: this.openAlarms.applyRecord(record) });
  }

  /** The instance that took over does not know these alarms, and raises its own for conditions that persist. */
  private clearQueuedAlarms(): void {
    const clearedAt = new Date(this.dependencies.clock.getTimeMs());
    const reason = 'The server stopped watching the plant';
    const raises = [...this.currentBatch, ...this.queuedGroups]
      .flat()
      .filter((transition) => transition.type === 'raise');
    const sourceKeys = new Set(raises.map(({ alarm }) => getSourceKey(alarm)));
    this.queuedGroups.push(
      [...sourceKeys].map((sourceKey) => ({ type: 'clear', sourceKey, clearedAt, reason })),
    );
  }
}
