import type { Page } from '@playwright/test';
import type { TestServer } from '../server/test/support/TestServer.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/inputs.js';
import { openSite, openTab } from './support/navigation.js';

const TEXT_COLOR = 'rgb(253, 246, 227)';
const STALE_TEXT_COLOR = 'rgb(147, 161, 161)';

/** A site with three tags, and a KPI widget on its pressure tag for each of `widgetTitles`. */
async function arrangeSite(server: TestServer, widgetTitles: string[] = []) {
  const plant = await server.createPlant();
  await server.createTags(plant.device, [
    { name: 'Wet well level', unit: '%' },
    { name: 'Pump P-101', dataType: 'bool', kind: 'runCommand' },
  ]);
  const engineer = await server.createUserWithRole('engineer', plant.site);
  const widgets: { id: string }[] = [];
  for (const title of widgetTitles) {
    const response = await engineer.api
      .post(`/sites/${plant.site.id}/widgets`)
      .send({ type: 'kpi', title, tagIds: [plant.tag.id] })
      .expect(201);
    widgets.push(response.body as { id: string });
  }
  const listWidgetTitles = async () => {
    const response = await engineer.api.get(`/sites/${plant.site.id}/dashboard`);
    return (response.body as { widgets: { title: string }[] }).widgets.map(({ title }) => title);
  };
  return { ...plant, engineer, widgets, listWidgetTitles };
}

async function chooseTag(page: Page, tagName: string) {
  await page.getByRole('button', { name: /^Tag\b/ }).click();
  await page.getByRole('radio', { name: tagName }).click();
}

test('acceptance check 3: a KPI follows its tag, and turns grey and stale 60 s after readings stop', async ({
  page,
  server,
  plant,
}) => {
  test.setTimeout(180_000);
  const engineer = await server.createUserWithRole('engineer', plant.site);
  const widget = { type: 'kpi', title: 'Outlet pressure', tagIds: [plant.pressureTag.id] };
  await engineer.api.post(`/sites/${plant.site.id}/widgets`).send(widget).expect(201);
  plant.setPressure(4.8);
  await openSite(page, engineer, plant.site);
  const tile = page.getByRole('button', { name: 'Outlet pressure' });
  await expect(tile).toContainText('4.8');

  plant.setPressure(5.2);
  await expect(tile.getByText('5.2')).toHaveCSS('color', TEXT_COLOR, { timeout: 5000 });

  plant.simulator.isFrozen = true;
  await expect(tile).toContainText(/Good · 5\d s ago/, { timeout: 70_000 });
  await expect(tile).toContainText('Stale · 1 min ago', { timeout: 20_000 });
  await expect(tile.getByText('5.2')).toHaveCSS('color', STALE_TEXT_COLOR);
});

test('an engineer builds an empty dashboard from the site’s tags', async ({ page, server }) => {
  const { site, engineer } = await arrangeSite(server);
  await openSite(page, engineer, site);

  await getButton(page, 'Build from tags').click();

  await expect(page.getByRole('button', { name: /Not connected yet/ })).toHaveCount(3);
});

test('an engineer adds a KPI widget', async ({ page, server }) => {
  const { site, tag, engineer } = await arrangeSite(server);
  server.publishValue(tag, 4.8);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, 'KPI number').click();

  await chooseTag(page, 'Outlet pressure');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: 'Outlet pressure, 4.8 bar' })).toBeVisible();
});

test('an engineer draws a process flow', async ({ page, server }) => {
  const { site, engineer } = await arrangeSite(server);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, 'Process flow').click();

  await page.getByRole('textbox', { name: 'Title' }).fill('Transfer line');
  for (const tagName of ['Wet well level', 'Pump P-101']) {
    await getButton(page, 'Add a stage').click();
    await chooseTag(page, tagName);
    await getButton(page, 'Add').click();
  }
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: 'Wet well level' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pump P-101' })).toBeVisible();
});

test('dragging a tile stores the new order', async ({ page, server }) => {
  const { site, engineer, listWidgetTitles } = await arrangeSite(server, ['First', 'Second']);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  const tile = page.getByRole('button', { name: 'Move First' });
  await tile.hover();
  const getTileWidth = async () => (await tile.boundingBox())?.width ?? 0;
  const restingWidth = await getTileWidth();

  await page.mouse.down();
  await expect.poll(getTileWidth, 'the held tile is enlarged').toBeGreaterThan(restingWidth + 4);
  await page.mouse.move(360, 120, { steps: 20 });
  await expect
    .poll(async () => (await page.getByRole('button', { name: 'Move Second' }).boundingBox())?.x)
    .toBeLessThan(50);
  await page.mouse.up();

  await expect.poll(listWidgetTitles).toEqual(['Second', 'First']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tile can be moved without dragging', async ({ page, server }) => {
  const { site, engineer, listWidgetTitles } = await arrangeSite(server, ['First', 'Second', 'Third']);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();

  await getButton(page, 'Move Third').click();
  await getButton(page, 'Move to the top').click();

  await expect.poll(listWidgetTitles).toEqual(['Third', 'First', 'Second']);
});

test('an engineer deletes a widget after confirming', async ({ page, server }) => {
  const { site, engineer, listWidgetTitles } = await arrangeSite(server, ['First', 'Second']);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();

  await getButton(page, 'Delete First').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('button', { name: 'Move First' })).toBeHidden();
  expect(await listWidgetTitles()).toEqual(['Second']);
});

test('a concurrent edit is refused, and Reload shows the other version', async ({ page, server }) => {
  const { site, engineer, widgets } = await arrangeSite(server, ['First']);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, 'Edit First').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Mine');
  await engineer.api
    .put(`/widgets/${widgets[0]?.id}`)
    .send({ ...widgets[0], title: 'Theirs' })
    .expect(200);

  await getButton(page, 'Save').click();
  await getButton(page, 'Reload').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Theirs');
});

test('a tag on the watchlist shows its live value', async ({ page, server }) => {
  const { site, tag, engineer } = await arrangeSite(server);
  await openSite(page, engineer, site);
  await openTab(page, 'Watchlist');

  await getButton(page, 'Add a tag').click();
  await page.getByRole('radio', { name: 'Outlet pressure' }).click();
  server.publishValue(tag, 4.8);

  await expect(page.getByRole('button', { name: 'Outlet pressure, 4.8 bar' })).toBeVisible();
});

test('dragging a sheet down by its title closes it', async ({ page, server }) => {
  const { site, engineer } = await arrangeSite(server, ['First', 'Second']);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, 'Move First').click();
  await page.getByRole('heading', { name: 'Move First' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('tapping a widget opens its tag', async ({ page, server }) => {
  const { site, engineer } = await arrangeSite(server, ['Discharge']);
  await openSite(page, engineer, site);

  await page.getByRole('button', { name: 'Discharge' }).click();

  await expect(page.getByRole('heading', { name: 'Outlet pressure' })).toBeVisible();
});

test('on a large dashboard, a tile moves to a chosen position', async ({ page, server }) => {
  const titles = Array.from({ length: 41 }, (_, index) => `Widget ${index + 1}`);
  const { site, engineer, listWidgetTitles } = await arrangeSite(server, titles);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, 'Move Widget 1').click();

  await page.getByRole('button', { name: /^Position/ }).click();
  await page.getByRole('searchbox').fill('30');
  await page.getByRole('radio', { name: 'Widget 30' }).click();

  await expect.poll(async () => (await listWidgetTitles()).indexOf('Widget 1')).toBe(29);
});
