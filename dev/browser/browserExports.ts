import type { ExportFile, ExportsAdapter } from '../../src/platform/PlatformAdapters';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** A browser download stands in for the share sheet. */
function createFile(fileName: string): ExportFile {
  let parts: BlobPart[] = [];
  return {
    appendBytes: (bytes) => void parts.push(bytes.slice()),
    shareFile() {
      const href = URL.createObjectURL(new Blob(parts, { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
      return Promise.resolve();
    },
    deleteFile() {
      parts = [];
    },
  };
}

export const browserExports: ExportsAdapter = {
  fetchStream: (url, options) => fetch(url, options),
  createFile,
};
