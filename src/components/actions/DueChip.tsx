import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom } from '@/atoms/dates';
import { Chip } from '@/components/text/Chip';
import type { ActionItem } from '@/lib/schemas/actionItem';
import { formatDueDate, isOverdue } from '@/utils/actionItems';

export function DueChip({ actionItem }: { actionItem: ActionItem }): ReactNode {
  const today = useAtomValue(todayAtom);
  const label = formatDueDate(actionItem, today);
  return (
    label !== null && (
      <Chip label={label} tone={isOverdue(actionItem, today) ? 'danger' : 'neutral'} />
    )
  );
}
