import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { TAG_IMPORT_TIMEOUT_MS } from '../../config/timeouts';
import { ApiNetworkError, getErrorMessage } from '../../protocol/apiErrors';
import type { ApiClient } from '../../protocol/createApiClient';
import { importTags, type TagImport, type TagListField } from '../../protocol/generated';
import { useServices } from '../useServices';
import { usePlantMutation } from './usePlantMutation';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export type ColumnFields = readonly (TagListField | null)[];

interface Upload {
  readonly fileName: string;
  readonly bytes: ArrayBuffer;
  /** Undefined lets the server recognise the headers. */
  readonly columnFields?: ColumnFields;
}

export interface TagImportFlow {
  readonly fileName: string | undefined;
  readonly preview: TagImport | undefined;
  readonly isChecking: boolean;
  /** Why there is no preview. */
  readonly failure: string | undefined;
  readonly chooseFile: () => void;
  /** Set when the preview failed for a reason other than the file. */
  readonly checkAgain: (() => void) | undefined;
  readonly setColumnFields: (fields: ColumnFields) => void;
  readonly startImport: () => void;
  readonly isImporting: boolean;
  readonly importFailure: string | undefined;
}

async function sendFile(
  client: ApiClient,
  deviceId: string,
  upload: Upload,
  isDryRun: boolean,
): Promise<TagImport> {
  const { data } = await importTags({
    client,
    path: { deviceId },
    query: {
      dryRun: isDryRun ? 'true' : 'false',
      columns: upload.columnFields?.map((field) => field ?? '').join(','),
    },
    // The client types a binary body as a Blob, which React Native cannot create from bytes. Axios sends either.
    body: upload.bytes as unknown as Blob,
    timeout: TAG_IMPORT_TIMEOUT_MS,
  });
  return data;
}

/** Pick a file, preview it, then import the very bytes and columns that were previewed. */
export function useTagImport(deviceId: string, onImported: (result: TagImport) => void): TagImportFlow {
  const { adapters, apiClient } = useServices();
  const [fileProblem, setFileProblem] = useState<string>();
  const check = useMutation({ mutationFn: (upload: Upload) => sendFile(apiClient, deviceId, upload, true) });
  const commit = usePlantMutation(
    (client, upload: Upload) => sendFile(client, deviceId, upload, false),
    onImported,
  );
  const upload = check.variables;

  const checkUpload = (nextUpload: Upload): void => {
    setFileProblem(undefined);
    commit.reset();
    check.mutate(nextUpload);
  };
  const rejectFile = (problem: string): void => {
    check.reset();
    setFileProblem(problem);
  };
  const pickFile = async (): Promise<void> => {
    const file = await adapters.filePicker.pickFile();
    if (!file) return;
    if (file.byteCount > MAX_FILE_BYTES)
      rejectFile(`“${file.name}” is larger than 10 MB. Split it into several files.`);
    else checkUpload({ fileName: file.name, bytes: await file.readBytes() });
  };

  return {
    fileName: upload?.fileName,
    preview: check.data,
    isChecking: check.isPending,
    failure: check.error ? getErrorMessage(check.error) : fileProblem,
    chooseFile: () => void pickFile().catch(() => rejectFile('The phone couldn’t open that file.')),
    checkAgain: upload && check.error instanceof ApiNetworkError ? () => checkUpload(upload) : undefined,
    setColumnFields: (columnFields) => upload && checkUpload({ ...upload, columnFields }),
    startImport: () => upload && commit.mutate(upload),
    isImporting: commit.isPending,
    importFailure: commit.error ? getErrorMessage(commit.error) : undefined,
  };
}
