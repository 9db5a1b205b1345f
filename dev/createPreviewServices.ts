import { createDatabaseService } from '@/services/database';
import type { Services } from '@/services/services';

import { simulatedAppState } from './simulator';
import { createBrowserFileSystem } from './standIns/browserFileSystem';
import { BrowserPicker } from './standIns/BrowserPicker';
import { createBrowserSqlEngine } from './standIns/browserSqlEngine';

export async function createPreviewServices(diaryName: string): Promise<Services> {
  // Uncached reads from the browser's storage are slow, so the large diary stays in memory.
  const isPersistent = diaryName !== 'large';
  const fileSystem = await createBrowserFileSystem(diaryName, isPersistent);
  return {
    appState: simulatedAppState,
    database: createDatabaseService(createBrowserSqlEngine(isPersistent)),
    dateTimePicker: { presentation: 'inline', Picker: BrowserPicker },
    fileSystem,
  };
}
