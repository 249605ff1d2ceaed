import type { Authorizer } from '../access/authorize.js';
import { canViewSite, type Scope } from '../access/permissions.js';
import { createNotFoundError } from '../http/ApiError.js';
import type { ServerEventPayloads, ServerEvents } from '../serverEvents.js';
import { createSnapshot, type SnapshotSources } from './createSnapshot.js';
import type { ServerMessage } from './messageSchemas.js';
import { ReadingBroadcaster } from './ReadingBroadcaster.js';
import type { SocketClient, Subscription } from './SocketClient.js';
import { SubscriptionIndex } from './SubscriptionIndex.js';

export interface SiteChannelDependencies extends SnapshotSources {
  authorizer: Authorizer;
  events: ServerEvents;
}

/** Delivers each site's events to its subscribers, filtered by section. */
export class SiteChannels {
  private readonly subscriptions = new SubscriptionIndex();
  private readonly broadcaster: ReadingBroadcaster;

  constructor(private readonly dependencies: SiteChannelDependencies) {
    this.broadcaster = new ReadingBroadcaster(this.subscriptions, dependencies);
  }

  start(): void {
    const { events, deviceStatuses } = this.dependencies;
    this.broadcaster.start();
    events.on('liveReadings', (readings) => this.broadcaster.addReadings(readings));
    events.on('alarmChanged', (event) => this.sendToSection(event.alarm, event));
    events.on('commandChanged', (command) => this.sendToSection(command, { type: 'command.state', command }));
    events.on('deviceStatusChanged', ({ device }) => {
      this.sendToSection(device, {
        type: 'device.online',
        deviceId: device.id,
        ...deviceStatuses.describeStatus(device),
      });
    });
    events.on('configurationChanged', (change) => this.announceConfigurationChange(change));
  }

  stop(): void {
    this.broadcaster.stop();
  }

  subscribeClient(client: SocketClient, subscription: Subscription): void {
    const isSameSite = client.subscription?.siteId === subscription.siteId;
    this.subscriptions.setSubscription(client, subscription);
    if (client.pendingReloadCount === 0) this.sendSnapshot(client, isSameSite);
  }

  unsubscribeClient(client: SocketClient): void {
    this.subscriptions.setSubscription(client, undefined);
    this.broadcaster.removeClient(client);
    client.visibleSectionIds = new Set();
  }

  /** After the client's permissions were read again. The snapshot replaces the events it missed meanwhile. */
  resynchronizeClient(client: SocketClient): void {
    if (!client.subscription) return;
    client.sendMessage({ type: 'configuration.changed', siteId: client.subscription.siteId });
    this.sendSnapshot(client, false);
  }

  private sendSnapshot(client: SocketClient, isReadingsOnly: boolean): void {
    const { subscription } = client;
    if (!subscription) return;
    this.broadcaster.sendDueReadings();
    if (!this.updateVisibleSections(client, subscription.siteId)) return;
    const { visibleSectionIds } = client;
    client.sendMessage(
      createSnapshot(this.dependencies, { subscription, visibleSectionIds, isReadingsOnly }),
    );
  }

  /** Ends the subscription with a refusal, and gives false, if the site is not visible. */
  private updateVisibleSections(client: SocketClient, siteId: string): boolean {
    const { catalog, authorizer } = this.dependencies;
    const site = catalog.getSite(siteId);
    if (!site || !canViewSite(client.actor, siteId)) {
      const { code, reason } = createNotFoundError('site');
      this.unsubscribeClient(client);
      client.sendMessage({ type: 'refusal', code, reason });
      return false;
    }
    client.visibleSectionIds = new Set(authorizer.listSections(client.actor, site).map(({ id }) => id));
    return true;
  }

  private announceConfigurationChange({
    siteId,
    sectionIds,
    tagId,
  }: ServerEventPayloads['configurationChanged']): void {
    for (const client of [...this.subscriptions.getSiteClients(siteId)]) {
      if (client.pendingReloadCount > 0) continue;
      const isAffected = (): boolean => sectionIds?.some((id) => client.visibleSectionIds.has(id)) ?? true;
      // Checked on both sides of the update, because the change may have removed or added the section.
      const wasAffected = isAffected();
      this.updateVisibleSections(client, siteId);
      if (wasAffected || isAffected()) client.sendMessage({ type: 'configuration.changed', siteId, tagId });
    }
  }

  private sendToSection({ siteId, sectionId }: Scope & { sectionId: string }, message: ServerMessage): void {
    const json = JSON.stringify(message);
    for (const client of this.subscriptions.getSiteClients(siteId)) {
      if (client.visibleSectionIds.has(sectionId)) client.sendJson(json);
    }
  }
}
