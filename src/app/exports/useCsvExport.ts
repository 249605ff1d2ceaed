import { useEffect, useRef, useState } from 'react';
import { useServices } from '../useServices';
import { downloadCsv, type CsvRequest, type DownloadProgress } from './downloadCsv';

type ExportState =
  | { readonly step: 'idle' }
  | ({ readonly step: 'downloading' | 'sharing' } & DownloadProgress)
  | { readonly step: 'failed'; readonly error: unknown; readonly request: CsvRequest };

export interface CsvExport {
  readonly state: ExportState;
  /** Downloads the file and opens the share sheet. */
  readonly startExport: (request: CsvRequest) => void;
  /** Cancels a download, or dismisses a failure. */
  readonly cancelExport: () => void;
}

const IDLE: ExportState = { step: 'idle' };

/** Render `<ExportSheet csvExport={…} />` beside the button that calls `startExport`. */
export function useCsvExport(): CsvExport {
  const services = useServices();
  const [state, setState] = useState<ExportState>(IDLE);
  const currentController = useRef<AbortController | null>(null);

  function abortDownload(): void {
    currentController.current?.abort();
    currentController.current = null;
  }
  useEffect(() => abortDownload, []);

  async function runExport(request: CsvRequest): Promise<void> {
    abortDownload();
    const controller = new AbortController();
    currentController.current = controller;
    const isCurrent = (): boolean => currentController.current === controller;
    const updateState = (nextState: ExportState): void => {
      if (isCurrent()) setState(nextState);
    };

    let progress: DownloadProgress = { rowCount: 0, totalRowCount: null };
    const onProgress = (nextProgress: DownloadProgress): void => {
      progress = nextProgress;
      updateState({ step: 'downloading', ...progress });
    };
    onProgress(progress);
    try {
      const file = await downloadCsv(services, request, { controller, onProgress });
      if (!isCurrent()) return file.deleteFile();
      // The sheet stays open underneath: iOS cannot present the share sheet while a modal is being dismissed.
      updateState({ step: 'sharing', ...progress });
      await file.shareFile();
      updateState(IDLE);
    } catch (error) {
      updateState({ step: 'failed', error, request });
    }
  }

  return {
    state,
    startExport: (request) => void runExport(request),
    cancelExport() {
      abortDownload();
      setState(IDLE);
    },
  };
}
