import { useState } from 'react';

import { createBackup, type CreatedBackup } from '@/backup/createBackup';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useSystemScreen } from '@/hooks/lock/useSystemScreen';
import { useWaitUntilUncovered } from '@/hooks/lock/useWaitUntilUncovered';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { useNotice } from '@/hooks/sheets/useSheet';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { updateSettings } from '@/storage/settings';
import { logWarning } from '@/utils/log';

import { type BackupTask, useBackupTask } from './useBackupTask';

export type BackupCommands = {
  shareBackup(backup: CreatedBackup): Promise<void>;
  /** Null where the share sheet itself can save to a folder. */
  saveToFolder: ((backup: CreatedBackup) => Promise<void>) | null;
  markSaved(backup: CreatedBackup): Promise<void>;
};

type CreateBackupState = {
  task: BackupTask;
  backup: CreatedBackup | null;
  commands: BackupCommands;
  startBackup(password: string): Promise<void>;
};

export function useCreateBackup(): CreateBackupState {
  const services = useServices();
  const diary = useDiary();
  const task = useBackupTask();
  const runWrite = useDiaryWrite();
  const runSystemScreen = useSystemScreen();
  const waitUntilUncovered = useWaitUntilUncovered();
  const showNotice = useNotice();
  const { closeScreen } = useDiaryNavigation();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  const { sharing } = services;

  async function shareBackup({ uri }: CreatedBackup): Promise<void> {
    await waitUntilUncovered();
    try {
      await runSystemScreen(() => sharing.shareFile(uri, 'json'));
    } catch (error) {
      logWarning('shareFile failed for a backup', error);
      await showNotice("Couldn't share the backup", 'The file is ready. Choose Share again.');
    }
  }

  function markSaved({ createdAt }: CreatedBackup): Promise<void> {
    return runWrite(async () => {
      await updateSettings(diary.store, {
        lastBackupAt: createdAt,
        firstChangeSinceBackupAt: null,
        backupReminderDismissedAt: null,
      });
      closeScreen();
    });
  }

  async function saveToFolder(createdBackup: CreatedBackup): Promise<void> {
    try {
      if (await runSystemScreen(async () => sharing.saveToFolder?.(createdBackup.uri)))
        await markSaved(createdBackup);
    } catch (error) {
      logWarning('saveToFolder failed', error);
      await showNotice(
        "Couldn't save there",
        'That folder may be full or already have this backup. Choose another one.',
      );
    }
  }

  async function startBackup(password: string): Promise<void> {
    const createdBackup = await task.runTask((options) =>
      createBackup(services, diary, password, options),
    );
    setBackup(createdBackup);
    if (createdBackup) await shareBackup(createdBackup);
  }

  return {
    task,
    backup,
    startBackup,
    commands: { shareBackup, markSaved, saveToFolder: sharing.saveToFolder && saveToFolder },
  };
}
