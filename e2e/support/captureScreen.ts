import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const NARROW_VIEWPORT = { width: 320, height: 640 };
const STABLE_FRAME_COUNT = 8;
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

async function saveScreenshot(page: Page, relativePath: string) {
  await waitForStableLayout(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${relativePath}.png` });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/** Saves screenshots/390/NAME.png and screenshots/320/NAME.png, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  await saveScreenshot(page, `${viewport.width}/${name}`);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);

  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${NARROW_VIEWPORT.width}/${name}`);
  await page.setViewportSize(viewport);
  await waitForStableLayout(page);
}
