import type { ReactNode } from 'react';

import { RecordFallback } from '@/components/feedback/RecordFallback';
import { MeetingEditor } from '@/components/meeting/MeetingEditor';
import { useDiaryQuery, useEditorQuery } from '@/hooks/data/useDiaryQuery';
import type { StackScreenProps } from '@/lib/routes';
import { listActionItems } from '@/storage/actionItems';
import { getMeetingHistory } from '@/storage/followUps';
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

  const history = useDiaryQuery(['meetingHistory', meetingId], (executor) =>
    getMeetingHistory(executor, meetingId),
  );

  if (!data || history === undefined)
    return <RecordFallback recordName="meeting" isLoading={data !== null} />;
  return (
    <MeetingEditor
      {...data}
      history={history}
      isNew={newMeetingDate !== undefined}
      initialSection={section}
    />
  );
}
