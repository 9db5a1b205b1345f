import type { FileChooser, Page } from '@playwright/test';

import type { DiaryRecords } from '../../dev/sampleData/diaryRecords';
import { TODAY } from '../fixtures/records';

/** Opens the preview with its clock running from 10:12 on `TODAY`. */
export async function openPreview(page: Page, query = '') {
  await page.clock.setSystemTime(new Date(`${TODAY}T10:12:00Z`));
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor();
}

/** A string matches the whole accessible name, or its part before a comma. */
function matchName(name: string | RegExp) {
  return typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name;
}

export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name: matchName(name) }).first();
}

export function getInput(page: Page, name: string) {
  return getControl(page, name, 'textbox');
}

export async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name).click();
}

export async function selectTab(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name, 'tab').click();
}

export async function pickValue(page: Page, buttonName: string, value: string) {
  await press(page, buttonName);
  await page.getByLabel('Picker value').fill(value);
  await press(page, 'Done');
}

export function simulate(page: Page, conditions: Record<string, string>) {
  return page.evaluate((values) => void Object.assign(window.simulator, values), conditions);
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(files);
}

/** Returns the path of the file that pressing the button shares. */
export async function downloadSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return download.path();
}

/** Adds records to the open diary and launches the app again. */
export async function insertPreviewRecords(page: Page, records: DiaryRecords) {
  await page.evaluate((diaryRecords) => window.insertDiaryRecords(diaryRecords), records);
  await page.reload();
}
