import { expect, test } from 'vitest';
import { startPlant } from '../support/startPlant.js';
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

test('an edit of one tag keeps the objects of its device’s other tags', async () => {
  const { server, device, tag, engineer } = await startPlant();
  const otherTag = await server.createTag(device, { name: 'Outlet flow' });

  await engineer.api
    .put(`/tags/${tag.id}`)
    .send({ name: 'Level', dataType: 'number', version: 1 })
    .expect(200);

  expect(server.services.catalog.getTag(otherTag.id)).toBe(otherTag);
});

test('concurrent changes to single tags leave what a whole reload gives', async () => {
  const { server, site, device, tag, engineer } = await startPlant();
  const { catalog } = server.services;
  const deletedTag = await server.createTag(device, { name: 'Outlet flow' });
  const thresholds = [{ level: 'H', limit: 6, deadband: 0, severity: 'warning' }];
  await Promise.all([
    engineer.api.put(`/tags/${tag.id}/thresholds`).send({ thresholds }).expect(200),
    engineer.api.delete(`/tags/${deletedTag.id}`).expect(204),
    engineer.api.post(`/devices/${device.id}/tags`).send({ name: 'Level', dataType: 'number' }).expect(201),
  ]);
  const sections = catalog.getSite(site.id)?.sections;

  await catalog.reloadSite(site.id, [device.id]);

  expect(sections).toEqual(catalog.getSite(site.id)?.sections);
});

test('moving a tag leaves what a whole reload gives', async () => {
  const { server, site, device, tag, engineer } = await startPlant();
  const { catalog } = server.services;
  await server.createTags(device, [{ name: 'Outlet flow' }, { name: 'Level' }]);
  await engineer.api.put(`/tags/${tag.id}/position`).send({ index: 1 }).expect(204);
  const sections = catalog.getSite(site.id)?.sections;

  await catalog.reloadSite(site.id, [device.id]);

  expect(sections).toEqual(catalog.getSite(site.id)?.sections);
});
