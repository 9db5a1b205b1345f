import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { GridText } from '@/components/calendar/GridText';
import { getSpanBarFrame, SpanBarLabel } from '@/components/calendar/SpanBars';
import { Card } from '@/components/layout/Card';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { CalendarEntry } from '@/lib/summaries';
import { filterEntriesOnDate } from '@/utils/calendarEntries';
import { listShortWeekdays } from '@/utils/dateFormat';
import { listDates } from '@/utils/dates';
import { listMonthWeeks } from '@/utils/months';
import { layoutSpanBars, MONTH_LANE_COUNT } from '@/utils/weekLayout';
import { getWeekNumber } from '@/utils/weeks';

import { MONTH_LINE_HEIGHT_PT, MonthCell } from './MonthCell';

type MonthGridProps = { monthKey: string; entries: CalendarEntry[] };

export const MonthGrid = memo(function MonthGrid({ monthKey, entries }: MonthGridProps): ReactNode {
  const { openPage, openPeriod } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);

  return (
    <Card className="-mx-2">
      <View aria-hidden className="flex-row py-[7px] pl-[18px]">
        {listShortWeekdays(weekStart).map((weekday) => (
          <GridText
            key={weekday}
            variant="weekday"
            color="textTertiary"
            className="flex-1 text-center"
          >
            {weekday}
          </GridText>
        ))}
      </View>
      {listMonthWeeks(monthKey, weekStart).map((week) => {
        const dates = listDates(week);
        const weekNumber = getWeekNumber(week.firstDate, weekStart);
        const bars = layoutSpanBars(entries, dates).filter((bar) => bar.lane < MONTH_LANE_COUNT);
        return (
          <View key={week.firstDate} className="flex-row border-t border-separator">
            <Touchable
              aria-label={`Week ${weekNumber}`}
              className="w-[18px] items-center bg-background pt-2"
              onPress={() => openPeriod('week', week)}
            >
              <GridText variant="calendarCellSmall" color="textTertiary">
                {weekNumber}
              </GridText>
            </Touchable>
            {dates.map((date) => (
              <MonthCell
                key={date}
                date={date}
                dayEntries={filterEntriesOnDate(entries, date)}
                bars={bars}
                isToday={date === today}
                isInMonth={date.startsWith(monthKey)}
                onPress={() => openPage('day', date)}
              />
            ))}
            <View
              aria-hidden
              pointerEvents="none"
              className="absolute bottom-0 left-[18px] right-0 top-[27px]"
            >
              {bars.map((bar) => (
                <View key={bar.entry.id} style={getSpanBarFrame(bar, MONTH_LINE_HEIGHT_PT)}>
                  <SpanBarLabel bar={bar} />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
});
