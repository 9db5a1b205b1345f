import { expect, test } from '@playwright/test';

import { getControl, getInput, openPreview, press, selectTab } from './preview';

test('a schedule, a meeting with two actions and a note are there after a reload', async ({
  page,
}) => {
  await openPreview(page, 'diary=empty');
  await press(page, 'Add schedule');
  await getInput(page, 'Title').fill('Budget review');
  await press(page, 'Save', 'Add meeting');
  await getInput(page, 'Title').fill('Kick-off');
  await press(page, 'Add action');
  await getInput(page, 'Action 1').pressSequentially('Book the room\n');
  await page.keyboard.type('Send the deck');
  await press(page, 'Back');
  await selectTab(page, 'Notes');
  await press(page, 'Add note');
  await getInput(page, 'Note').fill('Warehouse ideas');
  await page.getByText('Saved', { exact: true }).waitFor();

  await page.reload();

  await expect(getControl(page, 'Budget review')).toBeVisible();
  await press(page, 'Kick-off', 'Action items');
  await expect(getInput(page, 'Action 1')).toHaveValue('Book the room');
  await expect(getInput(page, 'Action 2')).toHaveValue('Send the deck');
  await press(page, 'Back');
  await selectTab(page, 'Notes');
  await expect(getControl(page, 'Warehouse ideas')).toBeVisible();
});
