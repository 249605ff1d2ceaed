import { expect, onTestFinished, test } from 'vitest';
import { connectSimulatedPlant, insertSimulatedPlant } from '../../../dev/plant/insertSimulatedPlant.js';
import { startSimulatedPlant } from '../../../dev/plant/startSimulatedPlant.js';
import type { Signal } from '../../../dev/plant/stationPhysics.js';
import { writeTag } from '../../support/deviceActions.js';
import { startTestServer } from '../../support/startTestServer.js';
import { waitForReading, waitForValue } from '../../support/waitForDevice.js';

async function startPlantAndServer() {
  const server = await startTestServer();
  const plant = await startSimulatedPlant();
  onTestFinished(() => plant.stop());
  const { database, catalog } = server.services;
  const site = await server.createSite();
  const { tagIds } = await insertSimulatedPlant(database, site.id, plant);
  await catalog.reloadSite(site.id);
  await connectSimulatedPlant(plant, server);
  const tags = catalog.listDevices().flatMap((device) => device.tags);
  const getTag = (signal: Signal) => tags.filter(({ id }) => id === tagIds.get(signal))[0];
  return { server, tags, getTag };
}

test('gives every seeded tag a good value', async () => {
  const { server, tags } = await startPlantAndServer();

  const readings = await Promise.all(tags.map((tag) => waitForReading(server, tag)));

  expect(readings.map(({ quality }) => quality)).toEqual(tags.map(() => 'good'));
});

test('reports a started pump through its feedback tag', async () => {
  const { server, getTag } = await startPlantAndServer();
  await waitForValue(server, getTag('p102Running'), false);

  await writeTag(server, getTag('p102RunCommand'), true);

  const feedback = await waitForValue(server, getTag('p102Running'), true);
  expect(getTag('p102RunCommand').options.feedbackTagId).toBe(feedback.tag.id);
});
