import type { DriverTag } from '../../driver.js';
import { createMetricDecoder, type MetricDecoder } from './metricValues.js';
import type { Metric } from './sparkplugPayload.js';

interface MetricEntry {
  /** As the birth message declared it. */
  readonly declaration: Metric;
  /** The last message's metric that was not historical. */
  latest: Metric;
  decoders: readonly MetricDecoder[];
}

/** The metrics of one birth message, which gives the names and types that later messages omit. */
export class MetricTable {
  readonly entriesByName = new Map<string, MetricEntry>();
  private readonly entriesByAlias = new Map<string, MetricEntry>();

  constructor(birthMetrics: readonly Metric[]) {
    for (const declaration of birthMetrics) {
      if (!declaration.name) continue;
      const entry: MetricEntry = { declaration, latest: declaration, decoders: [] };
      this.entriesByName.set(declaration.name, entry);
      if (declaration.alias !== undefined) this.entriesByAlias.set(declaration.alias, entry);
    }
  }

  /** Returns the tags whose metric the birth message lacks. */
  bindTags(tags: readonly DriverTag[]): DriverTag[] {
    for (const entry of this.entriesByName.values()) entry.decoders = [];
    const unknownTags: DriverTag[] = [];
    for (const tag of tags) {
      const entry = this.entriesByName.get(tag.address);
      if (entry) entry.decoders = [...entry.decoders, createMetricDecoder(tag, entry.declaration.datatype)];
      else unknownTags.push(tag);
    }
    return unknownTags;
  }

  findEntry({ name, alias }: Metric): MetricEntry | undefined {
    if (name) return this.entriesByName.get(name);
    return alias === undefined ? undefined : this.entriesByAlias.get(alias);
  }
}
