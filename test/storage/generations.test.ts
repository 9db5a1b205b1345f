import { createStagingDiary, openDiary } from '@/storage/generations';
import { NewerDatabaseError } from '@/storage/migrations/migrate';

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
