import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { toastAtom } from '@/atoms/feedback';
import { showDiaryAtom } from '@/atoms/launch';
import { lockSettingsAtom } from '@/atoms/lock';
import { discardFile } from '@/attachments/temporaryFiles';
import { discardStagingDiary, swapDiary } from '@/backup/replaceDiary';
import { type StagedRestore, stageRestore } from '@/backup/stageRestore';
import { useServices } from '@/providers/ServicesProvider';

import { type BackupTask, useBackupTask } from './useBackupTask';

type RestoreState = {
  task: BackupTask;
  staged: StagedRestore | null;
  openBackup(password: string): Promise<void>;
  replaceDiary(staged: StagedRestore): Promise<void>;
};

export function useRestoreBackup(fileUri: string): RestoreState {
  const services = useServices();
  const task = useBackupTask();
  const lockSettings = useAtomValue(lockSettingsAtom);
  const showDiary = useSetAtom(showDiaryAtom);
  const setToast = useSetAtom(toastAtom);
  const [staged, setStaged] = useState<StagedRestore | null>(null);

  useEffect(
    () => () => {
      void discardStagingDiary(services).then(() => discardFile(services.fileSystem, fileUri));
    },
    [services, fileUri],
  );

  return {
    task,
    staged,
    openBackup: async (password) =>
      setStaged(
        await task.runTask((options) => stageRestore(services, fileUri, { ...options, password })),
      ),
    replaceDiary: async ({ diary }) => {
      await task.runTask(async () => {
        showDiary(await swapDiary(services, diary, lockSettings));
        setToast({ message: 'Diary restored' });
      });
    },
  };
}
