import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom } from '@/atoms/dates';
import { LinkRow } from '@/components/form/LinkRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/text/AppText';
import { useBackupFilePicker } from '@/hooks/backup/useBackupFilePicker';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useAuthorization } from '@/hooks/lock/useAuthentication';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { formatRelativeDate } from '@/utils/dateFormat';

function describeLastBackup(date: string | null | undefined, today: string): string {
  if (date === undefined) return ' ';
  return date === null
    ? 'No backup yet'
    : `Last created ${formatRelativeDate(date, today).toLowerCase()}`;
}

export function BackupSection(): ReactNode {
  const { openScreen } = useDiaryNavigation();
  const { lastBackupDate, openCreateBackup } = useBackupStatus();
  const authorize = useAuthorization();
  const pickBackupFile = useBackupFilePicker();
  const today = useAtomValue(todayAtom);

  async function handleRestore(): Promise<void> {
    if (!(await authorize('Restore a backup'))) return;
    const fileUri = await pickBackupFile();
    if (fileUri !== null) await openScreen('RestoreBackup', { fileUri });
  }

  return (
    <Section title="Backup">
      <RowGroup>
        <LinkRow
          label="Create backup"
          caption={describeLastBackup(lastBackupDate, today)}
          icon="archive-outline"
          onPress={openCreateBackup}
        />
        <LinkRow label="Restore backup" icon="refresh-outline" onPress={handleRestore} />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" className="px-1 pt-1.5">
        Your diary is left out of iCloud and Google backups. To move to a new phone, use a Dayfolio
        backup.
      </AppText>
    </Section>
  );
}
