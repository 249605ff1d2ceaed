import { createStore } from 'zustand';
import type { PlatformAdapters, Unsubscribe } from '../../platform/PlatformAdapters';
import { ApiRefusalError, isRefusalWithStatus } from '../../protocol/apiErrors';
import { getCommand, sendCommand, type Command } from '../../protocol/generated';
import type { ServerMessageBus } from '../events/ServerMessageBus';
import type { ServerClock } from '../live/ServerClock';
import type { SessionManager } from '../session/SessionManager';
import {
  COMMAND_EXPIRY_MS,
  EXPIRY_MARGIN_MS,
  createStoredProgress,
  getOutcome,
  isNewerCommand,
  type CommandProgress,
} from './commandProgress';

const LOOKUP_INTERVAL_MS = 2000;
export const PROGRESS_RETENTION_MS = 15 * 60_000;

type CommandIntent = Pick<CommandProgress, 'tagId' | 'requested' | 'previous'>;

interface CommandMonitorDependencies {
  readonly adapters: PlatformAdapters;
  readonly session: SessionManager;
  readonly serverClock: ServerClock;
  readonly serverMessages: ServerMessageBus;
}

/** Sends each command once, and follows it and other users' commands, also after their screen has closed. */
export class CommandMonitor {
  readonly store = createStore<ReadonlyMap<string, CommandProgress>>(() => new Map());
  private readonly outcomeListeners = new Map<string, (progress: CommandProgress) => void>();
  private readonly lookupTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly dependencies: CommandMonitorDependencies) {}

  start(): Unsubscribe {
    const { serverMessages, session } = this.dependencies;
    const unsubscribers = [
      serverMessages.subscribe('command.state', ({ command }) => this.applyCommand(command)),
      serverMessages.subscribe(
        'snapshot',
        ({ commands }) => commands && this.resynchronizeCommands(commands),
      ),
      session.store.subscribe(({ user }) => user || this.clear()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.clear();
    };
  }

  /** Returns the new command's id. `onOutcome` is called once, when the command has ended. */
  sendCommand(intent: CommandIntent, onOutcome: (progress: CommandProgress) => void): string {
    const { adapters, serverClock } = this.dependencies;
    const id = adapters.crypto.createUuid();
    const startedAtMs = serverClock.getNowMs();
    const body = { id, ...intent, expiresAt: new Date(startedAtMs + COMMAND_EXPIRY_MS).toISOString() };
    this.outcomeListeners.set(id, onOutcome);
    this.saveProgress({ id, ...intent, startedAtMs, phase: 'sending' });
    sendCommand({ client: this.dependencies.session.apiClient, body }).then(
      ({ data }) => this.applyResponse(data),
      (error: unknown) => this.handleSendError(id, error),
    );
    return id;
  }

  private handleSendError(commandId: string, error: unknown): void {
    const progress = this.store.getState().get(commandId);
    if (progress?.phase !== 'sending') return;
    // Without its database the server cannot determine whether an earlier copy of the request was accepted.
    if (error instanceof ApiRefusalError && error.status !== 503) {
      this.saveProgress({ ...progress, phase: 'notSent', code: error.code, reason: error.reason });
    } else {
      this.saveProgress({ ...progress, phase: 'unanswered' });
      void this.lookUpCommand(commandId);
    }
  }

  /** A command that ended while the socket was down is missing from the snapshot. */
  private resynchronizeCommands(openCommands: readonly Command[]): void {
    openCommands.forEach((command) => this.applyCommand(command));
    for (const progress of this.store.getState().values()) {
      const isMissing = progress.phase === 'stored' && !openCommands.some(({ id }) => id === progress.id);
      if (isMissing && getOutcome(progress) === null) void this.lookUpCommand(progress.id);
    }
  }

  private async lookUpCommand(commandId: string): Promise<void> {
    const { session, serverClock } = this.dependencies;
    const requestTimeMs = serverClock.getNowMs();
    try {
      const { data } = await getCommand({ client: session.apiClient, path: { commandId } });
      this.applyResponse(data);
    } catch (error) {
      this.handleLookupError(commandId, requestTimeMs, isRefusalWithStatus(error, 404));
    }
  }

  private handleLookupError(commandId: string, requestTimeMs: number, isNotFound: boolean): void {
    const progress = this.store.getState().get(commandId);
    if (!progress || getOutcome(progress) !== null) return;
    // Until it expires, a delayed request can still arrive.
    const hasExpired = requestTimeMs > progress.startedAtMs + COMMAND_EXPIRY_MS + EXPIRY_MARGIN_MS;
    if (isNotFound && hasExpired) {
      const reason = 'The server did not accept the command in time.';
      if (progress.phase === 'stored') this.removeProgress(commandId);
      else this.saveProgress({ ...progress, phase: 'notSent', code: 'expired', reason });
      return;
    }
    clearTimeout(this.lookupTimers.get(commandId));
    const timer = setTimeout(() => {
      this.lookupTimers.delete(commandId);
      void this.lookUpCommand(commandId);
    }, LOOKUP_INTERVAL_MS);
    this.lookupTimers.set(commandId, timer);
  }

  /** A response that arrives after sign-out belongs to no one. */
  private applyResponse(command: Command): void {
    if (this.store.getState().has(command.id)) this.applyCommand(command);
  }

  private applyCommand(command: Command): void {
    if (isNewerCommand(command, this.store.getState().get(command.id))) {
      this.saveProgress(createStoredProgress(command));
    }
  }

  private saveProgress(progress: CommandProgress): void {
    const cutoffMs = this.dependencies.serverClock.getNowMs() - PROGRESS_RETENTION_MS;
    const retained = [...this.store.getState()].filter(([, other]) => other.startedAtMs > cutoffMs);
    this.store.setState(new Map(retained).set(progress.id, progress), true);
    if (getOutcome(progress) === null) return;
    this.outcomeListeners.get(progress.id)?.(progress);
    this.outcomeListeners.delete(progress.id);
  }

  private removeProgress(commandId: string): void {
    this.store.setState(new Map([...this.store.getState()].filter(([id]) => id !== commandId)), true);
  }

  private clear(): void {
    this.lookupTimers.forEach((timer) => clearTimeout(timer));
    this.lookupTimers.clear();
    this.outcomeListeners.clear();
    this.store.setState(new Map(), true);
  }
}
