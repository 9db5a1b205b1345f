import type { ReactNode } from 'react';

import { RecordFallback } from '@/components/feedback/RecordFallback';
import { MeetingEditor } from '@/components/meeting/MeetingEditor';
import { useMeetingRecords } from '@/hooks/meeting/useMeetingRecords';
import type { StackScreenProps } from '@/lib/routes';

export function MeetingPage({ route }: StackScreenProps<'Meeting'>): ReactNode {
  const { meetingId, newMeetingDate, section } = route.params;
  const records = useMeetingRecords(meetingId, newMeetingDate);

  if (!records) return <RecordFallback recordName="meeting" isLoading={records === undefined} />;
  return (
    <MeetingEditor {...records} isNew={newMeetingDate !== undefined} initialSection={section} />
  );
}
