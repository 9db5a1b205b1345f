import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { Card } from '@/components/layout/Card';
import { ScrollTarget } from '@/components/layout/ScrollTarget';
import { Section } from '@/components/layout/Section';
import { usePlanEditor } from '@/hooks/plans/usePeriodDrafts';
import type { PlanItem, PlanScope } from '@/lib/schemas/planItem';
import { getPeriodKey } from '@/utils/periods';
import { formatPlanProgress } from '@/utils/plans';

import { PlanList } from './PlanList';
import { UnfinishedPlansRow } from './UnfinishedPlansRow';

type PlanSectionProps = { title: string; scope: PlanScope; periodKey: string; items: PlanItem[] };

export function PlanSection({ title, scope, periodKey, items }: PlanSectionProps): ReactNode {
  const editor = usePlanEditor(scope, periodKey, items);
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);

  const offersUnfinishedItems =
    scope !== 'year' && periodKey === getPeriodKey(scope, today, weekStart);
  return (
    <ScrollTarget targetKey={editor.draft.key}>
      <Section
        title={title}
        detail={formatPlanProgress(items)}
        indicator={<SaveIndicator draftKey={editor.draft.key} />}
      >
        <Card>
          <PlanList editor={editor} />
          {offersUnfinishedItems && <UnfinishedPlansRow scope={scope} periodKey={periodKey} />}
        </Card>
      </Section>
    </ScrollTarget>
  );
}
