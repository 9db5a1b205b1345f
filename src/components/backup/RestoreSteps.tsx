import { type ReactNode, useState } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { FormScrollView } from '@/components/layout/PageScrollView';
import { AppText } from '@/components/text/AppText';
import { useRestoreBackup } from '@/hooks/backup/useRestoreBackup';
import type { RowCounts } from '@/storage/diaryStatistics';

import { PasswordField } from './PasswordField';
import { RestorePreview } from './RestorePreview';
import { TaskStatus } from './TaskStatus';

type RestoreStepsProps = { fileUri: string; currentCounts?: RowCounts };

/** Password, progress, preview and confirmation. It works without an open diary. */
export function RestoreSteps({ fileUri, currentCounts }: RestoreStepsProps): ReactNode {
  const { task, staged, openBackup, replaceDiary } = useRestoreBackup(fileUri);
  const [password, setPassword] = useState('');

  if (staged) {
    return (
      <FormScrollView>
        <RestorePreview staged={staged} currentCounts={currentCounts} />
        {task.errorMessage !== null && <Banner severity="error" message={task.errorMessage} />}
        <Button label="Replace my diary" variant="danger" onPress={() => replaceDiary(staged)} />
      </FormScrollView>
    );
  }

  return (
    <FormScrollView>
      <TaskStatus task={task} title="Checking the backup">
        <AppText variant="paragraph" color="textSecondary" className="px-1">
          Enter the password of this backup. You will see what it holds before anything is replaced.
        </AppText>
        <Card>
          <PasswordField
            label="Password"
            autoFocus
            returnKeyType="go"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => password !== '' && openBackup(password)}
          />
        </Card>
        <Button label="Continue" disabled={password === ''} onPress={() => openBackup(password)} />
      </TaskStatus>
    </FormScrollView>
  );
}
