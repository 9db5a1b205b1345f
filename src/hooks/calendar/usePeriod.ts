import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import { selectedDateAtom, weekStartAtom } from '@/atoms/dates';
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
  const isFocused = useIsFocused();
  const selectedDate = useAtomValue(selectedDateAtom);
  const weekStart = useAtomValue(weekStartAtom);
  const [date, setDate] = useState(selectedDate);
  if (isFocused && date !== selectedDate) setDate(selectedDate);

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
