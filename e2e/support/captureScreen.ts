import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { listCutTexts } from './listCutTexts.js';
import { setFontScale } from './setFontScale.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const DEFAULT_DISPLAY = { directory: '390', width: 390, height: 844, fontScale: 1 };
const OTHER_DISPLAYS = [
  { directory: '430', width: 430, height: 932, fontScale: 1 },
  { directory: '320', width: 320, height: 640, fontScale: 1 },
  { directory: '390-large-text', width: 390, height: 844, fontScale: 1.3 },
  { directory: '320-large-text', width: 320, height: 640, fontScale: 1.3 },
];
const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 90;

/** Waits until no element has moved for a few frames. A screen that never settles is captured as it is. */
function waitForStableLayout(page: Page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      const measureLayout = () =>
        [...document.querySelectorAll('[role]')]
          .map((element) => JSON.stringify(element.getBoundingClientRect()))
          .join();
      let layout = '';
      for (
        let frameIndex = 0, stableCount = 0;
        frameIndex < maxFrameCount && stableCount < stableFrameCount;
        frameIndex++
      ) {
        await new Promise(requestAnimationFrame);
        const previousLayout = layout;
        layout = measureLayout();
        stableCount = layout === previousLayout ? stableCount + 1 : 0;
      }
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Playwright scrolls even a clipped view to reach a tab that is still sliding in, which a finger cannot do. */
function resetClippedViews(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('*')) {
      if (element.scrollLeft > 0 && getComputedStyle(element).overflowX !== 'auto') element.scrollLeft = 0;
    }
  });
}

async function setDisplay(page: Page, { width, height, fontScale }: typeof DEFAULT_DISPLAY) {
  await page.setViewportSize({ width, height });
  await setFontScale(page, fontScale);
  await waitForStableLayout(page);
}

async function saveScreenshot(page: Page, relativePath: string, scale: 'css' | 'device') {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${relativePath}.png`, scale });
  expect.soft(await listCutTexts(page), `cut texts in ${relativePath}`).toEqual([]);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/** Saves screenshots/DISPLAY/NAME.png for each display. Fails on cut text or a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  await resetClippedViews(page);
  await waitForStableLayout(page);
  await saveScreenshot(page, `${DEFAULT_DISPLAY.directory}/${name}`, 'device');
  for (const display of OTHER_DISPLAYS) {
    await setDisplay(page, display);
    await saveScreenshot(page, `${display.directory}/${name}`, 'css');
  }
  await setDisplay(page, DEFAULT_DISPLAY);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}

/** Captures the screen once it shows `text`. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, name);
}
