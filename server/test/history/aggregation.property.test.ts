import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startPlant } from '../support/startPlant.js';
import {
  fetchReadings,
  formatRange,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
  storeValues,
  type TimedValue,
} from './historyFixtures.js';

const BUCKET_DURATIONS_MS = { '1m': MINUTE_MS, '15m': 15 * MINUTE_MS, '1h': HOUR_MS };
const FROM_MS = START_MS + HOUR_MS;
const TO_MS = START_MS + 3 * HOUR_MS;

const timeArbitrary = fc
  .oneof(
    fc.integer({ min: 0, max: 4 * HOUR_MS }),
    // On a boundary, and often in the same millisecond.
    fc.integer({ min: 0, max: 16 }).map((index) => index * 15 * MINUTE_MS),
    // Close together, around the start of the range.
    fc.integer({ min: HOUR_MS - 2 * MINUTE_MS, max: HOUR_MS + 3 * MINUTE_MS }),
  )
  .map((offsetMs) => START_MS + offsetMs);
const valueArbitrary = fc.option(fc.integer({ min: -1000, max: 1000 }).map((tenths) => tenths / 10));
const deliveryArbitrary = fc.array(fc.tuple(timeArbitrary, valueArbitrary), { maxLength: 40, size: 'max' });

/** The rule as the documentation states it, reading by reading. */
function computeExpectedBucket(
  readings: TimedValue[],
  startMs: number,
  endMs: number,
  staleTimeoutMs: number,
) {
  const spans = readings
    .map(([timeMs, value], index) => {
      const holdEndMs = Math.min(readings[index + 1]?.[0] ?? Infinity, timeMs + staleTimeoutMs, endMs);
      const durationMs = Math.max(0, holdEndMs - Math.max(timeMs, startMs));
      return { value, durationMs, isInBucket: timeMs >= startMs && timeMs < endMs };
    })
    .filter((span) => span.isInBucket || span.durationMs > 0);
  const goodSpans = spans.filter((span) => span.value !== null);
  if (goodSpans.length === 0) {
    return {
      quality: spans.some((span) => span.isInBucket) ? 'bad' : 'stale',
      mean: null,
      minimum: null,
      maximum: null,
    };
  }
  const values = goodSpans.map((span) => Number(span.value));
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const durationMs = goodSpans.reduce((sum, span) => sum + span.durationMs, 0);
  const integral = goodSpans.reduce((sum, span) => sum + Number(span.value) * span.durationMs, 0);
  const mean = durationMs > 0 ? integral / durationMs : (minimum + maximum) / 2;
  return { quality: 'good', mean: expect.closeTo(mean, 8), minimum, maximum };
}

function computeExpectedItems(deliveredValues: TimedValue[], staleTimeoutMs: number) {
  const readings = deliveredValues.toSorted(([firstMs], [secondMs]) => firstMs - secondMs);
  const rawItems = readings
    .filter(([timeMs]) => timeMs >= FROM_MS && timeMs < TO_MS)
    .map(([timeMs, value]) => ({
      ts: new Date(timeMs).toISOString(),
      value,
      quality: value === null ? 'bad' : 'good',
    }));
  const bucketCases = Object.entries(BUCKET_DURATIONS_MS).flatMap(([interval, durationMs]) =>
    (['mean', 'minimum', 'maximum'] as const).map((aggregate) => ({
      query: { interval, aggregate },
      items: Array.from({ length: (TO_MS - FROM_MS) / durationMs }, (_, index) => {
        const startMs = FROM_MS + index * durationMs;
        const bucket = computeExpectedBucket(readings, startMs, startMs + durationMs, staleTimeoutMs);
        const { quality, minimum: min, maximum: max } = bucket;
        return { ts: new Date(startMs).toISOString(), value: bucket[aggregate], quality, min, max };
      }),
    })),
  );
  return [{ query: { interval: 'raw' }, items: rawItems }, ...bucketCases];
}

test.each([60, 1000, 7200])(
  'with a stale timeout of %i s, every interval and aggregate equals a plain computation before and after the minute job',
  async (staleTimeoutSeconds) => {
    const { server, section, engineer } = await startPlant();
    const device = await server.createDevice(section, { name: 'Logger', options: { staleTimeoutSeconds } });
    let tagCount = 0;

    const property = fc.asyncProperty(
      deliveryArbitrary,
      deliveryArbitrary,
      async (firstValues, lateValues) => {
        const tag = await server.createTag(device, { name: `Tag ${tagCount++}` });
        async function expectPlainComputation(values: TimedValue[]) {
          for (const { query, items } of computeExpectedItems(values, staleTimeoutSeconds * 1000)) {
            expect(await fetchReadings(engineer, tag, { ...formatRange(FROM_MS, TO_MS), ...query })).toEqual(
              items,
            );
          }
        }

        for (const [newValues, allValues] of [
          [firstValues, firstValues],
          [lateValues, [...firstValues, ...lateValues]],
        ]) {
          await storeValues(server, tag, newValues);
          await expectPlainComputation(allValues);
          await server.services.history.moveClosedMinutes();
          await expectPlainComputation(allValues);
        }
      },
    );

    await fc.assert(property, { numRuns: 8 });
  },
);
