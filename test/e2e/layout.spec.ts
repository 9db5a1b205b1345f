import { expect, type Page, test } from '@playwright/test';

import { applyFontScale } from './largeText';
import { getControl, getInput, openPreview, press, selectTab } from './preview';

test.use({ viewport: { width: 320, height: 640 } });

function listClippedDayNumbers(page: Page) {
  return page
    .getByText(/^\d\d$/)
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );
}

test.describe('a six-row month at 320 pt with 200% text', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, 'fontScale=2');
    await selectTab(page, 'Year');
    await press(page, 'May');
    await getControl(page, 'Week 22').waitFor();
    await applyFontScale(page);
  });

  test('shows two-digit days whole', async ({ page }) => {
    expect(await listClippedDayNumbers(page)).toEqual([]);
  });

  test('has a last row that can be reached and pressed', async ({ page }) => {
    await press(page, '31 May 2027');

    await expect(getControl(page, 'Monday', 'heading')).toBeVisible();
  });
});

test('the end of a page scrolls clear of the floating actions', async ({ page }) => {
  await openPreview(page);

  await getInput(page, 'Day note').evaluate((element) =>
    element.scrollIntoView({ block: 'start' }),
  );

  const noteBox = await getInput(page, 'Day note').boundingBox();
  const actionBox = await getControl(page, 'Add schedule').boundingBox();
  expect(noteBox.y + noteBox.height).toBeLessThan(actionBox.y);
});
