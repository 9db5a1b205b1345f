import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { weekStartAtom } from '@/atoms/dates';
import { PeriodPager } from '@/components/calendar/PeriodPager';
import { PeriodHeader } from '@/components/headers/PeriodHeader';
import { createAddAction, type FloatingAction } from '@/components/layout/FloatingActions';
import { Screen } from '@/components/layout/Screen';
import { MonthPage } from '@/components/month/MonthPage';
import { useCalendarEntries } from '@/hooks/calendar/useCalendarEntries';
import { usePeriod } from '@/hooks/calendar/usePeriod';
import { useMonthExport } from '@/hooks/export/useMonthExport';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { getMonthHeading } from '@/utils/headings';
import { getMonthGridRange, getMonthKey } from '@/utils/months';

export function MonthTab(): ReactNode {
  const { openNewSchedule } = useDiaryNavigation();
  const period = usePeriod('month');
  const monthKey = getMonthKey(period.date);
  const exportMonth = useMonthExport(monthKey);
  const entries = useCalendarEntries(getMonthGridRange(monthKey, useAtomValue(weekStartAtom)));

  const actions: FloatingAction[] = [
    createAddAction('Schedule', 'accent', () => openNewSchedule(period.date)),
    { label: 'Export PDF', icon: 'share-outline', color: 'textSecondary', onPress: exportMonth },
  ];

  return (
    <Screen
      header={<PeriodHeader period={period} {...getMonthHeading(monthKey, entries ?? [])} />}
      actions={actions}
    >
      <PeriodPager
        period={period}
        renderPage={(date) => <MonthPage monthKey={getMonthKey(date)} />}
      />
    </Screen>
  );
}
