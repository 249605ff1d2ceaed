/** Writes go first, then reads that a user is waiting for, then polls. */
const PRIORITIES = ['write', 'interactive', 'poll'] as const;
export type RequestPriority = (typeof PRIORITIES)[number];

/** Runs one task at a time, by priority and then in order of submission. */
export class RequestQueue {
  private readonly waiters: Record<RequestPriority, (() => void)[]> = {
    write: [],
    interactive: [],
    poll: [],
  };
  private isBusy = false;

  async runTask<Result>(priority: RequestPriority, task: () => Promise<Result>): Promise<Result> {
    if (this.isBusy) await new Promise<void>((resolve) => this.waiters[priority].push(resolve));
    this.isBusy = true;
    try {
      return await task();
    } finally {
      this.startNextTask();
    }
  }

  private startNextTask(): void {
    const priority = PRIORITIES.find((candidate) => this.waiters[candidate].length > 0);
    if (priority) this.waiters[priority].shift()?.();
    else this.isBusy = false;
  }
}
