import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Chip, type ChipProps } from '@/components/text/Chip';
import { Icon } from '@/components/text/Icon';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';
import { formatMonthName, formatShortMonthName } from '@/utils/dateFormat';
import { getDayOfMonth } from '@/utils/dates';
import { getMonthRange } from '@/utils/months';
import { formatCount, joinNameParts } from '@/utils/text';
import type { MonthSummary } from '@/utils/yearSummary';

export function MonthIndexRow({ summary }: { summary: MonthSummary }): ReactNode {
  const { openPeriod } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);

  const { monthKey, scheduleCount, meetingCount, openActionCount, importantEntries } = summary;
  const isCurrent = today.startsWith(monthKey);
  const isEmpty = scheduleCount + meetingCount === 0;
  const chips: ChipProps[] = [
    { label: formatCount(scheduleCount, 'schedule'), tone: 'schedule' },
    { label: formatCount(meetingCount, 'meeting'), tone: 'meeting' },
    { label: `${openActionCount} open` },
  ];
  const details = isEmpty
    ? ['Nothing planned']
    : [...chips.map((chip) => chip.label), ...importantEntries.map((entry) => entry.title)];

  return (
    <Touchable
      aria-label={joinNameParts(formatMonthName(monthKey), ...details)}
      className="flex-row items-start gap-3 py-2.5 pr-2"
      onPress={() => openPeriod('month', getMonthRange(monthKey))}
    >
      <View
        className={`h-9 w-[52px] items-center justify-center rounded-r-[10px] ${isCurrent ? 'bg-accent' : 'bg-surfaceMuted'}`}
      >
        <AppText
          variant="label"
          color={isCurrent ? 'onAccent' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {formatShortMonthName(monthKey)}
        </AppText>
      </View>
      <View className="flex-1">
        <View className="min-h-9 flex-row flex-wrap content-center items-center gap-1 py-1.5">
          {isEmpty ? (
            <AppText variant="caption" color="textSecondary">
              Nothing planned
            </AppText>
          ) : (
            chips.map((chip) => <Chip key={chip.label} {...chip} />)
          )}
        </View>
        {importantEntries.map(({ id, title, firstDate }) => (
          <View key={id} className="flex-row items-center gap-1.5 py-px">
            <Icon name="star" size={13} color="importantMarker" />
            <AppText variant="detail" color="textSecondary" className="min-w-[18px]">
              {firstDate.startsWith(monthKey) ? getDayOfMonth(firstDate) : 1}
            </AppText>
            <AppText variant="paragraph" numberOfLines={1} className="flex-1">
              {title}
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
}
