import { type NewAuditEntry, writeAuditEntry } from '../../audit/writeAuditEntries.js';
import { generateToken, hashToken } from '../../auth/tokens.js';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/ApiError.js';
import type { CatalogDevice } from '../../plant/catalogTypes.js';
import type { PlantCatalog } from '../../plant/PlantCatalog.js';
import type { Clock } from '../../runtime/clock.js';
import { SerialQueue } from '../../runtime/SerialQueue.js';
import type { GatewayHub } from './GatewayHub.js';
import {
  deleteGatewayKey,
  selectGatewayKeys,
  type StoredGatewayKey,
  upsertGatewayKey,
} from './gatewayQueries.js';
import type { IssuedGatewayKey } from './gatewaySchemas.js';

interface Dependencies {
  database: Database;
  catalog: PlantCatalog;
  clock: Clock;
  gatewayHub: GatewayHub;
}

/** Holds the key hashes in memory, so that no request can pass the check while its key is being revoked. */
export class GatewayKeys {
  private readonly keysByDeviceId = new Map<string, StoredGatewayKey>();
  private readonly deviceIdsByHash = new Map<string, string>();
  private readonly changeQueue = new SerialQueue();

  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {
    for (const key of await selectGatewayKeys(this.dependencies.database)) this.addKey(key);
  }

  requireDevice(key: string): CatalogDevice {
    const deviceId = this.deviceIdsByHash.get(hashToken(key));
    const device = deviceId === undefined ? undefined : this.dependencies.catalog.getDevice(deviceId);
    if (device?.driver !== 'httpGateway') {
      throw new ApiError(401, 'invalidKey', 'This gateway key isn’t valid. Issue a new one for the device.');
    }
    return device;
  }

  getIssueTime(deviceId: string): string | null {
    return this.keysByDeviceId.get(deviceId)?.issuedAt.toISOString() ?? null;
  }

  /** Replaces the device's previous key, if any. */
  issueKey(actor: NewAuditEntry['actor'], device: CatalogDevice): Promise<IssuedGatewayKey> {
    const { database, clock, gatewayHub } = this.dependencies;
    return this.changeQueue.runTask(async () => {
      const key = generateToken();
      const stored = { deviceId: device.id, keyHash: hashToken(key), issuedAt: new Date(clock.getTimeMs()) };
      await database.transaction().execute(async (transaction) => {
        await upsertGatewayKey(transaction, stored);
        await writeAuditEntry(transaction, {
          actor,
          scope: device,
          action: 'device.keyIssued',
          target: device,
        });
      });
      this.removeKey(device.id);
      this.addKey(stored);
      // The poll belongs to the previous key. The device stays online, so that replacing a key raises no alarm.
      gatewayHub.getLink(device.id).commandQueue.endPoll();
      return { key, issuedAt: stored.issuedAt.toISOString() };
    });
  }

  revokeKey(actor: NewAuditEntry['actor'], device: CatalogDevice): Promise<void> {
    return this.changeQueue.runTask(async () => {
      if (!this.keysByDeviceId.has(device.id)) return;
      await this.dependencies.database.transaction().execute(async (transaction) => {
        await deleteGatewayKey(transaction, device.id);
        await writeAuditEntry(transaction, {
          actor,
          scope: device,
          action: 'device.keyRevoked',
          target: device,
        });
      });
      this.removeKey(device.id);
      this.dependencies.gatewayHub.getLink(device.id).disconnectGateway('The gateway’s key was revoked.');
    });
  }

  private addKey(key: StoredGatewayKey): void {
    this.keysByDeviceId.set(key.deviceId, key);
    this.deviceIdsByHash.set(key.keyHash, key.deviceId);
  }

  private removeKey(deviceId: string): void {
    const key = this.keysByDeviceId.get(deviceId);
    if (!key) return;
    this.keysByDeviceId.delete(deviceId);
    this.deviceIdsByHash.delete(key.keyHash);
  }
}
