import type { CancelTimer } from '../../runtime/clock.js';
import type { DriverReading } from '../../telemetry/reading.js';
import {
  type DeviceConnection,
  DeviceError,
  type DeviceListener,
  type DriverContext,
  type DriverDevice,
  type DriverTag,
  type WriteOutcome,
  type WriteRequest,
} from '../driver.js';
import { DEFAULT_POLL_INTERVAL_MS } from '../driverOptions.js';
import type { TestRead } from '../inspectionSchemas.js';
import { COMMAND_EXPIRED, CONNECTION_CLOSED, NO_RESPONSE_CAUSE } from '../network/socketErrors.js';
import { createBadReading } from '../values/decodeValue.js';
import type { DeviceLink } from './DeviceLink.js';
import type { PolledProtocol, ReadBlock } from './PolledProtocol.js';
import { ReadPlan } from './ReadPlan.js';
import { isRefusal, isUnanswered, RequestError } from './RequestError.js';
import type { RequestPriority } from './RequestQueue.js';

const OFFLINE_FAILED_POLL_COUNT = 3;
/** Each attempt on a silent device holds up the others on its link for a whole timeout. */
const OFFLINE_RETRY_DELAY_MS = 5000;
const ADDRESS_IGNORED = 'The device answers other requests, but not the one for this address.';

interface PolledConnectionDependencies<Session> extends Pick<DriverContext, 'clock' | 'logger'> {
  readonly protocol: PolledProtocol<Session>;
  readonly link: DeviceLink<Session>;
  readonly device: DriverDevice;
  readonly listener: DeviceListener;
}

/** Polls and writes one device over a link that other devices may share. */
export class PolledConnection<Session> implements DeviceConnection {
  private readonly releaseLink: () => void;
  private plan: ReadPlan<Session> | undefined;
  private cancelPollTimer: CancelTimer | undefined;
  private consecutiveFailureCount = 0;
  private lastResponseTimeMs = 0;
  private readInFlight: { hasResponse: boolean } | undefined;
  private isClosed = false;

  constructor(private readonly dependencies: PolledConnectionDependencies<Session>) {
    this.releaseLink = dependencies.link.acquireLink((cause) => {
      this.stopPolling();
      dependencies.listener.onConnectionLost(cause);
    });
  }

  streamReadings(tags: readonly DriverTag[]): Promise<void> {
    if (!this.isClosed) this.startPlan(tags);
    return Promise.resolve();
  }

  async writeValue({ tag, value, deadlineMs, onSent }: WriteRequest): Promise<WriteOutcome> {
    const { link, protocol, device, clock } = this.dependencies;
    const { readInFlight } = this;
    const assertSendable = (): void => {
      if (this.isClosed) throw new RequestError('undelivered', CONNECTION_CLOSED);
      // The write was queued behind a read of this device that then went unanswered: an outage has begun.
      if (readInFlight && !readInFlight.hasResponse) throw new RequestError('undelivered', NO_RESPONSE_CAUSE);
      if (clock.getTimeMs() > deadlineMs) throw new RequestError('undelivered', COMMAND_EXPIRED);
    };

    let outcome: WriteOutcome = { status: 'accepted' };
    try {
      await link.runRequest('write', async (session) => {
        assertSendable();
        await protocol.writeTag(session, device, { tag, value, assertSendable });
      });
    } catch (error) {
      const { failure, message: cause } = error as RequestError;
      if (failure !== 'unanswered') return { status: 'refused', cause };
      outcome = { status: 'unknown', cause };
    }
    onSent?.();
    void this.readBack(tag);
    return outcome;
  }

  async inspectTag(tag: DriverTag): Promise<TestRead> {
    const { link, protocol, device } = this.dependencies;
    try {
      return await link.runRequest('interactive', (session) => protocol.inspectTag(session, device, tag));
    } catch (error) {
      return { value: null, cause: (error as RequestError).message };
    }
  }

  closeConnection(): Promise<void> {
    this.stopPolling();
    this.releaseLink();
    return Promise.resolve();
  }

  private stopPolling(): void {
    this.isClosed = true;
    this.plan = undefined;
    this.cancelPollTimer?.();
  }

  private startPlan(tags: readonly DriverTag[]): void {
    const { protocol, device, clock } = this.dependencies;
    this.cancelPollTimer?.();
    this.plan = new ReadPlan(tags, (blockTags) => protocol.planReads(device, blockTags), clock.getTimeMs());
    void this.runPoll(this.plan);
  }

  private async runPoll(plan: ReadPlan<Session>): Promise<void> {
    const { device, clock } = this.dependencies;
    const intervalMs = device.options.pollIntervalMs ?? DEFAULT_POLL_INTERVAL_MS;
    const startTimeMs = clock.getTimeMs();
    let delayMs: number;
    try {
      await this.pollBlocks(plan);
      await this.pollExcludedTags(plan);
      const elapsedMs = Math.max(0, clock.getTimeMs() - startTimeMs);
      delayMs = Math.max(0, intervalMs - elapsedMs);
    } catch (error) {
      if (plan === this.plan) this.recordFailedPoll(error);
      delayMs = this.isOffline() ? OFFLINE_RETRY_DELAY_MS : Math.min(intervalMs, OFFLINE_RETRY_DELAY_MS);
    }

    if (plan !== this.plan) return;
    this.cancelPollTimer = clock.setTimer(delayMs, () => {
      if (plan.isDueForReplan(clock.getTimeMs())) this.startPlan(plan.tags);
      else void this.runPoll(plan);
    });
  }

  private async pollBlocks(plan: ReadPlan<Session>): Promise<void> {
    const { protocol, device } = this.dependencies;
    const blocks = plan.listBlocks();
    if (blocks.length === 0) await this.probeDevice(plan, (session) => protocol.probeDevice(session, device));
    for (const block of blocks) {
      try {
        const probe = this.isAnswering()
          ? undefined
          : plan.createProbe(block, this.consecutiveFailureCount - 1);
        if (probe) await this.probeDevice(plan, (session) => probe.readTags(session));
        await this.readBlock(plan, block, 'poll');
      } catch (error) {
        plan.moveBlockLast(block);
        throw error;
      }
    }
  }

  /** Keeps their readings bad, with the cause, and now and then tries one again. */
  private async pollExcludedTags(plan: ReadPlan<Session>): Promise<void> {
    const { clock, logger, listener } = this.dependencies;
    const readings = plan.listExcludedTags().map((tag) => createBadReading(tag.id, ADDRESS_IGNORED));
    if (plan === this.plan && readings.length > 0) listener.onReadings(readings);
    const block = plan.takeRetry(clock.getTimeMs());
    if (!block) return;
    await this.readBlock(plan, block, 'poll').catch((error: unknown) =>
      logger.debug({ err: error, tagId: block.tags[0]?.id }, 'The device still ignores an address'),
    );
  }

  private async probeDevice(
    plan: ReadPlan<Session>,
    sendRequest: (session: Session) => Promise<unknown>,
  ): Promise<void> {
    if (plan !== this.plan) return;
    await this.runRead({ priority: 'poll', wasIgnored: false }, sendRequest).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    this.reportResponse(plan, []);
  }

  private async readBlock(
    plan: ReadPlan<Session>,
    block: ReadBlock<Session>,
    priority: RequestPriority,
  ): Promise<void> {
    if (plan !== this.plan || !plan.hasBlock(block)) return;
    let readings: DriverReading[];
    try {
      const wasIgnored = plan.wasIgnored(block);
      readings = await this.runRead({ priority, wasIgnored }, (session) => this.readTags(session, block));
    } catch (error) {
      // Some devices ignore a request for a bad address, instead of refusing it.
      if (priority === 'poll' && isUnanswered(error) && this.isAnswering()) plan.recordIgnoredRequest(block);
      if (!isRefusal(error)) throw error;
      if (block.tags.length > 1) {
        for (const part of plan.splitBlock(block)) await this.readBlock(plan, part, priority);
        return;
      }
      readings = block.tags.map((tag) => createBadReading(tag.id, error.message));
    }
    plan.recordResponse(block);
    this.reportResponse(plan, readings);
  }

  private async readTags(session: Session, block: ReadBlock<Session>): Promise<DriverReading[]> {
    const requestedAtMs = this.dependencies.clock.getTimeMs();
    // The spread goes last, because in Node 20 adding a property after a leading spread is ten times slower.
    return (await block.readTags(session)).map((reading) => ({ requestedAtMs, ...reading }));
  }

  private async runRead<Result>(
    { priority, wasIgnored }: { priority: RequestPriority; wasIgnored: boolean },
    sendRequest: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const { link } = this.dependencies;
    const read = { hasResponse: false };
    const sendRead = async (session: Session): Promise<Result> => {
      // That an answering device ignores the same request again is no sign of an outage.
      if (!wasIgnored || !this.isAnswering()) this.readInFlight = read;
      try {
        return await sendRequest(session);
      } finally {
        read.hasResponse = true;
      }
    };
    const isRetry = priority === 'poll' && !this.isAnswering();
    try {
      return await (isRetry
        ? link.runRetry(sendRead)
        : link.runRequest(priority, sendRead, this.lastResponseTimeMs));
    } finally {
      if (this.readInFlight === read) this.readInFlight = undefined;
    }
  }

  private async readBack({ id, options }: DriverTag): Promise<void> {
    const { plan } = this;
    if (!plan) return;
    const blocks = plan
      .listBlocks()
      .filter((block) => block.tags.some((tag) => tag.id === id || tag.id === options.feedbackTagId));
    try {
      for (const block of blocks) await this.readBlock(plan, block, 'interactive');
    } catch (error) {
      this.dependencies.logger.debug({ err: error, tagId: id }, 'Read-back failed; the next poll repeats it');
    }
  }

  private reportResponse(plan: ReadPlan<Session>, readings: readonly DriverReading[]): void {
    if (plan !== this.plan) return;
    this.consecutiveFailureCount = 0;
    this.lastResponseTimeMs = performance.now();
    this.dependencies.listener.onOnline();
    if (readings.length > 0) this.dependencies.listener.onReadings(readings);
  }

  private recordFailedPoll(error: unknown): void {
    const { device, listener, logger } = this.dependencies;
    if (!(error instanceof DeviceError)) logger.error({ err: error, deviceId: device.id }, 'Poll threw');
    this.consecutiveFailureCount += 1;
    if (this.isOffline())
      listener.onOffline(error instanceof DeviceError ? error.message : NO_RESPONSE_CAUSE);
  }

  private isAnswering(): boolean {
    return this.consecutiveFailureCount === 0;
  }

  private isOffline(): boolean {
    return this.consecutiveFailureCount >= OFFLINE_FAILED_POLL_COUNT;
  }
}
