import type { Database } from '../database/database.js';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';
import type { CancelTimer, Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { SerialQueue } from '../runtime/SerialQueue.js';

const RETRY_DELAY_MS = 500;

/** Must be idempotent. */
type DatabaseWrite = (transaction: Database) => Promise<void>;

/**
 * Stores changes that have already happened in memory, in order, and retries while PostgreSQL is unreachable.
 * Its length is bounded, because no command is accepted until it is empty.
 */
export class WriteBehindQueue {
  private readonly writes: DatabaseWrite[] = [];
  private readonly flushQueue = new SerialQueue();
  private cancelRetry: CancelTimer | undefined;
  private isStopped = false;

  constructor(private readonly dependencies: { database: Database; clock: Clock; logger: Logger }) {}

  enqueueWrite(write: DatabaseWrite): void {
    this.writes.push(write);
    this.flushInBackground();
  }

  /** Rejects if PostgreSQL is unreachable. */
  flushWrites(): Promise<void> {
    return this.flushQueue.runTask(async () => {
      for (let write = this.writes[0]; write; write = this.writes[0]) {
        await this.executeWrite(write);
        this.writes.shift();
      }
    });
  }

  /** Whatever cannot be stored now is repaired by the recovery at the next start. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelRetry?.();
    await this.flushWrites().catch((error: unknown) => {
      this.dependencies.logger.warn({ err: error, count: this.writes.length }, 'Command updates not stored');
    });
  }

  private flushInBackground(): void {
    this.flushWrites().catch(() => {
      this.cancelRetry?.();
      if (this.isStopped) return;
      this.cancelRetry = this.dependencies.clock.setTimer(RETRY_DELAY_MS, () => this.flushInBackground());
    });
  }

  private async executeWrite(write: DatabaseWrite): Promise<void> {
    try {
      await this.dependencies.database.transaction().execute(write);
    } catch (error) {
      if (isDatabaseUnavailable(error)) throw error;
      // A write that can never succeed must not block the commands of every other tag.
      this.dependencies.logger.error({ err: error }, 'Command update rejected by the database');
    }
  }
}
