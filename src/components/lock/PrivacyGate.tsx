import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { isCoveredAtom, lockAtom } from '@/atoms/lock';
import { WindowOverlay } from '@/components/sheets/WindowOverlay';

import { AppIcon } from './AppIcon';
import { LockScreen } from './LockScreen';
import { WhenUncovered } from './WhenUncovered';

/** Puts the lock screen or the privacy cover over `children`, which stay mounted beneath it. */
export function PrivacyGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked } = useAtomValue(lockAtom);
  const isCovered = useAtomValue(isCoveredAtom);

  return (
    <>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={isCovered}
        pointerEvents={isLocked ? 'none' : 'auto'}
      >
        <WhenUncovered>{children}</WhenUncovered>
      </View>
      {isCovered && (
        <WindowOverlay>
          <View className="flex-1 items-center justify-center bg-background">
            {isLocked ? <LockScreen /> : <AppIcon />}
          </View>
        </WindowOverlay>
      )}
    </>
  );
}
