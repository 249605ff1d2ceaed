import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';
import { chooseFile, fillFields, pressButton } from './support/inputs.js';
import { signIn } from './support/navigation.js';
import { openNewDevice, openPlantAsEngineer } from './support/plant.js';

test('acceptance check 2: an engineer with no sites creates a site, a section, a device and a tag', async ({
  page,
  server,
  plc,
}) => {
  await signIn(page, await server.createUser({ organizationRole: 'engineer' }));

  await pressButton(page, 'Create site');
  await fillFields(page, { Name: 'North Pump House' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a device');
  await fillFields(page, { Name: 'Pump hall' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'New device' })).toBeVisible();
  await fillFields(page, { Name: 'Pump PLC', Address: plc.address });
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a tag');
  await fillFields(page, { Name: 'Outlet pressure', Unit: 'bar' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Show in Plant');

  await expect(page.getByRole('heading', { name: 'Pump hall' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Details of Pump PLC, Modbus' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Outlet pressure, Not connected yet' })).toBeVisible();
});

test('a Modbus device and tag, tested before saving, give a live value', async ({ page, server, plc }) => {
  const format = { rawType: 'float32', byteOrder: 'CDAB' } as const;
  plc.getUnit().setNumber('40001', 6.3, format);
  const site = await server.createSite();
  await server.createSection(site);
  await openPlantAsEngineer(page, server, site);

  await pressButton(page, 'Add a device');
  await fillFields(page, { Name: 'Pump PLC', Address: plc.address });
  await pressButton(page, 'Test connection');
  await expect(page.getByText('The device answered.')).toBeVisible();
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a tag');
  await fillFields(page, { Name: 'Outlet pressure', Unit: 'bar', Address: '40001' });
  await pressButton(page, 'Test read');
  await pressButton(page, '32-bit float, CDAB 6.3');
  await pressButton(page, 'Save');
  await pressButton(page, 'Show in Plant');
  await expect(page.getByRole('button', { name: 'Outlet pressure, 6.3 bar' })).toBeVisible();
  plc.getUnit().setNumber('40001', 5.1, format);

  await expect(page.getByRole('button', { name: 'Outlet pressure, 5.1 bar' })).toBeVisible();
});

test('a corrected tag list is imported and gives live values', async ({ page, server, plc }) => {
  plc.getUnit().setNumber('40003', 4120);
  await openNewDevice(page, server, { protocol: 'modbus', address: plc.address });
  await pressButton(page, 'Import tags');

  await chooseFile(page, 'Choose a file', 'Name;Address;Scale;Unit\nFlow;40003;0,1;m³/h\nLevel;17;;%');
  await expect(page.getByText('Line 3 · Address')).toBeVisible();
  await chooseFile(
    page,
    'Choose the corrected file',
    'Name;Address;Scale;Unit\nFlow;40003;0,1;m³/h\nLevel;40017;;%',
  );
  await pressButton(page, 'Import 2 tags');
  await pressButton(page, 'Show in Plant');

  await expect(page.getByRole('button', { name: 'Flow, 412 m³/h' })).toBeVisible();
});

test('a device’s tags are exported as CSV', async ({ page, server }) => {
  const device = await openNewDevice(page, server, {});
  await server.createTag(device, { address: 'pump1.pressure' });

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export tags')]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Outlet pressure,pump1.pressure,number,bar',
  );
});

test('tapping a field of an MQTT message fills in its path', async ({ page, server, broker }) => {
  await broker.publishMessage('plant/pump1', '{"DS18B20-2":{"Temperature":22.6}}', { retain: true });
  await openNewDevice(page, server, { protocol: 'mqtt', address: broker.address });
  await pressButton(page, 'Add a tag');
  await fillFields(page, { Topic: 'plant/pump1' });

  await pressButton(page, 'Test read');
  await pressButton(page, /Temperature.* 22\.6/);

  await expect(page.getByRole('textbox', { name: 'Value path' })).toHaveValue(/DS18B20-2.*Temperature/);
});

test('an OPC UA server is trusted and browsed to add a live tag', async ({ page, server, opcServer }) => {
  await openNewDevice(page, server, { name: 'Dosing skid', protocol: 'opc', address: opcServer.address });

  await page.getByRole('button', { name: 'Check the certificate' }).click({ timeout: 60_000 });
  await pressButton(page, /^Trust$/);
  await expect(page.getByText('Last error')).toBeHidden();
  await pressButton(page, 'Browse the server');
  await pressButton(page, /^PLC$/);
  await page.getByRole('checkbox', { name: 'Chlorine residual' }).click();
  await pressButton(page, 'Add 1 tag');
  await expect(page.getByText('1 tag added')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Show in Plant');

  await expect(page.getByRole('button', { name: 'Chlorine residual, 0.82' })).toBeVisible();
});

test('a deleted site leaves the Site picker', async ({ page, server }) => {
  const { site } = await server.createPlant();
  await openPlantAsEngineer(page, server, site);

  await pressButton(page, /site menu/);
  await pressButton(page, 'Site settings');
  await pressButton(page, 'Delete site');
  await pressButton(page, /^Delete$/);

  await expect(page.getByText('No sites yet')).toBeVisible();
});
