import { useStore } from 'jotai';
import { useCallback } from 'react';

import { isCoveredAtom } from '@/atoms/lock';

/** Await it before presenting anything native, which would appear above the lock screen. */
export function useWaitUntilUncovered(): () => Promise<void> {
  const atomStore = useStore();

  return useCallback(async () => {
    if (!atomStore.get(isCoveredAtom)) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = atomStore.sub(isCoveredAtom, () => {
        unsubscribe();
        resolve();
      });
    });
  }, [atomStore]);
}
