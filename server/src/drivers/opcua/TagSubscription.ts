import {
  AttributeIds,
  type ClientSubscription,
  DataChangeNotification,
  type DataValue,
  type NotificationMessage,
  TimestampsToReturn,
} from 'node-opcua-client';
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
  private readonly decodersByHandle = new Map<number, (dataValue: DataValue) => DriverReading>();
  /** An item's first value can arrive before the response that creates the item has been handled. */
  private readonly earlyValuesByHandle = new Map<number, DataValue>();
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
    // The library's own `changed` events are deferred, and can be lost or reordered while an item is created.
    subscription.on('raw_notification', (message) => tagSubscription.handleNotification(message));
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

  /** After a write, a keep-alive says nothing about the node until the server has sampled and published it again. */
  postponeRepeat(tagId: string): void {
    const { clock, samplingIntervalMs } = this.options;
    const delayMs = samplingIntervalMs + this.subscription.publishingInterval;
    this.unchangedValues.postponeRepeat(tagId, clock.getTimeMs() + delayMs);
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
      if (monitoredItem?.statusCode.isBad())
        this.markTagFailed(tag, describeStatus(monitoredItem.statusCode));
      else if (monitoredItem) this.registerItem(monitoredItem.monitoringParameters.clientHandle, tag);
    }
  }

  private registerItem(clientHandle: number, tag: DriverTag): void {
    const decodeDataValue = createDataValueDecoder(tag);
    this.decodersByHandle.set(clientHandle, decodeDataValue);
    const earlyValue = this.earlyValuesByHandle.get(clientHandle);
    this.earlyValuesByHandle.delete(clientHandle);
    if (earlyValue) this.reportReading(decodeDataValue(earlyValue));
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

  /** A keep-alive is a message without changes. */
  private handleNotification({ notificationData }: NotificationMessage): void {
    this.lastMessageTimeMs = performance.now();
    for (const notification of notificationData ?? []) {
      if (!(notification instanceof DataChangeNotification)) continue;
      for (const { clientHandle, value } of notification.monitoredItems ?? []) {
        const decodeDataValue = this.decodersByHandle.get(clientHandle);
        if (decodeDataValue) this.reportReading(decodeDataValue(value));
        else this.earlyValuesByHandle.set(clientHandle, value);
      }
    }
    const { batcher, clock } = this.options;
    if (this.isActive) batcher.addReadings(this.unchangedValues.confirmReadings(clock.getTimeMs()));
  }
}
