import type { WriteOutcome } from '../drivers/driver.js';
import type { CancelTimer, Clock } from '../runtime/clock.js';
import type { ServerEventPayloads } from '../serverEvents.js';
import type { TagValue } from '../telemetry/readingSchemas.js';
import { isMatchingValue } from './commandRules.js';
import type { Command } from './commandSchemas.js';
import { type CommandSignal, isOpenCommand, transitionCommand } from './commandTransitions.js';
import type { ValueWatcher } from './ValueWatcher.js';

const LATE_CONFIRMATION_WINDOW_MS = 5 * 60_000;
const TIMER_JITTER_MS = 20;

interface TrackingOptions {
  readonly clock: Clock;
  readonly valueWatcher: ValueWatcher;
  /** The tag whose value confirms the command: its feedback tag, or else its own. */
  readonly confirmingTagId: string;
  onChanged(command: Command): void;
  /** Nothing can change the command any more. */
  onClosed(): void;
}

/** Turns the write's outcome, readings, gateway reports and time into the transitions of one command. */
export class TrackedCommand {
  /** Undefined until the write has left the server. */
  private sentAtMs: number | undefined;
  private hasOutcome = false;
  private hasMatchingValue = false;
  private timeoutReason = 'The device did not confirm it within 15 s.';
  private isClosed = false;
  private cancelTimer: CancelTimer | undefined;
  private unwatchTag: (() => void) | undefined;

  constructor(
    private command: Command,
    private readonly options: TrackingOptions,
  ) {}

  getCommand(): Command {
    return this.command;
  }

  start(): void {
    const { clock, valueWatcher, confirmingTagId } = this.options;
    this.unwatchTag = valueWatcher.watchTag(confirmingTagId, (value, takenAtMs) =>
      this.handleValue(value, takenAtMs),
    );
    this.cancelTimer = clock.setTimer(this.getRemainingTimeMs(), () => this.timeOut(this.timeoutReason));
  }

  close(): void {
    this.isClosed = true;
    this.cancelTimer?.();
    this.stopWatching();
    this.options.onClosed();
  }

  /** From now on no reading confirms the command. A gateway report still does. */
  stopWatching(): void {
    this.unwatchTag?.();
    this.hasMatchingValue = false;
  }

  /** Only a value taken from now on can confirm the command. */
  markSent(): void {
    this.sentAtMs ??= this.options.clock.getTimeMs();
  }

  /** For a command that an earlier instance left open. */
  timeOutAfterRestart(): void {
    if (this.command.state === 'acknowledged') this.handleWriteOutcome({ status: 'accepted' });
    this.timeOut('The server restarted before the device confirmed it.');
  }

  handleWriteOutcome(outcome: WriteOutcome): void {
    if (outcome.status === 'refused') {
      this.stopWatching();
      // A driver abandons an undelivered write at the timeout, and its timer may fire just before this one's.
      const isDue = this.getRemainingTimeMs() <= TIMER_JITTER_MS;
      this.applySignal({ type: isDue ? 'timeout' : 'refused', reason: outcome.cause });
      return;
    }
    this.markSent();
    this.hasOutcome = true;
    if (outcome.status === 'unknown') this.timeoutReason = outcome.cause;
    else this.applySignal({ type: 'accepted' });
    // The device's only echo may have arrived before the outcome.
    if (this.hasMatchingValue) this.applySignal({ type: 'confirmed' });
  }

  handleReport({ state, reason }: ServerEventPayloads['commandReported']): void {
    const hasFeedbackTag = this.options.confirmingTagId !== this.command.tagId;
    if (state === 'failed')
      this.handleWriteOutcome({ status: 'refused', cause: reason || 'The gateway refused it.' });
    else if (state === 'applied' && !hasFeedbackTag) this.applySignal({ type: 'confirmed' });
    else this.handleWriteOutcome({ status: 'accepted' });
  }

  /** A value from another address or decoding says nothing about this write. */
  handleSourceChange(tagIds: ReadonlySet<string>): void {
    if (!tagIds.has(this.command.tagId) && !tagIds.has(this.options.confirmingTagId)) return;
    this.stopWatching();
    this.timeoutReason = 'The tag was changed or deleted before the device confirmed it.';
  }

  private getRemainingTimeMs(): number {
    return Date.parse(this.command.timeoutAt) - this.options.clock.getTimeMs();
  }

  private handleValue(value: TagValue, takenAtMs: number): void {
    const isAfterWrite = this.sentAtMs !== undefined && takenAtMs >= this.sentAtMs;
    if (!isAfterWrite || !isMatchingValue(value, this.command.requested)) return;
    this.hasMatchingValue = true;
    // Until the outcome is known the write may still be refused.
    if (this.hasOutcome) this.applySignal({ type: 'confirmed' });
  }

  private timeOut(reason: string): void {
    this.applySignal({ type: 'timeout', reason });
  }

  private applySignal(signal: CommandSignal): void {
    const { clock } = this.options;
    const command = transitionCommand(this.command, signal, clock.getTimeMs());
    if (!command || this.isClosed) return;
    this.command = command;
    this.options.onChanged(command);

    if (signal.type === 'timeout') {
      this.cancelTimer?.();
      this.cancelTimer = clock.setTimer(LATE_CONFIRMATION_WINDOW_MS, () => this.close());
    } else if (!isOpenCommand(command)) {
      this.close();
    }
  }
}
