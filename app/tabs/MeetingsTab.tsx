import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { todayAtom } from '@/atoms/dates';
import { ActionList } from '@/components/actions/ActionList';
import { PageSegments } from '@/components/headers/PageSegments';
import { TabHeader } from '@/components/headers/TabHeader';
import { createAddAction, type FloatingAction } from '@/components/layout/FloatingActions';
import { Screen } from '@/components/layout/Screen';
import { MeetingList } from '@/components/meeting/MeetingList';
import { type MeetingCounts, useMeetingCounts } from '@/hooks/meeting/useMeetingCounts';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { Page, TabProps } from '@/lib/routes';
import type { ActionStatus } from '@/storage/actionItemLists';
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
  const [actionStatus, setActionStatus] = useState<ActionStatus>('open');

  const { page } = route.params;
  const openActionCount = counts?.openActionCount ?? 0;
  const statusAction: FloatingAction =
    actionStatus === 'open'
      ? {
          label: 'Show completed',
          icon: 'checkmark-circle-outline',
          color: 'textSecondary',
          onPress: () => setActionStatus('completed'),
        }
      : {
          label: 'Show open',
          icon: 'ellipse-outline',
          color: 'accent',
          onPress: () => setActionStatus('open'),
        };

  return (
    <Screen
      header={<TabHeader title="Meetings" subtitle={counts && formatSubtitle(page, counts)} />}
      actions={[
        page === 'meetings'
          ? createAddAction('Meeting', 'meetingText', () => openNewMeeting(today))
          : statusAction,
      ]}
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
      {page === 'meetings' ? <MeetingList /> : <ActionList status={actionStatus} />}
    </Screen>
  );
}
