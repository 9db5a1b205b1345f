import { useSetAtom } from 'jotai';
import { Platform } from 'react-native';

import { lockAtom } from '@/atoms/lock';

/**
 * Returns the wrapper for every call that opens a picker, camera, share sheet or passcode screen.
 * Android reports each of them as `background`, which the lock must not mistake for leaving.
 */
export function useSystemScreen(): <Result>(openScreen: () => Promise<Result>) => Promise<Result> {
  const dispatch = useSetAtom(lockAtom);

  return async (openScreen) => {
    if (Platform.OS !== 'android') return openScreen();
    dispatch({ type: 'systemScreenOpened' });
    try {
      return await openScreen();
    } finally {
      dispatch({ type: 'systemScreenClosed' });
    }
  };
}
