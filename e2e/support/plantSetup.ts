import type { Page } from '@playwright/test';
import { ModbusSimulator } from '../../server/dev/plant/ModbusSimulator.js';
import { MqttBroker } from '../../server/dev/plant/MqttBroker.js';
import type { OpcSimulator } from '../../server/dev/plant/OpcSimulator.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { test as base } from './fixtures.js';
import { openSite, openTab } from './navigation.js';

interface Simulators {
  plc: ModbusSimulator;
  broker: MqttBroker;
  opcServer: OpcSimulator;
}

/** Each simulator starts only for a test that names it. */
export const test = base.extend<Simulators>({
  async plc({ server: _server }, provide) {
    const plc = await new ModbusSimulator().start();
    await provide(plc);
    await plc.stop();
  },
  async broker({ server: _server }, provide) {
    const broker = new MqttBroker();
    await broker.start();
    await provide(broker);
    await broker.stop();
  },
  async opcServer({ server: _server }, provide) {
    const { OpcSimulator } = await import('../../server/dev/plant/OpcSimulator.js');
    const opcServer = new OpcSimulator([
      { name: 'Chlorine residual', dataType: 'Float', value: 0.82 },
      { name: 'Dosing pump', dataType: 'Boolean', value: true },
      { name: 'Recipe', dataType: 'String', value: 'Summer' },
    ]);
    await opcServer.start();
    await provide(opcServer);
    await opcServer.stop();
  },
});

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function chooseFile(page: Page, buttonName: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles({ name: 'registers.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

export async function openPlantAsEngineer(
  page: Page,
  server: TestServer,
  site: { id: string; name: string },
) {
  await openSite(page, await server.createUserWithRole('engineer', site), site);
  await openTab(page, 'Plant');
}

/** Creates a site with one device that has no tags, and opens the device's screen as its engineer. */
export async function openNewDevice(
  page: Page,
  server: TestServer,
  seed: Parameters<TestServer['createDevice']>[1],
) {
  const site = await server.createSite();
  const device = await server.createDevice(await server.createSection(site), seed);
  await openPlantAsEngineer(page, server, site);
  await pressButton(page, `Details of ${device.name}`);
  return device;
}
