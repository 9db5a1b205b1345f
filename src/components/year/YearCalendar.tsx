import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Card } from '@/components/layout/Card';
import { LegendItem } from '@/components/text/LegendItem';
import { useYearMarks } from '@/hooks/calendar/useYearData';
import { listMonthKeys } from '@/utils/months';

import { MiniMonth } from './MiniMonth';

export function YearCalendar({ year }: { year: string }): ReactNode {
  const marksByMonth = useYearMarks(year);
  if (!marksByMonth) return <LoadingState />;

  return (
    <ScrollView contentContainerClassName="px-2">
      <Card className="flex-row flex-wrap px-0.5 py-1">
        {listMonthKeys(year).map((monthKey) => (
          <MiniMonth key={monthKey} monthKey={monthKey} marks={marksByMonth[monthKey]} />
        ))}
      </Card>
      <View className="flex-row flex-wrap justify-center gap-x-4 py-2">
        <LegendItem icon="ellipse" color="accent" label="Schedule" />
        <LegendItem icon="ellipse" color="meetingMarker" label="Meeting" />
        <LegendItem icon="star" color="importantMarker" label="Important" />
      </View>
    </ScrollView>
  );
}
