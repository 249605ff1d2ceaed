import type { Reading } from '../telemetry/reading.js';
import { MINUTE_MS } from './epochMinutes.js';

export interface StoredReading {
  readonly timeMs: number;
  /** A bool is 0 or 1. No value is NaN. */
  readonly value: number;
  readonly isGood: boolean;
  /** Stored with the reading, so that editing a device's timeout does not rewrite its past. */
  readonly staleTimeoutMs: number;
}

/** The byte offsets within a record of `reading_batches.readings`. */
const BATCH_RECORD = { tagKey: 0, timeMs: 4, value: 12, staleTimeoutMs: 20, isGood: 24, size: 25 } as const;
/** The byte offsets within a record of `reading_minutes.readings`. */
const MINUTE_RECORD = { offsetMs: 0, value: 2, isGood: 10, size: 11 } as const;

export function createView(bytes: Buffer): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeBatchReadings(readings: readonly Reading[]): Buffer {
  const bytes = Buffer.allocUnsafe(readings.length * BATCH_RECORD.size);
  const view = createView(bytes);
  let offset = 0;
  for (const { tag, timeMs, value, quality } of readings) {
    view.setInt32(offset + BATCH_RECORD.tagKey, tag.key);
    view.setFloat64(offset + BATCH_RECORD.timeMs, timeMs);
    view.setFloat64(offset + BATCH_RECORD.value, Number(value ?? NaN));
    view.setUint32(offset + BATCH_RECORD.staleTimeoutMs, tag.staleTimeoutMs);
    view.setUint8(offset + BATCH_RECORD.isGood, Number(quality === 'good' && value !== null));
    offset += BATCH_RECORD.size;
  }
  return bytes;
}

/** Appends each reading to the list that `getTagReadings` returns, and skips the tags for which it returns none. */
export function decodeBatchReadings(
  bytes: Buffer,
  getTagReadings: (tagKey: number) => StoredReading[] | undefined,
): void {
  const view = createView(bytes);
  for (let offset = 0; offset < bytes.length; offset += BATCH_RECORD.size) {
    getTagReadings(view.getInt32(offset + BATCH_RECORD.tagKey))?.push({
      timeMs: view.getFloat64(offset + BATCH_RECORD.timeMs),
      value: view.getFloat64(offset + BATCH_RECORD.value),
      isGood: view.getUint8(offset + BATCH_RECORD.isGood) === 1,
      staleTimeoutMs: view.getUint32(offset + BATCH_RECORD.staleTimeoutMs),
    });
  }
}

export function encodeMinuteReadings(readings: readonly StoredReading[]): Buffer {
  const bytes = Buffer.allocUnsafe(readings.length * MINUTE_RECORD.size);
  const view = createView(bytes);
  let offset = 0;
  for (const { timeMs, value, isGood } of readings) {
    view.setUint16(offset + MINUTE_RECORD.offsetMs, timeMs % MINUTE_MS);
    view.setFloat64(offset + MINUTE_RECORD.value, value);
    view.setUint8(offset + MINUTE_RECORD.isGood, Number(isGood));
    offset += MINUTE_RECORD.size;
  }
  return bytes;
}

export function decodeMinuteReadings(
  bytes: Buffer,
  epochMinute: number,
  staleTimeoutMs: number,
): StoredReading[] {
  const view = createView(bytes);
  const readings: StoredReading[] = [];
  for (let offset = 0; offset < bytes.length; offset += MINUTE_RECORD.size) {
    readings.push({
      timeMs: epochMinute * MINUTE_MS + view.getUint16(offset + MINUTE_RECORD.offsetMs),
      value: view.getFloat64(offset + MINUTE_RECORD.value),
      isGood: view.getUint8(offset + MINUTE_RECORD.isGood) === 1,
      staleTimeoutMs,
    });
  }
  return readings;
}

/** Sorts in place. The sort is stable, so readings of the same millisecond keep their order of arrival. */
export function sortByTime<Item extends { readonly timeMs: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.timeMs - second.timeMs);
}
