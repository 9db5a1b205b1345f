import { createDatabaseService } from '@/services/database';
import type { Services } from '@/services/services';

import { expoAuthentication } from './expoAuthentication';
import { expoDocumentPicker } from './expoDocumentPicker';
import { createExpoFileSystem } from './expoFileSystem';
import { expoImages } from './expoImages';
import { expoPdf } from './expoPdf';
import { expoSharing } from './expoSharing';
import { createExpoSqlEngine } from './expoSqlEngine';
import { nativeAppState } from './nativeAppState';
import { createNativeDateTimePicker } from './nativeDateTimePicker';
import { nativePrivacy } from './nativePrivacy';
import { quickCrypto } from './quickCrypto';

export function createDeviceServices(): Services {
  const fileSystem = createExpoFileSystem();
  return {
    appState: nativeAppState,
    authentication: expoAuthentication,
    crypto: quickCrypto,
    database: createDatabaseService(createExpoSqlEngine(fileSystem)),
    dateTimePicker: createNativeDateTimePicker(),
    documentPicker: expoDocumentPicker,
    fileSystem,
    images: expoImages,
    pdf: expoPdf,
    privacy: nativePrivacy,
    sharing: expoSharing,
  };
}
