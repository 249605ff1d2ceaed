import { LRUCache } from 'lru-cache';
import { requireScope } from '../access/authorize.js';
import type { Actor } from '../access/permissions.js';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { ApiError, createDatabaseUnavailableError, createValidationError } from '../http/ApiError.js';
import type { CatalogDevice, CatalogTag } from '../plant/catalogTypes.js';
import { formatIsoTime } from '../runtime/clock.js';
import { createAuditEntry } from './commandAudit.js';
import type { CommandDependencies } from './commandDependencies.js';
import {
  insertCommand,
  isRefusedCommandId,
  selectCommand,
  selectOpenCommands,
  updateCommand,
} from './commandQueries.js';
import { findRefusal, isPulseTag } from './commandRules.js';
import type { Command, CommandRequest } from './commandSchemas.js';
import { CommandTracker } from './CommandTracker.js';
import { COMMAND_TIMEOUT_MS } from './commandTransitions.js';
import { insertPulseTarget, type PulseTarget } from './pulseQueries.js';
import { PulseResets } from './PulseResets.js';
import { ValueWatcher } from './ValueWatcher.js';
import { WriteBehindQueue } from './WriteBehindQueue.js';

/** Well beyond the latest expiry time that a request may carry. The audit log keeps refusals after that. */
const SUBMISSION_RETENTION_MS = 60_000;
const MAX_RETAINED_SUBMISSIONS = 10_000;

function createBusyError(): ApiError {
  return new ApiError(409, 'commandInProgress', 'Another command on this tag is still in progress.');
}

function createIdConflictError(): ApiError {
  return new ApiError(409, 'commandIdInUse', 'This command’s id is already in use.');
}

function createPulseTarget(
  tag: CatalogTag,
  { driver, address, options }: CatalogDevice,
): PulseTarget | undefined {
  return isPulseTag(tag) ? { tag, device: { driver, address, options } } : undefined;
}

/** Accepts or refuses commands. An accepted one is stored and audited, and then written at most once. */
export class CommandService {
  private readonly valueWatcher = new ValueWatcher();
  private readonly writeBehindQueue: WriteBehindQueue;
  private readonly tracker: CommandTracker;
  private readonly pulseResets: PulseResets;
  /** Tags whose command is being stored. */
  private readonly reservedTagIds = new Set<string>();
  /** Refusals too: the duplicate of a request that the user saw refused must not succeed a moment later. */
  private readonly submissions = new LRUCache<string, { userId: string; result: Promise<Command> }>({
    max: MAX_RETAINED_SUBMISSIONS,
    ttl: SUBMISSION_RETENTION_MS,
  });
  private isStopped = false;

  constructor(private readonly dependencies: CommandDependencies) {
    this.writeBehindQueue = new WriteBehindQueue(dependencies);
    const parts = {
      ...dependencies,
      valueWatcher: this.valueWatcher,
      writeBehindQueue: this.writeBehindQueue,
    };
    this.tracker = new CommandTracker(parts);
    this.pulseResets = new PulseResets(parts);
  }

  async start(): Promise<void> {
    const { events } = this.dependencies;
    events.on('liveReadings', (readings) => this.valueWatcher.dispatchReadings(readings));
    events.on('tagSourcesChanged', (tags) => this.tracker.handleSourceChange(tags));
    events.on('commandReported', (report) => {
      this.tracker.handleReport(report);
      this.pulseResets.handleReport(report);
    });
    await this.timeOutStoredCommands();
    await this.pulseResets.start();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.pulseResets.stop();
    this.tracker.stop();
    await this.writeBehindQueue.stop();
  }

  listOpenCommands(siteId: string): readonly Command[] {
    return this.tracker.listOpenCommands().filter((command) => command.siteId === siteId);
  }

  /** Once the reset's alarm is raised the deletion is allowed, since the device may never return. */
  assertNoRunningPulse(deletedTags: readonly CatalogTag[]): void {
    const tag = deletedTags.find(({ id }) => this.pulseResets.isPulseRunning(id));
    if (!tag) return;
    const reason = `A pulse on “${tag.name}” has not been reset yet. Try again in a few seconds.`;
    throw new ApiError(409, 'pulseInProgress', reason);
  }

  async getCommand(actor: Actor, commandId: string): Promise<Command> {
    // "Not found" tells the user that nothing was written, so a request that is being stored must settle first.
    await Promise.allSettled([this.submissions.get(commandId)?.result]);
    return requireScope(actor, await this.findStoredCommand(commandId), 'command');
  }

  async submitCommand(actor: Actor, request: CommandRequest): Promise<Command> {
    const earlier = this.submissions.get(request.id);
    if (!earlier) {
      const result = this.acceptCommand(actor, request).catch((error: unknown) =>
        this.handleRefusal(actor, request, error),
      );
      this.submissions.set(request.id, { userId: actor.userId, result });
      return result;
    }
    if (earlier.userId !== actor.userId) return this.handleRefusal(actor, request, createIdConflictError());
    await earlier.result;
    return this.getCommand(actor, request.id);
  }

  /** Nothing tracks these commands, and whether their write left is unknown. They are never written again. */
  private async timeOutStoredCommands(tagId?: string): Promise<void> {
    for (const { command, tag } of await selectOpenCommands(this.dependencies.database)) {
      if (tagId !== undefined && command.tagId !== tagId) continue;
      this.tracker.trackCommand(command, tag).timeOutAfterRestart();
    }
    await this.writeBehindQueue.flushWrites();
  }

  private async acceptCommand(actor: Actor, request: CommandRequest): Promise<Command> {
    const { authorizer } = this.dependencies;
    const tag = authorizer.requireTag(actor, request.tagId, 'canOperate');
    const device = authorizer.requireDevice(actor, tag.deviceId);
    const refusal = this.findLockRefusal(tag) ?? this.findRefusal(request, tag);
    if (refusal) throw refusal;

    const command = this.createCommand(actor, request, tag);
    const pulseTarget = createPulseTarget(tag, device);
    this.reservedTagIds.add(tag.id);
    try {
      await this.assertNotRefusedEarlier(command.id);
      await this.storeCommand(command, tag, pulseTarget);
    } finally {
      this.reservedTagIds.delete(tag.id);
    }

    const tracked = this.tracker.trackCommand(command, tag);
    this.dependencies.events.emit('commandChanged', command);
    // Storing took time, in which the request may have expired or the plant may have changed.
    const lateRefusal = this.findEditRefusal(tag, device) ?? this.findRefusal(request, tag);
    const writing = lateRefusal
      ? Promise.resolve({ status: 'refused', cause: lateRefusal.reason } as const)
      : this.dependencies.supervisor.writeValue({
          commandId: command.id,
          tag,
          value: pulseTarget ? true : command.requested,
          deadlineMs: Date.parse(command.timeoutAt),
          onSent: () => tracked.markSent(),
        });
    void writing.then((outcome) => tracked.handleWriteOutcome(outcome));
    if (pulseTarget) void this.pulseResets.resetAfter(writing, pulseTarget);
    return command;
  }

  private findRefusal(request: CommandRequest, tag: CatalogTag): ApiError | undefined {
    const { catalog, clock, deviceStatuses, plantLock, supervisor, telemetry } = this.dependencies;
    if (this.isStopped || !plantLock.isHeld()) return createDatabaseUnavailableError();
    const feedbackTag = tag.options.feedbackTagId ? catalog.getTag(tag.options.feedbackTagId) : undefined;
    const refusal = findRefusal(request, {
      tag,
      deviceStatus: deviceStatuses.getStatus(tag.deviceId),
      reading: telemetry.getLatestReading(tag),
      feedbackReading: feedbackTag && telemetry.getLatestReading(feedbackTag),
      nowMs: clock.getTimeMs(),
    });
    if (refusal) return refusal;
    const writeProblem = supervisor.findWriteProblem(tag, request.requested);
    return writeProblem ? createValidationError({ requested: writeProblem }) : undefined;
  }

  private findLockRefusal(tag: CatalogTag): ApiError | undefined {
    const isBusy =
      this.reservedTagIds.has(tag.id) ||
      this.tracker.listOpenCommands().some((command) => command.tagId === tag.id);
    if (isBusy) return createBusyError();
    if (!this.pulseResets.hasReset(tag.id)) return undefined;
    return new ApiError(409, 'commandInProgress', 'The last pulse on this tag has not been reset yet.');
  }

  private findEditRefusal(tag: CatalogTag, device: CatalogDevice): ApiError | undefined {
    const { catalog } = this.dependencies;
    const isUnchanged =
      catalog.getTag(tag.id)?.version === tag.version &&
      catalog.getDevice(device.id)?.version === device.version;
    return isUnchanged
      ? undefined
      : new ApiError(409, 'tagChanged', 'The tag or its device has just been edited.');
  }

  private createCommand(actor: Actor, request: CommandRequest, tag: CatalogTag): Command {
    const nowMs = this.dependencies.clock.getTimeMs();
    return {
      id: request.id,
      siteId: tag.siteId,
      sectionId: tag.sectionId,
      tagId: tag.id,
      userId: actor.userId,
      userName: actor.displayName,
      requested: request.requested,
      previous: request.previous,
      state: 'pending',
      reason: null,
      createdAt: formatIsoTime(nowMs),
      timeoutAt: formatIsoTime(nowMs + COMMAND_TIMEOUT_MS),
      acknowledgedAt: null,
      finishedAt: null,
      confirmedLateAt: null,
    };
  }

  private async assertNotRefusedEarlier(commandId: string): Promise<void> {
    if (!(await isRefusedCommandId(this.dependencies.database, commandId))) return;
    throw new ApiError(409, 'alreadyRefused', 'This command has already been refused. Send a new one.');
  }

  private async storeCommand(command: Command, tag: CatalogTag, pulseTarget?: PulseTarget): Promise<void> {
    // The tag's last command holds the unique index until its outcome is stored.
    await this.writeBehindQueue.flushWrites();
    let isCommitting = false;
    try {
      await this.dependencies.database.transaction().execute(async (transaction) => {
        if (!(await insertCommand(transaction, command, tag))) throw createBusyError();
        if (pulseTarget) await insertPulseTarget(transaction, pulseTarget);
        isCommitting = true;
      });
    } catch (error) {
      if (isCommitting) this.abandonCommand(command, tag);
      // The tag is free in memory, so an open row is one that an earlier instance committed after this one started.
      else if (error instanceof ApiError) await this.timeOutStoredCommands(tag.id);
      throw error;
    }
  }

  /** A commit whose response was lost may have succeeded, and its rows would lock the tag. */
  private abandonCommand(command: Command, tag: CatalogTag): void {
    const reason = 'The server lost its database connection and did not send it.';
    const finishedAt = formatIsoTime(this.dependencies.clock.getTimeMs());
    const failed: Command = { ...command, state: 'failed', reason, finishedAt };
    this.writeBehindQueue.enqueueWrite(async (transaction) => {
      // The insert waits for that commit if it is still running. An update alone would not see the row.
      await insertCommand(transaction, command, tag);
      await updateCommand(transaction, failed, tag);
    });
    if (isPulseTag(tag)) this.pulseResets.removeReset(tag.id);
  }

  /** Gives the first command if the request repeats one. Otherwise audits the refusal and throws it. */
  private async handleRefusal(actor: Actor, request: CommandRequest, error: unknown): Promise<Command> {
    if (!(error instanceof ApiError)) throw error;
    const stored = await this.findStoredCommand(request.id);
    if (stored?.userId === actor.userId) return requireScope(actor, stored, 'command');

    const refusal = stored ? createIdConflictError() : error;
    const tag = this.dependencies.catalog.getTag(request.tagId);
    if (tag) {
      const command = { ...this.createCommand(actor, request, tag), reason: refusal.reason };
      await writeAuditEntry(this.dependencies.database, createAuditEntry('command.refused', command, tag));
    }
    throw refusal;
  }

  private async findStoredCommand(commandId: string): Promise<Command | undefined> {
    await this.writeBehindQueue.flushWrites();
    return selectCommand(this.dependencies.database, commandId);
  }
}
