import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { GridText } from '@/components/calendar/GridText';
import { WordLines } from '@/components/calendar/WordLines';
import { Icon } from '@/components/text/Icon';
import { TONES } from '@/lib/colors';
import type { CalendarEntry } from '@/lib/summaries';
import { getStartTime } from '@/utils/calendarEntries';
import { describeEntry } from '@/utils/entryText';
import { formatCompactTime } from '@/utils/times';

type WeekEntryProps = { entry: CalendarEntry; onPress: () => unknown };

export function WeekEntry({ entry, onPress }: WeekEntryProps): ReactNode {
  const start = getStartTime(entry);
  return (
    <Touchable
      aria-label={describeEntry(entry, entry.date)}
      className={`min-h-11 rounded-md py-1 pl-0.5 ${entry.kind === 'meeting' ? 'bg-meetingTint' : 'bg-accentTint'}`}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-px">
        {start !== null && (
          <GridText variant="calendarCellSmall" color={TONES[entry.kind].text}>
            {formatCompactTime(start)}
          </GridText>
        )}
        {entry.important && <Icon name="star" size={9} color="importantMarker" />}
      </View>
      <WordLines text={entry.title} maxLineCount={3} />
    </Touchable>
  );
}
