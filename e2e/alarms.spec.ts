import type { Page } from '@playwright/test';
import { waitForValue } from '../server/test/support/waitForDevice.js';
import { getAlarmCard, openThresholdEditor, swipeLeft } from './support/alarms.js';
import { expect, test } from './support/fixtures.js';
import { openSite, openTab } from './support/navigation.js';

const HIGH_THRESHOLD = { level: 'H', limit: 6, deadband: 0.2, severity: 'warning' };

async function enterLimit(page: Page, levelName: string, limit: string) {
  await page.getByRole('switch', { name: `${levelName} alarm`, exact: true }).click();
  await page.getByRole('textbox', { name: `${levelName} limit`, exact: true }).fill(limit);
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('acceptance check 4: H = 6 with HH = 5 is blocked with an ordering error', async ({
  page,
  server,
  plant,
}) => {
  await openSite(page, await server.createUserWithRole('engineer', plant.site), plant.site);
  await openThresholdEditor(page, 'Outlet pressure');

  await enterLimit(page, 'High', '6');
  await enterLimit(page, 'High-high', '5');

  await expect(page.getByRole('alert')).toHaveText('High-high must be above High (6 bar)');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(server.services.catalog.getTag(plant.pressureTag.id)?.thresholds).toEqual([]);
});

test('acceptance check 5: 6.3 raises an alarm and a push, and acknowledging it is audited', async ({
  page,
  server,
  plant,
}) => {
  const engineer = await server.createUserWithRole('engineer', plant.site);
  await engineer.api.put('/me/phone').send({ token: 'engineer-phone', platform: 'android' }).expect(204);
  await openSite(page, engineer, plant.site);
  await openThresholdEditor(page, 'Outlet pressure');
  await enterLimit(page, 'High', '6');
  await page.getByRole('button', { name: /^High settings/ }).click();
  await page.getByRole('textbox', { name: 'Deadband' }).fill('0.2');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Edit thresholds' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Alarms');

  plant.setPressure(6.3);
  await expect(getHeading(page, 'To acknowledge')).toBeVisible();
  await expect
    .poll(() => server.pushSender.sentPushes)
    .toMatchObject([{ userId: engineer.id, tagId: plant.pressureTag.id }]);
  await swipeLeft(page, getAlarmCard(page, 'High · 6.3 bar, limit 6'));

  await expect(getHeading(page, 'Acknowledged')).toBeVisible();
  expect(server.services.alarms.listOpenAlarms(plant.site.id)).toMatchObject([{ state: 'acknowledged' }]);
  const auditLog = await engineer.api.get(`/sites/${plant.site.id}/audit-entries`);
  expect(auditLog.body.items[0]).toMatchObject({ action: 'alarm.acknowledged', userId: engineer.id });
});

test('acceptance check 6: the alarm stays active at 5.9 and clears at 5.8', async ({
  page,
  server,
  plant,
}) => {
  const engineer = await server.createUserWithRole('engineer', plant.site);
  await engineer.api
    .put(`/tags/${plant.pressureTag.id}/thresholds`)
    .send({ thresholds: [HIGH_THRESHOLD] })
    .expect(200);
  await openSite(page, engineer, plant.site);
  await openTab(page, 'Alarms');
  plant.setPressure(6.3);
  await expect(getHeading(page, 'To acknowledge')).toBeVisible();

  plant.setPressure(5.9);
  await waitForValue(server, plant.pressureTag, 5.9);
  await server.services.alarms.flushTransitions();
  expect(server.services.alarms.listOpenAlarms(plant.site.id)).toMatchObject([{ state: 'active' }]);
  plant.setPressure(5.8);

  await expect(getHeading(page, 'Cleared, not yet seen')).toBeVisible();
  await expect(getHeading(page, 'To acknowledge')).toBeHidden();
});

test('the alarm history is exported as CSV', async ({ page, server, plant }) => {
  const engineer = await server.createUserWithRole('engineer', plant.site);
  await engineer.api
    .put(`/tags/${plant.pressureTag.id}/thresholds`)
    .send({ thresholds: [{ ...HIGH_THRESHOLD, limit: 4 }] })
    .expect(200);
  await openSite(page, engineer, plant.site);
  await openTab(page, 'Alarms');
  await page.getByRole('radio', { name: 'History' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect((await download).suggestedFilename()).toBe('North-Pump-House-alarms.csv');
});
