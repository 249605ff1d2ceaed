import { createStore } from 'zustand/vanilla';

const TICK_INTERVAL_MS = 1000;

interface ClockSample {
  readonly serverMs: number;
  readonly wallClockMs: number;
  readonly monotonicMs: number;
}

export interface ClockState {
  readonly nowMs: number;
  /** False until the server has reported its time in this process. */
  readonly isSynchronized: boolean;
}

/** Estimates the server's time, and owns the single timer that drives every age on screen. */
export class ServerClock {
  readonly store = createStore<ClockState>(() => ({ nowMs: Date.now(), isSynchronized: false }));
  private sample = takeSample(Date.now());
  private tickTimer: ReturnType<typeof setInterval> | undefined;

  getNowMs(): number {
    // The monotonic clock pauses while the phone sleeps, and the user can set the wall clock back. The larger
    // interval never makes an old value look fresh.
    const elapsedMs = Math.max(
      Date.now() - this.sample.wallClockMs,
      performance.now() - this.sample.monotonicMs,
    );
    return Math.round(this.sample.serverMs + elapsedMs);
  }

  getOffsetMs(): number {
    return this.sample.serverMs - this.sample.wallClockMs;
  }

  synchronizeTime(serverTime: string): void {
    this.sample = takeSample(Date.parse(serverTime));
    this.store.setState({ nowMs: this.getNowMs(), isSynchronized: true });
  }

  /** Applies the offset that an earlier process measured, for ages during an offline start. */
  restoreOffset(offsetMs: number): void {
    if (this.store.getState().isSynchronized) return;
    this.sample = takeSample(Date.now() + offsetMs);
    this.publishTime();
  }

  startTicking(): void {
    this.tickTimer ??= setInterval(() => this.publishTime(), TICK_INTERVAL_MS);
    this.publishTime();
  }

  stopTicking(): void {
    clearInterval(this.tickTimer);
    this.tickTimer = undefined;
  }

  private publishTime(): void {
    this.store.setState({ nowMs: this.getNowMs() });
  }
}

function takeSample(serverMs: number): ClockSample {
  return { serverMs, wallClockMs: Date.now(), monotonicMs: performance.now() };
}
