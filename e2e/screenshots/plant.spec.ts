import type { ModbusSimulator } from '../../server/dev/plant/ModbusSimulator.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { chooseFile, fillFields, pressButton } from '../support/inputs.js';
import { openSite, openTab, signIn } from '../support/navigation.js';
import { openNewDevice, openPlantAsEngineer } from '../support/plant.js';
import { demoteAllUsers, holdRequests } from '../support/screenStates.js';

const LONG_NAME = 'Secondary clarifier return activated sludge pump discharge header flow totaliser';
const SETPOINT = {
  name: 'Pressure setpoint',
  unit: 'bar',
  kind: 'setpoint',
  writable: true,
  minWrite: 10,
  maxWrite: 80,
  address: '40004',
} as const;

async function createPumpStation(server: TestServer, plc: ModbusSimulator) {
  const unit = plc.getUnit();
  unit.setNumber('40001', 6.3, { rawType: 'float32' });
  unit.setWords('40003', [412, 35]);
  unit.setNumber('40005', -123_456_789, { rawType: 'int32' });
  unit.setBit('00001', true);
  const site = await server.createSite();
  const hall = await server.createSection(site);
  const device = await server.createDevice(hall, { protocol: 'modbus', address: plc.address });
  await server.createTags(device, [
    {
      name: 'Outlet pressure',
      unit: 'bar',
      address: '40001',
      options: { rawType: 'float32' },
      thresholds: [{ level: 'H', limit: 6 }],
    },
    { name: 'Outlet flow', unit: 'm³/h', address: '40003' },
    SETPOINT,
    { name: 'Pump P-101', dataType: 'bool', kind: 'runCommand', address: '00001' },
    { name: LONG_NAME, unit: 'm³/day', address: '40005', options: { rawType: 'int32' } },
    { name: 'Bearing temperature' },
  ]);
  const dosingRoom = await server.createSection(site, 'Dosing room');
  // The Modbus simulator does not implement S7, so this device stays offline.
  await server.createDevice(dosingRoom, {
    name: 'Analyser panel',
    address: plc.address,
    options: { driver: 's7' },
  });
  return site;
}

test('Plant tab and device screen', async ({ page, server, plc }) => {
  await openPlantAsEngineer(page, server, await createPumpStation(server, plc));
  await captureWithText(page, /Offline since/, 'plant-tree');
  await page.getByRole('searchbox').fill('outlet');
  await captureScreen(page, 'plant-search');
  await page.getByRole('searchbox').fill('turbine');
  await captureWithText(page, 'No matches', 'plant-search-empty');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'plant-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'Details of Analyser panel');
  await captureWithText(page, 'Last error', 'device-unreachable');
  await pressButton(page, 'Back');
  await pressButton(page, 'Details of Pump PLC');
  await captureScreen(page, 'device-online');
  await page.context().setOffline(true);
  await captureWithText(page, /Offline — last update/, 'device-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'plant-offline');
});

test('Plant tab of an operator', async ({ page, server, plc }) => {
  const site = await createPumpStation(server, plc);
  await openSite(page, await server.createUserWithRole('operator', site), site);
  await openTab(page, 'Plant');
  await captureWithText(page, '412 m³/h', 'plant-operator');
});

test('Plant tab while loading and after a failure', async ({ page, server }) => {
  const { site } = await server.createPlant();
  const failRequests = await holdRequests(page, '**/tree');
  await openPlantAsEngineer(page, server, site);
  await captureScreen(page, 'plant-loading');
  failRequests();
  await captureWithText(page, 'Couldn’t load this', 'plant-error');
});

test('site, section and device editors', async ({ page, server, plc }) => {
  await signIn(page, await server.createUser({ organizationRole: 'engineer' }));
  await pressButton(page, 'Create site');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter a name', 'site-editor-error');
  await pressButton(page, 'Time zone');
  await captureWithText(page, 'Abidjan', 'site-editor-time-zones');
  await pressButton(page, 'Dismiss');
  await fillFields(page, { Name: 'North Pump House' });
  await pressButton(page, 'Save');
  await captureWithText(page, 'No devices yet', 'plant-empty');
  await pressButton(page, 'Add a device');
  await captureScreen(page, 'section-editor');
  await fillFields(page, { Name: 'Pump hall' });
  await pressButton(page, 'Save');
  await captureWithText(page, 'New device', 'device-editor-new');
  await fillFields(page, { Name: 'Pump PLC', Address: plc.address });
  await pressButton(page, 'Advanced');
  await pressButton(page, 'Test connection');
  await captureWithText(page, 'The device answered.', 'device-editor-modbus');
  await fillFields(page, { Address: '' });
  for (const protocol of ['MQTT', 'OPC UA', 'Siemens S7', 'Allen-Bradley', 'Gateway']) {
    await pressButton(page, 'Protocol');
    await page.getByRole('radio', { name: protocol }).click();
    await captureScreen(page, `device-editor-${protocol.toLowerCase().replace(' ', '-')}`);
  }
});

test('tag editor', async ({ page, server, plc }) => {
  plc.getUnit().setWords('40001', [0x999a, 0x40c9]);
  await openNewDevice(page, server, { protocol: 'modbus', address: plc.address });
  await pressButton(page, 'Add a tag');
  await captureScreen(page, 'tag-editor-new');
  await fillFields(page, { Name: 'Pressure setpoint', Unit: 'bar', Address: '17' });
  await pressButton(page, 'Save');
  await captureWithText(page, /Enter a register number/, 'tag-editor-error');
  await fillFields(page, { Address: '40001' });
  await pressButton(page, 'Test read');
  await captureWithText(page, 'Raw words', 'tag-editor-test-read');
  await pressButton(page, '32-bit float, CDAB');
  await page.getByRole('radio', { name: 'Setpoint' }).click();
  await page.getByRole('switch', { name: 'Allow control' }).click();
  await fillFields(page, { 'Lowest allowed': '10', 'Highest allowed': '80' });
  await pressButton(page, 'Advanced');
  await page.getByRole('textbox', { name: 'Range bar to' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tag-editor-setpoint');
  await page.context().setOffline(true);
  await captureWithText(page, /Offline — last update/, 'tag-editor-offline');
});

test('MQTT test read', async ({ page, server, broker }) => {
  const message = '{"Time":"2026-03-02T18:25:03","DS18B20-2":{"Temperature":22.6},"Relay":"ON"}';
  await broker.publishMessage('plant/pump1', message, { retain: true });
  await openNewDevice(page, server, { name: 'Vibration sensors', protocol: 'mqtt', address: broker.address });
  await pressButton(page, 'Add a tag');
  await fillFields(page, { Topic: 'plant/pump1' });
  await pressButton(page, 'Test read');
  await captureWithText(page, 'Tap the field to read', 'tag-editor-mqtt-message');
});

test('OPC UA trust and browsing', async ({ page, server, opcServer }) => {
  await openNewDevice(page, server, { name: 'Dosing skid', protocol: 'opc', address: opcServer.address });
  await captureWithText(page, 'Check the certificate', 'device-untrusted');
  await pressButton(page, 'Check the certificate');
  await captureScreen(page, 'device-trust');
  await pressButton(page, /^Trust$/);
  const failRequests = await holdRequests(page, /\/nodes/);
  await pressButton(page, 'Browse the server');
  await captureScreen(page, 'node-browser-loading');
  failRequests();
  await captureWithText(page, 'Couldn’t load this', 'node-browser-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await pressButton(page, /^PLC$/);
  await page.getByRole('checkbox', { name: 'Chlorine residual' }).click();
  await captureScreen(page, 'node-browser');
});

test('gateway key, conflict and deletion', async ({ page, server }) => {
  const device = await openNewDevice(page, server, { name: 'SCADA gateway' });
  await pressButton(page, 'Create a key');
  await captureWithText(page, 'Shown only this once', 'device-key');
  await pressButton(page, 'I’ve copied it');
  await captureWithText(page, 'Revoke the key', 'device-gateway');
  await pressButton(page, 'Edit device');
  const colleague = await server.createUserWithRole('engineer', { id: device.siteId });
  await colleague.api
    .put(`/devices/${device.id}`)
    .send({ name: 'Renamed', protocol: 'proprietary', address: 'Office', version: 1 });
  await fillFields(page, { Name: 'Office gateway' });
  await pressButton(page, 'Save');
  await captureWithText(page, /Someone else changed/, 'device-editor-conflict');
  await pressButton(page, 'Delete device');
  await captureScreen(page, 'device-editor-delete');
});

test('tag import', async ({ page, server, plc }) => {
  const device = await openNewDevice(page, server, { protocol: 'modbus', address: plc.address });
  await server.createTag(device, SETPOINT);
  await pressButton(page, 'Import tags');
  await captureScreen(page, 'tag-import-start');
  const failRequests = await holdRequests(page, /tag-imports/);
  await chooseFile(page, 'Choose a file', 'name\nFlow');
  await captureScreen(page, 'tag-import-loading');
  failRequests();
  await captureWithText(page, /reach the server/, 'tag-import-error');
  await page.unrouteAll();
  await chooseFile(page, 'Choose a file', '');
  await expect(page.getByText(/reach the server/)).toBeHidden();
  await captureWithText(page, 'Couldn’t check this file', 'tag-import-unreadable');
  await chooseFile(page, 'Choose a file', 'name;address;scale\nFlow;40003;1,250\nFlow;40004;\nLevel;4x00z5;');
  await captureWithText(page, '3 errors to fix', 'tag-import-errors');
  const rows = [
    'Outlet flow,40003,uint16,0.1,m³/h,New',
    'Pressure setpoint,40009,,,bar,',
    `${LONG_NAME},40005,real,,m³,`,
  ];
  await chooseFile(
    page,
    'Choose the corrected file',
    ['name,address,type,scale,unit,Remarks', ...rows].join('\n'),
  );
  await captureWithText(page, 'Import 3 tags', 'tag-import-preview');
  await pressButton(page, 'Columns');
  await captureScreen(page, 'tag-import-columns');
});

test('an editor after the engineer role is taken away', async ({ page, server }) => {
  await openNewDevice(page, server, {});
  await pressButton(page, 'Add a tag');
  await demoteAllUsers(server);
  await captureWithText(page, /needs the engineer role/, 'tag-editor-not-permitted');
});
