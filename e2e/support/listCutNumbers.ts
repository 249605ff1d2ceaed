import type { Page } from '@playwright/test';

/** Lists each visible text in which a number wraps onto a second line or is truncated by `numberOfLines`. */
export function listCutNumbers(page: Page) {
  return page.evaluate(() => {
    const NUMBER_PATTERN = /(?<![\w-])[-−]?\d+([.,:]\d+)*/g;
    const TOLERANCE_PX = 1;

    const isCut = (node: Node, match: RegExpExecArray, box: DOMRect) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      const { right, top } = range.getBoundingClientRect();
      return lineTops.size > 1 || right > box.right + TOLERANCE_PX || top > box.bottom - 4 * TOLERANCE_PX;
    };

    const cutTexts = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement?.closest('[dir="auto"]');
      if (!element?.checkVisibility({ visibilityProperty: true })) continue;
      const box = element.getBoundingClientRect();
      for (const match of node.textContent?.matchAll(NUMBER_PATTERN) ?? []) {
        if (isCut(node, match, box)) cutTexts.add(element.textContent);
      }
    }
    return [...cutTexts];
  });
}
