import type { CatalogTag } from '../plant/catalogTypes.js';
import { formatIsoTime } from '../runtime/clock.js';
import type { LiveReading, Quality, TagValue } from './readingSchemas.js';

/** A decoded, scaled and normalised value, as a driver reports it. */
export interface DriverReading {
  readonly tagId: string;
  readonly value: TagValue | null;
  readonly quality: 'good' | 'bad';
  readonly deviceTimeMs?: number;
  /** For a polled value, when its request left the server. */
  readonly requestedAtMs?: number;
  /** Why the quality is bad, for the user. */
  readonly cause?: string;
}

export interface Reading {
  readonly tag: CatalogTag;
  readonly value: TagValue | null;
  readonly quality: 'good' | 'bad';
  /** Dates the reading in history: the device's time if it gave one, otherwise the time of receipt. */
  readonly timeMs: number;
  readonly hasDeviceTime: boolean;
  readonly receivedAtMs: number;
  readonly requestedAtMs?: number;
  readonly cause: string | undefined;
}

export type DeviceStatus =
  | { readonly state: 'connecting' }
  | { readonly state: 'online' }
  | {
      readonly state: 'offline';
      readonly cause: string;
      readonly sinceMs: number;
      readonly untrustedFingerprint?: string;
    };

/** A bad reading stays `bad`, because `stale` would present its value as one that was once valid. */
export function getCurrentQuality(reading: Reading, nowMs: number): Quality {
  const isStale = nowMs - reading.receivedAtMs > reading.tag.staleTimeoutMs;
  return reading.quality === 'good' && isStale ? 'stale' : reading.quality;
}

export function describeReading(reading: Reading, nowMs: number): LiveReading {
  const receivedAt = formatIsoTime(reading.receivedAtMs);
  return {
    tagId: reading.tag.id,
    ts: reading.hasDeviceTime ? formatIsoTime(reading.timeMs) : receivedAt,
    receivedAt,
    value: reading.value,
    quality: getCurrentQuality(reading, nowMs),
    cause: reading.cause,
  };
}
