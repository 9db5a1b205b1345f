import type { RecordEditor } from '@/hooks/autosave/useRecordEditor';
import { useConfirmation } from '@/hooks/sheets/useSheet';
import type { Meeting } from '@/lib/schemas/meeting';
import { deleteMeeting } from '@/storage/meetings';
import { formatCount } from '@/utils/text';

type ContentCounts = { actionCount: number; imageCount: number };

function describeDeletion({ actionCount, imageCount }: ContentCounts): string {
  if (actionCount + imageCount === 0)
    return "It has no action items or images. This can't be undone.";
  return `Its ${formatCount(actionCount, 'action item')} and ${formatCount(imageCount, 'image')} will be deleted with it. This can't be undone.`;
}

export function useMeetingDeletion(
  meeting: Meeting,
  editor: RecordEditor<Meeting>,
  counts: ContentCounts,
): () => Promise<void> {
  const askConfirmation = useConfirmation();

  return async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this meeting?',
      message: describeDeletion(counts),
      confirmLabel: 'Delete meeting',
    });
    if (isConfirmed) await editor.deleteRecord((executor) => deleteMeeting(executor, meeting.id));
  };
}
