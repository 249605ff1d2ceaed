import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Clock } from '../runtime/clock.js';
import { getOrCreate } from '../runtime/collections.js';
import { describeReading, type Reading } from '../telemetry/reading.js';
import type { Telemetry } from '../telemetry/Telemetry.js';
import { ReadingThrottle } from './ReadingThrottle.js';
import type { SocketClient } from './SocketClient.js';
import type { SubscriptionIndex } from './SubscriptionIndex.js';

const HELD_READING_CHECK_INTERVAL_MS = 25;

/** Sends readings to their subscribers: one frame per client and turn of the event loop. */
export class ReadingBroadcaster {
  private readonly throttle = new ReadingThrottle();
  private readonly congestedClients = new Set<SocketClient>();
  private dueReadings: Reading[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly subscriptions: SubscriptionIndex,
    private readonly dependencies: { catalog: PlantCatalog; telemetry: Telemetry; clock: Clock },
  ) {}

  start(): void {
    this.timer = setInterval(() => {
      for (const reading of this.throttle.takeDueReadings(performance.now())) this.dueReadings.push(reading);
      this.sendDueReadings();
      this.sendWithheldReadings();
    }, HELD_READING_CHECK_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  addReadings(readings: readonly Reading[]): void {
    for (const reading of readings) {
      if (!this.subscriptions.hasTagClients(reading.tag)) continue;
      if (!this.throttle.admitReading(reading, performance.now())) continue;
      if (this.dueReadings.length === 0) setImmediate(() => this.sendDueReadings());
      this.dueReadings.push(reading);
    }
  }

  /** Also called before a snapshot, so that no older reading can follow it. */
  sendDueReadings(): void {
    const readings = this.dueReadings;
    this.dueReadings = [];
    const nowMs = this.dependencies.clock.getTimeMs();
    const jsonByClient = new Map<SocketClient, string[]>();

    for (const reading of readings) {
      // Serialised once, however many clients receive it.
      const json = JSON.stringify(describeReading(reading, nowMs));
      for (const client of this.subscriptions.listTagClients(reading.tag)) {
        if (client.isCongested()) {
          client.withheldTagIds.add(reading.tag.id);
          this.congestedClients.add(client);
        } else {
          getOrCreate(jsonByClient, client, () => []).push(json);
        }
      }
    }
    for (const [client, items] of jsonByClient)
      client.sendJson(`{"type":"reading","readings":[${items.join(',')}]}`);
  }

  removeClient(client: SocketClient): void {
    this.congestedClients.delete(client);
  }

  private sendWithheldReadings(): void {
    const { catalog, telemetry, clock } = this.dependencies;
    for (const client of this.congestedClients) {
      if (client.isCongested()) continue;
      const readings = [...client.withheldTagIds].flatMap((tagId) => {
        const tag = catalog.getTag(tagId);
        const reading = tag && client.visibleSectionIds.has(tag.sectionId) && telemetry.getLatestReading(tag);
        return reading ? [describeReading(reading, clock.getTimeMs())] : [];
      });
      client.withheldTagIds.clear();
      this.congestedClients.delete(client);
      client.sendMessage({ type: 'reading', readings });
    }
  }
}
