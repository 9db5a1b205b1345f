import type { ReactNode } from 'react';

import { BackupReady } from '@/components/backup/BackupReady';
import { NewPasswordForm } from '@/components/backup/NewPasswordForm';
import { ModalHeader } from '@/components/headers/ModalHeader';
import { FormScrollView } from '@/components/layout/PageScrollView';
import { Screen } from '@/components/layout/Screen';
import { useCreateBackup } from '@/hooks/backup/useCreateBackup';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';

export function CreateBackupModal(): ReactNode {
  const { closeScreen } = useDiaryNavigation();
  const { task, backup, commands, startBackup } = useCreateBackup();

  return (
    <Screen isModal header={<ModalHeader title="Create backup" onClose={closeScreen} />}>
      <FormScrollView>
        {backup ? (
          <BackupReady backup={backup} commands={commands} />
        ) : (
          <NewPasswordForm task={task} onSubmit={startBackup} />
        )}
      </FormScrollView>
    </Screen>
  );
}
