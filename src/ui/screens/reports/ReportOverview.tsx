import type { UseQueryResult } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useConnection, useSiteTree } from '../../../app';
import { formatCount } from '../../../app/formatting';
import { INTERVAL_LABELS } from '../../../app/reports/reportRange';
import { MAX_REPORT_TAG_COUNT, type ReportSelection } from '../../../app/reports/useReportSelection';
import type { Report } from '../../../protocol/generated';
import { TimeZoneNote } from '../../charts/TimeZoneNote';
import { MessageView } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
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

/** What lies between the controls and the table: the charts, or the reason why there are none. */
export function ReportOverview({ selection, reportQuery }: ReportOverviewProps): ReactElement {
  const { data: report, error, refetch } = reportQuery;
  const { tree } = useSiteTree();
  const { isOffline } = useConnection();
  if (selection.tags.length === 0) {
    if (isOffline) return <MessageView kind="offline" message="Reports need a connection to the server." />;
    const message =
      tree?.tags.length === 0
        ? 'This site has no tags yet. They are added on the Plant tab.'
        : `Choose up to ${MAX_REPORT_TAG_COUNT} tags above to chart their history and export it.`;
    return <MessageView kind="empty" icon={ChartLine} title="No tags chosen" message={message} />;
  }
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
