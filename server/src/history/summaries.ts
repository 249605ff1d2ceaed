import type { StoredReading } from './readingRecords.js';

/** Without a good value, `min` is Infinity and `max` is -Infinity. */
export interface Statistics {
  /** Good and bad. */
  readingCount: number;
  /** For how long a good value was held. */
  goodDurationMs: number;
  /** Weighted by time, over `goodDurationMs`. */
  mean: number;
  min: number;
  max: number;
}

/**
 * A run of consecutive readings, from the first one's time to the last one's. How long the last value is held
 * depends on what follows, and is decided when summaries are merged or put into buckets. A summary therefore
 * depends on no reading outside it, and a late reading changes only its own minute and rollup.
 */
export interface Summary extends Statistics {
  firstTimeMs: number;
  lastTimeMs: number;
  /** NaN if the last reading is bad. */
  lastValue: number;
  staleTimeoutMs: number;
}

function createStatistics(): Statistics {
  return { readingCount: 0, goodDurationMs: 0, mean: 0, min: Infinity, max: -Infinity };
}

function addToMean(target: Statistics, value: number, durationMs: number): void {
  if (durationMs === 0) return;
  target.goodDurationMs += durationMs;
  // A running mean cannot overflow, unlike a sum of value × duration.
  const weight = durationMs / target.goodDurationMs;
  target.mean = target.mean * (1 - weight) + value * weight;
}

function addStatistics(target: Statistics, source: Statistics): void {
  target.readingCount += source.readingCount;
  target.min = Math.min(target.min, source.min);
  target.max = Math.max(target.max, source.max);
  addToMean(target, source.mean, source.goodDurationMs);
}

/** Adds the part of `[fromMs, toMs)` during which the last value of `summary` is held. */
function addHeldValue(target: Statistics, summary: Summary, fromMs: number, toMs: number): void {
  const { lastValue, lastTimeMs, staleTimeoutMs } = summary;
  const durationMs = Math.min(toMs, lastTimeMs + staleTimeoutMs) - Math.max(fromMs, lastTimeMs);
  if (durationMs <= 0 || Number.isNaN(lastValue)) return;
  target.min = Math.min(target.min, lastValue);
  target.max = Math.max(target.max, lastValue);
  addToMean(target, lastValue, durationMs);
}

function summarizeReading({ timeMs, value, isGood, staleTimeoutMs }: StoredReading): Summary {
  return {
    readingCount: 1,
    goodDurationMs: 0,
    mean: 0,
    min: isGood ? value : Infinity,
    max: isGood ? value : -Infinity,
    firstTimeMs: timeMs,
    lastTimeMs: timeMs,
    lastValue: isGood ? value : NaN,
    staleTimeoutMs,
  };
}

function appendSummary(target: Summary, next: Summary): void {
  addHeldValue(target, target, target.lastTimeMs, next.firstTimeMs);
  addStatistics(target, next);
  target.lastTimeMs = next.lastTimeMs;
  target.lastValue = next.lastValue;
  target.staleTimeoutMs = next.staleTimeoutMs;
}

/** `items` are in time order, and there is at least one. `createSummary` returns a new object. */
function summarizeItems<Item>(items: readonly Item[], createSummary: (item: Item) => Summary): Summary {
  let merged: Summary | undefined;
  for (const item of items) {
    if (merged) appendSummary(merged, createSummary(item));
    else merged = createSummary(item);
  }
  if (!merged) throw new RangeError('items must not be empty');
  return merged;
}

export function mergeSummaries(summaries: readonly Summary[]): Summary {
  return summarizeItems(summaries, (summary) => ({ ...summary }));
}

export function summarizeReadings(readings: readonly StoredReading[]): Summary {
  return summarizeItems(readings, summarizeReading);
}

export function combineStatistics(parts: readonly Statistics[]): Statistics {
  const total = createStatistics();
  for (const part of parts) addStatistics(total, part);
  return total;
}

export interface Bucket extends Statistics {
  readonly startMs: number;
}

/**
 * Gives one bucket per pair of adjacent `boundariesMs`. `summaries` are in time order, cross no boundary, and
 * include the last one before the first boundary. No value is held beyond `nowMs`.
 */
export function computeBuckets(
  summaries: readonly Summary[],
  boundariesMs: readonly number[],
  nowMs: number,
): Bucket[] {
  const buckets: Bucket[] = [];
  let summaryIndex = 0;
  let previous: Summary | undefined;
  let startMs: number | undefined;
  for (const endMs of boundariesMs) {
    const statistics = createStatistics();
    let summary = summaries[summaryIndex];
    while (summary && summary.firstTimeMs < endMs) {
      if (previous) addHeldValue(statistics, previous, startMs ?? 0, summary.firstTimeMs);
      addStatistics(statistics, summary);
      previous = summary;
      summary = summaries[++summaryIndex];
    }
    if (startMs !== undefined) {
      if (previous) addHeldValue(statistics, previous, startMs, Math.min(endMs, nowMs));
      buckets.push({ startMs, ...statistics });
    }
    startMs = endMs;
  }
  return buckets;
}
