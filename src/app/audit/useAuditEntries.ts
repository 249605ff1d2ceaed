import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  listAuditEntries,
  listOrganizationAuditEntries,
  type AuditCategory,
  type AuditEntry,
  type ExportAuditEntriesData,
  type ExportOrganizationAuditEntriesData,
} from '../../protocol/generated';
import { DAY_MS } from '../formatting';
import { useServices } from '../useServices';

export interface AuditFilter {
  readonly category: AuditCategory | null;
  readonly sectionId: string | null;
  readonly user: { readonly id: string; readonly name: string } | null;
  readonly dayCount: number | null;
}

export const EMPTY_AUDIT_FILTER: AuditFilter = {
  category: null,
  sectionId: null,
  user: null,
  dayCount: null,
};

function buildAuditQuery(
  { category, sectionId, user, dayCount }: AuditFilter,
  nowMs: number,
): NonNullable<ExportAuditEntriesData['query']> {
  return {
    category: category ?? undefined,
    sectionId: sectionId ?? undefined,
    userId: user?.id,
    from: dayCount === null ? undefined : new Date(nowMs - dayCount * DAY_MS).toISOString(),
  };
}

export function buildAuditExportRequest(
  siteId: string | null,
  filter: AuditFilter,
  nowMs: number,
): ExportAuditEntriesData | ExportOrganizationAuditEntriesData {
  const query = buildAuditQuery(filter, nowMs);
  return siteId === null
    ? { url: '/audit-entries/export', query }
    : { url: '/sites/{siteId}/audit-entries/export', path: { siteId }, query };
}

/** The loaded pages as one list, newest first. A null `siteId` selects the organisation's log. */
export function useAuditEntries(
  siteId: string | null,
  filter: AuditFilter,
): UseInfiniteQueryResult<AuditEntry[]> {
  const { apiClient, serverClock } = useServices();
  return useInfiniteQuery({
    queryKey: ['auditEntries', siteId, filter],
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...buildAuditQuery(filter, serverClock.getNowMs()), cursor: pageParam };
      const options = { client: apiClient, query, signal };
      const { data } = await (siteId === null
        ? listOrganizationAuditEntries(options)
        : listAuditEntries({ ...options, path: { siteId } }));
      return data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    // Otherwise reopening the screen would fetch every page that was scrolled through before.
    gcTime: 0,
  });
}
