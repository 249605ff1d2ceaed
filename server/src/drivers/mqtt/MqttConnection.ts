import type { Clock } from '../../runtime/clock.js';
import { groupBy } from '../../runtime/collections.js';
import {
  type DeviceConnection,
  DeviceError,
  type DeviceListener,
  type DriverDevice,
  type DriverTag,
  type WriteOutcome,
  type WriteRequest,
} from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { ReadingBatcher } from '../ReadingBatcher.js';
import { parseAvailability } from './availability.js';
import type { BrokerClient } from './BrokerClient.js';
import { formatCommandPayload } from './commandPayload.js';
import { describeMessage, type ReceivedMessage } from './describeMessage.js';
import { TopicDecoder } from './json/TopicDecoder.js';
import { MAX_PAYLOAD_BYTES, PAYLOAD_TOO_LARGE } from './limits.js';
import { MessageWaiters } from './MessageWaiters.js';

const MAX_REMEMBERED_PAYLOAD_BYTES = 8192;
const ANNOUNCED_OFFLINE = 'The device has lost its connection to the broker.';
const TOPIC_REFUSED = 'The broker doesn’t let this user read the topic.';

export interface MqttConnectionOptions {
  readonly device: DriverDevice;
  readonly broker: BrokerClient;
  readonly listener: DeviceListener;
  readonly clock: Clock;
}

interface ReadTopic {
  readonly decoder: TopicDecoder;
  /** For test reads, which cannot wait for a device that reports every few minutes. */
  lastText: string | undefined;
}

/** A device that publishes plain or JSON payloads on topics of its choice. */
export class MqttConnection implements DeviceConnection {
  private readTopics = new Map<string, ReadTopic>();
  private readonly batcher: ReadingBatcher;
  private readonly testReads: MessageWaiters<ReceivedMessage>;
  /** False from the device's last will until it announces its return. */
  private isAvailable = true;

  constructor(private readonly options: MqttConnectionOptions) {
    const { listener, clock } = options;
    this.testReads = new MessageWaiters(clock);
    this.batcher = new ReadingBatcher((readings) => {
      if (this.isAvailable) listener.onOnline();
      listener.onReadings(readings);
    });
  }

  async streamReadings(tags: readonly DriverTag[]): Promise<void> {
    const { device, broker } = this.options;
    const { availabilityTopic } = device.options;
    const tagsByTopic = groupBy(tags, (tag) => tag.address);
    this.readTopics = new Map(
      [...tagsByTopic].map(([topic, topicTags]) => {
        const previous = this.readTopics.get(topic);
        if (previous?.decoder.hasTags(topicTags)) return [topic, previous];
        return [topic, { decoder: new TopicDecoder(topicTags), lastText: previous?.lastText }];
      }),
    );

    // The availability topic goes first, so that a retained last will arrives before any reading.
    const topics = new Set([...(availabilityTopic ? [availabilityTopic] : []), ...tagsByTopic.keys()]);
    for (const topic of await broker.replaceSubscriptions(topics)) {
      if (topic === availabilityTopic)
        throw new DeviceError('The broker doesn’t let this user read the availability topic.');
      this.batcher.addReadings(this.readTopics.get(topic)?.decoder.markTagsBad(TOPIC_REFUSED) ?? []);
    }
    if (availabilityTopic) await broker.waitForRetainedMessages();
    this.reportAvailability();
  }

  handleMessage(topic: string, payload: Buffer, isRetained: boolean): void {
    const text = payload.length > MAX_PAYLOAD_BYTES ? undefined : payload.toString();
    if (this.testReads.hasWaiters()) this.testReads.finishWaits(topic, { text, isRetained });
    if (topic === this.options.device.options.availabilityTopic)
      this.updateAvailability(parseAvailability(text ?? ''));

    const readTopic = this.readTopics.get(topic);
    // A retained message may be of any age.
    if (!readTopic || isRetained) return;
    readTopic.lastText = payload.length > MAX_REMEMBERED_PAYLOAD_BYTES ? undefined : text;
    const { decoder } = readTopic;
    this.batcher.addReadings(
      text === undefined ? decoder.markTagsBad(PAYLOAD_TOO_LARGE) : decoder.decodeMessage(text),
    );
  }

  writeValue(request: WriteRequest): Promise<WriteOutcome> {
    const { tag, value } = request;
    return this.options.broker.sendCommand(request, () => {
      const topic = tag.options.commandTopic;
      if (!this.isAvailable) throw new DeviceError(ANNOUNCED_OFFLINE);
      if (!topic) throw new DeviceError('This tag has no command topic.');
      if (this.readTopics.has(topic)) {
        throw new DeviceError('A tag reads this command topic, so the command would pass for a reading.');
      }
      return { topic, payload: formatCommandPayload(value, tag.options) };
    });
  }

  async inspectTag(tag: DriverTag): Promise<TestRead> {
    const { broker, device } = this.options;
    const topic = tag.address;
    const lastText = this.readTopics.get(topic)?.lastText;
    if (lastText) return describeMessage(tag, { text: lastText, isRetained: false });

    const nextMessage = this.testReads.waitForMessage(topic);
    const isRefused = (await broker.subscribe([topic])).length > 0;
    if (isRefused) this.testReads.finishWaits(topic);
    const message = await nextMessage;
    const isStillNeeded =
      this.readTopics.has(topic) || topic === device.options.availabilityTopic || this.testReads.hasWaiters();
    if (!isStillNeeded) await broker.unsubscribe([topic]);

    if (message) return describeMessage(tag, message);
    const silenceCause =
      'No message arrived on this topic. Check it, or try again just before the device sends.';
    return { value: null, cause: isRefused ? TOPIC_REFUSED : silenceCause };
  }

  closeConnection(): Promise<void> {
    this.batcher.flushReadings();
    this.testReads.cancelWaits();
    this.options.broker.closeConnection();
    return Promise.resolve();
  }

  private updateAvailability(isAvailable: boolean | undefined): void {
    if (isAvailable === undefined) return;
    this.batcher.flushReadings();
    this.isAvailable = isAvailable;
    this.reportAvailability();
  }

  private reportAvailability(): void {
    if (this.isAvailable) this.options.listener.onOnline();
    else this.options.listener.onOffline(ANNOUNCED_OFFLINE);
  }
}
