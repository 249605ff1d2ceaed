import { expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';

test('discards a device’s values when the reload of a concurrent edit finds its new address', async () => {
  const server = await startTestServer();
  const { site, device, tag } = await server.createPlant();
  const { database, catalog, telemetry } = server.services;
  server.publishValue(tag, 5);
  await database
    .updateTable('devices')
    .set({ address: 'Another gateway', version: device.version + 1 })
    .execute();

  await catalog.reloadSite(site.id);
  await catalog.reloadSite(site.id, [device.id]);

  expect(telemetry.getLatestReading(tag)).toBeUndefined();
});
