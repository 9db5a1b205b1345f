import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { applyFontScale } from '../../test/e2e/largeText';
import { openPreview } from '../../test/e2e/preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 450;

/** The app's log of a failure that a scene causes, and a notice about a prop that only the browser deprecates. */
const EXPECTED_WARNING = /^\[Dayfolio\]|simulated|props\.pointerEvents is deprecated/;

type Capture = (imageName: string) => Promise<void>;

/** Declares one navigation sequence. It fails on any unexpected console warning. */
export function captureScene(
  title: string,
  query: string,
  visit: (page: Page, capture: Capture) => Promise<void>,
): void {
  test(title, async ({ page, viewport }, { project }) => {
    const warnings: string[] = [];
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
    });

    const session = await page.context().newCDPSession(page);
    const insets = viewport?.width === 320 ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await openPreview(page, query);
    await visit(page, async (imageName) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await applyFontScale(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${imageName}.png`),
      });
    });

    expect(warnings.filter((warning) => !EXPECTED_WARNING.test(warning))).toEqual([]);
  });
}
