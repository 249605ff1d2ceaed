import { describe, expect, test } from 'vitest';
import { appendTagChange, createChangeLog, MAX_CHANGE_COUNT } from '../../src/plant/changeLog.js';
import { startPlant } from '../support/startPlant.js';

const TAG_INPUT = { name: 'Level', dataType: 'number', address: 'level' };

/** An operator of one section has read the tree. The engineer may edit the whole site. */
async function arrangeReader() {
  const plant = await startPlant();
  const { server, site, section, device } = plant;
  await server.createTag(device, { name: 'Outlet flow' });
  const hiddenTag = await server.createTag(
    await server.createDevice(await server.createSection(site, 'Dosing room')),
  );
  const reader = await server.createUserWithRole('operator', section);
  const treePath = `/sites/${site.id}/tree`;
  const { body: tree } = await reader.api.get(treePath).expect(200);
  const getChanges = async (since: string = tree.version) =>
    (await reader.api.get(`${treePath}/changes`).query({ since }).expect(200)).body.changes;
  return { ...plant, hiddenTag, reader, tree, treePath, getChanges };
}

describe('the changes since a version', () => {
  test('are empty for an unchanged tree', async () => {
    const { tree, getChanges } = await arrangeReader();

    const changes = await getChanges();

    expect(changes).toEqual({ version: tree.version, devices: [], tags: [], deletedTagIds: [] });
  });

  test('hold an edited tag once, and no other', async () => {
    const { tag, engineer, getChanges } = await arrangeReader();
    await engineer.api
      .put(`/tags/${tag.id}`)
      .send({ ...TAG_INPUT, version: 1 })
      .expect(200);
    const thresholds = [{ level: 'H', limit: 6, deadband: 0, severity: 'warning' }];
    await engineer.api.put(`/tags/${tag.id}/thresholds`).send({ thresholds }).expect(200);

    const changes = await getChanges();

    expect(changes.tags).toMatchObject([
      { id: tag.id, name: 'Level', thresholds, permissions: { canConfigure: false } },
    ]);
  });

  test('hold an added tag, a deleted one and their device', async () => {
    const { device, tag, engineer, getChanges } = await arrangeReader();
    await engineer.api.post(`/devices/${device.id}/tags`).send(TAG_INPUT).expect(201);
    await engineer.api.delete(`/tags/${tag.id}`).expect(204);

    const changes = await getChanges();

    expect(changes).toMatchObject({
      devices: [{ id: device.id }],
      tags: [{ name: 'Level' }],
      deletedTagIds: [tag.id],
    });
  });

  test('end at the version of the whole tree', async () => {
    const { tag, engineer, reader, treePath, getChanges } = await arrangeReader();
    await engineer.api.delete(`/tags/${tag.id}`).expect(204);
    const { body: tree } = await reader.api.get(treePath);

    const responses = [await getChanges(), await getChanges(tree.version)];

    expect(responses).toMatchObject([
      { version: tree.version, deletedTagIds: [tag.id] },
      { version: tree.version, deletedTagIds: [] },
    ]);
  });

  test('omit the tags of a hidden section', async () => {
    const { hiddenTag, engineer, getChanges } = await arrangeReader();
    await engineer.api.post(`/devices/${hiddenTag.deviceId}/tags`).send(TAG_INPUT).expect(201);
    await engineer.api.delete(`/tags/${hiddenTag.id}`).expect(204);

    const changes = await getChanges();

    expect(changes).toMatchObject({ devices: [], tags: [], deletedTagIds: [] });
  });
});

describe('a version is outdated', () => {
  test('after a change that is not a single tag’s', async () => {
    const { tag, engineer, getChanges } = await arrangeReader();

    await engineer.api.put(`/tags/${tag.id}/position`).send({ index: 1 }).expect(204);

    expect(await getChanges()).toBeNull();
  });

  test('after the user’s role changes', async () => {
    const { server, site, section, reader, getChanges } = await arrangeReader();
    const manager = await server.createUserWithRole('manager', site);
    const { body: tree } = await reader.api.get(`/sites/${site.id}/tree`);

    await manager.api
      .put(`/sites/${site.id}/users/${reader.id}/grants`)
      .send({ grants: [{ sectionId: section.id, role: 'engineer' }] });

    expect(await getChanges(tree.version)).toBeNull();
  });

  test('after a restart', async () => {
    const { server, getChanges } = await arrangeReader();

    await server.restart();

    expect(await getChanges()).toBeNull();
  });

  test('when the change log is full', () => {
    const tag = { id: 'tag', deviceId: 'device', sectionId: 'section' };
    const fullLog = { ...createChangeLog(), changedTags: Array(MAX_CHANGE_COUNT).fill(tag) };

    expect(appendTagChange(fullLog, tag).id).not.toBe(fullLog.id);
  });
});

test('the socket names a changed tag only to those who see it', async () => {
  const { site, tag, hiddenTag, engineer, reader } = await arrangeReader();
  const socket = await reader.connectSocket();
  await socket.subscribeToSite(site.id);

  await engineer.api.delete(`/tags/${hiddenTag.id}`).expect(204);
  await engineer.api.delete(`/tags/${tag.id}`).expect(204);

  expect(await socket.waitForMessage('configuration.changed')).toMatchObject({ tagId: tag.id });
});
