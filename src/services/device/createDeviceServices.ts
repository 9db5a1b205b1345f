import { createDatabaseService } from '@/services/database';
import type { Services } from '@/services/services';

import { createExpoFileSystem } from './expoFileSystem';
import { expoImages } from './expoImages';
import { expoPdf } from './expoPdf';
import { expoSharing } from './expoSharing';
import { createExpoSqlEngine } from './expoSqlEngine';
import { nativeAppState } from './nativeAppState';
import { createNativeDateTimePicker } from './nativeDateTimePicker';

export function createDeviceServices(): Services {
  const fileSystem = createExpoFileSystem();
  return {
    appState: nativeAppState,
    database: createDatabaseService(createExpoSqlEngine(fileSystem)),
    dateTimePicker: createNativeDateTimePicker(),
    fileSystem,
    images: expoImages,
    pdf: expoPdf,
    sharing: expoSharing,
  };
}
