import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';

import { launchAtom } from '@/atoms/launch';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ErrorScreen } from '@/components/feedback/ErrorScreen';
import { PrivacyGate } from '@/components/lock/PrivacyGate';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useAppFonts } from '@/hooks/launch/useAppFonts';
import { useDiaryLaunch } from '@/hooks/launch/useDiaryLaunch';
import { useLockEvents } from '@/hooks/lock/useLockEvents';
import { DiaryProvider } from '@/providers/DiaryProvider';

import { RootNavigator } from './navigation/RootNavigator';
import { LaunchErrorPage } from './pages/LaunchErrorPage';

function renderErrorScreen(retry: () => void): ReactNode {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your diary hasn't changed. Try again."
      onRetry={retry}
    />
  );
}

/** Opens the diary behind the splash screen, then shows it or the reason that it did not open. */
export function DiaryRoot(): ReactNode {
  const areFontsReady = useAppFonts();
  const launchDiary = useDiaryLaunch();
  const launch = useAtomValue(launchAtom);

  const isReady = areFontsReady && launch.status !== 'opening';

  useLockEvents();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PrivacyGate>
      <SheetHost>
        {launch.status === 'failed' ? (
          <LaunchErrorPage error={launch.error} onRetry={launchDiary} />
        ) : (
          <DiaryProvider key={launch.diary.generation} diary={launch.diary}>
            <ErrorBoundary renderFallback={renderErrorScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </DiaryProvider>
        )}
      </SheetHost>
    </PrivacyGate>
  );
}
