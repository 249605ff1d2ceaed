import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { PeriodicTask } from '../runtime/PeriodicTask.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { ServerEvents } from '../serverEvents.js';
import { getCurrentQuality, type Reading } from '../telemetry/reading.js';
import type { Telemetry } from '../telemetry/Telemetry.js';
import type { Crossing } from './announcements.js';
import { enqueueJobs, JOB_PRIORITIES } from './notificationJobs.js';
import type { TagPreference } from './notificationSchemas.js';

/** Crossings of one user's limits on one tag within this interval give one notification. */
const STORE_INTERVAL_MS = 250;

export interface PersonalLimitDependencies {
  database: Database;
  telemetry: Telemetry;
  clock: Clock;
  events: ServerEvents;
  logger: Logger;
}

interface PersonalLimits extends Pick<TagPreference, 'above' | 'below'> {
  readonly userId: string;
  readonly tagId: string;
  violatedSide: Crossing['side'] | null;
  unstoredCrossing?: Crossing & { id: string };
}

function findViolatedSide({ above, below }: PersonalLimits, value: number): Crossing['side'] | null {
  if (above !== null && value > above) return 'above';
  return below !== null && value < below ? 'below' : null;
}

/** Notifies a user when a value goes beyond one of their own limits. It creates no plant alarm. */
export class PersonalLimitMonitor {
  private readonly limitsByTagKey = new Map<number, readonly PersonalLimits[]>();
  /** Bounded by the number of limits, however long the database is unreachable. */
  private readonly changedLimits = new Set<PersonalLimits>();
  private readonly writeQueue = new SerialQueue();
  private readonly storeTask: PeriodicTask;

  constructor(private readonly dependencies: PersonalLimitDependencies) {
    this.storeTask = new PeriodicTask(dependencies, {
      name: 'Storing personal limit crossings',
      intervalMs: STORE_INTERVAL_MS,
      run: () => this.storeChanges(),
    });
  }

  async start(): Promise<void> {
    const { database, events } = this.dependencies;
    const rows = await database
      .selectFrom('tagPreferences')
      .innerJoin('tags', 'tags.id', 'tagId')
      .select(['key', 'userId', 'tagId', 'aboveLimit as above', 'belowLimit as below', 'violatedSide'])
      .execute();
    for (const { key, ...limits } of rows) this.replaceLimits(key, limits);
    events.on('liveReadings', (readings) => {
      if (this.limitsByTagKey.size > 0) for (const reading of readings) this.evaluateReading(reading);
    });
    this.storeTask.start();
  }

  async stop(): Promise<void> {
    await this.storeTask.stop();
    await this.storeChanges().catch((error: unknown) =>
      this.dependencies.logger.error({ err: error }, 'Stopped with unstored personal limit crossings'),
    );
  }

  /** Stores the preference, and evaluates changed limits against the tag's latest reading. */
  savePreference(userId: string, tag: CatalogTag, { enabled, above, below }: TagPreference): Promise<void> {
    const { database, telemetry, clock } = this.dependencies;
    return this.writeQueue.runTask(async () => {
      const previous = this.limitsByTagKey.get(tag.key)?.find((limits) => limits.userId === userId);
      const areLimitsUnchanged = previous?.above === above && previous.below === below;
      const columns = {
        isEnabled: enabled,
        aboveLimit: above,
        belowLimit: below,
        violatedSide: areLimitsUnchanged ? undefined : null,
      };
      await database
        .insertInto('tagPreferences')
        .values({ userId, tagId: tag.id, ...columns })
        .onConflict((conflict) => conflict.columns(['userId', 'tagId']).doUpdateSet(columns))
        .execute();
      if (areLimitsUnchanged) return;

      if (previous) this.changedLimits.delete(previous);
      this.replaceLimits(tag.key, { userId, tagId: tag.id, above, below, violatedSide: null });
      const reading = telemetry.getLatestReading(tag);
      if (reading && getCurrentQuality(reading, clock.getTimeMs()) === 'good') this.evaluateReading(reading);
    });
  }

  private replaceLimits(tagKey: number, limits: PersonalLimits): void {
    const others = this.limitsByTagKey.get(tagKey)?.filter(({ userId }) => userId !== limits.userId) ?? [];
    const tagLimits = limits.above === null && limits.below === null ? others : [...others, limits];
    if (tagLimits.length > 0) this.limitsByTagKey.set(tagKey, tagLimits);
    else this.limitsByTagKey.delete(tagKey);
  }

  private evaluateReading({ tag, value, quality, receivedAtMs }: Reading): void {
    const tagLimits = this.limitsByTagKey.get(tag.key);
    if (!tagLimits || quality !== 'good' || typeof value !== 'number') return;
    for (const limits of tagLimits) {
      const side = findViolatedSide(limits, value);
      if (side === limits.violatedSide) continue;
      limits.violatedSide = side;
      if (side)
        limits.unstoredCrossing ??= {
          id: randomUUID(),
          side,
          value,
          limit: Number(limits[side]),
          timeMs: receivedAtMs,
        };
      this.changedLimits.add(limits);
    }
  }

  private storeChanges(): Promise<void> {
    return this.writeQueue.runTask(async () => {
      for (const limits of [...this.changedLimits]) {
        const written = { ...limits };
        await this.dependencies.database
          .transaction()
          .execute((transaction) => writeLimitState(transaction, written));
        if (limits.unstoredCrossing === written.unstoredCrossing) limits.unstoredCrossing = undefined;
        if (!limits.unstoredCrossing && limits.violatedSide === written.violatedSide)
          this.changedLimits.delete(limits);
      }
    });
  }
}

/** The stored crossing id makes a repeat after an unconfirmed commit enqueue nothing. */
async function writeLimitState(transaction: Database, limits: PersonalLimits): Promise<void> {
  const { userId, tagId, violatedSide, unstoredCrossing: crossing } = limits;
  const update = transaction
    .updateTable('tagPreferences')
    .where('userId', '=', userId)
    .where('tagId', '=', tagId);
  await update.set({ violatedSide }).execute();
  if (!crossing) return;
  const { numUpdatedRows } = await update
    .set({ lastCrossingId: crossing.id })
    .where('lastCrossingId', 'is distinct from', crossing.id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  await enqueueJobs(transaction, 'announceCrossing', [
    { payload: { userId, tagId, crossing }, priority: JOB_PRIORITIES.announcement },
  ]);
}
