import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useConnection, useServerTime, useServices } from '../../../app';
import {
  buildAuditExportRequest,
  EMPTY_AUDIT_FILTER,
  useAuditEntries,
} from '../../../app/audit/useAuditEntries';
import { useCsvExport } from '../../../app/exports/useCsvExport';
import { getTimeZoneNote } from '../../../app/formatting';
import { isRefusalWithStatus } from '../../../protocol/apiErrors';
import type { AuditEntry, Section } from '../../../protocol/generated';
import { IconButton, MessageView, PageFrame, useListPadding, VirtualList } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { ExportSheet } from '../../exports/ExportSheet';
import { useRootNavigation } from '../../navigation/routes';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AuditFilterBar } from './AuditFilterBar';

interface AuditLogViewProps {
  /** Null for the organisation's log. */
  readonly siteId: string | null;
  readonly name: string;
  readonly timeZone: string;
  readonly sections: readonly Section[] | null;
}

export function AuditLogView({ siteId, name, timeZone, sections }: AuditLogViewProps): ReactElement {
  const navigation = useRootNavigation();
  const { serverClock } = useServices();
  const { isOnline } = useConnection();
  const csvExport = useCsvExport();
  const listPadding = useListPadding();
  const nowMs = useServerTime(3_600_000);
  const [filter, setFilter] = useState(EMPTY_AUDIT_FILTER);
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const query = useAuditEntries(siteId, filter);
  const isForbidden = isRefusalWithStatus(query.error, 403);
  const entries = isForbidden ? undefined : query.data;
  const isFiltered = Object.values(filter).some((value) => value !== null);

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  const emptyState = entries ? (
    <MessageView
      kind="empty"
      icon={ScrollText}
      title={isFiltered ? 'Nothing matches these filters' : 'Nothing recorded yet'}
      message={isFiltered ? undefined : 'Commands, acknowledgements and changes appear here.'}
      secondaryAction={
        isFiltered ? { label: 'Clear filters', onPress: () => setFilter(EMPTY_AUDIT_FILTER) } : undefined
      }
    />
  ) : (
    <LoadingState error={query.error} onRetry={() => void query.refetch()} count={6} />
  );

  return (
    <PageFrame
      title="Audit log"
      subtitle={[name, getTimeZoneNote(nowMs, timeZone)].filter(Boolean).join(' · ')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner updatedAtMs={siteId === null ? null : undefined} />}
      actions={
        <IconButton
          icon={Share}
          label="Export CSV"
          isDisabled={!isOnline || !entries?.length}
          onPress={() =>
            csvExport.startExport(buildAuditExportRequest(siteId, filter, serverClock.getNowMs()))
          }
        />
      }
      isScrollable={false}
    >
      {!isForbidden && <AuditFilterBar filter={filter} sections={sections} onChange={setFilter} />}
      <VirtualList
        key={JSON.stringify(filter)}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AuditEntryRow entry={item} timeZone={timeZone} onPress={setOpenEntry} />}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        refreshing={query.isRefetching}
        onRefresh={() => void query.refetch()}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          entries && query.hasNextPage ? (
            <LoadingState error={query.error} onRetry={loadNextPage} count={1} />
          ) : null
        }
      />
      {openEntry && (
        <AuditEntrySheet
          entry={openEntry}
          timeZone={timeZone}
          onClose={() => setOpenEntry(null)}
          onSelectUser={(user) => {
            setOpenEntry(null);
            setFilter({ ...filter, user });
          }}
        />
      )}
      <ExportSheet csvExport={csvExport} />
    </PageFrame>
  );
}
