import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { Chip } from '@/components/text/Chip';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { NoteSummary } from '@/lib/summaries';
import { convertToWallClock } from '@/utils/clock';
import { formatShortDate } from '@/utils/dateFormat';
import { formatEditTime, getNoteHeading } from '@/utils/notes';
import { formatCount, joinNameParts } from '@/utils/text';

export const NoteCard = memo(function NoteCard({ note }: { note: NoteSummary }): ReactNode {
  const { openScreen } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);

  const { title, excerpt } = getNoteHeading(note.title, note.bodyPreview);
  const editTime = formatEditTime(convertToWallClock(note.updatedAt), today);
  const dateLabel = note.date && formatShortDate(note.date, today);
  const hasImages = note.imageCount > 0;

  return (
    <Touchable
      aria-label={joinNameParts(
        title,
        dateLabel,
        hasImages && formatCount(note.imageCount, 'image'),
        `edited ${editTime}`,
      )}
      className="pb-2.5"
      onPress={() => openScreen('Note', { noteId: note.id })}
    >
      <Card className="gap-0.5 px-3.5 pb-2.5 pt-3">
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        {excerpt !== '' && (
          <AppText variant="paragraph" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
        <View className="mt-1 min-h-6 flex-row flex-wrap items-center gap-1.5">
          <AppText variant="chip" color="textTertiary" className="grow">
            {editTime}
          </AppText>
          {dateLabel !== null && <Chip icon="calendar-outline" tone="schedule" label={dateLabel} />}
          {hasImages && <Chip icon="image-outline" label={String(note.imageCount)} />}
        </View>
      </Card>
    </Touchable>
  );
});
