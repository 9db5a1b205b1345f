import { expect, type Page, test } from '@playwright/test';

import { getControl, openPreview } from './preview';

test.use({ hasTouch: true });

async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 340, y: 300 }],
  });
  for (let x = 320; x >= 60; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: 300 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('each horizontal swipe turns exactly one day', async ({ page }) => {
  await openPreview(page);
  await getControl(page, 'Budget review').waitFor();

  await swipeLeft(page);
  await expect(page.getByText('11 March 2027 · Tomorrow')).toBeVisible();
  await swipeLeft(page);

  await expect(page.getByText('12 March 2027', { exact: true })).toBeVisible();
  await expect(getControl(page, 'Plant visit')).toBeInViewport({ ratio: 1 });
});
