import { useRef } from 'react';

import { useDiaryQuery, useEditorQuery } from '@/hooks/data/useDiaryQuery';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Meeting } from '@/lib/schemas/meeting';
import { listActionItems } from '@/storage/actionItems';
import { getMeetingHistory, type MeetingHistory } from '@/storage/followUps';
import { MEETINGS } from '@/storage/meetings';
import { getRecord } from '@/storage/records';
import { createBlankMeeting } from '@/utils/newRecords';

type MeetingRecords = {
  meeting: Meeting;
  actionItems: ActionItem[];
  history: MeetingHistory | null;
};

/** Returns undefined while loading and null for a deleted meeting. A new one is blank until stored. */
export function useMeetingRecords(
  meetingId: string,
  newMeetingDate?: string,
): MeetingRecords | null | undefined {
  const wasStored = useRef(false);
  const history = useDiaryQuery(['meetingHistory', meetingId], (executor) =>
    getMeetingHistory(executor, meetingId),
  );
  const records = useEditorQuery([MEETINGS.name, meetingId], async (executor) => {
    const [storedMeeting, actionItems] = await Promise.all([
      getRecord(executor, MEETINGS, meetingId),
      listActionItems(executor, meetingId),
    ]);
    if (storedMeeting) wasStored.current = true;
    const meeting =
      newMeetingDate && !wasStored.current
        ? createBlankMeeting(meetingId, newMeetingDate)
        : storedMeeting;
    return meeting && { meeting, actionItems };
  });

  return history === undefined ? undefined : records && { ...records, history };
}
