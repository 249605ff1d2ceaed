import type { DriverReading } from '../../telemetry/reading.js';
import type { TagValue } from '../../telemetry/readingSchemas.js';
import type { DriverDevice, DriverTag, Endpoint } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import type { SessionLifetime } from './sessionSocket.js';

/** Tags that one request reads. */
export interface ReadBlock<Session> {
  readonly tags: readonly DriverTag[];
  readTags(session: Session): Promise<DriverReading[]>;
}

export interface TagWrite {
  readonly tag: DriverTag;
  readonly value: TagValue;
  /** Has just passed. A protocol that makes another request before the write calls it again afterwards. */
  readonly assertSendable: () => void;
}

/**
 * What a request-response protocol supplies, to be polled. Tags and values have passed validation.
 * A method that takes a session rejects with a RequestError; any other error counts as an invalid response.
 */
export interface PolledProtocol<Session> {
  /** See LinkOptions. */
  readonly maxUnansweredCount: number;
  /** Devices with the same key share one connection. */
  getLinkKey(device: DriverDevice, endpoint: Endpoint): string;
  openSession(device: DriverDevice, endpoint: Endpoint, lifetime: SessionLifetime): Promise<Session>;
  planReads(device: DriverDevice, tags: readonly DriverTag[]): ReadBlock<Session>[];
  /** Any request that shows a device without tags to be alive. A refusal shows that too. */
  probeDevice(session: Session, device: DriverDevice): Promise<void>;
  writeTag(session: Session, device: DriverDevice, write: TagWrite): Promise<void>;
  inspectTag(session: Session, device: DriverDevice, tag: DriverTag): Promise<TestRead>;
}
