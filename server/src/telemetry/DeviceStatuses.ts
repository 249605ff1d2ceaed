import type { CatalogDevice } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import { type Clock, formatIsoTime } from '../runtime/clock.js';
import type { ServerEvents } from '../serverEvents.js';
import type { DeviceStatus } from './reading.js';
import type { DeviceStatusView } from './readingSchemas.js';

const CONNECTING: DeviceStatus = { state: 'connecting' };

/** Whether each device is online. Emits `deviceStatusChanged` for changes only. */
export class DeviceStatuses {
  private readonly statuses = new Map<string, DeviceStatus>();
  private readonly lastSeenTimesMs = new Map<string, number>();

  constructor(private readonly dependencies: { catalog: PlantCatalog; clock: Clock; events: ServerEvents }) {}

  getStatus(deviceId: string): DeviceStatus {
    return this.statuses.get(deviceId) ?? CONNECTING;
  }

  getLastSeenMs(device: CatalogDevice): number | null {
    return this.lastSeenTimesMs.get(device.id) ?? device.storedLastSeenMs;
  }

  markOnline(deviceId: string): void {
    this.lastSeenTimesMs.set(deviceId, this.dependencies.clock.getTimeMs());
    if (this.getStatus(deviceId).state !== 'online') this.setStatus(deviceId, { state: 'online' });
  }

  markOffline(deviceId: string, cause: string, untrustedFingerprint?: string): void {
    const status = this.getStatus(deviceId);
    const wasOffline = status.state === 'offline';
    if (wasOffline && status.cause === cause && status.untrustedFingerprint === untrustedFingerprint) return;
    const sinceMs = wasOffline ? status.sinceMs : this.dependencies.clock.getTimeMs();
    this.setStatus(deviceId, { state: 'offline', cause, sinceMs, untrustedFingerprint });
  }

  markConnecting(deviceId: string): void {
    if (this.getStatus(deviceId).state !== 'connecting') this.setStatus(deviceId, CONNECTING);
  }

  describeStatus(device: CatalogDevice): DeviceStatusView {
    const status = this.getStatus(device.id);
    const offline = status.state === 'offline' ? status : undefined;
    const lastSeenMs = this.getLastSeenMs(device);
    return {
      online: status.state === 'online',
      lastSeen: lastSeenMs === null ? null : formatIsoTime(lastSeenMs),
      offlineSince: offline ? formatIsoTime(offline.sinceMs) : null,
      offlineCause: offline?.cause ?? null,
      untrustedFingerprint: offline?.untrustedFingerprint ?? null,
    };
  }

  private setStatus(deviceId: string, status: DeviceStatus): void {
    const device = this.dependencies.catalog.getDevice(deviceId);
    if (!device) return;
    this.statuses.set(deviceId, status);
    this.dependencies.events.emit('deviceStatusChanged', { device, status });
  }
}
