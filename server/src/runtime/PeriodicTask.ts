import type { CancelTimer, Clock } from './clock.js';
import type { Logger } from './logger.js';

interface PeriodicTaskOptions {
  /** For the log. */
  name: string;
  intervalMs: number;
  run(): Promise<void>;
}

/** Runs a task again `intervalMs` after each run ends. Consecutive failures are logged once. */
export class PeriodicTask {
  private cancelTimer: CancelTimer | undefined;
  private currentRun: Promise<void> | undefined;
  private isFailing = false;
  private isStopped = false;

  constructor(
    private readonly dependencies: { clock: Clock; logger: Logger },
    private readonly options: PeriodicTaskOptions,
  ) {}

  start(): void {
    this.cancelTimer = this.dependencies.clock.setTimer(this.options.intervalMs, () => {
      this.currentRun = this.runTask();
    });
  }

  /** Resolves once the current run has ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer?.();
    await this.currentRun;
  }

  private async runTask(): Promise<void> {
    try {
      await this.options.run();
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing)
        this.dependencies.logger.error({ err: error }, `${this.options.name} failed; retrying`);
      this.isFailing = true;
    }
    if (!this.isStopped) this.start();
  }
}
