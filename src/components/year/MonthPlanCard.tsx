import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { RuledField } from '@/components/form/RuledField';
import { RowGroup } from '@/components/layout/RowGroup';
import { PlanList } from '@/components/plans/PlanList';
import { AppText } from '@/components/text/AppText';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { getPeriodDraftKey, useMemoDraft, usePlanEditor } from '@/hooks/plans/usePeriodDrafts';
import { MAX_LENGTH } from '@/lib/limits';
import type { PlanItem } from '@/lib/schemas/planItem';
import { formatMonthName } from '@/utils/dateFormat';
import { getMonthRange } from '@/utils/months';
import { formatPlanProgress } from '@/utils/plans';
import { joinNameParts } from '@/utils/text';

type MonthPlanCardProps = { monthKey: string; items: PlanItem[]; goalsText: string };

export function MonthPlanCard({ monthKey, items, goalsText }: MonthPlanCardProps): ReactNode {
  const { openPeriod } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const editor = usePlanEditor('month', monthKey, items);
  const goalsDraft = useMemoDraft('yearGoal', monthKey, goalsText);

  const monthName = formatMonthName(monthKey);
  const goalsLabel = `Goals for ${monthName}`;
  const progress = formatPlanProgress(items);

  return (
    <View className="pt-3">
      <RowGroup>
        <Touchable
          aria-label={joinNameParts(monthName, progress)}
          className="min-h-11 flex-row flex-wrap items-center gap-x-3 px-3.5 py-2"
          onPress={() => openPeriod('month', getMonthRange(monthKey))}
        >
          <AppText
            variant="heading"
            color={today.startsWith(monthKey) ? 'accent' : 'textPrimary'}
            className="grow"
          >
            {monthName}
          </AppText>
          <SaveIndicator draftKey={getPeriodDraftKey(monthKey)} />
          <AppText variant="detail" color="textSecondary">
            {progress}
          </AppText>
        </Touchable>
        <RuledField
          draft={goalsDraft}
          label={goalsLabel}
          placeholder={goalsLabel}
          lengthLimit={MAX_LENGTH.periodMemo}
          lineCount={2}
        />
        <PlanList editor={editor} periodName={monthName} />
      </RowGroup>
    </View>
  );
}
