import { createDatabaseService } from '@/services/database';
import { addPageRule } from '@/services/pdf';
import type { Services } from '@/services/services';

import { simulatedAppState, simulator, waitForSimulatedWork } from './simulator';
import { browserCrypto } from './standIns/browserCrypto';
import { chooseFiles, downloadFile, saveModuleCopy } from './standIns/browserFiles';
import { createBrowserFileSystem } from './standIns/browserFileSystem';
import { createBrowserImages } from './standIns/browserImages';
import { BrowserPicker } from './standIns/BrowserPicker';
import { createBrowserSqlEngine } from './standIns/browserSqlEngine';

export async function createPreviewServices(diaryName: string): Promise<Services> {
  // Uncached reads from the browser's storage are slow, so the large diary stays in memory.
  const isPersistent = diaryName !== 'large';
  const fileSystem = await createBrowserFileSystem(diaryName, isPersistent);
  return {
    appState: simulatedAppState,
    authentication: {
      getMethod: async () => (simulator.authentication === 'noPasscode' ? 'none' : 'faceId'),
      authenticate: async () => {
        if (simulator.authentication === 'error') throw new Error('simulated authentication error');
        return simulator.authentication === 'success';
      },
    },
    crypto: browserCrypto,
    database: createDatabaseService(createBrowserSqlEngine(isPersistent)),
    dateTimePicker: { presentation: 'inline', Picker: BrowserPicker },
    documentPicker: {
      pickFile: async () => {
        const [file] = await chooseFiles({ accept: '', multiple: false });
        return file ? saveModuleCopy(fileSystem, 'DocumentPicker', file) : null;
      },
      importFile: async (pickedUri) => pickedUri,
    },
    fileSystem,
    images: createBrowserImages(fileSystem),
    pdf: {
      printToFile: async (html, layout) => {
        await waitForSimulatedWork();
        return saveModuleCopy(fileSystem, 'Print', addPageRule(html, layout));
      },
    },
    // A browser has no app switcher and no device backup.
    privacy: { protectWindow: async () => {}, excludeFromDeviceBackup: async () => {} },
    sharing: {
      shareFile: async (uri, fileType) => {
        // A page cannot create a PDF, so it downloads the HTML, ready for the browser's Print.
        const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
        downloadFile(fileType === 'pdf' ? `${fileName}.html` : fileName, fileSystem.getFile(uri));
      },
      shareText: async (subject, text) => downloadFile(`${subject}.txt`, new Blob([text])),
      saveToFolder: null,
    },
  };
}
