import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getReport, listReadings, type HistoryReading, type Report } from '../../protocol/generated';
import { useConnection } from '../connection/useConnection';
import { useServices } from '../useServices';
import type { ReportQuery } from './useReportSelection';

const TABLE_PAGE_ROW_COUNT = 500;

export function useReport(query: ReportQuery): UseQueryResult<Report> {
  const { apiClient } = useServices();
  const { isOnline } = useConnection();
  return useQuery({
    queryKey: ['report', query],
    queryFn: async ({ signal }) => (await getReport({ client: apiClient, query, signal })).data,
    enabled: isOnline && query.tagIds !== '',
  });
}

interface ReportRows {
  /** Newest first. */
  readonly rows: readonly HistoryReading[];
  readonly isComplete: boolean;
  readonly error: unknown;
  /** Also repeats a page that failed. */
  readonly loadNextPage: () => void;
}

/** The table of one tag. Nothing loads without `tagId`. */
export function useReportRows(tagId: string | undefined, { from, to, interval }: ReportQuery): ReportRows {
  const { apiClient } = useServices();
  const { isOnline } = useConnection();
  const isEnabled = isOnline && tagId !== undefined;
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['report', 'rows', tagId, from, to, interval],
    async queryFn({ pageParam: cursor, signal }) {
      const query = { from, to, interval, cursor, order: 'desc', limit: TABLE_PAGE_ROW_COUNT } as const;
      return (await listReadings({ client: apiClient, path: { tagId: tagId ?? '' }, query, signal })).data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    // A table can hold 100,000 rows, so it leaves memory when another replaces it.
    gcTime: 0,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const isComplete = data !== undefined && !hasNextPage;
  return {
    rows,
    isComplete,
    error,
    loadNextPage() {
      if (isEnabled && !isComplete) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
