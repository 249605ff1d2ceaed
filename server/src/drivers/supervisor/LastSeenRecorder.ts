import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { PlantCatalog } from '../../plant/PlantCatalog.js';
import { type CancelTimer, type Clock, formatIsoTime } from '../../runtime/clock.js';
import type { Logger } from '../../runtime/logger.js';
import type { DeviceStatuses } from '../../telemetry/DeviceStatuses.js';
import { withTimeout } from '../network/withTimeout.js';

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
  private cancelTimer: CancelTimer | undefined;

  constructor(private readonly dependencies: LastSeenDependencies) {}

  start(): void {
    this.cancelTimer = this.dependencies.clock.setTimer(STORE_INTERVAL_MS, () => {
      this.start();
      void this.storeTimes();
    });
  }

  async stop(): Promise<void> {
    this.cancelTimer?.();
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
      await withTimeout(update.execute(database), STORE_TIMEOUT_MS, createError);
    } catch (error) {
      logger.warn({ err: error }, 'Could not store devices.last_seen_at');
    }
  }
}
