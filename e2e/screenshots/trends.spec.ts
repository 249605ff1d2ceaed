import type { Page } from '@playwright/test';
import { createDailyWave, fillHistory, type HistorySeries } from '../../server/dev/fillHistory.js';
import type { TagSeed } from '../../server/dev/insertPlant.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openSite } from '../support/navigation.js';

const MINUTE_MS = 60_000;

async function openTagDetail(
  page: Page,
  server: TestServer,
  seed: Partial<TagSeed>,
  getValue?: HistorySeries['getValue'],
) {
  const { site, tag } = await server.createPlant({ tag: seed });
  const engineer = await server.createUserWithRole('engineer', site);
  const toMs = server.clock.getTimeMs();
  if (getValue) {
    await fillHistory(server.services.database, [{ tag, getValue }], { toMs, rawDayCount: 1.1 });
    server.publishValue(tag, getValue(toMs) ?? null);
  }
  await engineer.api
    .post(`/sites/${site.id}/widgets`)
    .send({ type: 'sparkline', title: tag.name, tagIds: [tag.id] })
    .expect(201);
  await openSite(page, engineer, site);
  await page.getByRole('button', { name: tag.name }).click();
}

test('the trend of a number', async ({ page, server }) => {
  const getPressure = createDailyWave(5, 1.4);
  const gapEndMs = server.clock.getTimeMs() - 35 * MINUTE_MS;
  const thresholds: TagSeed['thresholds'] = [
    { level: 'L', limit: 3 },
    { level: 'H', limit: 6 },
    { level: 'HH', limit: 7, severity: 'critical' },
  ];
  await openTagDetail(page, server, { thresholds, options: { decimals: 1 } }, (timeMs) =>
    timeMs > gapEndMs - 5 * MINUTE_MS && timeMs < gapEndMs ? undefined : getPressure(timeMs),
  );
  await page.getByRole('slider').click();
  await captureScreen(page, 'trend-hour');

  await page.getByRole('radio', { name: '7 d' }).click();
  await expect(page.getByRole('slider', { name: '7 d' })).toBeVisible();
  await captureScreen(page, 'trend-week');

  await page.getByRole('button', { name: /^Edit( thresholds)?$/ }).click();
  await expect(page.getByText(/^Would raise/)).toBeVisible();
  await captureScreen(page, 'trend-threshold-preview');
});

test('the trend of a bool', async ({ page, server }) => {
  const pump = { name: 'Pump P-101', unit: '', dataType: 'bool', kind: 'runCommand' } as const;
  await openTagDetail(page, server, pump, (timeMs) => timeMs % (23 * MINUTE_MS) < 14.4 * MINUTE_MS);
  await page.getByRole('slider').click();
  await captureScreen(page, 'trend-bool');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'trend-bool-sparkline');
});

test('a trend without data', async ({ page, context, server }) => {
  await openTagDetail(page, server, {});
  await expect(page.getByText('No data in this range').last()).toBeVisible();
  await captureScreen(page, 'trend-no-data');

  await page.route('**/trends?*', (route) => route.abort());
  await page.getByRole('radio', { name: '24 h' }).click();
  await expect(page.getByText('Couldn’t load the trend')).toBeVisible();
  await captureScreen(page, 'trend-error');

  await context.setOffline(true);
  await expect(page.getByText('The trend needs a connection')).toBeVisible();
  await captureScreen(page, 'trend-offline');
});
