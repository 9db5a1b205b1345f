import { discardFile } from '@/attachments/temporaryFiles';
import { checkBackupFile } from '@/backup/stageRestore';
import { useSystemScreen } from '@/hooks/lock/useSystemScreen';
import { useProgressSheet } from '@/hooks/sheets/useProgressSheet';
import { useNotice } from '@/hooks/sheets/useSheet';
import { useServices } from '@/providers/ServicesProvider';

import { reportFailure } from './failureMessages';

/** Returns a function that resolves with a local copy of a backup, or null after explaining why not. */
export function useBackupFilePicker(): () => Promise<string | null> {
  const services = useServices();
  const runSystemScreen = useSystemScreen();
  const runWithProgress = useProgressSheet();
  const showNotice = useNotice();

  return async () => {
    let fileUri: string | null = null;
    try {
      const pickedUri = await runSystemScreen(() => services.documentPicker.pickFile());
      if (pickedUri === null) return null;
      fileUri = await runWithProgress((reportProgress) => {
        reportProgress('Reading the file');
        return services.documentPicker.importFile(pickedUri);
      });
      await checkBackupFile(services, fileUri);
      return fileUri;
    } catch (error) {
      const message = await reportFailure(services.fileSystem, error);
      if (fileUri !== null) await discardFile(services.fileSystem, fileUri);
      await showNotice("Couldn't restore", message);
      return null;
    }
  };
}
