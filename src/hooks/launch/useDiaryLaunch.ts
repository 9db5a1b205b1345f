import { useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

import { weekStartAtom } from '@/atoms/dates';
import type { Settings } from '@/lib/schemas/settings';
import { useServices } from '@/providers/ServicesProvider';
import { type Diary, openDiary } from '@/storage/generations';
import { getSettings } from '@/storage/settings';
import { logWarning } from '@/utils/log';

type LaunchState =
  { status: 'opening' } | { status: 'failed'; error: unknown } | { status: 'open'; diary: Diary };

type DiaryLaunch = {
  state: LaunchState;
  launchDiary: () => Promise<void>;
};

export function useDiaryLaunch(): DiaryLaunch {
  const services = useServices();
  const atomStore = useStore();
  const [state, setState] = useState<LaunchState>({ status: 'opening' });

  const showDiary = useCallback(
    (diary: Diary, settings: Settings) => {
      atomStore.set(weekStartAtom, settings.weekStart);
      setState({ status: 'open', diary });
    },
    [atomStore],
  );

  const launchDiary = useCallback(
    () =>
      openDiary(services)
        .then(async (diary) => showDiary(diary, await getSettings(diary.store)))
        .catch((error: unknown) => {
          logWarning('openDiary failed', error);
          setState({ status: 'failed', error });
        }),
    [services, showDiary],
  );

  useEffect(() => void launchDiary(), [launchDiary]);

  return { state, launchDiary };
}
