import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  type: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/**
 * Emulates the phone's text size setting. `text-size-adjust` multiplies font sizes and line heights and nothing
 * else. As on a phone, SVG text keeps its size, and `maxFontSizeMultiplier` limits the scale of a `Text`.
 */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    // react-native-web drops the prop, so it is read from the components between the element and its parent.
    const findMaxScale = (element: Element) => {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      let fiber = (entry?.[1] as ReactFiber | undefined)?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return undefined;
    };
    const setScale = (element: HTMLElement | SVGElement, maxScale: number) =>
      element.style.setProperty('text-size-adjust', `${100 * Math.min(scale, maxScale)}%`);

    setScale(document.body, scale);
    for (const element of document.querySelectorAll('svg')) setScale(element, 1);
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      const maxScale = findMaxScale(element);
      if (maxScale) setScale(element, maxScale);
    }

    // dev/browser/followFontScale.ts passes this to `useWindowDimensions`.
    document.documentElement.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}
