import type { Database } from '../../src/database/database.js';
import type { CatalogTag } from '../../src/plant/catalogTypes.js';
import { fillHistory } from '../fillHistory.js';
import type { Signal } from '../plant/stationPhysics.js';
import { type DemoSample, getSampleValue, SAMPLE_INTERVAL_MS } from './demoTimeline.js';

export function insertDemoHistory(
  database: Database,
  tags: ReadonlyMap<Signal, CatalogTag>,
  samples: readonly DemoSample[],
): Promise<void> {
  const samplesByTime = new Map(samples.map((sample) => [sample.timeMs, sample]));
  const seriesList = [...tags].map(([signal, tag]) => ({
    tag,
    getValue(timeMs: number) {
      const sample = samplesByTime.get(timeMs);
      return sample && getSampleValue(sample, signal);
    },
  }));
  return fillHistory(database, seriesList, { toMs: Date.now(), readingIntervalMs: SAMPLE_INTERVAL_MS });
}
