import { type CancelTimer, type Clock, formatIsoTime } from '../../runtime/clock.js';
import type { WriteOutcome } from '../driver.js';
import type { GatewayCommand } from './gatewaySchemas.js';

const NOT_COLLECTED_CAUSE = 'The gateway didn’t collect the command in time.';

interface QueuedCommand {
  readonly command: GatewayCommand;
  readonly deadlineMs: number;
  readonly resolveOutcome: (outcome: WriteOutcome) => void;
  readonly cancelTimer: CancelTimer;
}

type FinishPoll = (commands: GatewayCommand[]) => void;

/** Hands each command to one long poll, before its deadline. A command that was handed over is forgotten. */
export class CommandQueue {
  private readonly queuedCommands = new Set<QueuedCommand>();
  private finishOpenPoll: FinishPoll | undefined;

  constructor(private readonly clock: Clock) {}

  enqueueCommand(command: Omit<GatewayCommand, 'expiresAt'>, deadlineMs: number): Promise<WriteOutcome> {
    return new Promise((resolveOutcome) => {
      const queued: QueuedCommand = {
        command: { ...command, expiresAt: formatIsoTime(deadlineMs) },
        deadlineMs,
        resolveOutcome,
        cancelTimer: this.clock.setTimer(deadlineMs - this.clock.getTimeMs(), () =>
          this.removeCommand(queued, { status: 'refused', cause: NOT_COLLECTED_CAUSE }),
        ),
      };
      this.queuedCommands.add(queued);
      this.deliverCommands();
    });
  }

  /** `signal` aborts when the poll's connection closes. A newer poll ends the older, which may be half-open. */
  waitForCommands(waitMs: number, signal: AbortSignal): Promise<GatewayCommand[]> {
    this.finishOpenPoll?.([]);
    return new Promise((resolve) => {
      const finishEmpty = (): void => finishPoll([]);
      const cancelTimer = this.clock.setTimer(waitMs, finishEmpty);
      const finishPoll: FinishPoll = (commands) => {
        this.finishOpenPoll = undefined;
        cancelTimer();
        signal.removeEventListener('abort', finishEmpty);
        resolve(commands);
      };
      signal.addEventListener('abort', finishEmpty);
      this.finishOpenPoll = finishPoll;
      this.deliverCommands();
    });
  }

  refuseCommands(cause: string): void {
    for (const queued of this.queuedCommands) this.removeCommand(queued, { status: 'refused', cause });
  }

  endPoll(): void {
    this.finishOpenPoll?.([]);
  }

  private deliverCommands(): void {
    if (!this.finishOpenPoll) return;
    // A deadline's timer may be overdue and not have fired yet.
    const nowMs = this.clock.getTimeMs();
    const deliverable = [...this.queuedCommands].filter(({ deadlineMs }) => nowMs < deadlineMs);
    if (deliverable.length === 0) return;
    for (const queued of deliverable) this.removeCommand(queued, { status: 'accepted' });
    this.finishOpenPoll(deliverable.map(({ command }) => command));
  }

  private removeCommand(queued: QueuedCommand, outcome: WriteOutcome): void {
    this.queuedCommands.delete(queued);
    queued.cancelTimer();
    queued.resolveOutcome(outcome);
  }
}
