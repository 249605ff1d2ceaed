import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { PlantCatalog } from '../../plant/PlantCatalog.js';
import { type Clock, formatIsoTime } from '../../runtime/clock.js';
import type { Logger } from '../../runtime/logger.js';
import { PeriodicTask } from '../../runtime/PeriodicTask.js';
import type { DeviceStatuses } from '../../telemetry/DeviceStatuses.js';
import { awaitWithTimeout } from '../network/awaitWithTimeout.js';

const STORE_INTERVAL_MS = 60_000;
const STORE_TIMEOUT_MS = 2000;

interface LastSeenDependencies {
  readonly catalog: PlantCatalog;
  readonly deviceStatuses: DeviceStatuses;
  readonly database: Database;
  readonly clock: Clock;
  readonly logger: Logger;
}

/** Stores when each device was last seen, so that the time survives a restart. */
export class LastSeenRecorder {
  private readonly storeTask: PeriodicTask;

  constructor(private readonly dependencies: LastSeenDependencies) {
    this.storeTask = new PeriodicTask(dependencies, {
      name: 'Storing devices.last_seen_at',
      intervalMs: STORE_INTERVAL_MS,
      run: () => this.storeTimes(),
    });
  }

  start(): void {
    this.storeTask.start();
  }

  async stop(): Promise<void> {
    await this.storeTask.stop();
    await this.storeTimes();
  }

  private async storeTimes(): Promise<void> {
    const { catalog, deviceStatuses, database, logger } = this.dependencies;
    const rows = catalog.listDevices().flatMap((device) => {
      const timeMs = deviceStatuses.getLastSeenMs(device);
      const isChanged = timeMs !== null && timeMs !== device.storedLastSeenMs;
      return isChanged ? [{ id: device.id, time: formatIsoTime(timeMs) }] : [];
    });
    if (rows.length === 0) return;

    const update = sql`
      update devices set last_seen_at = seen.time
      from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as seen (id uuid, time timestamptz)
      where devices.id = seen.id and devices.last_seen_at is distinct from seen.time`;
    try {
      const createError = (): Error => new Error(`The update took over ${STORE_TIMEOUT_MS} ms`);
      await awaitWithTimeout(update.execute(database), STORE_TIMEOUT_MS, createError);
    } catch (error) {
      logger.warn({ err: error }, 'Could not store devices.last_seen_at');
    }
  }
}
