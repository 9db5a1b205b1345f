import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lockAtom } from '@/atoms/lock';
import { RestoreSteps } from '@/components/backup/RestoreSteps';
import { Button } from '@/components/buttons/Button';
import { ErrorScreen } from '@/components/feedback/ErrorScreen';
import { ModalHeader } from '@/components/headers/ModalHeader';
import { useBackupFilePicker } from '@/hooks/backup/useBackupFilePicker';
import { useAuthentication } from '@/hooks/lock/useAuthentication';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { NewerDatabaseError } from '@/storage/migrations/migrate';

type LaunchErrorPageProps = { error: unknown; onRetry: () => Promise<void> };

export function LaunchErrorPage({ error, onRetry }: LaunchErrorPageProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const authenticate = useAuthentication();
  const pickBackupFile = useBackupFilePicker();
  const dispatchLock = useSetAtom(lockAtom);
  const [fileUri, setFileUri] = useState<string | null>(null);

  const message =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer version of Dayfolio. Update the app to open it.'
      : 'Nothing was changed or deleted. Check that this phone has free space, then try again.';

  useAndroidBack(fileUri !== null, () => setFileUri(null));

  async function handleRestore(): Promise<void> {
    const result = await authenticate('Restore a backup');
    if (result === 'failure') return;
    // The stored lock setting is unreadable, so the restored diary is locked if the phone can.
    dispatchLock({
      type: 'settingsChanged',
      settings: { lockEnabled: result === 'success', lockDelaySec: 60 },
    });
    setFileUri(await pickBackupFile());
  }

  if (fileUri === null) {
    return (
      <ErrorScreen title="Couldn't open your diary" message={message} onRetry={onRetry}>
        <Button label="Restore backup" variant="secondary" onPress={handleRestore} />
      </ErrorScreen>
    );
  }
  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <ModalHeader title="Restore backup" onClose={() => setFileUri(null)} />
      <RestoreSteps fileUri={fileUri} />
    </View>
  );
}
