import type { CancelTimer, Clock } from '../../../runtime/clock.js';

/** Each request makes the edge node send all of its metrics again, to every host. */
const MIN_REQUEST_INTERVAL_MS = 2000;
const BIRTH_TIMEOUT_MS = 5000;

/** Limits the rate of rebirth requests, and reports a birth that does not arrive. */
export class RebirthScheduler {
  private nextRequestTimeMs = 0;
  private cancelRequestTimer: CancelTimer | undefined;
  private cancelBirthTimer: CancelTimer | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly handlers: { sendRequest(): void; onBirthTimeout(): void },
  ) {}

  requestRebirth(): void {
    this.expectBirth();
    const delayMs = Math.max(0, this.nextRequestTimeMs - this.clock.getTimeMs());
    this.cancelRequestTimer ??= this.clock.setTimer(delayMs, () => {
      this.cancelRequestTimer = undefined;
      this.nextRequestTimeMs = this.clock.getTimeMs() + MIN_REQUEST_INTERVAL_MS;
      this.handlers.sendRequest();
    });
  }

  expectBirth(): void {
    this.cancelBirthTimer ??= this.clock.setTimer(BIRTH_TIMEOUT_MS, () => {
      this.cancelBirthTimer = undefined;
      this.handlers.onBirthTimeout();
    });
  }

  cancelTimers(): void {
    this.cancelRequestTimer?.();
    this.cancelBirthTimer?.();
    this.cancelRequestTimer = undefined;
    this.cancelBirthTimer = undefined;
  }
}
