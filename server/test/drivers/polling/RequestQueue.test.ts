import { expect, test } from 'vitest';
import { RequestQueue } from '../../../src/drivers/polling/RequestQueue.js';

test('runs one task at a time, and a write before the polls that were waiting', async () => {
  const queue = new RequestQueue();
  const events: string[] = [];
  const createTask = (name: string) => async () => {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  };

  await Promise.all([
    ...['poll 1', 'poll 2', 'poll 3'].map((name) => queue.runTask('poll', createTask(name))),
    queue.runTask('write', createTask('write')),
  ]);

  expect(events).toEqual(
    ['poll 1', 'write', 'poll 2', 'poll 3'].flatMap((name) => [`start ${name}`, `end ${name}`]),
  );
});

test('continues after a task fails', async () => {
  const queue = new RequestQueue();

  const results = await Promise.allSettled([
    queue.runTask('poll', () => Promise.reject(new Error('Failed'))),
    queue.runTask('poll', () => Promise.resolve(2)),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});
