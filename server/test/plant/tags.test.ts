import { describe, expect, test } from 'vitest';
import { listAuditEntries } from '../support/listAuditEntries.js';
import { startModbusPlant } from '../support/startModbusPlant.js';
import { startPlant } from '../support/startPlant.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForValue } from '../support/waitForDevice.js';

const RUN_COMMAND = { name: 'Start pump', unit: '', dataType: 'bool', kind: 'runCommand', writable: true };

async function startPlcWithEngineer() {
  const server = await startTestServer();
  const plant = await startModbusPlant(server);
  return { server, ...plant, engineer: await server.createUserWithRole('engineer', plant.site) };
}

describe('editing a tag', () => {
  test('a new tag is read by the running driver', async () => {
    const { server, device, unit, engineer } = await startPlcWithEngineer();
    unit.setNumber('40010', 58);

    const { body: tag } = await engineer.api.post(`/devices/${device.id}/tags`).send({
      name: 'Level',
      unit: 'm',
      dataType: 'number',
      kind: 'measure',
      writable: false,
      address: '40010',
      options: { scale: 0.1 },
    });

    await expect(waitForValue(server, tag, 5.8)).resolves.toMatchObject({ quality: 'good' });
  });

  test('an edit is audited with its options flattened', async () => {
    const { server, tag, engineer } = await startPlant({ tag: { options: { scale: 0.1 } } });

    await engineer.api
      .put(`/tags/${tag.id}`)
      .send({ name: tag.name, dataType: 'number', options: { scale: 2 }, version: 1 });

    expect(await listAuditEntries(server)).toMatchObject([
      { action: 'tag.updated', target: tag.id, before: { scale: 0.1 }, after: { scale: 2 } },
    ]);
  });

  test('the data type can change while there is no history', async () => {
    const { tag, engineer } = await startPlant();

    const { body } = await engineer.api
      .put(`/tags/${tag.id}`)
      .send({ name: tag.name, dataType: 'bool', version: 1 });

    expect(body).toMatchObject({ dataType: 'bool', version: 2 });
  });

  test('the data type is fixed once there is history', async () => {
    const { server, tag, engineer } = await startPlant();
    server.publishValue(tag, 4.8);

    const { body } = await engineer.api
      .put(`/tags/${tag.id}`)
      .send({ name: tag.name, dataType: 'bool', version: 1 });

    expect(body.fieldErrors.dataType).toContain('has history');
  });

  test('a tag moved past the end comes last', async () => {
    const { server, device, tag, engineer } = await startPlant();
    await server.createTags(device, [{ name: 'Flow' }, { name: 'Level' }]);

    await engineer.api.put(`/tags/${tag.id}/position`).send({ index: 99 }).expect(204);

    const { body } = await engineer.api.get(`/devices/${device.id}/tags`);
    expect(body.items).toMatchObject([{ name: 'Flow' }, { name: 'Level' }, { name: tag.name }]);
  });
});

describe('feedback tags', () => {
  test('one in another section is refused', async () => {
    const { server, site, device, engineer } = await startPlant();
    const otherDevice = await server.createDevice(await server.createSection(site, 'Dosing room'));
    const feedbackTag = await server.createTag(otherDevice, { dataType: 'bool' });

    const { body } = await engineer.api
      .post(`/devices/${device.id}/tags`)
      .send({ ...RUN_COMMAND, options: { feedbackTagId: feedbackTag.id } });

    expect(body.fieldErrors).toEqual({ 'options.feedbackTagId': 'Choose a tag in the same section.' });
  });

  test('one of another data type is refused', async () => {
    const { device, tag, engineer } = await startPlant();

    const { body } = await engineer.api
      .post(`/devices/${device.id}/tags`)
      .send({ ...RUN_COMMAND, options: { feedbackTagId: tag.id } });

    expect(body.fieldErrors).toEqual({ 'options.feedbackTagId': 'Choose an on/off tag.' });
  });

  test('one that is in use cannot be deleted', async () => {
    const { device, tag, engineer } = await startPlant({ tag: { name: 'Running', dataType: 'bool' } });
    await engineer.api
      .post(`/devices/${device.id}/tags`)
      .send({ ...RUN_COMMAND, options: { feedbackTagId: tag.id } });

    const { body } = await engineer.api.delete(`/tags/${tag.id}`);

    expect(body.reason).toBe('“Running” is the feedback tag of “Start pump”. Change that tag first.');
  });
});

describe('tests before saving', () => {
  test('a connection test reaches a device that is not saved', async () => {
    const { section, simulator, engineer } = await startPlcWithEngineer();

    const { body } = await engineer.api
      .post(`/sections/${section.id}/connection-tests`)
      .send({ protocol: 'modbus', address: simulator.address });

    expect(body).toEqual({ isConnected: true });
  });

  test('a test read gives the raw words and every decoding, and chooses none', async () => {
    const { device, unit, engineer } = await startPlcWithEngineer();
    unit.setNumber('40020', 6.3, { rawType: 'float32', byteOrder: 'CDAB' });

    const { body } = await engineer.api
      .post(`/devices/${device.id}/test-reads`)
      .send({ address: '40020', dataType: 'number' });

    expect(body.value).toBe(0x999a);
    expect(body.rawWords.slice(0, 2)).toEqual([0x999a, 0x40c9]);
    expect(body.decodings).toContainEqual({ rawType: 'float32', byteOrder: 'CDAB', value: 6.3 });
  });

  test('a test read of an invalid address is refused on its field', async () => {
    const { device, engineer } = await startPlcWithEngineer();

    const { body } = await engineer.api
      .post(`/devices/${device.id}/test-reads`)
      .send({ address: '17', dataType: 'number' });

    expect(body.fieldErrors.address).toMatch(/40001.*holding:0/);
  });

  test('browsing a device that has no address space is refused with the cause', async () => {
    const { device, engineer } = await startPlcWithEngineer();

    const response = await engineer.api.get(`/devices/${device.id}/nodes`);

    expect(response.body.code).toBe('deviceUnavailable');
  });
});
