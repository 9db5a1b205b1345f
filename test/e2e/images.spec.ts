import { Buffer } from 'node:buffer';

import { expect, type Page, test } from '@playwright/test';

import { chooseFiles, getControl, openPreview, press, selectTab } from './preview';

/** An APP1 segment whose only EXIF field is orientation 6, a quarter turn clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function createRotatedJpeg(page: Page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4_032, height: 3_024 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

async function openViewer(page: Page) {
  await openPreview(page);
  await selectTab(page, 'Notes');
  await press(page, 'Warehouse layout ideas', 'Image 1 of 2');
  await getControl(page, 'Image 1 of 2', 'img').hover();
}

test('a photo with EXIF orientation 6 is attached upright at 1536 × 2048', async ({ page }) => {
  await openPreview(page, 'diary=empty');
  await press(page, 'Add image');

  await chooseFiles(page, 'Take photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createRotatedJpeg(page),
  });

  const image = getControl(page, 'Image 1 of 1').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1_536);
  await expect(image).toHaveJSProperty('naturalHeight', 2_048);
});

test('a swipe in the viewer shows the next image', async ({ page }) => {
  await openViewer(page);

  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 4 });
  await page.mouse.up();

  await expect(getControl(page, 'Image 2 of 2', 'img').locator('img').last()).toBeInViewport({
    ratio: 1,
  });
});

test('a double tap in the viewer zooms in', async ({ page }) => {
  await openViewer(page);
  const viewer = getControl(page, 'Image 1 of 2', 'img');

  await viewer.dblclick();

  await expect
    .poll(async () => (await viewer.locator('img').first().boundingBox()).width)
    .toBe(390 * 2.5);
});
