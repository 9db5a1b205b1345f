import { Platform } from 'react-native';

import { createDatabaseService } from '@/services/database';

import { createFakeAppState } from './fakeAppState';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeImages } from './fakeImages';
import { createInMemorySqlEngine } from './inMemorySqlEngine';
import { createInterceptedSqlEngine } from './interceptedSqlEngine';
import { createNodeFileSystem, writeModuleCopy } from './nodeFileSystem';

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
    images: createFakeImages(fileSystem),
    // The fake PDF holds the HTML, so that a test can read what was shared.
    pdf: { printToFile: jest.fn((html) => writeModuleCopy(fileSystem, 'Print', html)) },
    sharing: {
      shareFile: jest.fn(),
      shareText: jest.fn(),
      saveToFolder: Platform.OS === 'android' ? jest.fn().mockResolvedValue(true) : null,
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
