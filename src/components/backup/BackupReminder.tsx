import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FormRow } from '@/components/form/FormRow';
import { Icon } from '@/components/text/Icon';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';

const CAPTION = '30 days of changes have no backup.';

export function BackupReminder(): ReactNode {
  const { isReminderDue, dismissReminder, openCreateBackup } = useBackupStatus();
  if (!isReminderDue) return null;

  return (
    <View className="mb-2.5 flex-row items-center rounded-2xl bg-accentTint">
      <Touchable
        aria-label={`Back up your diary, ${CAPTION}`}
        className="flex-1"
        onPress={openCreateBackup}
      >
        <FormRow
          icon="archive-outline"
          label="Back up your diary"
          labelColor="accent"
          caption={CAPTION}
        />
      </Touchable>
      <Touchable
        aria-label="Dismiss reminder"
        className="size-11 items-center justify-center"
        onPress={dismissReminder}
      >
        <Icon name="close" color="textSecondary" />
      </Touchable>
    </View>
  );
}
