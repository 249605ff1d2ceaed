import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.js';
import type { CancelTimer, Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import type { Reading } from '../telemetry/reading.js';
import { createBatches, type Flush, insertFlush, type ReadingBatch } from './batchQueries.js';

const FLUSH_INTERVAL_MS = 100;
/** 100 s at 10,000 readings a second, in about 50 MB. */
export const MAX_BUFFERED_READING_COUNT = 1_000_000;
const MAX_BATCHES_PER_FLUSH = 500;

export interface BufferStatus {
  bufferedReadingCount: number;
  droppedReadingCount: number;
}

/** Holds readings until PostgreSQL has them, and stores each exactly once. */
export class ReadingBuffer {
  private readonly writerId = randomUUID();
  private unencodedReadings: Reading[] = [];
  private readonly queuedBatches: ReadingBatch[] = [];
  private unconfirmedFlush: Flush | undefined;
  private flushCount = 0;
  private runningAttempt: Promise<void> | undefined;
  private cancelTimer: CancelTimer | undefined;
  private bufferedReadingCount = 0;
  private storedReadingCount = 0;
  private droppedReadingCount = 0;
  private isFailing = false;
  private isOverflowing = false;

  constructor(private readonly dependencies: { database: Database; clock: Clock; logger: Logger }) {}

  getStatus(): BufferStatus {
    return { bufferedReadingCount: this.bufferedReadingCount, droppedReadingCount: this.droppedReadingCount };
  }

  addReadings(readings: readonly Reading[]): void {
    if (this.bufferedReadingCount + readings.length > MAX_BUFFERED_READING_COUNT) {
      return this.dropReadings(readings.length);
    }
    for (const reading of readings) this.unencodedReadings.push(reading);
    this.bufferedReadingCount += readings.length;
    this.scheduleFlush();
  }

  /** Resolves once the readings added so far are committed. If it rejects, they stay buffered. */
  async flushReadings(): Promise<void> {
    this.queuedBatches.push(...createBatches(this.unencodedReadings));
    this.unencodedReadings = [];
    const acceptedReadingCount = this.storedReadingCount + this.bufferedReadingCount;
    while (this.storedReadingCount < acceptedReadingCount) {
      this.runningAttempt ??= this.storeNextFlush().finally(() => (this.runningAttempt = undefined));
      await this.runningAttempt;
    }
  }

  async stop(): Promise<void> {
    // The first attempt may only find that a pooled connection has been lost.
    await this.flushReadings()
      .catch(() => this.flushReadings())
      .catch((error: unknown) =>
        this.dependencies.logger.error(
          { err: error, lostReadingCount: this.bufferedReadingCount },
          'Buffered readings could not be stored before stopping',
        ),
      );
    this.cancelTimer?.();
  }

  private scheduleFlush(): void {
    this.cancelTimer ??= this.dependencies.clock.setTimer(FLUSH_INTERVAL_MS, () => {
      this.cancelTimer = undefined;
      if (this.bufferedReadingCount === 0) return;
      this.scheduleFlush();
      this.flushReadings().catch((error: unknown) => this.reportFailure(error));
    });
  }

  private async storeNextFlush(): Promise<void> {
    const flush = (this.unconfirmedFlush ??= {
      number: ++this.flushCount,
      batches: this.queuedBatches.splice(0, MAX_BATCHES_PER_FLUSH),
    });
    await insertFlush(this.dependencies.database, this.writerId, flush);
    this.unconfirmedFlush = undefined;
    for (const { readingCount } of flush.batches) {
      this.bufferedReadingCount -= readingCount;
      this.storedReadingCount += readingCount;
    }
    this.reportRecovery();
  }

  private dropReadings(readingCount: number): void {
    this.droppedReadingCount += readingCount;
    if (this.isOverflowing) return;
    this.isOverflowing = true;
    this.dependencies.logger.error(this.getStatus(), 'Reading buffer is full: new readings are dropped');
  }

  private reportFailure(error: unknown): void {
    if (this.isFailing) return;
    this.isFailing = true;
    this.dependencies.logger.error({ err: error }, 'Storing readings failed: buffering and retrying');
  }

  private reportRecovery(): void {
    const hasCaughtUp = this.bufferedReadingCount < MAX_BUFFERED_READING_COUNT / 2;
    if (!hasCaughtUp || !(this.isFailing || this.isOverflowing)) return;
    this.isFailing = false;
    this.isOverflowing = false;
    this.dependencies.logger.warn(this.getStatus(), 'Storing readings resumed');
  }
}
