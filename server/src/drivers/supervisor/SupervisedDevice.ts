import { isDeepStrictEqual } from 'node:util';
import type { CatalogDevice, CatalogTag } from '../../plant/catalogTypes.js';
import type { CancelTimer, Clock } from '../../runtime/clock.js';
import { getOrCreate } from '../../runtime/collections.js';
import type { Logger } from '../../runtime/logger.js';
import type { DeviceStatuses } from '../../telemetry/DeviceStatuses.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { Telemetry } from '../../telemetry/Telemetry.js';
import type { DeviceConnection, DeviceListener, DriverDevice, DriverTag } from '../driver.js';
import { convertToDriverDevice, convertToDriverTag } from '../driverInputs.js';
import { createBadReading } from '../values/decodeValue.js';
import type { DeviceConnector, DeviceFailure } from './DeviceConnector.js';
import { getReconnectDelayMs } from './reconnectDelay.js';
import { TagStream } from './TagStream.js';

interface SupervisedDeviceDependencies {
  readonly connector: DeviceConnector;
  readonly deviceStatuses: DeviceStatuses;
  readonly telemetry: Telemetry;
  readonly clock: Clock;
  readonly logger: Logger;
  readonly secretKey: Buffer;
}

interface CheckedTag {
  /** Undefined for a tag without an address. */
  readonly tag: DriverTag | undefined;
  readonly problem: string | undefined;
}

/** One attempt to connect. Events of any attempt but the current one are ignored. */
interface Attempt {
  open?: {
    readonly device: DriverDevice;
    readonly connection: DeviceConnection;
    readonly tagStream: TagStream;
    /** The catalog replaces only an edited tag's object, so the others need no second check. */
    readonly checkedTags: WeakMap<CatalogTag, CheckedTag>;
  };
}

function getConnectionSettings({ driver, address, options, encryptedCredentials }: CatalogDevice): unknown {
  return { driver, address, options, encryptedCredentials };
}

/** True after an edit that does not concern the driver, such as a tag's name, thresholds or position. */
function hasSameDriverTags(previousTags: readonly CatalogTag[], tags: readonly CatalogTag[]): boolean {
  if (previousTags.length !== tags.length) return false;
  const previousTagsByKey = new Map(previousTags.map((tag) => [tag.key, tag]));
  return tags.every((tag) => {
    const previous = previousTagsByKey.get(tag.key);
    if (!previous) return false;
    return previous === tag || isDeepStrictEqual(convertToDriverTag(previous), convertToDriverTag(tag));
  });
}

/** Keeps one device connected, and its driver's configuration current. */
export class SupervisedDevice {
  private attempt: Attempt | undefined;
  private previousClose: Promise<unknown> = Promise.resolve();
  private failedAttemptCount = 0;
  private cancelReconnect: CancelTimer | undefined;

  constructor(
    private device: CatalogDevice,
    private readonly dependencies: SupervisedDeviceDependencies,
  ) {}

  start(): void {
    void this.connect();
  }

  async stop(): Promise<void> {
    this.disconnect();
    await this.previousClose;
  }

  getOpenConnection(): { device: DriverDevice; connection: DeviceConnection } | undefined {
    return this.attempt?.open;
  }

  applyConfiguration(device: CatalogDevice): void {
    const previousDevice = this.device;
    if (device === previousDevice) return;
    this.device = device;
    if (!isDeepStrictEqual(getConnectionSettings(previousDevice), getConnectionSettings(device))) {
      this.disconnect();
      this.failedAttemptCount = 0;
      this.dependencies.deviceStatuses.markConnecting(device.id);
      void this.connect();
    } else if (this.attempt && !hasSameDriverTags(previousDevice.tags, device.tags)) {
      void this.streamTags(this.attempt);
    }
  }

  private async connect(): Promise<void> {
    const { connector, secretKey } = this.dependencies;
    const attempt: Attempt = {};
    this.attempt = attempt;
    try {
      // The device may accept only one connection.
      await this.previousClose;
      if (attempt !== this.attempt) return;
      const device = convertToDriverDevice(this.device, secretKey);
      const connection = await connector.openConnection(device, this.createListener(attempt));
      if (attempt !== this.attempt) return await connector.closeConnection(connection);
      attempt.open = { device, connection, tagStream: new TagStream(connection), checkedTags: new WeakMap() };
      await this.streamTags(attempt);
    } catch (error) {
      this.handleError(attempt, error);
    }
  }

  private createListener(attempt: Attempt): DeviceListener {
    const { telemetry, deviceStatuses } = this.dependencies;
    return {
      onReadings: (readings) => {
        if (attempt !== this.attempt || !attempt.open) return;
        telemetry.ingestReadings(attempt.open.tagStream.dropOutdatedReadings(readings));
      },
      onOnline: () => {
        if (attempt !== this.attempt) return;
        this.failedAttemptCount = 0;
        deviceStatuses.markOnline(this.device.id);
      },
      onOffline: (cause) => {
        if (attempt === this.attempt) this.markOffline({ cause });
      },
      onConnectionLost: (cause) => {
        if (attempt === this.attempt) this.scheduleReconnect({ cause });
      },
    };
  }

  /** A stored tag that is invalid is marked bad, and kept from the driver. */
  private async streamTags(attempt: Attempt): Promise<void> {
    if (!attempt.open) return;
    const { connector, telemetry } = this.dependencies;
    const { device, checkedTags, tagStream } = attempt.open;
    const checkTag = (catalogTag: CatalogTag): CheckedTag => {
      const tag = convertToDriverTag(catalogTag);
      return { tag, problem: tag && connector.findTagProblem(tag, device) };
    };
    const validTags: DriverTag[] = [];
    const badReadings: DriverReading[] = [];
    try {
      for (const catalogTag of this.device.tags) {
        const { tag, problem } = getOrCreate(checkedTags, catalogTag, () => checkTag(catalogTag));
        if (!tag) continue;
        if (problem) badReadings.push(createBadReading(tag.id, problem));
        else validTags.push(tag);
      }
      if (badReadings.length > 0) telemetry.ingestReadings(badReadings);
      await tagStream.setTags(validTags);
    } catch (error) {
      this.handleError(attempt, error);
    }
  }

  private handleError(attempt: Attempt, error: unknown): void {
    if (attempt !== this.attempt) return;
    this.scheduleReconnect(this.dependencies.connector.describeFailure(error, this.device.id));
  }

  private scheduleReconnect(failure: DeviceFailure): void {
    this.disconnect();
    const delayMs = getReconnectDelayMs(this.failedAttemptCount, Math.random());
    this.failedAttemptCount += 1;
    this.cancelReconnect = this.dependencies.clock.setTimer(delayMs, () => void this.connect());
    this.markOffline(failure);
  }

  private markOffline({ cause, untrustedFingerprint }: DeviceFailure): void {
    const { deviceStatuses, logger } = this.dependencies;
    const deviceId = this.device.id;
    if (deviceStatuses.getStatus(deviceId).state !== 'offline')
      logger.warn({ deviceId, cause }, 'Device is offline');
    deviceStatuses.markOffline(deviceId, cause, untrustedFingerprint);
  }

  private disconnect(): void {
    const connection = this.attempt?.open?.connection;
    this.attempt = undefined;
    this.cancelReconnect?.();
    if (connection) this.previousClose = this.dependencies.connector.closeConnection(connection);
  }
}
