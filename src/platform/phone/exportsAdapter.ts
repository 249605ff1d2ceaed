import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import type { ExportFile, ExportsAdapter } from '../PlatformAdapters';
import { getCacheDirectory } from './fileCacheStorage';

/**
 * The app that receives a shared file may read it later, so the file stays until the next export. It lies in
 * the cache storage's directory, which is erased at sign-out.
 */
function createFile(fileName: string): ExportFile {
  const directory = new Directory(getCacheDirectory(), 'exports');
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  file.create();
  return {
    appendBytes: (bytes) => file.write(bytes, { append: true }),
    shareFile: () =>
      shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
    deleteFile() {
      if (file.exists) file.delete();
    },
  };
}

/** React Native's own `fetch` holds the whole body in memory. Expo's streams it. */
export const exportsAdapter: ExportsAdapter = { fetchStream: fetch, createFile };
