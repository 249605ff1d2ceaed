import { expect, test, vi } from 'vitest';
import { awaitWithTimeout } from '../../../src/drivers/network/awaitWithTimeout.js';

test('starts the timeout again until it is no longer extended', async () => {
  const isExtended = vi
    .fn(() => false)
    .mockReturnValueOnce(true)
    .mockReturnValueOnce(true);

  const result = awaitWithTimeout(new Promise(() => {}), 1, () => new Error('Timed out'), isExtended);

  await expect(result).rejects.toThrow('Timed out');
  expect(isExtended).toHaveBeenCalledTimes(3);
});
