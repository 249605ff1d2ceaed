import { expect, test, vi } from 'vitest';
import type { DeviceConnection } from '../../../src/drivers/driver.js';
import { TagStream } from '../../../src/drivers/supervisor/TagStream.js';
import { createDriverTag } from '../../support/createDriverTag.js';

function createTagStream() {
  const streamReadings = vi.fn<DeviceConnection['streamReadings']>().mockResolvedValue();
  const connection = { streamReadings, writeValue: vi.fn(), inspectTag: vi.fn(), closeConnection: vi.fn() };
  return { streamReadings, tagStream: new TagStream(connection) };
}

test('does not restart the stream for an equal list', async () => {
  const { streamReadings, tagStream } = createTagStream();
  const tag = createDriverTag();

  await tagStream.setTags([tag]);
  await tagStream.setTags([{ ...tag }]);

  expect(streamReadings).toHaveBeenCalledTimes(1);
});

test('drops only an edited tag’s readings while the driver is busy with the previous list', async () => {
  const { streamReadings, tagStream } = createTagStream();
  const [editedTag, otherTag] = [createDriverTag(), createDriverTag()];
  streamReadings.mockReturnValueOnce(new Promise(() => {}));
  void tagStream.setTags([editedTag, otherTag]);
  await expect.poll(() => streamReadings).toHaveBeenCalled();

  void tagStream.setTags([{ ...editedTag, options: { scale: 10 } }, otherTag]);

  const readings = [editedTag, otherTag].map(({ id }) => ({ tagId: id, value: 1, quality: 'good' as const }));
  expect(tagStream.dropOutdatedReadings(readings)).toEqual([readings[1]]);
});
