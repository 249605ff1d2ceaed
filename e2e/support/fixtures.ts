import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import { ModbusSimulator } from '../../server/dev/plant/ModbusSimulator.js';
import { MqttBroker } from '../../server/dev/plant/MqttBroker.js';
import type { OpcSimulator } from '../../server/dev/plant/OpcSimulator.js';
import { createModbusPlant } from '../../server/test/support/createModbusPlant.js';
import { serveDirectory } from '../../server/test/support/serveDirectory.js';
import { TestServer, type TestServerOptions } from '../../server/test/support/TestServer.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));
/** Chromium itself logs every refused or failed request, which many tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export type ModbusPlant = Awaited<ReturnType<typeof createModbusPlant>>;

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on a database of its own. It also serves the preview, at `baseURL`. */
  server: TestServer;
  /** Another phone: a page that shares no storage with `page`. */
  secondPage: Page;
  /** A site with one simulated Modbus device. It and the simulators below start only for a test that names them. */
  plant: ModbusPlant;
  plc: ModbusSimulator;
  broker: MqttBroker;
  opcServer: OpcSimulator;
}

async function provideCheckedPage(page: Page, provide: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
  await provide(page);
  expect(errors, 'errors in the app’s console').toEqual([]);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const leadingMiddleware = [serveDirectory(PREVIEW_DIRECTORY)];
    const server = await new TestServer({ leadingMiddleware, ...serverOptions }).start();
    await provide(server);
    await server.stop();
  },

  async baseURL({ server }, provide) {
    await provide(server.url);
  },

  async page({ page }, provide) {
    await provideCheckedPage(page, provide);
  },

  async secondPage({ browser, baseURL }, provide) {
    const context = await browser.newContext({ baseURL });
    await provideCheckedPage(await context.newPage(), provide);
    await context.close();
  },

  async plant({ server }, provide) {
    const plant = await createModbusPlant(server);
    await provide(plant);
    await plant.simulator.stop();
  },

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

export { expect };
