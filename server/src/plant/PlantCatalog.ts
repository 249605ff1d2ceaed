import type { Database } from '../database/database.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { ServerEvents } from '../serverEvents.js';
import { type KeptTagsLookup, selectCatalogSite, selectSiteIds } from './catalogQueries.js';
import type { CatalogDevice, CatalogSection, CatalogSite, CatalogTag } from './catalogTypes.js';
import { hasSameDeviceSource, hasSameTagSource } from './tagSource.js';

const RELOAD_RETRY_DELAY_MS = 1000;

function listSiteDevices(site: CatalogSite | undefined): CatalogDevice[] {
  return site?.sections.flatMap((section) => section.devices) ?? [];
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
  async reloadSite(siteId: string, changedDeviceIds: readonly string[] = []): Promise<void> {
    const { database, clock, logger } = this.dependencies;
    const getKeptTags: KeptTagsLookup = ({ id, version }) => {
      const device = this.devices.get(id);
      // A new version of an unlisted device is a concurrent edit, whose own reload would find no difference.
      return device?.version === version && !changedDeviceIds.includes(id) ? device.tags : undefined;
    };
    try {
      await this.reloadQueue.runTask(async () => {
        this.replaceSite(siteId, await selectCatalogSite(database, siteId, getKeptTags));
      });
    } catch (error) {
      // The change is committed, so the drivers must receive it once the database is back.
      clock.setTimer(RELOAD_RETRY_DELAY_MS, () => {
        if (this.isStopped) return;
        this.reloadSite(siteId, changedDeviceIds).catch(() =>
          logger.warn({ siteId }, 'Catalog reload failed again'),
        );
      });
      throw error;
    }
  }

  private replaceSite(siteId: string, site: CatalogSite | undefined): void {
    const previousSite = this.sites.get(siteId);
    const previousDevices = new Map(listSiteDevices(previousSite).map((device) => [device.id, device]));
    const currentDevices = new Map(listSiteDevices(site).map((device) => [device.id, device]));
    const outdatedDevices = [...previousDevices.values()].filter(
      ({ id, tags }) => currentDevices.get(id)?.tags !== tags,
    );
    const updatedDevices = [...currentDevices.values()].filter(
      ({ id, tags }) => previousDevices.get(id)?.tags !== tags,
    );

    this.sites.delete(siteId);
    for (const section of previousSite?.sections ?? []) this.sections.delete(section.id);
    for (const deviceId of previousDevices.keys()) this.devices.delete(deviceId);
    for (const tag of outdatedDevices.flatMap((device) => device.tags)) this.tags.delete(tag.id);

    if (site) this.sites.set(siteId, site);
    for (const section of site?.sections ?? []) this.sections.set(section.id, section);
    for (const device of currentDevices.values()) this.devices.set(device.id, device);
    for (const tag of updatedDevices.flatMap((device) => device.tags)) this.tags.set(tag.id, tag);

    const { events } = this.dependencies;
    const changedDevices = [...outdatedDevices, ...updatedDevices];
    const sectionIds = changedDevices.length > 0 ? changedDevices.map((device) => device.sectionId) : null;
    events.emit(
      'tagSourcesChanged',
      outdatedDevices.flatMap((device) => this.listTagsWithChangedSource(device)),
    );
    events.emit('catalogChanged', {
      siteId,
      deviceIds: [...new Set(changedDevices.map((device) => device.id))],
    });
    events.emit('configurationChanged', { siteId, sectionIds });
  }

  private listTagsWithChangedSource(previousDevice: CatalogDevice): readonly CatalogTag[] {
    const device = this.devices.get(previousDevice.id);
    if (!device || !hasSameDeviceSource(previousDevice, device)) return previousDevice.tags;
    return previousDevice.tags.filter((previousTag) => {
      const tag = this.tags.get(previousTag.id);
      return !tag || !hasSameTagSource(previousTag, tag);
    });
  }
}
