import { expect, test } from 'vitest';
import { getEncapsulationFrameLength } from '../../../src/drivers/ethernetIp/EthernetIpSession.js';
import { startDeviceWithTags } from '../../support/startDeviceWithTags.js';
import { startFrameServer } from '../../support/startFrameServer.js';
import { respondToLogixFrame } from './respondToLogixFrame.js';

const READ_TAG_SUCCESS = Buffer.of(0xcc, 0, 0, 0);
const STATUS_OFFSET = 2;

/** Gives `status` to every Read Tag response in `frame`. */
function replaceReadStatuses(frame: Buffer, status: number) {
  for (let index = frame.indexOf(READ_TAG_SUCCESS); index >= 0; index = frame.indexOf(READ_TAG_SUCCESS)) {
    frame.writeUInt8(status, index + STATUS_OFFSET);
  }
  return frame;
}

test.each([0x06, 0x11])('reads the tags that a large structure truncates with status %d', async (status) => {
  const address = await startFrameServer({
    getFrameLength: getEncapsulationFrameLength,
    respondToFrame(frame) {
      const response = respondToLogixFrame(frame, 7);
      return frame.includes('Recipe') ? replaceReadStatuses(response, status) : response;
    },
  });

  const { values } = await startDeviceWithTags(
    { protocol: 'proprietary', address, options: { driver: 'ethernetIp' } },
    [{ address: 'Recipe' }, { address: 'Speed' }, { address: 'Level' }],
  );

  expect(values).toEqual([null, 7, 7]);
});
