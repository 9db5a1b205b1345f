import type { ReactNode } from 'react';

import type { ListEditor } from '@/autosave/ListEditor';
import { EditableList } from '@/components/lists/EditableList';
import type { PlanItem } from '@/lib/schemas/planItem';

type PlanListProps = {
  editor: ListEditor<PlanItem>;
  /** Distinguishes the lists of one page for screen readers. */
  periodName?: string;
};

export function PlanList({ editor, periodName }: PlanListProps): ReactNode {
  return (
    <EditableList
      editor={editor}
      rowName={periodName ? `${periodName} plan item` : 'Plan item'}
      addLabel="Add to plan"
      addAccessibleName={periodName && `Add to plan for ${periodName}`}
      onCheck={(item, done) => editor.saveRow(item.id, { done })}
    />
  );
}
