import { EXPORT_IDLE_TIMEOUT_MS } from '../../config/timeouts';
import type { DownloadResponse, ExportFile } from '../../platform/PlatformAdapters';
import { ApiNetworkError, createResponseError } from '../../protocol/apiErrors';
import type { Services } from '../createServices';

const LINE_FEED = 0x0a;

/** A CSV route, as the generated `…Data` types describe it. */
export interface CsvRequest {
  readonly url: string;
  readonly path?: Record<string, unknown>;
  readonly query?: Record<string, unknown>;
}

export interface DownloadProgress {
  readonly rowCount: number;
  /** Null if the server did not announce it. */
  readonly totalRowCount: number | null;
}

interface DownloadOptions {
  /** Aborted by the caller to cancel, and by the download itself when no data arrives. */
  readonly controller: AbortController;
  readonly onProgress: (progress: DownloadProgress) => void;
}

function rejectAsUnreachable(): never {
  throw new ApiNetworkError('unreachable');
}

function getFileName(response: DownloadResponse): string {
  const disposition = response.headers.get('content-disposition') ?? '';
  const encodedName = /filename\*=UTF-8''([\w%-]+\.csv)/i.exec(disposition)?.[1];
  const name = encodedName
    ? decodeURIComponent(encodedName)
    : /filename="?([^";]+\.csv)/.exec(disposition)?.[1];
  return name?.replace(/[/\\]/g, '-') ?? 'export.csv';
}

function countLineFeeds(bytes: Uint8Array): number {
  let count = 0;
  for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED, index + 1))
    count += 1;
  return count;
}

async function openResponse(
  services: Services,
  request: CsvRequest,
  signal: AbortSignal,
): Promise<DownloadResponse> {
  const { adapters, apiClient, session } = services;
  const url = session.getServerAddress() + apiClient.buildUrl(request);
  return session.runAuthorized(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await adapters.exports.fetchStream(url, { headers, signal }).catch(rejectAsUnreachable);
    if (response.status === 200 && response.headers.get('content-type')?.startsWith('text/csv'))
      return response;
    throw createResponseError(response.status, await response.json().catch(() => null));
  });
}

async function writeBody(
  response: DownloadResponse,
  file: ExportFile,
  onProgress: DownloadOptions['onProgress'],
): Promise<void> {
  const announcedCount = response.headers.get('x-row-count');
  const totalRowCount = announcedCount === null ? null : Number(announcedCount);
  const reader = response.body?.getReader() ?? rejectAsUnreachable();
  // The header is not a row.
  let rowCount = -1;
  let lastByte: number | undefined;
  for (;;) {
    const { done, value: bytes } = await reader.read().catch(rejectAsUnreachable);
    if (done) break;
    file.appendBytes(bytes);
    rowCount += countLineFeeds(bytes);
    lastByte = bytes.at(-1) ?? lastByte;
    onProgress({ rowCount: Math.max(0, rowCount), totalRowCount });
  }
  // A proxy can end a truncated response cleanly.
  if (lastByte !== LINE_FEED || rowCount < (totalRowCount ?? 0)) rejectAsUnreachable();
}

/** Streams a CSV route to a file. Resolves only with a complete file; otherwise the file is deleted. */
export async function downloadCsv(
  services: Services,
  request: CsvRequest,
  { controller, onProgress }: DownloadOptions,
): Promise<ExportFile> {
  let isTimedOut = false;
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => {
      isTimedOut = true;
      controller.abort();
    }, EXPORT_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  let file: ExportFile | undefined;
  try {
    const response = await openResponse(services, request, controller.signal);
    file = services.adapters.exports.createFile(getFileName(response));
    await writeBody(response, file, (progress) => {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      onProgress(progress);
    });
    return file;
  } catch (error) {
    controller.abort();
    file?.deleteFile();
    throw isTimedOut ? new ApiNetworkError('timeout') : error;
  } finally {
    clearTimeout(idleTimer);
  }
}
