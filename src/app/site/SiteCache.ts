import { createStore } from 'zustand/vanilla';
import { SITE_TREE_TIMEOUT_MS } from '../../config/timeouts';
import { isRefusalWithStatus } from '../../protocol/apiErrors';
import type { ApiClient } from '../../protocol/createApiClient';
import {
  getDashboard,
  getSiteTree,
  getTreeChanges,
  type LiveReading,
  type SiteTree,
  type Tag,
} from '../../protocol/generated';
import type { OfflineCache } from '../../storage/OfflineCache';
import { ReadingRegistry } from '../live/ReadingRegistry';
import type { ServerClock } from '../live/ServerClock';
import {
  applyCachedTree,
  applyDashboard,
  applyTree,
  createSiteState,
  replaceAlarms,
  replaceDeviceStatuses,
  type SiteState,
} from './siteState';
import { applyTreeChanges } from './treeChanges';

interface SiteCacheDependencies {
  readonly apiClient: ApiClient;
  readonly offlineCache: OfflineCache;
  readonly serverClock: ServerClock;
}

/** One visit to a site. Responses that belong to an earlier visit, or an earlier request, are dropped. */
interface SiteVisit {
  readonly siteId: string;
  requestCount: number;
  readonly appliedRequestIndexes: { dashboard: number; tree: number };
  pendingDashboardCount: number;
  /** The latest tree from the server. The stored one is no base for changes, because its readings may be old. */
  fetchedTree?: SiteTree;
  storedTree?: SiteTree;
}

interface TreeUpdate {
  readonly tree: SiteTree;
  /** The tags that came with the response. */
  readonly fetchedTags: readonly Tag[];
}

function listLatestReadings(tags: readonly Tag[]): LiveReading[] {
  return tags.flatMap((tag) => tag.latestReading ?? []);
}

/** The open site's data: loaded over HTTP, stored for offline use, and kept current by `SiteSubscription`. */
export class SiteCache {
  readonly store = createStore<SiteState>(() => createSiteState(null));
  readonly readings = new ReadingRegistry();
  private visit: SiteVisit | null = null;

  constructor(private readonly dependencies: SiteCacheDependencies) {}

  /** Shows the stored copy of `siteId`, if any. Returns false when that site is already open. */
  openSite(siteId: string): boolean {
    if (this.visit?.siteId === siteId) return false;
    this.persistSite();
    this.visit = {
      siteId,
      requestCount: 0,
      appliedRequestIndexes: { dashboard: 0, tree: 0 },
      pendingDashboardCount: 0,
    };
    this.readings.clear();
    this.store.setState(createSiteState(siteId), true);
    void this.restoreSite(this.visit);
    void this.dependencies.offlineCache.getLastSiteIdRecord().write(siteId);
    return true;
  }

  closeSite(): void {
    this.visit = null;
    this.readings.clear();
    this.store.setState(createSiteState(null), true);
  }

  /** Loads the dashboard, then the tree. Await it after a save. It never rejects: errors go to the store. */
  async reload(): Promise<void> {
    await this.reloadDashboard();
    await this.reloadTree();
  }

  /** Loads the site, its widgets and the watchlist, without the tree. */
  async reloadDashboard(): Promise<void> {
    const { visit } = this;
    if (!visit) return;
    visit.pendingDashboardCount += 1;
    await this.loadPart(
      'dashboard',
      () => getDashboard({ client: this.dependencies.apiClient, path: { siteId: visit.siteId } }),
      ({ data: dashboard }) => {
        this.applyFetchedReadings(dashboard.tags);
        this.store.setState((state) => applyDashboard(state, dashboard));
        this.persistSite();
      },
    );
    visit.pendingDashboardCount -= 1;
  }

  /** Loads only the changed tags where the server can give them. */
  reloadTree(): Promise<void> {
    return this.loadPart(
      'tree',
      (visit) => this.fetchTree(visit),
      ({ tree, fetchedTags }, visit) => {
        const isUnchanged = tree.tags === visit.fetchedTree?.tags;
        visit.fetchedTree = tree;
        this.applyFetchedReadings(fetchedTags);
        this.store.setState((state) => (isUnchanged ? { treeError: null } : applyTree(state, tree)));
        // Storing a tree costs as much as loading it, so one with a few changes waits for `persistSite`.
        if (fetchedTags === tree.tags) this.persistTree();
      },
    );
  }

  /** False if a change to the tag cannot affect the dashboard, or a response for it that is still to arrive. */
  canAffectDashboard(tagId: string): boolean {
    const { dashboard } = this.store.getState();
    return (
      !dashboard || this.visit?.pendingDashboardCount !== 0 || dashboard.tags.some(({ id }) => id === tagId)
    );
  }

  /** Stores the current values, alarms, device statuses and tree for an offline start. */
  persistSite(): void {
    this.persistTree();
    const { offlineCache, serverClock } = this.dependencies;
    const { dashboard, alarms, deviceStatuses, updatedAtMs } = this.store.getState();
    if (!dashboard || !alarms || !deviceStatuses || updatedAtMs === null) return;
    void offlineCache.getSiteRecord(dashboard.site.id).write({
      dashboard,
      readings: this.readings.listStreamedReadings(),
      alarms,
      deviceStatuses: [...deviceStatuses.values()],
      updatedAtMs,
      clockOffsetMs: serverClock.getOffsetMs(),
    });
  }

  /** Erases everything known of the open site, after the server has refused it. */
  markNotFound(): void {
    if (!this.visit) return;
    const { offlineCache } = this.dependencies;
    const { siteId } = this.visit;
    this.visit = null;
    this.readings.clear();
    this.store.setState({ ...createSiteState(siteId), isNotFound: true }, true);
    void offlineCache.getSiteRecord(siteId).remove();
    void offlineCache.getTreeRecord(siteId).remove();
    void offlineCache.getLastSiteIdRecord().remove();
  }

  private async fetchTree({ siteId, fetchedTree }: SiteVisit): Promise<TreeUpdate> {
    const options = { client: this.dependencies.apiClient, path: { siteId }, timeout: SITE_TREE_TIMEOUT_MS };
    if (fetchedTree) {
      const { changes } = (await getTreeChanges({ ...options, query: { since: fetchedTree.version } })).data;
      if (changes) return { tree: applyTreeChanges(fetchedTree, changes), fetchedTags: changes.tags };
    }
    const { data: tree } = await getSiteTree(options);
    return { tree, fetchedTags: tree.tags };
  }

  private persistTree(): void {
    const { visit } = this;
    if (!visit?.fetchedTree || visit.fetchedTree.tags === visit.storedTree?.tags) return;
    visit.storedTree = visit.fetchedTree;
    void this.dependencies.offlineCache.getTreeRecord(visit.siteId).write(visit.fetchedTree);
  }

  /** The server discards a tag's reading when an edit changes its source, and so must the cache. */
  private applyFetchedReadings(tags: readonly Tag[]): void {
    const { tagsById } = this.store.getState();
    for (const { id, version, latestReading } of tags) {
      const isEdited = version > (tagsById.get(id)?.version ?? version);
      if (isEdited && !latestReading) this.readings.removeReading(id);
    }
    this.readings.applyReadingsIfNewer(listLatestReadings(tags));
  }

  private async loadPart<Data>(
    part: 'dashboard' | 'tree',
    sendRequest: (visit: SiteVisit) => Promise<Data>,
    applyData: (data: Data, visit: SiteVisit) => void,
  ): Promise<void> {
    const { visit } = this;
    if (!visit) return;
    const requestIndex = ++visit.requestCount;
    const isCurrent = (): boolean => visit === this.visit && requestIndex > visit.appliedRequestIndexes[part];
    try {
      const data = await sendRequest(visit);
      if (!isCurrent()) return;
      applyData(data, visit);
      visit.appliedRequestIndexes[part] = requestIndex;
    } catch (error) {
      if (!isCurrent()) return;
      if (isRefusalWithStatus(error, 404)) this.markNotFound();
      else this.store.setState(part === 'tree' ? { treeError: error } : { dashboardError: error });
    }
  }

  /** Fills in only what the network has not delivered yet. */
  private async restoreSite(visit: SiteVisit): Promise<void> {
    const { offlineCache, serverClock } = this.dependencies;
    const cached = await offlineCache.getSiteRecord(visit.siteId).read();
    if (cached && visit === this.visit) {
      serverClock.restoreOffset(cached.clockOffsetMs);
      this.readings.applyReadingsIfNewer(listLatestReadings(cached.dashboard.tags));
      this.readings.restoreStreamedReadings(cached.readings);
      this.store.setState((state) => ({
        ...(!state.dashboard && applyDashboard(state, cached.dashboard)),
        ...(!state.alarms && {
          ...replaceAlarms(cached.alarms),
          ...replaceDeviceStatuses(state, cached.deviceStatuses),
          updatedAtMs: cached.updatedAtMs,
        }),
      }));
    }

    const tree = await offlineCache.getTreeRecord(visit.siteId).read();
    if (tree && visit === this.visit && !this.store.getState().tree) {
      this.readings.applyReadingsIfNewer(listLatestReadings(tree.tags));
      this.store.setState((state) => applyCachedTree(state, tree));
    }
  }
}
