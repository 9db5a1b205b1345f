import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { FieldError } from '@/components/form/FieldError';
import { LineField } from '@/components/form/LineField';
import { FadeInView } from '@/components/layout/FadeInView';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useDraftValue } from '@/hooks/autosave/useDraft';
import type { MeetingHeaderDrafts } from '@/hooks/meeting/useMeetingHeader';
import type { MeetingSeries } from '@/hooks/meeting/useMeetingSeries';
import { MAX_LENGTH } from '@/lib/limits';
import { END_TIME_MESSAGE, TITLE_REQUIRED_MESSAGE } from '@/lib/messages';
import { isTimeRangeValid } from '@/lib/schemas/fields';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';
import { formatDate, formatShortWeekday } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';
import { formatTimeRange } from '@/utils/times';

import { MeetingQuickEntry } from './MeetingQuickEntry';
import { MeetingTimeForm } from './MeetingTimeForm';

const TEXT_FIELDS = [
  { field: 'participants', label: 'Participants', icon: 'people-outline' },
  { field: 'location', label: 'Location', icon: 'location-outline' },
] as const;

type MeetingHeaderFieldsProps = {
  drafts: MeetingHeaderDrafts;
  series: MeetingSeries;
  isNew: boolean;
};

export function MeetingHeaderFields({
  drafts,
  series,
  isNew,
}: MeetingHeaderFieldsProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const date = useDraftValue(drafts.date);
  const times = useDraftValue(drafts.times);
  const [isTimeFormOpen, setIsTimeFormOpen] = useState(false);

  const timeSummary = joinDetails(
    `${formatShortWeekday(date)} ${formatDate(date, today)}`,
    formatTimeRange(times.start, times.end) || 'Add time',
  );

  return (
    <View className="px-1">
      <LineField
        draft={drafts.title}
        label="Title"
        placeholder="Meeting title"
        variant="title"
        autoFocus={isNew}
        lengthLimit={MAX_LENGTH.title}
        requiredMessage={isNew ? undefined : TITLE_REQUIRED_MESSAGE}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        hitSlop={{ top: 10 }}
      />
      {isNew && <MeetingQuickEntry drafts={drafts} />}
      <Touchable
        aria-label={`Date and time, ${timeSummary}`}
        aria-expanded={isTimeFormOpen}
        hitSlop={{ top: 4, bottom: 4 }}
        className="min-h-9 flex-row items-center gap-2"
        onPress={() => setIsTimeFormOpen(!isTimeFormOpen)}
      >
        <Icon name="time-outline" size={17} color="textSecondary" />
        <AppText variant="body" color="textSecondary" className="shrink">
          {timeSummary}
        </AppText>
        {series.position && <Icon name="repeat" size={17} color="textSecondary" />}
        <Icon
          name={isTimeFormOpen ? 'chevron-up' : 'chevron-down'}
          size={14}
          color="textSecondary"
        />
      </Touchable>
      {isTimeFormOpen && (
        <FadeInView>
          <MeetingTimeForm drafts={drafts} series={series} />
        </FadeInView>
      )}
      <FieldError message={isTimeRangeValid(times) ? null : END_TIME_MESSAGE} className="py-1" />
      {TEXT_FIELDS.map(({ field, label, icon }) => (
        <View key={field} className="flex-row gap-2">
          <View className="h-9 justify-center">
            <Icon name={icon} size={17} color="textSecondary" />
          </View>
          <View className="flex-1">
            <LineField
              draft={drafts[field]}
              label={label}
              placeholder={label}
              color="textSecondary"
              lengthLimit={MAX_LENGTH[field]}
              lineSeparator=", "
              hitSlop={{ top: 4, bottom: 4 }}
              style={{ paddingTop: 7, paddingBottom: 7 }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
