import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { lockAtom } from '@/atoms/lock';
import { useServices } from '@/providers/ServicesProvider';
import { logWarning } from '@/utils/log';

/** Feeds the app's status to the lock, and protects what the cover cannot. */
export function useLockEvents(): void {
  const { appState, dateTimePicker, privacy } = useServices();
  const dispatch = useSetAtom(lockAtom);

  useEffect(() => {
    privacy.protectWindow().catch((cause: unknown) => logWarning('protectWindow failed', cause));
  }, [privacy]);

  useEffect(() => {
    dispatch({ type: appState.getStatus(), nowMs: Date.now() });
    return appState.subscribe((status) => {
      dispatch({ type: status, nowMs: Date.now() });
      // A system dialog would stay above the lock screen.
      if (status === 'background' && dateTimePicker.presentation === 'dialog') {
        dateTimePicker
          .dismissDialog()
          .catch((cause: unknown) => logWarning('dismissDialog failed', cause));
      }
    });
  }, [appState, dateTimePicker, dispatch]);
}
