import type { Command } from '../../protocol/generated';
import type { TagValue } from './controlRules';

export const COMMAND_EXPIRY_MS = 5000;
/** Covers the error in the estimate of the server's clock. */
export const EXPIRY_MARGIN_MS = 1000;
/** The server ends a command this long after accepting it. */
const COMMAND_TIMEOUT_MS = 15_000;

interface ProgressBase {
  readonly id: string;
  readonly tagId: string;
  readonly requested: TagValue;
  readonly previous: TagValue | null;
  readonly startedAtMs: number;
}

/** What this phone knows of a command, whoever sent it. */
export type CommandProgress = ProgressBase &
  (
    | { readonly phase: 'sending' }
    /** The response was lost, so the command may or may not have run. */
    | { readonly phase: 'unanswered' }
    /** Definitely not written. */
    | { readonly phase: 'notSent'; readonly code: string; readonly reason: string }
    | { readonly phase: 'stored'; readonly command: Command }
  );

type CommandOutcome = 'applied' | 'failed' | 'timedOut';

const STATE_RANKS = { pending: 0, acknowledged: 1, applied: 2, failed: 2, timedOut: 2 } as const;

function getRank(command: Command): number {
  return STATE_RANKS[command.state] + Number(command.confirmedLateAt !== null);
}

/** The socket can overtake an HTTP response, so a copy of a command may be older than the one already held. */
export function isNewerCommand(command: Command, progress: CommandProgress | undefined): boolean {
  return progress?.phase !== 'stored' || getRank(command) > getRank(progress.command);
}

export function createStoredProgress(command: Command): CommandProgress {
  const { id, tagId, requested, previous, createdAt } = command;
  return { id, tagId, requested, previous, startedAtMs: Date.parse(createdAt), phase: 'stored', command };
}

/** Null while the command is in progress or its response is missing. */
export function getOutcome(progress: CommandProgress): CommandOutcome | null {
  if (progress.phase === 'notSent') return 'failed';
  if (progress.phase !== 'stored') return null;
  const { state } = progress.command;
  return state === 'pending' || state === 'acknowledged' ? null : state;
}

/** False once the outcome is known, or the server has ended the command even if it accepted it at its expiry. */
export function canBeInProgress(progress: CommandProgress, nowMs: number): boolean {
  const latestEndMs = progress.startedAtMs + COMMAND_EXPIRY_MS + EXPIRY_MARGIN_MS + COMMAND_TIMEOUT_MS;
  return getOutcome(progress) === null && nowMs <= latestEndMs;
}

/** The tag's unfinished command, or else its latest one. */
export function findCurrentProgress(
  candidates: Iterable<CommandProgress>,
  tagId: string,
): CommandProgress | undefined {
  const newestFirst = [...candidates]
    .filter((progress) => progress.tagId === tagId)
    .sort((first, second) => second.startedAtMs - first.startedAtMs);
  return newestFirst.find((progress) => getOutcome(progress) === null) ?? newestFirst[0];
}
