import type { ReactNode } from 'react';

import type { CreatedBackup } from '@/backup/createBackup';
import { Button } from '@/components/buttons/Button';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { RowGroup } from '@/components/layout/RowGroup';
import { AppText } from '@/components/text/AppText';
import type { BackupCommands } from '@/hooks/backup/useCreateBackup';

export function BackupReady({
  backup,
  commands,
}: {
  backup: CreatedBackup;
  commands: BackupCommands;
}): ReactNode {
  const { shareBackup, saveToFolder, markSaved } = commands;
  return (
    <>
      <RowGroup>
        <StatusMessage
          icon="archive-outline"
          title="Did you save the file?"
          message="It protects your diary only once it is stored somewhere other than this phone."
        />
        <AppText variant="caption" color="textSecondary" className="p-3 text-center">
          {backup.fileName}
        </AppText>
      </RowGroup>
      <Button label="I saved it" onPress={() => markSaved(backup)} />
      {saveToFolder && (
        <Button label="Save to a folder" variant="secondary" onPress={() => saveToFolder(backup)} />
      )}
      <Button label="Share again" variant="secondary" onPress={() => shareBackup(backup)} />
    </>
  );
}
