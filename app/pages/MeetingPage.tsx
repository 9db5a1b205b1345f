import type { ReactNode } from 'react';

import { RecordFallback } from '@/components/feedback/RecordFallback';
import { MeetingEditor } from '@/components/meeting/MeetingEditor';
import { useEditorQuery } from '@/hooks/data/useDiaryQuery';
import type { StackScreenProps } from '@/lib/routes';
import { listActionItems } from '@/storage/actionItems';
import { MEETINGS } from '@/storage/meetings';
import { getRecord } from '@/storage/records';
import { createBlankMeeting } from '@/utils/newRecords';

export function MeetingPage({ route }: StackScreenProps<'Meeting'>): ReactNode {
  const { meetingId, newMeetingDate, section } = route.params;
  const data = useEditorQuery([MEETINGS.name, meetingId], async (executor) => {
    const [storedMeeting, actionItems] = await Promise.all([
      getRecord(executor, MEETINGS, meetingId),
      listActionItems(executor, meetingId),
    ]);
    const meeting =
      storedMeeting ?? (newMeetingDate ? createBlankMeeting(meetingId, newMeetingDate) : null);
    return meeting && { meeting, actionItems };
  });

  if (!data) return <RecordFallback recordName="meeting" isLoading={data === undefined} />;
  return <MeetingEditor {...data} isNew={newMeetingDate !== undefined} initialSection={section} />;
}
