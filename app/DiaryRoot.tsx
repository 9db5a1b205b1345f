import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ErrorScreen } from '@/components/feedback/ErrorScreen';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useAppFonts } from '@/hooks/launch/useAppFonts';
import { useDiaryLaunch } from '@/hooks/launch/useDiaryLaunch';
import { DiaryProvider } from '@/providers/DiaryProvider';

import { RootNavigator } from './navigation/RootNavigator';
import { LaunchErrorPage } from './pages/LaunchErrorPage';

/** Opens the diary behind the splash screen, then shows it or the reason that it did not open. */
export function DiaryRoot(): ReactNode {
  const areFontsReady = useAppFonts();
  const { state, launchDiary } = useDiaryLaunch();

  const isReady = areFontsReady && state.status !== 'opening';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SheetHost>
      {state.status === 'failed' ? (
        <LaunchErrorPage error={state.error} onRetry={launchDiary} />
      ) : (
        <DiaryProvider key={state.diary.generation} diary={state.diary}>
          <ErrorBoundary
            renderFallback={(retry) => (
              <ErrorScreen
                title="Something went wrong"
                message="Your diary hasn't changed. Try again."
                onRetry={retry}
              />
            )}
          >
            <RootNavigator />
          </ErrorBoundary>
        </DiaryProvider>
      )}
    </SheetHost>
  );
}
