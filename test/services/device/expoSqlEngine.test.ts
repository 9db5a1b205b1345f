import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqlEngine } from '@/services/device/expoSqlEngine';
import { joinUri } from '@/utils/uris';

import { createNodeFileSystem } from '../../fakes/nodeFileSystem';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

test('openDriver passes the directory URI unchanged and requests its own connection', async () => {
  await createExpoSqlEngine(createNodeFileSystem()).openDriver('file:///My%20Files/diary-1');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'diary.db',
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    'file:///My%20Files/diary-1',
  );
});

test('deleteDatabase deletes an existing database', async () => {
  const fileSystem = createNodeFileSystem();
  await fileSystem.writeFile(joinUri(fileSystem.documentDirectoryUri, 'diary.db'), '');

  await createExpoSqlEngine(fileSystem).deleteDatabase(fileSystem.documentDirectoryUri);

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('diary.db', fileSystem.documentDirectoryUri);
});

test('deleteDatabase skips a missing database', async () => {
  const fileSystem = createNodeFileSystem();

  await createExpoSqlEngine(fileSystem).deleteDatabase(fileSystem.documentDirectoryUri);

  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});
