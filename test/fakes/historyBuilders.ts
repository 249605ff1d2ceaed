import type { Trend } from '../../src/protocol/generated';

/** One-minute buckets that end now. */
export function buildTrend(means: (number | null)[], overrides: Partial<Trend> = {}): Trend {
  const values = means.filter((mean) => mean !== null);
  const summary = { min: Math.min(...values), mean: values[0] ?? null, max: Math.max(...values) };
  return {
    tagId: 'tag-1',
    from: new Date(Date.now() - means.length * 60_000).toISOString(),
    to: new Date().toISOString(),
    bucketSeconds: 60,
    means,
    minimums: means,
    maximums: means,
    summary: {
      ...(values.length > 0 ? summary : { min: null, mean: null, max: null }),
      coverage: values.length / means.length,
    },
    ...overrides,
  };
}
