import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { TEXT_STYLES } from '@/lib/typography';
import { useColors } from '@/providers/ThemeProvider';
import { type DayMarks, describeDay } from '@/utils/calendarEntries';
import { getDayOfMonth, isWeekend } from '@/utils/dates';

export const MINI_DAY_WIDTH_PERCENT = 14.28;

const NO_MARKS: DayMarks = { scheduleCount: 0, meetingCount: 0, important: false };

const styles = StyleSheet.create({
  day: {
    width: `${MINI_DAY_WIDTH_PERCENT}%`,
    height: 18.5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'flex-start',
  },
  pressed: { opacity: 0.4 },
  number: { ...TEXT_STYLES.calendarCellSmall, lineHeight: 12, width: '100%', textAlign: 'center' },
  today: { borderRadius: 7, overflow: 'hidden' },
  dot: { width: 3, height: 3, margin: 0.5, borderRadius: 2 },
});

type MiniDayProps = { date: string; marks?: DayMarks; isToday: boolean; onPress: () => unknown };

/** Built from bare views with static styles, because the Year page mounts 365 of them. */
export function MiniDay({ date, marks = NO_MARKS, isToday, onPress }: MiniDayProps): ReactNode {
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);

  const numberStyle = isToday
    ? [styles.today, { color: colors.onAccent, backgroundColor: colors.accent }]
    : { color: isWeekend(date) ? colors.textTertiary : colors.textPrimary };
  // The star replaces the dots, for which the column has no room beside it.
  const hasScheduleDot = !marks.important && marks.scheduleCount > 0;
  const hasMeetingDot = !marks.important && marks.meetingCount > 0;

  return (
    <Pressable
      role="button"
      aria-label={describeDay(date, marks)}
      style={[styles.day, isPressed && styles.pressed]}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <Text allowFontScaling={false} style={[styles.number, numberStyle]}>
        {getDayOfMonth(date)}
      </Text>
      {marks.important && <Icon name="star" size={7} color="importantMarker" />}
      {hasScheduleDot && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      {hasMeetingDot && <View style={[styles.dot, { backgroundColor: colors.meetingMarker }]} />}
    </Pressable>
  );
}
