import type { Page } from '@playwright/test';

/**
 * Lists each visible text that overflows its parent, breaks inside a word or a number, or hides part of a number.
 * A name that `numberOfLines` truncates is not listed.
 */
export function listCutTexts(page: Page) {
  return page.evaluate(() => {
    // Digits inside a name or an address, such as P-101 or 127.0.0.1:502, are not a number.
    const NUMBER_PATTERN = /(?<=^|[\s(])[-−]?\d+([.,:]\d+){0,2}(?=$|[\s)]|[.,]\s)/g;
    const WORD_PATTERN = /(?<=^|\s)\p{L}{2,14}(?=$|\s)/gu;
    const TOLERANCE_PX = 2;

    const measureMatches = (node: Node, pattern: RegExp) =>
      [...(node.textContent ?? '').matchAll(pattern)].map((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return [...range.getClientRects()];
      });
    const isBroken = (rects: DOMRect[]) => new Set(rects.map(({ top }) => top)).size > 1;
    const isOutside = ({ left, right, top, height }: DOMRect, box: DOMRect) =>
      left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX || top + height / 2 > box.bottom;

    const cutTexts = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement?.closest('[dir="auto"]');
      if (!element?.parentElement || !element.checkVisibility({ visibilityProperty: true })) continue;
      const box = element.getBoundingClientRect();
      const numbers = measureMatches(node, NUMBER_PATTERN);
      const isCut =
        isOutside(box, element.parentElement.getBoundingClientRect()) ||
        [...numbers, ...measureMatches(node, WORD_PATTERN)].some(isBroken) ||
        numbers.flat().some((rect) => isOutside(rect, box));
      if (isCut) cutTexts.add(element.textContent);
    }
    for (const input of document.querySelectorAll('input')) {
      const isNumber = /^-?[\d.,]+$/.test(input.value);
      if (isNumber && input.scrollWidth > input.clientWidth + TOLERANCE_PX) cutTexts.add(input.value);
    }
    return [...cutTexts];
  });
}
