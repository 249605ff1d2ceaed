import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import { DEFAULT_STALE_TIMEOUT_SECONDS } from '../drivers/driverOptions.js';
import type { PlantLock } from '../instance/PlantLock.js';
import type { CatalogDevice } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Logger } from '../runtime/logger.js';
import type { Reading } from './reading.js';
import type { Telemetry } from './Telemetry.js';

interface Dependencies {
  database: Database;
  catalog: PlantCatalog;
  telemetry: Telemetry;
  plantLock: Pick<PlantLock, 'isHeld'>;
  logger: Logger;
}

interface SavedReading {
  tagId: string;
  tagVersion: number;
  deviceVersion: number;
  reading: Omit<Reading, 'tag'>;
}

function isSlowReporting({ options }: CatalogDevice): boolean {
  return (options.staleTimeoutSeconds ?? 0) > DEFAULT_STALE_TIMEOUT_SECONDS;
}

/**
 * Carries the live values of slow-reporting devices across a clean restart, with their time of receipt.
 * Nothing is restored after a crash, because a saved value might then not be the latest.
 */
export class SavedReadings {
  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {
    const { database, catalog, telemetry } = this.dependencies;
    const { rows } = await sql<SavedReading>`delete from saved_readings returning *`.execute(database);
    const readings = rows.flatMap(({ tagId, tagVersion, deviceVersion, reading }) => {
      const tag = catalog.getTag(tagId);
      const isUnchanged =
        tag?.version === tagVersion && catalog.getDevice(tag.deviceId)?.version === deviceVersion;
      return isUnchanged ? [{ ...reading, tag }] : [];
    });
    telemetry.publishReadings(readings);
  }

  async stop(): Promise<void> {
    const { database, catalog, plantLock, logger } = this.dependencies;
    // Without the lock, another instance may have received newer readings.
    if (!plantLock.isHeld()) return;
    const rows = catalog
      .listDevices()
      .filter(isSlowReporting)
      .flatMap((device) => this.createRows(device));
    if (rows.length === 0) return;
    try {
      await sql`
        insert into saved_readings select * from jsonb_populate_recordset(null::saved_readings, ${JSON.stringify(rows)})
      `.execute(database);
    } catch (error) {
      logger.warn({ err: error }, 'Could not store saved_readings');
    }
  }

  private createRows(device: CatalogDevice): object[] {
    return device.tags
      .flatMap((tag) => this.dependencies.telemetry.getLatestReading(tag) ?? [])
      .map(({ tag, ...reading }) => ({
        tag_id: tag.id,
        tag_version: tag.version,
        device_version: device.version,
        // A cause may quote a device, and jsonb cannot store NUL or an unpaired surrogate.
        reading: { ...reading, cause: undefined },
      }));
  }
}
