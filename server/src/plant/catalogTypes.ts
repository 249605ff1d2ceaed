import type { AlarmRule, CommunicationRule, Threshold } from '../alarms/thresholdSchemas.js';
import type { DeviceOptions, DriverName, Protocol, TagOptions } from '../drivers/driverOptions.js';
import type { DataType } from '../telemetry/readingSchemas.js';
import type { TagKind } from './plantSchemas.js';

export interface CatalogTag {
  readonly id: string;
  readonly key: number;
  readonly siteId: string;
  readonly sectionId: string;
  readonly deviceId: string;
  readonly name: string;
  readonly unit: string;
  readonly dataType: DataType;
  readonly kind: TagKind;
  readonly writable: boolean;
  readonly minWrite: number | null;
  readonly maxWrite: number | null;
  readonly address: string | null;
  readonly options: TagOptions;
  readonly staleTimeoutMs: number;
  /** From LL to HH. */
  readonly thresholds: readonly Threshold[];
  readonly alarmRule?: AlarmRule;
  readonly version: number;
}

export interface CatalogDevice {
  readonly id: string;
  readonly siteId: string;
  readonly sectionId: string;
  readonly name: string;
  readonly protocol: Protocol;
  readonly driver: DriverName;
  readonly address: string;
  readonly options: DeviceOptions;
  readonly encryptedCredentials: Buffer | null;
  /** See DriverDevice. */
  readonly approvedEndpoint: string | null;
  /** Undefined for the default rule. */
  readonly communicationRule?: CommunicationRule;
  readonly storedLastSeenMs: number | null;
  readonly version: number;
  readonly tags: readonly CatalogTag[];
}

export interface CatalogSection {
  readonly id: string;
  readonly siteId: string;
  readonly name: string;
  readonly sortOrder: number;
  readonly version: number;
  readonly devices: readonly CatalogDevice[];
}

/** Identifies a tag, also one that has been archived. */
export type TagReference = Pick<CatalogTag, 'id' | 'deviceId' | 'sectionId'>;

/** The single-tag changes of a site since it was last read. Any other change begins a log with a new `id`. */
export interface ChangeLog {
  readonly id: string;
  /** Oldest first. */
  readonly changedTags: readonly TagReference[];
}

export interface CatalogSite {
  readonly id: string;
  readonly name: string;
  readonly timezone: string;
  readonly createdAt: Date;
  readonly version: number;
  readonly sections: readonly CatalogSection[];
  readonly changeLog: ChangeLog;
}
