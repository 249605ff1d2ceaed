import type { Clock } from '../../runtime/clock.js';
import { TEST_READ_TIMEOUT_MS } from './limits.js';

/** Lets test reads wait for a message, by key. */
export class MessageWaiters<Message> {
  private readonly waiters = new Set<{ key: string; finishWait: (message?: Message) => void }>();

  constructor(private readonly clock: Clock) {}

  /** Undefined after the timeout. */
  waitForMessage(key: string): Promise<Message | undefined> {
    return new Promise((resolve) => {
      const finishWait = (message?: Message): void => {
        cancelTimer();
        this.waiters.delete(waiter);
        resolve(message);
      };
      const waiter = { key, finishWait };
      const cancelTimer = this.clock.setTimer(TEST_READ_TIMEOUT_MS, finishWait);
      this.waiters.add(waiter);
    });
  }

  hasWaiters(): boolean {
    return this.waiters.size > 0;
  }

  finishWaits(key: string, message?: Message): void {
    for (const waiter of this.waiters) if (waiter.key === key) waiter.finishWait(message);
  }

  cancelWaits(): void {
    for (const waiter of this.waiters) waiter.finishWait();
  }
}
