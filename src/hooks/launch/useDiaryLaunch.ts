import { useStore } from 'jotai';
import { useCallback, useEffect } from 'react';

import { launchAtom, showDiaryAtom } from '@/atoms/launch';
import { lockAtom } from '@/atoms/lock';
import { discardStagingDiary } from '@/backup/replaceDiary';
import { useServices } from '@/providers/ServicesProvider';
import { getDiaryRootUri, openDiary } from '@/storage/generations';
import { getSettings } from '@/storage/settings';
import { logWarning } from '@/utils/log';

/** Opens the diary into `launchAtom`. Returns the function that tries again. */
export function useDiaryLaunch(): () => Promise<void> {
  const services = useServices();
  const atomStore = useStore();

  const launchDiary = useCallback(async () => {
    try {
      const diary = await openDiary(services);
      const settings = await getSettings(diary.store);
      const { lockEnabled, lockDelaySec } = settings;
      // The lock comes first, so that no frame shows the diary uncovered.
      atomStore.set(lockAtom, { type: 'launched', settings: { lockEnabled, lockDelaySec } });
      atomStore.set(showDiaryAtom, { diary, settings });
    } catch (error) {
      logWarning('openDiary failed', error);
      atomStore.set(launchAtom, { status: 'failed', error });
      return;
    }
    await discardStagingDiary(services);
    await services.privacy
      .excludeFromDeviceBackup(getDiaryRootUri(services.fileSystem))
      .catch((cause: unknown) => logWarning('excludeFromDeviceBackup failed', cause));
  }, [services, atomStore]);

  useEffect(() => void launchDiary(), [launchDiary]);

  return launchDiary;
}
