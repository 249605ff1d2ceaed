import type { CacheStorage } from '../../src/platform/PlatformAdapters';

/** Stores values unencrypted in `localStorage`, under keys that start with `namespace`. */
export function createBrowserStorage(namespace: string): CacheStorage {
  const prefix = `gaugehouse.${namespace}.`;
  // A synchronous exception, such as an exceeded quota, becomes a rejection, as it does on a phone.
  const runAsync = <Result>(operation: () => Result): Promise<Result> => Promise.resolve().then(operation);
  return {
    getItem: (key) => runAsync(() => localStorage.getItem(prefix + key)),
    setItem: (key, value) => runAsync(() => localStorage.setItem(prefix + key, value)),
    removeItem: (key) => runAsync(() => localStorage.removeItem(prefix + key)),
    removeAllItems: () =>
      runAsync(() => {
        for (const key of Object.keys(localStorage)) {
          if (key.startsWith(prefix)) localStorage.removeItem(key);
        }
      }),
  };
}
