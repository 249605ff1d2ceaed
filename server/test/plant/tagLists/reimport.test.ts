import { describe, expect, test } from 'vitest';
import type { TagSeed } from '../../../dev/insertPlant.js';
import { listAuditEntries } from '../../support/listAuditEntries.js';
import { startImportTarget } from './importFixtures.js';

const SETPOINT: TagSeed = {
  name: 'Speed setpoint',
  unit: 'Hz',
  kind: 'setpoint',
  writable: true,
  minWrite: 0,
  maxWrite: 50,
  address: '40001',
};

describe('importing onto existing tags', () => {
  test('a preview stores nothing', async () => {
    const { server, importFile, listTags } = await startImportTarget();

    const { body } = await importFile('name,address\nFlow,40001', { dryRun: 'true' });

    expect(body).toMatchObject({ isImported: false, createdCount: 1 });
    expect([listTags(), await listAuditEntries(server)]).toEqual([[], []]);
  });

  test('a tag of the same name is updated and keeps its history', async () => {
    const { server, device, importFile, listTags } = await startImportTarget();
    const tag = await server.createTag(device, { name: 'Flow', address: '40001' });
    server.publishValue(tag, 12);

    await importFile('name,address\nflow,40002').expect(200);

    expect(listTags()).toMatchObject([{ id: tag.id, key: tag.key, address: '40002', version: 2 }]);
    expect(await server.services.history.filterTagsWithReadings(listTags())).toHaveLength(1);
  });

  test('an absent column keeps its value, and an empty cell resets it', async () => {
    const { server, device, importFile, listTags } = await startImportTarget();
    await server.createTag(device, { name: 'Flow', address: '40001', options: { scale: 0.1, offset: 4 } });

    await importFile('name,offset\nFlow,').expect(200);

    expect(listTags()[0].options).toEqual({ scale: 0.1 });
  });

  test.each([
    ['address', '40002'],
    ['scale', '0.1'],
    ['max write', '500'],
  ])('a new %s switches a tag’s control off, and says so', async (header, cell) => {
    const { server, device, importFile, listTags } = await startImportTarget();
    await server.createTag(device, SETPOINT);

    const { body } = await importFile(`name,${header}\nSpeed setpoint,${cell}`);

    expect(listTags()[0].writable).toBe(false);
    expect(body.warnings).toEqual([expect.stringContaining('“Speed setpoint”: control is switched off')]);
  });

  test('a change of display only leaves control on', async () => {
    const { server, device, importFile, listTags } = await startImportTarget();
    await server.createTag(device, SETPOINT);

    await importFile('name,address,decimals\nSpeed setpoint,40001,1');

    expect(listTags()).toMatchObject([{ writable: true, options: { decimals: 1 } }]);
  });

  test('spelling out the default scaling and byte order leaves control on', async () => {
    const { server, device, importFile, listTags } = await startImportTarget();
    await server.createTag(device, SETPOINT);

    await importFile('name,address,byte order,scale,offset\nSpeed setpoint,40001,ABCD,1,0');

    expect(listTags()[0].writable).toBe(true);
  });

  test('the type of a tag with history cannot change', async () => {
    const { server, device, importFile } = await startImportTarget();
    server.publishValue(await server.createTag(device, { name: 'Flow', address: '40001' }), 12);

    const { body } = await importFile('name,type\nFlow,bool');

    expect(body.fieldErrors).toEqual({ 'Line 2, type': expect.stringContaining('has history') });
  });

  test('the audit log has the import and each changed tag', async () => {
    const { server, device, importFile } = await startImportTarget();
    await server.createTag(device, { name: 'Flow', address: '40001' });

    await importFile('name,address\nFlow,40002\nLevel,40003');

    expect(await listAuditEntries(server)).toMatchObject([
      { action: 'tag.updated', before: { address: '40001' }, after: { address: '40002' } },
      { action: 'tags.imported', target: device.id, after: { createdCount: 1, updatedCount: 1 } },
    ]);
  });

  test('20,000 MQTT tags are imported in the file’s order', async () => {
    const { importFile, listTags } = await startImportTarget('mqtt');
    const names = Array.from({ length: 20_000 }, (_, index) => `Tag ${index}`);

    await importFile(
      `name,topic,value path\n${names.map((name, index) => `${name},plant/${index},$.v`).join('\n')}`,
    ).expect(200);

    expect(listTags().map((tag) => tag.name)).toEqual(names);
  });
});

describe('export', () => {
  const SEEDS = {
    modbus: [
      { ...SETPOINT, options: { rawType: 'int32', byteOrder: 'CDAB', scale: 0.1 } },
      { name: 'Level', address: '30002', options: { scale: 1.125, offset: -2.5e-7 } },
      { name: '=1+1, "A"', unit: '-', address: '30001', options: { invalidRawValues: [-1, 32_768] } },
      { name: "'@quoted", dataType: 'bool', address: '40009', options: { bitIndex: 0, trueLabel: 'Open' } },
      { name: 'Not connected' },
    ],
    mqtt: [
      {
        ...SETPOINT,
        address: 'plant/pump',
        options: {
          valuePath: "$.values[?@.id=='a;b'].v",
          commandTopic: 'plant/set',
          commandTemplate: '{"v":{{value}}}',
        },
      },
    ],
  } satisfies Record<string, TagSeed[]>;

  test.each(['modbus', 'mqtt'] as const)('a %s list imports back unchanged', async (driver) => {
    const { server, device, importFile, exportFile } = await startImportTarget(driver);
    await server.createTags(device, SEEDS[driver]);

    const { body } = await importFile(await exportFile());

    expect(body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: SEEDS[driver].length });
  });

  test.each(['modbus', 'mqtt'] as const)(
    'a %s list gives another device the same tags, read-only',
    async (driver) => {
      const source = await startImportTarget(driver);
      const target = await startImportTarget(driver);
      await source.server.createTags(source.device, SEEDS[driver]);

      await target.importFile(await source.exportFile()).expect(200);

      expect(target.listSettings()).toEqual(
        source.listSettings().map((tag) => ({ ...tag, writable: false })),
      );
    },
  );

  test('a name that begins like a formula is escaped, and a negative number is not', async () => {
    const { server, device, exportFile } = await startImportTarget();
    await server.createTag(device, { name: '=1+1', address: '40001', options: { scale: -5 } });

    expect(await exportFile()).toBe(
      "name,address,type,unit,scale,kind\r\n'=1+1,40001,number,bar,-5,measure\r\n",
    );
  });
});
