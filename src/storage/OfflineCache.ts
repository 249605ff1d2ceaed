import { z } from 'zod';
import type { CacheStorage } from '../platform/PlatformAdapters';
import type {
  Alarm,
  Dashboard,
  LiveReading,
  Site,
  SiteTree,
  SnapshotMessage,
  Trend,
} from '../protocol/generated';
import { createVersionedRecord, readValueOrNull, type VersionedRecord } from './versionedRecord';

/** Increment it when a cached API type changes incompatibly; older records then count as corrupt. */
const CACHE_VERSION = 2;

export interface CachedSiteList {
  readonly sites: readonly Site[];
  readonly updatedAtMs: number;
}

/** The small, frequently written part of a site. The tree is a separate record. */
interface CachedSite {
  readonly dashboard: Dashboard;
  readonly readings: readonly LiveReading[];
  readonly alarms: readonly Alarm[];
  readonly deviceStatuses: Readonly<NonNullable<SnapshotMessage['devices']>>;
  readonly updatedAtMs: number;
  readonly clockOffsetMs: number;
}

/** A read gives null for a missing or unusable record, and a failed write is dropped: the server has the data. */
interface CacheRecord<Value> {
  readonly read: () => Promise<Value | null>;
  readonly write: (value: Value) => Promise<void>;
  readonly remove: () => Promise<void>;
}

/** Checks the outline only. Validating each of 10,000 tags would delay the start. */
function createOutlineSchema<Value>(shape: Record<keyof Value, z.ZodType>): z.ZodType<Value> {
  const outline = z.object(shape);
  return z.custom<Value>((value) => outline.safeParse(value).success);
}

const listSchema = z.custom(Array.isArray);
const siteListSchema = createOutlineSchema<CachedSiteList>({ sites: listSchema, updatedAtMs: z.number() });
const treeSchema = createOutlineSchema<SiteTree>({
  version: z.string(),
  sections: listSchema,
  devices: listSchema,
  tags: listSchema,
});
const trendSchema = createOutlineSchema<Trend>({
  tagId: z.string(),
  from: z.string(),
  to: z.string(),
  bucketSeconds: z.number(),
  means: listSchema,
  minimums: listSchema,
  maximums: listSchema,
  summary: z.object({}),
});
const siteSchema = createOutlineSchema<CachedSite>({
  dashboard: createOutlineSchema<Dashboard>({
    site: z.object({ id: z.string() }),
    widgets: listSchema,
    watchlistTagIds: listSchema,
    tags: listSchema,
  }),
  readings: listSchema,
  alarms: listSchema,
  deviceStatuses: listSchema,
  updatedAtMs: z.number(),
  clockOffsetMs: z.number(),
});

/** The plant data of one account, for offline use. Operations run in order, so no write can follow an erase. */
export class OfflineCache {
  private queue: Promise<unknown> = Promise.resolve();
  private isClaimed = false;

  constructor(private readonly storage: CacheStorage) {}

  /** Erases the cache unless it already belongs to `accountKey`. */
  async claimForAccount(accountKey: string): Promise<void> {
    await this.enqueueOperation(async () => {
      this.isClaimed = false;
      const ownerRecord = this.createVersionedRecord('owner', z.string());
      if ((await readValueOrNull(ownerRecord)) !== accountKey) {
        await this.storage.removeAllItems();
        await ownerRecord.write(accountKey);
      }
      this.isClaimed = true;
    });
  }

  async eraseRecords(): Promise<void> {
    await this.enqueueOperation(() => {
      this.isClaimed = false;
      return this.storage.removeAllItems();
    });
  }

  getSiteListRecord(): CacheRecord<CachedSiteList> {
    return this.createRecord('site-list', siteListSchema);
  }

  getLastSiteIdRecord(): CacheRecord<string> {
    return this.createRecord('last-site-id', z.string());
  }

  getSiteRecord(siteId: string): CacheRecord<CachedSite> {
    return this.createRecord(`site.${encodeURIComponent(siteId)}`, siteSchema);
  }

  getTreeRecord(siteId: string): CacheRecord<SiteTree> {
    return this.createRecord(`tree.${encodeURIComponent(siteId)}`, treeSchema);
  }

  /** The tag's last hour. */
  getTrendRecord(tagId: string): CacheRecord<Trend> {
    return this.createRecord(`trend.${encodeURIComponent(tagId)}`, trendSchema);
  }

  private createRecord<Value>(key: string, schema: z.ZodType<Value>): CacheRecord<Value> {
    const record = this.createVersionedRecord(key, schema);
    const runIfClaimed = <Result>(operation: () => Promise<Result>): Promise<Result | null> =>
      this.enqueueOperation(async () => (this.isClaimed ? await operation() : null));
    return {
      read: () => runIfClaimed(() => readValueOrNull(record)),
      async write(value) {
        await runIfClaimed(() => record.write(value));
      },
      async remove() {
        await runIfClaimed(record.remove);
      },
    };
  }

  private createVersionedRecord<Value>(key: string, schema: z.ZodType<Value>): VersionedRecord<Value> {
    return createVersionedRecord({ storage: this.storage, key, version: CACHE_VERSION, schema });
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    const result = this.queue.then(operation).catch(() => null);
    this.queue = result;
    return result;
  }
}
