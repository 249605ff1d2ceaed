import type { Database } from '../../src/database/database.js';
import { insertDevice, insertSection, insertTags } from '../insertPlant.js';
import {
  type RunningGaugehouse,
  SECTION_NAMES,
  type SectionName,
  type SimulatedDevice,
} from './SimulatedDevice.js';
import type { SimulatedPlant } from './startSimulatedPlant.js';
import type { Signal } from './stationPhysics.js';

export interface InsertedPlant {
  readonly sectionIds: ReadonlyMap<SectionName, string>;
  readonly tagIds: ReadonlyMap<Signal, string>;
}

async function insertDeviceTags(
  database: Database,
  deviceId: string,
  { tags }: SimulatedDevice,
): Promise<Map<Signal, string>> {
  const ids = await insertTags(
    database,
    deviceId,
    tags.map(({ seed }) => seed),
  );
  const tagIds = new Map(
    tags.flatMap(({ signal }, index) => (ids[index] ? [[signal, ids[index]] as const] : [])),
  );
  for (const { signal, feedbackSignal, seed } of tags) {
    const tagId = tagIds.get(signal);
    if (!feedbackSignal || !tagId) continue;
    const options = JSON.stringify({ ...seed.options, feedbackTagId: tagIds.get(feedbackSignal) });
    await database.updateTable('tags').set({ options }).where('id', '=', tagId).execute();
  }
  return tagIds;
}

/** Inserts the sections, devices, tags and thresholds that read `plant`. */
export async function insertSimulatedPlant(
  database: Database,
  siteId: string,
  plant: SimulatedPlant,
): Promise<InsertedPlant> {
  const sectionIds = new Map<SectionName, string>();
  const tagIds = new Map<Signal, string>();
  for (const [sectionIndex, name] of SECTION_NAMES.entries()) {
    const sectionId = await insertSection(database, { siteId, name, sortOrder: sectionIndex });
    sectionIds.set(name, sectionId);
    const devices = plant.devices.filter((device) => device.sectionName === name);
    for (const [sortOrder, device] of devices.entries()) {
      const deviceId = await insertDevice(database, sectionId, { ...device.seed, sortOrder });
      for (const [signal, tagId] of await insertDeviceTags(database, deviceId, device))
        tagIds.set(signal, tagId);
    }
  }
  return { sectionIds, tagIds };
}

/** Lets the devices that call the server find it. They are matched to the catalog by address. */
export async function connectSimulatedPlant(plant: SimulatedPlant, server: RunningGaugehouse): Promise<void> {
  const catalogDevices = server.services.catalog.listDevices();
  for (const device of plant.devices) {
    const catalogDevice = catalogDevices.find(({ address }) => address === device.seed.address);
    if (catalogDevice) await device.connectToServer?.(server, catalogDevice.id);
  }
}
