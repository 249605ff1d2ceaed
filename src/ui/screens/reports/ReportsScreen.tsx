import { useFocusEffect } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useServices, useSiteTree } from '../../../app';
import { useCsvExport } from '../../../app/exports/useCsvExport';
import { NO_DATA_TEXT } from '../../../app/history/trendLabels';
import { useReport, useReportRows } from '../../../app/reports/reportQueries';
import { createTableFormat, isEmptyBucket } from '../../../app/reports/tableCells';
import { useReportSelection } from '../../../app/reports/useReportSelection';
import type { ExportReadingsData, HistoryReading } from '../../../protocol/generated';
import { MessageView, PageBody, RaisedButton, RowGroup, VirtualList } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { ExportSheet } from '../../exports/ExportSheet';
import { TagPickerRow } from '../../tags/TagPicker';
import { metrics, spacing } from '../../theme';
import { useSiteRefreshControl } from '../dashboard/useSiteRefreshControl';
import { ReportControls } from './ReportControls';
import { ReportOverview } from './ReportOverview';
import { ReportTableHeader, ReportTableRow } from './ReportTable';

/** Rows are only ever appended, and a new report must not scroll the controls away. */
const NO_POSITION_ANCHORING = { disabled: true };
const NO_ROWS: readonly HistoryReading[] = [];

function ReportView(): ReactElement {
  const { isOnline } = useConnection();
  const selection = useReportSelection();
  const { tags, tagIds, query, aggregate } = selection;
  const reportQuery = useReport(query);
  const csvExport = useCsvExport();
  const [tableTagId, setTableTagId] = useState<string>();
  const refreshControl = useSiteRefreshControl(selection.advanceRange);
  useFocusEffect(selection.advanceRange);

  const hasRows = tags.length > 0 && Boolean(reportQuery.data?.rowCount);
  const tableTag = hasRows ? (tags.find(({ id }) => id === tableTagId) ?? tags[0]) : undefined;
  const { rows: loadedRows, isComplete, error, loadNextPage } = useReportRows(tableTag?.id, query);
  const tableTrend = reportQuery.data?.trends.find(({ tagId }) => tagId === tableTag?.id);
  const hasNoData =
    tableTrend?.summary.mean === null &&
    (isComplete || loadedRows.length > 0) &&
    loadedRows.every(isEmptyBucket);
  const rows = hasNoData ? NO_ROWS : loadedRows;
  const format =
    tableTag && tableTrend && createTableFormat(tableTag, tableTrend, selection.interval === 'raw');

  const exportRequest: ExportReadingsData = { url: '/exports/readings', query: { ...query, aggregate } };
  // A message in place of the report has its own action, which the footer would cover on a small phone.
  const hasMessage =
    tags.length === 0 || (reportQuery.data ? reportQuery.data.rowCount === null : reportQuery.isError);
  const exportButton = !hasMessage && (
    <RaisedButton
      label="Export CSV"
      icon={Share}
      isDisabled={!isOnline || !hasRows}
      onPress={() => csvExport.startExport(exportRequest)}
    />
  );
  const header = (
    <View style={styles.header}>
      <ReportControls selection={selection} />
      <ReportOverview selection={selection} reportQuery={reportQuery} />
      {tableTag && tags.length > 1 && (
        <RowGroup>
          <TagPickerRow
            label="Table"
            value={tableTag.id}
            isSelectable={({ id }) => tagIds.includes(id)}
            isDisabled={!isOnline}
            onChange={setTableTagId}
          />
        </RowGroup>
      )}
      {format && rows.length > 0 && <ReportTableHeader format={format} />}
    </View>
  );
  const footer = tableTag && (
    <View style={styles.footer}>
      {!isComplete && !hasNoData && (
        <LoadingState error={error} onRetry={loadNextPage} count={1} label="Loading rows" />
      )}
      {/* A single tag's chart already says so. */}
      {hasNoData && tags.length > 1 && <MessageView isCompact kind="empty" title={NO_DATA_TEXT} />}
    </View>
  );

  return (
    <PageBody isScrollable={false} footer={exportButton}>
      <VirtualList
        data={rows}
        renderItem={({ item, index }) =>
          format ? (
            <ReportTableRow
              format={format}
              row={item}
              previousTime={rows[index - 1]?.ts}
              isLast={index === rows.length - 1}
            />
          ) : null
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={error || hasNoData ? undefined : loadNextPage}
        onEndReachedThreshold={3}
        // The tag picker's sheet is in the header, so this list would consume the first tap after a search.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        refreshControl={refreshControl}
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
      <ExportSheet csvExport={csvExport} />
    </PageBody>
  );
}

export function ReportsScreen(): ReactElement {
  const { siteCache } = useServices();
  const { tree, error } = useSiteTree();
  if (tree) return <ReportView />;
  return (
    <PageBody>
      <LoadingState error={error} onRetry={() => void siteCache.reload()} />
    </PageBody>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: metrics.screenPadding, paddingHorizontal: metrics.screenPadding },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.sm },
});
