import { act, render, screen } from '@testing-library/react-native';

import type { Settings } from '@/lib/schemas/settings';
import type { AppStatus } from '@/services/appState';
import { openDiary } from '@/storage/generations';
import { updateSettings } from '@/storage/settings';

import { App } from '../../app/App';
import { type DiaryRecords, insertDiaryRecords } from '../../dev/sampleData/diaryRecords';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { failWrites } from '../fakes/interceptedSqlEngine';
import { readTable } from './storage';

/** A render can start a query whose result starts another render. */
const UPDATE_PASS_COUNT = 5;

/** The services of the app under test. They persist across a relaunch, as a phone does. */
export let services: FakeServices;

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < UPDATE_PASS_COUNT; pass += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Creates the services of a new phone. Without arguments it is a fresh install. */
export async function installApp(records?: DiaryRecords, settings?: Partial<Settings>) {
  services = createFakeServices();
  if (!records) return;
  const { store } = await openDiary(services);
  await insertDiaryRecords(store, records);
  if (settings) await updateSettings(store, settings);
}

export async function renderApp() {
  render(<App services={services} />);
  await advanceTime();
}

export async function launchApp(records?: DiaryRecords, settings?: Partial<Settings>) {
  await installApp(records, settings);
  await renderApp();
}

/** Force-quits and starts again: nothing that the app attempts while unmounting is stored. */
export async function relaunchApp() {
  services.interceptSql.mockImplementation(failWrites);
  screen.unmount();
  await advanceTime();
  services.interceptSql.mockReset();
  await renderApp();
}

/** Holds every COMMIT until the returned function is called. */
export function delayCommits() {
  let releaseCommits: () => void;
  const released = new Promise<void>((resolve) => (releaseCommits = resolve));
  services.interceptSql.mockImplementation(({ sql }) => (sql === 'COMMIT' ? released : undefined));
  return async () => {
    releaseCommits();
    await advanceTime();
  };
}

export async function setAppStatus(status: AppStatus) {
  act(() => services.appState.setStatus(status));
  await advanceTime();
}

export async function readStoredRows(tableName: string) {
  return readTable((await openDiary(services)).store, tableName);
}

export async function readStoredColumn(tableName: string, columnName: string) {
  return (await readStoredRows(tableName)).map((row) => row[columnName]);
}
