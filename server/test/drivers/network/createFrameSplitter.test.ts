import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFrameSplitter } from '../../../src/drivers/network/createFrameSplitter.js';
import { splitIntoChunks } from '../../../src/runtime/collections.js';

test('restores the frames however TCP divides the stream', () => {
  const frame = fc.uint8Array().map((body) => Buffer.of(body.length + 1, ...body));

  fc.assert(
    fc.property(fc.array(frame), fc.integer({ min: 1, max: 30 }), (frames, chunkSize) => {
      const splitFrames = createFrameSplitter((bytes) => bytes[0]);
      const chunks = splitIntoChunks([...Buffer.concat(frames)], chunkSize);

      expect(chunks.flatMap((chunk) => splitFrames(Buffer.from(chunk)))).toEqual(frames);
    }),
  );
});
