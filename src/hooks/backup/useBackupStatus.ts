import { useAtomValue } from 'jotai';

import { todayAtom } from '@/atoms/dates';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useAuthorization } from '@/hooks/lock/useAuthentication';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { useDiary } from '@/providers/DiaryProvider';
import { getSettings, updateSettings } from '@/storage/settings';
import { convertToWallClock, getTimestamp } from '@/utils/clock';
import { countDaysBetween } from '@/utils/dates';

const REMINDER_INTERVAL_DAYS = 30;

type BackupStatus = {
  /** Undefined while loading, and null if no backup was ever saved. */
  lastBackupDate: string | null | undefined;
  isReminderDue: boolean;
  dismissReminder: () => Promise<void>;
  openCreateBackup: () => Promise<void>;
};

export function useBackupStatus(): BackupStatus {
  const { store } = useDiary();
  const { openScreen } = useDiaryNavigation();
  const runWrite = useDiaryWrite();
  const authorize = useAuthorization();
  const today = useAtomValue(todayAtom);
  const settings = useDiaryQuery(['settings'], getSettings);

  const waitingSince = settings?.backupReminderDismissedAt ?? settings?.firstChangeSinceBackupAt;
  const waitingDayCount = waitingSince
    ? countDaysBetween(convertToWallClock(waitingSince).date, today)
    : 0;

  return {
    lastBackupDate: settings?.lastBackupAt && convertToWallClock(settings.lastBackupAt).date,
    isReminderDue: waitingDayCount >= REMINDER_INTERVAL_DAYS,
    dismissReminder: () =>
      runWrite(() => updateSettings(store, { backupReminderDismissedAt: getTimestamp() })),
    openCreateBackup: async () => {
      if (await authorize('Create a backup')) await openScreen('CreateBackup');
    },
  };
}
