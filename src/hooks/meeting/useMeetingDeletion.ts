import type { RecordEditor } from '@/hooks/autosave/useRecordEditor';
import { useSeriesPrompts } from '@/hooks/series/useSeriesPrompts';
import type { Meeting } from '@/lib/schemas/meeting';
import { deleteMeeting } from '@/storage/meetings';
import { setMeetingRepeat } from '@/storage/series/meetingSeries';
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
): (counts: ContentCounts) => Promise<void> {
  const { askDeleteScope, reportProtected } = useSeriesPrompts('meeting');

  return async (counts) => {
    const scope = await askDeleteScope(meeting.recurrenceRuleId !== null, describeDeletion(counts));
    if (scope === null) return;

    await editor.deleteRecord(async (commit) => {
      const { protectedCount, fileNames } = await commit(async (executor) => ({
        protectedCount:
          scope === 'following' ? await setMeetingRepeat(executor, meeting.id, null) : 0,
        fileNames: await deleteMeeting(executor, meeting.id),
      }));
      reportProtected(protectedCount);
      return fileNames;
    });
  };
}
