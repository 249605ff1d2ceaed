import type { WriteOutcome } from '../drivers/driver.js';
import type { ServerEventPayloads } from '../serverEvents.js';
import type { CommandDependencies } from './commandDependencies.js';
import { deletePulseTarget, type PulseTarget, selectPulseTargets } from './pulseQueries.js';
import { PulseReset } from './PulseReset.js';
import type { ValueWatcher } from './ValueWatcher.js';
import type { WriteBehindQueue } from './WriteBehindQueue.js';

type Dependencies = CommandDependencies & { valueWatcher: ValueWatcher; writeBehindQueue: WriteBehindQueue };

/** The pulses whose bit may be set. They are stored before true is written, so they survive a restart. */
export class PulseResets {
  private readonly resetsByTagId = new Map<string, PulseReset>();

  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {
    for (const target of await selectPulseTargets(this.dependencies.database)) {
      this.createReset(target).start(0);
    }
  }

  async stop(): Promise<void> {
    await Promise.all([...this.resetsByTagId.values()].map((reset) => reset.stop()));
  }

  hasReset(tagId: string): boolean {
    return this.resetsByTagId.has(tagId);
  }

  /** True while the tag's reset is neither confirmed nor reported by an alarm. */
  isPulseRunning(tagId: string): boolean {
    return this.resetsByTagId.get(tagId)?.hasRaisedAlarm() === false;
  }

  /** `setting` is the write of true. The pulse's duration counts from its outcome. */
  async resetAfter(setting: Promise<WriteOutcome>, target: PulseTarget): Promise<void> {
    const reset = this.createReset(target);
    const { status } = await setting;
    if (status === 'refused') this.removeReset(target.tag.id);
    else reset.start(target.tag.options.pulseDurationMs ?? 0);
  }

  removeReset(tagId: string): void {
    this.resetsByTagId.delete(tagId);
    this.dependencies.writeBehindQueue.enqueueWrite((transaction) => deletePulseTarget(transaction, tagId));
  }

  handleReport(report: ServerEventPayloads['commandReported']): void {
    for (const reset of this.resetsByTagId.values()) reset.handleReport(report);
  }

  private createReset(target: PulseTarget): PulseReset {
    const onFinished = (): void => this.removeReset(target.tag.id);
    const reset = new PulseReset(target, { ...this.dependencies, onFinished });
    this.resetsByTagId.set(target.tag.id, reset);
    return reset;
  }
}
