import { randomBytes } from 'node:crypto';
import net from 'node:net';
import tls from 'node:tls';
import { ErrorWithSubackPacket, MqttClient } from 'mqtt';
import type { Clock } from '../../runtime/clock.js';
import { splitIntoChunks } from '../../runtime/collections.js';
import {
  DeviceError,
  type DriverDevice,
  type Endpoint,
  type WriteOutcome,
  type WriteRequest,
} from '../driver.js';
import { PendingRequests } from '../network/PendingRequests.js';
import { COMMAND_EXPIRED } from '../network/socketErrors.js';
import { BROKER_CLOSED, BROKER_SILENT, describeBrokerError } from './brokerErrors.js';
import { createTruncatingStream } from './createTruncatingStream.js';
import { MAX_PACKET_BYTES } from './limits.js';
import type { BrokerAddress } from './mqttAddress.js';
import { PacketTruncator } from './PacketTruncator.js';

const RESPONSE_TIMEOUT_MS = 5000;
const SUBSCRIBE_TIMEOUT_MS = 30_000;
const TOPICS_PER_PACKET = 100;
const SUBSCRIPTION_REFUSED = 0x80;
const ROUND_TRIP_TOPIC = 'gaugehouse/round-trip';
const IDLE_CHECK_INTERVAL_MS = 2500;
const MAX_IDLE_CHECK_COUNT = 3;

export interface OutgoingMessage {
  readonly topic: string;
  readonly payload: string | Buffer;
}

type MessageHandler = (topic: string, payload: Buffer, isRetained: boolean) => void;

interface BrokerClientOptions {
  readonly device: DriverDevice;
  readonly address: BrokerAddress;
  readonly endpoint: Endpoint;
  readonly clock: Clock;
}

/** One connection to a broker. It never reconnects, and never holds a message for later. */
export class BrokerClient {
  private readonly socket: net.Socket;
  private readonly client: MqttClient;
  private readonly truncator = new PacketTruncator(MAX_PACKET_BYTES);
  private readonly subscribedTopics = new Set<string>();
  private readonly pendingRequests = new PendingRequests(BROKER_SILENT, (cause) =>
    this.abortConnection(cause),
  );
  private onConnectionLost: ((cause: string) => void) | undefined;
  private closeCause: string | undefined;
  private idleCheckTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: BrokerClientOptions) {
    const { credentials } = options.device;
    this.socket = new net.Socket().on('error', (error) => this.abortConnection(describeBrokerError(error)));
    this.client = new MqttClient(() => createTruncatingStream(this.openStream(), this.truncator), {
      // MQTT 3.1.1 guarantees client ids of up to 23 letters and digits only.
      clientId: `gaugehouse${randomBytes(6).toString('hex')}`,
      username: credentials?.username,
      password: credentials?.password,
      manualConnect: true,
      clean: true,
      reconnectPeriod: 0,
      resubscribe: false,
      queueQoSZero: false,
      // The default logger costs several calls per message even while it is disabled.
      log: () => undefined,
    });
    this.client.on('error', (error) => this.abortConnection(describeBrokerError(error)));
    this.client.on('close', () => this.abortConnection(BROKER_CLOSED));
  }

  async connectToBroker(onMessage: MessageHandler, onConnectionLost: (cause: string) => void): Promise<void> {
    this.client.on('message', (topic, payload, packet) => {
      if (this.closeCause === undefined) onMessage(topic, payload, packet.retain);
    });
    await this.awaitResponse(() => new Promise((resolve) => this.client.once('connect', resolve).connect()));
    this.onConnectionLost = onConnectionLost;
    this.startIdleChecks();
  }

  /** Subscribes to exactly `topics`. Returns those that the broker refused. */
  async replaceSubscriptions(topics: ReadonlySet<string>): Promise<string[]> {
    const removedTopics = [...this.subscribedTopics].filter((topic) => !topics.has(topic));
    await Promise.all(
      splitIntoChunks(removedTopics, TOPICS_PER_PACKET).map((chunk) => this.unsubscribe(chunk)),
    );
    const addedTopics = [...topics].filter((topic) => !this.subscribedTopics.has(topic));
    const chunks = splitIntoChunks(addedTopics, TOPICS_PER_PACKET);
    return (await Promise.all(chunks.map((chunk) => this.subscribe(chunk)))).flat();
  }

  /** The broker sends its retained messages again, also for a topic that is subscribed already. */
  async subscribe(topics: string[]): Promise<string[]> {
    const qos = this.options.device.options.qos ?? 0;
    const returnCodes = await this.awaitSubscriptionResponse(() =>
      this.client.subscribeAsync(topics, { qos }).then(
        () => [],
        (error: unknown) => {
          if (error instanceof ErrorWithSubackPacket && error.packet) return error.packet.granted;
          throw error;
        },
      ),
    );
    const refusedTopics = topics.filter((_, index) => returnCodes[index] === SUBSCRIPTION_REFUSED);
    for (const topic of topics) if (!refusedTopics.includes(topic)) this.subscribedTopics.add(topic);
    return refusedTopics;
  }

  async unsubscribe(topics: string[]): Promise<void> {
    for (const topic of topics) this.subscribedTopics.delete(topic);
    await this.awaitSubscriptionResponse(() => this.client.unsubscribeAsync(topics));
  }

  /** Retained messages follow the acknowledgement of their subscription, and precede any later response. */
  waitForRetainedMessages(): Promise<void> {
    return this.unsubscribe([ROUND_TRIP_TOPIC]);
  }

  /** At QoS 0 and not retained, so that the broker cannot deliver it later. */
  publishMessage({ topic, payload }: OutgoingMessage): void {
    if (this.closeCause === undefined) this.client.publish(topic, payload, { qos: 0, retain: false });
  }

  /**
   * The first round trip keeps the command out of the buffers of a stalled connection, and the second shows
   * that the broker took it. `encodeCommand` runs in between, and throws a DeviceError to refuse.
   */
  async sendCommand(
    { deadlineMs, onSent }: WriteRequest,
    encodeCommand: () => OutgoingMessage,
  ): Promise<WriteOutcome> {
    let isPublished = false;
    try {
      await this.completeRoundTrip();
      if (this.options.clock.getTimeMs() >= deadlineMs) {
        return { status: 'refused', cause: COMMAND_EXPIRED };
      }
      const message = encodeCommand();
      onSent?.();
      this.publishMessage(message);
      isPublished = true;
      await this.completeRoundTrip();
      return { status: 'accepted' };
    } catch (error) {
      const cause = error instanceof DeviceError ? error.message : BROKER_CLOSED;
      return { status: isPublished ? 'unknown' : 'refused', cause };
    }
  }

  closeConnection(): void {
    this.onConnectionLost = undefined;
    this.abortConnection('The connection was closed.');
  }

  /** Resolves once the broker has handled every earlier packet. Unlike a ping, UNSUBSCRIBE has a packet id. */
  private async completeRoundTrip(): Promise<void> {
    await this.awaitResponse(() => this.client.unsubscribeAsync(ROUND_TRIP_TOPIC));
  }

  private openStream(): net.Socket {
    const { device, address, endpoint } = this.options;
    this.socket.connect(endpoint).setNoDelay();
    if (!address.isTls) return this.socket;
    // The socket goes to the address that passed the allowlist; the certificate must match the configured name.
    const stream = tls.connect({
      socket: this.socket,
      host: address.host,
      servername: net.isIP(address.host) ? undefined : address.host,
      ca: device.options.caCertificate || undefined,
      rejectUnauthorized: true,
    });
    return stream.on('error', (error: Error) => this.abortConnection(describeBrokerError(error)));
  }

  /** Counts received bytes, since under load a ping's response waits behind the backlog of messages. */
  private startIdleChecks(): void {
    let lastByteCount = 0;
    let idleCheckCount = 0;
    const hasDiscardedBytes = this.createDiscardCheck();
    this.idleCheckTimer = setInterval(() => {
      // An oversized message can outlast the keep-alive interval, after which either end would disconnect.
      if (hasDiscardedBytes()) {
        this.client.sendPing();
        this.client.reschedulePing(true);
      }
      idleCheckCount = this.socket.bytesRead === lastByteCount ? idleCheckCount + 1 : 0;
      lastByteCount = this.socket.bytesRead;
      if (idleCheckCount === 1) this.client.sendPing();
      if (idleCheckCount === MAX_IDLE_CHECK_COUNT) this.abortConnection(BROKER_SILENT);
    }, IDLE_CHECK_INTERVAL_MS);
  }

  /** Each call of the result tells whether part of an oversized message has arrived since the previous one. */
  private createDiscardCheck(): () => boolean {
    let lastByteCount = this.truncator.discardedByteCount;
    return () => {
      const previousByteCount = lastByteCount;
      lastByteCount = this.truncator.discardedByteCount;
      return lastByteCount > previousByteCount;
    };
  }

  /** Extends the timeout during an oversized retained message, which the broker would resend after a reconnection. */
  private awaitSubscriptionResponse<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return this.awaitResponse(sendRequest, SUBSCRIBE_TIMEOUT_MS, this.createDiscardCheck());
  }

  /** Rejects with a DeviceError if the connection ends first. A timeout ends the connection. */
  private async awaitResponse<Result>(
    sendRequest: () => Promise<Result>,
    timeoutMs = RESPONSE_TIMEOUT_MS,
    isExtended?: () => boolean,
  ): Promise<Result> {
    if (this.closeCause !== undefined) throw new DeviceError(this.closeCause);
    try {
      return await this.pendingRequests.awaitResponse(sendRequest(), timeoutMs, isExtended);
    } catch {
      throw new DeviceError(this.closeCause ?? BROKER_CLOSED);
    }
  }

  private abortConnection(cause: string): void {
    if (this.closeCause !== undefined) return;
    this.closeCause = cause;
    clearInterval(this.idleCheckTimer);
    // After an orderly close, the kernel would go on retransmitting an unacknowledged command.
    if (this.socket.readyState === 'open') this.socket.resetAndDestroy();
    else this.socket.destroy();
    this.client.end(true);
    this.pendingRequests.rejectRequests(cause);
    this.onConnectionLost?.(cause);
  }
}
