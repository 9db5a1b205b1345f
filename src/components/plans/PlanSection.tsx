import type { ReactNode } from 'react';

import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { usePlanEditor } from '@/hooks/plans/usePeriodDrafts';
import type { PlanItem, PlanScope } from '@/lib/schemas/planItem';
import { formatPlanProgress } from '@/utils/plans';

import { PlanList } from './PlanList';

type PlanSectionProps = { title: string; scope: PlanScope; periodKey: string; items: PlanItem[] };

export function PlanSection({ title, scope, periodKey, items }: PlanSectionProps): ReactNode {
  const editor = usePlanEditor(scope, periodKey, items);
  return (
    <Section
      title={title}
      detail={formatPlanProgress(items)}
      indicator={<SaveIndicator draftKey={editor.draft.key} />}
    >
      <Card>
        <PlanList editor={editor} />
      </Card>
    </Section>
  );
}
