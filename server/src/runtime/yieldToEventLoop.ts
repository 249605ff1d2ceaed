import { setImmediate } from 'node:timers/promises';

/** Lets pending I/O run, so that a long computation does not delay live values. */
export function yieldToEventLoop(): Promise<void> {
  return setImmediate();
}
