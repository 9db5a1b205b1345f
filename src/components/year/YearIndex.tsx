import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LoadingState } from '@/components/feedback/LoadingState';
import { RowGroup } from '@/components/layout/RowGroup';
import { useYearIndex } from '@/hooks/calendar/useYearData';

import { MonthIndexRow } from './MonthIndexRow';

export function YearIndex({ year }: { year: string }): ReactNode {
  const index = useYearIndex(year);
  if (!index) return <LoadingState />;

  return (
    <ScrollView contentContainerClassName="px-4 pb-4">
      <RowGroup>
        {index.months.map((summary) => (
          <MonthIndexRow key={summary.monthKey} summary={summary} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
