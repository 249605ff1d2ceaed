import type { DriverReading } from '../../../telemetry/reading.js';
import {
  type DeviceConnection,
  DeviceError,
  type DriverTag,
  type WriteOutcome,
  type WriteRequest,
} from '../../driver.js';
import type { TestRead } from '../../inspectionSchemas.js';
import { ReadingBatcher } from '../../ReadingBatcher.js';
import { createBadReading } from '../../values/decodeValue.js';
import { UnchangedValues } from '../../values/UnchangedValues.js';
import type { OutgoingMessage } from '../BrokerClient.js';
import { parseTimeField } from '../json/fieldValues.js';
import { MAX_PAYLOAD_BYTES, PAYLOAD_TOO_LARGE } from '../limits.js';
import { MessageWaiters } from '../MessageWaiters.js';
import type { MqttConnectionOptions } from '../MqttConnection.js';
import { describeMetrics, UNKNOWN_METRIC } from './describeMetrics.js';
import { MetricTable } from './MetricTable.js';
import { BOOLEAN_DATATYPE, encodeMetricValue } from './metricValues.js';
import { RebirthScheduler } from './RebirthScheduler.js';
import { decodePayload, encodePayload, type Metric, type Payload } from './sparkplugPayload.js';
import { formatTopic, listSubscriptionTopics, parseTopic, type SparkplugIds } from './sparkplugTopics.js';

const SEQUENCE_MODULUS = 256;
const BIRTH_WAIT_KEY = 'birth';
const REBIRTH_METRIC = { name: 'Node Control/Rebirth', datatype: BOOLEAN_DATATYPE, booleanValue: true };
const NO_BIRTH = 'The device hasn’t announced itself. Check that it is on, and its Sparkplug IDs.';

function getSessionNumber({ metrics }: Payload): string | undefined {
  const metric = metrics.find(({ name }) => name === 'bdSeq');
  return metric?.longValue ?? metric?.intValue?.toString();
}

/** A Sparkplug B edge node, or one of its devices. */
export class SparkplugConnection implements DeviceConnection {
  private tags: readonly DriverTag[] = [];
  /** Undefined before the birth, after a death and after a lost message, when aliases cannot be trusted. */
  private metricTable: MetricTable | undefined;
  private expectedSequence: number | undefined;
  private sessionNumber: string | undefined;
  private offlineCause = NO_BIRTH;
  private readonly rebirths: RebirthScheduler;
  private readonly unchangedValues = new UnchangedValues();
  private readonly batcher: ReadingBatcher;
  private readonly testReads: MessageWaiters<MetricTable>;

  constructor(
    private readonly options: MqttConnectionOptions,
    private readonly ids: SparkplugIds,
  ) {
    this.batcher = new ReadingBatcher((readings) => options.listener.onReadings(readings));
    this.testReads = new MessageWaiters(options.clock);
    this.rebirths = new RebirthScheduler(options.clock, {
      sendRequest: () => options.broker.publishMessage(this.createCommand(REBIRTH_METRIC, undefined)),
      onBirthTimeout: () => {
        if (!this.metricTable) options.listener.onOffline(this.offlineCause);
      },
    });
  }

  async streamReadings(tags: readonly DriverTag[]): Promise<void> {
    this.tags = tags;
    this.unchangedValues.clearReadings();
    if (this.metricTable) this.bindTags(this.metricTable);
    // A new tag's value may never change, so only a birth message gives its first reading.
    await this.requestBirth();
  }

  handleMessage(topic: string, bytes: Buffer, isRetained: boolean): void {
    if (isRetained) return;
    const isTooLarge = bytes.length > MAX_PAYLOAD_BYTES;
    const payload = isTooLarge ? undefined : decodePayload(bytes);
    if (!payload)
      return this.handleLostMessage(
        isTooLarge ? PAYLOAD_TOO_LARGE : 'The device’s messages aren’t Sparkplug B.',
      );

    const { messageType, deviceId } = parseTopic(topic);
    if (messageType === 'NDEATH') return this.handleNodeDeath(payload);
    if (messageType === 'NBIRTH') this.startSession(payload);
    const isInSequence =
      messageType === 'NBIRTH' || payload.seq === undefined || Number(payload.seq) === this.expectedSequence;
    this.expectedSequence = (Number(payload.seq) + 1) % SEQUENCE_MODULUS;

    const isOwnMessage = deviceId === this.ids.deviceId;
    if (isOwnMessage && messageType === 'DDEATH')
      this.handleDeath('The edge node has lost its connection to the device.');
    else if (isOwnMessage && messageType?.endsWith('BIRTH')) this.handleBirth(payload);
    else if (!isInSequence) this.handleLostMessage();
    else if (isOwnMessage) this.handleData(payload);
  }

  writeValue(request: WriteRequest): Promise<WriteOutcome> {
    const { tag, value } = request;
    return this.options.broker.sendCommand(request, () => {
      if (!this.metricTable) throw new DeviceError(this.offlineCause);
      const declaration = this.metricTable.entriesByName.get(tag.address)?.declaration;
      if (!declaration) throw new DeviceError(UNKNOWN_METRIC);
      const { name, alias, datatype } = declaration;
      const metric = {
        ...(alias === undefined ? { name } : { alias }),
        ...encodeMetricValue(tag, value, datatype),
      };
      return this.createCommand(metric, this.ids.deviceId);
    });
  }

  async inspectTag(tag: DriverTag): Promise<TestRead> {
    if (this.metricTable) return describeMetrics(tag, this.metricTable);
    const nextBirth = this.testReads.waitForMessage(BIRTH_WAIT_KEY);
    await this.requestBirth();
    const metricTable = await nextBirth;
    return metricTable ? describeMetrics(tag, metricTable) : { value: null, cause: this.offlineCause };
  }

  closeConnection(): Promise<void> {
    this.batcher.flushReadings();
    this.rebirths.cancelTimers();
    this.testReads.cancelWaits();
    this.options.broker.closeConnection();
    return Promise.resolve();
  }

  private async requestBirth(): Promise<void> {
    const refusedTopics = await this.options.broker.replaceSubscriptions(
      new Set(listSubscriptionTopics(this.ids)),
    );
    if (refusedTopics.length > 0)
      throw new DeviceError(`The broker doesn’t let this user read ${refusedTopics[0]}.`);
    this.rebirths.requestRebirth();
  }

  private startSession(nodeBirth: Payload): void {
    this.sessionNumber = getSessionNumber(nodeBirth);
    this.discardBirth();
    // The births of the node's devices follow without a request.
    this.rebirths.expectBirth();
  }

  private handleBirth(payload: Payload): void {
    this.discardBirth();
    this.rebirths.cancelTimers();
    const metricTable = new MetricTable(payload.metrics);
    this.metricTable = metricTable;
    this.offlineCause = NO_BIRTH;
    this.bindTags(metricTable);
    // A birth metric's own timestamp is that of its last change, which can be days old.
    const timeMs = parseTimeField(payload.timestamp);
    for (const { declaration, decoders } of metricTable.entriesByName.values()) {
      for (const decodeMetric of decoders) this.reportCurrentReading(decodeMetric(declaration, timeMs));
    }
    this.options.listener.onOnline();
    this.testReads.finishWaits(BIRTH_WAIT_KEY, metricTable);
  }

  private bindTags(metricTable: MetricTable): void {
    for (const tag of metricTable.bindTags(this.tags))
      this.reportCurrentReading(createBadReading(tag.id, UNKNOWN_METRIC));
  }

  private handleData({ metrics, timestamp }: Payload): void {
    const { metricTable } = this;
    if (!metricTable) return this.rebirths.requestRebirth();
    for (const metric of metrics) {
      const entry = metricTable.findEntry(metric);
      if (!entry) return this.handleLostMessage();
      if (!metric.isHistorical) entry.latest = metric;
      for (const decodeMetric of entry.decoders) {
        const reading = decodeMetric(metric, parseTimeField(metric.timestamp ?? timestamp));
        if (metric.isHistorical) this.batcher.addReading(reading);
        else this.reportCurrentReading(reading);
      }
    }
    // The sequence has no gap, so every metric that this message omits is unchanged.
    this.batcher.addReadings(this.unchangedValues.confirmReadings(this.options.clock.getTimeMs()));
    this.options.listener.onOnline();
  }

  private handleNodeDeath(payload: Payload): void {
    const sessionNumber = getSessionNumber(payload);
    // The last will of an earlier session can arrive after the node has reconnected.
    const isKnownPair = sessionNumber !== undefined && this.sessionNumber !== undefined;
    if (isKnownPair && sessionNumber !== this.sessionNumber) return;
    this.handleDeath('The edge node has lost its connection to the broker.');
  }

  private handleDeath(cause: string): void {
    this.discardBirth();
    this.offlineCause = cause;
    this.options.listener.onOffline(cause);
  }

  private handleLostMessage(offlineCause = this.offlineCause): void {
    this.offlineCause = offlineCause;
    this.discardBirth();
    this.rebirths.requestRebirth();
  }

  private discardBirth(): void {
    this.batcher.flushReadings();
    this.metricTable = undefined;
    this.unchangedValues.clearReadings();
  }

  private reportCurrentReading(reading: DriverReading): void {
    this.unchangedValues.recordReading(reading, this.options.clock.getTimeMs());
    this.batcher.addReading(reading);
  }

  private createCommand(metric: Metric, deviceId: string | undefined): OutgoingMessage {
    const timestamp = String(this.options.clock.getTimeMs());
    return {
      topic: formatTopic(this.ids, deviceId === undefined ? 'NCMD' : 'DCMD', deviceId),
      payload: encodePayload({ timestamp, metrics: [{ ...metric, timestamp }] }),
    };
  }
}
