import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom } from '@/atoms/dates';
import { ActionList } from '@/components/actions/ActionList';
import { PageSegments } from '@/components/headers/PageSegments';
import { TabHeader } from '@/components/headers/TabHeader';
import { createAddAction } from '@/components/layout/FloatingActions';
import { Screen } from '@/components/layout/Screen';
import { MeetingList } from '@/components/meeting/MeetingList';
import { type MeetingCounts, useMeetingCounts } from '@/hooks/meeting/useMeetingCounts';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { Page, TabProps } from '@/lib/routes';
import { formatCount, formatNumber, joinDetails } from '@/utils/text';

function formatSubtitle(
  page: Page,
  { todayMeetingCount, overdueActionCount }: MeetingCounts,
): string {
  if (page === 'meetings')
    return todayMeetingCount > 0 ? `${todayMeetingCount} today` : 'None today';
  return overdueActionCount > 0
    ? `${formatCount(overdueActionCount, 'action')} overdue`
    : 'Nothing overdue';
}

export function MeetingsTab({ route }: TabProps): ReactNode {
  const { openNewMeeting } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const counts = useMeetingCounts(today);

  const { page } = route.params;
  const openActionCount = counts?.openActionCount ?? 0;

  return (
    <Screen
      header={<TabHeader title="Meetings" subtitle={counts && formatSubtitle(page, counts)} />}
      actions={
        page === 'meetings'
          ? [createAddAction('Meeting', 'meetingText', () => openNewMeeting(today))]
          : undefined
      }
    >
      <PageSegments
        page={page}
        segments={[
          { value: 'meetings', label: 'Meetings' },
          {
            value: 'actions',
            label: joinDetails(
              'Open actions',
              openActionCount > 0 && formatNumber(openActionCount),
            ),
          },
        ]}
      />
      {page === 'meetings' ? <MeetingList /> : <ActionList />}
    </Screen>
  );
}
