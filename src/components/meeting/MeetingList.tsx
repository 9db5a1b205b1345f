import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { FilterChips } from '@/components/buttons/FilterChips';
import { EntryRow } from '@/components/calendar/EntryRow';
import type { StatusMessageProps } from '@/components/feedback/StatusMessage';
import { SearchField } from '@/components/form/SearchField';
import { GroupedList, type RowGroupHeader } from '@/components/lists/GroupedList';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { PHASE_LABELS } from '@/lib/labels';
import { listMeetingPage, type MeetingFilter } from '@/storage/meetingLists';
import { formatDate, formatRelativeDate, formatWeekday } from '@/utils/dateFormat';
import { isBlank } from '@/utils/text';

const FILTERS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'all', label: 'All' },
] as const;

const PHASE_CHIPS = {
  preparing: { label: PHASE_LABELS.preparing },
  inProgress: { label: PHASE_LABELS.inProgress, tone: 'meeting' },
  done: { label: PHASE_LABELS.done },
} as const;

const EMPTY_TITLES: Record<MeetingFilter, string> = {
  upcoming: 'No upcoming meetings',
  past: 'No past meetings',
  all: 'No meetings yet',
};

function getEmptyState(filter: MeetingFilter, titleQuery: string): StatusMessageProps {
  if (isBlank(titleQuery)) {
    return {
      icon: 'people-outline',
      tone: 'meeting',
      title: EMPTY_TITLES[filter],
      message: 'Add a meeting to keep its agenda, notes, decisions and actions together.',
    };
  }
  const message =
    filter === 'all' ? 'Try fewer or shorter words.' : 'Try other words, or look under All.';
  return { icon: 'search-outline', tone: 'meeting', title: 'No meetings found', message };
}

function getDateHeader(date: string, today: string): RowGroupHeader {
  if (date === today) return { title: 'Today' };
  return {
    title: `${formatWeekday(date)} ${formatDate(date, today)}`,
    detail: formatRelativeDate(date, today),
  };
}

export function MeetingList(): ReactNode {
  const today = useAtomValue(todayAtom);
  const [filter, setFilter] = useState<MeetingFilter>('upcoming');
  const [titleQuery, setTitleQuery] = useState('');

  const criteria = { filter, titleQuery, today };
  const pagedMeetings = usePagedQuery(['meetingList', criteria], (executor, offset) =>
    listMeetingPage(executor, criteria, offset),
  );

  return (
    <>
      <View className="px-4 pb-1">
        <SearchField label="Search by title" query={titleQuery} onChange={setTitleQuery} />
      </View>
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      <GroupedList
        pagedRows={pagedMeetings}
        emptyState={getEmptyState(filter, titleQuery)}
        getHeader={(meeting) => getDateHeader(meeting.date, today)}
        renderRow={(meeting) => (
          <EntryRow entry={meeting} date={meeting.date} chip={PHASE_CHIPS[meeting.phase]} />
        )}
      />
    </>
  );
}
