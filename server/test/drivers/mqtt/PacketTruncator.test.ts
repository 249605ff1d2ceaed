import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PacketTruncator } from '../../../src/drivers/mqtt/PacketTruncator.js';

const MAX_REMAINING_LENGTH = 200;

/** A PUBLISH packet with a remaining length below 16,384. */
function createPacket(body: Uint8Array) {
  const { length } = body;
  const lengthBytes = length < 128 ? [length] : [128 + (length % 128), Math.floor(length / 128)];
  return Buffer.from([0x30, ...lengthBytes, ...body]);
}

test('shortens only the oversized packets, wherever the chunks end', () => {
  const bodies = fc.array(fc.uint8Array({ maxLength: 400, size: 'max' }));
  fc.assert(
    fc.property(bodies, fc.integer({ min: 1, max: 500 }), (packetBodies, chunkLength) => {
      const truncator = new PacketTruncator(MAX_REMAINING_LENGTH);
      const bytes = Buffer.concat(packetBodies.map(createPacket));
      const parts: Buffer[] = [];

      for (let offset = 0; offset < bytes.length; offset += chunkLength) {
        parts.push(...truncator.truncatePackets(bytes.subarray(offset, offset + chunkLength)));
      }

      const expected = packetBodies.map((body) => createPacket(body.subarray(0, MAX_REMAINING_LENGTH)));
      expect(Buffer.concat(parts).toString('hex')).toBe(Buffer.concat(expected).toString('hex'));
    }),
  );
});

test('passes on the start of the largest possible packet before the rest has arrived', () => {
  const truncator = new PacketTruncator(2);

  const parts = truncator.truncatePackets(Buffer.from([0x30, 0xff, 0xff, 0xff, 0x7f, 1, 2, 3, 4]));

  expect([...Buffer.concat(parts)]).toEqual([0x30, 2, 1, 2]);
});

test('throws for a remaining length of more than four bytes', () => {
  const truncator = new PacketTruncator(MAX_REMAINING_LENGTH);

  expect(() => truncator.truncatePackets(Buffer.alloc(5, 0xff))).toThrow('more than 4 bytes');
});
