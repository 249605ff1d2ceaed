import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Aggregate, GetReportData, Interval, Tag } from '../../protocol/generated';
import { useSite, useSiteState } from '../site/siteHooks';
import { useServices } from '../useServices';
import { resolveRange, type ReportRange } from './reportRange';

/** The server's limit. */
export const MAX_REPORT_TAG_COUNT = 20;

interface ReportChoices {
  readonly tagIds: readonly string[];
  readonly range: ReportRange;
  readonly interval: Interval;
  readonly aggregate: Aggregate;
}

export type ReportQuery = GetReportData['query'];

export interface ReportSelection extends ReportChoices {
  readonly tags: readonly Tag[];
  readonly query: ReportQuery;
  readonly updateChoices: (changes: Partial<ReportChoices>) => void;
  /** Moves a preset range up to the present. */
  readonly advanceRange: () => void;
}

const DEFAULT_CHOICES: ReportChoices = { tagIds: [], range: 'lastDay', interval: '15m', aggregate: 'mean' };

export function canReportOnTag(tag: Tag): boolean {
  return tag.permissions.canReport;
}

/** The range stays fixed between changes, so that the chart, the table and the export hold the same rows. */
export function useReportSelection(): ReportSelection {
  const { serverClock } = useServices();
  const { timezone } = useSite();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [nowMs, setNowMs] = useState(() => serverClock.getNowMs());
  const advanceRange = useCallback(() => setNowMs(serverClock.getNowMs()), [serverClock]);
  // A chosen tag may since have been deleted, or its permission withdrawn.
  const tags = useSiteState(
    useShallow(({ tagsById }) =>
      choices.tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []).filter(canReportOnTag),
    ),
  );

  const tagIds = tags.map((tag) => tag.id);
  const { fromMs, toMs } = resolveRange(choices.range, choices.interval, Math.floor(nowMs), timezone);
  const [from, to] = [new Date(fromMs).toISOString(), new Date(toMs).toISOString()];
  return {
    ...choices,
    tagIds,
    tags,
    query: { tagIds: tagIds.join(','), from, to, interval: choices.interval },
    advanceRange,
    updateChoices(changes) {
      setChoices((previous) => ({ ...previous, ...changes }));
      advanceRange();
    },
  };
}
