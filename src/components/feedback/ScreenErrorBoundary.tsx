import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';

import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';

/** Catches a screen's failed reads and render errors. Unsaved drafts outlive the screen. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function renderFallback(retry: () => void): ReactNode {
    function handleRetry(): void {
      void queryClient.resetQueries({ predicate: (query) => query.state.status === 'error' });
      retry();
    }

    return (
      <ErrorScreen
        title="Couldn't show this page"
        message="Your diary hasn't changed. Try again."
        onRetry={handleRetry}
      >
        {navigation.canGoBack() && (
          <Button label="Back" variant="secondary" onPress={() => navigation.goBack()} />
        )}
      </ErrorScreen>
    );
  }

  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}
