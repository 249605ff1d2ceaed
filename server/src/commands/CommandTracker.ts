import type { CatalogTag } from '../plant/catalogTypes.js';
import type { Clock } from '../runtime/clock.js';
import type { ServerEventPayloads, ServerEvents } from '../serverEvents.js';
import { type CommandTag, updateCommand } from './commandQueries.js';
import type { Command } from './commandSchemas.js';
import { isOpenCommand } from './commandTransitions.js';
import { TrackedCommand } from './TrackedCommand.js';
import type { ValueWatcher } from './ValueWatcher.js';
import type { WriteBehindQueue } from './WriteBehindQueue.js';

interface TrackerDependencies {
  clock: Clock;
  events: ServerEvents;
  valueWatcher: ValueWatcher;
  writeBehindQueue: WriteBehindQueue;
}

/** The commands that are open or may still be confirmed late. Stores and publishes their transitions. */
export class CommandTracker {
  private readonly entries = new Map<string, { tracked: TrackedCommand; deviceId: string }>();

  constructor(private readonly dependencies: TrackerDependencies) {}

  listOpenCommands(): Command[] {
    return this.listTrackedCommands()
      .map((tracked) => tracked.getCommand())
      .filter(isOpenCommand);
  }

  trackCommand(command: Command, tag: CommandTag): TrackedCommand {
    const { clock, valueWatcher } = this.dependencies;
    for (const earlier of this.listTrackedCommands()) {
      // The tag's next value may be the result of the new command.
      if (earlier.getCommand().tagId === command.tagId) earlier.stopWatching();
    }
    const tracked = new TrackedCommand(command, {
      clock,
      valueWatcher,
      confirmingTagId: tag.options.feedbackTagId ?? command.tagId,
      onChanged: (changed) => this.publishTransition(changed, tag),
      onClosed: () => this.entries.delete(command.id),
    });
    this.entries.set(command.id, { tracked, deviceId: tag.deviceId });
    tracked.start();
    return tracked;
  }

  handleReport(report: ServerEventPayloads['commandReported']): void {
    const entry = this.entries.get(report.commandId);
    if (entry?.deviceId === report.deviceId) entry.tracked.handleReport(report);
  }

  handleSourceChange(tags: readonly CatalogTag[]): void {
    const tagIds = new Set(tags.map((tag) => tag.id));
    for (const tracked of this.listTrackedCommands()) tracked.handleSourceChange(tagIds);
  }

  /** Open commands stay open in the database, and the next start times them out. */
  stop(): void {
    for (const tracked of this.listTrackedCommands()) tracked.close();
  }

  private publishTransition(command: Command, tag: CommandTag): void {
    const { events, writeBehindQueue } = this.dependencies;
    writeBehindQueue.enqueueWrite((transaction) => updateCommand(transaction, command, tag));
    events.emit('commandChanged', command);
  }

  private listTrackedCommands(): TrackedCommand[] {
    return [...this.entries.values()].map((entry) => entry.tracked);
  }
}
