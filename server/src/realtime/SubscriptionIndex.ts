import type { CatalogTag } from '../plant/catalogTypes.js';
import { getOrCreate } from '../runtime/collections.js';
import type { SocketClient, Subscription } from './SocketClient.js';

type ClientsById = Map<string, Set<SocketClient>>;

const NO_CLIENTS: ReadonlySet<SocketClient> = new Set();

/** Finds the clients of a site or a tag without visiting the others. */
export class SubscriptionIndex {
  private readonly siteClients: ClientsById = new Map();
  private readonly allTagsClients: ClientsById = new Map();
  private readonly tagClients: ClientsById = new Map();

  setSubscription(client: SocketClient, subscription: Subscription | undefined): void {
    for (const [index, id] of this.listEntries(client.subscription)) {
      const clients = index.get(id);
      clients?.delete(client);
      if (clients?.size === 0) index.delete(id);
    }
    client.subscription = subscription;
    for (const [index, id] of this.listEntries(subscription)) {
      getOrCreate(index, id, () => new Set()).add(client);
    }
  }

  getSiteClients(siteId: string): ReadonlySet<SocketClient> {
    return this.siteClients.get(siteId) ?? NO_CLIENTS;
  }

  hasTagClients(tag: CatalogTag): boolean {
    return this.tagClients.has(tag.id) || this.allTagsClients.has(tag.siteId);
  }

  /** The tag's subscribers who may see it. */
  listTagClients(tag: CatalogTag): SocketClient[] {
    const clients = [...(this.tagClients.get(tag.id) ?? []), ...(this.allTagsClients.get(tag.siteId) ?? [])];
    return clients.filter((client) => client.visibleSectionIds.has(tag.sectionId));
  }

  private listEntries(subscription: Subscription | undefined): [ClientsById, string][] {
    if (!subscription) return [];
    const { siteId, tagIds } = subscription;
    const tagEntries = tagIds?.map((tagId): [ClientsById, string] => [this.tagClients, tagId]);
    return [
      [this.siteClients, siteId],
      ...(tagEntries ?? [[this.allTagsClients, siteId] as [ClientsById, string]]),
    ];
  }
}
