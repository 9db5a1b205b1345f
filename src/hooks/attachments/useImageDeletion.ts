import { deleteAttachmentFiles } from '@/attachments/attachmentFiles';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useConfirmation } from '@/hooks/sheets/useSheet';
import type { Attachment } from '@/lib/schemas/attachment';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { ATTACHMENTS } from '@/storage/attachments';
import { deleteRecords } from '@/storage/records';

export function useImageDeletion(): (attachment: Attachment) => Promise<void> {
  const { fileSystem } = useServices();
  const diary = useDiary();
  const runWrite = useDiaryWrite();
  const askConfirmation = useConfirmation();

  return async ({ id, fileName }) => {
    if (
      !(await askConfirmation({
        title: 'Delete this image?',
        message: "This can't be undone.",
        confirmLabel: 'Delete image',
      }))
    )
      return;
    await runWrite(async (commit) => {
      await commit((executor) => deleteRecords(executor, ATTACHMENTS, [id]));
      await deleteAttachmentFiles(fileSystem, diary, [fileName]);
    });
  };
}
