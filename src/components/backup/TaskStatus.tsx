import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { BackupTask } from '@/hooks/backup/useBackupTask';

type TaskStatusProps = PropsWithChildren<{ task: BackupTask; title: string }>;

/** Shows progress with Cancel while `task` runs, and otherwise `children` under its last error. */
export function TaskStatus({
  task: { progress, errorMessage, cancelTask },
  title,
  children,
}: TaskStatusProps): ReactNode {
  if (progress === null) {
    return (
      <>
        {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
        {children}
      </>
    );
  }
  return (
    <>
      <Card className="items-center gap-3 p-6">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <ProgressBar label={title} fraction={progress} />
        <AppText variant="paragraph" color="textSecondary" className="text-center">
          Keep Dayfolio open until this finishes.
        </AppText>
      </Card>
      <Button label="Cancel" variant="secondary" onPress={cancelTask} />
    </>
  );
}
