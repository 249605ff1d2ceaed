import type { CacheStorage } from '../../src/platform/PlatformAdapters';

export class FakeStorage implements CacheStorage {
  readonly items = new Map<string, string>();

  readonly getItem = (key: string): Promise<string | null> => Promise.resolve(this.items.get(key) ?? null);

  readonly setItem = (key: string, value: string): Promise<void> => {
    this.items.set(key, value);
    return Promise.resolve();
  };

  readonly removeItem = (key: string): Promise<void> => {
    this.items.delete(key);
    return Promise.resolve();
  };

  readonly removeAllItems = (): Promise<void> => {
    this.items.clear();
    return Promise.resolve();
  };
}
