import type { Page } from '@playwright/test';
import type { TestServer } from '../server/test/support/TestServer.js';
import { expect, type ModbusPlant, test } from './support/fixtures.js';
import { openSite } from './support/navigation.js';

const OFFLINE_BANNER = /^Offline — last update \d\d:\d\d/;

/** Opens a Dashboard with one tile, for the plant's setpoint of 30 bar. */
async function openDashboard(page: Page, server: TestServer, { site, setpointTag }: ModbusPlant) {
  const engineer = await server.createUserWithRole('engineer', site);
  const widget = { type: 'kpi', title: setpointTag.name, tagIds: [setpointTag.id] };
  await engineer.api.post(`/sites/${site.id}/widgets`).send(widget).expect(201);
  await openSite(page, engineer, site);
  const tile = page.getByRole('button', { name: /Pressure setpoint/ });
  await expect(page.getByText(/^Live/)).toBeVisible();
  await expect(tile).toContainText('30');
  return tile;
}

function listCacheKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('gaugehouse.cache.')));
}

test('acceptance check 11: in airplane mode the Dashboard shows the banner and cached values, and controls are disabled', async ({
  page,
  context,
  server,
  plant,
}) => {
  const tile = await openDashboard(page, server, plant);
  await tile.click();
  await expect(page.getByRole('button', { name: 'Set value' })).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);

  await expect(page.getByRole('status').filter({ hasText: OFFLINE_BANNER })).toBeVisible();
  await expect(tile).toContainText('30');
  await expect(page.getByRole('button', { name: 'Edit dashboard' })).toBeDisabled();
  await tile.click();
  await expect(page.getByRole('button', { name: 'Set value' })).toBeDisabled();
});

test('a cold start without the server shows the cached site', async ({ page, server, plant }) => {
  const tile = await openDashboard(page, server, plant);
  await page.route(
    (url) => /^\/(me|sites|alarms|auth)/.test(url.pathname),
    (route) => route.abort(),
  );

  await page.reload();

  await expect(page.getByRole('status').filter({ hasText: OFFLINE_BANNER })).toBeVisible();
  await expect(tile).toContainText(/30.*Stale/);
});

test('a dead link that the browser still calls connected shows the banner', async ({
  page,
  server,
  plant,
}) => {
  let isLinkDead = false;
  await page.routeWebSocket(/\/ws/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (!isLinkDead) socket.send(message);
    });
  });
  await openDashboard(page, server, plant);

  isLinkDead = true;

  await expect(page.getByRole('status').filter({ hasText: OFFLINE_BANNER })).toBeVisible({ timeout: 30_000 });
});

test('reconnecting shows the value that arrived meanwhile', async ({ page, context, server, plant }) => {
  const tile = await openDashboard(page, server, plant);
  await context.setOffline(true);
  await expect(page.getByText('Not connected')).toBeVisible();
  plant.setSetpoint(42);

  await context.setOffline(false);

  await expect(tile).toContainText(/42.*Good/);
  await expect(page.getByRole('status').filter({ hasText: OFFLINE_BANNER })).toBeHidden();
});

test('signing out erases the cache', async ({ page, server, plant }) => {
  await openDashboard(page, server, plant);
  expect(await listCacheKeys(page)).not.toEqual([]);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => listCacheKeys(page)).toEqual([]);
});
