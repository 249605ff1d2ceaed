import { expect, test } from 'vitest';
import { getS7FrameLength } from '../../../src/drivers/s7/S7Session.js';
import { createUnsavedDevice, writeTag } from '../../support/deviceActions.js';
import { SETPOINT, startDeviceWithTags } from '../../support/startDeviceWithTags.js';
import { startFrameServer } from '../../support/startFrameServer.js';
import { startTestServer } from '../../support/startTestServer.js';
import { respondToS7Frame } from './respondToS7Frame.js';

const WRITE_FUNCTION = 0x05;

function startPlc(respondToFrame: (frame: Buffer) => Buffer) {
  return startFrameServer({ getFrameLength: getS7FrameLength, respondToFrame });
}

async function testConnection(address: string, options = {}) {
  const server = await startTestServer();
  return server.services.supervisor.testConnection(createUnsavedDevice({ driver: 's7', address, options }));
}

test('suggests checking PUT/GET and optimised block access on error 0x8104', async () => {
  const address = await startPlc((frame) => respondToS7Frame(frame, { errorCode: 0x8104 }));

  const result = await testConnection(address);

  expect(result).toEqual({
    isConnected: false,
    cause: expect.stringMatching(/PUT\/GET.*optimised block access/),
  });
});

test('reports a write that gets error 0x8104 as refused, not unknown', async () => {
  const address = await startPlc((frame) =>
    respondToS7Frame(frame, { errorCode: frame[17] === WRITE_FUNCTION ? 0x8104 : 0 }),
  );
  const device = { protocol: 'proprietary', address, options: { driver: 's7' } } as const;
  const { server, tags } = await startDeviceWithTags(device, [{ ...SETPOINT, address: '%MW0' }]);

  const outcome = await writeTag(server, tags[0], 40);

  expect(outcome).toEqual({ status: 'refused', cause: expect.stringContaining('0x8104') });
});

test('suggests checking the rack and slot when the PLC closes the connection during the handshake', async () => {
  const address = await startPlc(() => {
    throw new Error('No CPU in this slot');
  });

  const result = await testConnection(address);

  expect(result.cause).toContain('rack and slot');
});

test('addresses the CPU in the configured rack and slot', async () => {
  const frames: Buffer[] = [];
  const address = await startPlc((frame) => {
    frames.push(frame);
    return respondToS7Frame(frame, {});
  });

  await testConnection(address, { rack: 1, slot: 3 });

  expect(frames[0].at(-1)).toBe(32 + 3);
});
