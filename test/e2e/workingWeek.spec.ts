import { expect, test } from '@playwright/test';

import {
  chooseFiles,
  downloadSharedFile,
  getControl,
  getInput,
  openPreview,
  press,
  selectTab,
} from './preview';

test('a working week entered in an empty diary returns from its backup', async ({ page }) => {
  await openPreview(page, 'diary=empty');

  await test.step('set up the year', async () => {
    await selectTab(page, 'Year', 'Plan');
    await getInput(page, 'Goals for March').fill('Launch the portal');
  });

  await test.step('run a weekly meeting twice', async () => {
    await selectTab(page, 'Today');
    await press(page, 'Add meeting');
    await getInput(page, 'Title').pressSequentially('Team sync 9:30-10am');
    await press(page, /^Set to/, 'Date and time', 'Repeat');
    await getControl(page, 'Every week', 'radio').click();
    await selectTab(page, 'In progress');
    await getInput(page, 'Meeting notes').pressSequentially('Portal is late.');
    await press(page, 'Add action');
    await getInput(page, 'Action 1').pressSequentially('Update the portal plan\n');
    await page.keyboard.type(' Two weeks.');
    await expect(getInput(page, 'Meeting notes')).toHaveValue('Portal is late. Two weeks.');
    await selectTab(page, 'Done');
    await press(page, 'Follow-up meeting');
    await getControl(page, 'From last time').waitFor();
    await getControl(page, 'Update the portal plan', 'checkbox').click();
    await press(page, 'Add decision');
    await getInput(page, 'Decision 1').pressSequentially('The portal ships in April');
    await press(page, 'Back');
    await getControl(page, 'Share minutes').waitFor();
    await press(page, 'Back');
  });

  await test.step('enter a trip', async () => {
    await press(page, 'Add schedule');
    await getInput(page, 'Title').fill('Portal roadshow 11-12 March');
    await press(page, /^Set to/, 'Save');
  });

  await test.step('back up, delete all and restore', async () => {
    await press(page, 'Settings', 'Create backup');
    await getInput(page, 'Password').fill('diary2025');
    await getInput(page, 'Password again').fill('diary2025');
    const backupPath = await downloadSharedFile(page, 'Create backup');
    await press(page, 'I saved it', 'Delete all data', 'Delete everything');
    await expect(page.getByText('No entries yet')).toBeVisible();
    await press(page, 'Settings');
    await chooseFiles(page, 'Restore backup', backupPath);
    await getInput(page, 'Password').pressSequentially('diary2025\n');
    await press(page, 'Replace my diary');
  });

  await press(page, 'Search');
  await page.getByRole('searchbox').fill('portal');
  await expect(page.getByRole('button', { name: /portal/i })).toHaveCount(5);
});

test('a search result for a memo scrolls its page to the memo', async ({ page }) => {
  await openPreview(page);
  await press(page, 'Search');
  await page.getByRole('searchbox').fill('last week free');

  await press(page, /^Keep the last week/);

  await expect(getInput(page, 'Monthly memo')).toBeInViewport({ ratio: 1 });
});
