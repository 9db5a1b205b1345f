import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { useCalendarEntries } from '@/hooks/calendar/useCalendarEntries';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { describeDay, filterEntriesOnDate, getDayMarks } from '@/utils/calendarEntries';
import { formatShortWeekday } from '@/utils/dateFormat';
import { isSupportedDate, listDates } from '@/utils/dates';
import { getWeekRange } from '@/utils/weeks';

import { DayMarkers } from './DayMarkers';
import { DayNumber } from './DayNumber';
import { GridText } from './GridText';

export const WeekStrip = memo(function WeekStrip({
  selectedDate,
}: {
  selectedDate: string;
}): ReactNode {
  const { selectDate } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const weekRange = getWeekRange(selectedDate, useAtomValue(weekStartAtom));
  const entries = useCalendarEntries(weekRange) ?? [];

  return (
    <View className="flex-row px-4 pb-1.5">
      {listDates(weekRange).map((date) => {
        const marks = getDayMarks(filterEntriesOnDate(entries, date));
        return (
          <Touchable
            key={date}
            aria-label={describeDay(date, marks)}
            aria-selected={date === selectedDate}
            disabled={!isSupportedDate(date)}
            className="flex-1 items-center gap-0.5"
            onPress={() => selectDate(date)}
          >
            <GridText variant="weekday" color={date === today ? 'accent' : 'textTertiary'}>
              {formatShortWeekday(date)}
            </GridText>
            <DayNumber
              date={date}
              isHighlighted={date === selectedDate}
              color={date === today ? 'accent' : undefined}
            />
            <DayMarkers marks={marks} />
          </Touchable>
        );
      })}
    </View>
  );
});
