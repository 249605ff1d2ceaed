import type { Page } from '@playwright/test';
import type { Role } from '../../server/src/access/accessSchemas.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { dragLeft, getAlarmCard, openThresholdEditor } from '../support/alarms.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openSite, openTab } from '../support/navigation.js';

const LONG_NAME = 'Secondary clarifier return activated sludge pump discharge header flow totaliser';

/** Opens a site that has an alarm in every group. */
async function openAlarmedSite(page: Page, server: TestServer, role: Role) {
  const site = await server.createSite();
  const pumpPlc = await server.createDevice(await server.createSection(site));
  const dosingPlc = await server.createDevice(await server.createSection(site, 'Dosing room'), {
    name: 'Dosing PLC',
  });
  const [bearing, pressure, total] = await server.createTags(pumpPlc, [
    {
      name: 'P-101 bearing temperature',
      unit: '°C',
      thresholds: [{ level: 'HH', limit: 95, severity: 'critical' }],
    },
    {
      name: 'Outlet pressure',
      unit: 'bar',
      options: { decimals: 1 },
      thresholds: [
        { level: 'L', limit: 3, deadband: 0.2 },
        { level: 'H', limit: 6, deadband: 0.2 },
        { level: 'HH', limit: 7, deadband: 0.2, severity: 'critical' },
      ],
    },
    { name: LONG_NAME, unit: 'm³/day', thresholds: [{ level: 'L', limit: -100_000_000, severity: 'info' }] },
    { name: 'P-101 trip', dataType: 'bool', options: { trueLabel: 'Tripped', falseLabel: 'Healthy' } },
  ]);
  const [tank, turbidity] = await server.createTags(dosingPlc, [
    { name: 'Hypochlorite tank level', unit: '%', thresholds: [{ level: 'L', limit: 20 }] },
    { name: 'Turbidity', unit: 'NTU', thresholds: [{ level: 'H', limit: 1 }] },
  ]);
  server.publishValue(tank, 18);
  server.publishValue(turbidity, 1.4);
  for (const value of [-123_456_789, 0, -123_456_789, 0]) server.publishValue(total, value);
  server.publishValue(pressure, 6.3);
  server.publishValue(bearing, 96.4);
  await server.services.alarms.flushTransitions();

  const [tankAlarm, turbidityAlarm] = server.services.alarms.listOpenAlarms(site.id);
  const colleague = await server.createUserWithRole('operator', site, { displayName: 'Sam Okafor' });
  await colleague.api.post(`/alarms/${tankAlarm.id}/acknowledge`).send({ note: 'Delivery due at 10:00' });
  await colleague.api
    .post(`/alarms/${turbidityAlarm.id}/shelve`)
    .send({ durationMinutes: 120, reason: 'Cleaning the sensor' });
  await openSite(page, await server.createUserWithRole(role, site), site);
  return { dosingPlc };
}

async function openAlarmsTab(page: Page) {
  await openTab(page, 'Alarms');
  await expect(getAlarmCard(page, 'P-101 bearing temperature')).toBeVisible();
}

test('the Alarms tab and its sheets', async ({ page, server }) => {
  await openAlarmedSite(page, server, 'engineer');
  await captureWithText(page, 'not yet seen', 'dashboard-cleared-alarm');
  await openAlarmsTab(page);
  await captureScreen(page, 'alarms');

  await page.getByRole('button', { name: 'Acknowledge all', exact: true }).click();
  await captureScreen(page, 'alarms-acknowledge-all');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Details and actions: Outlet pressure' }).click();
  await captureScreen(page, 'alarms-details');
  await page.getByRole('button', { name: 'Shelve…' }).click();
  await page.getByRole('button', { name: 'Shelve', exact: true }).click();
  await expect(page.getByText('Enter a reason')).toBeVisible();
  await captureScreen(page, 'alarms-shelve');
});

test('swiping an alarm', async ({ page, server }) => {
  await openAlarmedSite(page, server, 'operator');
  await openAlarmsTab(page);

  await dragLeft(page, getAlarmCard(page, 'Outlet pressure'));

  await captureScreen(page, 'alarms-swipe');
});

test('alarm history for a manager, and offline', async ({ page, context, server }) => {
  await openAlarmedSite(page, server, 'manager');
  await openAlarmsTab(page);
  await captureScreen(page, 'alarms-manager');

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeVisible();
  await captureScreen(page, 'alarms-history');

  await page.getByRole('radio', { name: /^Active/ }).click();
  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await captureScreen(page, 'alarms-offline');
});

test('the Alarms tab without alarms', async ({ page, server }) => {
  const site = await server.createSite();
  await openSite(page, await server.createUserWithRole('operator', site), site);
  await openTab(page, 'Alarms');
  await expect(page.getByText('No active alarms')).toBeVisible();
  await captureScreen(page, 'alarms-empty');

  await page.route('**/alarms?*', (route) => route.abort());
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'alarms-history-error');
});

test('the Threshold editor', async ({ page, server }) => {
  await openAlarmedSite(page, server, 'engineer');
  await openThresholdEditor(page, 'Outlet pressure');
  await page.getByRole('textbox', { name: 'High-high limit' }).fill('5');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'thresholds');

  await page.getByRole('button', { name: /^High settings/ }).click();
  await captureScreen(page, 'thresholds-expanded');

  await page.getByRole('switch', { name: 'Alarm when off its setpoint' }).click();
  await page.getByRole('textbox', { name: 'Tell me below' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'thresholds-deviation');
});

test('the Threshold editor for an operator', async ({ page, server }) => {
  await openAlarmedSite(page, server, 'operator');
  await openThresholdEditor(page, 'Outlet pressure');
  await expect(page.getByRole('switch', { name: 'Notify me about this tag' })).toBeAttached();
  await captureScreen(page, 'thresholds-read-only');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Recent alarms' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'alarms-recent');
});

test('the state rule of a bool tag', async ({ page, server }) => {
  await openAlarmedSite(page, server, 'engineer');
  await openThresholdEditor(page, 'P-101 trip');
  await page.getByRole('switch', { name: 'Alarm on a state' }).click();
  await captureScreen(page, 'thresholds-state');
});

test('a device’s offline alarm', async ({ page, server }) => {
  const { dosingPlc } = await openAlarmedSite(page, server, 'engineer');
  server.services.deviceStatuses.markOffline(dosingPlc.id, 'The device refused the connection.');
  await openAlarmsTab(page);
  await getAlarmCard(page, 'Dosing PLC').click();
  await page.getByRole('heading', { name: 'Recent alarms' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'alarms-recent-device');

  await page.getByRole('button', { name: 'Offline alarm' }).click();
  await expect(page.getByRole('textbox', { name: 'Delay' })).toBeVisible();
  await captureScreen(page, 'alarms-offline-rule');
});

test('a site’s alarm reminders', async ({ page, server }) => {
  await openAlarmedSite(page, server, 'engineer');
  await page.getByRole('button', { name: 'North Pump House' }).click();
  await page.getByRole('button', { name: 'Site settings' }).click();
  await page.getByRole('button', { name: 'Alarm reminders' }).click();
  await expect(page.getByRole('textbox', { name: 'Repeat after' })).toHaveValue('5');
  await captureScreen(page, 'alarms-reminders');
});
