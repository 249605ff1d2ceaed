/** Runs `task` once, `delayMs` after the first of any number of `schedule` calls. */
export class DelayedTask {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly delayMs: number,
    private readonly task: () => void,
  ) {}

  schedule(): void {
    this.timer ??= setTimeout(() => this.runNow(), this.delayMs);
  }

  runNow(): void {
    this.cancel();
    this.task();
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
