import { formatIsoTime } from '../runtime/clock.js';
import type { Command, CommandState } from './commandSchemas.js';

export const COMMAND_TIMEOUT_MS = 15_000;
export const OPEN_STATES: readonly CommandState[] = ['pending', 'acknowledged'];

export type CommandSignal =
  | { readonly type: 'accepted' | 'confirmed' }
  | { readonly type: 'refused' | 'timeout'; readonly reason: string };

export function isOpenCommand(command: Command): boolean {
  return OPEN_STATES.includes(command.state);
}

/** The command after `signal`, or undefined if the signal changes nothing. A final state never changes. */
export function transitionCommand(
  command: Command,
  signal: CommandSignal,
  nowMs: number,
): Command | undefined {
  const now = formatIsoTime(nowMs);
  if (!isOpenCommand(command)) {
    const isLateConfirmation =
      signal.type === 'confirmed' && command.state === 'timedOut' && command.confirmedLateAt === null;
    return isLateConfirmation ? { ...command, confirmedLateAt: now } : undefined;
  }
  switch (signal.type) {
    case 'accepted':
      return command.state === 'pending'
        ? { ...command, state: 'acknowledged', acknowledgedAt: now }
        : undefined;
    case 'confirmed':
      return { ...command, state: 'applied', acknowledgedAt: command.acknowledgedAt ?? now, finishedAt: now };
    case 'refused':
      return { ...command, state: 'failed', reason: signal.reason, finishedAt: now };
    case 'timeout':
      return { ...command, state: 'timedOut', reason: signal.reason, finishedAt: now };
  }
}
