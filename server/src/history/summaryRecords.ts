import { createView } from './readingRecords.js';
import type { Summary } from './summaries.js';

/** The byte offsets within the `summary` column of `reading_minutes` and `reading_rollups`. */
const RECORD = {
  firstTimeMs: 0,
  lastTimeMs: 8,
  lastValue: 16,
  mean: 24,
  min: 32,
  max: 40,
  goodDurationMs: 48,
  readingCount: 52,
  staleTimeoutMs: 56,
  size: 60,
} as const;

export function encodeSummary(summary: Summary): Buffer {
  const bytes = Buffer.allocUnsafe(RECORD.size);
  const view = createView(bytes);
  view.setFloat64(RECORD.firstTimeMs, summary.firstTimeMs);
  view.setFloat64(RECORD.lastTimeMs, summary.lastTimeMs);
  view.setFloat64(RECORD.lastValue, summary.lastValue);
  view.setFloat64(RECORD.mean, summary.mean);
  view.setFloat64(RECORD.min, summary.min);
  view.setFloat64(RECORD.max, summary.max);
  view.setUint32(RECORD.goodDurationMs, summary.goodDurationMs);
  view.setUint32(RECORD.readingCount, summary.readingCount);
  view.setUint32(RECORD.staleTimeoutMs, summary.staleTimeoutMs);
  return bytes;
}

export function decodeSummary(bytes: Buffer, offset = 0): Summary {
  return {
    readingCount: bytes.readUInt32BE(offset + RECORD.readingCount),
    goodDurationMs: bytes.readUInt32BE(offset + RECORD.goodDurationMs),
    mean: bytes.readDoubleBE(offset + RECORD.mean),
    min: bytes.readDoubleBE(offset + RECORD.min),
    max: bytes.readDoubleBE(offset + RECORD.max),
    firstTimeMs: bytes.readDoubleBE(offset + RECORD.firstTimeMs),
    lastTimeMs: bytes.readDoubleBE(offset + RECORD.lastTimeMs),
    lastValue: bytes.readDoubleBE(offset + RECORD.lastValue),
    staleTimeoutMs: bytes.readUInt32BE(offset + RECORD.staleTimeoutMs),
  };
}

/** Decodes concatenated records. Null is what `string_agg` gives for no rows. */
export function decodeSummaries(bytes: Buffer | null): Summary[] {
  if (!bytes) return [];
  return Array.from({ length: bytes.length / RECORD.size }, (_, index) =>
    decodeSummary(bytes, index * RECORD.size),
  );
}
