import type { ReactNode } from 'react';

import { RowButton } from '@/components/buttons/RowButton';
import { Separator } from '@/components/layout/Separator';
import { useUnfinishedPlans } from '@/hooks/plans/useUnfinishedPlans';
import type { PlanScope } from '@/lib/schemas/planItem';
import { formatCount } from '@/utils/text';

export function UnfinishedPlansRow({
  scope,
  periodKey,
}: {
  scope: PlanScope;
  periodKey: string;
}): ReactNode {
  const { itemCount, moveItems } = useUnfinishedPlans(scope, periodKey);
  if (itemCount === 0) return null;
  return (
    <>
      <Separator />
      <RowButton
        icon="return-down-forward-outline"
        color="accent"
        label={`Move ${formatCount(itemCount, 'unfinished item')} here`}
        onPress={moveItems}
      />
    </>
  );
}
