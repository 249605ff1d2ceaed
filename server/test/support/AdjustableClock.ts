import type { Clock } from '../../src/runtime/clock.js';

/** Runs in real time, and can also jump forwards, which fires the timers that become due. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;
  private readonly timers = new Map<() => void, { dueTimeMs: number; timeout: NodeJS.Timeout }>();

  getTimeMs() {
    return Date.now() + this.offsetMs;
  }

  setTimer(delayMs: number, callback: () => void) {
    const fireTimer = () => {
      this.cancelTimer(fireTimer);
      callback();
    };
    this.scheduleTimer(fireTimer, this.getTimeMs() + delayMs);
    return () => this.cancelTimer(fireTimer);
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
    const timers = [...this.timers].sort(([, first], [, second]) => first.dueTimeMs - second.dueTimeMs);
    for (const [fireTimer, { dueTimeMs }] of timers) {
      if (!this.timers.has(fireTimer)) continue;
      if (dueTimeMs <= this.getTimeMs()) fireTimer();
      else this.scheduleTimer(fireTimer, dueTimeMs);
    }
  }

  private scheduleTimer(fireTimer: () => void, dueTimeMs: number) {
    this.cancelTimer(fireTimer);
    this.timers.set(fireTimer, {
      dueTimeMs,
      timeout: setTimeout(fireTimer, Math.max(0, dueTimeMs - this.getTimeMs())),
    });
  }

  private cancelTimer(fireTimer: () => void) {
    clearTimeout(this.timers.get(fireTimer)?.timeout);
    this.timers.delete(fireTimer);
  }
}
