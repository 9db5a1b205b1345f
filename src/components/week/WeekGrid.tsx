import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { DayNumber } from '@/components/calendar/DayNumber';
import { GridText } from '@/components/calendar/GridText';
import { getSpanBarFrame, SpanBarLabel } from '@/components/calendar/SpanBars';
import { Card } from '@/components/layout/Card';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { CalendarEntry } from '@/lib/summaries';
import { describeDay, filterEntriesOnDate, getDayMarks } from '@/utils/calendarEntries';
import { formatShortWeekday } from '@/utils/dateFormat';
import { isWeekend } from '@/utils/dates';
import { describeSpan } from '@/utils/entryText';
import { countLanes, layoutSpanBars, listSingleDayEntries } from '@/utils/weekLayout';

import { WeekEntry } from './WeekEntry';

const LANE_HEIGHT_PT = 24;
const BAR_HIT_SLOP = { top: 10, bottom: 10 };

export const WeekGrid = memo(function WeekGrid({
  dates,
  entries,
}: {
  dates: string[];
  entries: CalendarEntry[];
}): ReactNode {
  const { openPage, openEntry } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const bars = layoutSpanBars(entries, dates);

  return (
    <Card className="-mx-2">
      <View className="flex-row">
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={describeDay(date, getDayMarks(filterEntriesOnDate(entries, date)))}
            className="flex-1 items-center gap-0.5 pb-1 pt-2"
            onPress={() => openPage('day', date)}
          >
            <GridText variant="weekday" color="textTertiary">
              {formatShortWeekday(date)}
            </GridText>
            <DayNumber date={date} isHighlighted={date === today} />
          </Touchable>
        ))}
      </View>
      <View
        hitSlop={BAR_HIT_SLOP}
        pointerEvents="box-none"
        style={{ height: countLanes(bars) * LANE_HEIGHT_PT + 1 }}
      >
        {bars.map((bar) => (
          <Touchable
            key={bar.entry.id}
            aria-label={describeSpan(bar.entry)}
            hitSlop={BAR_HIT_SLOP}
            style={getSpanBarFrame(bar, LANE_HEIGHT_PT)}
            onPress={() => openEntry(bar.entry)}
          >
            <SpanBarLabel bar={bar} />
          </Touchable>
        ))}
      </View>
      <View className="min-h-[220px] flex-row border-t border-separator">
        {dates.map((date, index) => (
          <View
            key={date}
            className={`w-[14.2857%] gap-0.5 border-separator px-px pt-1 ${index > 0 ? 'border-l' : ''} ${isWeekend(date) ? 'bg-background' : ''}`}
          >
            {listSingleDayEntries(entries, date).map((entry) => (
              <WeekEntry key={entry.id} entry={entry} onPress={() => openEntry(entry)} />
            ))}
            <Touchable aria-hidden className="min-h-1 grow" onPress={() => openPage('day', date)} />
          </View>
        ))}
      </View>
    </Card>
  );
});
