import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { launchAtom } from '@/atoms/launch';
import { lockAtom } from '@/atoms/lock';
import { useNotice } from '@/hooks/sheets/useSheet';
import { updateSettings } from '@/storage/settings';
import { logWarning } from '@/utils/log';

import { useAuthentication } from './useAuthentication';

/** Prompts whenever the lock says that a prompt is due. Returns the function that prompts again. */
export function useUnlock(): () => Promise<void> {
  const authenticate = useAuthentication();
  const showNotice = useNotice();
  const launch = useAtomValue(launchAtom);
  const [lock, dispatch] = useAtom(lockAtom);

  async function turnLockOff(): Promise<void> {
    dispatch({ type: 'settingsChanged', settings: { ...lock.settings, lockEnabled: false } });
    void showNotice(
      'The lock is off',
      'This phone no longer has a passcode. Set one, then turn the lock on again in Settings.',
    );
    if (launch.status !== 'open') return;
    await updateSettings(launch.diary.store, { lockEnabled: false }).catch((cause: unknown) =>
      logWarning('storing lockEnabled failed', cause),
    );
  }

  async function promptUnlock(): Promise<void> {
    if (lock.prompt === 'open') return;
    dispatch({ type: 'promptOpened' });
    const result = await authenticate('Unlock Dayfolio');
    dispatch(
      result === 'failure' ? { type: 'promptFailed' } : { type: 'unlocked', nowMs: Date.now() },
    );
    if (result === 'noPasscode') await turnLockOff();
  }

  const isPromptDue = lock.prompt === 'due' && lock.isActive;
  const handlePromptDue = useEffectEvent(promptUnlock);
  useEffect(() => {
    if (isPromptDue) void handlePromptDue();
  }, [isPromptDue]);

  return promptUnlock;
}
