import type { ReactNode } from 'react';

import { RestoreSteps } from '@/components/backup/RestoreSteps';
import { ModalHeader } from '@/components/headers/ModalHeader';
import { Screen } from '@/components/layout/Screen';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { StackScreenProps } from '@/lib/routes';
import { countRecords } from '@/storage/diaryStatistics';

export function RestoreBackupModal({ route }: StackScreenProps<'RestoreBackup'>): ReactNode {
  const { closeScreen } = useDiaryNavigation();
  const currentCounts = useDiaryQuery(['recordCounts'], countRecords);

  return (
    <Screen isModal header={<ModalHeader title="Restore backup" onClose={closeScreen} />}>
      <RestoreSteps fileUri={route.params.fileUri} currentCounts={currentCounts} />
    </Screen>
  );
}
