import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { DayNumber } from '@/components/calendar/DayNumber';
import { GridText } from '@/components/calendar/GridText';
import { WordLines } from '@/components/calendar/WordLines';
import { Icon } from '@/components/text/Icon';
import { TONES } from '@/lib/colors';
import type { CalendarEntry } from '@/lib/summaries';
import { describeDay, getDayMarks } from '@/utils/calendarEntries';
import { isSupportedDate } from '@/utils/dates';
import { layoutMonthCell, type SpanBar } from '@/utils/weekLayout';

export const MONTH_LINE_HEIGHT_PT = 17;

type MonthCellProps = {
  date: string;
  dayEntries: CalendarEntry[];
  bars: SpanBar[];
  isToday: boolean;
  isInMonth: boolean;
  onPress: () => unknown;
};

export function MonthCell({
  date,
  dayEntries,
  bars,
  isToday,
  isInMonth,
  onPress,
}: MonthCellProps): ReactNode {
  const { laneCount, entries, hiddenCount } = layoutMonthCell(dayEntries, bars);

  return (
    <Touchable
      aria-label={describeDay(date, getDayMarks(dayEntries))}
      disabled={!isSupportedDate(date)}
      className={`min-h-[78px] flex-1 px-px ${isInMonth ? '' : 'bg-background'}`}
      onPress={onPress}
    >
      <View
        className="items-center pb-px pt-0.5"
        style={{ marginBottom: laneCount * MONTH_LINE_HEIGHT_PT }}
      >
        <DayNumber
          date={date}
          size="small"
          isHighlighted={isToday}
          color={isInMonth ? undefined : 'textTertiary'}
        />
      </View>
      {entries.map(({ id, kind, title, important }) => (
        <View
          key={id}
          className={`mb-0.5 flex-row items-center gap-px rounded py-px pl-0.5 ${kind === 'meeting' ? 'bg-meetingTint' : 'bg-accentTint'}`}
        >
          {important && (
            <View className="self-start pt-0.5">
              <Icon name="star" size={8} color="importantMarker" />
            </View>
          )}
          <View className="flex-1">
            <WordLines
              text={title}
              maxLineCount={dayEntries.length === 1 ? 2 : 1}
              color={TONES[kind].text}
            />
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <GridText
          variant="calendarCellSmall"
          color="textSecondary"
          adjustsFontSizeToFit
          className="-mx-1 text-center"
        >{`+${hiddenCount} more`}</GridText>
      )}
    </Touchable>
  );
}
