/** Writes go first, then reads that a user is waiting for, then polls. */
const PRIORITIES = ['write', 'interactive', 'poll'] as const;
export type RequestPriority = (typeof PRIORITIES)[number];

interface Waiter {
  readonly startTask: () => void;
  readonly rank: number;
}

/** Runs one task at a time, by priority and then in order of submission. */
export class RequestQueue {
  private readonly waiters: Record<RequestPriority, Waiter[]> = {
    write: [],
    interactive: [],
    poll: [],
  };
  private isBusy = false;

  async runTask<Result>(priority: RequestPriority, task: () => Promise<Result>, rank = 0): Promise<Result> {
    if (this.isBusy) await new Promise<void>((startTask) => this.waiters[priority].push({ startTask, rank }));
    this.isBusy = true;
    try {
      return await task();
    } finally {
      this.startNextTask();
    }
  }

  /** Reorders the polls that are waiting now, highest `rank` first. */
  sortPolls(): void {
    this.waiters.poll.sort((first, second) => second.rank - first.rank);
  }

  private startNextTask(): void {
    const priority = PRIORITIES.find((candidate) => this.waiters[candidate].length > 0);
    if (priority) this.waiters[priority].shift()?.startTask();
    else this.isBusy = false;
  }
}
