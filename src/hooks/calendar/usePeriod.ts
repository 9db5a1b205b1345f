import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { weekStartAtom } from '@/atoms/dates';
import { SHOWN_DATE_ATOMS } from '@/atoms/shownDates';
import type { PlanScope } from '@/lib/schemas/planItem';
import { getAdjacentDate } from '@/utils/periods';

export type Period = {
  scope: PlanScope;
  date: string;
  /** Null at the ends of the supported years. */
  previousDate: string | null;
  nextDate: string | null;
};

/** Returns the period around the selected date. A hidden tab catches up when it is shown. */
export function usePeriod(scope: PlanScope): Period {
  const date = useAtomValue(SHOWN_DATE_ATOMS[scope]);
  const weekStart = useAtomValue(weekStartAtom);

  return useMemo(
    () => ({
      scope,
      date,
      previousDate: getAdjacentDate(scope, date, -1, weekStart),
      nextDate: getAdjacentDate(scope, date, 1, weekStart),
    }),
    [scope, date, weekStart],
  );
}
