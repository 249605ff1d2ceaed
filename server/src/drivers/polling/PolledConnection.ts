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
import { isRefusal, RequestError } from './RequestError.js';
import type { RequestPriority } from './RequestQueue.js';

const OFFLINE_FAILED_POLL_COUNT = 3;
/** Each attempt on a silent device holds up the others on its link for a whole timeout. */
const OFFLINE_RETRY_DELAY_MS = 5000;
/** Blocks that were split are joined again this often, in case the refusal was temporary. */
const REPLAN_INTERVAL_MS = 300_000;

interface PolledConnectionDependencies<Session> extends Pick<DriverContext, 'clock' | 'logger'> {
  readonly protocol: PolledProtocol<Session>;
  readonly link: DeviceLink<Session>;
  readonly device: DriverDevice;
  readonly listener: DeviceListener;
}

/** One list of tags. It is replaced, not edited, so that a response to an earlier list can be identified. */
interface ReadPlan<Session> {
  readonly tags: readonly DriverTag[];
  readonly createdAtMs: number;
  /** In polling order. */
  readonly blocks: Set<ReadBlock<Session>>;
}

/** Polls and writes one device over a link that other devices may share. */
export class PolledConnection<Session> implements DeviceConnection {
  private readonly releaseLink: () => void;
  private plan: ReadPlan<Session> | undefined;
  private cancelPollTimer: CancelTimer | undefined;
  private consecutiveFailureCount = 0;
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
    this.plan = { tags, createdAtMs: clock.getTimeMs(), blocks: new Set(protocol.planReads(device, tags)) };
    void this.runPoll(this.plan);
  }

  private async runPoll(plan: ReadPlan<Session>): Promise<void> {
    const { device, clock } = this.dependencies;
    const intervalMs = device.options.pollIntervalMs ?? DEFAULT_POLL_INTERVAL_MS;
    const startTimeMs = clock.getTimeMs();
    let delayMs: number;
    try {
      if (plan.blocks.size === 0) await this.probeDevice(plan);
      for (const block of [...plan.blocks]) await this.readBlock(plan, block, 'poll');
      const elapsedMs = Math.max(0, clock.getTimeMs() - startTimeMs);
      delayMs = Math.max(0, intervalMs - elapsedMs);
    } catch (error) {
      if (plan === this.plan) this.recordFailedPoll(error);
      delayMs = this.isOffline() ? OFFLINE_RETRY_DELAY_MS : Math.min(intervalMs, OFFLINE_RETRY_DELAY_MS);
    }

    if (plan !== this.plan) return;
    this.cancelPollTimer = clock.setTimer(delayMs, () => {
      if (clock.getTimeMs() - plan.createdAtMs > REPLAN_INTERVAL_MS) this.startPlan(plan.tags);
      else void this.runPoll(plan);
    });
  }

  private async probeDevice(plan: ReadPlan<Session>): Promise<void> {
    const { protocol, device } = this.dependencies;
    await this.runRead('poll', (session) => protocol.probeDevice(session, device)).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    this.reportResponse(plan, []);
  }

  private async readBlock(
    plan: ReadPlan<Session>,
    block: ReadBlock<Session>,
    priority: RequestPriority,
  ): Promise<void> {
    if (plan !== this.plan || !plan.blocks.has(block)) return;
    try {
      this.reportResponse(plan, await this.runRead(priority, (session) => this.readTags(session, block)));
    } catch (error) {
      if (!isRefusal(error)) {
        // Some devices ignore a request for a bad address. Moved last, that block cannot starve the others.
        if (plan.blocks.delete(block)) plan.blocks.add(block);
        throw error;
      }
      if (block.tags.length > 1) return this.splitBlock(plan, block, priority);
      const readings = block.tags.map((tag) => createBadReading(tag.id, error.message));
      this.reportResponse(plan, readings);
    }
  }

  private async readTags(session: Session, block: ReadBlock<Session>): Promise<DriverReading[]> {
    const requestedAtMs = this.dependencies.clock.getTimeMs();
    return (await block.readTags(session)).map((reading) => ({ ...reading, requestedAtMs }));
  }

  /** Bisects a refused block, until the bad address is in a request of its own. */
  private async splitBlock(
    plan: ReadPlan<Session>,
    block: ReadBlock<Session>,
    priority: RequestPriority,
  ): Promise<void> {
    if (!plan.blocks.delete(block)) return;
    const { protocol, device } = this.dependencies;
    const middleIndex = Math.floor(block.tags.length / 2);
    const halves = [block.tags.slice(0, middleIndex), block.tags.slice(middleIndex)];
    const parts = halves.flatMap((tags) => protocol.planReads(device, tags));
    for (const part of parts) plan.blocks.add(part);
    for (const part of parts) await this.readBlock(plan, part, priority);
  }

  private async runRead<Result>(
    priority: RequestPriority,
    sendRequest: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const { link } = this.dependencies;
    const read = { hasResponse: false };
    const sendRead = async (session: Session): Promise<Result> => {
      this.readInFlight = read;
      try {
        return await sendRequest(session);
      } finally {
        read.hasResponse = true;
      }
    };
    const isRetry = priority === 'poll' && this.consecutiveFailureCount > 0;
    try {
      return await (isRetry ? link.runRetry(sendRead) : link.runRequest(priority, sendRead));
    } finally {
      if (this.readInFlight === read) this.readInFlight = undefined;
    }
  }

  private async readBack({ id, options }: DriverTag): Promise<void> {
    const { plan } = this;
    if (!plan) return;
    const blocks = [...plan.blocks].filter((block) =>
      block.tags.some((tag) => tag.id === id || tag.id === options.feedbackTagId),
    );
    try {
      for (const block of blocks) await this.readBlock(plan, block, 'interactive');
    } catch (error) {
      this.dependencies.logger.debug({ err: error, tagId: id }, 'Read-back failed; the next poll repeats it');
    }
  }

  private reportResponse(plan: ReadPlan<Session>, readings: readonly DriverReading[]): void {
    if (plan !== this.plan) return;
    this.consecutiveFailureCount = 0;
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

  private isOffline(): boolean {
    return this.consecutiveFailureCount >= OFFLINE_FAILED_POLL_COUNT;
  }
}
