import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { showDiaryAtom } from '@/atoms/launch';
import { deleteAllData } from '@/backup/replaceDiary';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useAuthorization } from '@/hooks/lock/useAuthentication';
import { useConfirmation } from '@/hooks/sheets/useSheet';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { countRecords } from '@/storage/diaryStatistics';
import { describeRecordCounts } from '@/utils/recordCounts';

export function useDeleteAllData(): () => Promise<void> {
  const services = useServices();
  const diary = useDiary();
  const runWrite = useDiaryWrite();
  const authorize = useAuthorization();
  const askConfirmation = useConfirmation();
  const showDiary = useSetAtom(showDiaryAtom);
  const setToast = useSetAtom(toastAtom);

  // The question is part of the write, so that Retry asks it again.
  return () =>
    runWrite(async () => {
      const isConfirmed = await askConfirmation({
        title: 'Delete all data?',
        message: `This deletes ${describeRecordCounts(await countRecords(diary.store))}. Only a backup can bring them back.`,
        confirmLabel: 'Delete everything',
      });
      if (!isConfirmed || !(await authorize('Delete all data'))) return;
      showDiary(await deleteAllData(services, diary));
      setToast({ message: 'All data deleted' });
    });
}
