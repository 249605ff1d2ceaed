import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DeviceLink } from '../../../src/drivers/polling/DeviceLink.js';
import type { SessionLifetime } from '../../../src/drivers/polling/sessionSocket.js';
import { createLogger } from '../../../src/runtime/logger.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connectLink() {
  const sessions: SessionLifetime[] = [];
  const lossCauses: string[] = [];
  const link = new DeviceLink({
    openSession: async (lifetime) => ({ sessionNumber: sessions.push(lifetime) }),
    onLost: () => {},
    maxUnansweredCount: 3,
    logger: createLogger('silent'),
  });
  const releaseLink = link.acquireLink((cause) => lossCauses.push(cause));
  await link.connect();

  const getSessionNumber = () => link.runRequest('poll', async ({ sessionNumber }) => sessionNumber);
  const sendUnansweredRequest = (priority: 'poll' | 'write') =>
    link.runRequest(priority, () => new Promise(() => {})).catch((error) => error);
  return { link, sessions, lossCauses, releaseLink, getSessionNumber, sendUnansweredRequest };
}

test.each([
  { priority: 'poll', requestCount: 2, expectedSessionNumber: 1 },
  { priority: 'poll', requestCount: 3, expectedSessionNumber: 2 },
  { priority: 'write', requestCount: 1, expectedSessionNumber: 2 },
] as const)(
  'uses session $expectedSessionNumber after $requestCount unanswered of priority $priority',
  async ({ priority, requestCount, expectedSessionNumber }) => {
    const { getSessionNumber, sendUnansweredRequest } = await connectLink();

    for (let index = 0; index < requestCount; index++) void sendUnansweredRequest(priority);
    await vi.runAllTimersAsync();

    expect(await getSessionNumber()).toBe(expectedSessionNumber);
  },
);

test('reconnects without an outage when the device closes an idle connection', async () => {
  const { sessions, lossCauses, getSessionNumber } = await connectLink();
  vi.advanceTimersByTime(60_000);

  sessions[0].onClosed('Closed.');

  expect(await getSessionNumber()).toBe(2);
  expect(lossCauses).toEqual([]);
});

test('fails the request in flight as unanswered, and the queued one as undelivered, when the socket closes', async () => {
  const { sessions, lossCauses, sendUnansweredRequest } = await connectLink();
  const errors = Promise.all([sendUnansweredRequest('poll'), sendUnansweredRequest('write')]);
  await vi.advanceTimersByTimeAsync(0);

  sessions[0].onClosed('Closed.');

  expect(await errors).toMatchObject([{ failure: 'unanswered' }, { failure: 'undelivered' }]);
  expect(lossCauses).toEqual(['Closed.']);
});

test('stays open until its last user releases it', async () => {
  const { link, sessions, releaseLink } = await connectLink();
  const releaseSecondUse = link.acquireLink(() => {});

  releaseLink();
  expect(sessions[0].signal.aborted).toBe(false);

  releaseSecondUse();
  expect(sessions[0].signal.aborted).toBe(true);
});

test('serves a device’s consecutive polls after one timeout, while four silent devices retry', async () => {
  const { link, getSessionNumber } = await connectLink();
  for (let index = 0; index < 4; index++) {
    link.acquireLink(() => {});
    link.runRetry(() => new Promise(() => {})).catch(() => {});
  }
  await vi.advanceTimersByTimeAsync(0);
  let answeredCount = 0;
  const pollBlocks = async () => {
    for (; answeredCount < 10; answeredCount++) await getSessionNumber();
  };

  void pollBlocks();
  await vi.advanceTimersByTimeAsync(2100);

  expect(answeredCount).toBe(10);
});

test('does not hold up the next retry after one that failed at once', async () => {
  const { link } = await connectLink();
  link.acquireLink(() => {});
  const sendNextRetry = vi.fn(async () => {});
  link.runRetry(() => Promise.reject(new Error('Invalid response'))).catch(() => {});

  void link.runRetry(sendNextRetry);
  await vi.advanceTimersByTimeAsync(10);

  expect(sendNextRetry).toHaveBeenCalledOnce();
});
