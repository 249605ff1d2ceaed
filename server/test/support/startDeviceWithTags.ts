import type { DeviceSeed, TagSeed } from '../../dev/insertPlant.js';
import { startTestServer } from './startTestServer.js';
import { waitForReading } from './waitForDevice.js';

export const SETPOINT = { kind: 'setpoint', writable: true, minWrite: -500, maxWrite: 500 } as const;
export const SWITCH = { dataType: 'bool', kind: 'runCommand', writable: true } as const;

/** A server that polls one device quickly. Resolves once each tag has a reading, good or bad. */
export async function startDeviceWithTags(
  deviceSeed: Omit<DeviceSeed, 'name'>,
  tagSeeds: Omit<TagSeed, 'name'>[],
) {
  const server = await startTestServer();
  const section = await server.createSection(await server.createSite());
  const device = await server.createDevice(section, {
    ...deviceSeed,
    options: { pollIntervalMs: 100, ...deviceSeed.options },
  });
  const tags = await server.createTags(
    device,
    tagSeeds.map((seed, index) => ({ name: `Tag ${index}`, ...seed })),
  );
  const readings = await Promise.all(tags.map((tag) => waitForReading(server, tag)));
  return { server, section, device, tags, readings, values: readings.map(({ value }) => value) };
}
