import type { Page } from '@playwright/test';
import { createDailyWave, fillHistory } from '../../server/dev/fillHistory.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openSite, openTab } from '../support/navigation.js';
import { chooseReportRange, chooseReportTags } from '../support/reports.js';

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Secondary clarifier return activated sludge pump discharge header flow totaliser';

async function openReports(page: Page, server: TestServer) {
  const site = await server.createSite();
  const device = await server.createDevice(await server.createSection(site));
  const tags = await server.createTags(device, [
    { name: 'Outlet pressure', unit: 'bar' },
    { name: 'Inlet pressure', unit: 'bar' },
    { name: 'Pump P-101', dataType: 'bool', kind: 'runCommand' },
    { name: LONG_NAME, unit: 'm³' },
    { name: 'Spare input' },
  ]);
  const toMs = server.clock.getTimeMs();
  const getPressure = createDailyWave(5, 1.2, 1);
  const isInOutage = (timeMs: number) => timeMs > toMs - 17 * HOUR_MS && timeMs < toMs - 15.5 * HOUR_MS;
  const valueFunctions = [
    (timeMs: number) => (isInOutage(timeMs) ? undefined : getPressure(timeMs)),
    createDailyWave(2, 0.6),
    (timeMs: number) => timeMs % (5 * HOUR_MS) < 3.1 * HOUR_MS,
    createDailyWave(-123_456_789, 5_000_000, 0),
  ];
  const series = valueFunctions.map((getValue, index) => ({ tag: tags[index], getValue }));
  await fillHistory(server.services.database, series, { toMs, dayCount: 2 });
  await openSite(page, await server.createUserWithRole('manager', site), site);
  await openTab(page, 'Reports');
}

async function openPressureReport(page: Page, server: TestServer) {
  await openReports(page, server);
  await chooseReportTags(page, ['Outlet pressure']);
  await expect(page.getByText('Time', { exact: true })).toBeVisible();
}

test('a report of one tag', async ({ page, server }) => {
  await openPressureReport(page, server);
  await captureScreen(page, 'reports');

  await page.getByRole('radio', { name: 'Raw' }).click();
  await expect(page.getByText('Quality')).toBeVisible();
  await page.getByRole('slider').click();
  await captureScreen(page, 'reports-raw');

  await chooseReportRange(page, 'Custom range');
  await captureScreen(page, 'reports-custom-range');
});

test('a report of several tags', async ({ page, server }) => {
  await openReports(page, server);
  await chooseReportTags(page, [LONG_NAME, 'Outlet pressure', 'Inlet pressure', 'Pump P-101']);
  await page.getByRole('slider', { name: '2 tags' }).click();
  await captureScreen(page, 'reports-several-tags');

  await page
    .getByText('Time', { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'reports-several-tags-table');
});

test('reports without rows', async ({ page, server }) => {
  await openReports(page, server);
  await expect(page.getByText('No tags chosen')).toBeVisible();
  await captureScreen(page, 'reports-empty');

  await chooseReportTags(page, ['Spare input']);
  await expect(page.getByText('No data in this range')).toBeVisible();
  await captureScreen(page, 'reports-no-data');

  await chooseReportTags(page, ['Outlet pressure', 'Inlet pressure']);
  await chooseReportRange(page, 'Last 30 days');
  await page.getByRole('radio', { name: '1 min' }).click();
  await expect(page.getByRole('button', { name: 'Use 15 min' })).toBeVisible();
  await captureScreen(page, 'reports-too-many-rows');
});

test('a report that is loading, and then fails', async ({ page, server }) => {
  await openReports(page, server);
  await page.route('**/reports/readings?*', () => undefined);
  await chooseReportTags(page, ['Outlet pressure']);
  await captureScreen(page, 'reports-loading');

  await page.route('**/reports/readings?*', (route) => route.abort());
  await page.getByRole('radio', { name: '1 h' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'reports-error');
});

test('a report offline', async ({ page, context, server }) => {
  await openPressureReport(page, server);
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  await captureScreen(page, 'reports-offline');
});

test('an export that is running, and then fails', async ({ page, server }) => {
  await openPressureReport(page, server);
  await page.route('**/exports/readings?*', () => undefined);
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await captureScreen(page, 'export-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.route('**/exports/readings?*', (route) => route.abort());
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'export-failed');
});
