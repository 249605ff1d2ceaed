import { expect, test } from 'vitest';
import type { TagSeed } from '../../../dev/insertPlant.js';
import { getEncapsulationFrameLength } from '../../../src/drivers/ethernetIp/EthernetIpSession.js';
import { writeTag } from '../../support/deviceActions.js';
import { SETPOINT, startDeviceWithTags, SWITCH } from '../../support/startDeviceWithTags.js';
import { startFrameServer } from '../../support/startFrameServer.js';
import { respondToLogixFrame, getEmbeddedRequest } from './respondToLogixFrame.js';

const SEND_RR_DATA = 0x6f;
const WRITE_SERVICES = [0x4d, 0x4e];

async function startController(tagSeed: Omit<TagSeed, 'name'>) {
  const controller = { writesHex: [] as string[], onRequest: () => {} };
  const address = await startFrameServer({
    getFrameLength: getEncapsulationFrameLength,
    respondToFrame(frame) {
      controller.onRequest();
      const request = frame[0] === SEND_RR_DATA ? getEmbeddedRequest(frame) : undefined;
      if (request && WRITE_SERVICES.includes(request[0])) controller.writesHex.push(request.toString('hex'));
      return respondToLogixFrame(frame, 0);
    },
  });
  const options = { driver: 'ethernetIp', pollIntervalMs: 3_600_000 } as const;
  const { server, tags } = await startDeviceWithTags({ protocol: 'proprietary', address, options }, [
    tagSeed,
  ]);
  return { server, tag: tags[0], controller };
}

test.each([
  { value: true, orMask: '00020000', andMask: 'ffffffff' },
  { value: false, orMask: '00000000', andMask: 'fffdffff' },
])('writes $value to one bit with the Read Modify Write service', async ({ value, orMask, andMask }) => {
  const { server, tag, controller } = await startController({ ...SWITCH, address: 'AB.9' });

  await writeTag(server, tag, value);

  expect(controller.writesHex).toEqual([`4e02910241420400${orMask}${andMask}`]);
});

test('refuses a fraction that the controller’s DINT cannot hold', async () => {
  const { server, tag, controller } = await startController({ ...SETPOINT, address: 'Speed' });

  const outcome = await writeTag(server, tag, 12.7);

  expect(outcome).toEqual({ status: 'refused', cause: expect.stringContaining('steps of 1') });
  expect(controller.writesHex).toEqual([]);
});

test('does not write when the deadline passes while the type is being read', async () => {
  const { server, tag, controller } = await startController({ ...SETPOINT, address: 'Speed' });
  controller.onRequest = () => server.clock.advanceTime(5001);

  const outcome = await writeTag(server, tag, 40, 5000);

  expect(outcome.status).toBe('refused');
  expect(controller.writesHex).toEqual([]);
});
