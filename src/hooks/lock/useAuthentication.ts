import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { isCoveredAtom, lockSettingsAtom } from '@/atoms/lock';
import { useServices } from '@/providers/ServicesProvider';
import type { AuthenticationMethod } from '@/services/authentication';
import { logWarning } from '@/utils/log';

import { useSystemScreen } from './useSystemScreen';

export type AuthenticationResult = 'success' | 'failure' | 'noPasscode';

/** Returns the function that shows the device's prompt. An error counts as a failure. */
export function useAuthentication(): (reason: string) => Promise<AuthenticationResult> {
  const { authentication } = useServices();
  const runSystemScreen = useSystemScreen();

  return async (reason) => {
    try {
      if ((await authentication.getMethod()) === 'none') return 'noPasscode';
      return (await runSystemScreen(() => authentication.authenticate(reason)))
        ? 'success'
        : 'failure';
    } catch (error) {
      logWarning('authentication failed', error);
      return 'failure';
    }
  };
}

/** Returns the check before a sensitive action, which authenticates only while the lock is on. */
export function useAuthorization(): (reason: string) => Promise<boolean> {
  const authenticate = useAuthentication();
  const { lockEnabled } = useAtomValue(lockSettingsAtom);
  return async (reason) => !lockEnabled || (await authenticate(reason)) !== 'failure';
}

/** Undefined until known. It is read again on each return, since it changes in system settings. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  const { authentication } = useServices();
  const isCovered = useAtomValue(isCoveredAtom);
  const [method, setMethod] = useState<AuthenticationMethod>();

  useEffect(() => {
    authentication
      .getMethod()
      .then(setMethod, (cause: unknown) => logWarning('getMethod failed', cause));
  }, [authentication, isCovered]);

  return method;
}
