import { Directory, File, Paths } from 'expo-file-system';
import type { CacheStorage } from '../PlatformAdapters';

export function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'offline-cache');
}

function deleteIfPresent(entry: File | Directory): Promise<void> {
  return new Promise((resolve) => {
    if (entry.exists) entry.delete();
    resolve();
  });
}

/**
 * One file per key, in the cache directory, which neither platform backs up. AsyncStorage cannot hold a large
 * site: on Android it limits a value to about 2 MB and the whole database to 6 MB.
 */
export const fileCacheStorage: CacheStorage = {
  async getItem(key) {
    const file = new File(getCacheDirectory(), key);
    return file.exists ? await file.text() : null;
  },
  async setItem(key, value) {
    const directory = getCacheDirectory();
    directory.create({ idempotent: true, intermediates: true });
    // Renaming a complete file keeps the previous value intact if the process ends during the write.
    const temporaryFile = new File(directory, `${key}.tmp`);
    temporaryFile.write(value);
    await temporaryFile.move(new File(directory, key), { overwrite: true });
  },
  removeItem: (key) => deleteIfPresent(new File(getCacheDirectory(), key)),
  removeAllItems: () => deleteIfPresent(getCacheDirectory()),
};
