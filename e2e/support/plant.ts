import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { pressButton } from './inputs.js';
import { openSite, openTab } from './navigation.js';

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
