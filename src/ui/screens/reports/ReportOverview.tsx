import type { UseQueryResult } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useConnection, useSiteTree } from '../../../app';
import { formatCount } from '../../../app/formatting';
import { INTERVAL_LABELS } from '../../../app/reports/reportRange';
import {
  canReportOnTag,
  MAX_REPORT_TAG_COUNT,
  type ReportSelection,
} from '../../../app/reports/useReportSelection';
import type { Report } from '../../../protocol/generated';
import { TimeZoneNote } from '../../charts/TimeZoneNote';
import { MessageView, useDisclosure } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { TagPickerSheet } from '../../tags/TagPicker';
import { ReportCharts } from './ReportCharts';

interface ReportOverviewProps {
  readonly selection: ReportSelection;
  readonly reportQuery: UseQueryResult<Report>;
}

function RowLimitMessage({
  report,
  selection,
}: {
  readonly report: Report;
  readonly selection: ReportSelection;
}): ReactElement {
  const { isOnline } = useConnection();
  const interval = report.fittingInterval;
  const advice = interval ? 'Pick a coarser interval.' : 'Pick a shorter range or fewer tags.';
  const action = interval && {
    label: `Use ${INTERVAL_LABELS[interval]}`,
    isDisabled: !isOnline,
    onPress: () => selection.updateChoices({ interval }),
  };
  return (
    <MessageView
      kind="empty"
      icon={Rows3}
      title="Too many rows"
      message={`An export can hold at most ${formatCount(report.maxRowCount, 'row')}. ${advice}`}
      action={action ?? undefined}
    />
  );
}

function NoTagsMessage({ selection }: { readonly selection: ReportSelection }): ReactElement {
  const { tree } = useSiteTree();
  const { isOffline } = useConnection();
  const sheet = useDisclosure();
  if (isOffline) return <MessageView kind="offline" message="Reports need a connection to the server." />;
  if (tree?.tags.length === 0)
    return (
      <MessageView kind="empty" icon={ChartLine} title="No tags yet" message="Tags are added under Plant." />
    );
  return (
    <>
      <MessageView
        kind="empty"
        icon={ChartLine}
        title="No tags chosen"
        message={`Chart and export up to ${MAX_REPORT_TAG_COUNT} tags at once.`}
        action={{ label: 'Choose a tag', onPress: sheet.open }}
      />
      <TagPickerSheet
        isOpen={sheet.isOpen}
        title="Tag"
        value={null}
        isSelectable={canReportOnTag}
        onChange={(tagId) => selection.updateChoices({ tagIds: [tagId] })}
        onClose={sheet.close}
      />
    </>
  );
}

/** What lies between the controls and the table: the charts, or the reason why there are none. */
export function ReportOverview({ selection, reportQuery }: ReportOverviewProps): ReactElement {
  const { data: report, error, refetch } = reportQuery;
  if (selection.tags.length === 0) return <NoTagsMessage selection={selection} />;
  if (!report) return <LoadingState error={error} onRetry={() => void refetch()} count={2} height={180} />;
  if (report.rowCount === null) return <RowLimitMessage report={report} selection={selection} />;
  return (
    <>
      <ReportCharts
        tags={selection.tags}
        report={report}
        aggregate={selection.interval === 'raw' ? 'mean' : selection.aggregate}
      />
      <TimeZoneNote />
    </>
  );
}
