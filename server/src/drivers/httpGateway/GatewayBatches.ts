import type { Database } from '../../database/database.js';
import { insertReadingBatches } from '../../history/batchQueries.js';
import type { CatalogDevice, CatalogTag } from '../../plant/catalogTypes.js';
import type { CancelTimer, Clock } from '../../runtime/clock.js';
import { getOrCreate } from '../../runtime/collections.js';
import type { Logger } from '../../runtime/logger.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { Telemetry } from '../../telemetry/Telemetry.js';
import { createValueDecoder } from '../values/decodeValue.js';
import { decodeGatewayReading, type TagDecoder } from './decodeGatewayReading.js';
import { deleteBatchIdsBefore, insertBatchId } from './gatewayQueries.js';
import type { GatewayBatch, GatewayReceipt } from './gatewaySchemas.js';

const BATCH_ID_RETENTION_MS = 7 * 24 * 3_600_000;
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

/** Stores each batch of readings exactly once, before the gateway is answered. */
export class GatewayBatches {
  /** The catalog replaces a device's tag list when it changes, which invalidates the entry. */
  private readonly decodersByTagList = new WeakMap<readonly CatalogTag[], DecodersByAddress>();
  private cancelPruneTimer: CancelTimer | undefined;

  constructor(
    private readonly dependencies: { database: Database; telemetry: Telemetry; clock: Clock; logger: Logger },
  ) {}

  start(): void {
    this.schedulePruning();
  }

  stop(): void {
    this.cancelPruneTimer?.();
  }

  async storeBatch(device: CatalogDevice, batch: GatewayBatch): Promise<GatewayReceipt> {
    const { database, telemetry, clock } = this.dependencies;
    const decodersByAddress = this.getDecoders(device);
    const driverReadings: DriverReading[] = [];
    const unknownAddresses = new Set<string>();
    for (const reading of batch.readings) {
      const decoders = decodersByAddress.get(reading.address);
      if (!decoders) unknownAddresses.add(reading.address);
      for (const decoder of decoders ?? []) driverReadings.push(decodeGatewayReading(decoder, reading));
    }

    const readings = telemetry.stampReadings(driverReadings);
    const batchKey = { deviceId: device.id, batchId: batch.batchId, receivedAt: new Date(clock.getTimeMs()) };
    const isDuplicate = await database.transaction().execute(async (transaction) => {
      if (!(await insertBatchId(transaction, batchKey))) return true;
      if (readings.length > 0) await insertReadingBatches(transaction, readings);
      return false;
    });
    if (!isDuplicate) telemetry.publishReadings(readings);
    return {
      storedCount: isDuplicate ? 0 : readings.length,
      isDuplicate,
      unknownAddresses: [...unknownAddresses],
    };
  }

  private getDecoders({ tags }: CatalogDevice): DecodersByAddress {
    const decoders = this.decodersByTagList.get(tags) ?? createDecoders(tags);
    this.decodersByTagList.set(tags, decoders);
    return decoders;
  }

  private schedulePruning(): void {
    const { database, clock, logger } = this.dependencies;
    this.cancelPruneTimer = clock.setTimer(PRUNE_INTERVAL_MS, () => {
      this.schedulePruning();
      deleteBatchIdsBefore(database, new Date(clock.getTimeMs() - BATCH_ID_RETENTION_MS)).catch(
        (error: unknown) => logger.warn({ err: error }, 'Pruning gateway_batches failed'),
      );
    });
  }
}
