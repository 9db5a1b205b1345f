import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

import { createDatabaseService } from '@/services/database';

import { createFakeAppState } from './fakeAppState';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeImages } from './fakeImages';
import { createInMemorySqlEngine } from './inMemorySqlEngine';
import { createInterceptedSqlEngine } from './interceptedSqlEngine';
import { nodeCrypto } from './nodeCrypto';
import { createNodeFileSystem, writeModuleCopy } from './nodeFileSystem';

export function createFakeServices() {
  /** Called before each SQL statement. Give it `failWrites` for the throwing store. */
  const interceptSql = jest.fn();
  const fileSystem = createNodeFileSystem();
  return {
    interceptSql,
    appState: createFakeAppState(),
    authentication: {
      getMethod: jest.fn().mockResolvedValue('passcode'),
      authenticate: jest.fn().mockResolvedValue(true),
    },
    crypto: { ...nodeCrypto },
    database: createDatabaseService(
      createInterceptedSqlEngine(createInMemorySqlEngine(), interceptSql),
    ),
    dateTimePicker: createFakeDateTimePicker(),
    documentPicker: {
      pickFile: jest.fn().mockResolvedValue(null),
      importFile: (pickedUri: string) =>
        writeModuleCopy(fileSystem, 'DocumentPicker', fs.readFileSync(fileURLToPath(pickedUri))),
    },
    fileSystem,
    images: createFakeImages(fileSystem),
    // The fake PDF holds the HTML, so that a test can read what was shared.
    pdf: { printToFile: jest.fn((html) => writeModuleCopy(fileSystem, 'Print', html)) },
    privacy: {
      protectWindow: jest.fn().mockResolvedValue(undefined),
      excludeFromDeviceBackup: jest.fn().mockResolvedValue(undefined),
    },
    sharing: {
      // Resolves with what the recipient reads, since the app may delete the file afterwards.
      shareFile: jest.fn((uri) => fileSystem.readText(uri)),
      shareText: jest.fn(),
      saveToFolder: Platform.OS === 'android' ? jest.fn().mockResolvedValue(true) : null,
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
