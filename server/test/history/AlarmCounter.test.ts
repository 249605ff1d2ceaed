import { expect, test } from 'vitest';
import { AlarmCounter } from '../../src/history/AlarmCounter.js';

/** `values` are ten seconds apart. Null is bad, and undefined is no reading. */
function countAlarms(values: (number | null | undefined)[], delaySeconds = 0) {
  const counter = new AlarmCounter({ level: 'H', limit: 6, deadband: 0.2, delaySeconds });
  for (const [index, value] of values.entries()) {
    if (value === undefined) continue;
    counter.addReading({
      timeMs: index * 10_000,
      value: value ?? NaN,
      isGood: value !== null,
      staleTimeoutMs: 60_000,
    });
  }
  return counter.countAlarms((values.length - 1) * 10_000);
}

test.each([
  { title: 'a value on the limit raises nothing', values: [6], expectedCount: 0 },
  { title: 'the last reading can raise an alarm', values: [5, 6.3], expectedCount: 1 },
  { title: 'a dip within the deadband is the same alarm', values: [6.3, 5.9, 6.3], expectedCount: 1 },
  { title: 'a dip to the deadband allows a second alarm', values: [6.3, 5.8, 6.3], expectedCount: 2 },
  { title: 'a bad reading does not clear', values: [6.3, null, 6.3], expectedCount: 1 },
  {
    title: 'a violation shorter than the delay raises nothing',
    values: [7, 7, 5],
    delaySeconds: 25,
    expectedCount: 0,
  },
  { title: 'a delay can end between two readings', values: [7, 7, 5], delaySeconds: 15, expectedCount: 1 },
  {
    title: 'a value that turns stale during the delay raises nothing',
    values: [7, ...Array(12)],
    delaySeconds: 90,
    expectedCount: 0,
  },
  {
    title: 'a bad reading does not restart the delay',
    values: [7, null, null, 7],
    delaySeconds: 15,
    expectedCount: 1,
  },
])('$title', ({ values, delaySeconds, expectedCount }) => {
  expect(countAlarms(values, delaySeconds)).toBe(expectedCount);
});
