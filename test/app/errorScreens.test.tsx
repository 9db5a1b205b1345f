import { screen } from '@testing-library/react-native';

import { openDiary } from '@/storage/generations';
import * as notes from '@/utils/notes';

import { failReads } from '../fakes/interceptedSqlEngine';
import { buildNote } from '../fixtures/records';
import { installApp, launchApp, renderApp, services } from '../support/app';
import { getControl, openTab, press } from '../support/interactions';

let consoleErrorSpy: jest.SpyInstance;

// React logs every error that a boundary catches.
beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleErrorSpy.mockRestore());

test('Retry after a failed read shows the page', async () => {
  await launchApp({ notes: [buildNote()] });
  services.interceptSql.mockImplementation(failReads);
  await openTab('Notes');
  expect(screen.getByText("Couldn't show this page")).toBeOnTheScreen();
  services.interceptSql.mockReset();

  await press('Retry');

  expect(getControl('Warehouse ideas')).toBeOnTheScreen();
});

test('Retry after a render error shows the page', async () => {
  await launchApp({ notes: [buildNote()] });
  const headingSpy = jest.spyOn(notes, 'getNoteHeading').mockImplementation(() => {
    throw new Error('render error');
  });
  await openTab('Notes');
  headingSpy.mockRestore();

  await press('Retry');

  expect(getControl('Warehouse ideas')).toBeOnTheScreen();
});

test('Retry after a failed launch opens the diary', async () => {
  await installApp({});
  services.interceptSql.mockImplementation(failReads);
  await renderApp();
  expect(screen.getByText("Couldn't open your diary")).toBeOnTheScreen();
  services.interceptSql.mockReset();

  await press('Retry');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await installApp({});
  await (await openDiary(services)).store.writeRows('PRAGMA user_version = 99');

  await renderApp();

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});
