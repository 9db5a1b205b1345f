import type { ReactNode } from 'react';

import { ErrorScreen } from '@/components/feedback/ErrorScreen';
import { NewerDatabaseError } from '@/storage/migrations/migrate';

type LaunchErrorPageProps = { error: unknown; onRetry: () => Promise<void> };

export function LaunchErrorPage({ error, onRetry }: LaunchErrorPageProps): ReactNode {
  const message =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer version of Dayfolio. Update the app to open it.'
      : 'Nothing was changed or deleted. Check that this phone has free space, then try again.';

  return <ErrorScreen title="Couldn't open your diary" message={message} onRetry={onRetry} />;
}
