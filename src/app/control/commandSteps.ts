import type { Command } from '../../protocol/generated';
import type { CommandProgress } from './commandProgress';

/** The command's outcome normally arrives within this time of `timeoutAt`. */
const OUTCOME_GRACE_MS = 2000;

export interface CommandStep {
  /** `failed` is definite. `unknown` means that the command may have run. */
  readonly status: 'done' | 'active' | 'failed' | 'unknown';
  readonly title: string;
  readonly detail: string;
  readonly time?: string | null;
}

interface StepContext {
  readonly deviceName: string;
  /** The requested value with its unit. */
  readonly valueText: string;
  readonly nowMs: number;
}

const NO_RESPONSE_STEP: CommandStep = {
  status: 'unknown',
  title: 'Outcome unknown',
  detail: 'The server hasn’t answered. The command may have run, and will not be sent again. Still checking…',
};

function describeOpenCommand(command: Command, { valueText, nowMs }: StepContext): CommandStep {
  const remainingMs = Date.parse(command.timeoutAt) - nowMs;
  if (remainingMs < -OUTCOME_GRACE_MS) return NO_RESPONSE_STEP;
  const totalMs = Date.parse(command.timeoutAt) - Date.parse(command.createdAt);
  const remainingSeconds = Math.ceil(Math.min(totalMs, Math.max(0, remainingMs)) / 1000);
  const title = command.state === 'pending' ? 'Waiting for the device' : `Waiting for ${valueText}`;
  return { status: 'active', title, detail: `Times out in ${remainingSeconds} s` };
}

function describeState(command: Command, context: StepContext): CommandStep {
  const { state, reason, finishedAt: time } = command;
  const appendReason = (sentence: string): string => [reason, sentence].filter(Boolean).join(' ');
  if (state === 'applied') {
    return {
      status: 'done',
      title: 'Applied',
      detail: `${context.deviceName} confirmed ${context.valueText}`,
      time,
    };
  }
  if (state === 'failed') {
    return { status: 'failed', title: 'Failed', detail: appendReason('Nothing was changed.'), time };
  }
  if (state === 'timedOut') {
    const advice = 'The command may still have run. Check the value before you send it again.';
    const detail = appendReason(command.confirmedLateAt ? '' : advice);
    return { status: 'unknown', title: 'Timed out', detail, time };
  }
  return describeOpenCommand(command, context);
}

function listStoredSteps(command: Command, context: StepContext): CommandStep[] {
  const { deviceName, valueText } = context;
  const steps: CommandStep[] = [
    { status: 'done', title: 'Pending', detail: 'Sent to the server', time: command.createdAt },
  ];
  if (command.acknowledgedAt) {
    const detail = `${deviceName} received it`;
    steps.push({ status: 'done', title: 'Acknowledged', detail, time: command.acknowledgedAt });
  }
  steps.push(describeState(command, context));
  if (command.confirmedLateAt) {
    const detail = `${deviceName} confirmed ${valueText} after the timeout`;
    steps.push({ status: 'done', title: 'Confirmed late', detail, time: command.confirmedLateAt });
  }
  return steps;
}

/** What has happened so far, oldest first. The last step is the current state. */
export function listCommandSteps(progress: CommandProgress, context: StepContext): CommandStep[] {
  switch (progress.phase) {
    case 'sending':
      return [{ status: 'active', title: 'Sending', detail: 'Waiting for the server' }];
    case 'unanswered':
      return [NO_RESPONSE_STEP];
    case 'notSent': {
      const sentence = progress.reason.replace(/\.?$/, '.');
      return [{ status: 'failed', title: 'Not sent', detail: `${sentence} Nothing was changed.` }];
    }
    case 'stored':
      return listStoredSteps(progress.command, context);
  }
}
