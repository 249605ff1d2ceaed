import { AttributeIds, type ClientSubscription, TimestampsToReturn } from 'node-opcua-client';
import type { Clock } from '../../runtime/clock.js';
import { splitIntoChunks } from '../../runtime/collections.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { DriverTag } from '../driver.js';
import type { ReadingBatcher } from '../ReadingBatcher.js';
import { createBadReading } from '../values/decodeValue.js';
import { UnchangedValues } from '../values/UnchangedValues.js';
import { type AddressSpace, NODES_PER_REQUEST } from './AddressSpace.js';
import { createDataValueDecoder } from './dataValues.js';
import { describeStatus, UNKNOWN_NAMESPACE } from './opcErrors.js';
import type { OpcSession } from './OpcSession.js';

const MAX_PUBLISHING_INTERVAL_MS = 1000;
const KEEP_ALIVE_INTERVAL_MS = 2000;
const LIFETIME_MS = 60_000;
const SILENCE_MARGIN_MS = 15_000;
/** Keeps a short excursion that begins and ends between two publish responses. */
const SAMPLE_QUEUE_SIZE = 10;

interface TagSubscriptionOptions {
  readonly session: OpcSession;
  readonly addressSpace: AddressSpace;
  readonly batcher: ReadingBatcher;
  readonly clock: Clock;
  readonly samplingIntervalMs: number;
}

/** One OPC UA subscription, for one list of tags. */
export class TagSubscription {
  private readonly unchangedValues = new UnchangedValues();
  private readonly failedTags: DriverTag[] = [];
  private lastMessageTimeMs = performance.now();
  private isActive = true;

  private constructor(
    private readonly options: TagSubscriptionOptions,
    private readonly subscription: ClientSubscription,
  ) {}

  static async createSubscription(options: TagSubscriptionOptions): Promise<TagSubscription> {
    const publishingIntervalMs = Math.min(options.samplingIntervalMs, MAX_PUBLISHING_INTERVAL_MS);
    const subscription = await options.session.sendRequest((session) =>
      session.createSubscription2({
        requestedPublishingInterval: publishingIntervalMs,
        requestedMaxKeepAliveCount: Math.ceil(KEEP_ALIVE_INTERVAL_MS / publishingIntervalMs),
        requestedLifetimeCount: Math.ceil(LIFETIME_MS / publishingIntervalMs),
        maxNotificationsPerPublish: 0,
        publishingEnabled: true,
      }),
    );
    const tagSubscription = new TagSubscription(options, subscription);
    // The library emits a message's changes after this event, and they must come before its confirmations.
    subscription.on('raw_notification', () => setImmediate(() => tagSubscription.confirmUnchangedValues()));
    return tagSubscription;
  }

  async monitorTags(tags: readonly DriverTag[]): Promise<void> {
    for (const chunk of splitIntoChunks(tags, NODES_PER_REQUEST)) await this.monitorChunk(chunk);
  }

  /** The tags that could not be monitored since the last call. */
  takeFailedTags(): DriverTag[] {
    return this.failedTags.splice(0);
  }

  /** True if neither a change nor a keep-alive has arrived in the interval that the server agreed to. */
  isSilent(): boolean {
    const { publishingInterval, maxKeepAliveCount } = this.subscription;
    return (
      performance.now() - this.lastMessageTimeMs > publishingInterval * maxKeepAliveCount + SILENCE_MARGIN_MS
    );
  }

  stopReporting(): void {
    this.isActive = false;
  }

  async deleteSubscription(): Promise<void> {
    this.stopReporting();
    await this.options.session.sendRequest(() => this.subscription.terminate());
  }

  private async monitorChunk(tags: readonly DriverTag[]): Promise<void> {
    const { session, samplingIntervalMs } = this.options;
    const items = await this.selectSupportedTags(tags);
    if (items.length === 0) return;
    const group = await session.sendRequest(() =>
      this.subscription.monitorItems(
        items.map(({ nodeId }) => ({ nodeId, attributeId: AttributeIds.Value })),
        { samplingInterval: samplingIntervalMs, queueSize: SAMPLE_QUEUE_SIZE, discardOldest: true },
        TimestampsToReturn.Neither,
      ),
    );
    for (const [index, { tag }] of items.entries()) {
      const monitoredItem = group.monitoredItems[index];
      const decodeDataValue = createDataValueDecoder(tag);
      if (monitoredItem?.statusCode.isBad())
        this.markTagFailed(tag, describeStatus(monitoredItem.statusCode));
      else monitoredItem?.on('changed', (dataValue) => this.reportReading(decodeDataValue(dataValue)));
    }
  }

  /** A structure is never monitored: the library would load the server's whole type system to decode it. */
  private async selectSupportedTags(
    tags: readonly DriverTag[],
  ): Promise<{ tag: DriverTag; nodeId: string }[]> {
    const { addressSpace } = this.options;
    const items = tags.flatMap((tag) => {
      const node = addressSpace.findNode(tag.address);
      if (!node) this.markTagFailed(tag, UNKNOWN_NAMESPACE);
      return node ? [{ tag, nodeId: node.nodeId }] : [];
    });
    const typesByNodeId = await addressSpace.readNodeTypes(items.map(({ nodeId }) => nodeId));
    return items.filter(({ tag, nodeId }) => {
      const problem = typesByNodeId.get(nodeId)?.problem;
      if (problem) this.markTagFailed(tag, problem);
      return !problem;
    });
  }

  private markTagFailed(tag: DriverTag, cause: string): void {
    this.failedTags.push(tag);
    this.reportReading(createBadReading(tag.id, cause));
  }

  private reportReading(reading: DriverReading): void {
    if (!this.isActive) return;
    this.unchangedValues.recordReading(reading, this.options.clock.getTimeMs());
    this.options.batcher.addReading(reading);
  }

  private confirmUnchangedValues(): void {
    this.lastMessageTimeMs = performance.now();
    const { session, batcher, clock } = this.options;
    if (this.isActive && session.isOpen())
      batcher.addReadings(this.unchangedValues.confirmReadings(clock.getTimeMs()));
  }
}
