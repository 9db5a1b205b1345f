import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { RowSummary } from '@/components/lists/RowSummary';
import { AppText } from '@/components/text/AppText';
import { Chip, type ChipProps } from '@/components/text/Chip';
import { Icon } from '@/components/text/Icon';
import { TimeText } from '@/components/text/TimeText';
import { useIsLargeText } from '@/hooks/layout/useIsLargeText';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { TONES } from '@/lib/colors';
import type { CalendarEntry } from '@/lib/summaries';
import { describeEntry, getEntryCaption, getEntryTimes } from '@/utils/entryText';
import { joinNameParts } from '@/utils/text';
import { USES_24_HOUR_CLOCK } from '@/utils/times';

const TIME_COLUMN_WIDTH_PT = USES_24_HOUR_CLOCK ? 48 : 62;

type EntryRowProps = {
  entry: CalendarEntry;
  /** The day that the row is listed under. */
  date: string;
  chip?: ChipProps;
};

export const EntryRow = memo(function EntryRow({ entry, date, chip }: EntryRowProps): ReactNode {
  const { openEntry } = useDiaryNavigation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  const { start, end, startLabel } = getEntryTimes(entry, date);
  const caption = getEntryCaption(entry, date);
  const color = TONES[entry.kind].text;

  return (
    <Touchable
      aria-label={joinNameParts(describeEntry(entry, date), caption, chip?.label)}
      className={`min-h-[54px] px-3.5 py-[7px] ${isLargeText ? '' : 'flex-row items-center gap-2'}`}
      onPress={() => openEntry(entry)}
    >
      <View
        className={isLargeText ? 'flex-row items-baseline gap-3' : ''}
        style={{ minWidth: TIME_COLUMN_WIDTH_PT * fontScale }}
      >
        {start === null ? (
          <AppText variant="detail" color={color}>
            {startLabel}
          </AppText>
        ) : (
          <TimeText time={start} variant="label" color={color} />
        )}
        {end !== null && <TimeText time={end} variant="caption" color="textSecondary" />}
      </View>
      <View className={`flex-row gap-2.5 ${isLargeText ? '' : 'flex-1'}`}>
        <View
          className={`my-[3px] min-h-8 w-[3px] rounded-full ${entry.kind === 'meeting' ? 'bg-meetingMarker' : 'bg-accent'}`}
        />
        <RowSummary
          title={entry.title}
          caption={caption}
          captionIcon={entry.frequency === null ? undefined : 'repeat'}
        >
          {entry.important && <Icon name="star" size={17} color="importantMarker" />}
          {chip && <Chip {...chip} />}
        </RowSummary>
      </View>
    </Touchable>
  );
});
