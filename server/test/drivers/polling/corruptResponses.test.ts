import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { DeviceSeed } from '../../../dev/insertPlant.js';
import { createReadResponse, getFrameLength, parseRequest } from '../../../dev/plant/modbusFrames.js';
import { getEncapsulationFrameLength } from '../../../src/drivers/ethernetIp/EthernetIpSession.js';
import type { FrameLengthReader } from '../../../src/drivers/network/createFrameSplitter.js';
import { getS7FrameLength } from '../../../src/drivers/s7/S7Session.js';
import { startFrameServer } from '../../support/startFrameServer.js';
import { startModbusPlant } from '../../support/startModbusPlant.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForValue } from '../../support/waitForDevice.js';
import { respondToLogixFrame } from '../ethernetIp/respondToLogixFrame.js';
import { respondToS7Frame } from '../s7/respondToS7Frame.js';

const CASE_COUNT = 50;
const VALUE_BEFORE = 1;
const VALUE_AFTER = 2;

interface ProtocolCase {
  name: string;
  device: Pick<DeviceSeed, 'protocol' | 'options'>;
  addresses: string[];
  getFrameLength: FrameLengthReader;
  /** Responds as a device whose tags all hold `value`. */
  respondToFrame(frame: Buffer, value: number): Buffer;
}

const PROTOCOLS: ProtocolCase[] = [
  {
    name: 'Modbus',
    device: { protocol: 'modbus' },
    addresses: ['40001', '40002'],
    getFrameLength,
    respondToFrame: (frame, value) =>
      createReadResponse(frame, 'holding', Array(parseRequest(frame).count).fill(value)),
  },
  {
    name: 'S7',
    device: { protocol: 'proprietary', options: { driver: 's7' } },
    addresses: ['DB1.DBB0', 'DB1.DBB1'],
    getFrameLength: getS7FrameLength,
    respondToFrame: (frame, byteValue) => respondToS7Frame(frame, { byteValue }),
  },
  {
    name: 'EtherNet/IP',
    device: { protocol: 'proprietary', options: { driver: 'ethernetIp' } },
    addresses: ['First', 'Second'],
    getFrameLength: getEncapsulationFrameLength,
    respondToFrame: respondToLogixFrame,
  },
];

const byte = fc.oneof(fc.constantFrom(0, 1, 4, 0x7f, 0x80, 0xff), fc.nat(255));
const corruption = fc.oneof(
  fc.array(fc.tuple(fc.nat(), byte), { minLength: 1, maxLength: 4 }).map((changes) => (frame: Buffer) => {
    for (const [index, value] of changes) frame[index % frame.length] = value;
    return frame;
  }),
  fc.nat().map((length) => (frame: Buffer) => frame.subarray(0, length % frame.length)),
  fc.uint8Array({ maxLength: 60 }).map((bytes) => () => Buffer.from(bytes)),
  fc.uint8Array().map((bytes) => (frame: Buffer) => Buffer.concat([frame, bytes, frame])),
);

// The cases run side by side, since many of them end in a timeout. An uncaught exception fails the run.
test.each(PROTOCOLS)(
  '$name devices recover from any corrupt response, and another device stays online',
  async (protocol) => {
    const server = await startTestServer();
    const healthyPlant = await startModbusPlant(server);
    const offlineDeviceIds = new Set<string>();
    server.services.events.on('deviceStatusChanged', ({ device, status }) => {
      if (status.state === 'offline') offlineDeviceIds.add(device.id);
    });
    const tags = [];

    for (const [index, [corruptIndex, corruptFrame]] of fc
      .sample(fc.tuple(fc.nat(4), corruption), CASE_COUNT)
      .entries()) {
      let nextFrameIndex = 0;
      const address = await startFrameServer({
        getFrameLength: protocol.getFrameLength,
        respondToFrame(request) {
          const frameIndex = nextFrameIndex++;
          const response = protocol.respondToFrame(
            request,
            frameIndex > corruptIndex ? VALUE_AFTER : VALUE_BEFORE,
          );
          return frameIndex === corruptIndex ? corruptFrame(response) : response;
        },
      });
      const options = { ...protocol.device.options, pollIntervalMs: 300 };
      const device = await server.createDevice(healthyPlant.section, {
        ...protocol.device,
        name: `Case ${index}`,
        address,
        options,
      });
      tags.push(
        ...(await server.createTags(
          device,
          protocol.addresses.map((name) => ({ name, address: name })),
        )),
      );
    }

    await Promise.all(tags.map((tag) => waitForValue(server, tag, VALUE_AFTER)));
    expect(offlineDeviceIds).not.toContain(healthyPlant.device.id);
    expect(server.logLines.filter((line) => line.includes('threw'))).toEqual([]);
  },
);
