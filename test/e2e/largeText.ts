import type { Page } from '@playwright/test';

/**
 * Scales the text on screen as a phone would for the preview's `fontScale` parameter.
 * react-native-web ignores maxFontSizeMultiplier, so it is read from the React tree.
 */
export function applyFontScale(page: Page) {
  return page.evaluate(() => {
    type Fiber = {
      return: Fiber | null;
      memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
    };
    const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);

    function getMaxScale(fiber: Fiber | null): number {
      if (!fiber || fiber.memoizedProps?.allowFontScaling === false) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxScale(fiber.return);
    }

    for (const element of document.querySelectorAll<HTMLElement>(
      '[style*=font-size]:not([data-scaled])',
    )) {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const scale = Math.min(fontScale, getMaxScale(fiber));
      element.style.fontSize = `${parseFloat(element.style.fontSize) * scale}px`;
      element.style.lineHeight &&= `${parseFloat(element.style.lineHeight) * scale}px`;
      element.dataset.scaled = 'true';
    }
  });
}
