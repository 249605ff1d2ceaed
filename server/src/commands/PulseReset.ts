import { randomUUID } from 'node:crypto';
import { hasSameDeviceSource, hasSameTagSource } from '../plant/tagSource.js';
import type { CancelTimer } from '../runtime/clock.js';
import type { ServerEventPayloads } from '../serverEvents.js';
import type { TagValue } from '../telemetry/readingSchemas.js';
import type { CommandDependencies } from './commandDependencies.js';
import type { PulseTarget } from './pulseQueries.js';
import type { ValueWatcher } from './ValueWatcher.js';

const CONFIRMATION_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 1000;

interface PulseResetOptions extends CommandDependencies {
  valueWatcher: ValueWatcher;
  onFinished(): void;
}

/** Writes false until the device confirms it, under a critical alarm from the first attempt that fails. */
export class PulseReset {
  private readonly writeId = randomUUID();
  private isAwaitingValue = false;
  private isLatestValueFalse = false;
  private isAlarmRaised = false;
  private isClosed = false;
  private pendingWrite: Promise<void> | undefined;
  private cancelTimer: CancelTimer | undefined;
  private unwatchTag: (() => void) | undefined;

  constructor(
    private readonly target: PulseTarget,
    private readonly options: PulseResetOptions,
  ) {}

  start(delayMs: number): void {
    if (this.isClosed) return;
    const { clock, valueWatcher } = this.options;
    this.unwatchTag = valueWatcher.watchTag(this.target.tag.id, (value) => this.handleValue(value));
    this.cancelTimer = clock.setTimer(delayMs, () => this.beginAttempt());
  }

  /** Cuts a running pulse short, so that a shutdown does not leave the bit set. */
  async stop(): Promise<void> {
    this.cancelTimer?.();
    await (this.pendingWrite ?? this.attemptReset());
    this.close();
  }

  hasRaisedAlarm(): boolean {
    return this.isAlarmRaised;
  }

  handleReport({ commandId, deviceId, state }: ServerEventPayloads['commandReported']): void {
    const isOwnWrite = commandId === this.writeId && deviceId === this.target.tag.deviceId;
    if (isOwnWrite && state === 'applied') this.finishReset();
  }

  private beginAttempt(): void {
    this.pendingWrite = this.attemptReset().finally(() => (this.pendingWrite = undefined));
  }

  private async attemptReset(): Promise<void> {
    const { catalog, clock, supervisor } = this.options;
    const { tag, device } = this.target;
    const currentDevice = catalog.getDevice(tag.deviceId);
    if (!currentDevice) return this.abandonReset();
    if (!hasSameDeviceSource(device, currentDevice)) {
      // The device now names another controller, which must not receive the write. A reading of false ends this.
      this.isAwaitingValue = true;
      return catalog.getTag(tag.id) ? this.retryAfter(CONFIRMATION_TIMEOUT_MS) : this.abandonReset();
    }

    const deadlineMs = clock.getTimeMs() + CONFIRMATION_TIMEOUT_MS;
    const discardEarlierValue = (): void => {
      this.isLatestValueFalse = false;
    };
    discardEarlierValue();
    const outcome = await supervisor.writeValue({
      commandId: this.writeId,
      tag,
      value: false,
      deadlineMs,
      onSent: discardEarlierValue,
    });
    if (this.isClosed) return;
    if (outcome.status !== 'refused') this.isAwaitingValue = true;
    if (outcome.status !== 'accepted') return this.retryAfter(RETRY_DELAY_MS);
    // No reading can confirm an address that the tag no longer reads.
    if (this.isLatestValueFalse || !this.isTagSourceUnchanged()) return this.finishReset();
    this.cancelTimer = clock.setTimer(deadlineMs - clock.getTimeMs(), () => this.retryAfter(RETRY_DELAY_MS));
  }

  private isTagSourceUnchanged(): boolean {
    const currentTag = this.options.catalog.getTag(this.target.tag.id);
    return currentTag !== undefined && hasSameTagSource(this.target.tag, currentTag);
  }

  private raiseAlarm(): void {
    this.isAlarmRaised = true;
    this.options.alarms.raisePulseResetAlarm(this.target.tag);
  }

  /** A deletion that was being committed when the pulse began leaves no device to write to. */
  private abandonReset(): void {
    if (!this.isAlarmRaised) this.raiseAlarm();
    this.finishReset();
  }

  private retryAfter(delayMs: number): void {
    this.raiseAlarm();
    this.cancelTimer = this.options.clock.setTimer(delayMs, () => this.beginAttempt());
  }

  private handleValue(value: TagValue): void {
    this.isLatestValueFalse = value === false;
    if (this.isLatestValueFalse && this.isAwaitingValue) this.finishReset();
  }

  private finishReset(): void {
    if (this.isClosed) return;
    this.close();
    this.options.alarms.clearPulseResetAlarm(this.target.tag);
    this.options.onFinished();
  }

  private close(): void {
    this.isClosed = true;
    this.cancelTimer?.();
    this.unwatchTag?.();
  }
}
