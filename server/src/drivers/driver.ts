import type { Database } from '../database/database.js';
import type { FieldErrors } from '../http/ApiError.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import type { Settings } from '../settings.js';
import type { DriverReading } from '../telemetry/reading.js';
import type { DataType, TagValue } from '../telemetry/readingSchemas.js';
import type { DeviceCredentials, DeviceOptions, DriverName, TagOptions } from './driverOptions.js';
import type { BrowsedNode, TestRead } from './inspectionSchemas.js';

export interface DriverDevice {
  readonly id: string;
  readonly driver: DriverName;
  readonly address: string;
  readonly options: DeviceOptions;
  readonly credentials?: DeviceCredentials;
  /** The `IP address:port` that last passed the endpoint rule. */
  readonly approvedEndpoint?: string | null;
}

export interface DriverTag {
  readonly id: string;
  readonly address: string;
  readonly dataType: DataType;
  readonly writable: boolean;
  readonly options: TagOptions;
}

export interface Endpoint {
  readonly host: string;
  readonly port: number;
}

/** A failure whose message is a sentence for the user. */
export class DeviceError extends Error {
  constructor(
    message: string,
    readonly untrustedFingerprint?: string,
  ) {
    super(message);
  }
}

export interface DeviceListener {
  /** Called as each response or message arrives, so that a reading is never older than a write before it. */
  onReadings(readings: readonly DriverReading[]): void;
  /** The device has shown that it is alive. May be called repeatedly. */
  onOnline(): void;
  /** The device is silent or has announced its death. The connection stays open and may recover. */
  onOffline(cause: string): void;
  /** The connection is unusable. The supervisor closes it and connects again. */
  onConnectionLost(cause: string): void;
}

export interface WriteRequest {
  readonly commandId: string;
  readonly tag: DriverTag;
  readonly value: TagValue;
  /** After this time on the server's clock, the write must not leave the server. */
  readonly deadlineMs: number;
  /**
   * Readings taken after this call can confirm the write. A driver calls it as the write leaves if readings can
   * overtake the outcome, and otherwise before it reads back. Without the call, the outcome marks that time.
   */
  readonly onSent?: () => void;
}

export type WriteOutcome =
  /** The device or broker took the write. */
  | { readonly status: 'accepted' }
  /** The write was definitely not applied. */
  | { readonly status: 'refused'; readonly cause: string }
  /** The write left the server and got no response. It may have been applied. */
  | { readonly status: 'unknown'; readonly cause: string };

export interface DeviceConnection {
  /** Starts reading `tags`. A further call replaces the list. */
  streamReadings(tags: readonly DriverTag[]): Promise<void>;
  /** Writes at most once, then reads back at once where the protocol can. Never rejects, retries or queues offline. */
  writeValue(request: WriteRequest): Promise<WriteOutcome>;
  /** Reads a tag that need not be saved, without reporting to the listener. */
  inspectTag(tag: DriverTag): Promise<TestRead>;
  closeConnection(): Promise<void>;
}

export interface BrowsableConnection extends DeviceConnection {
  browseNodes(parentAddress: string | undefined): Promise<BrowsedNode[]>;
}

export interface ConnectRequest {
  readonly device: DriverDevice;
  /** The resolved address that passed the allowlist. Connect to it, never to the host name again. */
  readonly endpoint: Endpoint | undefined;
  readonly listener: DeviceListener;
}

export interface Driver {
  /** Settles within a bounded time. Rejects with a DeviceError. */
  connectDevice(request: ConnectRequest): Promise<DeviceConnection>;
}

export interface DriverContext {
  readonly clock: Clock;
  readonly logger: Logger;
  readonly database: Database;
  readonly secretKey: Buffer;
  readonly catalog: PlantCatalog;
  /** The HTTP gateway's driver, which its routes use too. */
  readonly gatewayHub: Driver;
}

/** A protocol's registry entry. Only `createDriver` loads the protocol's library. */
export interface DriverDefinition {
  /** Keys are API field paths, such as `address` and `options.unitId`. */
  validateDevice(device: DriverDevice): FieldErrors;
  validateTag(tag: DriverTag, device: DriverDevice): FieldErrors;
  /** Of a valid device. Undefined if the device connects to the server. */
  parseEndpoint(device: DriverDevice): Endpoint | undefined;
  /** A sentence for the user if the tag's raw type cannot hold `value` within 0.5 %. */
  findWriteProblem(tag: DriverTag, value: TagValue): string | undefined;
  isEncrypted(device: DriverDevice, settings: Pick<Settings, 'TLS_CERT_FILE' | 'TRUST_PROXY'>): boolean;
  /** Called once, for the first device of this protocol. */
  createDriver(context: DriverContext): Promise<Driver>;
}
