import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { GridText } from '@/components/calendar/GridText';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { formatMonthName, listShortWeekdays } from '@/utils/dateFormat';
import { countDaysBetween, listDates } from '@/utils/dates';
import { getMonthRange } from '@/utils/months';
import { getWeekRange } from '@/utils/weeks';
import type { MonthMarks } from '@/utils/yearSummary';

import { MINI_DAY_WIDTH_PERCENT, MiniDay } from './MiniDay';

type MiniMonthProps = { monthKey: string; marks: MonthMarks | undefined };

export const MiniMonth = memo(function MiniMonth({ monthKey, marks }: MiniMonthProps): ReactNode {
  const { openPage, openPeriod } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);

  const range = getMonthRange(monthKey);
  const leadingDayCount = countDaysBetween(
    getWeekRange(range.firstDate, weekStart).firstDate,
    range.firstDate,
  );

  return (
    // Below its minimum width the day numbers would touch, so a narrow screen gets two columns.
    <View className="w-[33%] min-w-[110px] grow px-1">
      <Touchable
        aria-label={formatMonthName(monthKey)}
        hitSlop={{ top: 8 }}
        className="h-9 justify-end"
        onPress={() => openPeriod('month', range)}
      >
        <GridText
          variant="label"
          color={today.startsWith(monthKey) ? 'accent' : 'textPrimary'}
          className="pl-1"
        >
          {formatMonthName(monthKey)}
        </GridText>
        <View className="flex-row">
          {listShortWeekdays(weekStart).map((weekday) => (
            <GridText
              key={weekday}
              variant="calendarCellSmall"
              color="textTertiary"
              style={{ flex: 1, fontSize: 8, textAlign: 'center' }}
            >
              {weekday[0]}
            </GridText>
          ))}
        </View>
      </Touchable>
      <View className="flex-row flex-wrap">
        <View style={{ width: `${leadingDayCount * MINI_DAY_WIDTH_PERCENT}%` }} />
        {listDates(range).map((date) => (
          <MiniDay
            key={date}
            date={date}
            marks={marks?.[date]}
            isToday={date === today}
            onPress={() => openPage('day', date)}
          />
        ))}
      </View>
    </View>
  );
});
