import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { FilterChips } from '@/components/buttons/FilterChips';
import type { StatusMessageProps } from '@/components/feedback/StatusMessage';
import { GroupedList, type RowGroupHeader } from '@/components/lists/GroupedList';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import type { ActionItem } from '@/lib/schemas/actionItem';
import { type ActionStatus, listActionOwners, listActionPage } from '@/storage/actionItemLists';
import { getDueGroupTitle, isOverdue } from '@/utils/actionItems';
import { convertToWallClock } from '@/utils/clock';
import { formatMonthAndYear } from '@/utils/dateFormat';

import { ActionRow } from './ActionRow';

const EMPTY_STATES: Record<ActionStatus, StatusMessageProps> = {
  open: {
    icon: 'checkmark-done-outline',
    tone: 'meeting',
    title: 'No open actions',
    message: 'Action items from your meetings wait here until you tick them.',
  },
  completed: {
    icon: 'checkmark-done-outline',
    tone: 'meeting',
    title: 'No completed actions',
    message: 'Action items that you tick are kept here.',
  },
};

export function ActionList({ status }: { status: ActionStatus }): ReactNode {
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);
  const [owner, setOwner] = useState('');
  const owners =
    useDiaryQuery(['actionOwners', status], (executor) => listActionOwners(executor, status)) ?? [];
  const pagedActions = usePagedQuery(['actionList', status, owner], (executor, offset) =>
    listActionPage(executor, { status, owner }, offset),
  );

  // The selected owner keeps a chip after their last action has left the list.
  const ownerOptions = [...new Set(['', ...owners, owner])].map((value) => ({
    value,
    label: value || 'Everyone',
  }));

  function getHeader(actionItem: ActionItem): RowGroupHeader {
    const { done, doneAt, due } = actionItem;
    if (done)
      return {
        title: doneAt
          ? `Completed in ${formatMonthAndYear(convertToWallClock(doneAt).date)}`
          : 'Completed',
      };
    return {
      title: getDueGroupTitle(due, today, weekStart),
      titleColor: isOverdue(actionItem, today) ? 'danger' : undefined,
    };
  }

  return (
    <>
      {ownerOptions.length > 1 && (
        <FilterChips options={ownerOptions} value={owner} onChange={setOwner} />
      )}
      <GroupedList
        pagedRows={pagedActions}
        emptyState={EMPTY_STATES[status]}
        getHeader={getHeader}
        renderRow={(actionItem) => <ActionRow actionItem={actionItem} />}
      />
    </>
  );
}
