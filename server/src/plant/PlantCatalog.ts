import type { Database } from '../database/database.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { ServerEvents } from '../serverEvents.js';
import {
  type KeptTagsLookup,
  selectCatalogSite,
  selectCatalogTag,
  selectOrderedTagIds,
  selectSiteIds,
} from './catalogQueries.js';
import type { CatalogDevice, CatalogSection, CatalogSite, CatalogTag, ChangeLog } from './catalogTypes.js';
import { appendTagChange, createChangeLog } from './changeLog.js';
import { hasSameDeviceSource, hasSameTagSource } from './tagSource.js';

const RELOAD_RETRY_DELAY_MS = 1000;

function listSiteDevices(site: CatalogSite | undefined): CatalogDevice[] {
  return site?.sections.flatMap((section) => section.devices) ?? [];
}

function listUniqueIds(items: readonly { id: string }[]): string[] {
  return [...new Set(items.map(({ id }) => id))];
}

/** True if the device's tags, and the readings that their alarm rules hold, are valid for both versions. */
function hasSameTagContext(first: Omit<CatalogDevice, 'tags'>, second: Omit<CatalogDevice, 'tags'>): boolean {
  return (
    hasSameDeviceSource(first, second) &&
    first.sectionId === second.sectionId &&
    first.options.staleTimeoutSeconds === second.options.staleTimeoutSeconds
  );
}

/** Appends `current` if there is no `previous`, and removes `previous` if there is no `current`. */
function replaceItem<Item>(
  items: readonly Item[],
  previous: Item | undefined,
  current: Item | undefined,
): Item[] {
  const index = previous ? items.indexOf(previous) : items.length;
  return current ? items.toSpliced(index, 1, current) : items.toSpliced(index, 1);
}

/** The unarchived plant configuration, in memory. Its objects are immutable and replaced on reload. */
export class PlantCatalog {
  private readonly sites = new Map<string, CatalogSite>();
  private readonly sections = new Map<string, CatalogSection>();
  private readonly devices = new Map<string, CatalogDevice>();
  private readonly tags = new Map<string, CatalogTag>();
  private readonly reloadQueue = new SerialQueue();
  private isStopped = false;

  constructor(
    private readonly dependencies: { database: Database; clock: Clock; events: ServerEvents; logger: Logger },
  ) {}

  async start(): Promise<void> {
    for (const siteId of await selectSiteIds(this.dependencies.database)) await this.reloadSite(siteId);
  }

  stop(): void {
    this.isStopped = true;
  }

  getSite(siteId: string): CatalogSite | undefined {
    return this.sites.get(siteId);
  }

  getSection(sectionId: string): CatalogSection | undefined {
    return this.sections.get(sectionId);
  }

  getDevice(deviceId: string): CatalogDevice | undefined {
    return this.devices.get(deviceId);
  }

  getTag(tagId: string): CatalogTag | undefined {
    return this.tags.get(tagId);
  }

  listSites(): CatalogSite[] {
    return [...this.sites.values()].sort((first, second) => first.name.localeCompare(second.name));
  }

  listDevices(): CatalogDevice[] {
    return [...this.devices.values()];
  }

  /**
   * Call after committing a change. Reads the site, its sections and its devices again, and the tags and
   * thresholds of `changedDeviceIds` only. Then informs the drivers, the alarms and the phones.
   */
  reloadSite(siteId: string, changedDeviceIds: readonly string[] = []): Promise<void> {
    const getKeptTags: KeptTagsLookup = (row) => {
      const device = this.devices.get(row.id);
      const isKept = device && hasSameTagContext(device, row) && !changedDeviceIds.includes(row.id);
      return isKept ? device.tags : undefined;
    };
    return this.runReload(async () => {
      this.replaceSite(siteId, await selectCatalogSite(this.dependencies.database, siteId, getKeptTags));
    });
  }

  /** Like `reloadSite`, after a change that only added, edited or archived one tag. Reads that tag alone. */
  reloadTag({ id, deviceId }: Pick<CatalogTag, 'id' | 'deviceId'>): Promise<void> {
    return this.runReload(async () => {
      const device = this.devices.get(deviceId);
      if (device) this.replaceTag(device, id, await selectCatalogTag(this.dependencies.database, device, id));
    });
  }

  /** Like `reloadSite`, after a change that only reordered a device's tags. Reads their ids alone. */
  reloadTagOrder(deviceId: string): Promise<void> {
    return this.runReload(async () => {
      const device = this.devices.get(deviceId);
      if (device) this.sortTags(device, await selectOrderedTagIds(this.dependencies.database, deviceId));
    });
  }

  private async runReload(reload: () => Promise<void>): Promise<void> {
    const { clock, logger } = this.dependencies;
    try {
      await this.reloadQueue.runTask(reload);
    } catch (error) {
      // The change is committed, so the drivers must receive it once the database is back.
      clock.setTimer(RELOAD_RETRY_DELAY_MS, () => {
        if (this.isStopped) return;
        this.runReload(reload).catch((err: unknown) => logger.warn({ err }, 'Catalog reload failed again'));
      });
      throw error;
    }
  }

  private replaceDeviceTags(
    previousDevice: CatalogDevice,
    tags: readonly CatalogTag[],
    updateChangeLog: (changeLog: ChangeLog) => ChangeLog,
  ): void {
    const { id: deviceId, sectionId, siteId } = previousDevice;
    const previousSection = this.sections.get(sectionId);
    const previousSite = this.sites.get(siteId);
    if (!previousSection || !previousSite)
      throw new Error(`Device ${deviceId} has no section or site in the catalog`);

    const device = { ...previousDevice, tags };
    const section = {
      ...previousSection,
      devices: replaceItem(previousSection.devices, previousDevice, device),
    };
    this.sites.set(siteId, {
      ...previousSite,
      sections: replaceItem(previousSite.sections, previousSection, section),
      changeLog: updateChangeLog(previousSite.changeLog),
    });
    this.sections.set(sectionId, section);
    this.devices.set(deviceId, device);
  }

  private sortTags(device: CatalogDevice, orderedTagIds: readonly string[]): void {
    const { siteId, sectionId } = device;
    const indexesByTagId = new Map(orderedTagIds.map((tagId, index) => [tagId, index]));
    // A tag that was archived meanwhile goes last, until its own reload removes it.
    const getIndex = ({ id }: CatalogTag): number => indexesByTagId.get(id) ?? orderedTagIds.length;
    const tags = device.tags.toSorted((first, second) => getIndex(first) - getIndex(second));
    // The log records no order, so a new one makes the clients read the whole tree.
    this.replaceDeviceTags(device, tags, createChangeLog);

    const { events } = this.dependencies;
    events.emit('catalogChanged', { siteId, deviceIds: [], tagIds: [] });
    events.emit('configurationChanged', { siteId, sectionIds: [sectionId] });
  }

  private replaceTag(device: CatalogDevice, tagId: string, tag: CatalogTag | undefined): void {
    const { id: deviceId, sectionId, siteId } = device;
    const previousTag = this.tags.get(tagId);
    this.replaceDeviceTags(device, replaceItem(device.tags, previousTag, tag), (changeLog) =>
      appendTagChange(changeLog, { id: tagId, deviceId, sectionId }),
    );
    if (tag) this.tags.set(tagId, tag);
    else this.tags.delete(tagId);

    const { events } = this.dependencies;
    if (previousTag && this.hasSourceChanged(previousTag)) events.emit('tagSourcesChanged', [previousTag]);
    events.emit('catalogChanged', { siteId, deviceIds: [], tagIds: [tagId] });
    events.emit('configurationChanged', { siteId, sectionIds: [sectionId], tagId });
  }

  private replaceSite(siteId: string, site: CatalogSite | undefined): void {
    const previousSite = this.sites.get(siteId);
    const previousDevices = new Map(listSiteDevices(previousSite).map((device) => [device.id, device]));
    const currentDevices = new Map(listSiteDevices(site).map((device) => [device.id, device]));
    const hasOtherTags = ({ id }: CatalogDevice): boolean =>
      previousDevices.get(id)?.tags !== currentDevices.get(id)?.tags;
    // The version also reveals a concurrent edit, whose own reload would then find no difference.
    const isChanged = (device: CatalogDevice): boolean =>
      hasOtherTags(device) ||
      previousDevices.get(device.id)?.version !== currentDevices.get(device.id)?.version;
    const outdatedDevices = [...previousDevices.values()].filter(isChanged);
    const updatedDevices = [...currentDevices.values()].filter(isChanged);
    const outdatedTags = outdatedDevices.filter(hasOtherTags).flatMap((device) => device.tags);
    const updatedTags = updatedDevices.filter(hasOtherTags).flatMap((device) => device.tags);

    this.sites.delete(siteId);
    for (const section of previousSite?.sections ?? []) this.sections.delete(section.id);
    for (const deviceId of previousDevices.keys()) this.devices.delete(deviceId);
    for (const tag of outdatedTags) this.tags.delete(tag.id);

    if (site) this.sites.set(siteId, site);
    for (const section of site?.sections ?? []) this.sections.set(section.id, section);
    for (const device of currentDevices.values()) this.devices.set(device.id, device);
    for (const tag of updatedTags) this.tags.set(tag.id, tag);

    const { events } = this.dependencies;
    const changedDevices = [...outdatedDevices, ...updatedDevices];
    const sectionIds = changedDevices.length > 0 ? changedDevices.map((device) => device.sectionId) : null;
    events.emit(
      'tagSourcesChanged',
      outdatedDevices.flatMap((device) => this.listTagsWithChangedSource(device)),
    );
    events.emit('catalogChanged', {
      siteId,
      deviceIds: listUniqueIds(changedDevices),
      tagIds: listUniqueIds([...outdatedTags, ...updatedTags]),
    });
    events.emit('configurationChanged', { siteId, sectionIds });
  }

  private listTagsWithChangedSource(previousDevice: CatalogDevice): readonly CatalogTag[] {
    const device = this.devices.get(previousDevice.id);
    if (!device || !hasSameDeviceSource(previousDevice, device)) return previousDevice.tags;
    return previousDevice.tags === device.tags
      ? []
      : previousDevice.tags.filter((tag) => this.hasSourceChanged(tag));
  }

  private hasSourceChanged(previousTag: CatalogTag): boolean {
    const tag = this.tags.get(previousTag.id);
    return !tag || !hasSameTagSource(previousTag, tag);
  }
}
