import type { ReactElement } from 'react';
import { useConnection } from '../../app';
import type { DownloadProgress } from '../../app/exports/downloadCsv';
import type { CsvExport } from '../../app/exports/useCsvExport';
import { formatCount, formatInteger } from '../../app/formatting';
import { getErrorMessage } from '../../protocol/apiErrors';
import { AppText, BottomSheet, ErrorText, ProgressBar, RaisedButton } from '../components';

function describeProgress({ rowCount, totalRowCount }: DownloadProgress): string {
  if (totalRowCount !== null) return `${formatInteger(rowCount)} of ${formatCount(totalRowCount, 'row')}`;
  return rowCount > 0 ? formatCount(rowCount, 'row') : 'Preparing the file…';
}

/** The progress or failure of `csvExport`. To use it from another sheet, render it in that sheet's children. */
export function ExportSheet({ csvExport }: { readonly csvExport: CsvExport }): ReactElement | null {
  const { state, startExport, cancelExport } = csvExport;
  const { isOnline } = useConnection();
  if (state.step === 'idle') return null;

  if (state.step === 'failed') {
    const retryButton = (
      <RaisedButton label="Retry" isDisabled={!isOnline} onPress={() => startExport(state.request)} />
    );
    return (
      <BottomSheet
        isOpen
        title="Export failed"
        subtitle="Nothing was shared"
        onClose={cancelExport}
        footer={retryButton}
      >
        <ErrorText hasIcon message={getErrorMessage(state.error)} />
      </BottomSheet>
    );
  }

  const isComplete = state.step === 'sharing';
  const fraction = state.totalRowCount ? state.rowCount / state.totalRowCount : 0;
  const cancelButton = (
    <RaisedButton label={isComplete ? 'Close' : 'Cancel'} variant="secondary" onPress={cancelExport} />
  );
  return (
    <BottomSheet
      isOpen
      title={isComplete ? 'Ready to share' : 'Exporting CSV'}
      onClose={cancelExport}
      footer={cancelButton}
    >
      <ProgressBar label="Export progress" fraction={isComplete ? 1 : fraction} />
      <AppText color="label">{describeProgress(state)}</AppText>
    </BottomSheet>
  );
}
