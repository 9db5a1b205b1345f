import { createStagingDiary, openDiary } from '@/storage/generations';
import { NewerDatabaseError } from '@/storage/migrations/migrate';
import { joinUri } from '@/utils/uris';

import { insertFullDiary } from '../fixtures/fullDiary';
import { readDiaryState } from '../support/diaryState';
import { createStorageServices } from '../support/storage';

test('openDiary ignores a higher generation that has no marker', async () => {
  const services = createStorageServices();
  await openDiary(services);
  await createStagingDiary(services);

  expect((await openDiary(services)).generation).toBe(1);
});

test('openDiary rejects a committed generation whose database is lost', async () => {
  const services = createStorageServices();
  await services.database.deleteStore((await openDiary(services)).directoryUri);

  await expect(openDiary(services)).rejects.toThrow('empty database');
});

test('openDiary rejects a database from a newer version', async () => {
  const services = createStorageServices();
  await (await openDiary(services)).store.writeRows('PRAGMA user_version = 99');

  await expect(openDiary(services)).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('openDiary keeps the records of a first generation whose marker is missing', async () => {
  const services = createStorageServices();
  const { directoryUri } = await insertFullDiary(services);
  const expectedState = await readDiaryState(services);

  await services.fileSystem.deleteFile(joinUri(directoryUri, 'committed'));

  expect(await readDiaryState(services)).toEqual(expectedState);
});
