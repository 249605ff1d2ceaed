import { expect, test, vi } from 'vitest';
import { EventBus } from '../../src/runtime/EventBus.js';
import { createLogger } from '../../src/runtime/logger.js';

test('calls the remaining listeners after one throws', () => {
  const events = new EventBus<{ changed: number }>(createLogger('silent'));
  const secondListener = vi.fn();
  events.on('changed', () => {
    throw new Error('Listener failure');
  });
  events.on('changed', secondListener);

  events.emit('changed', 1);

  expect(secondListener).toHaveBeenCalledWith(1);
});
