import { createDatabaseService } from '@/services/database';

import { createFakeAppState } from './fakeAppState';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createInMemorySqlEngine } from './inMemorySqlEngine';
import { createInterceptedSqlEngine } from './interceptedSqlEngine';
import { createNodeFileSystem } from './nodeFileSystem';

export function createFakeServices() {
  /** Called before each SQL statement. Give it `failWrites` for the throwing store. */
  const interceptSql = jest.fn();
  const fileSystem = createNodeFileSystem();
  return {
    interceptSql,
    appState: createFakeAppState(),
    database: createDatabaseService(
      createInterceptedSqlEngine(createInMemorySqlEngine(), interceptSql),
    ),
    dateTimePicker: createFakeDateTimePicker(),
    fileSystem,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
