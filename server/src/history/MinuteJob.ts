import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { CancelTimer, Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { Settings } from '../settings.js';
import { deleteOldestBatches, type MovableGroup, selectMovableGroups } from './batchQueries.js';
import { DAY_MINUTES, getEpochMinute, MINUTE_MS } from './epochMinutes.js';
import { computeMinuteUpdates, computeRollupUpdates } from './mergeReadings.js';
import { upsertMinutes, upsertRollups } from './minuteQueries.js';
import { createPartitions, dropPartitions } from './partitions.js';

/** Leaves time for the last flush of the minute. */
const START_DELAY_MS = 1000;

/** Moves the group's oldest batches in one transaction. False if more of them remain. */
function moveOldestBatches(database: Database, group: MovableGroup): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    // During a takeover, the previous instance may still be rewriting the same rows.
    await sql`select pg_advisory_xact_lock('reading_batches'::regclass::integer, ${group.tagGroup})`.execute(
      transaction,
    );
    const { readingsByTagKey, isGroupComplete } = await deleteOldestBatches(transaction, group);
    const minutes = await computeMinuteUpdates(transaction, readingsByTagKey);
    await upsertRollups(transaction, await computeRollupUpdates(transaction, minutes));
    await upsertMinutes(transaction, minutes);
    return isGroupComplete;
  });
}

/** Once a minute, moves the readings of closed minutes into minute rows and rollups. Once a day, applies retention. */
export class MinuteJob {
  private readonly runQueue = new SerialQueue();
  private cancelTimer: CancelTimer | undefined;
  private maintainedDay: number | undefined;
  private isStopped = false;

  constructor(
    private readonly dependencies: { database: Database; clock: Clock; logger: Logger; settings: Settings },
  ) {}

  start(): void {
    const { clock, logger } = this.dependencies;
    const delayMs = MINUTE_MS - (clock.getTimeMs() % MINUTE_MS) + START_DELAY_MS;
    this.cancelTimer = clock.setTimer(delayMs, () => {
      void this.runOnce()
        .catch((error: unknown) => logger.error({ err: error }, 'Minute job failed: retrying in a minute'))
        .then(() => (this.isStopped ? undefined : this.start()));
    });
  }

  /** Waits for the current transaction only. What is left moves after the next start. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer?.();
    return this.runQueue.runTask(() => Promise.resolve());
  }

  runOnce(): Promise<void> {
    const { database, clock } = this.dependencies;
    return this.runQueue.runTask(async () => {
      const currentMinute = getEpochMinute(clock.getTimeMs());
      await this.maintainPartitions(Math.floor(currentMinute / DAY_MINUTES));
      for (const group of await selectMovableGroups(database, currentMinute)) {
        let isGroupComplete = false;
        while (!isGroupComplete && !this.isStopped)
          isGroupComplete = await moveOldestBatches(database, group);
      }
    });
  }

  private async maintainPartitions(currentDay: number): Promise<void> {
    if (currentDay === this.maintainedDay) return;
    const { database, logger, settings } = this.dependencies;
    const retentionDays = settings.RAW_RETENTION_DAYS;
    try {
      await createPartitions(database, currentDay, currentDay + 1);
      if (retentionDays) await dropPartitions(database, Math.max(0, currentDay - retentionDays));
      this.maintainedDay = currentDay;
    } catch (error) {
      // Readings must move regardless. The default partition takes those that have no other.
      logger.warn({ err: error }, 'Partition maintenance failed: retrying in a minute');
    }
  }
}
