import type { Database } from '../database/database.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import type { ServerEvents } from '../serverEvents.js';
import type { Settings } from '../settings.js';
import { selectUnmovedReadings } from './batchQueries.js';
import { MinuteJob } from './MinuteJob.js';
import { selectTagKeysWithRollups } from './minuteQueries.js';
import { type BufferStatus, ReadingBuffer } from './ReadingBuffer.js';

interface HistoryDependencies {
  database: Database;
  clock: Clock;
  events: ServerEvents;
  logger: Logger;
  settings: Settings;
}

/** Stores every reading that the server receives. */
export class History {
  private readonly buffer: ReadingBuffer;
  private readonly minuteJob: MinuteJob;
  private removeListener: (() => void) | undefined;

  constructor(private readonly dependencies: HistoryDependencies) {
    this.buffer = new ReadingBuffer(dependencies);
    this.minuteJob = new MinuteJob(dependencies);
  }

  start(): void {
    const { events } = this.dependencies;
    this.removeListener = events.on('readingsReceived', (readings) => this.buffer.addReadings(readings));
    this.minuteJob.start();
  }

  async stop(): Promise<void> {
    this.removeListener?.();
    await Promise.all([this.buffer.stop(), this.minuteJob.stop()]);
  }

  getBufferStatus(): BufferStatus {
    return this.buffer.getStatus();
  }

  /** Resolves once every reading received so far is visible to queries. */
  flushReadings(): Promise<void> {
    return this.buffer.flushReadings();
  }

  /** Runs the minute job now, besides its schedule. */
  moveClosedMinutes(): Promise<void> {
    return this.minuteJob.runOnce();
  }

  async filterTagsWithReadings(tags: readonly CatalogTag[]): Promise<CatalogTag[]> {
    if (tags.length === 0) return [];
    const { database } = this.dependencies;
    const tagKeys = tags.map((tag) => tag.key);
    // Follows a reading's own path (buffer, batches, rollups), so that one that moves meanwhile is found.
    await this.flushReadings();
    const unmovedReadings = await selectUnmovedReadings(database, tagKeys);
    const movedTagKeys = await selectTagKeysWithRollups(database, tagKeys);
    return tags.filter(({ key }) => movedTagKeys.has(key) || unmovedReadings.get(key)?.length);
  }
}
