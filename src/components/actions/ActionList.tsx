import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { GroupedList } from '@/components/lists/GroupedList';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { listOpenActionPage } from '@/storage/actionItemLists';
import { getDueGroupTitle, isOverdue } from '@/utils/actionItems';

import { ActionRow } from './ActionRow';

export function ActionList(): ReactNode {
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);
  const pagedActions = usePagedQuery(['actionList'], listOpenActionPage);

  return (
    <GroupedList
      pagedRows={pagedActions}
      emptyState={{
        icon: 'checkmark-done-outline',
        tone: 'meeting',
        title: 'No open actions',
        message: 'Action items from your meetings wait here until you tick them.',
      }}
      getHeader={(actionItem) => ({
        title: getDueGroupTitle(actionItem.due, today, weekStart),
        titleColor: isOverdue(actionItem, today) ? 'danger' : undefined,
      })}
      renderRow={(actionItem) => <ActionRow actionItem={actionItem} />}
    />
  );
}
