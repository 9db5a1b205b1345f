import { screen } from '@testing-library/react-native';

import { insertFullDiary } from '../fixtures/fullDiary';
import { installApp, renderApp, services } from '../support/app';
import { FIXTURE_BACKUP } from '../support/backups';
import { readDiaryState } from '../support/diaryState';
import {
  pickBackupFile,
  readSharedFile,
  submitBackupPasswords,
  submitRestorePassword,
} from '../support/flows';
import { getControl, press } from '../support/interactions';

let originalState: unknown;

beforeEach(async () => {
  await installApp();
  await insertFullDiary(services);
  originalState = await readDiaryState(services);
  await renderApp();
  await press('Settings');
});

test('a backup restores all records and images after Delete all data', async () => {
  await submitBackupPasswords('diary2025');
  await press('I saved it');
  await press('Delete all data');
  await press('Delete everything');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();

  await press('Settings');
  await pickBackupFile(await readSharedFile());
  await submitRestorePassword('diary2025');
  await press('Replace my diary');

  expect(screen.getByText('Diary restored')).toBeOnTheScreen();
  expect(getControl('Audit')).toBeOnTheScreen();
  expect(await readDiaryState(services)).toEqual(originalState);
});

test('a wrong password shows an error and keeps the data', async () => {
  await pickBackupFile(FIXTURE_BACKUP);

  await submitRestorePassword('incorrect');

  expect(screen.getByText('Wrong password or damaged file.')).toBeOnTheScreen();
  expect(await readDiaryState(services)).toEqual(originalState);
});

test('a truncated file shows an error and keeps the data', async () => {
  await pickBackupFile(FIXTURE_BACKUP.slice(0, 4_000));

  expect(screen.getByText('Wrong password or damaged file.')).toBeOnTheScreen();
  expect(await readDiaryState(services)).toEqual(originalState);
});
