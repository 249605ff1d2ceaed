import type { Tag, Trend } from '../../protocol/generated';

export interface ReportSeries {
  readonly tag: Tag;
  readonly trend: Trend;
}

/** One group per chart. Only numbers with the same unit share a chart; tags without a unit may measure anything. */
export function groupTrendsByUnit(
  tags: readonly Tag[],
  trends: readonly Trend[],
  maxGroupSize: number,
): ReportSeries[][] {
  const groups: ReportSeries[][] = [];
  for (const tag of tags) {
    const trend = trends.find(({ tagId }) => tagId === tag.id);
    if (!trend) continue;
    const hasSameUnit = (other: ReportSeries): boolean =>
      tag.unit !== '' &&
      other.tag.unit === tag.unit &&
      tag.dataType === 'number' &&
      other.tag.dataType === 'number';
    const group = groups.find((members) => members.length < maxGroupSize && members.every(hasSameUnit));
    if (group) group.push({ tag, trend });
    else groups.push([{ tag, trend }]);
  }
  return groups;
}
