import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createDailyWave, fillHistory } from '../server/dev/fillHistory.js';
import type { TestServer } from '../server/test/support/TestServer.js';
import { expect, test } from './support/fixtures.js';
import { openSite, openTab } from './support/navigation.js';
import { chooseReportRange, chooseReportTags } from './support/reports.js';

async function openReports(page: Page, server: TestServer) {
  const { site, tag } = await server.createPlant();
  const fill = { toMs: server.clock.getTimeMs() + 3_600_000, dayCount: 3, readingIntervalMs: 60_000 };
  await fillHistory(server.services.database, [{ tag, getValue: createDailyWave(5, 1) }], fill);
  await openSite(page, await server.createUserWithRole('engineer', site), site);
  await openTab(page, 'Reports');
  await chooseReportTags(page, [tag.name]);
}

async function exportLines(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  const [header, ...rows] = text.trimEnd().split('\r\n');
  return { fileName: download.suggestedFilename(), header, rows };
}

test('acceptance check 12: one tag, 24 h and 15 min export a CSV of 96 rows', async ({ page, server }) => {
  await openReports(page, server);
  await chooseReportRange(page, 'Last 24 h');
  await page.getByRole('radio', { name: '15 min' }).click();
  await expect(page.getByText('96 rows')).toBeVisible();

  const { fileName, header, rows } = await exportLines(page);

  expect(fileName).toMatch(/^Outlet-pressure-\d{4}-\d\d-\d\d-15m\.csv$/);
  expect(header).toBe('timestamp,tag,value,unit,quality');
  expect(rows).toHaveLength(96);
  for (const row of rows)
    expect(row).toMatch(/^[\d-]+T\d\d:(00|15|30|45):00\+0[01]:00,Outlet pressure,[\d.]+,bar,good$/);
});

test('a custom range exports the chosen hours of the site’s clock', async ({ page, server }) => {
  await openReports(page, server);
  await chooseReportRange(page, 'Custom range');
  await page.getByRole('button', { name: /^To / }).click();
  await page.getByRole('radio', { name: '00:30' }).click();
  await page.getByRole('button', { name: 'Apply range' }).click();
  await expect(page.getByText('2 rows')).toBeVisible();

  const { rows } = await exportLines(page);

  expect(rows.map((row) => row.slice(11, 16))).toEqual(['00:00', '00:15']);
});

test('dragging across a chart moves its cursor, not the tab', async ({ page, server }) => {
  await openReports(page, server);
  const chart = page.getByRole('slider');
  await chart.hover({ position: { x: 250, y: 60 } });

  await page.mouse.down();
  await page.mouse.move(0, ((await chart.boundingBox())?.y ?? 0) + 60, { steps: 20 });
  await page.mouse.up();

  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByRole('tab', { name: 'Reports' })).toHaveAttribute('aria-selected', 'true');
});
