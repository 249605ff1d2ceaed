import type { DeviceSeed } from '../../../dev/insertPlant.js';
import { getTagSettings } from '../../../src/plant/tagSettings.js';
import { startPlant } from '../../support/startPlant.js';
import { startRecordingPeer } from '../startRecordingPeer.js';

const DEVICE_SEEDS = {
  modbus: (address) => ({ protocol: 'modbus', address }),
  mqtt: (address) => ({ protocol: 'mqtt', address: `mqtt://${address}` }),
  s7: (address) => ({ protocol: 'proprietary', address, options: { driver: 's7' } }),
} satisfies Record<string, (address: string) => Partial<DeviceSeed>>;

/** A device without tags, and the import and export as its engineer calls them. */
export async function startImportTarget(driver: keyof typeof DEVICE_SEEDS = 'modbus') {
  const { server, section, engineer } = await startPlant();
  const peer = await startRecordingPeer();
  const device = await server.createDevice(section, {
    name: 'Target',
    ...DEVICE_SEEDS[driver](peer.address),
  });
  const listTags = () => server.services.catalog.getDevice(device.id)?.tags ?? [];
  return {
    server,
    device,
    engineer,
    listTags,
    listSettings: () => listTags().map(getTagSettings),
    importFile: (file: string | Buffer, query: Record<string, string> = {}) =>
      engineer.api
        .post(`/devices/${device.id}/tag-imports`)
        .query(query)
        .type('application/octet-stream')
        .send(Buffer.from(file)),
    exportFile: async () => (await engineer.api.get(`/devices/${device.id}/tag-export`).expect(200)).text,
  };
}
