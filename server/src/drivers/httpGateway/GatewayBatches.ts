import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/database.js';
import { insertReadingBatches } from '../../history/batchQueries.js';
import { ApiError } from '../../http/ApiError.js';
import type { CatalogDevice, CatalogTag } from '../../plant/catalogTypes.js';
import type { PlantCatalog } from '../../plant/PlantCatalog.js';
import type { Clock } from '../../runtime/clock.js';
import { getOrCreate } from '../../runtime/collections.js';
import type { Logger } from '../../runtime/logger.js';
import { PeriodicTask } from '../../runtime/PeriodicTask.js';
import { SerialQueue } from '../../runtime/SerialQueue.js';
import type { DriverReading, Reading } from '../../telemetry/reading.js';
import type { Telemetry } from '../../telemetry/Telemetry.js';
import { createValueDecoder } from '../values/decodeValue.js';
import { decodeGatewayReading, type TagDecoder } from './decodeGatewayReading.js';
import { deleteBatchIdsBefore, insertBatchId } from './gatewayQueries.js';
import type { GatewayBatch, GatewayReceipt } from './gatewaySchemas.js';

const BATCH_ID_RETENTION_MS = 7 * 24 * 3_600_000;
/** A stalled database connection must not hold up the alarms of a batch, and of those behind it, for longer. */
const MAX_PUBLICATION_DELAY_MS = 10_000;
const MAX_PUBLISHED_BATCH_COUNT = 10_000;
/** Below BATCH_ID_RETENTION_MS, after which a gateway may use an id again. */
const PUBLISHED_BATCH_RETENTION_MS = 24 * 3_600_000;

interface Dependencies {
  database: Database;
  catalog: PlantCatalog;
  telemetry: Telemetry;
  clock: Clock;
  logger: Logger;
}
const PRUNE_INTERVAL_MS = 600_000;

type DecodersByAddress = ReadonlyMap<string, readonly TagDecoder[]>;

function createDecoders(tags: readonly CatalogTag[]): DecodersByAddress {
  const decoders = new Map<string, TagDecoder[]>();
  for (const { address, ...tag } of tags) {
    if (address === null) continue;
    const decodeValue = createValueDecoder({ ...tag, address });
    getOrCreate(decoders, address, () => []).push({ tagId: tag.id, decodeValue });
  }
  return decoders;
}

/** Stores each batch of readings exactly once, before the response to the gateway. */
export class GatewayBatches {
  /** The catalog replaces a device's tag list when it changes, which invalidates the entry. */
  private readonly decodersByTagList = new WeakMap<readonly CatalogTag[], DecodersByAddress>();
  /** A batch that could not be stored is published at once, and must not be published again when it is resent. */
  private readonly publishedBatchKeys = new LRUCache<string, true>({
    max: MAX_PUBLISHED_BATCH_COUNT,
    ttl: PUBLISHED_BATCH_RETENTION_MS,
  });
  /** In order of arrival, so that a batch that was stored slowly does not replace newer live values. */
  private readonly publishQueuesByDeviceId = new Map<string, SerialQueue>();
  private readonly pendingBatches = new Set<Promise<GatewayReceipt>>();
  private readonly pruneTask: PeriodicTask;
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    const { database, clock } = dependencies;
    this.pruneTask = new PeriodicTask(dependencies, {
      name: 'Pruning gateway_batches',
      intervalMs: PRUNE_INTERVAL_MS,
      run: () => deleteBatchIdsBefore(database, new Date(clock.getTimeMs() - BATCH_ID_RETENTION_MS)),
    });
  }

  start(): void {
    this.pruneTask.start();
  }

  /** Waits for the pending batches, so that the alarms evaluate every batch that gets a 2xx response. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.allSettled([...this.pendingBatches, this.pruneTask.stop()]);
  }

  storeBatch(device: CatalogDevice, batch: GatewayBatch): Promise<GatewayReceipt> {
    if (this.isStopped) throw new ApiError(503, 'standby', 'This server is stopping. Try again shortly.');
    const receipt = this.processBatch(device, batch).finally(() => this.pendingBatches.delete(receipt));
    this.pendingBatches.add(receipt);
    return receipt;
  }

  private async processBatch(device: CatalogDevice, batch: GatewayBatch): Promise<GatewayReceipt> {
    const { database, clock } = this.dependencies;
    const { readings, unknownAddresses } = this.decodeBatch(device, batch);
    const batchKey = { deviceId: device.id, batchId: batch.batchId, receivedAt: new Date(clock.getTimeMs()) };
    const duplicateCheck = database.transaction().execute(async (transaction) => {
      if (!(await insertBatchId(transaction, batchKey))) return true;
      if (readings.length > 0) await insertReadingBatches(transaction, readings);
      return false;
    });
    const isPublishable = this.decidePublication(duplicateCheck);
    await getOrCreate(this.publishQueuesByDeviceId, device.id, () => new SerialQueue()).runTask(async () => {
      if (await isPublishable) this.publishBatch(device, batch, readings);
    });
    const isDuplicate = await duplicateCheck;
    return { storedCount: isDuplicate ? 0 : readings.length, isDuplicate, unknownAddresses };
  }

  /** Also true after a failure: the commit may have succeeded, and the resent batch would then be a duplicate. */
  private decidePublication(duplicateCheck: Promise<boolean>): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimer = this.dependencies.clock.setTimer(MAX_PUBLICATION_DELAY_MS, () => resolve(true));
      void duplicateCheck
        .then(
          (isDuplicate) => resolve(!isDuplicate),
          () => resolve(true),
        )
        .finally(cancelTimer);
    });
  }

  private publishBatch(device: CatalogDevice, batch: GatewayBatch, readings: readonly Reading[]): void {
    const { catalog, telemetry } = this.dependencies;
    const batchKey = `${device.id}/${batch.batchId}`;
    const currentDevice = catalog.getDevice(device.id);
    if (!currentDevice || this.publishedBatchKeys.has(batchKey)) return;
    this.publishedBatchKeys.set(batchKey, true);
    // A tag may have been edited while the batch was being stored.
    telemetry.publishReadings(
      currentDevice.tags === device.tags ? readings : this.decodeBatch(currentDevice, batch).readings,
    );
  }

  private decodeBatch(
    device: CatalogDevice,
    batch: GatewayBatch,
  ): { readings: Reading[]; unknownAddresses: string[] } {
    const decodersByAddress = this.getDecoders(device);
    const driverReadings: DriverReading[] = [];
    const unknownAddresses = new Set<string>();
    for (const reading of batch.readings) {
      const decoders = decodersByAddress.get(reading.address);
      if (!decoders) unknownAddresses.add(reading.address);
      for (const decoder of decoders ?? []) driverReadings.push(decodeGatewayReading(decoder, reading));
    }
    const readings = this.dependencies.telemetry.stampReadings(driverReadings);
    return { readings, unknownAddresses: [...unknownAddresses] };
  }

  private getDecoders({ tags }: CatalogDevice): DecodersByAddress {
    const decoders = this.decodersByTagList.get(tags) ?? createDecoders(tags);
    this.decodersByTagList.set(tags, decoders);
    return decoders;
  }
}
